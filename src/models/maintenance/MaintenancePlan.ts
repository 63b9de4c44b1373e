import { z } from 'zod';
import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import { checklistSchema } from '@models/workOrders/Checklist';
import {
  WORK_ORDER_TYPES,
  workOrderTitleSchema,
} from '@models/workOrders/WorkOrder';
import { MAX_INTERVAL_DAYS, type Schedule } from './NextDue';

export const PLAN_LIMITS = {
  intervalHours: 100_000,
  plansPerMachine: 50,
  plansPerModel: 20,
};

const createIntervalSchema = (max: number): z.ZodNullable<z.ZodInt> =>
  z.int().min(1, 'intervalNotPositive').max(max).nullable();

export const planTemplateSchema = z.object({
  title: workOrderTitleSchema,
  type: z.enum(WORK_ORDER_TYPES),
  intervalDays: createIntervalSchema(MAX_INTERVAL_DAYS),
  intervalHours: createIntervalSchema(PLAN_LIMITS.intervalHours),
  checklist: checklistSchema,
});

/** The fields that a model plan copies to each machine. */
export type PlanTemplate = z.output<typeof planTemplateSchema>;

export const pickTemplate = ({
  title,
  type,
  intervalDays,
  intervalHours,
  checklist,
}: PlanTemplate): PlanTemplate => ({
  title,
  type,
  intervalDays,
  intervalHours,
  checklist,
});

export interface MaintenancePlan extends PlanTemplate, Schedule {
  id: string;
  orgId: string;
  customerId: string | null;
  machineId: string;
  /** The model plan that it follows. Null once it has been edited for this machine. */
  modelPlanId: string | null;
  lastDoneDate: string | null;
  /** Its one open work order. Null while the machine is out of service. */
  workOrderId: string | null;
}

/** A plan for every machine of a model, and the progress of copying it to them. */
export interface ModelPlan extends PlanTemplate {
  id: string;
  orgId: string;
  modelId: string;
  /** Saving or deleting an `interrupted` plan starts its rollout again. */
  status: 'applying' | 'applied' | 'deleting' | 'interrupted';
  /** For machines that have no copy yet. */
  startDate: string;
  lastDoneDate: string | null;
  /** The id of the last machine visited. */
  cursor: string | null;
  machineCount: number;
  /** When the sweep continues the rollout. Null once it has ended. */
  resumeAt: number | null;
  /** How many sweeps have claimed the rollout since its last batch. */
  claimCount?: number;
}

export const maintenancePlans = defineCollection<MaintenancePlan>(
  'maintenancePlans',
  { unindexed: ['checklist', 'nextDue'] },
);

export const modelPlans = defineCollection<ModelPlan>('modelPlans');

/** One page holds all plans of a machine: its own and its model's. */
export const plansOfMachine = defineQuery(maintenancePlans, {
  where: ['orgId', 'customerId', 'machineId'],
  pageSize: 100,
});

export const maintenancePlansByTitle = defineQuery(maintenancePlans, {
  where: ['orgId'],
  orderBy: 'title',
});

export const modelPlansInOrganization = defineQuery(modelPlans, {
  where: ['orgId', 'modelId'],
  pageSize: 100,
});
