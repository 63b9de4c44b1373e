import { useMemo } from 'react';
import type { TFunction } from 'i18next';
import { DateTime, Duration } from 'luxon';
import { useTranslation } from 'react-i18next';
import { getFormatLocale } from '@models/common/Language';
import { formatMoney } from '@models/common/NumberFormats';

export interface Formats {
  /** The BCP-47 tag that these formats use. */
  locale: string;
  /** An instant, or a calendar day as YYYY-MM-DD. */
  date(at: number | string): string;
  time(at: number, zone?: string): string;
  /** The year shows only when it is not this one. */
  dateTime(at: number, zone?: string): string;
  /** The two largest units, such as "2 h 5 min". */
  duration(ms: number): string;
  fileSize(bytes: number): string;
  number(value: number, options?: Intl.NumberFormatOptions): string;
  /** `amount` is an exact decimal string, such as "1249.50". */
  money(amount: string, currency: string): string;
}

const UNITS = ['days', 'hours', 'minutes', 'seconds'] as const;

export function formatsFor(locale: string, t: TFunction): Formats {
  const moment = (at: number, zone?: string): DateTime =>
    DateTime.fromMillis(at, { locale, zone });
  return {
    locale,
    date: at =>
      (typeof at === 'string'
        ? DateTime.fromISO(at, { locale })
        : moment(at)
      ).toLocaleString(DateTime.DATE_MED),
    time: (at, zone) => moment(at, zone).toLocaleString(DateTime.TIME_SIMPLE),
    dateTime(at, zone) {
      const { year, ...withoutYear } = DateTime.DATETIME_MED;
      const shown = moment(at, zone);
      return shown.toLocaleString(
        shown.year === DateTime.now().year
          ? withoutYear
          : DateTime.DATETIME_MED,
      );
    },
    duration(ms) {
      const parts = Duration.fromMillis(Math.abs(ms)).shiftTo(...UNITS);
      const counted = UNITS.map(unit => ({
        unit,
        count: Math.floor(parts[unit]),
      }));
      const largest = counted.findIndex(({ count }) => count > 0);
      const shown = counted
        .slice(largest, largest + 2)
        .filter(({ count }) => count > 0);
      return (
        shown
          .map(({ unit, count }) => t(`duration.${unit}`, { count }))
          .join(' ') || t('duration.minutes', { count: 0 })
      );
    },
    fileSize(bytes) {
      const [size, unit] =
        bytes < 2 ** 20
          ? [Math.ceil(bytes / 2 ** 10), t('sizeUnit.kilobytes')]
          : [bytes / 2 ** 20, t('sizeUnit.megabytes')];
      return `${size.toLocaleString(locale, {
        maximumFractionDigits: 1,
      })} ${unit}`;
    },
    number: (value, options) => value.toLocaleString(locale, options),
    money: (amount, currency) => formatMoney(amount, currency, locale),
  };
}

export function useFormats(): Formats {
  const { t, i18n } = useTranslation();
  return useMemo(
    () => formatsFor(getFormatLocale(i18n.language), t),
    [t, i18n.language],
  );
}
