import { isStaff } from '@models/accounts/Access';
import { Refusal } from '@models/common/Refusal';
import { historyHeads } from '@models/history/HistoryEvent';
import {
  listNextStatuses,
  type Order,
  type OrderLine,
  orders,
  type TargetStatus,
} from '@models/orders/Order';
import { updateOrder } from '@models/orders/OrderOperations';
import { parts } from '@models/parts/Part';
import { idsWithRole, raiseAlert } from '@server/alerts/raiseAlert';
import { type Context, loadVisible } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { NO_ALLOCATION, reallocateStock, setAllocation } from './allocation';
import { fillBackorders } from './backorders';
import { queueOrderWebhook, recordOrder } from './orderRecords';

/** Shipping also ends a backorder: those parts were supplied without passing through stock. */
function applyStatusToLine(
  context: Context,
  order: Order,
  line: OrderLine,
  status: TargetStatus,
): OrderLine {
  switch (status) {
    case 'confirmed':
      return line;
    case 'shipped':
      return setAllocation(context, line, NO_ALLOCATION);
    case 'cancelled':
      return reallocateStock(context, order, line, {
        ...NO_ALLOCATION,
        reason: 'cancellation',
      });
  }
}

async function changeStatus(
  context: Context,
  order: Order,
  status: TargetStatus,
): Promise<void> {
  const { work, caller } = context;
  if (!listNextStatuses(caller, order).includes(status)) {
    throw new Refusal('wrongOrderStatus', { status: order.status });
  }
  const partIds = order.lines.map(line => line.partId);
  const [adminIds] = await Promise.all([
    isStaff(caller) ? [] : idsWithRole(context, ['admin']),
    work.get(historyHeads, order.machineId),
    queueOrderWebhook(context, order, 'updated'),
    ...partIds.map(id => work.get(parts, id)),
  ]);
  const lines = order.lines.map(line =>
    applyStatusToLine(context, order, line, status),
  );
  const event = recordOrder(context, `order.${status}`, {
    ...order,
    status,
    lines,
  });
  raiseAlert(context, event, [order.orderedBy, ...adminIds]);
  await Promise.all(partIds.map(id => fillBackorders(context, id)));
}

export const updateHandler = handle(updateOrder, {
  reads: ({ orderId }) => [[orders, orderId]],
  async apply(context, { orderId, status, erpRef }) {
    const stored = await loadVisible(context, orders, orderId);
    if (!isStaff(context.caller) && (erpRef || status !== 'cancelled')) {
      throw new Refusal('forbidden');
    }
    const order = { ...stored, erpRef: erpRef ?? stored.erpRef };
    if (status && status !== stored.status) {
      await changeStatus(context, order, status);
    } else if (order.erpRef !== stored.erpRef) {
      await Promise.all([
        context.work.get(historyHeads, order.machineId),
        queueOrderWebhook(context, order, 'updated'),
      ]);
      recordOrder(context, 'order.erpRefChanged', order);
    }
    return null;
  },
});
