import { isStaff, scopeOf } from '@models/accounts/Access';
import { IN_SERVICE } from '@models/machines/Machine';
import { machinesBySerial } from '@models/machines/MachineQueries';
import { useList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

const PREFETCH_LIMIT = 500;

/**
 * Caches a customer's machines, so that a plate first scanned offline still leads to a ticket.
 * Staff are excluded: reading a whole fleet at each start would be too costly.
 */
export function useMachinePrefetch(): void {
  const member = useMember();
  const query = machinesBySerial({ ...scopeOf(member), state: IN_SERVICE });
  useList(isStaff(member) ? null : { ...query, pageSize: PREFETCH_LIMIT });
}
