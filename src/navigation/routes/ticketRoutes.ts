import type { RouteTable } from '@navigation/Route';

export type TicketParams = {
  Tickets: { queue?: string; machineId?: string } | undefined;
  /** `ticketId` edits a refused ticket in the outbox. */
  NewTicket:
    | { machineId?: string; chatTurnId?: string; ticketId?: string }
    | undefined;
};

export const ticketRoutes: RouteTable<TicketParams> = {};
