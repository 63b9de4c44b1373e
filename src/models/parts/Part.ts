import { z } from 'zod';
import type { Module } from '@models/accounts/Organization';
import { defineCollection } from '@models/common/Collection';
import { lineSchema } from '@models/common/Fields';
import {
  amountSchema,
  currencySchema,
  exactAmount,
  type Money,
} from '@models/common/Money';
import { normalizeSerial, serialSchema } from '@models/machines/Machine';

/** Staff have parts and stock while any of these modules is on. */
export const STOCK_MODULES = [
  'parts',
  'maintenance',
] as const satisfies readonly Module[];

export const PART_LIMITS = {
  nameLength: 200,
  onHand: 1_000_000_000,
  /** Parts in one command or request. */
  batchSize: 100,
} as const;

/** Both are null for a part whose price is given on request. */
export interface Priced {
  /** A decimal string with all of the currency's decimals. */
  price: string | null;
  currency: string | null;
}

export interface Part extends Priced {
  id: string;
  orgId: string;
  /** Unique in the organisation. */
  number: string;
  name: string;
  /** Available: on the shelf and not reserved. Never negative, and 0 while `backordered` is not. */
  stock: number;
  /** On the shelf for orders that have not shipped. */
  reserved: number;
  /** Owed to open orders. */
  backordered: number;
  /** The `seq` of its latest stock movement. */
  movementCount: number;
  searchKeys: string[];
}

/** Only staff read it. Customers get a `PartOffer` from the server. */
export const parts = defineCollection<Part>('parts');

export const partOfferSchema = z.object({
  id: z.string(),
  number: z.string(),
  name: z.string(),
  price: z.string().nullable(),
  currency: z.string().nullable(),
  stock: z.int(),
});
export type PartOffer = z.output<typeof partOfferSchema>;

/** What a count of the shelf should find. */
export const getOnHand = ({ stock, reserved }: Part): number =>
  stock + reserved;

export const getUnitPrice = ({ price, currency }: Priced): Money | null =>
  price !== null && currency !== null ? { amount: price, currency } : null;

export const hasSamePrice = (a: Priced, b: Priced): boolean =>
  a.price === b.price && a.currency === b.currency;

/** Part numbers follow the rules of serials: trimmed, upper-cased, zeros kept. */
export const normalizePartNumber = normalizeSerial;
export const partNumberSchema = serialSchema;

export const onHandSchema = z.int().min(0).max(PART_LIMITS.onHand);

/** For a count typed into a form. It takes digits alone, so that "1.000" is never read as 1. */
export const createCountTextSchema = (
  countSchema: z.ZodType<number, number>,
): z.ZodType<number, string> =>
  z
    .string()
    .trim()
    .min(1)
    .regex(/^\d+$/, 'wholeQuantity')
    .transform(Number)
    .pipe(countSchema);

export const partFields = {
  number: partNumberSchema,
  name: lineSchema(PART_LIMITS.nameLength).min(1),
  price: amountSchema.nullable(),
  currency: currencySchema.nullable(),
};

/** A schema transform: pads `price` to its currency's decimals, and drops the currency of an absent price. */
export function normalizePrice<T extends Partial<Priced>>(
  fields: T,
  context: z.RefinementCtx,
): T {
  const { price, currency } = fields;
  if (!price) {
    return { ...fields, currency: price };
  }
  if (!currency) {
    context.addIssue({
      code: 'custom',
      message: 'required',
      path: ['currency'],
    });
    return z.NEVER;
  }
  const exactPrice = exactAmount(price, currency);
  if (exactPrice === null) {
    context.addIssue({
      code: 'custom',
      message: 'tooManyDecimals',
      path: ['price'],
    });
    return z.NEVER;
  }
  return { ...fields, price: exactPrice };
}

export const partFieldsSchema = z.object(partFields).transform(normalizePrice);
export type PartFields = z.output<typeof partFieldsSchema>;
