import type { RouteTable } from '@navigation/Route';
import AccountScreen from '@views/accounts/AccountScreen';
import InvitesScreen from '@views/accounts/InvitesScreen';
import HomeScreen from '@views/home/HomeScreen';

export type AccountParams = {
  Home: undefined;
  Account: undefined;
  Invites: { customerId?: string } | undefined;
};

export const accountRoutes: RouteTable<AccountParams> = {
  Home: { screen: HomeScreen, path: '' },
  Account: { screen: AccountScreen, path: 'account' },
  Invites: {
    screen: InvitesScreen,
    path: 'invites',
    roles: ['admin'],
  },
};
