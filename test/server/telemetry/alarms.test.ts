import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  createAlarmTicket,
  deleteLimit,
  removeSensor,
} from '@models/telemetry/TelemetryOperations';
import { createProblem } from '../../support/api';
import {
  createPack,
  createReadings,
  listAlarms,
  listWorkOrders,
  openMonitoredWorkshop,
  sendPack,
  sendValues,
  setLimit,
  toInstant,
} from '../../support/telemetry';
import { alertsOf, ticketOf } from '../../support/tickets';
import { historyOf, refusalOf } from '../../support/workshop';

const getKinds = (records: { kind: string }[]) =>
  records.map(({ kind }) => kind);

test('fault seen in source: 100 readings over the limit give one alarm and one work order', async () => {
  const { api, machineId } = await openMonitoredWorkshop({ upper: 100 });
  for (const start of range(0, 100, 20)) {
    const minutes = range(start, start + 20);
    await sendValues(api, Object.fromEntries(minutes.map(at => [at, 120])));
  }

  expect(await listAlarms(machineId)).toMatchObject([
    { direction: 'above', threshold: 100, status: 'active', ticketId: null },
  ]);
  expect(await listWorkOrders(machineId)).toMatchObject([
    { type: 'predictive', status: 'planned', number: 1 },
  ]);
});

test.each([
  ['a value on the threshold', { 0: 50 }, []],
  ['a breach within the recovery time', { 0: 40, 55: 70, 60: 40 }, ['active']],
  [
    'a breach after recovery',
    { 0: 40, 60: 70, 65: 40 },
    ['recovered', 'active'],
  ],
  ['a breach after a day of silence', { 0: 40, 1440: 40 }, ['active']],
])('%s gives the expected alarms', async (_, values, expectedStatuses) => {
  const { api, machineId } = await openMonitoredWorkshop();
  await sendValues(api, values);

  const alarms = await listAlarms(machineId);

  expect(alarms.map(({ status }) => status)).toEqual(expectedStatuses);
});

test('an episode is in the history with the key as actor and the iot channel', async () => {
  const { api, machineId } = await openMonitoredWorkshop({
    ticketPriority: 'high',
  });
  await sendValues(api, { 0: 40, 60: 70 });

  const [, ...events] = await historyOf(machineId);

  const origin = { actor: { type: 'apiKey', id: api.keyId }, channel: 'iot' };
  expect(events).toMatchObject(
    [
      'machine.connected',
      'alarm.raised',
      'workOrder.created',
      'ticket.opened',
      'alarm.recovered',
    ].map(kind => ({ kind, ...origin })),
  );
});

test("an alarm alerts staff and the machine's customer, and its work order the admins", async () => {
  const { api, admin, agent, operator, other } = await openMonitoredWorkshop();
  await sendValues(api, { 0: 40 });

  const alerts = await Promise.all(
    [admin, agent, operator, other.operator].map(alertsOf),
  );

  expect(alerts.map(getKinds)).toEqual([
    ['alarm.raised', 'workOrder.created'],
    ['alarm.raised'],
    ['alarm.raised'],
    [],
  ]);
});

test("a limit with a priority opens a ticket in the limit's language", async () => {
  const { api, machineId } = await openMonitoredWorkshop({
    ticketPriority: 'critical',
    language: 'de',
  });
  await sendValues(api, { 0: 40.5 });

  const [{ ticketId }] = await listAlarms(machineId);

  expect(await ticketOf(ticketId)).toMatchObject({
    title: 'temperature unter 50 °C',
    description: expect.stringContaining('40,5 °C'),
    priority: 'critical',
    channel: 'iot',
  });
  expect(await listWorkOrders(machineId)).toMatchObject([{ ticketId }]);
});

test('fault 12: one pack delivered twice at once gives one alarm, work order and ticket', async () => {
  const { api, machineId } = await openMonitoredWorkshop({
    ticketPriority: 'high',
  });

  await Promise.all([sendValues(api, { 0: 40 }), sendValues(api, { 0: 40 })]);

  expect(getKinds(await historyOf(machineId)).slice(2)).toEqual([
    'alarm.raised',
    'workOrder.created',
    'ticket.opened',
  ]);
});

test('fault 24: a work order links to its alarm and keeps the checklist it was created with', async () => {
  const workshop = await openMonitoredWorkshop({ checklist: ['Check heater'] });
  await sendValues(workshop.api, { 0: 40 });
  await setLimit(workshop, { checklist: ['Replace heater'] });
  await sendValues(workshop.api, { 5: 39 });

  const [alarm] = await listAlarms(workshop.machineId);

  expect(await listWorkOrders(workshop.machineId)).toMatchObject([
    { id: alarm.workOrderId, alarmId: alarm.id, checklist: ['Check heater'] },
  ]);
});

test('two people who create a ticket from one alarm get the same ticket', async () => {
  const { api, agent, operator, machineId } = await openMonitoredWorkshop();
  await sendValues(api, { 0: 40 });
  const [{ id: alarmId }] = await listAlarms(machineId);

  const results = await Promise.all(
    [agent, operator].map(actor =>
      actor.run(createAlarmTicket, { machineId, alarmId, priority: 'high' }),
    ),
  );

  const [{ ticketId }] = await listAlarms(machineId);
  expect(results).toEqual([{ ticketId }, { ticketId }]);
});

test("a machine's limit replaces its model's for that machine only", async () => {
  const workshop = await openMonitoredWorkshop();
  const { api, machineId, other } = workshop;
  await setLimit(workshop, {
    targetType: 'machine',
    targetId: machineId,
    lower: 30,
  });

  await sendValues(api, { 0: 40 });
  await sendPack(api, createPack(createReadings({ 0: 40 })), 'SN-002');

  expect(await listAlarms(machineId)).toEqual([]);
  expect(await listAlarms(other.machineId)).toMatchObject([{ threshold: 50 }]);
});

test('adding a limit does not overwrite an existing one', async () => {
  const workshop = await openMonitoredWorkshop();

  const addition = setLimit(workshop, { lower: 10, replaceExisting: false });

  expect(await refusalOf(addition)).toBe('limitExists');
});

test('an active alarm recovers after its limit is deleted', async () => {
  const { api, admin, modelId, machineId } = await openMonitoredWorkshop();
  await sendValues(api, { 0: 40 });
  await admin.run(deleteLimit, { targetId: modelId, sensor: 'temperature' });

  await sendValues(api, { 60: 40 });

  expect(await listAlarms(machineId)).toMatchObject([{ status: 'recovered' }]);
});

test('removing a sensor dismisses its alarm, and its next breach raises a new one', async () => {
  const { api, agent, machineId } = await openMonitoredWorkshop();
  await sendValues(api, { 0: 40 });

  await agent.run(removeSensor, { machineId, sensor: 'temperature' });
  await sendValues(api, { 5: 40 });

  expect(await listAlarms(machineId)).toMatchObject([
    { status: 'dismissed' },
    { status: 'active', triggeredAt: toInstant(5) },
  ]);
});

test('a batch that would raise too many alarms is refused', async () => {
  const { api } = await openMonitoredWorkshop({ recoveryMinutes: 0 });
  const alternating = range(502).map(minute => [minute, minute % 2 ? 70 : 40]);

  expect(await sendValues(api, Object.fromEntries(alternating))).toMatchObject(
    createProblem(413, 'batchTooLarge'),
  );
});
