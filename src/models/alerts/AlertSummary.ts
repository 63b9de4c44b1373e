import type { Language } from '@models/common/Language';
import { tell } from '@models/history/EventWording';
import { type EventTopic, topicOf } from '@models/history/HistoryEvent';
import { HISTORY_WORDS } from '@models/history/Voice';
import type { Alert } from './Alert';

/** What a notification, mail or SMS says. It contains no free text, which a redaction could not recall. */
export interface AlertSummary {
  /** For example "Urgent: Ticket #12". */
  heading: string;
  /** For example "Deadline at risk (First response)". */
  text: string;
  /** The route of the alert's record. */
  path: string;
}

const LABELS: Record<
  Language,
  { urgent: string; recipient: string; otherUser: string }
> = {
  en: { urgent: 'Urgent:', recipient: 'you', otherUser: 'someone else' },
  de: { urgent: 'Dringend:', recipient: 'Sie', otherUser: 'jemand anderen' },
  es: { urgent: 'Urgente:', recipient: 'usted', otherUser: 'otra persona' },
  fr: {
    urgent: 'Urgent :',
    recipient: 'vous',
    otherUser: 'une autre personne',
  },
  it: { urgent: 'Urgente:', recipient: 'lei', otherUser: 'qualcun altro' },
};

/** The path prefix of the record that `refId` names. Other topics open the machine. */
const PATH_BY_TOPIC: Partial<Record<EventTopic, string>> = {
  ticket: '/tickets',
  message: '/tickets',
  sla: '/tickets',
  triage: '/triage',
  privacy: '/deletion-requests',
  alarm: '/alarms',
  order: '/orders',
  workOrder: '/work-orders',
};

function getRecordPath({ kind, refId, machineId }: Alert): string {
  if (kind === 'privacy.accountRecovered') {
    return `/people/${refId}`;
  }
  if (topicOf(kind) === 'planner') {
    return '/planner';
  }
  const prefix = PATH_BY_TOPIC[topicOf(kind)];
  return prefix ? `${prefix}/${refId}` : `/machines/${machineId}`;
}

/** The sensor of an alarm, the reason of an escalation, the clock of a deadline, or the priority of a ticket. */
function getQualifier(
  { changes, facts }: Alert,
  language: Language,
): string | undefined {
  if (typeof facts.sensor === 'string') {
    return facts.sensor;
  }
  const { clock, priority, escalationReason } = HISTORY_WORDS[language];
  const labels: Record<string, string> = {
    ...clock,
    ...priority,
    ...escalationReason,
  };
  const key =
    facts.escalationReason ??
    facts.clock ??
    facts.priority ??
    changes.priority?.to;
  return labels[String(key)];
}

export function summarizeAlert(alert: Alert, language: Language): AlertSummary {
  const labels = LABELS[language];
  const { subject, title } = tell(alert, {
    words: HISTORY_WORDS[language],
    nameOf: id => (id === alert.userId ? labels.recipient : labels.otherUser),
    // Neither `subject` nor `title` contains a date.
    date: String,
    dateTime: String,
  });
  const qualifier = getQualifier(alert, language);
  return {
    heading: alert.urgent ? `${labels.urgent} ${subject}` : subject,
    text: qualifier ? `${title} (${qualifier})` : title,
    path: getRecordPath(alert),
  };
}
