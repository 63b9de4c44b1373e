import { DateTime } from 'luxon';

/** Inclusive calendar days as YYYY-MM-DD. Null leaves that end open. */
export interface DateRange {
  from: string | null;
  to: string | null;
}

export const UNBOUNDED_RANGE: DateRange = { from: null, to: null };

export const isReversed = ({ from, to }: DateRange): boolean =>
  from !== null && to !== null && from > to;

/** The first and last millisecond of the range in `zone`, which defaults to the device's. */
export function toInstantRange(
  { from, to }: DateRange,
  zone?: string,
): {
  from?: number;
  to?: number;
} {
  return {
    from: from ? DateTime.fromISO(from, { zone }).toMillis() : undefined,
    to: to ? DateTime.fromISO(to, { zone }).endOf('day').toMillis() : undefined,
  };
}

/** The last `dayCount` days, including the day of `now`. */
export const getRecentRange = (dayCount: number, now: number): DateRange => ({
  from: DateTime.fromMillis(now)
    .minus({ days: dayCount - 1 })
    .toISODate(),
  to: null,
});

export const isSameDay = (first: number, second: number): boolean =>
  DateTime.fromMillis(first).hasSame(DateTime.fromMillis(second), 'day');
