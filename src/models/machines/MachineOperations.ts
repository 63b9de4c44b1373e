import { z } from 'zod';
import { type Member, STAFF_ROLES } from '@models/accounts/User';
import { idSchema, lineSchema, nameSchema } from '@models/common/Fields';
import { defineCommand, mayRun } from '@models/common/Operation';
import type { DirectoryRefusal } from './DirectoryOperations';
import { serialSchema } from './Machine';
import { positionSchema } from './Position';
import type { TransferRefusal } from './TransferOperations';

export type MachineRefusal =
  | 'duplicateSerial'
  | 'ownerIsFixed'
  | 'machineArchived'
  | 'claimDecided'
  | DirectoryRefusal
  | TransferRefusal;

export const machineFieldsSchema = z.object({
  serial: serialSchema,
  modelId: idSchema,
  customerId: idSchema.nullable().default(null),
  installDate: z.iso.date().nullable().default(null),
  site: lineSchema(200).default(''),
});

/** In an edit, an absent `position` keeps the stored one and null removes it. */
export const machineFormSchema = machineFieldsSchema.extend({
  position: positionSchema.nullable().optional(),
});
export type MachineFormFields = z.output<typeof machineFormSchema>;

const oneMachine = z.object({ machineId: idSchema });

export const addMachine = defineCommand({
  type: 'machine.add',
  roles: ['admin'],
  payload: machineFormSchema,
  result: oneMachine,
});

/** A customer's registration. `machineId` is null where the serial is not theirs to claim. */
export const claimMachine = defineCommand({
  type: 'machine.claim',
  roles: ['customer'],
  perMinute: 20,
  payload: machineFormSchema.omit({ customerId: true }),
  result: z.object({ machineId: idSchema.nullable() }),
});

export const mayRegisterMachine = (member: Member): boolean =>
  mayRun(member, addMachine) || mayRun(member, claimMachine);

export const decideClaim = defineCommand({
  type: 'machine.decideClaim',
  roles: STAFF_ROLES,
  payload: oneMachine.extend({ confirmed: z.boolean() }),
  result: z.null(),
});

export const editMachine = defineCommand({
  type: 'machine.edit',
  roles: STAFF_ROLES,
  payload: machineFormSchema.extend(oneMachine.shape),
  result: z.null(),
});

export const deleteMachine = defineCommand({
  type: 'machine.delete',
  roles: ['admin'],
  payload: oneMachine,
  result: z.object({ archived: z.boolean() }),
});

export const restoreMachine = defineCommand({
  type: 'machine.restore',
  roles: ['admin'],
  payload: oneMachine,
  result: z.null(),
});

/** Adding a name that exists gives the existing record. */
const addByName = {
  roles: STAFF_ROLES,
  payload: z.object({ name: nameSchema }),
  result: z.object({ id: idSchema }),
};

export const addMachineModel = defineCommand({
  type: 'model.add',
  ...addByName,
});
export const addCustomer = defineCommand({
  type: 'customer.add',
  ...addByName,
});
