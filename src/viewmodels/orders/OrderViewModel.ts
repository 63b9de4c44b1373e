import { isStaff, scopeOf } from '@models/accounts/Access';
import type { InputOf } from '@models/common/Operation';
import { mapRuns } from '@models/decisionMaps/MapRun';
import type { HistoryEvent } from '@models/history/HistoryEvent';
import { eventsNewestFirst } from '@models/history/HistoryQueries';
import { machines } from '@models/machines/Machine';
import {
  listNextStatuses,
  type Order,
  orders,
  type OrderSource,
  type TargetStatus,
} from '@models/orders/Order';
import { updateOrder } from '@models/orders/OrderOperations';
import { ticketLabel, tickets } from '@models/tickets/Ticket';
import {
  formatWorkOrderNumber,
  workOrders,
} from '@models/workOrders/WorkOrder';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import {
  type LiveList,
  type LiveRecord,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export interface OrderPage {
  order: LiveRecord<Order>;
  events: LiveList<HistoryEvent>;
  nextStatuses: readonly TargetStatus[];
  statusChange: Confirmation<InputOf<typeof updateOrder>>;
  /** Undefined for a customer. */
  openPart: ((partId: string) => void) | undefined;
  /** Null once the machine belongs to another customer. */
  openMachine: (() => void) | null;
  goBack(): void;
}

export function useOrderPage(): OrderPage {
  const { navigate, goBack } = useNavigator();
  const member = useMember();
  const { orderId } = useParams<'Order'>();
  const order = useRecord(orders, orderId);
  const machine = useRecord(machines, order.record?.machineId).record;
  return {
    order,
    events: useList(eventsNewestFirst({ ...scopeOf(member), refId: orderId })),
    nextStatuses: order.record ? listNextStatuses(member, order.record) : [],
    statusChange: useConfirmation(updateOrder),
    openPart: isStaff(member)
      ? partId => navigate('Part', { partId })
      : undefined,
    openMachine:
      machine && (() => navigate('Machine', { machineId: machine.id })),
    goBack,
  };
}

export interface SourceLink {
  field: keyof OrderSource;
  /** The record's number and title. Undefined, like `open`, if the member cannot read it. */
  summary?: string;
  open?(): void;
}

export function useSourceLinks(source: OrderSource): SourceLink[] {
  const { navigate } = useNavigator();
  const ticket = useRecord(tickets, source.ticketId).record;
  const workOrder = useRecord(workOrders, source.workOrderId).record;
  const mapRun = useRecord(mapRuns, source.mapRunId).record;
  const links: SourceLink[] = [
    {
      field: 'ticketId',
      ...(ticket && {
        summary: `${ticketLabel(ticket)} ${ticket.title}`,
        open: () => navigate('Ticket', { ticketId: ticket.id }),
      }),
    },
    {
      field: 'workOrderId',
      ...(workOrder && {
        summary: `${formatWorkOrderNumber(workOrder.number)} ${
          workOrder.title
        }`,
        open: () => navigate('WorkOrder', { workOrderId: workOrder.id }),
      }),
    },
    {
      field: 'mapRunId',
      ...(mapRun && { open: () => navigate('MapRun', { runId: mapRun.id }) }),
    },
  ];
  return links.filter(({ field }) => source[field] !== null);
}
