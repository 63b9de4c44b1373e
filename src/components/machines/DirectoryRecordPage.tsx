import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import type { MenuLink } from '@components/common/ScreenLink';
import { LABELS_ICON } from '@components/imports/importIcons';
import type { Named } from '@models/machines/Named';
import {
  Button,
  ConfirmDialog,
  DetailFrame,
  type Fact,
  glyphs,
  IconButton,
  MenuCard,
  RecordCard,
} from '@ui';
import { countLabel } from '@viewmodels/common/CountViewModel';
import type { LiveRecord } from '@viewmodels/common/LiveViewModel';
import { useScreenLinks } from '@viewmodels/common/ScreenLinksViewModel';
import {
  type DirectoryKind,
  useDirectoryRecordActions,
} from '@viewmodels/machines/DirectoryViewModel';
import { useMachineCount } from '@viewmodels/machines/MachinesViewModel';

interface Props {
  kind: DirectoryKind;
  live: LiveRecord<Named>;
  /** Selects the record's machines. */
  machineFilter: { modelId: string } | { customerId: string };
  facts?: Fact[];
  /** Shown after the links to the machines and their labels. */
  links: MenuLink[];
  onEdit(): void;
  /** The edit dialog. */
  children: ReactNode;
}

export default function DirectoryRecordPage({
  kind,
  live: { record, phase, retry },
  machineFilter,
  facts = [],
  links,
  onEdit,
  children,
}: Props): ReactElement {
  const { t } = useTranslation(['directory', 'machines', 'common']);
  const { deletion, goBack } = useDirectoryRecordActions(kind);
  const machineCount = useMachineCount('inService', machineFilter);
  const menuItems = useScreenLinks<MenuLink>([
    {
      screen: 'Machines',
      params: machineFilter,
      icon: glyphs.machine,
      label: t('machines:list.title'),
    },
    {
      screen: 'Labels',
      params: machineFilter,
      icon: LABELS_ICON,
      label: t('machines:list.labels'),
    },
    ...links,
  ]);
  const countFact = {
    icon: glyphs.machine,
    label: t('machines:list.group.inService'),
    value: machineCount === null ? '–' : countLabel(machineCount),
  };
  return (
    <DetailFrame
      title={t(`machines:picker.${kind}.label`)}
      onBack={goBack}
      banner={<ConnectionBanner />}
      summary={
        record && <RecordCard id={record.name} facts={[countFact, ...facts]} />
      }
      actions={
        record && (
          <IconButton
            variant="onHeader"
            icon={glyphs.edit}
            label={t('common:edit')}
            onPress={onEdit}
          />
        )
      }
    >
      {record ? (
        <MenuCard title={t('related')} items={menuItems} />
      ) : (
        <AbsentRecord
          phase={deletion?.dialog.busy ? 'loading' : phase}
          retry={retry}
        />
      )}
      {record && deletion && (
        <>
          <Button
            variant="outline"
            icon={glyphs.remove}
            label={t(`${kind}.delete`)}
            onPress={() => deletion.request({ id: record.id })}
          />
          <ConfirmDialog
            {...deletion.dialog}
            destructive
            title={t('deleteTitle', { name: record.name })}
            message={t('deleteMessage')}
            confirmLabel={t('common:delete')}
          />
        </>
      )}
      {children}
    </DetailFrame>
  );
}
