import { without } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import { awaitsRating } from '@models/tickets/Ticket';
import {
  changePriority,
  changeStatus,
  closeAsDuplicate,
  rateTicket,
} from '@models/tickets/TicketOperations';
import { handleAtDesk, loadCase, ticketReads } from './desk';
import { withdrawOutdatedAlerts } from './ticketAlerts';
import { withoutEmpty } from './writing';

export const progressHandlers = [
  handleAtDesk(changeStatus, {
    reads: ticketReads,
    async apply(desk, { ticketId, move }) {
      const ticketCase = await loadCase(desk, ticketId);
      ticketCase.advance(ticketCase.plan({ kind: move }));
      if (move === 'resolve' || move === 'reopen') {
        ticketCase.update({ lastActivity: ticketCase.nextActivity() });
      }
      return null;
    },
  }),

  handleAtDesk(changePriority, {
    reads: ticketReads,
    async apply(desk, { ticketId, priority: to, reason }) {
      const ticketCase = await loadCase(desk, ticketId);
      const from = ticketCase.ticket.priority;
      const progress = ticketCase.plan({ kind: 'priority', to });
      if (from !== to) {
        ticketCase.record('ticket.priorityChanged', {
          changes: {
            priority: { from, to },
            ...ticketCase.dueTimeChanges(progress),
          },
          texts: { reason },
        });
        ticketCase.advance(progress);
        await withdrawOutdatedAlerts(desk, ticketCase.ticket);
      }
      return null;
    },
  }),

  handleAtDesk(closeAsDuplicate, {
    reads: ticketReads,
    async apply(desk, { ticketId, reason }) {
      const ticketCase = await loadCase(desk, ticketId);
      const progress = ticketCase.plan({ kind: 'closeDuplicate' });
      ticketCase.advance(progress, { reason });
      return null;
    },
  }),

  handleAtDesk(rateTicket, {
    reads: ticketReads,
    async apply(desk, { ticketId, score, comment }) {
      const ticketCase = await loadCase(desk, ticketId);
      const { ticket } = ticketCase;
      if (!awaitsRating(ticket)) {
        throw new Refusal(ticket.resolvedAt ? 'alreadyRated' : 'wrongStatus');
      }
      ticketCase.record('ticket.rated', {
        facts: { score },
        texts: withoutEmpty({ ratingComment: comment }),
      });
      ticketCase.update({
        rating: { score, comment, at: desk.now, by: desk.caller.id },
        redactedTexts: without(ticket.redactedTexts, 'ratingComment'),
      });
      return null;
    },
  }),
];
