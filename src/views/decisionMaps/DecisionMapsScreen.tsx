import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import { MAP_ICON } from '@components/decisionMaps/mapStyles';
import MachineSelect from '@components/machines/MachineSelect';
import UnsentRow from '@components/outbox/UnsentRow';
import {
  type EmptyStateProps,
  glyphs,
  IconButton,
  ListFrame,
  PagedList,
  Pill,
  RowCard,
} from '@ui';
import {
  type MapList,
  useMapList,
} from '@viewmodels/decisionMaps/MapListViewModel';
import { useMapRun } from '@viewmodels/decisionMaps/MapRunViewModel';

export default function DecisionMapsScreen(): ReactElement {
  const { t } = useTranslation('decisionMaps');
  const maps = useMapList();
  const { machineId, machine, openDrafts } = maps;
  const isMachineAbsent = !!machineId && !machine.record;
  const emptyState = useEmptyState(maps);
  return (
    <ListFrame
      body="list"
      title={t('title')}
      onBack={maps.goBack}
      banner={<ConnectionBanner />}
      actions={
        openDrafts && (
          <IconButton
            variant="onHeader"
            icon={glyphs.edit}
            label={t('drafts.title')}
            onPress={openDrafts}
          />
        )
      }
    >
      <PagedList
        list={maps.list}
        keyOf={({ map }) => map.id}
        renderItem={({ map, isInProgress }) => (
          <RowCard
            testID="decision-map"
            icon={MAP_ICON}
            title={map.title}
            body={t('version', { version: map.version })}
            badges={
              isInProgress && (
                <Pill
                  tone="info"
                  icon={glyphs.time}
                  label={t('list.inProgress')}
                />
              )
            }
            onPress={() => maps.openMap(map.id)}
          />
        )}
        empty={isMachineAbsent ? null : emptyState}
        header={
          <>
            {maps.unsentRuns.map(entry => (
              <UnsentRow key={entry.id} entry={entry}>
                <UnsentRunCard
                  runId={entry.id}
                  onPress={() => maps.openRun(entry.id)}
                />
              </UnsentRow>
            ))}
            <MachineSelect value={machineId} onChange={maps.selectMachine} />
          </>
        }
        footer={isMachineAbsent && <AbsentRecord {...machine} />}
      />
    </ListFrame>
  );
}

function UnsentRunCard({
  runId,
  onPress,
}: {
  runId: string;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation('decisionMaps');
  const { record } = useMapRun(runId);
  return (
    <RowCard
      icon={glyphs.history}
      tone="neutral"
      title={t('run.title')}
      body={record?.title}
      onPress={record ? onPress : undefined}
    />
  );
}

function useEmptyState({
  machineId,
  barrier,
  openDrafts,
}: MapList): EmptyStateProps {
  const { t } = useTranslation('decisionMaps');
  if (barrier) {
    return { icon: glyphs.locked, title: t('unavailable'), message: barrier };
  }
  return {
    icon: MAP_ICON,
    title: t(machineId ? 'list.empty' : 'list.chooseMachine'),
    message: t(machineId ? 'list.emptyHint' : 'list.chooseMachineHint'),
    action: openDrafts
      ? { icon: glyphs.edit, label: t('drafts.title'), onPress: openDrafts }
      : undefined,
  };
}
