import { useFormats } from '@i18n/formats';
import type { Alarm } from '@models/telemetry/Alarm';
import { formatAlarmTitle } from '@models/telemetry/AlarmText';
import { formatMeasurement } from '@models/telemetry/Sensor';

interface TelemetryFormats {
  formatValue(value: number, unit: string | null): string;
  formatTitle(alarm: Alarm): string;
}

export function useTelemetryFormats(): TelemetryFormats {
  const { locale } = useFormats();
  return {
    formatValue: (value, unit) => formatMeasurement(value, unit, locale),
    formatTitle: alarm => formatAlarmTitle(alarm, locale),
  };
}
