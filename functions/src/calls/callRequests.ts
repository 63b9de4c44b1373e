import { cancelCallRequest, requestCall } from '@models/calls/CallOperations';
import { Refusal } from '@models/common/Refusal';
import { machines } from '@models/machines/Machine';
import { isFinished } from '@models/tickets/TicketStatus';
import { requireModule } from '@server/machines/loadMachine';
import { loadVisible } from '@server/pipeline/context';
import { handleAtDesk, loadCase, ticketReads } from '@server/tickets/desk';

export const callRequestHandlers = [
  handleAtDesk(requestCall, {
    reads: ticketReads,
    async apply(context, { ticketId, phone }) {
      const ticketCase = await loadCase(context, ticketId);
      const { machineId, status, callRequest: pending } = ticketCase.ticket;
      const machine = await loadVisible(context, machines, machineId);
      await requireModule(context, machine, 'onCall');
      if (isFinished(status)) {
        throw new Refusal('wrongStatus');
      }
      const requestedAt = pending?.requestedAt ?? context.now;
      ticketCase.update({
        callRequest: { requesterId: context.caller.id, phone, requestedAt },
      });
      if (!pending) {
        // Staff now owe an answer, exactly as after a written reply.
        const progress = ticketCase.plan({ kind: 'customerReply' });
        ticketCase.record('ticket.callRequested');
        ticketCase.advance(progress);
        ticketCase.update({ lastActivity: ticketCase.nextActivity() });
      }
      return null;
    },
  }),

  handleAtDesk(cancelCallRequest, {
    reads: ticketReads,
    async apply(context, { ticketId }) {
      const ticketCase = await loadCase(context, ticketId);
      if (ticketCase.ticket.callRequest) {
        ticketCase.record('ticket.callRequestCancelled');
        ticketCase.update({ callRequest: null });
      }
      return null;
    },
  }),
];
