import type { Machine } from '@models/machines/Machine';
import { tickets } from '@models/tickets/Ticket';
import { ticketsByUrgency } from '@models/tickets/TicketQueries';
import type { Context } from '@server/pipeline/context';
import { indexTicket } from './search/wordIndex';

/** To fit one commit. Unfinished tickets come first, then the newest. */
const MOST_TICKETS = 200;

/** Gives a machine's tickets its corrected serial and model. Call it with the machine's head read. */
export async function restampTickets(
  context: Context,
  before: Machine,
  { id: machineId, orgId, serial, modelId }: Machine,
): Promise<void> {
  if (before.serial === serial && before.modelId === modelId) {
    return;
  }
  const found = await context.work.query({
    ...ticketsByUrgency({ orgId, machineId }),
    pageSize: MOST_TICKETS,
  });
  for (const ticket of found) {
    const restamped = { ...ticket, serial, modelId };
    context.work.put(tickets, restamped);
    indexTicket(context, restamped);
  }
}
