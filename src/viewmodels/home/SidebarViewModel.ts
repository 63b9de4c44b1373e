import { CommonActions, useNavigationState } from '@react-navigation/native';
import { useNavigator } from '@navigation/hooks';
import {
  type ScreenTarget,
  useScreenLinks,
} from '@viewmodels/common/ScreenLinksViewModel';

/** Each link replaces the screens above Home, so the stack does not grow all day. */
export function useSidebarLinks<Link extends ScreenTarget>(
  links: readonly Link[],
): (Link & { isCurrent: boolean; onPress(): void })[] {
  const navigator = useNavigator();
  const state = useNavigationState(current => current);
  // Home lies under every screen, so it is current only when it is alone.
  const currentScreen = state.routes
    .slice(Math.min(state.index, 1))
    .filter(({ name }) => links.some(({ screen }) => screen === name))
    .at(-1)?.name;

  function openLink({ screen: name, params }: ScreenTarget): void {
    const home = state.routes.slice(0, 1);
    const routes = name === 'Home' ? home : [...home, { name, params }];
    navigator.dispatch(
      CommonActions.reset({ ...state, routes, index: routes.length - 1 }),
    );
  }

  return useScreenLinks(links).map(link => ({
    ...link,
    isCurrent: link.screen === currentScreen,
    onPress: () => openLink(link),
  }));
}
