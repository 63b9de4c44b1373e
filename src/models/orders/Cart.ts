import { z } from 'zod';
import { createCountTextSchema, type PartOffer } from '@models/parts/Part';
import { ORDER_LIMITS } from './Order';
import { quantitySchema } from './OrderOperations';

/** Its price is the one shown when the part was added. */
const cartLineSchema = z.object({
  partId: z.string(),
  number: z.string(),
  name: z.string(),
  price: z.string().nullable(),
  currency: z.string().nullable(),
  /** As typed, so it may be invalid. */
  quantityText: z.string(),
});
export type CartLine = z.output<typeof cartLineSchema>;

/** A draft order for one machine, kept on the device. */
export const cartSchema = z.object({
  /** Sent as `cartId`. */
  id: z.string(),
  machineId: z.string(),
  ticketId: z.string().nullable(),
  workOrderId: z.string().nullable(),
  mapRunId: z.string().nullable(),
  lines: z.array(cartLineSchema),
  /** Null until it is edited, which stands for the machine's site. */
  deliverySite: z.string().nullable(),
  reference: z.string(),
});
export type Cart = z.output<typeof cartSchema>;

export const createCart = (id: string, machineId: string): Cart => ({
  id,
  machineId,
  ticketId: null,
  workOrderId: null,
  mapRunId: null,
  lines: [],
  deliverySite: null,
  reference: '',
});

const quantityTextSchema = createCountTextSchema(quantitySchema);

/** Null unless `text` is a quantity that may be ordered. */
export const parseQuantity = (text: string): number | null =>
  quantityTextSchema.safeParse(text).data ?? null;

export const findLine = (
  cart: Cart | null,
  partId: string,
): CartLine | undefined => cart?.lines.find(line => line.partId === partId);

export const hasRoomFor = (cart: Cart | null, partId: string): boolean =>
  !cart ||
  cart.lines.length < ORDER_LIMITS.lineCount ||
  !!findLine(cart, partId);

/** Adds the part's line or replaces it. Without `quantityText`, an existing line keeps its quantity. */
export function putLine(
  cart: Cart,
  { id: partId, number, name, price, currency }: PartOffer,
  quantityText = findLine(cart, partId)?.quantityText ?? '1',
): Cart {
  const line = { partId, number, name, price, currency, quantityText };
  const lines = findLine(cart, partId)
    ? cart.lines.map(other => (other.partId === partId ? line : other))
    : [...cart.lines, line];
  return hasRoomFor(cart, partId) ? { ...cart, lines } : cart;
}
