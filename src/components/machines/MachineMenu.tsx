import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import HeaderMenu from '@components/common/HeaderMenu';
import { LABELS_ICON } from '@components/imports/importIcons';
import type { Machine } from '@models/machines/Machine';
import { glyphs, type IconName } from '@ui';
import { useMachineActions } from '@viewmodels/machines/MachineViewModel';

const ACTION_NAMES = ['label', 'invite', 'transfer'] as const;

export const MACHINE_MENU_ICONS = {
  label: LABELS_ICON,
  invite: glyphs.invite,
  transfer: 'swap-horizontal',
} as const satisfies Record<string, IconName>;

export default function MachineMenu({
  machine,
}: {
  machine: Machine;
}): ReactElement {
  const { t } = useTranslation('machines');
  const actions = useMachineActions(machine);
  return (
    <HeaderMenu
      items={ACTION_NAMES.map(name => ({
        label: t(`menu.${name}`),
        icon: MACHINE_MENU_ICONS[name],
        onPress: actions[name],
      }))}
    />
  );
}
