import type { RouteTable } from '@navigation/Route';
import InvitesScreen from '@views/accounts/InvitesScreen';
import HomeScreen from '@views/home/HomeScreen';
import PeopleScreen from '@views/people/PeopleScreen';
import PersonScreen from '@views/people/PersonScreen';
import ModulesScreen from '@views/settings/ModulesScreen';
import SettingsScreen from '@views/settings/SettingsScreen';
import SignInMethodsScreen from '@views/signIn/SignInMethodsScreen';

export type AccountParams = {
  Home: undefined;
  SignInMethods: undefined;
  Settings: undefined;
  Modules: undefined;
  People: { group?: string; customerId?: string } | undefined;
  Person: { userId: string };
  Invites: { role?: 'agent'; customerId?: string } | undefined;
};

export const accountRoutes: RouteTable<AccountParams> = {
  Home: { screen: HomeScreen, path: '' },
  SignInMethods: { screen: SignInMethodsScreen, path: 'sign-in-methods' },
  Settings: { screen: SettingsScreen, path: 'settings' },
  Modules: { screen: ModulesScreen, path: 'modules', roles: ['admin'] },
  People: { screen: PeopleScreen, path: 'people', roles: ['admin'] },
  Person: { screen: PersonScreen, path: 'people/:userId', roles: ['admin'] },
  Invites: {
    screen: InvitesScreen,
    path: 'invites',
    roles: ['admin'],
  },
};
