import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@ui';
import type { TelemetryStatus } from '@viewmodels/telemetry/TelemetryStatusViewModel';
import { ALARM_ICON, STALE_ICON } from './telemetryIcons';

export default function TelemetryPills({
  status: { sensors, alarmCount, staleCount },
}: {
  status: TelemetryStatus;
}): ReactElement {
  const { t } = useTranslation('telemetry');
  const liveCount = sensors.length - staleCount;
  return (
    <>
      {alarmCount > 0 && (
        <Pill
          tone="danger"
          icon={ALARM_ICON}
          label={t('status.alarms', { count: alarmCount })}
        />
      )}
      {staleCount > 0 && (
        <Pill
          tone="warning"
          icon={STALE_ICON}
          label={t('status.stale', { count: staleCount })}
        />
      )}
      {liveCount > 0 && (
        <Pill
          tone="success"
          icon="access-point"
          label={t('status.live', { count: liveCount })}
        />
      )}
    </>
  );
}
