import { profiles } from '@models/accounts/User';
import { TICKET_RULES } from '@models/tickets/TicketEvents';
import { isFinished } from '@models/tickets/TicketStatus';
import type { Context } from '@server/pipeline/context';
import { isActiveStaff } from './ticketAlerts';
import type { TicketCase } from './ticketCase';

/** A resolved ticket keeps an assignee who leaves the staff, for reports. It must not once it reopens. */
export async function releaseReopenedTicket(
  { work }: Context,
  ticketCase: TicketCase,
): Promise<void> {
  const { assigneeId, orgId, status } = ticketCase.ticket;
  const wasReopened =
    !isFinished(status) &&
    ticketCase.events.some(
      ({ changes }) => changes.status?.from === 'resolved',
    );
  if (
    wasReopened &&
    assigneeId &&
    !isActiveStaff(await work.get(profiles, assigneeId), orgId)
  ) {
    ticketCase.record('ticket.assigned', {
      changes: { assigneeId: { from: assigneeId, to: null } },
      rule: TICKET_RULES.offboarding,
    });
    ticketCase.update({ assigneeId: null });
  }
}
