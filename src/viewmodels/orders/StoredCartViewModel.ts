import { useCallback } from 'react';
import { omit } from 'es-toolkit';
import { type Cart, createCart } from '@models/orders/Cart';
import { useNavigator } from '@navigation/hooks';
import { newId } from '@services/server/api';
import { useDraft } from '@viewmodels/common/KeptViewModel';

/** The user's carts on this device that hold a part. */
export function useDraftOrders(): Cart[] {
  const [carts] = useDraft('carts');
  return Object.values(carts ?? {}).filter(cart => cart.lines.length > 0);
}

export interface StoredCart {
  cart: Cart | null;
  /** `update` gets an empty cart if none is stored, and returns null to discard it. */
  updateCart(update: (cart: Cart) => Cart | null): void;
}

export function useStoredCart(machineId: string): StoredCart {
  const [carts, setCarts] = useDraft('carts');
  const updateCart = useCallback<StoredCart['updateCart']>(
    update =>
      setCarts(current => {
        const cart = update(
          current?.[machineId] ?? createCart(newId(), machineId),
        );
        return cart
          ? { ...current, [machineId]: cart }
          : omit(current ?? {}, [machineId]);
      }),
    [setCarts, machineId],
  );
  return { cart: carts?.[machineId] ?? null, updateCart };
}

export function useCartLink(machineId: string): {
  lineCount: number;
  openCart(): void;
} {
  const { navigate } = useNavigator();
  return {
    lineCount: useStoredCart(machineId).cart?.lines.length ?? 0,
    openCart: () => navigate('Cart', { machineId }, { pop: true }),
  };
}
