import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { isStaff } from '@models/accounts/Access';
import type { Machine } from '@models/machines/Machine';
import { RowCard } from '@ui';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { useTelemetryStatus } from '@viewmodels/telemetry/TelemetryStatusViewModel';
import { SENSOR_ICON } from './telemetryIcons';
import TelemetryPills from './TelemetryPills';

/** A customer sees it only once the machine has sent readings. */
export default function MachineTelemetryRow({
  machine,
}: {
  machine: Machine;
}): ReactElement | null {
  const { t } = useTranslation('telemetry');
  const { dateTime } = useFormats();
  const member = useMember();
  const status = useTelemetryStatus(machine);
  const { barrier, phase, lastReadingAt, alarmCount } = status;
  const row = {
    testID: 'machine-telemetry',
    icon: SENSOR_ICON,
    title: t('title'),
    onPress: status.openPanel,
  };
  if (lastReadingAt !== null) {
    return (
      <RowCard
        {...row}
        tone={alarmCount > 0 ? 'danger' : 'info'}
        body={t('status.lastReading', { time: dateTime(lastReadingAt) })}
        badges={<TelemetryPills status={status} />}
      />
    );
  }
  const canConnect = !barrier && isStaff(member) && machine.state === 'active';
  return canConnect ? (
    <RowCard
      {...row}
      tone="neutral"
      body={phase === 'missing' ? t('sensors.empty') : undefined}
    />
  ) : null;
}
