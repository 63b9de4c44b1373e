import { z } from 'zod';
import { ROLES, STAFF_ROLES } from '@models/accounts/User';
import { idSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import { calendarDateSchema } from './CalendarDate';
import { MAX_OPERATING_HOURS } from './HourMeter';
import { planTemplateSchema } from './MaintenancePlan';
import type { Intervals } from './NextDue';

export type MaintenanceRefusal =
  | 'dateInFuture'
  | 'tooManyMaintenancePlans'
  | 'hoursOutOfSequence';

export const operatingHoursSchema = z.int().min(0).max(MAX_OPERATING_HOURS);

export const requireInterval = z.refine<Intervals>(
  ({ intervalDays, intervalHours }) =>
    intervalDays !== null || intervalHours !== null,
  { error: 'intervalRequired', path: ['intervalDays'] },
);

const planPayloadSchema = planTemplateSchema.extend({
  /** The caller's calendar date. A plan that was never done counts from it. */
  today: calendarDateSchema,
});

export const saveMaintenancePlan = defineCommand({
  type: 'maintenance.savePlan',
  roles: STAFF_ROLES,
  module: 'maintenance',
  payload: planPayloadSchema
    .extend({
      /** Null creates a plan. */
      planId: idSchema.nullable().default(null),
      machineId: idSchema,
      /** Null keeps the stored service, so that an edit cannot undo a concurrent sign-off. */
      lastDone: z
        .object({
          date: calendarDateSchema,
          hours: operatingHoursSchema.nullable().default(null),
        })
        .nullable()
        .default(null),
    })
    .check(requireInterval),
  result: z.object({ planId: idSchema }),
});

export const deleteMaintenancePlan = defineCommand({
  type: 'maintenance.deletePlan',
  roles: STAFF_ROLES,
  module: 'maintenance',
  payload: z.object({ planId: idSchema, machineId: idSchema }),
  result: z.null(),
});

/** Starts the rollout. Saving again also covers machines that were added since. */
export const saveModelPlan = defineCommand({
  type: 'maintenance.saveModelPlan',
  roles: ['admin'],
  module: 'maintenance',
  perMinute: 30,
  payload: planPayloadSchema
    .extend({
      /** Null creates a model plan. */
      modelPlanId: idSchema.nullable().default(null),
      modelId: idSchema,
      lastDoneDate: calendarDateSchema.nullable().default(null),
    })
    .check(requireInterval),
  result: z.object({ modelPlanId: idSchema }),
});

export const deleteModelPlan = defineCommand({
  type: 'maintenance.deleteModelPlan',
  roles: ['admin'],
  module: 'maintenance',
  payload: z.object({ modelPlanId: idSchema }),
  result: z.null(),
});

export const recordOperatingHours = defineCommand({
  type: 'maintenance.recordHours',
  roles: ROLES,
  module: 'maintenance',
  payload: z.object({
    machineId: idSchema,
    hours: operatingHoursSchema,
    readAt: z.int().nonnegative(),
    meterReplaced: z.boolean().default(false),
  }),
  result: z.null(),
});
