import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Machine } from '@models/machines/Machine';
import { glyphs, Pill, RowCard } from '@ui';
import { useMachineMapsRow } from '@viewmodels/decisionMaps/MapListViewModel';
import { MAP_ICON } from './mapStyles';

/** Shown once the machine's model has a map that the member may run. */
export default function MachineMapsRow({
  machine,
}: {
  machine: Machine;
}): ReactElement | null {
  const { t } = useTranslation('decisionMaps');
  const { rows, openList } = useMachineMapsRow(machine);
  return rows.length > 0 ? (
    <RowCard
      testID="machine-maps"
      icon={MAP_ICON}
      title={t('title')}
      body={t('mapCount', { count: rows.length })}
      badges={
        rows.some(({ isInProgress }) => isInProgress) && (
          <Pill tone="info" icon={glyphs.time} label={t('list.inProgress')} />
        )
      }
      onPress={openList}
    />
  ) : null;
}
