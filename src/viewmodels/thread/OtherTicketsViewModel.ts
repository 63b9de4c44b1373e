import { useState } from 'react';
import type { Ticket } from '@models/tickets/Ticket';
import { ticketsByUrgency } from '@models/tickets/TicketQueries';
import { UNFINISHED_STATUSES } from '@models/tickets/TicketStatus';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useTicketSearch } from '@viewmodels/tickets/TicketSearchViewModel';

/** Without `customerId`, the tickets of all customers. */
export type TicketScope = Pick<Ticket, 'orgId'> &
  Partial<Pick<Ticket, 'id' | 'customerId'>>;

interface OtherTickets {
  text: string;
  setText(text: string): void;
  matches: LiveList<Ticket>;
}

/** The same customer's other tickets: the open ones until something is searched for. */
export function useOtherTickets(
  { id, orgId, customerId }: TicketScope,
  fits: (other: Ticket) => boolean,
): OtherTickets {
  const [text, setText] = useState('');
  const open = useList(
    ticketsByUrgency({ orgId, customerId, status: UNFINISHED_STATUSES }),
  );
  const found = useTicketSearch(text);
  const list = text.trim() ? found : open;
  const items = list.items.filter(
    other =>
      other.id !== id &&
      (customerId === undefined || other.customerId === customerId) &&
      fits(other),
  );
  return { text, setText, matches: { ...list, items } };
}
