import { useEffect, useState } from 'react';
import { uniq } from 'es-toolkit';
import { type Machine, machines } from '@models/machines/Machine';
import {
  type Cart,
  type CartLine,
  parseQuantity,
  putLine,
} from '@models/orders/Cart';
import { ORDER_LIMITS, type PartLine } from '@models/orders/Order';
import { submitOrder } from '@models/orders/OrderOperations';
import { hasSamePrice, type PartOffer, type Priced } from '@models/parts/Part';
import { useNavigator, useParams } from '@navigation/hooks';
import { newId } from '@services/server/api';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import type { Requested } from '@viewmodels/common/RequestViewModel';
import { useIsOnline } from '@viewmodels/common/SessionViewModel';
import { usePartOffers } from '@viewmodels/parts/PriceViewModel';
import { type StoredCart, useStoredCart } from './StoredCartViewModel';

/** A cart line at the latest known price. Its `quantity` is 0 while `quantityText` is invalid. */
export interface CartRow extends CartLine, PartLine {
  /** Null until the server has answered. */
  stock: number | null;
  /** The price when the part was added, if it has changed since. */
  previousPrice: Priced | null;
}

export interface CartPage {
  machine: LiveRecord<Machine>;
  cart: Cart | null;
  rows: CartRow[];
  offers: Requested<PartOffer[]>;
  deliverySite: string;
  isOnline: boolean;
  /** A submission was attempted, and a field is still invalid. */
  hasFieldErrors: boolean;
  busy: boolean;
  error: string | undefined;
  setFields(fields: Partial<Cart>): void;
  setQuantityText(partId: string, quantityText: string): void;
  removeLine(partId: string): void;
  submit(): void;
  discard(): void;
  goBack(): void;
}

function toRow(line: CartLine, offers: PartOffer[] | null): CartRow {
  const offer = offers?.find(({ id }) => id === line.partId);
  const { number, name, price, currency } = offer ?? line;
  return {
    ...line,
    number,
    name,
    price,
    currency,
    quantity: parseQuantity(line.quantityText) ?? 0,
    stock: offer?.stock ?? null,
    previousPrice: offer && !hasSamePrice(offer, line) ? line : null,
  };
}

/** Moves the route's part and source into the cart, so that a reload does not add them again. */
function useCartParams(
  updateCart: StoredCart['updateCart'],
  offers: PartOffer[] | null,
): void {
  const navigator = useNavigator();
  const {
    partId,
    ticketId = null,
    workOrderId = null,
    mapRunId = null,
  } = useParams<'Cart'>();
  const offer = offers?.find(({ id }) => id === partId);

  useEffect(() => {
    if (ticketId || workOrderId || mapRunId) {
      updateCart(cart => ({ ...cart, ticketId, workOrderId, mapRunId }));
      navigator.setParams({
        ticketId: undefined,
        workOrderId: undefined,
        mapRunId: undefined,
      });
    }
  }, [navigator, updateCart, ticketId, workOrderId, mapRunId]);

  useEffect(() => {
    if (offer) {
      updateCart(cart => putLine(cart, offer));
      navigator.setParams({ partId: undefined });
    }
  }, [navigator, updateCart, offer]);

  // An abandoned empty cart must not link a later order to its source.
  useEffect(
    () =>
      navigator.addListener('beforeRemove', () =>
        updateCart(cart => (cart.lines.length > 0 ? cart : null)),
      ),
    [navigator, updateCart],
  );
}

export function useCartPage(): CartPage {
  const navigator = useNavigator();
  const { machineId, partId: addedPartId } = useParams<'Cart'>();
  const machine = useRecord(machines, machineId);
  const { cart, updateCart } = useStoredCart(machineId);
  const { run, busy, error } = useOperation(submitOrder);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const lines = cart?.lines ?? [];
  const partIds = uniq(
    lines.map(line => line.partId).concat(addedPartId ?? []),
  );
  const offers = usePartOffers(
    machineId,
    partIds.slice(0, ORDER_LIMITS.lineCount),
  );
  useCartParams(updateCart, offers.result);

  const rows = lines.map(line => toRow(line, offers.result));
  const deliverySite = cart?.deliverySite ?? machine.record?.site ?? '';
  const isValid =
    deliverySite.trim() !== '' && rows.every(row => row.quantity > 0);
  const setFields: CartPage['setFields'] = fields =>
    updateCart(current => ({ ...current, ...fields }));

  async function submit(): Promise<void> {
    setWasSubmitted(true);
    if (!cart || !isValid) {
      return;
    }
    const { id: cartId, ...fields } = cart;
    const outcome = await run({
      ...fields,
      cartId,
      deliverySite,
      lines: rows.map(({ partId, quantity, price, currency }) => ({
        partId,
        quantity,
        price,
        currency,
      })),
    });
    if (outcome.ok) {
      updateCart(() => null);
      // The second reply to a double tap arrives after the screen is gone.
      if (navigator.isFocused()) {
        navigator.replace('Order', outcome.result);
      }
    } else if (outcome.reason.code === 'priceChanged') {
      offers.retry();
    } else if (outcome.reason.code === 'cartAlreadyOrdered') {
      setFields({ id: newId() });
    }
  }

  return {
    machine,
    cart,
    rows,
    offers,
    deliverySite,
    isOnline: useIsOnline(),
    hasFieldErrors: wasSubmitted && !isValid,
    busy,
    error,
    setFields,
    setQuantityText: (partId, quantityText) =>
      setFields({
        lines: lines.map(line =>
          line.partId === partId ? { ...line, quantityText } : line,
        ),
      }),
    removeLine: partId =>
      setFields({ lines: lines.filter(line => line.partId !== partId) }),
    submit,
    discard() {
      updateCart(() => null);
      navigator.goBack();
    },
    goBack: navigator.goBack,
  };
}
