import { useState } from 'react';
import { mayRun } from '@models/common/Operation';
import { storeSavedReply } from '@models/tickets/TicketOperations';
import {
  type Queue,
  queuesFor,
  type TicketFilters,
} from '@models/tickets/TicketQueues';
import { useNavigator, useParams } from '@navigation/hooks';
import type { LiveList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { type BulkAssign, useBulkAssign } from './BulkAssignViewModel';
import { filtersWithin, passesFilters } from './ticketFilters';
import { type QueueFilters, useQueueFilters } from './TicketFiltersViewModel';
import {
  rowOf,
  type TicketRow,
  useQueueCount,
  useTicketRows,
} from './TicketRowsViewModel';
import { useTicketSearch } from './TicketSearchViewModel';

interface QueueTab {
  queue: Queue;
  count: number | null;
}

export interface TicketDesk {
  rows: LiveList<TicketRow>;
  tabs: QueueTab[];
  showQueue(queue: Queue): void;
  filters: QueueFilters;
  text: string;
  setText(text: string): void;
  /** Where the rows were searched for; null while they are a queue. */
  searched: 'server' | 'cache' | null;
  bulk: BulkAssign;
  /** The ticket that is open beside the list. */
  currentId: string | undefined;
  open(ticketId: string): void;
  create(): void;
  openSavedReplies: (() => void) | null;
  goBack(): void;
}

/** Counts what a tap on the tab would list. Empty for a queue that this member does not have. */
function useTab(queue: Queue, filters: TicketFilters): QueueTab[] {
  const isOffered = queuesFor(useMember()).includes(queue);
  const count = useQueueCount(
    isOffered ? queue : null,
    filtersWithin(queue, filters),
  );
  return isOffered ? [{ queue, count }] : [];
}

export function useTickets(isSideBySide: boolean): TicketDesk {
  const navigator = useNavigator();
  const { ticketId: currentId } = useParams<'Tickets'>();
  const filters = useQueueFilters();
  const { queue, values } = filters;
  const [text, setText] = useState('');

  const queued = useTicketRows({ queue, filters: values });
  const found = useTicketSearch(text);
  const source = found.fromCache ? 'cache' : 'server';
  const searched = text.trim() ? source : null;
  const matches = found.items.filter(ticket => passesFilters(values, ticket));
  const rows = searched ? { ...found, items: matches.map(rowOf) } : queued;
  const bulk = useBulkAssign(rows.items);

  return {
    rows,
    tabs: [
      ...useTab('open', values),
      ...useTab('mine', values),
      ...useTab('atRisk', values),
      ...useTab('unassigned', values),
      ...useTab('waiting', values),
      ...useTab('finished', values),
    ],
    showQueue(next) {
      bulk.stop();
      filters.setQueue(next);
    },
    filters,
    text,
    setText,
    searched,
    bulk,
    currentId: isSideBySide ? currentId : undefined,
    open: ticketId =>
      isSideBySide
        ? navigator.setParams({ ticketId })
        : navigator.navigate('Ticket', { ticketId }),
    create: () =>
      navigator.navigate('NewTicket', { machineId: values.machineId }),
    openSavedReplies: mayRun(useMember(), storeSavedReply)
      ? () => navigator.navigate('SavedReplies')
      : null,
    goBack: navigator.goBack,
  };
}
