import { randomUUID } from 'node:crypto';
import { isEqual } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import {
  getOnHand,
  type Part,
  type PartFields,
  parts,
  STOCK_MODULES,
} from '@models/parts/Part';
import { buildSearchKeys } from '@models/parts/PartSearch';
import type { CountReason } from '@models/parts/StockMovement';
import { markPartRenamed } from '@server/catalogues/renamedParts';
import { requireKnownCurrency } from '@server/currencies';
import { fillBackorders, revokeReservations } from '@server/orders/backorders';
import { type Context, requireAnyModule } from '@server/pipeline/context';
import { uniqueKeyId, uniqueKeys } from '@server/pipeline/uniqueKeys';
import { invalidateBundle } from '@server/prefetch/bundles';
import { getLoadedPart, recordMovement } from './stock';

/** A field that is undefined keeps its value. A new part needs a `name`. */
export interface PartUpsert extends Partial<PartFields> {
  number: string;
  /** The count on the shelf, reserved parts included. */
  onHand?: number;
}

export const requireStockModule = (context: Context): Promise<void> =>
  requireAnyModule(context, STOCK_MODULES);

const getNumberKeyId = ({ caller }: Context, number: string): string =>
  uniqueKeyId(caller.orgId, parts, number);

export async function findPartByNumber(
  context: Context,
  number: string,
): Promise<Part | null> {
  const { work } = context;
  const key = await work.get(uniqueKeys, getNumberKeyId(context, number));
  return key && work.get(parts, key.recordId);
}

/** Creates a part, or updates `existing`. Requires `fields.number` to be looked up and free or its own. */
export function savePart(
  context: Context,
  existing: Part | null,
  fields: PartFields,
): Part {
  const { work } = context;
  const { orgId } = context.caller;
  const { number, name, price, currency } = fields;
  if (currency) {
    requireKnownCurrency(currency);
  }
  const part: Part = {
    ...(existing ?? {
      id: randomUUID(),
      orgId,
      stock: 0,
      reserved: 0,
      backordered: 0,
      movementCount: 0,
    }),
    number,
    name,
    price,
    currency,
    searchKeys: buildSearchKeys(fields),
  };
  if (existing?.number !== number) {
    work.put(uniqueKeys, {
      id: getNumberKeyId(context, number),
      orgId,
      recordId: part.id,
    });
    if (existing) {
      work.remove(uniqueKeys, getNumberKeyId(context, existing.number));
    }
  }
  if (existing && (existing.number !== number || existing.name !== name)) {
    markPartRenamed(context, part);
  }
  if (!isEqual(part, existing)) {
    work.put(parts, part);
    invalidateBundle(work, { orgId, customerId: null });
  }
  return part;
}

/** Sets the count on the shelf by one movement, and reallocates open orders to match. */
export async function setOnHand(
  context: Context,
  partId: string,
  onHand: number,
  movement: { reason: CountReason; note?: string },
): Promise<void> {
  const part = getLoadedPart(context, partId);
  const quantity = onHand - getOnHand(part);
  if (quantity === 0) {
    return;
  }
  if (onHand < part.reserved) {
    await revokeReservations(context, partId, part.reserved - onHand);
  }
  recordMovement(context, partId, { ...movement, quantity });
  await fillBackorders(context, partId);
}

/** Adds or updates parts by number. `rows` must be parsed with `partFields`, and have distinct numbers. */
export async function upsertParts(
  context: Context,
  rows: readonly PartUpsert[],
  reason: CountReason,
): Promise<{ partId: string; isNew: boolean }[]> {
  const [existingParts] = await Promise.all([
    Promise.all(rows.map(row => findPartByNumber(context, row.number))),
    requireStockModule(context),
  ]);
  return Promise.all(
    rows.map(async (row, index) => {
      const { number, onHand } = row;
      const existing = existingParts[index] ?? null;
      const name = row.name ?? existing?.name;
      if (!name) {
        throw new Refusal('unknownPartNumber', { number });
      }
      const { price = null, currency = null } =
        row.price === undefined ? existing ?? {} : row;
      const part = savePart(context, existing, {
        number,
        name,
        price,
        currency,
      });
      if (onHand !== undefined) {
        await setOnHand(context, part.id, onHand, { reason });
      }
      return { partId: part.id, isNew: !existing };
    }),
  );
}
