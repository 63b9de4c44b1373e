import { type Machine, machines } from '@models/machines/Machine';
import { type WorkOrder, workOrders } from '@models/workOrders/WorkOrder';
import { useNavigator, useParams } from '@navigation/hooks';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import { useOrganization } from '@viewmodels/common/SessionViewModel';

export interface WorkOrderPage {
  workOrder: LiveRecord<WorkOrder>;
  machine: Machine | null;
  /** Each is null where the work order has no such record, or its module is off. */
  links: Record<'alarm' | 'ticket' | 'machine', (() => void) | null>;
  goBack(): void;
}

export function useWorkOrderPage(): WorkOrderPage {
  const { navigate, goBack } = useNavigator();
  const workOrder = useRecord(workOrders, useParams<'WorkOrder'>().workOrderId);
  const { machineId, alarmId, ticketId } = workOrder.record ?? {};
  const hasIot = useOrganization()?.enabledModules.includes('iot');
  return {
    workOrder,
    machine: useRecord(machines, machineId).record,
    links: {
      alarm:
        alarmId && hasIot
          ? () => navigate('Alarm', { alarmId }, { pop: true })
          : null,
      ticket: ticketId ? () => navigate('Ticket', { ticketId }) : null,
      machine: machineId ? () => navigate('Machine', { machineId }) : null,
    },
    goBack,
  };
}
