import type { Machine } from '@models/machines/Machine';
import { tickets } from '@models/tickets/Ticket';
import { ticketsByUrgency } from '@models/tickets/TicketQueries';
import type { Context } from '@server/pipeline/context';
import { readPages } from '@server/pipeline/runQuery';
import { queueTicketRow } from '@server/reports/pendingRows';
import { indexSerial } from './search/wordIndex';

const PAGE_SIZE = 200;

/**
 * Gives a machine's tickets its corrected serial and model, with up to three small writes each.
 * Call it with the machine's head read: the head's precondition guards the query.
 */
export async function restampTickets(
  context: Context,
  before: Machine,
  { id: machineId, orgId, customerId, serial, modelId }: Machine,
): Promise<void> {
  if (before.serial === serial && before.modelId === modelId) {
    return;
  }
  const query = {
    ...ticketsByUrgency({ orgId, machineId }),
    pageSize: PAGE_SIZE,
  };
  for await (const page of readPages(context.server.db, query)) {
    // A previous customer must not learn of later changes to the machine.
    const current = page.filter(
      ticket => !ticket.customerId || ticket.customerId === customerId,
    );
    for (const ticket of current) {
      context.work.merge(tickets, ticket.id, { serial, modelId });
      queueTicketRow(context.work, ticket, { ...ticket, modelId });
      indexSerial(context, { ...ticket, serial });
    }
  }
}
