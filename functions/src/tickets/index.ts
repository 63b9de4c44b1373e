import { tickets as ticketRecords } from '@models/tickets/Ticket';
import { ticketMessages } from '@models/tickets/TicketMessage';
import { loadVisible } from '@server/pipeline/context';
import type { Subject } from '@server/pipeline/subject';
import { assignmentHandlers } from './assignment';
import { internalsHandlers } from './internals';
import { messageHandler } from './messages';
import { openingHandler } from './opening';
import { progressHandlers } from './progress';
import { redactionHandler } from './redaction';
import { relationHandlers } from './relations';
import { renameHandler } from './renameHandler';
import { savedReplyHandlers } from './savedReplies';
import { searchHandler } from './search/searchHandler';
import { sweepTickets } from './sweep';

export const tickets: Subject = {
  handlers: [
    openingHandler,
    messageHandler,
    renameHandler,
    ...assignmentHandlers,
    ...progressHandlers,
    ...internalsHandlers,
    ...relationHandlers,
    redactionHandler,
    ...savedReplyHandlers,
    searchHandler,
  ],
  sweeps: [sweepTickets],
  fileAccess: {
    [ticketRecords.name]: (context, id) =>
      loadVisible(context, ticketRecords, id),
    [ticketMessages.name]: (context, id) =>
      loadVisible(context, ticketMessages, id),
  },
};
