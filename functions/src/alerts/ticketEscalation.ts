import {
  type EscalationReason,
  NO_ESCALATION,
} from '@models/alerts/Escalation';
import type { HistoryEvent } from '@models/history/HistoryEvent';
import type { Ticket } from '@models/tickets/Ticket';
import { isFinished } from '@models/tickets/TicketStatus';
import type { Context } from '@server/pipeline/context';
import { isOutdated } from '@server/tickets/ticketAlerts';
import type { TicketCase } from '@server/tickets/ticketCase';
import { triggerEscalation } from './escalationPolicy';
import { raiseUrgentAlert } from './raiseAlert';

function getEscalationReason(event: HistoryEvent): EscalationReason | null {
  switch (event.kind) {
    case 'ticket.callRequested':
      return 'callRequested';
    case 'sla.amber':
    case 'sla.breach':
      return 'atRisk';
    case 'ticket.opened':
    case 'ticket.priorityChanged':
      return 'critical';
    default:
      return event.changes.status?.from === 'resolved' ? 'critical' : null;
  }
}

function isReasonCurrent(
  reason: EscalationReason,
  { status, priority, atRiskAt, callRequest }: Ticket,
  now: number,
): boolean {
  const conditions: Record<EscalationReason, boolean> = {
    callRequested: Boolean(callRequest),
    critical: priority === 'critical',
    atRisk: atRiskAt !== null && atRiskAt <= now,
  };
  return !isFinished(status) && conditions[reason];
}

/** Answering the customer or taking the ticket acknowledges it. An internal note does not. */
function isAcknowledgement(event: HistoryEvent): boolean {
  const { kind, actor, facts, changes } = event;
  switch (kind) {
    case 'ticket.acknowledged':
      return true;
    case 'message.sent':
      return facts.side === 'staff' && actor.type === 'user';
    case 'ticket.callLogged':
      return facts.countsAsReply === true;
    case 'ticket.assigned':
      return changes.assigneeId?.to === actor.id;
    default:
      return false;
  }
}

/** Drops the reasons that no longer apply, and the escalation with the last of them. */
function pruneEscalation(ticketCase: TicketCase, now: number): void {
  const { escalation } = ticketCase.internals;
  if (!escalation) {
    return;
  }
  const reasons = escalation.reasons.filter(reason =>
    isReasonCurrent(reason, ticketCase.ticket, now),
  );
  if (reasons.length === 0) {
    ticketCase.updateInternals(NO_ESCALATION);
  } else if (reasons.length < escalation.reasons.length) {
    ticketCase.updateInternals({ escalation: { ...escalation, reasons } });
  }
}

interface Trigger {
  event: HistoryEvent;
  reasons: EscalationReason[];
}

function listTriggers(
  { ticket, internals, events }: TicketCase,
  now: number,
): Trigger[] {
  return events.flatMap(event => {
    if (event.kind === 'ticket.assigned' && internals.escalation) {
      return [{ event, reasons: internals.escalation.reasons }];
    }
    const reason = getEscalationReason(event);
    const isAssigneeAction = event.actor.id === ticket.assigneeId;
    const isTrigger =
      reason &&
      isReasonCurrent(reason, ticket, now) &&
      !isOutdated(event, ticket, now) &&
      !isAssigneeAction;
    return isTrigger ? [{ event, reasons: [reason] }] : [];
  });
}

/** Starts, restarts or ends the escalation according to the events of the current command. */
export async function updateTicketEscalation(
  context: Context,
  ticketCase: TicketCase,
): Promise<void> {
  if (ticketCase.events.some(isAcknowledgement)) {
    if (ticketCase.internals.escalation) {
      ticketCase.updateInternals(NO_ESCALATION);
    }
    return;
  }
  pruneEscalation(ticketCase, context.now);

  const triggers = listTriggers(ticketCase, context.now);
  const latestTrigger = triggers.at(-1);
  if (!latestTrigger) {
    return;
  }
  // A new assignee gets the full timeout before the next level is alerted.
  const isReassigned = triggers.some(
    ({ event }) => event.kind === 'ticket.assigned',
  );
  const { state, recipientIds } = await triggerEscalation(
    context,
    isReassigned ? NO_ESCALATION : ticketCase.internals,
    triggers.flatMap(({ reasons }) => reasons),
    ticketCase.ticket.assigneeId,
  );
  ticketCase.updateInternals(state);
  await raiseUrgentAlert(context, latestTrigger.event, recipientIds);
}
