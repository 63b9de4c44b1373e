import { randomUUID } from 'node:crypto';
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { countBackordered, orders } from '@models/orders/Order';
import { updateOrder } from '@models/orders/OrderOperations';
import { getOnHand, PART_LIMITS, parts } from '@models/parts/Part';
import { countPart, restockPart } from '@models/parts/PartOperations';
import { workOrders } from '@models/workOrders/WorkOrder';
import { openServer } from '@server/openServer';
import { MAX_REALLOCATED_ORDERS } from '@server/orders/backorders';
import { deductUsedParts } from '@server/parts/usedParts';
import { atomically } from '@server/pipeline/atomically';
import { isolatedDatabase } from '../../support/isolatedDatabase';
import {
  addTestPart,
  createLine,
  listMovements,
  loadRecord,
  placeOrder,
} from '../../support/orders';
import { runBeforeNextCommit } from '../../support/races';
import { raise } from '../../support/tickets';
import { openWorkshop, refusalOf } from '../../support/workshop';

let workshop;
beforeAll(async () => {
  workshop = await openWorkshop(openServer({ db: isolatedDatabase() }));
});

const setStatus = (orderId, status) =>
  workshop.agent.run(updateOrder, { orderId, status });
const loadOrders = orderIds =>
  Promise.all(orderIds.map(id => loadRecord(workshop, orders, id)));
const listBackorders = async (...orderIds) =>
  (await loadOrders(orderIds)).map(countBackordered);

/** A new part, and a work order that may use it. */
async function createPart(onHand) {
  const { server, orgId, agent, machineId, customerId } = workshop;
  const partId = await addTestPart(workshop, { number: randomUUID(), onHand });
  const workOrder = {
    id: randomUUID(),
    number: 7,
    orgId,
    machineId,
    customerId,
  };
  await atomically(server.db, async work => work.put(workOrders, workOrder));
  return {
    partId,
    workOrderId: workOrder.id,
    load: () => loadRecord(workshop, parts, partId),
    listMovements: () => listMovements({ ...workshop, partId }),
    order: (quantity, fields?) =>
      placeOrder({ ...workshop, partId }, quantity, fields),
    restock: (quantity, options?) =>
      agent.run(restockPart, { partId, quantity }, options),
    count: quantity => agent.run(countPart, { partId, quantity }),
    use: (quantity, fields?) =>
      atomically(server.db, work =>
        deductUsedParts(
          { server, work, now: server.now(), caller: agent, actorType: 'user' },
          { ...workOrder, ...fields },
          [{ partId, quantity }],
        ),
      ),
  };
}

test('each change of stock is a movement that names who and why', async () => {
  const part = await createPart(10);
  await part.use(2);
  await part.restock(5);
  const actor = { type: 'user', id: workshop.agent.id };
  expect(await part.listMovements()).toMatchObject([
    { reason: 'opening', quantity: 10, stockAfter: 10 },
    {
      reason: 'workOrder',
      quantity: -2,
      stockAfter: 8,
      actor,
      source: { id: part.workOrderId },
    },
    { reason: 'restock', quantity: 5, stockAfter: 13, actor },
  ]);
});

test('a restock sent twice counts once', async () => {
  const part = await createPart(0);
  const options = { id: randomUUID() };
  await Promise.all([part.restock(5, options), part.restock(5, options)]);
  expect((await part.load()).stock).toBe(5);
});

test('arriving stock serves the oldest backorder first', async () => {
  const part = await createPart(0);
  const orderIds = [
    await part.order(3),
    await part.order(3),
    await part.order(3),
  ];
  await part.restock(4);
  expect(await listBackorders(...orderIds)).toEqual([0, 2, 3]);
  expect(await part.load()).toMatchObject({
    stock: 0,
    reserved: 4,
    backordered: 5,
  });
});

test('a restock serves an order that was placed during it', async () => {
  const part = await createPart(0);
  runBeforeNextCommit(() => part.order(3));
  await part.restock(5);
  expect(await part.load()).toMatchObject({
    stock: 2,
    reserved: 3,
    backordered: 0,
  });
});

test('cancelling returns what was taken, and ends what was owed', async () => {
  const part = await createPart(2);
  await workshop.operator.run(updateOrder, {
    orderId: await part.order(5),
    status: 'cancelled',
  });
  expect(await part.load()).toMatchObject({
    stock: 2,
    reserved: 0,
    backordered: 0,
  });
});

test('the parts of a cancelled order go to the next order, line by line', async () => {
  const [first, second] = [await createPart(2), await createPart(1)];
  const lines = [createLine(first.partId, 2), createLine(second.partId, 2)];
  const cancelledId = await first.order(1, { lines });
  const waitingId = await first.order(1, { lines });
  await setStatus(cancelledId, 'cancelled');
  expect((await loadRecord(workshop, orders, waitingId)).lines).toMatchObject([
    { reserved: 2, backordered: 0 },
    { reserved: 1, backordered: 1 },
  ]);
});

test('a shipped order takes nothing from a later restock', async () => {
  const part = await createPart(2);
  await setStatus(await part.order(5), 'shipped');
  await part.restock(10);
  expect(await part.load()).toMatchObject({
    stock: 10,
    reserved: 0,
    backordered: 0,
  });
});

test('a count includes reserved parts', async () => {
  const part = await createPart(10);
  await part.order(4);
  await part.count(9);
  expect(await part.load()).toMatchObject({ stock: 5, reserved: 4 });
});

test('a count below the reservations puts the newest order on backorder', async () => {
  const part = await createPart(10);
  const orderIds = [await part.order(4), await part.order(4)];
  await part.count(3);
  expect(await listBackorders(...orderIds)).toEqual([1, 4]);
  expect(await part.load()).toMatchObject({
    stock: 0,
    reserved: 3,
    backordered: 5,
  });
});

test('a work order stops stock at 0 and records the shortfall', async () => {
  const part = await createPart(2);
  await part.use(5);
  expect((await part.listMovements()).at(-1)).toMatchObject({
    quantity: -2,
    stockAfter: 0,
    shortfall: 3,
  });
});

test.each(['confirmed', 'shipped', 'cancelled'])(
  'using 4 with a %s linked order for 3 takes 4 in all',
  async status => {
    const part = await createPart(10);
    await setStatus(
      await part.order(3, { workOrderId: part.workOrderId }),
      status,
    );
    await part.use(4);
    expect(await part.load()).toMatchObject({ stock: 6, reserved: 0 });
  },
);

async function orderFromTicket(part, quantity) {
  const ticketId = await raise(workshop.operator, workshop.machineId);
  await setStatus(await part.order(quantity, { ticketId }), 'shipped');
  return ticketId;
}

test("parts ordered from the work order's ticket are not deducted again", async () => {
  const part = await createPart(10);
  const ticketId = await orderFromTicket(part, 3);
  await part.use(3, { ticketId });
  expect(await part.load()).toMatchObject({ stock: 7 });
});

test("a ticket's order supplies only one of its work orders", async () => {
  const part = await createPart(10);
  const ticketId = await orderFromTicket(part, 3);
  await part.use(3, { ticketId });
  await part.use(3, { ticketId, id: randomUUID() });
  expect(await part.load()).toMatchObject({ stock: 4 });
});

test('cancelling a linked order does not return the parts that were used', async () => {
  const part = await createPart(10);
  const orderId = await part.order(3, { workOrderId: part.workOrderId });
  await part.use(2);
  await setStatus(orderId, 'cancelled');
  expect(await part.load()).toMatchObject({ stock: 8, reserved: 0 });
});

test('stock past the limit is refused', async () => {
  const part = await createPart(PART_LIMITS.onHand);
  expect(await refusalOf(part.restock(1))).toBe('stockTooLarge');
});

test('one restock serves at most MAX_REALLOCATED_ORDERS orders', async () => {
  const part = await createPart(0);
  const [template] = await loadOrders([await part.order(1)]);
  await atomically(workshop.server.db, async work => {
    range(MAX_REALLOCATED_ORDERS).forEach(index =>
      work.put(orders, { ...template, id: `${template.id}-${index}` }),
    );
    work.merge(parts, part.partId, { backordered: MAX_REALLOCATED_ORDERS + 1 });
  });

  expect(await refusalOf(part.restock(MAX_REALLOCATED_ORDERS + 1))).toBe(
    'tooManyOrdersAffected',
  );
  await part.restock(MAX_REALLOCATED_ORDERS);
  expect(await part.load()).toMatchObject({ stock: 0, backordered: 1 });
});

const STEP_SEQUENCES = fc.sample(
  fc.array(
    fc.tuple(
      fc.constantFrom(
        'order',
        'order',
        'restock',
        'count',
        'shipped',
        'cancelled',
      ),
      fc.integer({ min: 1, max: 6 }),
    ),
    { minLength: 20, maxLength: 20 },
  ),
  { seed: 12, numRuns: 3 },
);

test.each(STEP_SEQUENCES.map(steps => [steps]))(
  'random steps %# keep the counts consistent',
  async steps => {
    const part = await createPart(0);
    const openIds = [];
    let expectedOnHand = 0;
    for (const [action, quantity] of steps) {
      if (action === 'order') {
        openIds.push(await part.order(quantity));
      } else if (action === 'restock' || action === 'count') {
        await part[action](quantity);
        expectedOnHand =
          action === 'count' ? quantity : expectedOnHand + quantity;
      } else if (openIds.length > 0) {
        const [order] = await loadOrders(
          openIds.splice(quantity % openIds.length, 1),
        );
        await setStatus(order.id, action);
        expectedOnHand -= action === 'shipped' ? order.lines[0].reserved : 0;
      }

      const stored = await part.load();
      const lines = (await loadOrders(openIds)).flatMap(order => order.lines);
      const demand = sumBy(lines, line => line.quantity);
      expect(getOnHand(stored)).toBe(expectedOnHand);
      expect(stored.stock).toBe(Math.max(0, expectedOnHand - demand));
      expect(stored.backordered).toBe(Math.max(0, demand - expectedOnHand));
      expect(sumBy(lines, line => line.backordered)).toBe(stored.backordered);
    }
    const movements = await part.listMovements();
    expect(sumBy(movements, movement => movement.quantity)).toBe(
      (await part.load()).stock,
    );
    expect(movements.filter(movement => movement.stockAfter < 0)).toEqual([]);
  },
);
