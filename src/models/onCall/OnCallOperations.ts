import { z } from 'zod';
import { ROLES, STAFF_ROLES } from '@models/accounts/User';
import { idSchema } from '@models/common/Fields';
import { defineCommand, defineRequest } from '@models/common/Operation';
import {
  type Choices,
  listCalendarChoices,
} from '@models/plans/PlanOperations';
import { shiftScheduleSchema } from './ShiftSchedule';

export type OnCallRefusal = 'shiftInPast' | 'notOwnShift';

const rotaAccess = { roles: STAFF_ROLES, module: 'onCall' } as const;

export const addShifts = defineCommand({
  ...rotaAccess,
  type: 'onCall.addShifts',
  perMinute: 30,
  payload: z.object({ schedule: shiftScheduleSchema }),
  result: z.object({ shiftIds: z.array(idSchema) }),
});

/** Changes one occurrence. `schedule.recurrence` must be `none`. */
export const updateShift = defineCommand({
  ...rotaAccess,
  type: 'onCall.updateShift',
  payload: z.object({
    shiftId: idSchema,
    schedule: shiftScheduleSchema.refine(
      ({ recurrence }) => recurrence === 'none',
      { path: ['recurrence'] },
    ),
  }),
  result: z.null(),
});

export const deleteShift = defineCommand({
  ...rotaAccess,
  type: 'onCall.deleteShift',
  payload: z.object({
    shiftId: idSchema,
    /** Also deletes the same agent's later shifts in the series. */
    includeFollowing: z.boolean().default(false),
  }),
  result: z.null(),
});

export const listTimeZones = defineRequest({
  ...rotaAccess,
  type: 'onCall.listTimeZones',
  perMinute: 60,
  payload: listCalendarChoices.payload,
  result: z.custom<Choices>(),
});

const publishedShiftSchema = z.object({
  agentId: idSchema,
  agentName: z.string(),
  phone: z.string(),
  start: z.int(),
  end: z.int(),
});
export type PublishedShift = z.output<typeof publishedShiftSchema>;

/**
 * The shifts from now to the end of the lookahead. A customer needs the module on `machineId`,
 * or on any of their machines if `machineId` is null.
 */
export const getOnCallStatus = defineRequest({
  type: 'onCall.getStatus',
  roles: ROLES,
  module: 'onCall',
  perMinute: 120,
  payload: z.object({ machineId: idSchema.nullable().default(null) }),
  result: z.object({
    shifts: z.array(publishedShiftSchema),
    validUntil: z.int(),
  }),
});
