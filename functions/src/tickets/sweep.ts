import { z } from 'zod';
import { idSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import type { Ticket } from '@models/tickets/Ticket';
import { TICKET_RULES } from '@models/tickets/TicketEvents';
import { ticketsByNextCheck } from '@models/tickets/TicketQueries';
import { perform } from '@server/pipeline/perform';
import type { Server } from '@server/server';
import { forEachDue } from '@server/sweep/forEachDue';
import { handleAtDesk, loadCase, ticketReads } from './desk';

const catchUpHandler = handleAtDesk(
  defineCommand({
    type: 'ticket.catchUp',
    roles: ['system'],
    payload: z.object({ ticketId: idSchema, machineId: idSchema }),
    result: z.null(),
  }),
  {
    reads: ticketReads,
    async apply(desk, { ticketId }) {
      await loadCase(desk, ticketId);
      return null;
    },
  },
);

/** Records the ticket's new crossings and its auto-close. */
export const sweepTicket = (
  server: Server,
  { id: ticketId, orgId, machineId }: Ticket,
): Promise<null> =>
  perform(
    server,
    catchUpHandler,
    { type: 'system', id: TICKET_RULES.clocks, orgId },
    { id: null, payload: { ticketId, machineId } },
  );

export const sweepTickets = (server: Server): Promise<void> =>
  forEachDue(server, ticketsByNextCheck, ticket => sweepTicket(server, ticket));
