import { DateTime } from 'luxon';
import type { Language } from '@models/common/Language';
import type { Alarm } from './Alarm';
import { formatMeasurement } from './Sensor';

/** The server writes these into tickets and work orders, so they are not in the app's string tables. */
const ALARM_TEXTS = {
  en: {
    below: 'below',
    above: 'above',
    describe: (sensor: string, value: string, time: string): string =>
      `The sensor ${sensor} read ${value} on ${time}.`,
  },
  de: {
    below: 'unter',
    above: 'über',
    describe: (sensor: string, value: string, time: string): string =>
      `Der Sensor ${sensor} hat am ${time} den Wert ${value} gemessen.`,
  },
} satisfies Record<Language, object>;

export function formatAlarmTitle(
  { sensor, direction, threshold, unit }: Alarm,
  language: Language,
): string {
  const limit = formatMeasurement(threshold, unit, language);
  return `${sensor} ${ALARM_TEXTS[language][direction]} ${limit}`;
}

export function formatAlarmDescription(
  { sensor, triggerValue, triggeredAt, unit }: Alarm,
  language: Language,
): string {
  return ALARM_TEXTS[language].describe(
    sensor,
    formatMeasurement(triggerValue, unit, language),
    DateTime.fromMillis(triggeredAt, {
      zone: 'utc',
      locale: language,
    }).toLocaleString(DateTime.DATETIME_FULL),
  );
}
