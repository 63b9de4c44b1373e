import { DateTime } from 'luxon';
import { type Language, supportedLanguage } from '@models/common/Language';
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
  es: {
    below: 'por debajo de',
    above: 'por encima de',
    describe: (sensor: string, value: string, time: string): string =>
      `El sensor ${sensor} midió ${value} el ${time}.`,
  },
  fr: {
    below: 'en dessous de',
    above: 'au-dessus de',
    describe: (sensor: string, value: string, time: string): string =>
      `Le capteur ${sensor} a mesuré ${value} le ${time}.`,
  },
  it: {
    below: 'sotto',
    above: 'sopra',
    describe: (sensor: string, value: string, time: string): string =>
      `Il sensore ${sensor} ha rilevato ${value} in data ${time}.`,
  },
} satisfies Record<Language, object>;

export function formatAlarmTitle(
  { sensor, direction, threshold, unit }: Alarm,
  locale: string,
): string {
  const texts = ALARM_TEXTS[supportedLanguage(locale)];
  const limit = formatMeasurement(threshold, unit, locale);
  return `${sensor} ${texts[direction]} ${limit}`;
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
