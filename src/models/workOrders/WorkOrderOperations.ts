import { z } from 'zod';
import { ROLES, STAFF_ROLES } from '@models/accounts/User';
import { idSchema, lineSchema } from '@models/common/Fields';
import { LANGUAGES } from '@models/common/Language';
import { defineCommand, defineRequest } from '@models/common/Operation';
import { calendarDateSchema } from '@models/maintenance/CalendarDate';
import type { StoredFile } from '@models/media/StoredFile';
import { checklistSchema } from './Checklist';
import {
  WORK_ORDER_LIMITS,
  WORK_ORDER_TYPES,
  type WorkOrder,
  workOrderTitleSchema,
} from './WorkOrder';

export type WorkOrderRefusal =
  | 'workOrderDone'
  | 'workOrderNotDone'
  | 'workOrderCancelled'
  | 'uncheckedReasonRequired'
  | 'tooManyWorkOrderParts'
  | 'tooManyWorkOrderFiles';

const staffCommand = { roles: STAFF_ROLES, module: 'maintenance' } as const;

const referenceSchema = z.object({
  workOrderId: idSchema,
  machineId: idSchema,
});
export type WorkOrderReference = z.output<typeof referenceSchema>;

export const getReference = ({
  id,
  machineId,
}: WorkOrder): WorkOrderReference => ({
  workOrderId: id,
  machineId,
});

export const workOrderTextSchema = z
  .string()
  .trim()
  .max(WORK_ORDER_LIMITS.textLength);

export const addWorkOrder = defineCommand({
  ...staffCommand,
  type: 'workOrder.add',
  payload: z.object({
    machineId: idSchema,
    ticketId: idSchema.nullable().default(null),
    title: workOrderTitleSchema,
    type: z.enum(WORK_ORDER_TYPES),
    dueDate: calendarDateSchema,
    assigneeId: idSchema.nullable().default(null),
    checklist: checklistSchema.default([]),
  }),
  result: z.object({ workOrderId: idSchema }),
});

export const assignWorkOrder = defineCommand({
  ...staffCommand,
  type: 'workOrder.assign',
  payload: referenceSchema.extend({ assigneeId: idSchema.nullable() }),
  result: z.null(),
});

export const rescheduleWorkOrder = defineCommand({
  ...staffCommand,
  type: 'workOrder.reschedule',
  payload: referenceSchema.extend({ dueDate: calendarDateSchema }),
  result: z.null(),
});

/** The intervals of its plan restart on `today`. */
export const cancelWorkOrder = defineCommand({
  ...staffCommand,
  type: 'workOrder.cancel',
  payload: referenceSchema.extend({
    reason: workOrderTextSchema.min(1),
    today: calendarDateSchema,
  }),
  result: z.null(),
});

/** Reverses a cancellation, so that work which was recorded offline can still be sent. */
export const reopenWorkOrder = defineCommand({
  ...staffCommand,
  type: 'workOrder.reopen',
  payload: referenceSchema,
  result: z.null(),
});

/** Each change sets a value, so applying it twice gives the same work order. */
const fieldChangeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('start') }),
  z.object({
    kind: z.literal('setChecked'),
    index: z.int().nonnegative(),
    checked: z.boolean(),
  }),
  z.object({
    kind: z.literal('setMinutes'),
    minutes: z.int().min(0).max(WORK_ORDER_LIMITS.minutes),
  }),
  z.object({
    kind: z.literal('setPart'),
    /** Quantity 0 removes the part. The server replaces `number` and `name` with the stored part's. */
    part: z.object({
      partId: idSchema,
      number: lineSchema(500),
      name: lineSchema(500),
      quantity: z.int().min(0).max(WORK_ORDER_LIMITS.partQuantity),
    }),
  }),
  z.object({ kind: z.literal('addFile'), key: idSchema }),
  z.object({ kind: z.literal('removeFile'), key: idSchema }),
]);
export type FieldChange = z.output<typeof fieldChangeSchema>;

export const recordFieldWork = defineCommand({
  ...staffCommand,
  type: 'workOrder.record',
  payload: referenceSchema.extend({ change: fieldChangeSchema }),
  result: z.null(),
});

export const signOffSchema = z.object({
  doneDate: calendarDateSchema,
  /** When the technician signed, which may be long before the server receives it. */
  signedAt: z.int().nonnegative(),
  uncheckedReason: workOrderTextSchema.default(''),
  notes: workOrderTextSchema.default(''),
});
export type SignOff = z.output<typeof signOffSchema>;

export const completeWorkOrder = defineCommand({
  ...staffCommand,
  type: 'workOrder.complete',
  payload: referenceSchema.extend(signOffSchema.shape),
  result: z.null(),
});

export const createServiceReport = defineRequest({
  type: 'workOrder.createReport',
  roles: ROLES,
  module: 'maintenance',
  perMinute: 10,
  payload: referenceSchema.extend({ language: z.enum(LANGUAGES) }),
  result: z.custom<StoredFile>(),
});

/** A customer cannot query across machines, because the rules check each machine's service plan. */
export const listCustomerDueWork = defineRequest({
  type: 'workOrder.listDue',
  roles: ['customer'],
  module: 'maintenance',
  perMinute: 60,
  payload: z.object({ today: calendarDateSchema }),
  result: z.custom<WorkOrder[]>(),
});
