import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import type { HistoryEvent } from '@models/history/HistoryEvent';

/** What an alert copies from its event. Free text is never among it. */
export const ALERT_EVENT_FIELDS = [
  'orgId',
  'customerId',
  'audience',
  'machineId',
  'kind',
  'refId',
  'actor',
  'at',
  'changes',
  'facts',
] as const;

/** A history event, or a triage event, which is in no history and has an empty `machineId`. */
export type AlertSource = Pick<
  HistoryEvent,
  'id' | (typeof ALERT_EVENT_FIELDS)[number]
>;

/** Notifies one user of an event. */
export interface Alert extends AlertSource {
  userId: string;
  read: boolean;
  /** Part of an escalation, and delivered without delay. */
  urgent: boolean;
  /** When the sweep sends the mail and SMS. Null once that has been decided. */
  deliverAt: number | null;
  /** The user gets another mail about this event, such as the resolution mail. */
  mailedSeparately: boolean;
}

export const alerts = defineCollection<Alert>('alerts', {
  unindexed: ['changes', 'facts'],
});

export const alertsNewestFirst = defineQuery(alerts, {
  where: ['orgId', 'userId', 'read'],
  orderBy: 'at',
  direction: 'desc',
});
