import { defineQuery } from '@models/common/Query';
import { historyEvents } from './HistoryEvent';

export const eventsInOrder = defineQuery(historyEvents, {
  where: ['orgId', 'machineId', 'topic'],
  orderBy: 'seq',
  pageSize: 400,
});

export const eventsNewestFirst = defineQuery(historyEvents, {
  where: ['orgId', 'customerId', 'audience', 'machineId', 'topic', 'refId'],
  orderBy: 'at',
  direction: 'desc',
});
