import { z } from 'zod';
import { NO_ESCALATION } from '@models/alerts/Escalation';
import { acknowledgeTicket } from '@models/alerts/EscalationOperations';
import { idSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import { defineQuery } from '@models/common/Query';
import {
  type TicketInternals,
  ticketInternals,
} from '@models/tickets/TicketInternals';
import { perform } from '@server/pipeline/perform';
import type { Server } from '@server/server';
import { forEachDue } from '@server/sweep/forEachDue';
import { handleAtDesk, loadQuietly, ticketReads } from '@server/tickets/desk';
import { advanceEscalation, ESCALATION_RULE } from './escalationPolicy';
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
      const { escalation, escalationDueAt } = ticketCase.internals;
      if (!escalation || !escalationDueAt || escalationDueAt > context.now) {
        return null;
      }
      const { state, recipientIds } = await advanceEscalation(
        context,
        escalation,
        ticketCase.ticket.assigneeId,
      );
      ticketCase.updateInternals(state);
      const event = ticketCase.record('ticket.escalated', {
        audience: 'staff',
        facts: {
          escalationLevel: state.escalation?.level ?? null,
          escalationReason: escalation.reasons[0] ?? null,
        },
      });
      await raiseUrgentAlert(context, event, recipientIds);
      return null;
    },
  },
);

/** Takes the ticket's next escalation step, if it is due. */
export const escalateTicket = (
  server: Server,
  { id: ticketId, orgId }: Pick<TicketInternals, 'id' | 'orgId'>,
): Promise<null> =>
  perform(
    server,
    escalateHandler,
    { type: 'system', id: ESCALATION_RULE, orgId },
    { id: null, payload: { ticketId } },
  );

export const escalateDueTickets = (server: Server): Promise<void> =>
  forEachDue(server, internalsByEscalationDueTime, internals =>
    escalateTicket(server, internals),
  );
