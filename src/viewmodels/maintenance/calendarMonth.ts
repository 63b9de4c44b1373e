import { chunk, range } from 'es-toolkit';
import { DateTime } from 'luxon';
import { addDays } from '@models/maintenance/CalendarDate';

export const DAYS_PER_WEEK = 7;

export interface CalendarMonth {
  from: string;
  to: string;
  /** From Monday. Days outside the month are null. */
  weeks: (string | null)[][];
}

/** The month that is `monthOffset` months after the one that contains `date`. */
export function getCalendarMonth(
  date: string,
  monthOffset: number,
): CalendarMonth {
  const first = DateTime.fromISO(date, { zone: 'utc' })
    .startOf('month')
    .plus({ months: monthOffset });
  const from = first.toISODate() ?? date;
  const dayCount = first.endOf('month').day;
  const leadingCount = first.weekday - 1;
  const cellCount =
    Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  const cells = range(-leadingCount, cellCount - leadingCount).map(dayIndex =>
    dayIndex >= 0 && dayIndex < dayCount ? addDays(from, dayIndex) : null,
  );
  return {
    from,
    to: addDays(from, dayCount - 1),
    weeks: chunk(cells, DAYS_PER_WEEK),
  };
}
