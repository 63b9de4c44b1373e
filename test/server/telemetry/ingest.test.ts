import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '@models/common/Time';
import { machines } from '@models/machines/Machine';
import { deleteMachine } from '@models/machines/MachineOperations';
import { HOUR_METER, TELEMETRY_LIMITS } from '@models/telemetry/Sensor';
import {
  getSensorChart,
  removeSensor,
} from '@models/telemetry/TelemetryOperations';
import {
  createProblem,
  fetchAllPages,
  openApiWorkshop,
  withIdempotencyKey,
} from '../../support/api';
import {
  createPack,
  createReadings,
  openMonitoredWorkshop,
  sendPack,
  sendValues,
  SERIES_START,
  toInstant,
} from '../../support/telemetry';
import { historyOf, stored } from '../../support/workshop';

const INGEST_PATH = '/readings?serial=SN-001';
const READINGS_PATH = `${INGEST_PATH}&sensor=temperature`;

const createHoursPack = (valueByMinute: Record<number, number>, bu = 'h') =>
  createPack(createReadings(valueByMinute), { bn: HOUR_METER, bu });

const createRegularPack = (count: number, intervalMs: number, offsetMs = 0) =>
  createPack(
    range(count).map(index => ({
      at: SERIES_START + offsetMs + index * intervalMs,
      value: index,
    })),
  );

test('late readings are listed in time order, across pages and hours', async () => {
  const { api } = await openApiWorkshop();
  await sendValues(api, { 10: 2, 500: 5 });
  await sendValues(api, { 0: 1, 20: 3, 70: 4.123456789012 });

  const readings = await fetchAllPages(api, `${READINGS_PATH}&limit=2`);

  expect(readings.map(({ value }) => value)).toEqual([
    1, 2, 3, 4.123456789012, 5,
  ]);
});

test('from and to select readings inclusively', async () => {
  const { api } = await openApiWorkshop();
  await sendValues(api, { 0: 1, 10: 2, 20: 3, 30: 4 });

  const { body } = await api.get(
    `${READINGS_PATH}&from=2026-01-05T00:10:00Z&to=2026-01-04T19:20:00-05:00`,
  );

  expect(body.items).toMatchObject([{ value: 2 }, { value: 3 }]);
});

test('a repeated time keeps its first value and is counted', async () => {
  const { api } = await openApiWorkshop();
  await sendValues(api, { 0: 1, 5: 2 });

  const { body } = await sendValues(api, { 0: 1, 5: 99, 10: 3 });

  expect(body).toMatchObject({ stored: 1, duplicates: 1, conflicts: 1 });
  expect((await api.get(READINGS_PATH)).body.items[1].value).toBe(2);
});

test("a removed sensor's stored readings still count as duplicates", async () => {
  const { api, agent, machineId } = await openApiWorkshop();
  await sendValues(api, { 600: 3 });
  await agent.run(removeSensor, { machineId, sensor: 'temperature' });
  await sendValues(api, { 0: 1 });

  const { body } = await sendValues(api, { 300: 2, 600: 3 });

  expect(body).toMatchObject({ stored: 1, duplicates: 1 });
});

test('a late reading does not replace the latest value', async () => {
  const { api } = await openApiWorkshop();
  await sendValues(api, { 60: 71 });
  await sendValues(api, { 0: 65 });

  const { body } = await api.get('/sensors?serial=SN-001');

  expect(body.items).toMatchObject([{ unit: 'Cel', latest: { value: 71 } }]);
});

test('a pack with relative times is stored once under an idempotency key', async () => {
  const { api } = await openApiWorkshop();
  for (const at of [toInstant(0), toInstant(1)]) {
    await api.post(INGEST_PATH, [{ n: 'temperature', v: 70, t: -5 }], {
      ...withIdempotencyKey('pack-1'),
      at,
    });
  }

  const { body } = await api.get(READINGS_PATH, { at: toInstant(2) });

  expect(body.items).toEqual([{ at: '2026-01-04T23:59:55.000Z', value: 70 }]);
});

test.each([
  [undefined, 60, false],
  [undefined, 61, true],
  [600, 20, false],
  [600, 21, true],
])('with ut %s, after %d minutes stale is %s', async (ut, minutes, stale) => {
  const { api } = await openApiWorkshop();
  await sendPack(api, createPack(createReadings({ 0: 1 }), { n: 'speed', ut }));

  const { body } = await api.get('/sensors?serial=SN-001', {
    at: toInstant(minutes),
  });

  expect(body.items).toMatchObject([{ stale }]);
});

test('readings are gone once the retention time after their arrival has passed', async () => {
  const { api } = await openApiWorkshop();
  const arrivedAt = SERIES_START + 1000 * DAY;
  const expiresAt = arrivedAt + TELEMETRY_LIMITS.retentionDays * DAY;
  await api.post(INGEST_PATH, createRegularPack(3, MINUTE), { at: arrivedAt });

  const before = await api.get(READINGS_PATH, { at: expiresAt - 1 });
  const after = await api.get(READINGS_PATH, { at: expiresAt });

  expect([before.body.items.length, after.body.items.length]).toEqual([3, 0]);
});

test('the newest hour meter reading sets the operating hours', async () => {
  const { api, machineId } = await openApiWorkshop();
  await sendPack(api, createHoursPack({ 60: 1200.9 * 3600 }, 's'));
  await sendPack(api, createHoursPack({ 0: 1199 * 3600 }, 's'));

  expect((await stored(machines, machineId))?.operatingHours).toBe(1200);
});

test('an hour meter that goes back is logged as a reset', async () => {
  const { api, machineId } = await openApiWorkshop();
  await sendPack(api, createHoursPack({ 0: 1200 }));
  await sendPack(api, createHoursPack({ 60: 1 }));

  expect((await historyOf(machineId)).at(-1)).toMatchObject({
    kind: 'machine.hourMeterReset',
    changes: { operatingHours: { from: 1200, to: 1 } },
  });
});

test.each([
  ['too many records', createRegularPack(5001, 1000), 413, 'batchTooLarge'],
  ['too many hours', createRegularPack(2001, HOUR), 413, 'batchTooLarge'],
  [
    'too many sensors',
    range(201).map(v => ({ n: `s${v}`, v })),
    422,
    'tooManySensors',
  ],
  ['negative hours', createHoursPack({ 0: -1 }), 422, 'invalidHourMeter'],
  ['one invalid record', [{ n: 'a', v: 1 }, { n: 'b' }], 400, 'invalid'],
])('a pack with %s is refused whole', async (_, pack, status, code) => {
  const { api } = await openApiWorkshop();

  expect(await sendPack(api, pack)).toMatchObject(createProblem(status, code));
  expect((await api.get('/sensors?serial=SN-001')).body.items).toEqual([]);
});

test('more readings than one sensor hour holds are refused', async () => {
  const { api } = await openApiWorkshop();
  await sendPack(api, createRegularPack(4000, 10));

  expect(await sendPack(api, createRegularPack(4000, 10, 5))).toMatchObject(
    createProblem(422, 'tooManyReadings'),
  );
});

test('a change of unit is refused', async () => {
  const { api } = await openApiWorkshop();
  await sendValues(api, { 0: 70 });

  const response = await sendPack(api, [{ n: 'temperature', u: 'K', v: 343 }]);

  expect(response).toMatchObject(createProblem(409, 'unitMismatch'));
});

test('deleting a machine with readings archives it, and it takes no more', async () => {
  const { api, admin, machineId } = await openApiWorkshop();
  await sendValues(api, { 0: 70 });
  await admin.run(deleteMachine, { machineId });

  expect(await sendValues(api, { 5: 70 })).toMatchObject(
    createProblem(409, 'machineArchived'),
  );
});

test('the chart ends at the latest reading, has the limit and breaks at a gap', async () => {
  const { api, operator, machineId } = await openMonitoredWorkshop();
  await sendValues(api, { 0: 70, 30: 71, 300: 72 });

  const chart = await operator.run(getSensorChart, {
    machineId,
    sensor: 'temperature',
    spanMs: DAY,
    endAt: null,
  });

  expect(chart).toEqual({
    from: toInstant(300) - DAY,
    to: toInstant(300),
    segments: [createReadings({ 0: 70, 30: 71 }), createReadings({ 300: 72 })],
    lower: 50,
    upper: null,
  });
});
