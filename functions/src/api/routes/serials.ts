import { scopeOf } from '@models/accounts/Access';
import type { Machine } from '@models/machines/Machine';
import { machineWithSerial } from '@models/machines/MachineQueries';
import { ApiError } from '@server/api/errors';
import type { Context } from '@server/pipeline/context';

/** Another customer's serial is refused exactly like an unknown one. */
export async function loadMachineBySerial(
  { work, caller }: Context,
  serial: string,
): Promise<Machine> {
  const [machine] = await work.query(
    machineWithSerial(scopeOf(caller), serial),
  );
  if (!machine) {
    const detail = `No machine has the serial "${serial}".`;
    throw new ApiError(404, 'unknownSerial', detail);
  }
  return machine;
}
