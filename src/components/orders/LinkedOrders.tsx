import type { ReactNode } from 'react';
import {
  type SourceFilter,
  useLinkedOrders,
} from '@viewmodels/orders/OrdersViewModel';
import { OrderCard } from './OrderCards';

/** A card for each order that started from the ticket or work order. */
export default function LinkedOrders(source: SourceFilter): ReactNode {
  return useLinkedOrders(source).map(order => (
    <OrderCard key={order.id} order={order} />
  ));
}
