import { compact, groupBy, sumBy } from 'es-toolkit';
import { orders, ordersBySource, type OrderSource } from '@models/orders/Order';
import { parts } from '@models/parts/Part';
import type { WorkOrder } from '@models/workOrders/WorkOrder';
import { setAllocation } from '@server/orders/allocation';
import { saveOrder } from '@server/orders/orderRecords';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { readPages } from '@server/pipeline/runQuery';
import { getLoadedPart, recordMovement } from './stock';

type WorkOrderReference = Pick<WorkOrder, 'id' | 'number' | 'ticketId'>;

async function listOrderIds(
  { server, caller }: Context,
  source: Partial<Pick<OrderSource, 'ticketId' | 'workOrderId'>>,
): Promise<string[]> {
  const query = ordersBySource({ orgId: caller.orgId, ...source });
  const orderIds: string[] = [];
  for await (const page of readPages(server.db, query)) {
    orderIds.push(...page.map(({ id }) => id));
  }
  return orderIds;
}

/** The orders placed from the work order, then those of its ticket that supplied no other work order. */
async function loadLinkedOrderIds(
  context: Context,
  { id, ticketId }: WorkOrderReference,
): Promise<string[]> {
  const [ownIds, ticketOrderIds] = await Promise.all([
    listOrderIds(context, { workOrderId: id }),
    ticketId ? listOrderIds(context, { ticketId, workOrderId: null }) : [],
  ]);
  const linked = await Promise.all(
    [...ownIds, ...ticketOrderIds].map(orderId =>
      context.work.get(orders, orderId),
    ),
  );
  return compact(linked)
    .filter(({ workOrderId }) => workOrderId === null || workOrderId === id)
    .map(order => order.id);
}

/**
 * How many of `quantity` used parts the order supplied. Those that it still had reserved have left
 * the shelf, so cancelling it later does not return them.
 */
function takeFromOrder(
  context: Context,
  orderId: string,
  workOrderId: string,
  partId: string,
  quantity: number,
): number {
  const order = context.work.current(orders, orderId);
  const line = order?.lines.find(other => other.partId === partId);
  if (!order || !line || order.status === 'cancelled') {
    return 0;
  }
  const supplied = Math.min(quantity, line.quantity - line.backordered);
  const issued = Math.min(supplied, line.reserved);
  if (supplied > 0) {
    const updatedLine = setAllocation(context, line, {
      reserved: line.reserved - issued,
      backordered: line.backordered,
    });
    const lines = order.lines.map(other =>
      other === line ? updatedLine : other,
    );
    saveOrder(context, { ...order, lines, workOrderId });
  }
  return supplied;
}

/**
 * Deducts what a work order used, less what its linked orders supplied. Stock stops at 0, and the
 * movement records the shortfall. Call it once per work order, in the command that completes it.
 */
export async function deductUsedParts(
  context: Context,
  workOrder: WorkOrderReference,
  usages: readonly { partId: string; quantity: number }[],
): Promise<void> {
  if (usages.length === 0) {
    return;
  }
  const { id, number } = workOrder;
  const [orderIds] = await Promise.all([
    loadLinkedOrderIds(context, workOrder),
    ...usages.map(({ partId }) => loadInOrganization(context, parts, partId)),
  ]);
  const usagesByPart = groupBy(usages, usage => usage.partId);
  for (const [partId, partUsages] of Object.entries(usagesByPart)) {
    let remaining = sumBy(partUsages, usage => usage.quantity);
    for (const orderId of orderIds) {
      remaining -= takeFromOrder(context, orderId, id, partId, remaining);
    }
    if (remaining > 0) {
      const shortfall = Math.max(
        0,
        remaining - getLoadedPart(context, partId).stock,
      );
      recordMovement(context, partId, {
        reason: 'workOrder',
        quantity: shortfall - remaining,
        shortfall,
        source: { type: 'workOrder', id, number },
      });
    }
  }
}
