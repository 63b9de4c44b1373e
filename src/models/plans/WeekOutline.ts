import {
  type BusinessCalendar,
  type OpenSpan,
  type Weekday,
  WEEKDAYS,
} from '@models/sla/BusinessCalendar';

export interface DayRun {
  first: Weekday;
  last: Weekday;
  hours: string;
}

export const spansText = (spans: readonly OpenSpan[]): string =>
  spans
    .map(({ from, to }) => `${from}–${to}`)
    .sort()
    .join(', ');

/** The open days, with neighbours that have the same hours joined, as on a shop door. */
export function weekOutline(week: BusinessCalendar['week']): DayRun[] {
  const runs: DayRun[] = [];
  for (const day of WEEKDAYS) {
    const hours = spansText(week[day]);
    const run = runs[runs.length - 1];
    if (run?.hours === hours) {
      run.last = day;
    } else {
      runs.push({ first: day, last: day, hours });
    }
  }
  return runs.filter(run => run.hours !== '');
}
