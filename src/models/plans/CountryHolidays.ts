import { z } from 'zod';
import { DAY } from '@models/common/Time';
import type { Holiday } from '@models/sla/BusinessCalendar';

/** Half of a calendar's room; the rest is kept for the country's dates. */
export const MOST_OWN_HOLIDAYS = 250;

export const countryHolidaySchema = z.object({
  /** The same in every year and language. */
  key: z.string(),
  name: z.string(),
  dates: z.array(z.string()),
});

export type CountryHoliday = z.infer<typeof countryHolidaySchema>;

export const ownHolidays = (holidays: readonly Holiday[]): Holiday[] =>
  holidays.filter(holiday => !holiday.fromCountry);

/** In order, with each date once. Of two on one date, the later in the list stays. */
export const distinctHolidays = (holidays: readonly Holiday[]): Holiday[] =>
  [...new Map(holidays.map(holiday => [holiday.date, holiday])).values()].sort(
    (a, b) => (a.date < b.date ? -1 : 1),
  );

/** The days entered by hand, and those of the country on which nobody works. */
export function closedDays(
  holidays: readonly Holiday[],
  country: readonly CountryHoliday[],
  worked: readonly string[],
): Holiday[] {
  return distinctHolidays([
    ...country
      .filter(({ key }) => !worked.includes(key))
      .flatMap(({ name, dates }) =>
        dates.map(date => ({ date, name, fromCountry: true })),
      ),
    ...ownHolidays(holidays),
  ]);
}

export const datesFrom = (first: string, count: number): string[] =>
  Array.from({ length: count }, (_, day) =>
    new Date(Date.parse(first) + day * DAY).toISOString().slice(0, 10),
  );

export interface Closure {
  name: string;
  first: string;
  last: string;
}

/** Joins days of one name that follow each other. */
export function closuresOf(holidays: readonly Holiday[]): Closure[] {
  const closures: Closure[] = [];
  for (const { date, name } of distinctHolidays(holidays)) {
    const open = closures[closures.length - 1];
    if (
      open?.name === name &&
      Date.parse(date) - Date.parse(open.last) === DAY
    ) {
      open.last = date;
    } else {
      closures.push({ name, first: date, last: date });
    }
  }
  return closures;
}
