import { IN_SERVICE, machines } from '@models/machines/Machine';
import type { Order } from '@models/orders/Order';
import { moduleBarrier } from '@models/plans/Entitlement';
import type { Ticket } from '@models/tickets/Ticket';
import { useNavigator } from '@navigation/hooks';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';
import { useLinkedOrders } from './OrdersViewModel';

interface TicketOrders {
  orders: Order[];
  openOrder(orderId: string): void;
  /** Null if the member cannot order for the machine, or the ticket is closed. */
  openCart: (() => void) | null;
}

export function useTicketOrders({
  id: ticketId,
  machineId,
  status,
}: Ticket): TicketOrders {
  const { navigate } = useNavigator();
  const member = useMember();
  const organization = useOrganization();
  const machine = useRecord(machines, machineId).record;
  const canOrder =
    status !== 'closed' &&
    organization &&
    machine &&
    IN_SERVICE.includes(machine.state) &&
    !moduleBarrier(member, organization, machine, 'parts');
  return {
    orders: useLinkedOrders({ ticketId }),
    openOrder: orderId => navigate('Order', { orderId }),
    openCart: canOrder ? () => navigate('Cart', { machineId, ticketId }) : null,
  };
}
