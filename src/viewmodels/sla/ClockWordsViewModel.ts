import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { MINUTE } from '@models/common/Time';
import type { SlaBadge } from '@models/sla/SlaBadge';

export interface ClockWords {
  /** Never in days, since a day of service hours is not 24 hours. */
  hours(minutes: number): string;
  /** Such as "At risk · 9 min left". */
  standing(badge: SlaBadge): string;
  /** Names the clock and the state, for screen readers. */
  spoken(badge: SlaBadge): string;
}

/** Seconds show only within a minute of the deadline, so that a list of clocks stays calm. */
const coarse = (ms: number): number =>
  Math.abs(ms) < MINUTE ? ms : ms - (ms % MINUTE);

export function useClockWords(): ClockWords {
  const { t } = useTranslation(['sla', 'common']);
  const formats = useFormats();
  return useMemo(() => {
    const timeOf = ({ leftMs }: SlaBadge): string =>
      formats.duration(coarse(leftMs ?? 0));
    return {
      hours(minutes) {
        const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
        return [
          hours > 0 && t('common:duration.hours', { count: hours }),
          (rest > 0 || hours === 0) &&
            t('common:duration.minutes', { count: rest }),
        ]
          .filter(Boolean)
          .join(' ');
      },
      standing: badge => t(`standing.${badge.state}`, { time: timeOf(badge) }),
      spoken: badge =>
        t(`spoken.${badge.state}`, {
          clock: t(`clock.${badge.clock}`),
          time: timeOf(badge),
        }),
    };
  }, [t, formats]);
}
