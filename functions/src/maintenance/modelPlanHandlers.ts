import { randomUUID } from 'node:crypto';
import { Refusal } from '@models/common/Refusal';
import { machineModels } from '@models/machines/MachineModel';
import {
  deleteModelPlan,
  saveModelPlan,
} from '@models/maintenance/MaintenanceOperations';
import {
  modelPlans,
  modelPlansInOrganization,
  PLAN_LIMITS,
} from '@models/maintenance/MaintenancePlan';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { requireNotFuture } from './planSchedule';
import { runRolloutBatch } from './rollout';

async function requireEditable(
  context: Context,
  modelPlanId: string,
  modelId: string,
): Promise<void> {
  const stored = await loadInOrganization(context, modelPlans, modelPlanId);
  if (stored.modelId !== modelId || stored.status === 'deleting') {
    throw new Refusal('notFound');
  }
}

async function enforceModelLimit(
  context: Context,
  modelId: string,
): Promise<void> {
  const { orgId } = context.caller;
  const existing = await context.work.query(
    modelPlansInOrganization({ orgId, modelId }),
  );
  const limit = PLAN_LIMITS.plansPerModel;
  if (existing.length >= limit) {
    throw new Refusal('tooManyMaintenancePlans', { limit });
  }
}

// Both commands run the first batch themselves, and the sweep runs the rest.
export const modelPlanHandlers = [
  handle(saveModelPlan, {
    async apply(context, { modelPlanId, today, ...fields }) {
      requireNotFuture(context, today, fields.lastDoneDate);
      if (modelPlanId) {
        await requireEditable(context, modelPlanId, fields.modelId);
      } else {
        // Unlike `addReference`, this conflicts with a machine that is added meanwhile, which the rollout would miss.
        const model = await loadInOrganization(
          context,
          machineModels,
          fields.modelId,
        );
        context.work.put(machineModels, {
          ...model,
          referenceToken: randomUUID(),
        });
        await enforceModelLimit(context, fields.modelId);
      }
      const id = modelPlanId ?? randomUUID();
      await runRolloutBatch(context, {
        ...fields,
        id,
        orgId: context.caller.orgId,
        status: 'applying',
        startDate: fields.lastDoneDate ?? today,
        cursor: null,
        machineCount: 0,
        resumeAt: context.now,
      });
      return { modelPlanId: id };
    },
  }),

  handle(deleteModelPlan, {
    async apply(context, { modelPlanId }) {
      await runRolloutBatch(context, {
        ...(await loadInOrganization(context, modelPlans, modelPlanId)),
        status: 'deleting',
        resumeAt: context.now,
      });
      return null;
    },
  }),
];
