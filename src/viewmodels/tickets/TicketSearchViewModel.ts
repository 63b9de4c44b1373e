import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { Collection, Stored } from '@models/common/Collection';
import { type Ticket, tickets } from '@models/tickets/Ticket';
import { ticketInternals } from '@models/tickets/TicketInternals';
import { ticketMessages } from '@models/tickets/TicketMessage';
import { searchTickets } from '@models/tickets/TicketOperations';
import { useStoreSelector } from '@store/hooks';
import { selectTable } from '@store/selectors';
import { type LiveList, useRecords } from '@viewmodels/common/LiveViewModel';
import { useRequest } from '@viewmodels/common/RequestViewModel';
import { useIsOnline } from '@viewmodels/common/SessionViewModel';
import { searchAtHand } from './cachedSearch';

export interface TicketSearch extends LiveList<Ticket> {
  /** Only the tickets on this device were searched. */
  fromCache: boolean;
}

const TYPING_PAUSE_MS = 300;

const useTable = <T extends Stored>({
  name,
}: Collection<T>): Record<string, T> =>
  useStoreSelector(state => selectTable<T>(state, name));

interface Paging {
  text: string;
  earlier: Ticket[];
  before: number | null;
}

const firstPage = (text: string): Paging => ({
  text,
  earlier: [],
  before: null,
});

function useServerSearch(text: string): LiveList<Ticket> {
  const [paging, setPaging] = useState(firstPage(text));
  if (paging.text !== text) {
    setPaging(firstPage(text));
  }
  const { earlier, before } = paging;
  const { result, phase, retry } = useRequest(
    searchTickets,
    text ? { text, before } : null,
  );
  const found = useMemo(() => {
    const unseen = result?.tickets.filter(({ id }) =>
      earlier.every(other => other.id !== id),
    );
    return [...earlier, ...(unseen ?? [])];
  }, [earlier, result]);

  // An answer is a snapshot; following its tickets keeps them current while they are worked on.
  useRecords(
    tickets,
    found.map(({ id }) => id),
  );
  const current = useTable(tickets);

  return {
    items: found.map(ticket => current[ticket.id] ?? ticket),
    phase,
    hasMore: (result ? result.next : before) !== null,
    loadMore: () =>
      result?.next && setPaging({ text, earlier: found, before: result.next }),
    retry,
  };
}

function useCachedSearch(text: string): Ticket[] {
  const known = useTable(tickets);
  const messages = useTable(ticketMessages);
  const internals = useTable(ticketInternals);
  return useMemo(() => {
    if (!text) {
      return [];
    }
    const threads = new Map<string, string>();
    for (const { ticketId, body } of Object.values(messages)) {
      threads.set(ticketId, `${threads.get(ticketId) ?? ''} ${body}`);
    }
    return searchAtHand(text, Object.values(known), id => [
      threads.get(id) ?? '',
      ...(internals[id]?.tags ?? []),
    ]);
  }, [text, known, messages, internals]);
}

/** Searches by number, serial and words as the user types. Empty text finds nothing. */
export function useTicketSearch(typed: string): TicketSearch {
  const [text] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const fromCache = !useIsOnline();
  const answered = useServerSearch(fromCache ? '' : text);
  const cached = useCachedSearch(fromCache ? text : '');
  return {
    ...answered,
    items: fromCache ? cached : answered.items,
    phase: text === typed.trim() ? answered.phase : 'loading',
    fromCache,
  };
}
