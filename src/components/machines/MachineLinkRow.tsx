import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { glyphs, RowCard } from '@ui';
import { useMachineLink } from '@viewmodels/machines/MachineLinkViewModel';

/** Opens the machine. Renders nothing for a member who cannot read it. */
export default function MachineLinkRow({
  machineId,
}: {
  machineId: string;
}): ReactElement | null {
  const { t } = useTranslation('machines');
  const link = useMachineLink(machineId);
  return (
    link && (
      <RowCard
        icon={glyphs.machine}
        title={t('detail.title')}
        subtitle={link.serial}
        onPress={link.open}
      />
    )
  );
}
