import type Holidays from 'date-holidays';
import type { HolidaysTypes } from 'date-holidays';
import type { Language } from '@models/common/Language';
import { Refusal } from '@models/common/Refusal';
import { DAY, HOUR } from '@models/common/Time';
import { type CountryHoliday, datesFrom } from '@models/plans/CountryHolidays';
import { type Choices, placeSchema } from '@models/plans/PlanOperations';
import { CALENDAR_LIMITS } from '@models/sla/BusinessCalendar';

// Last year is kept because a moved ticket is recounted from its creation.
const YEARS_FROM_NOW = [-1, 0, 1, 2, 3];

// Loaded on first use: the data is large, and no other command needs it.
async function openAlmanac(): Promise<Holidays> {
  const { default: Almanac } = await import('date-holidays');
  return new Almanac();
}

export const countryCodes = async (): Promise<string[]> =>
  Object.keys((await openAlmanac()).getCountries());

/** The regions of a place's country. */
export async function regionsAround(
  place: string,
  language: Language,
): Promise<Choices> {
  const country = place.slice(0, 2);
  return Object.entries(
    (await openAlmanac()).getStates(country, language) ?? {},
  )
    .map(([code, label]) => ({ value: `${country}-${code}`, label }))
    .filter(({ value }) => placeSchema.safeParse(value).success);
}

/** A half day stays open. A day that ends at sunset, which the data puts at 18:00, is whole. */
function wholeDays({ date, start, end }: HolidaysTypes.Holiday): string[] {
  const [from, to] = [start.getTime(), end.getTime()];
  return datesFrom(date.slice(0, 10), Math.ceil((to - from) / DAY) + 1).filter(
    day => from <= Date.parse(day) && Date.parse(day) + 18 * HOUR <= to,
  );
}

export async function publicHolidays(
  place: string,
  language: Language,
  now: number,
): Promise<CountryHoliday[]> {
  const almanac = await openAlmanac();
  const [country = '', region] = place.split('-');
  const known = region ? almanac.getStates(country) : almanac.getCountries();
  if (!Object.keys(known ?? {}).includes(region ?? country)) {
    throw new Refusal('unknownCountry');
  }
  const namedIn = (languages: Language[]): HolidaysTypes.Holiday[] => {
    almanac.init(
      { country, state: region },
      { languages, timezone: 'UTC', types: ['public'] },
    );
    return YEARS_FROM_NOW.flatMap(years =>
      almanac.getHolidays(new Date(now).getUTCFullYear() + years),
    );
  };
  const names = new Map(
    namedIn([language, 'en']).map(({ rule, name }) => [rule, name]),
  );
  const byKey = new Map<string, CountryHoliday>();
  for (const holiday of namedIn(['en'])) {
    const key = holiday.name;
    byKey.set(key, {
      key,
      name: (names.get(holiday.rule) ?? key).slice(
        0,
        CALENDAR_LIMITS.holidayName,
      ),
      dates: [...(byKey.get(key)?.dates ?? []), ...wholeDays(holiday)],
    });
  }
  return [...byKey.values()].filter(({ dates }) => dates.length > 0);
}
