import { scopeOf } from '@models/accounts/Access';
import type { Member } from '@models/accounts/User';
import { defineQuery, type Query } from '@models/common/Query';
import { presence } from './Presence';
import { savedReplies } from './SavedReply';
import { tickets } from './Ticket';
import { type TicketMessage, ticketMessages } from './TicketMessage';

const TICKET_FILTERS = [
  'orgId',
  'customerId',
  'status',
  'priority',
  'machineId',
  'assigneeId',
] as const;

export const ticketsByUrgency = defineQuery(tickets, {
  where: TICKET_FILTERS,
  orderBy: 'queueKey',
});

export const ticketsByRisk = defineQuery(tickets, {
  where: TICKET_FILTERS,
  orderBy: 'atRiskAt',
});

export const ticketsByNextCheck = defineQuery(tickets, {
  where: [],
  orderBy: 'nextCheckAt',
  pageSize: 100,
});

export const ticketsWithNumber = defineQuery(tickets, {
  where: ['orgId', 'customerId', 'number'],
});

export const messagesNewestFirst = defineQuery(ticketMessages, {
  where: ['orgId', 'customerId', 'audience', 'ticketId'],
  orderBy: 'createdAt',
  direction: 'desc',
  pageSize: 40,
});

export const threadQuery = (
  member: Member,
  ticketId: string,
): Query<TicketMessage> =>
  messagesNewestFirst({ ...scopeOf(member), ticketId });

export const presenceNewestFirst = defineQuery(presence, {
  where: ['orgId', 'ticketId'],
  orderBy: 'seenAt',
  direction: 'desc',
});

export const savedRepliesByName = defineQuery(savedReplies, {
  where: ['orgId'],
  orderBy: 'nameKey',
  pageSize: 100,
});

export const ticketsOfMapRun = defineQuery(tickets, {
  where: ['orgId', 'customerId', 'mapRunId'],
});
