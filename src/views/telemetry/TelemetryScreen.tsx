import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import AlarmCard from '@components/telemetry/AlarmCard';
import AlarmTicketDialog from '@components/telemetry/AlarmTicketDialog';
import SensorCard from '@components/telemetry/SensorCard';
import {
  ALARM_ICON,
  LIMIT_ICON,
  SENSOR_ICON,
} from '@components/telemetry/telemetryIcons';
import TelemetryPills from '@components/telemetry/TelemetryPills';
import { refusalText } from '@i18n/messages';
import type { Machine } from '@models/machines/Machine';
import { TELEMETRY_LIMITS } from '@models/telemetry/Sensor';
import {
  ChipRow,
  DetailFrame,
  EmptyState,
  type FrameProps,
  glyphs,
  IconButton,
  PagedList,
  RecordCard,
  Text,
} from '@ui';
import { useMachineNames } from '@viewmodels/machines/MachineNamesViewModel';
import {
  useAlarmActions,
  useMachineAlarms,
} from '@viewmodels/telemetry/AlarmsViewModel';
import {
  type TelemetryPanel,
  useTelemetryPage,
  useTelemetryPanel,
} from '@viewmodels/telemetry/TelemetryViewModel';

interface TabProps {
  machine: Machine;
  panel: TelemetryPanel;
}

export default function TelemetryScreen(): ReactElement {
  const { t } = useTranslation('telemetry');
  const { machine, goBack } = useTelemetryPage();
  const frame = {
    title: t('title'),
    onBack: goBack,
    banner: <ConnectionBanner />,
  };
  return machine.record ? (
    <Panel {...frame} machine={machine.record} />
  ) : (
    <DetailFrame {...frame}>
      <AbsentRecord {...machine} />
    </DetailFrame>
  );
}

function Panel({
  machine,
  ...frame
}: FrameProps & { machine: Machine }): ReactElement {
  const { t, i18n } = useTranslation('telemetry');
  const { model } = useMachineNames(machine);
  const panel = useTelemetryPanel(machine);
  const { status, openLimits } = panel;
  if (status.barrier) {
    return (
      <DetailFrame {...frame}>
        <EmptyState
          icon={glyphs.locked}
          title={t('locked')}
          message={refusalText(i18n, { code: status.barrier, values: {} })}
        />
      </DetailFrame>
    );
  }
  const TabContent = panel.tab === 'alarms' ? AlarmsTab : SensorsTab;
  return (
    <DetailFrame
      {...frame}
      body="list"
      summary={
        <RecordCard
          id={machine.serial}
          title={model}
          badges={
            status.sensors.length > 0 && <TelemetryPills status={status} />
          }
        />
      }
      actions={
        openLimits && (
          <IconButton
            variant="onHeader"
            icon={LIMIT_ICON}
            label={t('limits.title')}
            onPress={openLimits}
          />
        )
      }
    >
      <TabContent machine={machine} panel={panel} />
    </DetailFrame>
  );
}

function TabChips({ panel }: Pick<TabProps, 'panel'>): ReactElement {
  const { t } = useTranslation('telemetry');
  return (
    <ChipRow
      label={t('title')}
      options={[
        { value: 'sensors', label: t('sensors.title') },
        { value: 'alarms', label: t('alarms.title') },
      ]}
      value={panel.tab}
      onChange={panel.setTab}
    />
  );
}

function SensorsTab({ machine, panel }: TabProps): ReactElement {
  const { t } = useTranslation(['telemetry', 'api']);
  const { openAlarm } = useAlarmActions();
  const { openApiKeys, status } = panel;
  const { sensors, phase, retry } = status;
  return (
    <PagedList
      list={{
        items: sensors,
        phase: phase === 'missing' ? 'ready' : phase,
        retry,
      }}
      keyOf={({ name }) => name}
      header={<TabChips panel={panel} />}
      renderItem={sensor => (
        <SensorCard
          machine={machine}
          sensor={sensor}
          isExpanded={sensor.name === panel.expandedName}
          onToggle={() => panel.toggleSensor(sensor.name)}
          onOpenAlarm={openAlarm}
        />
      )}
      empty={{
        icon: SENSOR_ICON,
        title: t('sensors.empty'),
        message: t(openApiKeys ? 'sensors.adminHint' : 'sensors.emptyHint'),
        action: openApiKeys
          ? { label: t('api:title'), onPress: openApiKeys }
          : undefined,
      }}
      footer={
        sensors.length > 0 && (
          <Text centered variant="caption">
            {t('sensors.retention', { days: TELEMETRY_LIMITS.retentionDays })}
          </Text>
        )
      }
    />
  );
}

function AlarmsTab({ machine, panel }: TabProps): ReactElement {
  const { t } = useTranslation('telemetry');
  const list = useMachineAlarms(machine.id);
  const actions = useAlarmActions();
  return (
    <>
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        header={<TabChips panel={panel} />}
        renderItem={alarm => <AlarmCard alarm={alarm} actions={actions} />}
        empty={{
          icon: ALARM_ICON,
          title: t('alarms.empty.all'),
          message: t('alarms.emptyHint'),
        }}
      />
      <AlarmTicketDialog actions={actions} />
    </>
  );
}
