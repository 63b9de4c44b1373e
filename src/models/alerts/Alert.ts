import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import type { HistoryEvent } from '@models/history/HistoryEvent';

/** A history event, or a triage event, which is in no history and has an empty `machineId`. */
export type AlertSource = Pick<
  HistoryEvent,
  | 'id'
  | 'orgId'
  | 'machineId'
  | 'kind'
  | 'refId'
  | 'actor'
  | 'at'
  | 'changes'
  | 'facts'
>;

/** Tells one user of a history event. It copies none of the event's free text. */
export interface Alert extends AlertSource {
  userId: string;
  read: boolean;
}

export const alerts = defineCollection<Alert>('alerts', {
  unindexed: ['changes', 'facts'],
});

export const alertsNewestFirst = defineQuery(alerts, {
  where: ['orgId', 'userId', 'read'],
  orderBy: 'at',
  direction: 'desc',
});
