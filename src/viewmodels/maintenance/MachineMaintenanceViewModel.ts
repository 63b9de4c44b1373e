import { sortBy } from 'es-toolkit';
import { isStaff, scopeOf } from '@models/accounts/Access';
import type { RefusalCode } from '@models/common/Refusal';
import { IN_SERVICE, type Machine } from '@models/machines/Machine';
import {
  type MaintenancePlan,
  plansOfMachine,
} from '@models/maintenance/MaintenancePlan';
import {
  CLOSED_STATUSES,
  OPEN_STATUSES,
  type WorkOrder,
} from '@models/workOrders/WorkOrder';
import {
  workOrdersByCompletion,
  workOrdersByDueDate,
} from '@models/workOrders/WorkOrderQueries';
import { useNavigator } from '@navigation/hooks';
import {
  concatLists,
  type LiveList,
  useList,
} from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { useModuleBarrier } from '@viewmodels/machines/MachineViewModel';

/** Open work orders by due date, then closed ones. */
export function useMachineWorkOrders(machine: Machine): {
  barrier: RefusalCode | null;
  list: LiveList<WorkOrder>;
} {
  const barrier = useModuleBarrier(machine, 'maintenance');
  const filters = { ...scopeOf(useMember()), machineId: machine.id };
  const open = useList(
    barrier ? null : workOrdersByDueDate({ ...filters, status: OPEN_STATUSES }),
  );
  const closed = useList(
    barrier
      ? null
      : workOrdersByCompletion({ ...filters, status: CLOSED_STATUSES }),
  );
  return { barrier, list: concatLists(open, closed) };
}

export function useMachinePlans({ id: machineId, state }: Machine): {
  plans: MaintenancePlan[];
  canEnterHours: boolean;
  canPlan: boolean;
  addPlan(): void;
  addWorkOrder(): void;
} {
  const { navigate } = useNavigator();
  const member = useMember();
  const { items } = useList(plansOfMachine({ ...scopeOf(member), machineId }));
  const isInService = IN_SERVICE.includes(state);
  return {
    plans: sortBy(items, ['title']),
    canEnterHours: isInService,
    canPlan: isInService && isStaff(member),
    addPlan: () => navigate('MaintenancePlanForm', { machineId }),
    addWorkOrder: () => navigate('WorkOrderForm', { machineId }),
  };
}
