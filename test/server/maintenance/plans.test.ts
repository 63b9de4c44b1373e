import { expect, test } from 'vitest';
import { DAY, SECOND } from '@models/common/Time';
import {
  deleteMachine,
  restoreMachine,
} from '@models/machines/MachineOperations';
import { addDays, toTimestamp } from '@models/maintenance/CalendarDate';
import { deleteMaintenancePlan } from '@models/maintenance/MaintenanceOperations';
import { getDueDate, isOverdue } from '@models/workOrders/WorkOrder';
import {
  cancelWorkOrder,
  getReference,
  rescheduleWorkOrder,
} from '@models/workOrders/WorkOrderOperations';
import { workOrdersByDueDate } from '@models/workOrders/WorkOrderQueries';
import { readPage } from '@server/pipeline/runQuery';
import { runSweep } from '@server/sweep/runSweep';
import { openApiWorkshop } from '../../support/api';
import {
  enterHours,
  getUtcToday,
  loadPlan,
  loadPlanWorkOrder,
  OIL_CHANGE,
  openIsolatedWorkshop,
  savePlan,
  signOff,
} from '../../support/maintenance';
import {
  listAlarms,
  listWorkOrders,
  openMonitoredWorkshop,
  sendPack,
  sendValues,
  setLimit,
} from '../../support/telemetry';
import { openWorkshop, refusalOf } from '../../support/workshop';

const HOURS_PLAN = {
  intervalDays: null,
  intervalHours: 500,
  lastDone: { date: '2026-03-01', hours: 1000 },
};

const loadDueDate = async (workshop, planId) =>
  getDueDate(await loadPlanWorkOrder(workshop, planId));

const listStatuses = async (machineId: string) =>
  (await listWorkOrders(machineId)).map(({ status }) => status);

test('fault 23: the sweep leaves overdue work on its date, and the next counts from completion', async () => {
  const workshop = await openIsolatedWorkshop();
  const { server, agent, machineId } = workshop;
  const planId = await savePlan(workshop, { lastDone: { date: '2026-03-01' } });

  for (const date of ['2026-04-10', '2026-04-11']) {
    await runSweep({ ...server, now: () => toTimestamp(date) });
  }
  const open = await readPage(server.db, workOrdersByDueDate({ machineId }));
  expect(open.map(getDueDate)).toEqual(['2026-03-31']);
  expect(isOverdue(open[0], '2026-04-11')).toBe(true);

  await signOff(agent, getReference(open[0]), { doneDate: '2026-04-12' });
  expect(await loadDueDate(workshop, planId)).toBe('2026-05-12');
});

test('fault 24: work orders keep their source and checklist when the source is edited', async () => {
  const workshop = await openMonitoredWorkshop({
    checklist: ['Clean the cooler'],
  });
  const planId = await savePlan(workshop);
  await sendValues(workshop.api, { 0: 40 });
  const [alarm] = await listAlarms(workshop.machineId);

  await savePlan(workshop, { planId, checklist: ['Edited'] });
  await setLimit(workshop, { checklist: ['Edited'] });

  expect(await listWorkOrders(workshop.machineId)).toMatchObject([
    { planId, alarmId: null, checklist: OIL_CHANGE.checklist },
    { planId: null, alarmId: alarm.id, checklist: ['Clean the cooler'] },
  ]);
});

test('the next work order has the edited checklist', async () => {
  const workshop = await openWorkshop();
  const planId = await savePlan(workshop);
  await savePlan(workshop, { planId, checklist: ['Edited'] });
  await signOff(
    workshop.agent,
    getReference(await loadPlanWorkOrder(workshop, planId)),
  );
  expect((await loadPlanWorkOrder(workshop, planId)).checklist).toEqual([
    'Edited',
  ]);
});

test('a new interval moves the open work order, counted from the last service', async () => {
  const workshop = await openWorkshop();
  const planId = await savePlan(workshop, { lastDone: { date: '2026-03-01' } });
  await savePlan(workshop, { planId, intervalDays: 10 });
  expect((await listWorkOrders(workshop.machineId)).map(getDueDate)).toEqual([
    '2026-03-11',
  ]);
});

test('a rescheduled work order keeps its date when the plan changes', async () => {
  const workshop = await openWorkshop();
  const planId = await savePlan(workshop);
  const reference = getReference(await loadPlanWorkOrder(workshop, planId));
  await workshop.agent.run(rescheduleWorkOrder, {
    ...reference,
    dueDate: '2026-06-01',
  });
  await savePlan(workshop, { planId, intervalDays: 10 });
  expect(await loadDueDate(workshop, planId)).toBe('2026-06-01');
});

test('invalid intervals are refused with their field', async () => {
  const workshop = await openWorkshop();
  for (const [field, value] of [
    ['intervalDays', 0],
    ['intervalDays', -30],
    ['intervalDays', null],
    ['intervalHours', 0],
    ['intervalHours', -1],
  ] as const) {
    await expect(savePlan(workshop, { [field]: value })).rejects.toMatchObject({
      reason: { code: 'invalid', values: { field } },
    });
  }
});

test('a last service in the future is refused', async () => {
  const lastDone = { date: addDays(getUtcToday(), 2) };
  expect(await refusalOf(savePlan(await openWorkshop(), { lastDone }))).toBe(
    'dateInFuture',
  );
});

test('typed hours give an undated work order its date, across a meter replacement', async () => {
  const workshop = await openWorkshop();
  const planId = await savePlan(workshop, HOURS_PLAN);
  expect(await loadDueDate(workshop, planId)).toBeNull();

  await enterHours(workshop, '2026-03-11', 1100);
  await enterHours(workshop, '2026-03-21', 100, true);
  expect(await loadDueDate(workshop, planId)).toBe('2026-04-20');
});

test('one pack of sensor readings gives the rate and the date', async () => {
  const workshop = await openApiWorkshop();
  const planId = await savePlan(workshop, HOURS_PLAN);
  await sendPack(workshop.api, [
    {
      bn: 'operatingHours',
      bu: 'h',
      bt: toTimestamp('2026-03-01') / SECOND,
      v: 1000,
    },
    { t: (10 * DAY) / SECOND, v: 1200 },
  ]);
  expect(await loadDueDate(workshop, planId)).toBe('2026-03-26');
});

test('the next hours interval counts from the reading at sign-off', async () => {
  const workshop = await openWorkshop();
  const planId = await savePlan(workshop, HOURS_PLAN);
  await enterHours(workshop, '2026-04-25', 1560);
  const reference = getReference(await loadPlanWorkOrder(workshop, planId));
  await signOff(workshop.agent, reference, {
    doneDate: '2026-04-25',
    signedAt: toTimestamp('2026-04-25'),
  });
  expect((await loadPlan(workshop, planId)).nextDue.hours.dueReading).toBe(
    2060,
  );
});

test('cancelling restarts the interval without recording a service', async () => {
  const workshop = await openWorkshop();
  const planId = await savePlan(workshop, { lastDone: { date: '2026-03-01' } });
  const reference = getReference(await loadPlanWorkOrder(workshop, planId));
  await workshop.agent.run(cancelWorkOrder, {
    ...reference,
    reason: 'Plant closed',
    today: '2026-04-05',
  });
  expect(await loadDueDate(workshop, planId)).toBe('2026-05-05');
  expect((await loadPlan(workshop, planId)).lastDoneDate).toBe('2026-03-01');
});

test('deleting a plan cancels its planned work order', async () => {
  const workshop = await openWorkshop();
  const { agent, machineId } = workshop;
  await agent.run(deleteMaintenancePlan, {
    machineId,
    planId: await savePlan(workshop),
  });
  expect(await listStatuses(machineId)).toEqual(['cancelled']);
});

test('an archived machine has no planned work until it is restored', async () => {
  const workshop = await openWorkshop();
  const { admin, machineId } = workshop;
  await savePlan(workshop);
  await admin.run(deleteMachine, { machineId });
  expect(await listStatuses(machineId)).toEqual(['cancelled']);
  await admin.run(restoreMachine, { machineId });
  expect(await listStatuses(machineId)).toEqual(['cancelled', 'planned']);
});
