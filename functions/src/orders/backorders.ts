import { defineQuery } from '@models/common/Query';
import { Refusal } from '@models/common/Refusal';
import { historyHeads } from '@models/history/HistoryEvent';
import { type Order, type OrderLine, orders } from '@models/orders/Order';
import type { Part } from '@models/parts/Part';
import { raiseAlert } from '@server/alerts/raiseAlert';
import { getLoadedPart } from '@server/parts/stock';
import type { Context } from '@server/pipeline/context';
import { reallocateStock, reserveStock } from './allocation';
import { queueOrderWebhook, recordOrder } from './orderRecords';

/** Per part and command, to bound the size of the commit. */
export const MAX_REALLOCATED_ORDERS = 200;

// One more, because a page still holds the order that this command cancels.
const pageSize = MAX_REALLOCATED_ORDERS + 1;

// Both are in id order, which is oldest first. Every change of a line's counts also writes its
// part, so the part's precondition guards these queries.
export const ordersAwaitingPart = defineQuery(orders, {
  where: [],
  contains: 'backorderedPartIds',
  pageSize,
});
export const ordersReservingPart = defineQuery(orders, {
  where: [],
  contains: 'reservedPartIds',
  pageSize,
});

/** The first of `candidates` whose `count` of the part adds up to `quantity`. */
function selectOrders(
  candidates: Order[],
  part: Part,
  count: 'reserved' | 'backordered',
  quantity: number,
): Order[] {
  const selected: Order[] = [];
  let remaining = quantity;
  for (const order of candidates) {
    const line = order.lines.find(({ partId }) => partId === part.id);
    if (remaining > 0 && line?.[count]) {
      selected.push(order);
      remaining -= line[count];
    }
  }
  const isPageExhausted = remaining > 0 && candidates.length === pageSize;
  if (isPageExhausted || selected.length > MAX_REALLOCATED_ORDERS) {
    throw new Refusal('tooManyOrdersAffected', {
      number: part.number,
      limit: MAX_REALLOCATED_ORDERS,
    });
  }
  return selected;
}

/** Applies `updateLine` to the part's line of each order, and alerts whoever placed it. */
async function updateLines(
  context: Context,
  selected: Order[],
  partId: string,
  updateLine: (order: Order, line: OrderLine) => OrderLine,
): Promise<void> {
  const { work } = context;
  await Promise.all(
    selected.flatMap(order => [
      work.get(historyHeads, order.machineId),
      queueOrderWebhook(context, order, 'updated'),
    ]),
  );
  // Read again: a concurrent call for another part may have changed the same order meanwhile.
  for (const order of selected.flatMap(
    ({ id }) => work.current(orders, id) ?? [],
  )) {
    const lines = order.lines.map(line =>
      line.partId === partId ? updateLine(order, line) : line,
    );
    const event = recordOrder(context, 'order.backorderChanged', {
      ...order,
      lines,
    });
    raiseAlert(context, event, [order.orderedBy]);
  }
}

/** Reserves the part's stock for its backorders, oldest first. Call it after every increase of stock. */
export async function fillBackorders(
  context: Context,
  partId: string,
): Promise<void> {
  const part = getLoadedPart(context, partId);
  const quantity = Math.min(part.stock, part.backordered);
  if (quantity === 0) {
    return;
  }
  const candidates = await context.work.query(
    ordersAwaitingPart({}, { containing: partId }),
  );
  await updateLines(
    context,
    selectOrders(candidates, part, 'backordered', quantity),
    partId,
    (order, line) => reserveStock(context, order, line),
  );
}

/** Turns `quantity` reserved parts into backorders, newest order first, and returns them to stock. */
export async function revokeReservations(
  context: Context,
  partId: string,
  quantity: number,
): Promise<void> {
  const part = getLoadedPart(context, partId);
  const candidates = await context.work.query(
    ordersReservingPart({}, { containing: partId }),
  );
  let remaining = quantity;
  await updateLines(
    context,
    selectOrders(candidates.reverse(), part, 'reserved', quantity),
    partId,
    (order, line) => {
      const revoked = Math.min(line.reserved, remaining);
      remaining -= revoked;
      return reallocateStock(context, order, line, {
        reason: 'revocation',
        reserved: line.reserved - revoked,
        backordered: line.backordered + revoked,
      });
    },
  );
}
