import { uniq } from 'es-toolkit';
import { isStaff } from '@models/accounts/Access';
import { UNBOUNDED_RANGE } from '@models/history/DateRange';
import {
  buildDueQuery,
  machinesWithIds,
} from '@models/workOrders/WorkOrderQueries';
import { useList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

/** Caches a technician's next work orders with their machines. `count` must not exceed MAX_IN_VALUES. */
export function useAssignedWorkPrefetch(count: number): void {
  const member = useMember();
  const { id: assigneeId, orgId } = member;
  const query = buildDueQuery({ orgId, assigneeId }, UNBOUNDED_RANGE);
  const { items, phase } = useList(
    isStaff(member) ? { ...query, pageSize: count } : null,
  );
  const machineIds = uniq(
    items.slice(0, count).map(({ machineId }) => machineId),
  ).sort();
  const hasMachines = phase === 'ready' && machineIds.length > 0;
  useList(hasMachines ? machinesWithIds({ orgId, id: machineIds }) : null);
}
