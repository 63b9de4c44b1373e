import { z } from 'zod';
import { ROLES, STAFF_ROLES } from '@models/accounts/User';
import { idSchema, lineSchema } from '@models/common/Fields';
import { defineCommand, defineRequest } from '@models/common/Operation';
import {
  normalizePrice,
  onHandSchema,
  PART_LIMITS,
  partFields,
  partNumberSchema,
  partOfferSchema,
} from './Part';

export type PartRefusal =
  | 'duplicatePartNumber'
  | 'unknownPartNumber'
  | 'stockTooLarge'
  | 'tooManyOrdersAffected';

const onePart = z.object({ partId: idSchema });
const noteSchema = lineSchema(200).default('');

export const addPart = defineCommand({
  type: 'part.add',
  roles: STAFF_ROLES,
  payload: z
    .object({ ...partFields, onHand: onHandSchema.default(0) })
    .transform(normalizePrice),
  result: onePart,
});

export const editPart = defineCommand({
  type: 'part.edit',
  roles: STAFF_ROLES,
  payload: onePart.extend(partFields).transform(normalizePrice),
  result: onePart,
});

export const restockPart = defineCommand({
  type: 'part.restock',
  roles: STAFF_ROLES,
  payload: onePart.extend({ quantity: onHandSchema.min(1), note: noteSchema }),
  result: z.null(),
});

/** `quantity` is everything on the shelf, reserved parts included. */
export const countPart = defineCommand({
  type: 'part.count',
  roles: STAFF_ROLES,
  payload: onePart.extend({ quantity: onHandSchema, note: noteSchema }),
  result: z.null(),
});

/** Requires the parts module on the machine. Unknown ids are left out of the result. */
export const getPartOffers = defineRequest({
  type: 'part.getOffers',
  roles: ROLES,
  module: 'parts',
  payload: z.object({
    machineId: idSchema,
    partIds: z.array(idSchema).max(PART_LIMITS.batchSize),
  }),
  result: z.array(partOfferSchema),
});

/** Matches the whole number only, and is rate-limited, so that a customer cannot list the price book. */
export const findPartOffer = defineRequest({
  type: 'part.findOffer',
  roles: ROLES,
  module: 'parts',
  perMinute: 30,
  payload: z.object({ machineId: idSchema, number: partNumberSchema }),
  result: partOfferSchema.nullable(),
});
