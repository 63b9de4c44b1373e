import type { RouteTable } from '@navigation/Route';
import CartScreen from '@views/orders/CartScreen';
import OrderScreen from '@views/orders/OrderScreen';
import OrdersScreen from '@views/orders/OrdersScreen';

export type OrderParams = {
  /** `partId` is added to the machine's cart. The other ids name what the order starts from. */
  Cart: {
    machineId: string;
    partId?: string;
    ticketId?: string;
    workOrderId?: string;
    mapRunId?: string;
  };
  Orders: { machineId?: string } | undefined;
  Order: { orderId: string };
};

export const orderRoutes: RouteTable<OrderParams> = {
  Cart: {
    screen: CartScreen,
    path: 'machines/:machineId/cart',
    module: 'parts',
  },
  Orders: { screen: OrdersScreen, path: 'orders', module: 'parts' },
  Order: { screen: OrderScreen, path: 'orders/:orderId', module: 'parts' },
};
