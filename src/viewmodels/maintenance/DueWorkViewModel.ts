import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { isStaff } from '@models/accounts/Access';
import { addDays } from '@models/maintenance/CalendarDate';
import type { WorkOrder } from '@models/workOrders/WorkOrder';
import { listCustomerDueWork } from '@models/workOrders/WorkOrderOperations';
import {
  buildDueQuery,
  DUE_SOON_DAYS,
  HOME_ROW_COUNT,
} from '@models/workOrders/WorkOrderQueries';
import { useNavigator } from '@navigation/hooks';
import { useOfflineCopy } from '@viewmodels/common/KeptViewModel';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useRequest } from '@viewmodels/common/RequestViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { useAssignedWorkPrefetch } from '@viewmodels/prefetch/AssignedWorkPrefetchViewModel';
import { useToday } from './TodayViewModel';

/** The planner caches more. Each costs up to two of Home's 100 reads. */
const PREFETCHED_WORK_ORDER_COUNT = 10;

function useCustomerDueWork(today: string): LiveList<WorkOrder> {
  const isFocused = useIsFocused();
  const isCustomer = !isStaff(useMember());
  const { result, phase, retry } = useRequest(
    listCustomerDueWork,
    isCustomer && isFocused ? { today } : null,
  );
  const [cached, setCached] = useOfflineCopy<WorkOrder[]>('dueWork');
  useEffect(() => {
    if (result) {
      setCached(result);
    }
  }, [result, setCached]);
  return { items: cached ?? [], phase, retry, hasMore: false, loadMore: retry };
}

export function useDueWork(): {
  list: LiveList<WorkOrder>;
  isVisible: boolean;
  openAll(): void;
} {
  const { navigate } = useNavigator();
  const member = useMember();
  const today = useToday();
  const query = buildDueQuery(
    { orgId: member.orgId },
    { from: null, to: addDays(today, DUE_SOON_DAYS) },
  );
  const staffWork = useList(
    isStaff(member) ? { ...query, pageSize: HOME_ROW_COUNT } : null,
  );
  const customerWork = useCustomerDueWork(today);
  const list = isStaff(member) ? staffWork : customerWork;
  useAssignedWorkPrefetch(PREFETCHED_WORK_ORDER_COUNT);
  return {
    list: { ...list, items: list.items.slice(0, HOME_ROW_COUNT) },
    isVisible: isStaff(member) || list.items.length > 0,
    openAll: () =>
      isStaff(member) ? navigate('Planner') : navigate('Machines'),
  };
}
