// Gives a model's plans to the machines that join the model after those plans were saved.
import { chunk, compact } from 'es-toolkit';
import { z } from 'zod';
import { getTimeZone } from '@models/accounts/Organization';
import { idSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import type { Machine } from '@models/machines/Machine';
import { toZonedDate } from '@models/maintenance/CalendarDate';
import {
  maintenancePlans,
  type ModelPlan,
  modelPlans,
  modelPlansInOrganization,
} from '@models/maintenance/MaintenancePlan';
import { type Context, loadOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { perform } from '@server/pipeline/perform';
import type { Server } from '@server/server';
import { deletePlan } from './planRecords';
import { createPlannerSender, loadMachinePlans } from './planSchedule';
import { applyToMachine, getCopyId, loadBatchMachine } from './rollout';

/** For imported machines, whose plans would not fit in the import's own commit. */
export interface ModelPlansTask {
  kind: 'modelPlans';
  machineIdsByModel: Record<string, string[]>;
}

/** With a model's 20 plans at four documents each, a commit has at most 2,000 of them. */
const MACHINES_PER_COMMIT = 25;

export async function loadModelPlans(
  { work, caller: { orgId } }: Context,
  modelId: string,
): Promise<ModelPlan[]> {
  const plans = await work.query(modelPlansInOrganization({ orgId, modelId }));
  return plans.filter(
    ({ status }) => status === 'applying' || status === 'applied',
  );
}

/** A rollout that has yet to reach the machine counts it itself. */
function countMachine(
  { work }: Context,
  modelPlanId: string,
  machineId: string,
): void {
  const modelPlan = work.current(modelPlans, modelPlanId) as ModelPlan;
  const isPending =
    modelPlan.status === 'applying' && machineId > (modelPlan.cursor ?? '');
  // Written even if unchanged, so that a concurrent edit or deletion conflicts with the copy.
  work.put(modelPlans, {
    ...modelPlan,
    machineCount: modelPlan.machineCount + (isPending ? 0 : 1),
  });
}

/** Creates the machine's missing copies of `plans`, counting from today. Requires its history head to be loaded. */
export async function copyModelPlans(
  context: Context,
  machine: Machine,
  plans: ModelPlan[],
): Promise<void> {
  const { work, now } = context;
  const copies = await Promise.all(
    plans.map(plan => work.get(maintenancePlans, getCopyId(plan, machine.id))),
  );
  for (const plan of plans.filter((_, index) => !copies[index])) {
    const startDate = toZonedDate(
      now,
      getTimeZone(await loadOrganization(context)),
    );
    if (
      await applyToMachine(
        context,
        { ...plan, startDate, lastDoneDate: null },
        machine,
      )
    ) {
      countMachine(context, plan.id, machine.id);
    }
  }
}

/** For a machine that is confirmed, restored or given another model. */
export async function addMissingModelPlans(
  context: Context,
  machine: Machine,
): Promise<void> {
  await copyModelPlans(
    context,
    machine,
    await loadModelPlans(context, machine.modelId),
  );
}

/** Replaces the copies of the previous model's plans. One that was edited for this machine stays. */
export async function switchModelPlans(
  context: Context,
  machine: Machine,
): Promise<void> {
  const { work } = context;
  for (const copy of await loadMachinePlans(context, machine)) {
    const source =
      copy.modelPlanId && (await work.get(modelPlans, copy.modelPlanId));
    if (source) {
      await deletePlan(context, machine, copy);
      work.put(modelPlans, {
        ...source,
        machineCount: Math.max(source.machineCount - 1, 0),
      });
    }
  }
  await addMissingModelPlans(context, machine);
}

const copyCommand = defineCommand({
  type: 'maintenance.copyModelPlans',
  roles: ['system'],
  payload: z.object({ modelId: idSchema, machineIds: z.array(idSchema) }),
  result: z.object({ hasPlans: z.boolean() }),
});

const copyHandler = handle(copyCommand, {
  getContendedId: ({ modelId }) => modelId,
  async apply(context, { modelId, machineIds }) {
    const plans = await loadModelPlans(context, modelId);
    const [batch = []] = await Promise.all(
      plans.map(plan =>
        Promise.all(machineIds.map(id => loadBatchMachine(context, plan, id))),
      ),
    );
    for (const machine of compact(batch)) {
      if (machine.modelId === modelId) {
        await copyModelPlans(context, machine, plans);
      }
    }
    return { hasPlans: plans.length > 0 };
  },
});

/** It is idempotent. */
export async function copyPlansToImportedMachines(
  server: Server,
  orgId: string,
  { machineIdsByModel }: ModelPlansTask,
): Promise<void> {
  for (const [modelId, importedIds] of Object.entries(machineIdsByModel)) {
    for (const machineIds of chunk(importedIds, MACHINES_PER_COMMIT)) {
      const { hasPlans } = await perform(
        server,
        copyHandler,
        createPlannerSender(orgId),
        { id: null, payload: { modelId, machineIds } },
      );
      if (!hasPlans) {
        break;
      }
    }
  }
}
