import { maySee } from '@models/accounts/Access';
import { type Machine, machines } from '@models/machines/Machine';
import { ApiError } from '@server/api/errors';
import type { Context } from '@server/pipeline/context';
import { uniqueKeyId, uniqueKeys } from '@server/pipeline/uniqueKeys';

/** Another customer's serial is refused exactly like an unknown one. */
export async function loadMachineBySerial(
  { work, caller }: Context,
  serial: string,
): Promise<Machine> {
  const keyId = uniqueKeyId(caller.orgId, machines, serial);
  const holder = await work.get(uniqueKeys, keyId);
  const machine = holder && (await work.get(machines, holder.recordId));
  if (!machine || !maySee(caller, machine)) {
    const detail = `No machine has the serial "${serial}".`;
    throw new ApiError(404, 'unknownSerial', detail);
  }
  return machine;
}
