import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuCard, type MenuItem, SectionHeading, TileGrid } from '@ui';
import { useScreenLinks } from '@viewmodels/common/ScreenLinksViewModel';
import { getHomeLinks, type HomeGroup } from './homeLinks';

export default function HomeShortcuts(): ReactElement {
  const { t, i18n } = useTranslation('home');
  const links = useScreenLinks(getHomeLinks(i18n));
  const getItems = (group: HomeGroup): MenuItem[] =>
    links.filter(link => link.group === group);
  return (
    <>
      <SectionHeading title={t('shortcuts')} />
      <TileGrid tiles={getItems('tiles')} />
      <MenuCard title={t('group.service')} items={getItems('service')} />
      <MenuCard title={t('group.library')} items={getItems('library')} />
    </>
  );
}
