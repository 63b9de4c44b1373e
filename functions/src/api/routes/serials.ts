import { LRUCache } from 'lru-cache';
import { maySee } from '@models/accounts/Access';
import { type Machine, machines } from '@models/machines/Machine';
import { ApiError } from '@server/api/errors';
import type { Context } from '@server/pipeline/context';
import { uniqueKeyId, uniqueKeys } from '@server/pipeline/uniqueKeys';

/** Only a prefetch hint: the stored unique key decides which machine has the serial. */
const machineIdByUniqueKey = new LRUCache<string, string>({ max: 50_000 });

/** Another customer's serial is refused exactly like an unknown one. */
export async function loadMachineBySerial(
  { work, caller }: Context,
  serial: string,
): Promise<Machine> {
  const keyId = uniqueKeyId(caller.orgId, machines, serial);
  const likelyId = machineIdByUniqueKey.get(keyId);
  const [holder] = await Promise.all([
    work.get(uniqueKeys, keyId),
    likelyId && work.get(machines, likelyId),
  ]);
  const machine = holder && (await work.get(machines, holder.recordId));
  if (!machine || !maySee(caller, machine)) {
    const detail = `No machine has the serial "${serial}".`;
    throw new ApiError(404, 'unknownSerial', detail);
  }
  machineIdByUniqueKey.set(keyId, machine.id);
  return machine;
}
