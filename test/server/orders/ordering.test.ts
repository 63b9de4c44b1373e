import { randomUUID } from 'node:crypto';
import { range, sumBy } from 'es-toolkit';
import pRetry from 'p-retry';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { isWorthRetrying, reasonOf } from '@models/common/Refusal';
import { deleteMachine } from '@models/machines/MachineOperations';
import {
  countBackordered,
  getTotals,
  orders,
  ordersNewestFirst,
} from '@models/orders/Order';
import { submitOrder, updateOrder } from '@models/orders/OrderOperations';
import { parts } from '@models/parts/Part';
import { editPart } from '@models/parts/PartOperations';
import { connectDevice } from '../../support/headlessApp';
import {
  addTestMachines,
  addTestPart,
  createLine,
  createSubmission,
  FILTER,
  listMovements,
  openPartsWorkshop,
  placeOrder,
} from '../../support/orders';
import { runBeforeNextCommit } from '../../support/races';
import { alertsOf, raise } from '../../support/tickets';
import {
  historyOf,
  refusalOf,
  stored,
  storedAll,
} from '../../support/workshop';

const listOrders = ({ orgId }) => storedAll(ordersNewestFirst({ orgId }));
const raisePrice = ({ admin, partId }) =>
  admin.run(editPart, { ...FILTER, partId, price: '52.00' });

describe('an order for 5 with 2 in stock', () => {
  let workshop, orderId;
  beforeAll(async () => {
    workshop = await openPartsWorkshop(2);
    orderId = await placeOrder(workshop, 5);
  });

  test('is submitted with 3 on backorder', async () => {
    expect(await stored(orders, orderId)).toMatchObject({
      number: 1,
      status: 'submitted',
      customerId: workshop.customerId,
      lines: [{ ...FILTER, quantity: 5, reserved: 2, backordered: 3 }],
    });
  });

  test('leaves a stock of 0 with 3 owed', async () => {
    expect(await stored(parts, workshop.partId)).toMatchObject({
      stock: 0,
      reserved: 2,
      backordered: 3,
    });
  });

  test('is in the history without its price or delivery site', async () => {
    const event = (await historyOf(workshop.machineId)).at(-1);
    expect(event).toMatchObject({
      kind: 'order.submitted',
      refId: orderId,
      changes: { backordered: { from: null, to: 3 } },
      texts: { orderedParts: { value: '5 × HF-2040 Return filter' } },
    });
    expect(JSON.stringify(event)).not.toMatch(/48\.90|gate 2/);
  });

  test('alerts the admin', async () => {
    expect(await alertsOf(workshop.admin)).toMatchObject([
      { kind: 'order.submitted', refId: orderId },
    ]);
  });
});

test('20 orders at once from 20 machines leave stock and backorders exact', async () => {
  const workshop = await openPartsWorkshop(25);
  const { partId } = workshop;
  const added = await addTestMachines(workshop, 20);
  // Over HTTP, so that several instances of the Function race. A retry repeats the cart's id.
  const { api, disconnect } = await connectDevice(workshop.operator);
  onTestFinished(disconnect);
  await Promise.all(
    added.map(({ machineId }) => {
      const submission = { ...createSubmission(workshop, 3), machineId };
      return pRetry(() => api.call(submitOrder, submission), {
        retries: 3,
        shouldRetry: ({ error }) => isWorthRetrying(reasonOf(error)),
      });
    }),
  );

  const placed = (await listOrders(workshop)).sort(
    (a, b) => a.number - b.number,
  );
  expect(placed.map(order => order.number)).toEqual(range(1, 21));
  expect(placed.map(countBackordered)).toEqual([
    ...Array(8).fill(0),
    2,
    ...Array(11).fill(3),
  ]);
  expect(await stored(parts, partId)).toMatchObject({
    stock: 0,
    reserved: 25,
    backordered: 35,
  });
  expect(
    sumBy(await listMovements(workshop), movement => movement.quantity),
  ).toBe(0);
});

test.each([
  ['the same command id', ['tap', 'tap']],
  ['two command ids', ['tap-1', 'tap-2']],
])('a cart submitted twice at once with %s makes one order', async (_, ids) => {
  const workshop = await openPartsWorkshop(10);
  const submission = createSubmission(workshop, 4);
  const results = await Promise.all(
    ids.map(id => workshop.operator.run(submitOrder, submission, { id })),
  );

  expect(results[0]).toEqual(results[1]);
  expect(await listOrders(workshop)).toHaveLength(1);
  expect((await stored(parts, workshop.partId)).stock).toBe(6);
});

test('a cart that was edited after it was ordered is refused', async () => {
  const workshop = await openPartsWorkshop(10);
  const cartId = randomUUID();
  await placeOrder(workshop, 4, { cartId });
  expect(await refusalOf(placeOrder(workshop, 5, { cartId }))).toBe(
    'cartAlreadyOrdered',
  );
});

test('a price that changes during the submission refuses the order', async () => {
  const workshop = await openPartsWorkshop(0);
  runBeforeNextCommit(() => raisePrice(workshop));
  expect(await refusalOf(placeOrder(workshop, 1))).toBe('priceChanged');
});

test('an order keeps its price when the part gets another', async () => {
  const workshop = await openPartsWorkshop(1);
  const orderId = await placeOrder(workshop, 1);
  await raisePrice(workshop);
  expect((await stored(orders, orderId)).lines[0].price).toBe('48.90');
});

test('an order may mix currencies and parts without a price', async () => {
  const workshop = await openPartsWorkshop(0);
  const addLine = async (number, priced) => ({
    ...priced,
    partId: await addTestPart(workshop, { number, ...priced }),
    quantity: 3,
  });
  const lines = [
    createLine(workshop.partId, 3),
    await addLine('JP-1', { price: '1200', currency: 'JPY' }),
    await addLine('RQ-1', { price: null, currency: null }),
  ];
  const order = await stored(orders, await placeOrder(workshop, 1, { lines }));
  expect(getTotals(order.lines)).toEqual([
    { amount: '146.70', currency: 'EUR' },
    { amount: '3600', currency: 'JPY' },
  ]);
});

test('staff cannot order for an archived machine', async () => {
  const workshop = await openPartsWorkshop(1);
  await placeOrder(workshop, 1);
  await workshop.admin.run(deleteMachine, { machineId: workshop.machineId });
  expect(
    await refusalOf(placeOrder(workshop, 1, { actor: workshop.agent })),
  ).toBe('machineArchived');
});

describe('in one organisation', () => {
  let workshop;
  beforeAll(async () => {
    workshop = await openPartsWorkshop(100);
  });

  test.each([0, 1000, 1.5, -1, '2'])(
    'the quantity %j is refused',
    async quantity => {
      await expect(placeOrder(workshop, quantity)).rejects.toMatchObject({
        reason: { code: 'invalid', values: { field: 'lines.0.quantity' } },
      });
    },
  );

  test.each([
    ['no line', () => ({ lines: [] }), 'invalid'],
    [
      'a repeated part',
      partId => ({ lines: [createLine(partId, 1), createLine(partId, 1)] }),
      'invalid',
    ],
    ['a blank delivery site', () => ({ deliverySite: ' ' }), 'invalid'],
    [
      'an unknown part',
      () => ({ lines: [createLine('unknown', 1)] }),
      'notFound',
    ],
    [
      'a price of its own',
      partId => ({ lines: [{ ...createLine(partId, 1), price: '0.01' }] }),
      'priceChanged',
    ],
    [
      'another currency',
      partId => ({ lines: [{ ...createLine(partId, 1), currency: 'USD' }] }),
      'priceChanged',
    ],
  ])('an order with %s is refused', async (_, getFields, expected) => {
    expect(
      await refusalOf(placeOrder(workshop, 1, getFields(workshop.partId))),
    ).toBe(expected);
  });

  test('an order links to the ticket that it started from', async () => {
    const ticketId = await raise(workshop.operator, workshop.machineId);
    const orderId = await placeOrder(workshop, 1, { ticketId });
    expect((await stored(orders, orderId)).ticketId).toBe(ticketId);
  });

  test("another machine's ticket is refused as the source", async () => {
    const ticketId = await raise(
      workshop.other.operator,
      workshop.other.machineId,
    );
    expect(
      await refusalOf(
        placeOrder(workshop, 1, { ticketId, actor: workshop.agent }),
      ),
    ).toBe('invalidOrderSource');
  });

  test('each status is logged once, however often it is set', async () => {
    const orderId = await placeOrder(workshop, 1);
    for (const status of ['confirmed', 'confirmed', 'shipped', 'shipped']) {
      await workshop.agent.run(updateOrder, { orderId, status });
    }
    const events = (await historyOf(workshop.machineId)).filter(
      ({ refId }) => refId === orderId,
    );
    expect(events.map(({ kind }) => kind)).toEqual([
      'order.submitted',
      'order.confirmed',
      'order.shipped',
    ]);
  });

  test('a new status alerts the user who ordered', async () => {
    const orderId = await placeOrder(workshop, 1);
    await workshop.agent.run(updateOrder, { orderId, status: 'shipped' });
    expect(await alertsOf(workshop.operator)).toContainEqual(
      expect.objectContaining({ kind: 'order.shipped', refId: orderId }),
    );
  });

  test.each([
    ['agent', 'shipped', 'cancelled'],
    ['agent', 'shipped', 'confirmed'],
    ['agent', 'cancelled', 'shipped'],
    ['operator', 'confirmed', 'cancelled'],
  ])('the %s cannot turn a %s order into %s', async (role, from, status) => {
    const orderId = await placeOrder(workshop, 1);
    await workshop.agent.run(updateOrder, { orderId, status: from });
    expect(
      await refusalOf(workshop[role].run(updateOrder, { orderId, status })),
    ).toBe('wrongOrderStatus');
  });
});
