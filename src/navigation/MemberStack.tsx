import type { ReactElement, ReactNode } from 'react';
import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type StackNavigationState,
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
import DesktopLayout from '@views/home/DesktopLayout';
import IncomingCallOverlay from '@views/remote/IncomingCallOverlay';
import LocalNotifier from './LocalNotifier';
import Prefetcher from './Prefetcher';
import type { Route } from './Route';
import { type RouteParams, routes } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

const ROUTES = Object.entries(routes) as [keyof RouteParams, Route][];

const LINKING: LinkingOptions<RouteParams> = {
  // The system delivers https links only for the host that the native projects declare.
  prefixes: ['serialwright://', 'https://*'],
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

function renderLayout({
  state,
  children,
}: {
  state: StackNavigationState<RouteParams>;
  children: ReactNode;
}): ReactElement {
  const { slidesUp = false } =
    routes[state.routes[state.index]?.name ?? 'Home'];
  return <DesktopLayout isFullScreen={slidesUp}>{children}</DesktopLayout>;
}

/** Mounted only after sign-in, so the link that opened the app is followed then. */
export default function MemberStack(): ReactElement {
  useCopyReview();
  useArticleRevalidation();
  const { role } = useMember();
  const enabledModules = useOrganization()?.enabledModules;
  const isOpen = ({ roles, module }: Route): boolean =>
    (!roles || roles.includes(role)) &&
    (!module ||
      !enabledModules ||
      [module].flat().some(name => enabledModules.includes(name)));

  return (
    <NavigationContainer
      linking={LINKING}
      theme={THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName="Home"
        layout={renderLayout}
        screenOptions={{ headerShown: false }}
      >
        {ROUTES.filter(([, route]) => isOpen(route)).map(
          ([name, { screen, slidesUp, hasDragGestures }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={screen}
              options={{
                animation: slidesUp ? 'slide_from_bottom' : 'default',
                fullScreenGestureEnabled: hasDragGestures ? false : undefined,
              }}
            />
          ),
        )}
      </Stack.Navigator>
      <LocalNotifier />
      <Prefetcher />
      <IncomingCallOverlay />
    </NavigationContainer>
  );
}
