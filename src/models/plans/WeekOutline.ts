import {
  type BusinessCalendar,
  type Weekday,
  WEEKDAYS,
} from '@models/sla/BusinessCalendar';

export interface DayRun {
  first: Weekday;
  last: Weekday;
  hours: string;
}

/** The open days, with neighbours that have the same hours joined, as on a shop door. */
export function weekOutline(week: BusinessCalendar['week']): DayRun[] {
  const runs: DayRun[] = [];
  for (const day of WEEKDAYS) {
    const hours = week[day]
      .map(({ from, to }) => `${from}–${to}`)
      .sort()
      .join(', ');
    const run = runs[runs.length - 1];
    if (run?.hours === hours) {
      run.last = day;
    } else {
      runs.push({ first: day, last: day, hours });
    }
  }
  return runs.filter(run => run.hours !== '');
}
