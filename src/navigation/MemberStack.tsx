import type { ReactElement } from 'react';
import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { palette } from '@ui';
import { readOpeningLink } from '@viewmodels/accounts/SignOutViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';
import { useCopyReview } from '@viewmodels/documents/CopiesViewModel';
import { useArticleRevalidation } from '@viewmodels/knowledge/ArticleCacheViewModel';
import LocalNotifier from './LocalNotifier';
import type { Route } from './Route';
import { type RouteParams, routes } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

const ROUTES = Object.entries(routes) as [keyof RouteParams, Route][];

const LINKING: LinkingOptions<RouteParams> = {
  prefixes: ['serialwright://'],
  getInitialURL: readOpeningLink,
  config: {
    initialRouteName: 'Home',
    screens: Object.fromEntries(ROUTES.map(([name, { path }]) => [name, path])),
  },
};

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.page },
};

/** Mounted only after sign-in, so the link that opened the app is followed then. */
export default function MemberStack(): ReactElement {
  useCopyReview();
  useArticleRevalidation();
  const { role } = useMember();
  const enabledModules = useOrganization()?.enabledModules;
  const isOpen = ({ roles, module }: Route): boolean =>
    (!roles || roles.includes(role)) &&
    (!module || !enabledModules || enabledModules.includes(module));

  return (
    <NavigationContainer
      linking={LINKING}
      theme={THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName="Home"
        screenOptions={{ headerShown: false }}
      >
        {ROUTES.filter(([, route]) => isOpen(route)).map(
          ([name, { screen, slidesUp }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={screen}
              options={{
                animation: slidesUp ? 'slide_from_bottom' : 'default',
              }}
            />
          ),
        )}
      </Stack.Navigator>
      <LocalNotifier />
    </NavigationContainer>
  );
}
