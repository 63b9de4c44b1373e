import { randomUUID } from 'node:crypto';
import {
  type CallFields,
  countsAsReply,
  logCall,
} from '@models/calls/CallOperations';
import { Refusal } from '@models/common/Refusal';
import { openTicket, sendMessage } from '@models/tickets/TicketOperations';
import { machineReads } from '@server/machines/loadMachine';
import {
  type Desk,
  handleAtDesk,
  loadCase,
  ticketReads,
} from '@server/tickets/desk';
import { addMessage } from '@server/tickets/messages';
import { openCase } from '@server/tickets/opening';
import type { TicketCase } from '@server/tickets/ticketCase';

function recordCall(ticketCase: TicketCase, call: CallFields): void {
  const { callType, durationMinutes } = call;
  const isReply = countsAsReply(call);
  ticketCase.record('ticket.callLogged', {
    facts: { callType, durationMinutes, countsAsReply: isReply },
  });
  if (
    callType === 'inbound' &&
    ticketCase.ticket.status === 'waiting_customer'
  ) {
    ticketCase.advance(ticketCase.plan({ kind: 'resume' }));
  }
  if (isReply) {
    ticketCase.advance(ticketCase.plan({ kind: 'staffReply' }));
    ticketCase.update({ callRequest: null });
  }
}

async function logOpeningCall(
  context: Desk,
  call: CallFields,
): Promise<TicketCase> {
  const opening = openTicket.payload.parse({
    ...call,
    ticketId: randomUUID(),
    description: call.summary,
    channel: 'phone',
  });
  const ticketCase = await openCase(context, opening);
  recordCall(ticketCase, call);
  return ticketCase;
}

async function logCallOnTicket(
  context: Desk,
  ticketId: string,
  call: CallFields,
): Promise<TicketCase> {
  const ticketCase = await loadCase(context, ticketId);
  if (ticketCase.ticket.status === 'closed') {
    throw new Refusal('wrongStatus');
  }
  recordCall(ticketCase, call);
  if (call.summary) {
    // A public message would be a reply, which an unanswered call is not.
    const isPublic = call.shareSummary && countsAsReply(call);
    const draft = sendMessage.payload.parse({
      ticketId,
      messageId: randomUUID(),
      body: call.summary,
      audience: isPublic ? 'everyone' : 'staff',
    });
    await addMessage(context, ticketCase, draft);
  }
  return ticketCase;
}

export const logCallHandler = handleAtDesk(logCall, {
  reads: ({ ticketId, machineId }) =>
    ticketId
      ? ticketReads({ ticketId, machineId })
      : machineReads({ machineId }),
  async apply(context, call) {
    const phoneContext: Desk = { ...context, channel: 'phone' };
    const { ticket } = call.ticketId
      ? await logCallOnTicket(phoneContext, call.ticketId, call)
      : await logOpeningCall(phoneContext, call);
    return { ticketId: ticket.id };
  },
});
