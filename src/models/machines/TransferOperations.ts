import { z } from 'zod';
import { idSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';

export type TransferRefusal =
  | 'machineHasOpenTicket'
  | 'claimPending'
  | 'previousCustomer'
  | 'transferDateInFuture';

/** `takeBack` leaves the machine without a customer. `correction` keeps its site and plan. */
export const TRANSFER_REASONS = ['resale', 'takeBack', 'correction'] as const;
export type TransferReason = (typeof TRANSFER_REASONS)[number];

export const transferMachine = defineCommand({
  type: 'machine.transfer',
  roles: ['admin'],
  payload: z
    .object({
      machineId: idSchema,
      reason: z.enum(TRANSFER_REASONS),
      /** The customer that the admin saw. The command is refused if it has changed since. */
      fromCustomerId: idSchema,
      toCustomerId: idSchema.nullable().default(null),
      /** Recorded in the history. Access changes with the commit, whatever the date. */
      transferDate: z.iso.date(),
    })
    .overwrite(transfer =>
      transfer.reason === 'takeBack'
        ? { ...transfer, toCustomerId: null }
        : transfer,
    )
    .refine(({ reason, toCustomerId }) => reason !== 'resale' || toCustomerId, {
      path: ['toCustomerId'],
      message: 'required',
    })
    .refine(
      ({ fromCustomerId, toCustomerId }) => fromCustomerId !== toCustomerId,
      {
        path: ['toCustomerId'],
        message: 'sameCustomer',
      },
    ),
  result: z.null(),
});
