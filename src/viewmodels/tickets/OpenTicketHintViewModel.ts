import { ticketLabel } from '@models/tickets/Ticket';
import { useNavigator } from '@navigation/hooks';
import { useTicketRows } from './TicketRowsViewModel';

const MOST_NAMED = 2;

interface OpenTicketHint {
  named: { id: string; label: string; open(): void }[];
  /** Set where the machine has more open tickets than are named. */
  showAll: (() => void) | null;
}

export function useOpenTicketHint(
  machineId: string,
  ownId: string,
): OpenTicketHint {
  const navigator = useNavigator();
  const others = useTicketRows({
    filters: { machineId },
    pageSize: MOST_NAMED + 1,
  }).items.filter(({ id }) => id !== ownId);
  return {
    named: others.slice(0, MOST_NAMED).map(({ id, ticket, queued }) => ({
      id,
      label: ticket
        ? `${ticketLabel(ticket)} ${ticket.title}`
        : queued.payload.title,
      open: () => navigator.push('Ticket', { ticketId: id }),
    })),
    showAll:
      others.length > MOST_NAMED
        ? () => navigator.push('Tickets', { machineId })
        : null,
  };
}
