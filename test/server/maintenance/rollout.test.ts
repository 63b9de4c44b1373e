import { range, uniq } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { machines } from '@models/machines/Machine';
import {
  deleteModelPlan,
  saveModelPlan,
} from '@models/maintenance/MaintenanceOperations';
import {
  maintenancePlans,
  modelPlans,
} from '@models/maintenance/MaintenancePlan';
import { workOrders } from '@models/workOrders/WorkOrder';
import { ROLLOUT_BATCH_SIZE, sweepRollouts } from '@server/maintenance/rollout';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import {
  cloneMachine,
  getUtcToday,
  loadPlan,
  OIL_CHANGE,
  openIsolatedWorkshop,
  savePlan,
} from '../../support/maintenance';

const FLEET_SIZE = 2 * ROLLOUT_BATCH_SIZE + 2;

const listRecords = async ({ server }, collection) =>
  (await server.db.collection(collection.name).get()).docs.map(document =>
    document.data(),
  );

async function openFleetWorkshop() {
  const workshop = await openIsolatedWorkshop();
  await cloneMachine(workshop, FLEET_SIZE - 2);
  return workshop;
}

async function applyToModel({ admin, modelId }, fields = {}) {
  const payload = { ...OIL_CHANGE, modelId, today: getUtcToday(), ...fields };
  return (await admin.run(saveModelPlan, payload)).modelPlanId;
}

async function expectOneWorkOrderPerMachine(workshop) {
  const created = await listRecords(workshop, workOrders);
  expect(created.map(({ number }) => number).sort((a, b) => a - b)).toEqual(
    range(1, FLEET_SIZE + 1),
  );
  expect(uniq(created.map(({ machineId }) => machineId))).toHaveLength(
    FLEET_SIZE,
  );
  expect(await listRecords(workshop, modelPlans)).toMatchObject([
    { status: 'applied', machineCount: FLEET_SIZE, resumeAt: null },
  ]);
}

test('concurrent sweeps give each machine one plan and one work order', async () => {
  const workshop = await openFleetWorkshop();
  await applyToModel(workshop);
  await Promise.all([
    sweepRollouts(workshop.server),
    sweepRollouts(workshop.server),
  ]);
  await expectOneWorkOrderPerMachine(workshop);
});

test('a rollout resumes after a failed commit', async () => {
  const workshop = await openFleetWorkshop();
  await applyToModel(workshop);
  const commit = vi
    .spyOn(UnitOfWork.prototype, 'commit')
    .mockRejectedValueOnce(new Error('Connection reset'));
  onTestFinished(() => commit.mockRestore());
  await expect(sweepRollouts(workshop.server)).rejects.toThrow();

  await sweepRollouts(workshop.server);
  await expectOneWorkOrderPerMachine(workshop);
});

test('saving again updates the copies and covers a machine added since', async () => {
  const workshop = await openIsolatedWorkshop();
  const modelPlanId = await applyToModel(workshop);
  await cloneMachine(workshop, 1);
  await applyToModel(workshop, { modelPlanId, intervalDays: 60 });
  const plans = await listRecords(workshop, maintenancePlans);
  expect(plans.map(({ intervalDays }) => intervalDays)).toEqual([60, 60, 60]);
  expect(await listRecords(workshop, workOrders)).toHaveLength(3);
});

test("a copy edited for one machine is not overwritten by the model's plan", async () => {
  const workshop = await openIsolatedWorkshop();
  const modelPlanId = await applyToModel(workshop);
  const [{ id: planId, machineId }] = await listRecords(
    workshop,
    maintenancePlans,
  );
  await savePlan(workshop, { planId, machineId, intervalDays: 7 });
  await applyToModel(workshop, { modelPlanId, intervalDays: 60 });
  expect((await loadPlan(workshop, planId)).intervalDays).toBe(7);
});

test('an archived machine gets no copy', async () => {
  const workshop = await openIsolatedWorkshop();
  await workshop.server.db
    .doc(`${machines.name}/${workshop.machineId}`)
    .update({ state: 'archived' });
  await applyToModel(workshop);
  expect(await listRecords(workshop, maintenancePlans)).toMatchObject([
    { machineId: workshop.other.machineId },
  ]);
});

test('deleting a model plan removes every copy and cancels its work', async () => {
  const workshop = await openFleetWorkshop();
  const modelPlanId = await applyToModel(workshop);
  await sweepRollouts(workshop.server);
  await workshop.admin.run(deleteModelPlan, { modelPlanId });
  await sweepRollouts(workshop.server);
  const statuses = (await listRecords(workshop, workOrders)).map(
    ({ status }) => status,
  );
  expect(uniq(statuses)).toEqual(['cancelled']);
  expect(await listRecords(workshop, maintenancePlans)).toEqual([]);
  expect(await listRecords(workshop, modelPlans)).toEqual([]);
});
