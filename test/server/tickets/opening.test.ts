import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import {
  addMachine,
  claimMachine,
  deleteMachine,
} from '@models/machines/MachineOperations';
import { linkToMedia } from '@models/media/MediaOperations';
import { assignPlan } from '@models/plans/PlanOperations';
import { assignTicket, openTicket } from '@models/tickets/TicketOperations';
import {
  eventsOf,
  raise,
  reply,
  ticketOf,
  upload,
} from '../../support/tickets';
import { openWorkshop, refusalOf, type Workshop } from '../../support/workshop';
import { termsOf } from '../../unit/sla/support';
import { addPlan, setPolicy } from '../plans/support';
import { anotherMachine, at, storyOf, toldOf } from './support';

let shop: Workshop;
beforeAll(async () => {
  shop = await openWorkshop();
});

test("an offline ticket's clocks start when it arrives, and it keeps the time it was written", async () => {
  const { operator, machineId, customerId, agent, admin } = shop;
  const id = await raise(operator, machineId, {
    priority: 'high',
    description: 'Since the night shift',
    writtenAt: at(-300),
    at: at(0),
  });

  expect(await ticketOf(id)).toMatchObject({
    status: 'open',
    serial: 'SN-001',
    customerId,
    requester: { type: 'user', id: operator.id },
    writtenAt: at(-300),
    createdAt: at(0),
    responseDueAt: at(60),
    resolveDueAt: at(480),
  });
  expect(await eventsOf(id)).toMatchObject([
    {
      kind: 'ticket.opened',
      actor: { type: 'user', id: operator.id },
      texts: { description: { value: 'Since the night shift' } },
    },
  ]);
  expect(await toldOf(agent, id)).toEqual(['ticket.opened']);
  expect(await toldOf(admin, id)).toEqual(['ticket.opened']);
  expect(await toldOf(operator, id)).toEqual([]);
});

test('a phone whose clock runs ahead cannot date a ticket in the future', async () => {
  const fields = { writtenAt: at(60), at: at(0) };
  const id = await raise(shop.operator, shop.machineId, fields);
  expect((await ticketOf(id)).writtenAt).toBe(at(0));
});

test('numbers count from 1 in each organisation, with no gap or double under a race', async () => {
  const { operator, machineId, other } = await openWorkshop();
  const ids = await Promise.all(
    [1, 2, 3].flatMap(() => [
      raise(operator, machineId),
      raise(other.operator, other.machineId),
    ]),
  );
  const opened = await Promise.all(ids.map(ticketOf));
  expect(opened.map(({ number }) => number).sort()).toEqual([1, 2, 3, 4, 5, 6]);
});

test("terms come from the machine's plan, else the organisation, and later edits leave them alone", async () => {
  const { admin, orgId, machineId, other } = await openWorkshop();
  const planId = await addPlan(admin, { ownPolicy: true });
  const plainPlanId = await addPlan(admin, { name: 'Basic' });
  await setPolicy(admin, termsOf({ scale: 2 }), { planId });
  await admin.run(assignPlan, { machineId, planId });
  await admin.run(assignPlan, { ...other, planId: plainPlanId });
  const fields = { priority: 'high', at: at(0) } as const;
  const onPlan = await raise(admin, machineId, fields);
  const standard = await raise(admin, other.machineId, fields);

  await setPolicy(admin, termsOf({ scale: 5 }), { planId });
  await reply(admin, onPlan, 'On it', { at: at(1) });

  expect(await ticketOf(onPlan)).toMatchObject({
    responseDueAt: at(120),
    course: { terms: { policyId: planId, planName: 'Premium' } },
  });
  expect(await ticketOf(standard)).toMatchObject({
    responseDueAt: at(60),
    course: { terms: { policyId: orgId, planName: 'Basic' } },
  });
  const later = await raise(admin, machineId, fields);
  expect((await ticketOf(later)).responseDueAt).toBe(at(300));
});

test('staff open a ticket for a caller, who is told', async () => {
  const { agent, operator, machineId, other } = shop;
  const id = await raise(agent, machineId, {
    channel: 'phone',
    requesterId: operator.id,
  });

  expect(await ticketOf(id)).toMatchObject({
    openedBy: agent.id,
    requester: { id: operator.id },
    firstResponseAt: null,
  });
  expect(await eventsOf(id)).toMatchObject([{ channel: 'phone' }]);
  expect(await toldOf(operator, id)).toEqual(['ticket.opened']);
  for (const { id: requesterId } of [other.operator, agent]) {
    expect(await refusalOf(raise(agent, machineId, { requesterId }))).toBe(
      'notARequester',
    );
  }
});

test('a claim allows tickets at once, and an archived machine none from staff', async () => {
  const { operator, admin, modelId } = shop;
  const claim = await operator.run(claimMachine, { serial: 'C-1', modelId });
  expect(await refusalOf(raise(operator, claim.machineId!))).toBeNull();

  const machineId = await anotherMachine(shop, 'OLD-1');
  await raise(operator, machineId);
  await admin.run(deleteMachine, { machineId });
  expect(await refusalOf(raise(admin, machineId))).toBe('machineArchived');
});

test('a ticket on a machine with no customer is for staff alone', async () => {
  const { operator, admin, modelId } = shop;
  const stock = await admin.run(addMachine, { serial: 'STOCK-1', modelId });
  const id = await raise(admin, stock.machineId);
  await reply(admin, id, 'Checked before delivery');

  expect(await refusalOf(reply(operator, id, 'Hello'))).toBe('notFound');
  expect(await toldOf(operator, id)).toEqual([]);
});

test("photos open for the ticket's readers, and nobody attaches another's upload", async () => {
  const { operator, agent, other, machineId } = shop;
  const key = await upload(operator, 'leak.jpg', 'image/jpeg');
  const fields = { attachmentKeys: [key, key] };
  expect(await refusalOf(raise(agent, machineId, fields))).toBe(
    'uploadUnavailable',
  );

  expect(
    await ticketOf(await raise(operator, machineId, fields)),
  ).toMatchObject({
    attachmentKeys: [key],
    files: [{ key, name: 'leak.jpg' }],
  });
  expect(await refusalOf(agent.run(linkToMedia, { key }))).toBeNull();
  expect(await refusalOf(other.operator.run(linkToMedia, { key }))).toBe(
    'notFound',
  );
});

test('fault 16: a retry after a lost answer makes no second ticket and undoes nothing', async () => {
  const { operator, agent, machineId } = shop;
  const opening = { ticketId: randomUUID(), machineId, title: 'Oil leak' };
  const { ticketId } = opening;
  const id = randomUUID();
  const first = await operator.run(openTicket, opening, { id });
  await agent.run(assignTicket, { ticketId, assigneeId: agent.id });

  expect(await operator.run(openTicket, opening, { id })).toEqual(first);
  expect((await ticketOf(ticketId)).assigneeId).toBe(agent.id);
  expect(await storyOf(ticketId)).toEqual([
    'ticket.opened',
    'ticket.assigned',
    'in_progress',
  ]);
});

test('an id that exists is refused, and its ticket or message stays as it was', async () => {
  const { operator, other, machineId } = shop;
  const ticketId = await raise(operator, machineId);
  const { messageId } = await reply(operator, ticketId, 'First');
  const before = await ticketOf(ticketId);
  const theirs = await raise(other.operator, other.machineId);

  expect(
    await Promise.all([
      refusalOf(raise(operator, machineId, { ticketId })),
      refusalOf(raise(other.operator, other.machineId, { ticketId })),
      refusalOf(reply(operator, ticketId, 'Second', { messageId })),
      refusalOf(reply(other.operator, theirs, 'Second', { messageId })),
    ]),
  ).toEqual(Array(4).fill('alreadySent'));
  expect(await ticketOf(ticketId)).toEqual(before);
});
