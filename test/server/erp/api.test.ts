import { range } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { organizations } from '@models/accounts/Organization';
import { STAFF_ONLY_SCOPES } from '@models/api/ApiKey';
import { machines } from '@models/machines/Machine';
import { PART_LIMITS, parts } from '@models/parts/Part';
import {
  createApiClient,
  createProblem,
  fetchAllPages,
} from '../../support/api';
import {
  assignTestPlan,
  listMovements,
  openPartsWorkshop,
  placeOrder,
} from '../../support/orders';
import { overwrite, refusalOf, stored } from '../../support/workshop';

async function openErpApi(onHand = 2) {
  const workshop = await openPartsWorkshop(onHand);
  const api = await createApiClient(workshop);
  return {
    ...workshop,
    api,
    patchParts: (...rows) => api.send('PATCH', '/parts', rows),
  };
}

describe('parts', () => {
  let shared;
  beforeAll(async () => {
    shared = await openErpApi();
  });

  test('the same count sent twice serves a backorder once', async () => {
    const workshop = await openErpApi();
    await placeOrder(workshop, 5);
    await workshop.patchParts({ number: 'HF-2040', onHand: 10 });
    const movements = await listMovements(workshop);
    const { body } = await workshop.patchParts({
      number: 'HF-2040',
      onHand: 10,
    });
    expect(body.items).toMatchObject([
      { onHand: 10, reserved: 5, stock: 5, backordered: 0 },
    ]);
    expect(await listMovements(workshop)).toEqual(movements);
  });

  test('fields that are left out keep their values', async () => {
    await shared.patchParts({
      number: 'A-1',
      name: 'Seal',
      price: '2',
      currency: 'USD',
      onHand: 4,
    });
    const { body } = await shared.patchParts({
      number: 'a-1',
      name: 'Shaft seal',
    });
    expect(body.items).toMatchObject([
      { name: 'Shaft seal', price: '2.00', currency: 'USD', onHand: 4 },
    ]);
  });

  test('a null price means a price on request', async () => {
    await shared.patchParts({
      number: 'A-2',
      name: 'Seal',
      price: '2',
      currency: 'USD',
    });
    const { body } = await shared.patchParts({ number: 'A-2', price: null });
    expect(body.items).toMatchObject([{ price: null, currency: null }]);
  });

  test.each([
    [{ number: 'NEW', onHand: 1 }, 422, 'unknownPartNumber'],
    [{ number: 'hf-2040', onHand: 1 }, 400, 'invalid'],
    [{ number: 'NEW', name: 'Seal', onHand: -1 }, 400, 'invalid'],
    [
      { number: 'NEW', name: 'Seal', price: 1.1, currency: 'EUR' },
      400,
      'invalid',
    ],
    [
      { number: 'NEW', name: 'Seal', price: '1.005', currency: 'EUR' },
      400,
      'invalid',
    ],
    [{ number: 'NEW', name: 'Seal', price: '1.00' }, 400, 'invalid'],
    [{ number: 'NEW', name: 'Seal', currency: 'EUR' }, 400, 'invalid'],
  ])('the row %j refuses its whole batch', async (row, status, code) => {
    expect(
      await shared.patchParts({ number: 'HF-2040', onHand: 50 }, row),
    ).toMatchObject(createProblem(status, code));
    expect((await stored(parts, shared.partId)).stock).toBe(2);
  });

  test('a batch past the limit is refused', async () => {
    const rows = range(PART_LIMITS.batchSize + 1).map(index => ({
      number: `B-${index}`,
      name: 'Bolt',
    }));
    expect(await shared.patchParts(...rows)).toMatchObject(
      createProblem(413, 'batchTooLarge'),
    );
  });
});

describe('orders', () => {
  test('a shipped order cannot be cancelled', async () => {
    const workshop = await openErpApi();
    const path = `/orders/${await placeOrder(workshop, 1)}`;
    await workshop.api.send('PATCH', path, { status: 'shipped' });
    expect(
      await workshop.api.send('PATCH', path, { status: 'cancelled' }),
    ).toMatchObject(createProblem(409, 'wrongOrderStatus'));
  });

  test("a customer's key lists only that customer's orders", async () => {
    const workshop = await openErpApi();
    const { other, customerId } = workshop;
    const orderIds = [
      await placeOrder(workshop, 1),
      await placeOrder(workshop, 1),
    ];
    await placeOrder(workshop, 1, {
      actor: other.operator,
      machineId: other.machineId,
    });
    const api = await createApiClient(workshop, { customerId });
    const items = await fetchAllPages(api, '/orders?limit=1');
    expect(items.map(({ id }) => id)).toEqual(orderIds.reverse());
  });

  test('orders and parts are refused while their modules are off', async () => {
    const workshop = await openErpApi();
    const orderId = await placeOrder(workshop, 1);
    await overwrite(organizations, workshop.orgId, { enabledModules: [] });
    for (const path of ['/orders', `/orders/${orderId}`, '/parts']) {
      expect(await workshop.api.get(path), path).toMatchObject(
        createProblem(403, 'moduleOff'),
      );
    }
  });
});

describe('customers', () => {
  let workshop;
  beforeAll(async () => {
    workshop = await openErpApi();
    await workshop.api.post('/customers', {
      name: 'North Plant',
      erpRef: 'D-1',
    });
  });

  test('a known name gets the erpRef, and no second customer is added', async () => {
    const { body } = await workshop.api.get('/customers');
    expect(body.items.filter(({ erpRef }) => erpRef === 'D-1')).toEqual([
      { id: workshop.customerId, name: 'North Plant', erpRef: 'D-1' },
    ]);
  });

  test('a known erpRef renames its customer', async () => {
    const { body: added } = await workshop.api.post('/customers', {
      name: 'West Mill',
      erpRef: 'D-3',
    });
    const { body } = await workshop.api.post('/customers', {
      name: 'West Mill Ltd',
      erpRef: 'D-3',
    });
    expect(body).toEqual({
      id: added.id,
      name: 'West Mill Ltd',
      erpRef: 'D-3',
    });
  });

  test('a known name with another erpRef is refused', async () => {
    expect(
      await workshop.api.post('/customers', {
        name: 'North Plant',
        erpRef: 'D-9',
      }),
    ).toMatchObject(createProblem(409, 'erpRefConflict'));
  });

  test.each([
    [{ name: 'South Plant', erpRef: 'D-1' }, 'erpRefConflict'],
    [{ name: 'north plant', erpRef: 'D-2' }, 'nameTaken'],
  ])('replacing another customer with %j is refused', async (body, code) => {
    const path = `/customers/${workshop.other.customerId}`;
    expect(await workshop.api.send('PUT', path, body)).toMatchObject(
      createProblem(409, code),
    );
  });

  test.each(STAFF_ONLY_SCOPES)(
    "a customer's key cannot have the scope %s",
    async scope => {
      const { customerId } = workshop;
      expect(
        await refusalOf(
          createApiClient(workshop, { customerId, scopes: [scope] }),
        ),
      ).toBe('invalid');
    },
  );
});

describe('plan fees', () => {
  async function openWithPlan() {
    const workshop = await openErpApi();
    await assignTestPlan(workshop, [
      workshop.machineId,
      workshop.other.machineId,
    ]);
    return workshop;
  }

  test('they can be read for one customer', async () => {
    const { api, customerId } = await openWithPlan();
    expect(
      (await api.get(`/plan-fees?customerId=${customerId}`)).body.items,
    ).toMatchObject([
      {
        serial: 'SN-001',
        monthlyFee: '249.00',
        currency: 'EUR',
        customer: { id: customerId },
      },
    ]);
  });

  test('an archived machine has no fee', async () => {
    const { api, machineId } = await openWithPlan();
    await overwrite(machines, machineId, { state: 'archived' });
    expect(await fetchAllPages(api, '/plan-fees?limit=1')).toMatchObject([
      { serial: 'SN-002' },
    ]);
  });
});
