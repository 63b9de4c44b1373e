import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { addDays } from '@models/maintenance/CalendarDate';
import { assignPlan, setModuleFree } from '@models/plans/PlanOperations';
import { listCustomerDueWork } from '@models/workOrders/WorkOrderOperations';
import { measureUsage } from '../../../bench/support/firestoreUsage';
import {
  addRepair,
  cloneMachine,
  getUtcToday,
  openIsolatedWorkshop,
} from '../../support/maintenance';
import { addTestMachines } from '../../support/orders';
import { addPlan } from '../plans/support';

/** Maintenance is paid, and the plan of SN-001 covers it. */
async function openPaidWorkshop() {
  const workshop = await openIsolatedWorkshop();
  const { admin, machineId } = workshop;
  await admin.run(setModuleFree, { module: 'maintenance', free: false });
  const planId = await addPlan(admin, { coveredModules: ['maintenance'] });
  await admin.run(assignPlan, { machineId, planId });
  return workshop;
}

const listDueWork = ({ operator }) =>
  operator.run(listCustomerDueWork, { today: getUtcToday() });

test('a page of earlier work on uncovered machines does not hide covered work', async () => {
  const workshop = await openPaidWorkshop();
  const [uncovered] = await addTestMachines(workshop, 1);
  for (const daysAgo of range(1, 10)) {
    await addRepair(workshop, {
      ...uncovered,
      dueDate: addDays(getUtcToday(), -daysAgo),
    });
  }
  const { workOrderId } = await addRepair(workshop);

  expect(await listDueWork(workshop)).toMatchObject([{ id: workOrderId }]);
});

test('covered machines with no due work are not read', async () => {
  const workshop = await openPaidWorkshop();
  await cloneMachine(workshop, 20);
  await addRepair(workshop);

  const { documentsRead } = await measureUsage(() => listDueWork(workshop));

  expect(documentsRead.machines).toBe(1);
});
