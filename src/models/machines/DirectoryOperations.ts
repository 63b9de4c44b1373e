import { z } from 'zod';
import { STAFF_ROLES } from '@models/accounts/User';
import { idSchema, lineSchema, nameSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';

export type DirectoryRefusal =
  | 'nameTaken'
  | 'modelInUse'
  | 'customerInUse'
  | 'deletionDuringImport';

const oneRecord = z.object({ id: idSchema });

export const renameMachineModel = defineCommand({
  type: 'model.rename',
  roles: STAFF_ROLES,
  payload: oneRecord.extend({ name: nameSchema }),
  result: z.null(),
});

export const editCustomer = defineCommand({
  type: 'customer.edit',
  roles: STAFF_ROLES,
  payload: oneRecord.extend({
    name: nameSchema,
    /** Empty removes it. */
    erpRef: lineSchema(120),
  }),
  result: z.null(),
});

const deleteUnused = {
  roles: ['admin'],
  payload: oneRecord,
  result: z.null(),
} as const;

export const deleteMachineModel = defineCommand({
  type: 'model.delete',
  ...deleteUnused,
});
export const deleteCustomer = defineCommand({
  type: 'customer.delete',
  ...deleteUnused,
});
