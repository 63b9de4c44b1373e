import type { RouteTable } from '@navigation/Route';

export type TicketParams = {
  Tickets: { queue?: string; machineId?: string } | undefined;
  NewTicket: { machineId?: string; chatTurnId?: string } | undefined;
};

export const ticketRoutes: RouteTable<TicketParams> = {};
