// Copies a model plan to the model's machines, or removes its copies, one batch per commit.
// Each commit also stores the cursor, so a rollout resumes after a crash and visits no machine twice.
import { compact } from 'es-toolkit';
import { z } from 'zod';
import { idSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import { defineQuery } from '@models/common/Query';
import { MINUTE } from '@models/common/Time';
import { IN_SERVICE, type Machine, machines } from '@models/machines/Machine';
import { hourMeters } from '@models/maintenance/HourMeter';
import {
  maintenancePlans,
  type ModelPlan,
  modelPlans,
  pickTemplate,
} from '@models/maintenance/MaintenancePlan';
import { createIntervalStart } from '@models/maintenance/NextDue';
import { workOrders } from '@models/workOrders/WorkOrder';
import { machineReads } from '@server/machines/loadMachine';
import { atomically } from '@server/pipeline/atomically';
import type { Context } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { MAX_LOST_JOBS } from '@server/pipeline/jobQueue';
import { perform } from '@server/pipeline/perform';
import { readPage } from '@server/pipeline/runQuery';
import type { Server } from '@server/server';
import { forEachDue } from '@server/sweep/forEachDue';
import { createPlan, deletePlan, editPlan } from './planRecords';
import { createPlannerSender, loadHourMeter } from './planSchedule';

export const ROLLOUT_BATCH_SIZE = 50;
/** Keeps the next sweep from joining a rollout that is still running. */
const LEASE_MS = MINUTE;
/** Below the sweep's timeout. */
const MAX_RUN_MS = 3 * MINUTE;

export const machinesOfModel = defineQuery(machines, {
  where: ['orgId', 'modelId'],
  pageSize: ROLLOUT_BATCH_SIZE,
});

export const copiesOfModelPlan = defineQuery(maintenancePlans, {
  where: ['modelPlanId'],
  pageSize: ROLLOUT_BATCH_SIZE,
});

export const modelPlansByResumeTime = defineQuery(modelPlans, {
  where: [],
  orderBy: 'resumeAt',
});

export const getCopyId = ({ id }: ModelPlan, machineId: string): string =>
  `${id}-${machineId}`;

/** Loads the machine with its history head, and prefetches the records that a change of its copy reads. */
export async function loadBatchMachine(
  { work }: Context,
  modelPlan: ModelPlan,
  machineId: string,
): Promise<Machine | null> {
  const [copy] = await Promise.all([
    work.get(maintenancePlans, getCopyId(modelPlan, machineId)),
    work.get(hourMeters, machineId),
    ...machineReads({ machineId }).map(read => work.get(...read)),
  ]);
  if (copy?.workOrderId) {
    await work.get(workOrders, copy.workOrderId);
  }
  return work.current(machines, machineId);
}

/** Returns whether the machine now follows the model plan. */
export async function applyToMachine(
  context: Context,
  modelPlan: ModelPlan,
  machine: Machine,
): Promise<boolean> {
  const id = getCopyId(modelPlan, machine.id);
  const copy = context.work.current(maintenancePlans, id);
  const template = pickTemplate(modelPlan);
  if (copy?.modelPlanId) {
    await editPlan(context, machine, copy, template);
    return true;
  }
  if (copy || !IN_SERVICE.includes(machine.state)) {
    return false;
  }
  const meter = await loadHourMeter(context, machine);
  await createPlan(context, machine, {
    ...template,
    ...createIntervalStart(modelPlan.startDate, context.now, meter),
    id,
    modelPlanId: modelPlan.id,
    lastDoneDate: modelPlan.lastDoneDate,
  });
  return true;
}

async function applyBatch(
  context: Context,
  modelPlan: ModelPlan,
): Promise<boolean> {
  const { cursor } = modelPlan;
  const page = await readPage(
    context.server.db,
    machinesOfModel(modelPlan),
    cursor ? [cursor] : undefined,
  );
  const batch = await Promise.all(
    page.map(({ id }) => loadBatchMachine(context, modelPlan, id)),
  );
  let { machineCount } = modelPlan;
  for (const machine of compact(batch)) {
    if (await applyToMachine(context, modelPlan, machine)) {
      machineCount += 1;
    }
  }
  const lastOfFullPage = page[ROLLOUT_BATCH_SIZE - 1];
  const progress: Partial<ModelPlan> = lastOfFullPage
    ? { cursor: lastOfFullPage.id }
    : { cursor: null, status: 'applied', resumeAt: null };
  context.work.put(modelPlans, { ...modelPlan, ...progress, machineCount });
  return lastOfFullPage !== undefined;
}

async function deleteBatch(
  context: Context,
  modelPlan: ModelPlan,
): Promise<boolean> {
  const { work } = context;
  const copies = await work.query(
    copiesOfModelPlan({ modelPlanId: modelPlan.id }),
  );
  const batch = await Promise.all(
    copies.map(({ machineId }) =>
      loadBatchMachine(context, modelPlan, machineId),
    ),
  );
  for (const [index, copy] of copies.entries()) {
    const machine = batch[index];
    if (machine) {
      await deletePlan(context, machine, copy);
    }
  }
  const hasMore = copies.length === ROLLOUT_BATCH_SIZE;
  if (hasMore) {
    work.put(modelPlans, modelPlan);
  } else {
    work.remove(modelPlans, modelPlan.id);
  }
  return hasMore;
}

/** Processes the next batch and stores `modelPlan` with its progress. Returns whether batches remain. */
export function runRolloutBatch(
  context: Context,
  modelPlan: ModelPlan,
): Promise<boolean> {
  const runBatch = modelPlan.status === 'deleting' ? deleteBatch : applyBatch;
  return runBatch(context, { ...modelPlan, claimCount: 0 });
}

const continueCommand = defineCommand({
  type: 'maintenance.continueRollout',
  roles: ['system'],
  payload: z.object({ modelPlanId: idSchema }),
  result: z.object({ hasMore: z.boolean() }),
});

const continueHandler = handle(continueCommand, {
  async apply(context, { modelPlanId }) {
    const modelPlan = await context.work.get(modelPlans, modelPlanId);
    if (!modelPlan || modelPlan.resumeAt === null) {
      return { hasMore: false };
    }
    const leased = { ...modelPlan, resumeAt: context.now + LEASE_MS };
    return { hasMore: await runRolloutBatch(context, leased) };
  },
});

/** Takes the lease, or interrupts the rollout after MAX_LOST_JOBS claims without a batch. */
const claimRollout = (server: Server, modelPlanId: string): Promise<boolean> =>
  atomically(server.db, async work => {
    const modelPlan = await work.get(modelPlans, modelPlanId);
    const now = server.now();
    if (!modelPlan?.resumeAt || modelPlan.resumeAt > now) {
      return false;
    }
    const { claimCount = 0 } = modelPlan;
    const mayContinue = claimCount < MAX_LOST_JOBS;
    const changes: Partial<ModelPlan> = mayContinue
      ? { claimCount: claimCount + 1, resumeAt: now + LEASE_MS }
      : { status: 'interrupted', resumeAt: null };
    work.put(modelPlans, { ...modelPlan, ...changes });
    return mayContinue;
  });

async function continueRollout(
  server: Server,
  { id: modelPlanId, orgId }: ModelPlan,
  deadline: number,
): Promise<void> {
  let hasMore =
    server.now() < deadline && (await claimRollout(server, modelPlanId));
  while (hasMore && server.now() < deadline) {
    ({ hasMore } = await perform(
      server,
      continueHandler,
      createPlannerSender(orgId),
      {
        id: null,
        payload: { modelPlanId },
      },
    ));
  }
}

export function sweepRollouts(server: Server): Promise<void> {
  const deadline = server.now() + MAX_RUN_MS;
  return forEachDue(server, modelPlansByResumeTime, modelPlan =>
    continueRollout(server, modelPlan, deadline),
  );
}
