import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import MachineLinkRow from '@components/machines/MachineLinkRow';
import AlarmTicketButton from '@components/telemetry/AlarmTicketButton';
import AlarmTicketDialog from '@components/telemetry/AlarmTicketDialog';
import SensorChart from '@components/telemetry/SensorChart';
import {
  ALARM_STYLES,
  SENSOR_ICON,
} from '@components/telemetry/telemetryIcons';
import { MAINTENANCE_ICONS } from '@components/workOrders/workOrderStyles';
import { useFormats } from '@i18n/formats';
import { MINUTE } from '@models/common/Time';
import type { Alarm } from '@models/telemetry/Alarm';
import {
  Card,
  DetailFrame,
  type Fact,
  Notice,
  Pill,
  RecordCard,
  RowCard,
} from '@ui';
import {
  useAlarmActions,
  useAlarmPage,
} from '@viewmodels/telemetry/AlarmsViewModel';
import { useTelemetryFormats } from '@viewmodels/telemetry/TelemetryFormatsViewModel';

export default function AlarmScreen(): ReactElement {
  const { t } = useTranslation(['telemetry', 'workOrders']);
  const { duration } = useFormats();
  const { machine, sensor, goBack, ...page } = useAlarmPage();
  const actions = useAlarmActions();
  const alarm = page.alarm.record;
  const frame = {
    title: t('alarm.title'),
    onBack: goBack,
    banner: <ConnectionBanner />,
  };
  if (!alarm) {
    return (
      <DetailFrame {...frame}>
        <AbsentRecord {...page.alarm} />
      </DetailFrame>
    );
  }
  const { machineId, mergedInto, workOrderId } = alarm;
  const { openWorkOrder } = actions;
  return (
    <DetailFrame
      {...frame}
      summary={<AlarmSummary alarm={alarm} serial={machine?.serial ?? ''} />}
      footer={
        !mergedInto && <AlarmTicketButton alarm={alarm} actions={actions} />
      }
    >
      {mergedInto && (
        <Notice
          message={t('alarm.mergedHint')}
          action={{
            label: t('alarm.open'),
            onPress: () => actions.openAlarm(mergedInto),
          }}
        />
      )}
      {sensor && (
        <Card key={alarm.id}>
          <SensorChart machineId={machineId} sensor={sensor} alarm={alarm} />
        </Card>
      )}
      {alarm.status === 'active' && (
        <Notice
          message={t('alarm.recoveryHint', {
            duration: duration(alarm.recoveryMinutes * MINUTE),
          })}
        />
      )}
      {workOrderId && openWorkOrder && (
        <RowCard
          icon={MAINTENANCE_ICONS.workOrder}
          title={t('workOrders:title')}
          onPress={() => openWorkOrder(workOrderId)}
        />
      )}
      <RowCard
        icon={SENSOR_ICON}
        title={t('alarm.allSensors')}
        onPress={() => actions.openPanel(machineId)}
      />
      <MachineLinkRow machineId={machineId} />
      <AlarmTicketDialog actions={actions} />
    </DetailFrame>
  );
}

function AlarmSummary({
  alarm,
  serial,
}: {
  alarm: Alarm;
  serial: string;
}): ReactElement {
  const { t } = useTranslation('telemetry');
  const { dateTime } = useFormats();
  const { formatTitle, formatValue } = useTelemetryFormats();
  const { status, unit, lastBreach, recoveredAt } = alarm;
  const formatReading = (at: number, value: number): string =>
    `${dateTime(at)}\n${formatValue(value, unit)}`;
  const facts: Fact[] = [
    {
      label: t('alarm.firstBreach'),
      value: formatReading(alarm.triggeredAt, alarm.triggerValue),
    },
    {
      label: t('alarm.lastBreach'),
      value: formatReading(lastBreach.at, lastBreach.value),
    },
  ];
  if (recoveredAt !== null) {
    const label = t('alarm.status.recovered');
    facts.push({ label, value: dateTime(recoveredAt) });
  }
  return (
    <RecordCard
      id={serial}
      status={
        <Pill {...ALARM_STYLES[status]} label={t(`alarm.status.${status}`)} />
      }
      title={formatTitle(alarm)}
      facts={facts}
    />
  );
}
