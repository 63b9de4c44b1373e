import { Refusal } from '@models/common/Refusal';
import { getOnHand, type Part, PART_LIMITS, parts } from '@models/parts/Part';
import {
  type StockMovement,
  stockMovements,
} from '@models/parts/StockMovement';
import type { Context } from '@server/pipeline/context';

type MovementDraft = Pick<StockMovement, 'reason' | 'quantity'> &
  Partial<Pick<StockMovement, 'source' | 'note' | 'shortfall'>>;

/** The part as this command has changed it so far. */
export function getLoadedPart({ work }: Context, partId: string): Part {
  const part = work.current(parts, partId);
  if (!part) {
    throw new Error(`Part ${partId} must be loaded before its stock changes.`);
  }
  return part;
}

/** The only writer of `Part.stock`. Requires the part to be loaded. */
export function recordMovement(
  context: Context,
  partId: string,
  { reason, quantity, source = null, note = '', shortfall = 0 }: MovementDraft,
): void {
  const { work, caller, actorType, now } = context;
  const part = getLoadedPart(context, partId);
  if (getOnHand(part) + quantity > PART_LIMITS.onHand) {
    throw new Refusal('stockTooLarge', { limit: PART_LIMITS.onHand });
  }
  const stock = part.stock + quantity;
  const seq = part.movementCount + 1;
  work.put(parts, { ...part, stock, movementCount: seq });
  work.put(stockMovements, {
    id: `${partId}_${seq}`,
    orgId: part.orgId,
    partId,
    seq,
    reason,
    quantity,
    stockAfter: stock,
    shortfall,
    source,
    note,
    actor: { type: actorType, id: caller.id },
    at: now,
  });
}
