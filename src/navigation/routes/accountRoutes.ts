import type { RouteTable } from '@navigation/Route';
import HomeScreen from '@views/home/HomeScreen';

export type AccountParams = {
  Home: undefined;
  Account: undefined;
  Invites: { customerId?: string } | undefined;
  Alerts: undefined;
};

export const accountRoutes: RouteTable<AccountParams> = {
  Home: { screen: HomeScreen, path: '' },
};
