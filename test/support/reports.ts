import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@models/common/Time';
import { assignTicket, rateTicket } from '@models/tickets/TicketOperations';
import type { TicketRow } from '@server/reports/rows';
import { raise, reply, resolve } from './tickets';
import type { Workshop } from './workshop';

/** The row of a ticket that was answered after 10 minutes and resolved after an hour. */
export const createTicketRow = (
  createdAt: number,
  overrides: Partial<TicketRow> = {},
): TicketRow => ({
  kind: 'ticket',
  id: randomUUID(),
  machineId: 'machine',
  customerId: 'customer',
  modelId: 'model',
  assigneeId: null,
  channel: 'app',
  createdAt,
  finishedAt: createdAt + HOUR,
  response: { at: createdAt + 10 * MINUTE, durationMs: 10 * MINUTE },
  resolution: { at: createdAt + HOUR, durationMs: HOUR, isMet: true },
  responseTarget: { at: createdAt + 10 * MINUTE, isMet: true },
  resolveTarget: { at: createdAt + HOUR, isMet: true },
  rating: null,
  ...overrides,
});

/** North Plant gets three resolved and rated tickets, one answered late. South Plant gets one overdue ticket. */
export async function addRecentTickets({
  agent,
  operator,
  machineId,
  other,
}: Workshop) {
  for (const [ageDays, responseHours] of [
    [20, 1],
    [12, 2],
    [5, 6],
  ]) {
    const createdAt = Date.now() - ageDays * DAY;
    const ticketId = await raise(operator, machineId, { at: createdAt });
    await agent.run(
      assignTicket,
      { ticketId, assigneeId: agent.id },
      { at: createdAt + MINUTE },
    );
    await reply(agent, ticketId, 'Check the oil level.', {
      at: createdAt + responseHours * HOUR,
    });
    await resolve(agent, ticketId, createdAt + 30 * HOUR);
    await operator.run(
      rateTicket,
      { ticketId, score: 4 },
      { at: createdAt + 2 * DAY },
    );
  }
  await raise(other.operator, other.machineId, { at: Date.now() - 9 * DAY });
}
