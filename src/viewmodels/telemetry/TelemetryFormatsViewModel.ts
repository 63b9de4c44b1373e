import { useTranslation } from 'react-i18next';
import { supportedLanguage } from '@models/common/Language';
import type { Alarm } from '@models/telemetry/Alarm';
import { formatAlarmTitle } from '@models/telemetry/AlarmText';
import { formatMeasurement } from '@models/telemetry/Sensor';

interface TelemetryFormats {
  formatValue(value: number, unit: string | null): string;
  formatTitle(alarm: Alarm): string;
}

export function useTelemetryFormats(): TelemetryFormats {
  const language = supportedLanguage(useTranslation().i18n.language);
  return {
    formatValue: (value, unit) => formatMeasurement(value, unit, language),
    formatTitle: alarm => formatAlarmTitle(alarm, language),
  };
}
