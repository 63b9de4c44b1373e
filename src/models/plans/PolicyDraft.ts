import {
  type BusinessCalendar,
  type OpenSpan,
  type Weekday,
  WEEKDAYS,
} from '@models/sla/BusinessCalendar';
import type { SlaRules } from '@models/sla/SlaPolicy';
import { ownHolidays } from './CountryHolidays';
import type { SlaPolicy } from './Subscription';

type Week = BusinessCalendar['week'];

/** A policy being edited. It keeps its calendar while set to 24x7, so that switching loses nothing. */
export interface PolicyDraft extends BusinessCalendar {
  targets: SlaRules['targets'];
  alwaysOpen: boolean;
  workedHolidays: string[];
}

export const WORKDAYS = WEEKDAYS.slice(0, 5);

export const withHours = (
  week: Week,
  days: readonly Weekday[],
  spans: OpenSpan[],
): Week => ({
  ...week,
  ...Object.fromEntries(days.map(day => [day, spans])),
});

export const OFFICE_HOURS: OpenSpan = { from: '08:00', to: '17:00' };
const CLOSED_WEEK: Week = {
  mon: [],
  tue: [],
  wed: [],
  thu: [],
  fri: [],
  sat: [],
  sun: [],
};

export const officeCalendar = (timeZone: string): BusinessCalendar => ({
  timeZone,
  week: withHours(CLOSED_WEEK, WORKDAYS, [OFFICE_HOURS]),
  holidays: [],
  holidayCountry: null,
});

export function draftOf(
  { rules, workedHolidays }: SlaPolicy,
  homeZone: string,
): PolicyDraft {
  const calendar = rules.calendar ?? officeCalendar(homeZone);
  return {
    ...calendar,
    holidays: ownHolidays(calendar.holidays),
    targets: rules.targets,
    alwaysOpen: rules.calendar === null,
    workedHolidays,
  };
}

export function rulesOf({
  targets,
  alwaysOpen,
  timeZone,
  week,
  holidays,
  holidayCountry,
}: PolicyDraft): SlaRules {
  return {
    targets,
    calendar: alwaysOpen ? null : { timeZone, week, holidays, holidayCountry },
  };
}
