import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import type { HistoryEvent } from '@models/history/HistoryEvent';

/** Tells one user of a history event. It copies none of the event's free text. */
export interface Alert
  extends Pick<
    HistoryEvent,
    | 'orgId'
    | 'machineId'
    | 'kind'
    | 'refId'
    | 'actor'
    | 'at'
    | 'changes'
    | 'facts'
  > {
  id: string;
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
