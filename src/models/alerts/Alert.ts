import { type Scoped, scopeOf } from '@models/accounts/Access';
import type { Member } from '@models/accounts/User';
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

/** A history event, or one that is in no history. Triage, planner and privacy events have an empty `machineId`. */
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
  /** Absent in the alerts of 0.1.0, which do not expire. */
  expireAt?: Date;
}

export const alerts = defineCollection<Alert>('alerts', {
  unindexed: ['changes', 'facts'],
  expires: true,
});

/** Excludes the alerts that a change of role or customer has put out of the member's reach. */
export const getAlertScope = (member: Member): Scoped & { userId: string } => ({
  ...scopeOf(member),
  userId: member.id,
});

export const alertsNewestFirst = defineQuery(alerts, {
  where: ['orgId', 'customerId', 'audience', 'userId', 'read'],
  orderBy: 'at',
  direction: 'desc',
});

export const alertsAbout = defineQuery(alerts, {
  where: ['orgId', 'refId', 'kind'],
  pageSize: 1000,
});
