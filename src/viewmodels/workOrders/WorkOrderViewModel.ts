import { type Machine, machines } from '@models/machines/Machine';
import {
  type MaintenancePlan,
  maintenancePlans,
} from '@models/maintenance/MaintenancePlan';
import { alarms } from '@models/telemetry/Alarm';
import { tickets } from '@models/tickets/Ticket';
import { type WorkOrder, workOrders } from '@models/workOrders/WorkOrder';
import { useNavigator, useParams } from '@navigation/hooks';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import { useOrganization } from '@viewmodels/common/SessionViewModel';
import { useQueuedChanges } from './FieldWorkViewModel';

export interface WorkOrderPage {
  /** With this device's queued changes applied. */
  workOrder: LiveRecord<WorkOrder>;
  machine: Machine | null;
  goBack(): void;
}

export type WorkOrderLink = 'plan' | 'alarm' | 'ticket' | 'machine';

export function useWorkOrderPage(): WorkOrderPage {
  const { record: stored, ...load } = useRecord(
    workOrders,
    useParams<'WorkOrder'>().workOrderId,
  );
  const applyQueuedChanges = useQueuedChanges();
  return {
    workOrder: { ...load, record: stored && applyQueuedChanges(stored) },
    machine: useRecord(machines, stored?.machineId).record,
    goBack: useNavigator().goBack,
  };
}

export const useWorkOrderPlan = ({
  planId,
}: WorkOrder): MaintenancePlan | null =>
  useRecord(maintenancePlans, planId).record;

/** Each is null where there is no such record, or the member cannot read it, as after a resale. */
export function useWorkOrderLinks(
  workOrder: WorkOrder,
): Record<WorkOrderLink, (() => void) | null> {
  const { navigate } = useNavigator();
  const plan = useWorkOrderPlan(workOrder);
  const alarm = useRecord(alarms, workOrder.alarmId).record;
  const ticket = useRecord(tickets, workOrder.ticketId).record;
  return {
    plan:
      plan &&
      (() => navigate('MaintenancePlan', { planId: plan.id }, { pop: true })),
    alarm:
      alarm && (() => navigate('Alarm', { alarmId: alarm.id }, { pop: true })),
    ticket: ticket && (() => navigate('Ticket', { ticketId: ticket.id })),
    machine: () =>
      navigate('Machine', {
        machineId: workOrder.machineId,
        tab: 'maintenance',
      }),
  };
}

export function useWorkOrderNavigation({
  id: workOrderId,
  machineId,
}: WorkOrder): {
  openScreen(
    name:
      | 'WorkOrder'
      | 'WorkOrderChecklist'
      | 'WorkOrderParts'
      | 'WorkOrderPhotos',
  ): void;
  /** Null while the parts module is off. */
  orderParts: (() => void) | null;
} {
  const { navigate } = useNavigator();
  const hasParts = useOrganization()?.enabledModules.includes('parts');
  return {
    openScreen: name => navigate(name, { workOrderId }),
    orderParts: hasParts
      ? () => navigate('Cart', { machineId, workOrderId })
      : null,
  };
}
