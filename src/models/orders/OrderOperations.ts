import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { ROLES } from '@models/accounts/User';
import { idSchema, lineSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import { partFields } from '@models/parts/Part';
import { ORDER_LIMITS, TARGET_STATUSES } from './Order';

export type OrderRefusal =
  | 'priceChanged'
  | 'cartAlreadyOrdered'
  | 'invalidOrderSource'
  | 'wrongOrderStatus';

export const quantitySchema = z.int().min(1).max(ORDER_LIMITS.quantity);

export const erpRefSchema = lineSchema(120).min(1);

const sourceIdSchema = idSchema.nullable().default(null);

const orderLineSchema = z.object({
  partId: idSchema,
  quantity: quantitySchema,
  /** As shown to the user. The server only compares them with its own. */
  price: partFields.price,
  currency: partFields.currency,
});

export const submitOrder = defineCommand({
  type: 'order.submit',
  roles: ROLES,
  module: 'parts',
  payload: z.object({
    /** A cart becomes one order, however often it is submitted. */
    cartId: idSchema,
    machineId: idSchema,
    lines: z
      .array(orderLineSchema)
      .min(1)
      .max(ORDER_LIMITS.lineCount)
      .refine(
        lines => uniqBy(lines, line => line.partId).length === lines.length,
      ),
    deliverySite: z.string().trim().min(1).max(ORDER_LIMITS.deliverySiteLength),
    reference: lineSchema(ORDER_LIMITS.referenceLength).default(''),
    ticketId: sourceIdSchema,
    workOrderId: sourceIdSchema,
    mapRunId: sourceIdSchema,
  }),
  result: z.object({ orderId: idSchema }),
});

/** Setting a value that the order already has changes nothing. Only staff set `erpRef`. */
export const updateOrder = defineCommand({
  type: 'order.update',
  roles: ROLES,
  module: 'parts',
  payload: z.object({
    orderId: idSchema,
    status: z.enum(TARGET_STATUSES).optional(),
    erpRef: erpRefSchema.optional(),
  }),
  result: z.null(),
});
