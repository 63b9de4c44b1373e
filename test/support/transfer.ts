import type { InputOf } from '@models/common/Operation';
import { transferMachine } from '@models/machines/TransferOperations';
import { restampRecords } from '@server/machines/transfer/restamp';
import type { Workshop } from './workshop';

type TransferFields = Partial<InputOf<typeof transferMachine>> & {
  at?: number;
};

/** By default, sells SN-001 from North Plant to South Plant. It does not wait for the restamp effect. */
export const sendTransfer = (
  { admin, machineId, customerId, other }: Workshop,
  { at, ...fields }: TransferFields = {},
) =>
  admin.run(
    transferMachine,
    {
      machineId,
      reason: 'resale',
      fromCustomerId: customerId,
      toCustomerId: other.customerId,
      transferDate: '2026-01-02',
      ...fields,
    },
    { at },
  );

/** Like `sendTransfer`, and returns once the following records are restamped. */
export async function completeTransfer(
  workshop: Workshop,
  fields: TransferFields = {},
) {
  await sendTransfer(workshop, fields);
  await restampRecords(workshop.server, {
    kind: 'restamp',
    machineId: fields.machineId ?? workshop.machineId,
    fromCustomerId: fields.fromCustomerId ?? workshop.customerId,
  });
}
