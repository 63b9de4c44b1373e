import { isStaff, scopeOf } from '@models/accounts/Access';
import type { Member } from '@models/accounts/User';
import type { Query } from '@models/common/Query';
import type { Ticket } from './Ticket';
import { ticketsByRisk, ticketsByUrgency } from './TicketQueries';
import {
  isFinished,
  TICKET_STATUSES,
  type TicketStatus,
  UNFINISHED_STATUSES,
} from './TicketStatus';

export const QUEUES = [
  'mine',
  'unassigned',
  'atRisk',
  'waiting',
  'open',
  'finished',
] as const;
export type Queue = (typeof QUEUES)[number];

export const queuesFor = (member: Pick<Member, 'role'>): readonly Queue[] =>
  isStaff(member) ? QUEUES : ['open', 'waiting', 'finished'];

export const QUEUE_STATUSES: Record<Queue, readonly TicketStatus[]> = {
  mine: UNFINISHED_STATUSES,
  unassigned: UNFINISHED_STATUSES,
  atRisk: UNFINISHED_STATUSES,
  waiting: ['waiting_customer'],
  open: UNFINISHED_STATUSES,
  finished: TICKET_STATUSES.filter(isFinished),
};

/** A null `assigneeId` means unassigned; an absent filter means any. */
export type TicketFilters = Partial<
  Pick<
    Ticket,
    'status' | 'priority' | 'machineId' | 'customerId' | 'assigneeId'
  >
>;

/**
 * A status filter replaces the queue's own statuses. Only `atRisk` depends on `now`:
 * it compares stored instants with it, and so needs no sweep.
 */
export function queueQuery(
  queue: Queue,
  member: Member,
  now: number,
  filters: TicketFilters = {},
): Query<Ticket> {
  const values = {
    ...filters,
    status: filters.status ?? QUEUE_STATUSES[queue],
    ...scopeOf(member),
  };
  switch (queue) {
    case 'mine':
      return ticketsByUrgency({ ...values, assigneeId: member.id });
    case 'unassigned':
      return ticketsByUrgency({ ...values, assigneeId: null });
    case 'atRisk':
      return ticketsByRisk(values, { to: now });
    default:
      return ticketsByUrgency(values);
  }
}

/** `atRisk` arrives in the order in which its tickets turned amber; this puts it in the others' order. */
export const byUrgency = (
  a: Pick<Ticket, 'queueKey'>,
  b: Pick<Ticket, 'queueKey'>,
): number => a.queueKey - b.queueKey;
