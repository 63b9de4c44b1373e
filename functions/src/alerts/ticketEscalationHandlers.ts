import { z } from 'zod';
import { NO_ESCALATION } from '@models/alerts/Escalation';
import { acknowledgeTicket } from '@models/alerts/EscalationOperations';
import { idSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import { defineQuery } from '@models/common/Query';
import { ticketInternals } from '@models/tickets/TicketInternals';
import { perform } from '@server/pipeline/perform';
import type { Server } from '@server/server';
import { forEachDue } from '@server/sweep/forEachDue';
import { handleAtDesk, loadQuietly, ticketReads } from '@server/tickets/desk';
import { advanceDueEscalation, ESCALATION_RULE } from './escalationPolicy';
import { raiseUrgentAlert } from './raiseAlert';

export const internalsByEscalationDueTime = defineQuery(ticketInternals, {
  where: [],
  orderBy: 'escalationDueAt',
  pageSize: 100,
});

export const acknowledgeTicketHandler = handleAtDesk(acknowledgeTicket, {
  reads: ticketReads,
  async apply(context, { ticketId }) {
    const ticketCase = await loadQuietly(context, ticketId);
    if (ticketCase.internals.escalation) {
      ticketCase.record('ticket.acknowledged', { audience: 'staff' });
      ticketCase.updateInternals(NO_ESCALATION);
    }
    return null;
  },
});

const escalateHandler = handleAtDesk(
  defineCommand({
    type: 'ticket.escalate',
    roles: ['system'],
    payload: z.object({ ticketId: idSchema }),
    result: z.null(),
  }),
  {
    reads: ticketReads,
    async apply(context, { ticketId }) {
      const ticketCase = await loadQuietly(context, ticketId);
      const { internals, ticket } = ticketCase;
      const step = await advanceDueEscalation(
        context,
        internals,
        ticket.assigneeId,
      );
      if (step?.state.escalation) {
        const { level, reasons } = step.state.escalation;
        ticketCase.updateInternals(step.state);
        const event = ticketCase.record('ticket.escalated', {
          audience: 'staff',
          facts: {
            escalationLevel: level,
            escalationReason: reasons[0] ?? null,
          },
        });
        await raiseUrgentAlert(context, event, step.recipientIds);
      }
      return null;
    },
  },
);

export const escalateDueTickets = (server: Server): Promise<void> =>
  forEachDue(server, internalsByEscalationDueTime, ({ id: ticketId, orgId }) =>
    perform(
      server,
      escalateHandler,
      { type: 'system', id: ESCALATION_RULE, orgId },
      { id: null, payload: { ticketId } },
    ),
  );
