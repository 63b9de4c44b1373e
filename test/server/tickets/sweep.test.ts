import { beforeAll, expect, test } from 'vitest';
import { assignTicket } from '@models/tickets/TicketOperations';
import { ticketsByUrgency } from '@models/tickets/TicketQueries';
import { openServer } from '@server/openServer';
import { readPage } from '@server/pipeline/runQuery';
import { runSweep } from '@server/sweep/runSweep';
import { isolatedDatabase } from '../../support/isolatedDatabase';
import {
  eventsOf,
  raise,
  reply,
  resolve,
  sweepAt,
  ticketOf,
} from '../../support/tickets';
import { openWorkshop, type Workshop } from '../../support/workshop';
import { at, DAY, storyOf, toldOf } from './support';

let shop: Workshop;
beforeAll(async () => {
  shop = await openWorkshop();
});

const open = () =>
  raise(shop.operator, shop.machineId, { priority: 'high', at: at(0) });

test('amber goes to the assignee, a breach to the admins too, each once and neither to the customer', async () => {
  const { agent, admin, operator } = shop;
  const id = await open();
  const assignment = { ticketId: id, assigneeId: agent.id };
  await agent.run(assignTicket, assignment, { at: at(1) });
  for (const minute of [47, 49, 50, 61, 62]) {
    await Promise.all([sweepAt(id, at(minute)), sweepAt(id, at(minute))]);
  }

  expect((await storyOf(id)).slice(3)).toEqual(['sla.amber', 'sla.breach']);
  expect(await toldOf(agent, id)).toEqual([
    'ticket.opened',
    'sla.amber',
    'sla.breach',
  ]);
  expect(await toldOf(admin, id)).toEqual(['ticket.opened', 'sla.breach']);
  expect(await toldOf(operator, id)).toEqual([]);
});

test('a command that notices a breach first records it as the clock’s, and the sweep adds nothing', async () => {
  const id = await open();
  await reply(shop.agent, id, 'Sorry for the wait', { at: at(70) });
  await sweepAt(id, at(71));

  const byClock = { actor: { id: 'slaClock' }, channel: 'system' };
  expect(await eventsOf(id)).toMatchObject([
    { kind: 'ticket.opened' },
    { kind: 'sla.amber', facts: { happenedAt: at(48) }, ...byClock },
    { kind: 'sla.breach', facts: { happenedAt: at(60) }, ...byClock },
    { kind: 'message.sent', actor: { id: shop.agent.id } },
    { kind: 'ticket.statusChanged' },
  ]);
  expect(await toldOf(shop.admin, id)).toEqual(['ticket.opened', 'sla.breach']);
});

test('fault 14: the auto-close is one event that names the system, its rule and both statuses', async () => {
  const id = await open();
  await resolve(shop.agent, id, at(10));
  await sweepAt(id, at(7 * DAY + 10));
  expect((await ticketOf(id)).status).toBe('resolved');

  await sweepAt(id, at(8 * DAY));
  await sweepAt(id, at(8 * DAY));
  expect((await eventsOf(id)).slice(3)).toMatchObject([
    {
      actor: { type: 'system', id: 'autoClose' },
      channel: 'system',
      changes: { status: { from: 'resolved', to: 'closed' } },
      facts: { happenedAt: at(7 * DAY + 10) },
    },
  ]);
  expect(await ticketOf(id)).toMatchObject({
    status: 'closed',
    nextCheckAt: null,
  });
});

test('the scheduled sweep finds what is due and leaves the rest', async () => {
  const server = openServer({ db: isolatedDatabase() });
  const { agent, machineId, orgId } = await openWorkshop(server);
  const overdue = await raise(agent, machineId, { at: at(0) });
  const finished = await raise(agent, machineId, { at: at(0) });
  await resolve(agent, finished, at(1));
  const fresh = await raise(agent, machineId, { at: at(8 * DAY) });

  await runSweep({ ...server, now: () => at(8 * DAY + 1) });

  expect(await readPage(server.db, ticketsByUrgency({ orgId }))).toMatchObject([
    { id: overdue, recordedCrossings: { length: 4 }, nextCheckAt: null },
    { id: fresh, recordedCrossings: [] },
    { id: finished, status: 'closed' },
  ]);
});
