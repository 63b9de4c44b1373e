export type TicketRefusal = never;
