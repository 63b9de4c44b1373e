import { ticketLabel } from '@models/tickets/Ticket';
import type { TicketEventKind } from '@models/tickets/TicketEvents';
import type { Context } from '@server/pipeline/context';
import type { TicketCase } from '@server/tickets/ticketCase';
import { queueWebhook } from './queueWebhook';

/** The events that change a field of the API's ticket. A command with none of them reads nothing here. */
const ANNOUNCED_KINDS: ReadonlySet<string> = new Set<TicketEventKind>([
  'ticket.opened',
  'ticket.assigned',
  'ticket.statusChanged',
  'ticket.priorityChanged',
  'ticket.moved',
  'ticket.renamed',
  'ticket.redacted',
  'ticket.mergedInto',
]);

export async function queueTicketWebhook(
  context: Context,
  { ticket, events }: TicketCase,
): Promise<void> {
  if (events.some(({ kind }) => ANNOUNCED_KINDS.has(kind))) {
    const isNew = events.some(({ kind }) => kind === 'ticket.opened');
    await queueWebhook(context, {
      topic: 'ticket',
      action: isNew ? 'created' : 'updated',
      recordId: ticket.id,
      recordLabel: ticketLabel(ticket),
    });
  }
}
