import { beforeAll, expect, test } from 'vitest';
import type { Priority } from '@models/sla/SlaPolicy';
import { assignTicket, changePriority } from '@models/tickets/TicketOperations';
import { queueQuery } from '@models/tickets/TicketQueues';
import {
  eventsOf,
  note,
  raise,
  reply,
  resolve,
  sweepAt,
  ticketOf,
} from '../../support/tickets';
import { openWorkshop, storedAll, type Workshop } from '../../support/workshop';
import { office, termsOf } from '../../unit/sla/support';
import { setPolicy } from '../plans/support';
import { at, badgeAt, DAY, storyOf, toldOf } from './support';

let shop: Workshop;
beforeAll(async () => {
  shop = await openWorkshop();
  await setPolicy(shop.admin, termsOf({ nextReply: 60 }));
});

const open = (priority: Priority = 'high') =>
  raise(shop.operator, shop.machineId, { priority, at: at(0) });

const reprioritise = (ticketId: string, priority: Priority, minute: number) =>
  shop.agent.run(
    changePriority,
    { ticketId, priority, reason: 'Agreed by phone' },
    { at: at(minute) },
  );

const isAtRisk = async (ticketId: string, minute: number) =>
  (await storedAll(queueQuery('atRisk', shop.agent, at(minute)))).some(
    ({ id }) => id === ticketId,
  );

test('acceptance 4: amber after 49 minutes and red at 61, in the queue too, with no sweep', async () => {
  const id = await open();
  expect(
    await Promise.all([47, 49, 61].map(minute => badgeAt(id, minute))),
  ).toEqual(['green', 'amber', 'red']);
  expect(
    await Promise.all([47, 49, 61].map(minute => isAtRisk(id, minute))),
  ).toEqual([false, true, true]);
});

test("acceptance 5: an agent's reply starts the work and is the first response", async () => {
  const id = await open();
  await reply(shop.agent, id, 'Looking into it', { at: at(12) });
  expect(await ticketOf(id)).toMatchObject({
    status: 'in_progress',
    firstResponseAt: at(12),
  });
  expect(await storyOf(id)).toEqual([
    'ticket.opened',
    'message.sent',
    'in_progress',
  ]);
});

test('fault 1: a new priority keeps the time spent waiting', async () => {
  const id = await open('normal');
  await reply(shop.agent, id, 'Send a photo', {
    status: 'waiting_customer',
    at: at(60),
  });
  expect(await badgeAt(id, 200)).toBe('paused');
  await reply(shop.operator, id, 'Here it is', { at: at(240) });
  await reprioritise(id, 'high', 270);

  expect((await ticketOf(id)).resolveDueAt).toBe(at(420));
  expect(await badgeAt(id, 270)).toBe('green');
  expect(await storyOf(id)).not.toContain('sla.breach');
});

test('fault 2: reopening does not charge the time spent resolved', async () => {
  const id = await open();
  await reply(shop.agent, id, 'Fixed', { status: 'resolved', at: at(60) });
  await reply(shop.operator, id, 'It is back', { at: at(2 * DAY) });

  expect(await ticketOf(id)).toMatchObject({
    status: 'in_progress',
    resolvedAt: null,
    resolveDueAt: at(2 * DAY + 180),
  });
  expect(await storyOf(id)).toContain('resolved');
});

test.each([true, false])(
  'fault 3: a lower priority clears badge, queue and alerts, and the breach stays (swept: %s)',
  async isSwept => {
    const id = await open();
    if (isSwept) {
      await sweepAt(id, at(61));
    }
    expect((await toldOf(shop.admin, id)).includes('sla.breach')).toBe(isSwept);
    await reprioritise(id, 'low', 70);

    expect(await badgeAt(id, 70)).toBe('green');
    expect(await isAtRisk(id, 70)).toBe(false);
    expect(await toldOf(shop.admin, id)).toEqual(['ticket.opened']);
    expect((await eventsOf(id)).slice(-2)).toMatchObject([
      {
        kind: 'sla.breach',
        actor: { type: 'system', id: 'slaClock' },
        facts: { clock: 'response', happenedAt: at(60) },
      },
      {
        kind: 'ticket.priorityChanged',
        actor: { id: shop.agent.id },
        changes: {
          priority: { from: 'high', to: 'low' },
          responseDueAt: { from: at(60), to: at(480) },
        },
        texts: { reason: { value: 'Agreed by phone' } },
      },
    ]);
  },
);

test('fault 4: an assignment and a note are no first response', async () => {
  const { agent } = shop;
  const id = await open();
  const assignment = { ticketId: id, assigneeId: agent.id };
  await agent.run(assignTicket, assignment, { at: at(5) });
  await note(agent, id, 'Probably the valve', { at: at(10) });
  expect(await badgeAt(id, 61)).toBe('red');

  await reply(agent, id, 'Please check the valve', { at: at(70) });
  expect((await ticketOf(id)).firstResponseAt).toBe(at(70));
});

test('fault 5: a ticket resolved without a reply owes none', async () => {
  const id = await open();
  await resolve(shop.agent, id, at(20));
  await sweepAt(id, at(90));

  expect(await badgeAt(id, 90)).toBe('met');
  expect(await isAtRisk(id, 90)).toBe(false);
  expect(await storyOf(id)).toEqual([
    'ticket.opened',
    'in_progress',
    'resolved',
  ]);
  expect(await toldOf(shop.admin, id)).toEqual(['ticket.opened']);
});

test('fault 6: clocks rest over lunch and the weekend', async () => {
  const { admin, operator, machineId } = await openWorkshop();
  await setPolicy(admin, { calendar: { ...office(), timeZone: 'UTC' } });
  const dueFrom = async (minute: number) => {
    const fields = { priority: 'high', at: at(minute) } as const;
    return (await ticketOf(await raise(operator, machineId, fields)))
      .responseDueAt;
  };
  const friday = (hour: number) => 4 * DAY + (hour - 9) * 60;

  expect(await dueFrom(friday(11.5))).toBe(at(friday(13.5)));
  expect(await dueFrom(friday(16.5))).toBe(at(7 * DAY - 30));
});

test('fault 7: the wait counts from the oldest unanswered message', async () => {
  const id = await open('low');
  await reply(shop.agent, id, 'What does the display say?', { at: at(1) });
  for (const minute of [100, 130, 150]) {
    await reply(shop.operator, id, 'E42', { at: at(minute) });
  }
  await reply(shop.agent, id, 'Reset the drive', { at: at(170) });

  expect((await ticketOf(id)).clocks.nextReply).toMatchObject({
    startedAt: at(100),
    stoppedAt: at(170),
    missed: true,
  });
});
