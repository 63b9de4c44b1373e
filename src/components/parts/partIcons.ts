import type { IconName } from '@ui';

export const PART_ICON: IconName = 'nut';
export const STOCK_ICON: IconName = 'warehouse';
export const PRICE_ICON: IconName = 'tag-outline';
export const BACKORDER_ICON: IconName = 'timer-sand';
export const CART_ICON: IconName = 'cart-outline';
export const ORDER_ICON: IconName = 'package-variant-closed';
