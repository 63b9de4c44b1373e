import { Refusal } from '@models/common/Refusal';
import type { Machine } from '@models/machines/Machine';
import { ticketLabel } from '@models/tickets/Ticket';
import { applyMove } from '@models/tickets/TicketMoves';
import { ticketsByUrgency } from '@models/tickets/TicketQueries';
import { UNFINISHED_STATUSES } from '@models/tickets/TicketStatus';
import { readPage, readPages } from '@server/pipeline/runQuery';
import { type Desk, loadCase } from './desk';

/**
 * Refuses if the machine has an unfinished ticket, and closes its resolved ones so that no reply
 * reopens them. Requires the machine's history head to be loaded: its precondition guards the queries.
 */
export async function closeTicketsForTransfer(
  desk: Desk,
  { id: machineId, orgId }: Machine,
): Promise<void> {
  const { db } = desk.server;
  const [unfinished] = await readPage(db, {
    ...ticketsByUrgency({ orgId, machineId, status: UNFINISHED_STATUSES }),
    pageSize: 1,
  });
  if (unfinished) {
    throw new Refusal('machineHasOpenTicket', {
      ticket: ticketLabel(unfinished),
    });
  }
  const resolved = ticketsByUrgency({ orgId, machineId, status: 'resolved' });
  for await (const page of readPages(db, resolved)) {
    const cases = await Promise.all(page.map(({ id }) => loadCase(desk, id)));
    for (const ticketCase of cases) {
      const { course } = ticketCase.ticket;
      const closing = applyMove(
        course,
        { kind: 'close' },
        'customer',
        desk.now,
      );
      // The move is refused where `loadCase` has just auto-closed the ticket.
      if (closing.ok) {
        ticketCase.advance(closing);
      }
    }
  }
}
