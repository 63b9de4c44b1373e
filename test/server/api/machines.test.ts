import { expect, test } from 'vitest';
import {
  createApiClient,
  createProblem,
  openApiWorkshop,
} from '../../support/api';
import { sendPack } from '../../support/telemetry';
import { openWorkshop } from '../../support/workshop';

const PACK = [{ n: 'speed', v: 1 }];

test('acceptance 2: a serial is trimmed and upper-cased before the look-up', async () => {
  const { api, machineId } = await openApiWorkshop();

  const { body } = await api.get('/machines?serial=%20sn-001%20');

  expect(body.items).toMatchObject([{ id: machineId, serial: 'SN-001' }]);
});

test('acceptance 3: a duplicate serial is a conflict', async () => {
  const { api, modelId } = await openApiWorkshop();

  const response = await api.post('/machines', { serial: 'sn-001', modelId });

  expect(response).toMatchObject(createProblem(409, 'duplicateSerial'));
});

test("acceptance 11: a customer's key lists only that customer and their machines", async () => {
  const workshop = await openWorkshop();
  const { customerId, machineId } = workshop;
  const api = await createApiClient(workshop, { customerId });

  const responses = [await api.get('/machines'), await api.get('/customers')];

  expect(responses.map(({ body }) => body.items)).toMatchObject([
    [{ id: machineId }],
    [{ id: customerId }],
  ]);
});

test("another customer's serial is refused like an unknown one", async () => {
  const workshop = await openWorkshop();
  const { customerId } = workshop;
  const api = await createApiClient(workshop, { customerId });

  for (const serial of ['SN-002', 'SN-999']) {
    expect(await sendPack(api, PACK, serial)).toMatchObject(
      createProblem(404, 'unknownSerial'),
    );
  }
});

test('a machine whose serial has a slash, a space and a hash takes readings', async () => {
  const { api, modelId } = await openApiWorkshop();
  const serial = '007/B #2';
  await api.post('/machines', { serial, modelId });

  expect((await sendPack(api, PACK, serial)).body.stored).toBe(1);
});

test("a machine cannot be added with another organisation's model", async () => {
  const [{ api }, { modelId }] = await Promise.all([
    openApiWorkshop(),
    openWorkshop(),
  ]);

  const response = await api.post('/machines', { serial: 'SN-003', modelId });

  expect(response).toMatchObject(createProblem(404, 'notFound'));
});
