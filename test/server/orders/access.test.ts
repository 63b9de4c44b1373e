import { doc, getDoc } from 'firebase/firestore';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { organizations } from '@models/accounts/Organization';
import { submitOrder, updateOrder } from '@models/orders/OrderOperations';
import {
  addPart,
  countPart,
  editPart,
  findPartOffer,
  getPartOffers,
  restockPart,
} from '@models/parts/PartOperations';
import { setModuleFree } from '@models/plans/PlanOperations';
import { connectDevice } from '../../support/headlessApp';
import { isAllowed } from '../../support/isAllowed';
import {
  assignTestPlan,
  createSubmission,
  FILTER,
  openPartsWorkshop,
  placeOrder,
} from '../../support/orders';
import { completeTransfer } from '../../support/transfer';
import { historyOf, overwrite, refusalOf } from '../../support/workshop';

const listStockCalls = ({ partId }) => [
  [addPart, { ...FILTER, number: 'NEW' }],
  [editPart, { ...FILTER, partId }],
  [restockPart, { partId, quantity: 1 }],
  [countPart, { partId, quantity: 1 }],
];

const listOrderingCalls = workshop => [
  [
    getPartOffers,
    { machineId: workshop.machineId, partIds: [workshop.partId] },
  ],
  [findPartOffer, { machineId: workshop.machineId, number: FILTER.number }],
  [submitOrder, createSubmission(workshop, 1)],
];

/** The distinct refusal codes of the calls, with null for success. */
async function collectRefusals(actor, calls) {
  const codes = await Promise.all(
    calls.map(([operation, payload]) =>
      refusalOf(actor.run(operation, payload)),
    ),
  );
  return [...new Set(codes)];
}

async function canRead(actor, path) {
  const { clients, disconnect } = await connectDevice(actor);
  onTestFinished(disconnect);
  return isAllowed(getDoc(doc(clients.db, path)));
}

describe('with every module free', () => {
  let workshop, rival, orderId;
  beforeAll(async () => {
    [workshop, rival] = await Promise.all([
      openPartsWorkshop(3),
      openPartsWorkshop(3),
    ]);
    orderId = await placeOrder(workshop, 1);
  });

  test('a customer gets only the number, name, price and stock of a part', async () => {
    const { operator, machineId, partId } = workshop;
    expect(
      await operator.run(getPartOffers, { machineId, partIds: [partId] }),
    ).toEqual([{ ...FILTER, id: partId, stock: 2 }]);
  });

  test.each([
    [' hf-2040 ', 'Return filter'],
    ['HF-204', undefined],
  ])('the number "%s" finds %s', async (number, expected) => {
    const { operator, machineId } = workshop;
    expect(
      (await operator.run(findPartOffer, { machineId, number }))?.name,
    ).toBe(expected);
  });

  test("another organisation's part is not offered", async () => {
    const { admin, machineId } = workshop;
    expect(
      await admin.run(getPartOffers, { machineId, partIds: [rival.partId] }),
    ).toEqual([]);
  });

  test('a customer cannot change parts or stock', async () => {
    expect(
      await collectRefusals(workshop.operator, listStockCalls(workshop)),
    ).toEqual(['forbidden']);
  });

  test("another organisation's admin finds neither the part nor the order", async () => {
    const { partId } = workshop;
    const calls = [
      [editPart, { ...FILTER, number: 'NEW', partId }],
      [restockPart, { partId, quantity: 1 }],
      [countPart, { partId, quantity: 1 }],
      [submitOrder, createSubmission({ ...rival, partId }, 1)],
      [updateOrder, { orderId, status: 'cancelled' }],
    ];
    expect(await collectRefusals(rival.admin, calls)).toEqual(['notFound']);
  });

  test('another customer finds neither the machine nor the order', async () => {
    const calls = [
      ...listOrderingCalls(workshop),
      [updateOrder, { orderId, status: 'cancelled' }],
    ];
    expect(await collectRefusals(workshop.other.operator, calls)).toEqual([
      'notFound',
    ]);
  });

  test.each([
    { status: 'confirmed' },
    { status: 'shipped' },
    { status: 'cancelled', erpRef: 'SO-1' },
  ])('a customer cannot set %o', async fields => {
    expect(
      await refusalOf(
        workshop.operator.run(updateOrder, { orderId, ...fields }),
      ),
    ).toBe('forbidden');
  });
});

describe('where a plan sells the parts module', () => {
  async function openRestrictedWorkshop() {
    const workshop = await openPartsWorkshop(3);
    await workshop.admin.run(setModuleFree, { module: 'parts', free: false });
    return workshop;
  }

  test('a customer without the plan gets no price and cannot order', async () => {
    const workshop = await openRestrictedWorkshop();
    expect(
      await collectRefusals(workshop.operator, listOrderingCalls(workshop)),
    ).toEqual(['notInPlan']);
  });

  test('a customer without the plan cannot read an order that staff placed', async () => {
    const workshop = await openRestrictedWorkshop();
    const orderId = await placeOrder(workshop, 1, { actor: workshop.agent });
    expect(await canRead(workshop.operator, `orders/${orderId}`)).toBe(false);
  });

  test('a customer with the plan can order', async () => {
    const workshop = await openRestrictedWorkshop();
    await assignTestPlan(workshop, [workshop.machineId]);
    expect(
      await collectRefusals(workshop.operator, listOrderingCalls(workshop)),
    ).toEqual([null]);
  });
});

test.each([
  [['parts'], null, true],
  [['maintenance'], null, true],
  [['manuals'], 'moduleOff', false],
])(
  'with only %j on, stock commands give %s and reading gives %s',
  async (enabledModules, refusal, isReadable) => {
    const workshop = await openPartsWorkshop(3);
    await overwrite(organizations, workshop.orgId, { enabledModules });
    expect(
      await collectRefusals(workshop.agent, listStockCalls(workshop)),
    ).toEqual([refusal]);
    expect(await canRead(workshop.agent, `parts/${workshop.partId}`)).toBe(
      isReadable,
    );
  },
);

test('nobody orders while the parts module is off', async () => {
  const workshop = await openPartsWorkshop(3);
  await overwrite(organizations, workshop.orgId, {
    enabledModules: ['maintenance'],
  });
  expect(
    await collectRefusals(workshop.admin, listOrderingCalls(workshop)),
  ).toEqual(['moduleOff']);
});

describe('after a resale', () => {
  let workshop, orderId;
  beforeAll(async () => {
    workshop = await openPartsWorkshop(0);
    orderId = await placeOrder(workshop, 1);
    await completeTransfer(workshop);
    await workshop.agent.run(restockPart, {
      partId: workshop.partId,
      quantity: 1,
    });
  });

  test('the seller reads the order and the buyer does not', async () => {
    expect(await canRead(workshop.operator, `orders/${orderId}`)).toBe(true);
    expect(await canRead(workshop.other.operator, `orders/${orderId}`)).toBe(
      false,
    );
  });

  test("earlier and later events of the order are the seller's", async () => {
    const { customerId, machineId } = workshop;
    expect(
      (await historyOf(machineId)).filter(({ topic }) => topic === 'order'),
    ).toMatchObject([
      { kind: 'order.submitted', customerId },
      { kind: 'order.backorderChanged', customerId },
    ]);
  });

  test('the seller can no longer order for the machine', async () => {
    expect(
      await collectRefusals(workshop.operator, listOrderingCalls(workshop)),
    ).toEqual(['notFound']);
  });
});
