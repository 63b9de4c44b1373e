import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { DAY, HOUR } from '@models/common/Time';
import type { IntervalUnit, Ratio } from '@models/reports/Report';

interface MetricFormats {
  formatCount(count: number): string;
  formatRatio(ratio: Ratio): string;
  formatDuration(durationMs: number | null): string;
  formatRating(score: number | null): string;
  formatIntervalStart(firstDay: string, unit: IntervalUnit): string;
}

export function useMetricFormats(): MetricFormats {
  const { t } = useTranslation(['reports', 'common']);
  const formats = useFormats();
  return {
    formatCount: count => formats.number(count),
    formatRatio(ratio) {
      if (ratio.total === 0) {
        return t('noValue');
      }
      // Rounded down, so that 100% always means that no target was missed.
      const share = Math.floor((100 * ratio.count) / ratio.total) / 100;
      const percent = formats.number(share, { style: 'percent' });
      return t('ratio', { percent, part: ratio.count, total: ratio.total });
    },
    formatDuration(durationMs) {
      if (durationMs === null) {
        return t('noValue');
      }
      // Service time stays in hours, because a service day is not 24 hours long.
      return durationMs < DAY
        ? formats.duration(durationMs)
        : t('common:duration.hours', { count: Math.round(durationMs / HOUR) });
    },
    formatRating: score =>
      score === null
        ? t('noValue')
        : t('outOfFive', {
            score: formats.number(score, { maximumFractionDigits: 1 }),
          }),
    formatIntervalStart: (firstDay, unit) =>
      DateTime.fromISO(firstDay, { locale: formats.locale }).toLocaleString(
        unit === 'month'
          ? { month: 'short', year: 'numeric' }
          : { day: 'numeric', month: 'short' },
      ),
  };
}
