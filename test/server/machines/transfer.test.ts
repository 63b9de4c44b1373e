import { beforeEach, expect, test, vi } from 'vitest';
import { machines } from '@models/machines/Machine';
import { assignPlan } from '@models/plans/PlanOperations';
import { tickets } from '@models/tickets/Ticket';
import { changeStatus } from '@models/tickets/TicketOperations';
import { triageItems } from '@models/triage/TriageItem';
import { convertTriageItem } from '@models/triage/TriageOperations';
import { runBeforeNextCommit } from '../../support/races';
import { raise, reply, resolve, ticketOf } from '../../support/tickets';
import { sendTransfer } from '../../support/transfer';
import {
  historyOf,
  openWorkshop,
  refusalOf,
  stored,
  type Workshop,
} from '../../support/workshop';
import { addPlan } from '../plans/support';
import { claim, edit, entitled } from './support';

// Without the per-process queue, commands on one machine overlap as they do on two server instances.
vi.mock('@server/pipeline/inTurn', () => ({ inTurn: (_key, task) => task() }));

let workshop: Workshop;
beforeEach(async () => {
  workshop = await openWorkshop();
});

async function addSiteAndPlan() {
  const { admin, machineId } = workshop;
  const planId = await addPlan(admin);
  await admin.run(assignPlan, { machineId, planId });
  await edit(admin, machineId, {
    site: 'Hall 2',
    position: { lat: 48, lng: 11 },
  });
  return planId;
}

test('a resale ends the plan and clears the site', async () => {
  await addSiteAndPlan();
  await sendTransfer(workshop);

  expect(await stored(machines, workshop.machineId)).toMatchObject({
    customerId: workshop.other.customerId,
    subscriptionId: null,
    site: '',
    lat: null,
    lng: null,
  });
});

test('a resale is a dated history event', async () => {
  const { admin, machineId, customerId, other } = workshop;
  await sendTransfer(workshop, { transferDate: '2025-11-30' });

  expect((await historyOf(machineId)).at(-1)).toMatchObject({
    kind: 'machine.resold',
    actor: { id: admin.id },
    facts: { transferDate: '2025-11-30' },
    changes: { customerId: { from: customerId, to: other.customerId } },
  });
});

test('a resale moves the entitlement to the model', async () => {
  const { customerId, modelId, other } = workshop;
  await addSiteAndPlan();
  await sendTransfer(workshop);

  expect(await entitled(customerId, modelId)).toBeNull();
  expect(await entitled(other.customerId, modelId)).toEqual({ none: 2 });
});

test('a correction keeps the site and the plan', async () => {
  const planId = await addSiteAndPlan();
  await sendTransfer(workshop, { reason: 'correction' });

  expect(await stored(machines, workshop.machineId)).toMatchObject({
    customerId: workshop.other.customerId,
    subscriptionId: planId,
    site: 'Hall 2',
  });
});

test('a machine that is taken back has no customer', async () => {
  await sendTransfer(workshop, { reason: 'takeBack' });
  expect((await stored(machines, workshop.machineId))?.customerId).toBeNull();
});

test('a resale is refused while a ticket is open', async () => {
  await raise(workshop.operator, workshop.machineId);
  await expect(sendTransfer(workshop)).rejects.toMatchObject({
    reason: { code: 'machineHasOpenTicket', values: { ticket: '#1' } },
  });
});

test('a resale is refused if a ticket is opened between its reads and its commit', async () => {
  runBeforeNextCommit(() => raise(workshop.operator, workshop.machineId));
  expect(await refusalOf(sendTransfer(workshop))).toBe('machineHasOpenTicket');
});

test('a ticket goes to triage if the resale commits between its reads and its commit', async () => {
  runBeforeNextCommit(() => sendTransfer(workshop));
  const ticketId = await raise(workshop.operator, workshop.machineId);

  expect(await stored(tickets, ticketId)).toBeNull();
  expect(await stored(triageItems, ticketId)).not.toBeNull();
});

test('a resale closes resolved tickets, so that they cannot be reopened', async () => {
  const { operator, agent, machineId } = workshop;
  const ticketId = await raise(operator, machineId);
  await resolve(agent, ticketId);
  await sendTransfer(workshop);

  expect((await ticketOf(ticketId)).status).toBe('closed');
  expect(
    await refusalOf(operator.run(changeStatus, { ticketId, move: 'reopen' })),
  ).toBe('wrongStatus');
});

test("the seller's reply right after the resale goes to triage", async () => {
  const { operator, agent, machineId, customerId } = workshop;
  const ticketId = await raise(operator, machineId);
  await resolve(agent, ticketId);
  await sendTransfer(workshop);
  const { messageId } = await reply(operator, ticketId, 'It leaks again.');

  expect(await stored(triageItems, messageId)).toMatchObject({
    customerId,
    ticketId,
  });
});

test("the seller's queued ticket goes to triage", async () => {
  const { operator, machineId, customerId } = workshop;
  await sendTransfer(workshop);

  expect(
    await stored(triageItems, await raise(operator, machineId)),
  ).toMatchObject({
    reason: 'machineUnavailable',
    customerId,
  });
});

test("the seller's request cannot become a ticket of the buyer", async () => {
  const { operator, agent, machineId, other } = workshop;
  await sendTransfer(workshop);
  const conversion = agent.run(convertTriageItem, {
    itemId: await raise(operator, machineId),
    machineId,
    title: 'Leak',
    requesterId: other.operator.id,
  });

  expect(await refusalOf(conversion)).toBe('senderNotOfCustomer');
});

test("a serial corrected after the resale does not reach the seller's tickets", async () => {
  const { admin, operator, machineId } = workshop;
  const ticketId = await raise(operator, machineId);
  await resolve(admin, ticketId);
  await sendTransfer(workshop);
  await edit(admin, machineId, { serial: 'SN-001-R' });

  expect((await ticketOf(ticketId)).serial).toBe('SN-001');
});

test('a transfer from an outdated customer is refused', async () => {
  await sendTransfer(workshop);
  expect(await refusalOf(sendTransfer(workshop, { reason: 'takeBack' }))).toBe(
    'editedMeanwhile',
  );
});

test.each([
  [
    'a future date',
    () => ({ transferDate: '2999-01-01' }),
    'transferDateInFuture',
  ],
  ['no buyer', () => ({ toCustomerId: null }), 'invalid'],
  [
    'the same customer',
    () => ({ toCustomerId: workshop.customerId }),
    'invalid',
  ],
  [
    "another organisation's customer",
    async () => ({ toCustomerId: (await openWorkshop()).customerId }),
    'notFound',
  ],
  [
    'an unconfirmed claim',
    async () => ({
      machineId: await claim(workshop.operator, 'SN-009', workshop.modelId),
    }),
    'claimPending',
  ],
])('a resale with %s is refused', async (_, getFields, expectedCode) => {
  expect(await refusalOf(sendTransfer(workshop, await getFields()))).toBe(
    expectedCode,
  );
});
