import { without } from 'es-toolkit';
import { renameTicket } from '@models/tickets/TicketOperations';
import { handleAtDesk, loadCase, ticketReads } from './desk';
import { indexTicket } from './search/wordIndex';

export const renameHandler = handleAtDesk(renameTicket, {
  reads: ticketReads,
  async apply(desk, { ticketId, title }) {
    const ticketCase = await loadCase(desk, ticketId);
    const { ticket } = ticketCase;
    if (ticket.title !== title) {
      ticketCase.record('ticket.renamed', { texts: { title } });
      ticketCase.update({
        title,
        redactedTexts: without(ticket.redactedTexts, 'title'),
      });
      indexTicket(desk, ticketCase.ticket);
    }
    return null;
  },
});
