import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import type { Actor } from '@models/history/HistoryEvent';

/** Why the count on the shelf was set to a new value. */
export type CountReason = 'opening' | 'count' | 'import';

export type MovementReason =
  | CountReason
  | 'restock'
  | 'workOrder'
  | 'reservation'
  | 'cancellation'
  /** A count found fewer parts than were reserved, so an order gave some back. */
  | 'revocation';

export interface MovementSource {
  type: 'order' | 'workOrder';
  id: string;
  number: number;
}

/** One change of `Part.stock`. A part's movements add up to its stock. */
export interface StockMovement {
  id: string;
  orgId: string;
  partId: string;
  /** Counts from 1 for each part. */
  seq: number;
  reason: MovementReason;
  /** Negative when stock was taken. */
  quantity: number;
  stockAfter: number;
  /** How many more a work order used than were in stock. */
  shortfall: number;
  source: MovementSource | null;
  note: string;
  actor: Actor;
  at: number;
}

export const stockMovements = defineCollection<StockMovement>(
  'stockMovements',
  {
    unindexed: ['note', 'source', 'at'],
  },
);

export const movementsNewestFirst = defineQuery(stockMovements, {
  where: ['partId'],
  orderBy: 'seq',
  direction: 'desc',
});
