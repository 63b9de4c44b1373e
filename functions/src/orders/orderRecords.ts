import type { WebhookEvent } from '@models/erp/WebhookDelivery';
import {
  changesBetween,
  type HistoryEvent,
} from '@models/history/HistoryEvent';
import {
  countBackordered,
  formatOrderNumber,
  type Order,
  orders,
} from '@models/orders/Order';
import { queueWebhook } from '@server/erp/queueWebhook';
import { newLog } from '@server/history/machineLog';
import type { Context } from '@server/pipeline/context';

export type OrderFields = Omit<Order, 'reservedPartIds' | 'backorderedPartIds'>;

type OrderEventKind = `order.${
  | Order['status']
  | 'erpRefChanged'
  | 'backorderChanged'}`;

export function saveOrder({ work }: Context, order: OrderFields): void {
  const listPartIds = (count: 'reserved' | 'backordered'): string[] =>
    order.lines.filter(line => line[count] > 0).map(line => line.partId);
  work.put(orders, {
    ...order,
    reservedPartIds: listPartIds('reserved'),
    backorderedPartIds: listPartIds('backordered'),
  });
}

const describeLines = ({ lines }: OrderFields): string =>
  lines
    .map(({ quantity, number, name }) => `${quantity} × ${number} ${name}`)
    .join('\n');

const getLoggedFields = (order: OrderFields) => ({
  erpRef: order.erpRef,
  backordered: countBackordered(order) || null,
});

/**
 * Saves the order and appends its history event, which holds neither prices nor the delivery site.
 * Requires the machine's history head to be loaded.
 */
export function recordOrder(
  context: Context,
  kind: OrderEventKind,
  order: OrderFields,
): HistoryEvent {
  const previous = context.work.current(orders, order.id);
  saveOrder(context, order);
  return newLog(context, order.machineId).append({
    kind,
    refId: order.id,
    customerId: order.customerId,
    audience: order.audience,
    facts: { orderNumber: order.number },
    changes: changesBetween(
      previous && getLoggedFields(previous),
      getLoggedFields(order),
      ['erpRef', 'backordered'],
    ),
    texts: previous ? {} : { orderedParts: describeLines(order) },
  });
}

export const queueOrderWebhook = (
  context: Context,
  { id, number }: Pick<Order, 'id' | 'number'>,
  action: WebhookEvent['action'],
): Promise<void> =>
  queueWebhook(context, {
    topic: 'order',
    action,
    recordId: id,
    recordLabel: formatOrderNumber(number),
  });
