import type { RouteTable } from '@navigation/Route';
import ErpScreen from '@views/erp/ErpScreen';
import WebhookDeliveriesScreen from '@views/erp/WebhookDeliveriesScreen';

export type ErpParams = {
  Erp: undefined;
  WebhookDeliveries: undefined;
};

export const erpRoutes: RouteTable<ErpParams> = {
  Erp: { screen: ErpScreen, path: 'erp', roles: ['admin'] },
  WebhookDeliveries: {
    screen: WebhookDeliveriesScreen,
    path: 'erp/deliveries',
    roles: ['admin'],
  },
};
