import { useState } from 'react';
import {
  findLine,
  hasRoomFor,
  parseQuantity,
  putLine,
} from '@models/orders/Cart';
import type { PartOffer } from '@models/parts/Part';
import { useStoredCart } from '@viewmodels/orders/StoredCartViewModel';

interface AddToCartForm {
  quantityText: string;
  setQuantityText(text: string): void;
  /** Undefined while the part is not in the cart. */
  quantityInCart: string | undefined;
  isCartFull: boolean;
  canSubmit: boolean;
  submit(): void;
}

export function useAddToCartForm(
  machineId: string,
  offer: PartOffer,
  onAdded?: () => void,
): AddToCartForm {
  const { cart, updateCart } = useStoredCart(machineId);
  const quantityInCart = findLine(cart, offer.id)?.quantityText;
  const [quantityText, setQuantityText] = useState(quantityInCart ?? '1');
  const isCartFull = !hasRoomFor(cart, offer.id);
  return {
    quantityText,
    setQuantityText,
    quantityInCart,
    isCartFull,
    canSubmit: !isCartFull && parseQuantity(quantityText) !== null,
    submit() {
      updateCart(current => putLine(current, offer, quantityText));
      onAdded?.();
    },
  };
}
