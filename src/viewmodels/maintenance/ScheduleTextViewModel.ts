import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import type {
  HoursForecast,
  Intervals,
  Schedule,
} from '@models/maintenance/NextDue';

export interface LimitExplanation {
  limit: 'days' | 'hours';
  /** For example "Every 30 days". */
  interval: string;
  date: string;
  reason: string;
}

interface ScheduleText {
  formatDueDate(date: string | null): string;
  formatIntervals(intervals: Intervals): string;
  explainLimits(
    schedule: Schedule & { lastDoneDate: string | null },
  ): LimitExplanation[];
}

export function useScheduleText(): ScheduleText {
  const { t } = useTranslation('maintenance');
  const formats = useFormats();
  const formatDueDate = (date: string | null): string =>
    date ? formats.date(date) : t('due.noDate');

  function explainHours({
    state,
    dueReading,
    hoursPerDay,
    latestReadingAt,
  }: HoursForecast): string {
    const values = {
      rate: formats.number(hoursPerDay ?? 0, { maximumFractionDigits: 1 }),
      date: formats.date(latestReadingAt ?? 0),
    };
    return compact([
      dueReading !== null && t('due.atReading', { hours: dueReading }),
      t(`due.hours.${state}`, values),
    ]).join(' ');
  }

  return {
    formatDueDate,
    formatIntervals: ({ intervalDays, intervalHours }) =>
      compact([
        intervalDays && t('interval.days', { count: intervalDays }),
        intervalHours && t('interval.hours', { count: intervalHours }),
      ]).join(' · '),
    explainLimits: ({
      intervalDays,
      intervalHours,
      startDate,
      lastDoneDate,
      nextDue: { daysDate, hours },
    }) =>
      compact([
        intervalDays !== null && {
          limit: 'days' as const,
          interval: t('interval.days', { count: intervalDays }),
          date: formatDueDate(daysDate),
          reason: t(
            startDate === lastDoneDate ? 'due.sinceService' : 'due.sinceStart',
            {
              date: formats.date(startDate),
            },
          ),
        },
        intervalHours !== null &&
          hours !== null && {
            limit: 'hours' as const,
            interval: t('interval.hours', { count: intervalHours }),
            date: formatDueDate(hours.date),
            reason: explainHours(hours),
          },
      ]),
  };
}
