import type { RouteTable } from '@navigation/Route';
import NewTicketScreen from '@views/tickets/NewTicketScreen';
import TicketsScreen from '@views/tickets/TicketsScreen';

export type TicketParams = {
  /** `ticketId` is open beside the list, where there is room. */
  Tickets:
    | { queue?: string; machineId?: string; ticketId?: string }
    | undefined;
  /** `ticketId` edits a refused ticket in the outbox. */
  NewTicket:
    | {
        machineId?: string;
        chatTurnId?: string;
        mapRunId?: string;
        title?: string;
        ticketId?: string;
      }
    | undefined;
};

export const ticketRoutes: RouteTable<TicketParams> = {
  Tickets: { screen: TicketsScreen, path: 'tickets' },
  NewTicket: { screen: NewTicketScreen, path: 'new-ticket' },
};
