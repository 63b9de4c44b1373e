import { defineQuery } from '@models/common/Query';
import { tickets } from '@models/tickets/Ticket';

/** Unlike the app's queues, this order never changes, so paging skips and repeats nothing. */
export const ticketsNewestFirst = defineQuery(tickets, {
  where: ['orgId', 'customerId', 'machineId', 'status'],
  orderBy: 'createdAt',
  direction: 'desc',
});
