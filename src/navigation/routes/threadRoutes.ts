import { STAFF_ROLES } from '@models/accounts/User';
import type { RouteTable } from '@navigation/Route';
import SavedRepliesScreen from '@views/thread/SavedRepliesScreen';
import SavedReplyFormScreen from '@views/thread/SavedReplyFormScreen';
import TicketScreen from '@views/thread/TicketScreen';

export type ThreadParams = {
  Ticket: { ticketId: string };
  SavedReplies: undefined;
  SavedReplyForm: { replyId?: string } | undefined;
};

export const threadRoutes: RouteTable<ThreadParams> = {
  Ticket: { screen: TicketScreen, path: 'tickets/:ticketId' },
  SavedReplies: {
    screen: SavedRepliesScreen,
    path: 'saved-replies',
    roles: STAFF_ROLES,
  },
  SavedReplyForm: {
    screen: SavedReplyFormScreen,
    path: 'saved-reply/:replyId?',
    roles: STAFF_ROLES,
  },
};
