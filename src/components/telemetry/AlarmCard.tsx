import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { dotted } from '@models/history/EventWording';
import type { Alarm } from '@models/telemetry/Alarm';
import { Pill, RowCard } from '@ui';
import {
  type AlarmActions,
  useAlarmMachine,
} from '@viewmodels/telemetry/AlarmsViewModel';
import { useTelemetryFormats } from '@viewmodels/telemetry/TelemetryFormatsViewModel';
import AlarmTicketButton from './AlarmTicketButton';
import { ALARM_ICON, ALARM_STYLES } from './telemetryIcons';

interface Props {
  alarm: Alarm;
  actions: AlarmActions;
  showsMachine?: boolean;
}

export default function AlarmCard({
  alarm,
  actions,
  showsMachine,
}: Props): ReactElement {
  const { t } = useTranslation('telemetry');
  const { dateTime } = useFormats();
  const { formatTitle, formatValue } = useTelemetryFormats();
  const machine = useAlarmMachine(showsMachine ? alarm : null);
  const { status, triggeredAt, triggerValue, unit } = alarm;
  return (
    <RowCard
      testID="alarm"
      icon={ALARM_ICON}
      tone={status === 'active' ? 'danger' : 'neutral'}
      title={formatTitle(alarm)}
      subtitle={machine?.serial}
      body={dotted(dateTime(triggeredAt), formatValue(triggerValue, unit))}
      badges={
        <Pill {...ALARM_STYLES[status]} label={t(`alarm.status.${status}`)} />
      }
      onPress={() => actions.openAlarm(alarm.id)}
    >
      <AlarmTicketButton compact alarm={alarm} actions={actions} />
    </RowCard>
  );
}
