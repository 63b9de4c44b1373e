import { CommonActions, useNavigationState } from '@react-navigation/native';
import { useNavigator } from '@navigation/hooks';
import type { RouteParams } from '@navigation/routes';

export type ScreenTarget = {
  [Name in keyof RouteParams]: undefined extends RouteParams[Name]
    ? { screen: Name; params?: RouteParams[Name] }
    : { screen: Name; params: RouteParams[Name] };
}[keyof RouteParams];

/** Keeps the links whose route exists for the member's role and the enabled modules. */
export function useScreenLinks<Link extends ScreenTarget>(
  links: readonly Link[],
): (Link & { onPress(): void })[] {
  const navigator = useNavigator();
  const routeNames = useNavigationState(state => state.routeNames);
  return links
    .filter(({ screen }) => routeNames.includes(screen))
    .map(link => ({
      ...link,
      onPress: () =>
        navigator.dispatch(CommonActions.navigate(link.screen, link.params)),
    }));
}
