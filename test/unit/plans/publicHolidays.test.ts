import { expect, test } from 'vitest';
import { closedDays, MOST_OWN_HOLIDAYS } from '@models/plans/CountryHolidays';
import { CALENDAR_LIMITS } from '@models/sla/BusinessCalendar';
import { countryCodes, publicHolidays } from '@server/plans/publicHolidays';

const closedIn = async (place: string) =>
  closedDays(
    [],
    await publicHolidays(place, 'en', Date.UTC(2027, 0, 7)),
    [],
  ).map(({ date }) => date);

test.each([
  ['DE-BY', '2027-01-06', true, 'a holiday of the region'],
  ['DE', '2027-01-06', false, 'a holiday of some regions only'],
  ['DE', '2027-02-14', false, 'only an observance'],
  ['US', '2027-07-05', true, 'the substitute for a Sunday'],
  ['KR', '2027-09-16', true, 'the last of three days'],
  ['KR', '2027-09-17', false, 'the day after them'],
  ['IS', '2027-12-24', false, 'a half day'],
  ['AE', '2027-03-08', false, 'the day on whose evening a feast begins'],
  ['AE', '2027-03-11', true, 'the day on whose evening it ends'],
])('%s on %s: closed is %s, as it is %s', async (place, date, isClosed) => {
  expect((await closedIn(place)).includes(date)).toBe(isClosed);
});

test(
  "every country's dates fit beside the most that can be entered by hand",
  { timeout: 120_000 },
  async () => {
    for (const country of await countryCodes()) {
      expect((await closedIn(country)).length, country).toBeLessThanOrEqual(
        CALENDAR_LIMITS.holidays - MOST_OWN_HOLIDAYS,
      );
    }
  },
);
