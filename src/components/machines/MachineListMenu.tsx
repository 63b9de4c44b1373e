import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import HeaderMenu from '@components/common/HeaderMenu';
import type { MenuLink } from '@components/common/ScreenLink';
import { IMPORT_ICON, LABELS_ICON } from '@components/imports/importIcons';
import { useScreenLinks } from '@viewmodels/common/ScreenLinksViewModel';
import type { MachineFilter } from '@viewmodels/machines/PickerViewModel';
import { DIRECTORY_ICONS } from './DirectorySelect';

export default function MachineListMenu({
  filter,
}: {
  filter: MachineFilter | null;
}): ReactElement {
  const { t } = useTranslation(['machines', 'directory', 'imports']);
  const items = useScreenLinks<MenuLink>([
    {
      screen: 'ImportForm',
      params: { kind: 'machines' },
      icon: IMPORT_ICON,
      label: t('imports:formTitle.machines'),
    },
    {
      screen: 'Labels',
      params: {
        modelId: filter?.modelId,
        customerId: filter?.customerId ?? undefined,
      },
      icon: LABELS_ICON,
      label: t('list.labels'),
    },
    {
      screen: 'Models',
      icon: DIRECTORY_ICONS.model,
      label: t('directory:model.many'),
    },
    {
      screen: 'Customers',
      icon: DIRECTORY_ICONS.customer,
      label: t('directory:customer.many'),
    },
  ]);
  return <HeaderMenu items={items} />;
}
