import type { RouteTable } from '@navigation/Route';

export type ThreadParams = {
  Ticket: { ticketId: string };
  SavedReplies: undefined;
};

export const threadRoutes: RouteTable<ThreadParams> = {};
