import { expect, test } from 'vitest';
import { organizations } from '@models/accounts/Organization';
import { setTimeZone } from '@models/accounts/OrganizationOperations';
import { alertsNewestFirst } from '@models/alerts/Alert';
import { summarizeAlert } from '@models/alerts/AlertSummary';
import { toTimestamp } from '@models/maintenance/CalendarDate';
import { rescheduleWorkOrder } from '@models/workOrders/WorkOrderOperations';
import { readPage } from '@server/pipeline/runQuery';
import { sweepDueWork } from '@server/workOrders/dueAlerts';
import {
  addRepair,
  openIsolatedWorkshop,
  signOff,
} from '../../support/maintenance';

const DUE_DATE = '2026-04-10';

async function sweepOn({ server }, ...dates: string[]) {
  for (const date of dates) {
    await sweepDueWork({ ...server, now: () => toTimestamp(date) });
  }
}

const listAlerts = async ({ server, orgId }, { id: userId }, kind: string) =>
  (await readPage(server.db, alertsNewestFirst({ orgId, userId }))).filter(
    alert => alert.kind === kind,
  );

async function openWorkshopWithAssignedRepair() {
  const workshop = await openIsolatedWorkshop();
  const repair = await addRepair(workshop, {
    dueDate: DUE_DATE,
    assigneeId: workshop.agent.id,
  });
  const listDueAlerts = () =>
    listAlerts(workshop, workshop.agent, 'workOrder.due');
  return { workshop, repair, listDueAlerts };
}

test('the assignee is alerted with a link to the work order', async () => {
  const { workshop, repair } = await openWorkshopWithAssignedRepair();
  const [alert] = await listAlerts(
    workshop,
    workshop.agent,
    'workOrder.assigned',
  );
  expect(summarizeAlert(alert, 'en')).toEqual({
    heading: 'Work order WO-1',
    text: 'Assigned to you',
    path: `/work-orders/${repair.workOrderId}`,
  });
});

test('the assignee gets one alert, on the due date', async () => {
  const { workshop, listDueAlerts } = await openWorkshopWithAssignedRepair();
  await sweepOn(workshop, '2026-04-09', DUE_DATE, DUE_DATE, '2026-04-11');
  expect(await listDueAlerts()).toMatchObject([{ at: toTimestamp(DUE_DATE) }]);
});

test('postponed work is reported again on its new date', async () => {
  const { workshop, repair, listDueAlerts } =
    await openWorkshopWithAssignedRepair();
  await sweepOn(workshop, DUE_DATE);
  await workshop.admin.run(
    rescheduleWorkOrder,
    { ...repair, dueDate: '2026-04-20' },
    { at: toTimestamp(DUE_DATE) },
  );
  await sweepOn(workshop, '2026-04-20');
  expect(await listDueAlerts()).toHaveLength(2);
});

test('work that is done early raises no due alert', async () => {
  const { workshop, repair, listDueAlerts } =
    await openWorkshopWithAssignedRepair();
  await signOff(workshop.agent, repair);
  await sweepOn(workshop, DUE_DATE);
  expect(await listDueAlerts()).toEqual([]);
});

test('no due alert is raised while the module is off', async () => {
  const { workshop, listDueAlerts } = await openWorkshopWithAssignedRepair();
  await workshop.server.db
    .doc(`${organizations.name}/${workshop.orgId}`)
    .update({ enabledModules: [] });
  await sweepOn(workshop, DUE_DATE);
  expect(await listDueAlerts()).toEqual([]);
});

test('admins get one alert for all unassigned work of a day', async () => {
  const workshop = await openIsolatedWorkshop();
  await addRepair(workshop, { dueDate: DUE_DATE });
  await addRepair(workshop, { dueDate: DUE_DATE });
  await sweepOn(workshop, DUE_DATE);
  const raised = await listAlerts(
    workshop,
    workshop.admin,
    'planner.unassignedDue',
  );
  expect(raised.map(alert => summarizeAlert(alert, 'en'))).toEqual([
    {
      heading: 'Maintenance',
      text: 'Unassigned work is due',
      path: '/planner',
    },
  ]);
});

test.each([
  ['Pacific/Auckland', '2026-04-09T18:00Z'],
  ['Europe/Berlin', '2026-04-10T04:00Z'],
  ['America/Los_Angeles', '2026-04-10T13:00Z'],
])('the due alert is raised at 06:00 in %s', async (timeZone, instant) => {
  const { workshop, listDueAlerts } = await openWorkshopWithAssignedRepair();
  const expectedAt = Date.parse(instant);
  await workshop.admin.run(setTimeZone, { timeZone });

  for (const at of [expectedAt - 1, expectedAt]) {
    await sweepDueWork({ ...workshop.server, now: () => at });
  }

  expect(await listDueAlerts()).toMatchObject([{ at: expectedAt }]);
});
