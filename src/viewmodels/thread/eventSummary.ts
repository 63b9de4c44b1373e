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
): string | null {
  if (!ROUTINE_KINDS.includes(kind)) {
    return null;
  }
  if (FOLLOWER_KINDS.includes(kind)) {
    return `${title}: ${who}`;
  }
  if (firstDetail && KINDS_SUMMARIZED_BY_DETAIL.includes(kind)) {
    return `${firstDetail.label}: ${firstDetail.value}`;
  }
  return firstDetail && topic === 'sla'
    ? `${title}: ${firstDetail.value}`
    : title;
}
