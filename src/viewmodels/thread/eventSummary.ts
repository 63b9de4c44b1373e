import { appendColon } from '@models/common/Language';
import type { Telling } from '@models/history/EventWording';
import type { HistoryEvent } from '@models/history/HistoryEvent';

/** Kinds whose first detail says more than their title does. */
const KINDS_SUMMARIZED_BY_DETAIL = [
  'ticket.statusChanged',
  'ticket.priorityChanged',
];

const FOLLOWER_KINDS = ['ticket.followed', 'ticket.unfollowed'];

const ROUTINE_KINDS = [
  ...FOLLOWER_KINDS,
  ...KINDS_SUMMARIZED_BY_DETAIL,
  'ticket.assigned',
  'ticket.tagged',
  'ticket.linked',
  'ticket.unlinked',
  'ticket.redacted',
  'ticket.videoCallStarted',
  'ticket.videoCallMissed',
  'ticket.videoCallDeclined',
  'ticket.videoCallRecordingAllowed',
  'sla.amber',
  'sla.breach',
];

/** The one-line text for a routine event. Null for an event that the thread shows in full. */
export function summarizeEvent(
  { kind, topic }: Pick<HistoryEvent, 'kind' | 'topic'>,
  {
    title,
    who,
    details: [firstDetail],
  }: Pick<Telling, 'title' | 'who' | 'details'>,
  language: string,
): string | null {
  if (!ROUTINE_KINDS.includes(kind)) {
    return null;
  }
  if (FOLLOWER_KINDS.includes(kind)) {
    return `${appendColon(title, language)} ${who}`;
  }
  if (firstDetail && KINDS_SUMMARIZED_BY_DETAIL.includes(kind)) {
    return `${appendColon(firstDetail.label, language)} ${firstDetail.value}`;
  }
  return firstDetail && topic === 'sla'
    ? `${appendColon(title, language)} ${firstDetail.value}`
    : title;
}
