import { useMemo } from 'react';
import { HOUR, SECOND } from '@models/common/Time';
import { type Machine, machines } from '@models/machines/Machine';
import { type Ticket, tickets } from '@models/tickets/Ticket';
import { openTicket } from '@models/tickets/TicketOperations';
import {
  byUrgency,
  type Queue,
  queueQuery,
  type TicketFilters,
} from '@models/tickets/TicketQueues';
import { useStoreSelector } from '@store/hooks';
import { selectTable } from '@store/selectors';
import { useCount } from '@viewmodels/common/CountViewModel';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useMember, useNow } from '@viewmodels/common/SessionViewModel';
import { type Queued, useQueued } from '@viewmodels/outbox/QueuedViewModel';
import { passesFilters } from './ticketFilters';

export type QueuedTicket = Queued<typeof openTicket>;

/** `id` is the ticket's, before and after it is sent. */
export type TicketRow =
  | { id: string; ticket: Ticket; queued: null }
  | { id: string; ticket: null; queued: QueuedTicket };

export const rowOf = (ticket: Ticket): TicketRow => ({
  id: ticket.id,
  ticket,
  queued: null,
});

interface Wanted {
  queue?: Queue;
  filters?: TicketFilters;
  pageSize?: number;
}

/** Time alone changes only the at-risk queue. */
const useQueueTime = (queue: Queue): number =>
  useNow(queue === 'atRisk' ? 20 * SECOND : HOUR);

export function useQueueCount(
  queue: Queue | null,
  filters: TicketFilters = {},
): number | null {
  const member = useMember();
  const now = useQueueTime(queue ?? 'open');
  return useCount(
    `tickets/${queue}/${JSON.stringify(filters)}`,
    queue && queueQuery(queue, member, now, filters),
  );
}

function useQueue(
  queue: Queue,
  filters: TicketFilters,
  pageSize?: number,
): LiveList<Ticket> {
  const now = useQueueTime(queue);
  // Asking ahead lets tickets join the at-risk queue without a new listener, which would lose the pages read.
  const horizon = Math.ceil(now / HOUR) * HOUR;
  const query = queueQuery(queue, useMember(), horizon, filters);
  const list = useList({ ...query, pageSize: pageSize ?? query.pageSize });
  return useMemo(() => {
    if (queue !== 'atRisk') {
      return list;
    }
    const items = list.items.filter(({ atRiskAt }) => (atRiskAt ?? now) <= now);
    return {
      ...list,
      items: items.sort(byUrgency),
      hasMore: list.hasMore && items.length === list.items.length,
    };
  }, [list, queue, now]);
}

/** Tickets written on this device whose record has not arrived, newest first. */
function useUnsentTickets(filters: TicketFilters): TicketRow[] {
  const queued = useQueued(openTicket);
  const arrived = useStoreSelector(state => selectTable(state, tickets.name));
  const known = useStoreSelector(state =>
    selectTable<Machine>(state, machines.name),
  );
  return queued
    .filter(
      ({ payload: { ticketId, machineId, priority } }) =>
        !arrived[ticketId] &&
        passesFilters(filters, {
          machineId,
          priority,
          customerId: known[machineId]?.customerId,
          status: 'open',
          assigneeId: null,
        }),
    )
    .reverse()
    .map(entry => ({
      id: entry.payload.ticketId,
      ticket: null,
      queued: entry,
    }));
}

/** A queue by next deadline. Unsent tickets lead the queues that they will join. */
export function useTicketRows({
  queue = 'open',
  filters = {},
  pageSize,
}: Wanted = {}): LiveList<TicketRow> {
  const list = useQueue(queue, filters, pageSize);
  const unsent = useUnsentTickets(filters);
  const takesNew = queue === 'open' || queue === 'unassigned';
  return {
    ...list,
    items: [...(takesNew ? unsent : []), ...list.items.map(rowOf)],
  };
}
