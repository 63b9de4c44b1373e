import { range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startImport } from '@models/imports/ImportOperations';
import {
  addMachine,
  addMachineModel,
  claimMachine,
  decideClaim,
  deleteMachine,
  restoreMachine,
} from '@models/machines/MachineOperations';
import { addDays, toTimestamp } from '@models/maintenance/CalendarDate';
import { saveModelPlan } from '@models/maintenance/MaintenanceOperations';
import {
  modelPlans,
  plansOfMachine,
} from '@models/maintenance/MaintenancePlan';
import { copyPlansToImportedMachines } from '@server/maintenance/laterMachines';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import { getUtcToday, OIL_CHANGE } from '../../support/maintenance';
import { listWorkOrders } from '../../support/telemetry';
import { raise, upload } from '../../support/tickets';
import { openWorkshop, stored, storedAll } from '../../support/workshop';
import { edit } from '../machines/support';

async function addModelPlan({ admin, modelId }, fields = {}) {
  const payload = { ...OIL_CHANGE, modelId, today: getUtcToday(), ...fields };
  return (await admin.run(saveModelPlan, payload)).modelPlanId;
}

async function openPlannedWorkshop() {
  const workshop = await openWorkshop();
  const modelPlanId = await addModelPlan(workshop, {
    lastDoneDate: '2026-01-01',
  });
  return { ...workshop, modelPlanId };
}

const listPlans = (machineId: string) =>
  storedAll(plansOfMachine({ machineId }));

const countFollowingMachines = async ({ modelPlanId }) =>
  (await stored(modelPlans, modelPlanId)).machineCount;

test("an added machine gets its model's plan, counted from that day", async () => {
  const { admin, modelId } = await openPlannedWorkshop();
  const today = getUtcToday();

  const { machineId } = await admin.run(
    addMachine,
    { serial: 'SN-003', modelId },
    { at: toTimestamp(today) },
  );

  expect(await listWorkOrders(machineId)).toMatchObject([
    { title: 'Oil change', dueAt: toTimestamp(addDays(today, 30)) },
  ]);
});

test('a claimed machine gets the plan once it is confirmed', async () => {
  const { agent, operator, modelId } = await openPlannedWorkshop();
  const { machineId } = await operator.run(claimMachine, {
    serial: 'SN-003',
    modelId,
  });
  expect(await listPlans(machineId)).toEqual([]);

  await agent.run(decideClaim, { machineId, confirmed: true });

  expect(await listPlans(machineId)).toMatchObject([{ title: 'Oil change' }]);
});

test('a restored machine gets a plan that was saved while it was archived', async () => {
  const workshop = await openWorkshop();
  const { admin, machineId } = workshop;
  await raise(admin, machineId);
  await admin.run(deleteMachine, { machineId });
  await addModelPlan(workshop);

  await admin.run(restoreMachine, { machineId });

  expect(await listPlans(machineId)).toMatchObject([{ title: 'Oil change' }]);
});

test("correcting a machine's model replaces its plan", async () => {
  const { admin, machineId } = await openPlannedWorkshop();
  const { id: modelId } = await admin.run(addMachineModel, { name: 'Saw' });
  await addModelPlan({ admin, modelId }, { title: 'Blade change' });

  await edit(admin, machineId, { modelId });

  expect(await listWorkOrders(machineId)).toMatchObject([
    { title: 'Oil change', status: 'cancelled' },
    { title: 'Blade change', status: 'planned' },
  ]);
});

test('imported machines get the plan', async () => {
  const workshop = await openPlannedWorkshop();
  const lines = range(30).map(index => `IMP-${index},Press P200`);
  const csv = Buffer.from(['Serial,Model', ...lines].join('\n'));
  const fileKey = await upload(workshop.admin, 'machines.csv', 'text/csv', csv);

  await workshop.admin.run(startImport, {
    kind: 'machines',
    fileKey,
    options: {},
  });

  await expect
    .poll(() => countFollowingMachines(workshop), { timeout: 90_000 })
    .toBe(32);
});

test('a repeated import effect adds no second copy', async () => {
  const { server, orgId, modelId, machineId } = await openPlannedWorkshop();

  await copyPlansToImportedMachines(server, orgId, {
    kind: 'modelPlans',
    machineIdsByModel: { [modelId]: [machineId] },
  });

  expect(await listWorkOrders(machineId)).toHaveLength(1);
});

test('20 machines added at once for one customer need no retry', async () => {
  const workshop = await openPlannedWorkshop();
  const { admin, modelId, customerId } = workshop;
  const commit = vi.spyOn(UnitOfWork.prototype, 'commit');
  onTestFinished(() => commit.mockRestore());

  await Promise.all(
    range(20).map(index =>
      admin.run(addMachine, { serial: `M-${index}`, modelId, customerId }),
    ),
  );

  expect(commit).toHaveBeenCalledTimes(20);
  expect(await countFollowingMachines(workshop)).toBe(22);
});
