import { useState } from 'react';
import { isStaff, scopeOf } from '@models/accounts/Access';
import { customers } from '@models/machines/Customer';
import type { Cart } from '@models/orders/Cart';
import {
  OPEN_STATUSES,
  type Order,
  ordersBySource,
  ordersNewestFirst,
} from '@models/orders/Order';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type LiveList,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';
import { useDraftOrders } from './StoredCartViewModel';

const STATUS_BY_FILTER = {
  all: undefined,
  open: OPEN_STATUSES,
  shipped: 'shipped',
  cancelled: 'cancelled',
} as const;

type OrderFilter = keyof typeof STATUS_BY_FILTER;
export const ORDER_FILTERS = Object.keys(STATUS_BY_FILTER) as OrderFilter[];

interface OrdersPage {
  machineId: string | undefined;
  orders: LiveList<Order>;
  drafts: Cart[];
  filter: OrderFilter;
  setFilter(filter: OrderFilter): void;
  isChoosingMachine: boolean;
  /** Opens the cart, after asking for the machine unless the list is one machine's. */
  startOrder(): void;
  closeMachineDialog(): void;
  openCart(machineId: string): void;
  goBack(): void;
}

export function useOrdersPage(): OrdersPage {
  const { navigate, goBack } = useNavigator();
  const { machineId } = useParams<'Orders'>();
  const [filter, setFilter] = useState<OrderFilter>('all');
  const [isChoosingMachine, setIsChoosingMachine] = useState(false);
  const status = STATUS_BY_FILTER[filter];
  const drafts = useDraftOrders().filter(
    cart => !machineId || cart.machineId === machineId,
  );
  const openCart = (id: string): void => navigate('Cart', { machineId: id });
  return {
    machineId,
    orders: useList(
      ordersNewestFirst({ ...scopeOf(useMember()), machineId, status }),
    ),
    drafts: filter === 'all' ? drafts : [],
    filter,
    setFilter,
    isChoosingMachine,
    startOrder: () =>
      machineId ? openCart(machineId) : setIsChoosingMachine(true),
    closeMachineDialog: () => setIsChoosingMachine(false),
    openCart,
    goBack,
  };
}

export type SourceFilter = { ticketId: string } | { workOrderId: string };

/** Oldest first. Empty while the parts module is off. */
export function useLinkedOrders(source: SourceFilter): Order[] {
  const scope = scopeOf(useMember());
  const isEnabled = useOrganization()?.enabledModules.includes('parts');
  return useList(isEnabled ? ordersBySource({ ...scope, ...source }) : null)
    .items;
}

/** Undefined for a customer, who knows whose order it is. */
export function useCustomerName({ customerId }: Order): string | undefined {
  const isShown = isStaff(useMember());
  return useRecord(customers, isShown ? customerId : null).record?.name;
}

export function useOrderOpener(orderId: string): () => void {
  const { navigate } = useNavigator();
  return () => navigate('Order', { orderId });
}
