import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { ScreenLink } from '@components/common/ScreenLink';
import { getHomeLinks, type HomeGroup } from '@components/home/homeLinks';
import { useNavigator } from '@navigation/hooks';
import { glyphs, IconButton, layout, Sidebar, useIsDesktop } from '@ui';
import { useUnreadAlertCount } from '@viewmodels/alerts/AlertsViewModel';
import { useSidebarLinks } from '@viewmodels/home/SidebarViewModel';

interface Props {
  /** The camera, the viewer and a video call take the whole window. */
  isFullScreen: boolean;
  children: ReactNode;
}

/** Puts Home's links beside every screen in a desktop window. */
export default function DesktopLayout({
  isFullScreen,
  children,
}: Props): ReactElement {
  const hasSidebar = useIsDesktop() && !isFullScreen;
  return (
    <View style={layout.panes}>
      {hasSidebar && <MemberSidebar />}
      <View style={layout.fill}>{children}</View>
    </View>
  );
}

function MemberSidebar(): ReactElement {
  const { t, i18n } = useTranslation(['home', 'machines', 'settings']);
  const navigator = useNavigator();
  const unreadAlertCount = useUnreadAlertCount();
  const links = useSidebarLinks<ScreenLink<HomeGroup>>([
    { group: 'tiles', screen: 'Home', icon: 'home-outline', label: t('title') },
    ...getHomeLinks(i18n),
  ]);
  const getItems = (group: HomeGroup): typeof links =>
    links.filter(link => link.group === group);
  return (
    <Sidebar
      label={t('shortcuts')}
      groups={[
        { items: getItems('tiles') },
        { title: t('group.service'), items: getItems('service') },
        { title: t('group.library'), items: getItems('library') },
      ]}
      actions={
        <>
          <IconButton
            icon={glyphs.scan}
            label={t('machines:scanner.title')}
            onPress={() => navigator.navigate('Scanner')}
          />
          <IconButton
            icon={glyphs.alerts}
            label={t('alerts')}
            count={unreadAlertCount}
            onPress={() => navigator.navigate('Alerts')}
          />
          <IconButton
            icon={glyphs.settings}
            label={t('settings:title')}
            onPress={() => navigator.navigate('Settings')}
          />
        </>
      }
    />
  );
}
