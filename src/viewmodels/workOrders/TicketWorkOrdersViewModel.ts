import { scopeOf } from '@models/accounts/Access';
import { machines } from '@models/machines/Machine';
import { moduleBarrier } from '@models/plans/Entitlement';
import type { Ticket } from '@models/tickets/Ticket';
import type { WorkOrder } from '@models/workOrders/WorkOrder';
import { workOrdersById } from '@models/workOrders/WorkOrderQueries';
import { useList, useRecord } from '@viewmodels/common/LiveViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';

export function useTicketWorkOrders({
  id: ticketId,
  machineId,
}: Ticket): WorkOrder[] {
  const member = useMember();
  const organization = useOrganization();
  const machine = useRecord(machines, machineId).record;
  const canRead =
    organization &&
    machine &&
    !moduleBarrier(member, organization, machine, 'maintenance');
  const query = workOrdersById({ ...scopeOf(member), machineId, ticketId });
  return useList(canRead ? query : null).items;
}
