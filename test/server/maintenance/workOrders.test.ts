import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { users } from '@models/accounts/User';
import { Refusal } from '@models/common/Refusal';
import { linkToMedia } from '@models/media/MediaOperations';
import { submitOrder } from '@models/orders/OrderOperations';
import { parts } from '@models/parts/Part';
import { restockPart } from '@models/parts/PartOperations';
import { movementsNewestFirst } from '@models/parts/StockMovement';
import { workOrders } from '@models/workOrders/WorkOrder';
import {
  cancelWorkOrder,
  completeWorkOrder,
  getReference,
  recordFieldWork,
  reopenWorkOrder,
} from '@models/workOrders/WorkOrderOperations';
import { buildDueProbe } from '@models/workOrders/WorkOrderQueries';
import { offboardUser } from '@server/accounts/offboarding';
import { connectDevice, until } from '../../support/headlessApp';
import {
  addRepair,
  addStockedPart,
  getUtcToday,
  loadPlanWorkOrder,
  recordChange,
  savePlan,
  signOff,
} from '../../support/maintenance';
import { listWorkOrders } from '../../support/telemetry';
import { raise, upload } from '../../support/tickets';
import {
  historyOf,
  openWorkshop,
  overwrite,
  refusalOf,
  stored,
  storedAll,
  type Workshop,
} from '../../support/workshop';

let shared: Workshop;
beforeAll(async () => {
  shared = await openWorkshop();
});

const loadStock = async ({ partId }) => (await stored(parts, partId)).stock;

const recordPart = (actor, reference, part, quantity: number) =>
  recordChange(actor, reference, {
    kind: 'setPart',
    part: { ...part, quantity },
  });

test('fault 25: a sign-off sent twice and a restock leave 13, with two movements naming who and why', async () => {
  const workshop = await openWorkshop();
  const { agent, admin } = workshop;
  const [part, repair] = await Promise.all([
    addStockedPart(workshop, 10),
    addRepair(workshop),
  ]);
  await recordPart(agent, repair, part, 2);

  const commandId = randomUUID();
  await Promise.all([
    signOff(agent, repair, {}, commandId),
    signOff(agent, repair, {}, commandId),
  ]);
  await admin.run(restockPart, { partId: part.partId, quantity: 5 });

  expect(await loadStock(part)).toBe(13);
  expect(await storedAll(movementsNewestFirst(part))).toMatchObject([
    { reason: 'restock', quantity: 5, actor: { id: admin.id } },
    {
      reason: 'workOrder',
      quantity: -2,
      actor: { id: agent.id },
      source: { id: repair.workOrderId },
    },
    { reason: 'opening', quantity: 10 },
  ]);
});

test('work completed offline survives a restart and reduces stock once, although every command is sent twice', async () => {
  const workshop = await openWorkshop();
  const part = await addStockedPart(workshop, 10);
  const reference = getReference(
    await loadPlanWorkOrder(workshop, await savePlan(workshop)),
  );
  const droppedReplyIds = new Set<string>();
  let isOffline = true;
  const device = await connectDevice(workshop.agent, {
    network: transport => async (endpoint, envelope) => {
      if (isOffline) {
        throw new Refusal('unreachable');
      }
      const reply = await transport(endpoint, envelope);
      if (endpoint === 'command' && !droppedReplyIds.has(envelope.id)) {
        droppedReplyIds.add(envelope.id);
        throw new Refusal('unreachable');
      }
      return reply;
    },
  });
  onTestFinished(device.disconnect);

  const offline = await device.launch();
  const queueCommand = (operation, fields) =>
    offline.sessions.latest.outbox.add(operation, {
      id: randomUUID(),
      lane: reference.workOrderId,
      payload: { ...reference, ...fields },
    });
  await queueCommand(recordFieldWork, {
    change: { kind: 'setPart', part: { ...part, quantity: 2 } },
  });
  await queueCommand(completeWorkOrder, {
    doneDate: getUtcToday(),
    signedAt: Date.now(),
    uncheckedReason: 'Not needed',
  });
  await offline.sessions.close();

  isOffline = false;
  const restarted = await device.launch();
  await until(restarted.store, state => state.outbox.unsent.length === 0);
  await restarted.sessions.close();

  expect(droppedReplyIds.size).toBe(2);
  expect(await loadStock(part)).toBe(8);
  expect(await listWorkOrders(workshop.machineId)).toMatchObject([
    { status: 'done' },
    { status: 'planned' },
  ]);
});

test('of two technicians who sign off at once, one is refused and stock falls once', async () => {
  const workshop = await openWorkshop();
  const [part, repair] = await Promise.all([
    addStockedPart(workshop, 10),
    addRepair(workshop),
  ]);
  await recordPart(workshop.agent, repair, part, 2);
  const refusals = await Promise.all(
    [workshop.agent, workshop.admin].map(actor =>
      refusalOf(signOff(actor, repair)),
    ),
  );
  expect(refusals.sort()).toEqual([null, 'workOrderDone']);
  expect(await loadStock(part)).toBe(8);
});

test('parts that came by a linked order are not deducted again', async () => {
  const workshop = await openWorkshop();
  const [part, repair] = await Promise.all([
    addStockedPart(workshop, 10),
    addRepair(workshop),
  ]);
  await workshop.agent.run(submitOrder, {
    ...repair,
    cartId: randomUUID(),
    lines: [
      { partId: part.partId, quantity: 2, price: '47.30', currency: 'EUR' },
    ],
    deliverySite: 'Hall 2',
  });
  await recordPart(workshop.agent, repair, part, 3);
  await signOff(workshop.agent, repair);
  expect(await loadStock(part)).toBe(7);
});

test("another organisation's part is refused", async () => {
  const foreignPart = await addStockedPart(await openWorkshop());
  expect(
    await refusalOf(
      recordPart(shared.agent, await addRepair(shared), foreignPart, 1),
    ),
  ).toBe('notFound');
});

test('unchecked items need a reason', async () => {
  const repair = await addRepair(shared, { checklist: ['Test run'] });
  expect(
    await refusalOf(signOff(shared.agent, repair, { uncheckedReason: '  ' })),
  ).toBe('uncheckedReasonRequired');
});

test('the completion event records the result', async () => {
  const { agent, machineId } = shared;
  const repair = await addRepair(shared, {
    checklist: ['Fit the seal', 'Test run'],
  });
  await recordChange(agent, repair, {
    kind: 'setChecked',
    index: 0,
    checked: true,
  });
  await recordChange(agent, repair, { kind: 'setMinutes', minutes: 90 });
  await signOff(agent, repair, { uncheckedReason: 'No power' });
  expect((await historyOf(machineId)).at(-1)).toMatchObject({
    kind: 'workOrder.completed',
    actor: { id: agent.id },
    facts: { checklist: '1/2', durationMinutes: 90 },
    texts: {
      uncheckedItems: { value: 'Test run' },
      reason: { value: 'No power' },
    },
  });
});

test('concurrent ticks of different items are both kept', async () => {
  const repair = await addRepair(shared, { checklist: ['First', 'Second'] });
  await Promise.all(
    [shared.agent, shared.admin].map((actor, index) =>
      recordChange(actor, repair, { kind: 'setChecked', index, checked: true }),
    ),
  );
  expect((await stored(workOrders, repair.workOrderId)).checklistDone).toEqual([
    true,
    true,
  ]);
});

test('a signed work order cannot be changed', async () => {
  const repair = await addRepair(shared);
  await signOff(shared.agent, repair);
  expect(
    await refusalOf(recordChange(shared.agent, repair, { kind: 'start' })),
  ).toBe('workOrderDone');
});

test('work on a cancelled work order is refused until it is reopened', async () => {
  const { agent } = shared;
  const repair = await addRepair(shared);
  await agent.run(cancelWorkOrder, {
    ...repair,
    reason: 'Duplicate',
    today: getUtcToday(),
  });
  expect(await refusalOf(signOff(agent, repair))).toBe('workOrderCancelled');
  await agent.run(reopenWorkOrder, repair);
  expect(await refusalOf(signOff(agent, repair))).toBeNull();
});

test('a removed photo can no longer be opened', async () => {
  const { agent } = shared;
  const [repair, key] = await Promise.all([addRepair(shared), upload(agent)]);
  await recordChange(agent, repair, { kind: 'addFile', key });
  await recordChange(agent, repair, { kind: 'removeFile', key });
  expect(await refusalOf(agent.run(linkToMedia, { key }))).toBe('notFound');
});

test('a ticket of another machine cannot be the source', async () => {
  const ticketId = await raise(shared.agent, shared.other.machineId);
  expect(await refusalOf(addRepair(shared, { ticketId }))).toBe('notFound');
});

test('a customer cannot be the assignee', async () => {
  expect(
    await refusalOf(addRepair(shared, { assigneeId: shared.operator.id })),
  ).toBe('notAnAgent');
});

test('a work order stored by the previous release is in the planner and can be signed off', async () => {
  const { server, orgId, agent } = shared;
  const repair = await addRepair(shared);
  await server.db.doc(`${workOrders.name}/${repair.workOrderId}`).update({
    dueAt: Date.parse('2026-02-03T23:41:07Z'),
    remindAt: FieldValue.delete(),
  });
  expect(await storedAll(buildDueProbe({ orgId }, '2026-02-03'))).toMatchObject(
    [{ id: repair.workOrderId }],
  );
  expect(await refusalOf(signOff(agent, repair))).toBeNull();
});

test("a deactivated technician's open work becomes unassigned", async () => {
  const workshop = await openWorkshop();
  const { server, orgId, agent } = workshop;
  const { workOrderId } = await addRepair(workshop, { assigneeId: agent.id });
  await overwrite(users, agent.id, { active: false });
  await offboardUser(server, orgId, { kind: 'offboarding', userId: agent.id });
  expect((await stored(workOrders, workOrderId)).assigneeId).toBeNull();
});
