import type { Order, OrderLine } from '@models/orders/Order';
import { parts } from '@models/parts/Part';
import type { MovementReason } from '@models/parts/StockMovement';
import { getLoadedPart, recordMovement } from '@server/parts/stock';
import type { Context } from '@server/pipeline/context';

type Allocation = Pick<OrderLine, 'reserved' | 'backordered'>;
type OrderRef = Pick<Order, 'id' | 'number'>;

export const NO_ALLOCATION: Allocation = { reserved: 0, backordered: 0 };

/**
 * Sets a line's counts and keeps its part's totals equal to the sums over all lines. It leaves
 * `Part.stock` alone, so a lower `reserved` means that the parts left the shelf.
 */
export function setAllocation(
  context: Context,
  line: OrderLine,
  allocation: Allocation,
): OrderLine {
  const part = getLoadedPart(context, line.partId);
  context.work.put(parts, {
    ...part,
    reserved: part.reserved + allocation.reserved - line.reserved,
    backordered: part.backordered + allocation.backordered - line.backordered,
  });
  return { ...line, ...allocation };
}

/** Like `setAllocation`, but the change of `reserved` is taken from or returned to `Part.stock`. */
export function reallocateStock(
  context: Context,
  { id, number }: OrderRef,
  line: OrderLine,
  { reason, ...allocation }: Allocation & { reason: MovementReason },
): OrderLine {
  const updatedLine = setAllocation(context, line, allocation);
  const quantity = line.reserved - allocation.reserved;
  if (quantity !== 0) {
    const source = { type: 'order', id, number } as const;
    recordMovement(context, line.partId, { reason, quantity, source });
  }
  return updatedLine;
}

/** Reserves as much of the line's backorder as is in stock. */
export function reserveStock(
  context: Context,
  order: OrderRef,
  line: OrderLine,
): OrderLine {
  const { stock } = getLoadedPart(context, line.partId);
  const quantity = Math.min(line.backordered, stock);
  return reallocateStock(context, order, line, {
    reason: 'reservation',
    reserved: line.reserved + quantity,
    backordered: line.backordered - quantity,
  });
}
