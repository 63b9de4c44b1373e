import { z } from 'zod';
import { timeZoneSchema } from '@models/common/Fields';
import {
  DAY_MS,
  type Interval,
  joinIntervals,
  MINUTE_MS,
  WEEK_MS,
} from './Interval';

export const WEEKDAYS = [
  'mon',
  'tue',
  'wed',
  'thu',
  'fri',
  'sat',
  'sun',
] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const CALENDAR_LIMITS = {
  spansPerDay: 12,
  holidays: 500,
  holidayName: 100,
} as const;

const openSpanSchema = z
  .object({
    from: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalidTime'),
    to: z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'invalidTime'),
  })
  .refine(span => span.from !== span.to, { error: 'emptySpan', path: ['to'] });

/** Wall-clock times. A span whose `to` is before its `from` ends on the next day. */
export type OpenSpan = z.infer<typeof openSpanSchema>;

const holidaySchema = z.object({
  date: z.iso.date('invalidDate'),
  name: z.string().trim().max(CALENDAR_LIMITS.holidayName),
  /** Came from `holidayCountry`, so it is replaced when that is expanded again. */
  fromCountry: z.boolean(),
});

/** Closes its date from midnight to midnight, also within an overnight span. */
export type Holiday = z.infer<typeof holidaySchema>;

export const businessCalendarSchema = z.object({
  timeZone: timeZoneSchema,
  week: z
    .record(
      z.enum(WEEKDAYS),
      z.array(openSpanSchema).max(CALENDAR_LIMITS.spansPerDay, 'tooManySpans'),
    )
    .refine(week => WEEKDAYS.some(day => week[day].length > 0), 'noOpenTime'),
  holidays: z
    .array(holidaySchema)
    .max(CALENDAR_LIMITS.holidays, 'tooManyHolidays'),
  /** A country such as `DE`, or one of its regions such as `DE-BY`. */
  holidayCountry: z
    .string()
    .regex(/^[A-Z]{2}(-[A-Za-z0-9]{1,8})?$/, 'unknownCountry')
    .nullable(),
});

export type BusinessCalendar = z.infer<typeof businessCalendarSchema>;

const ZERO = '0'.charCodeAt(0);

// Every due time reads a whole week of these, so no substrings are made.
const twoDigits = (text: string, at: number): number =>
  (text.charCodeAt(at) - ZERO) * 10 + (text.charCodeAt(at + 1) - ZERO);

const sinceMidnight = (time: string): number =>
  (twoDigits(time, 0) * 60 + twoDigits(time, 3)) * MINUTE_MS;

/** The open time of an ordinary week, measured from Monday 00:00. */
export function weeklyOpenings(week: BusinessCalendar['week']): Interval[] {
  const openings: Interval[] = [];
  WEEKDAYS.forEach((weekday, day) => {
    for (const span of week[weekday]) {
      const lastDay = span.to < span.from ? day + 1 : day;
      const to = lastDay * DAY_MS + sinceMidnight(span.to);
      openings.push({
        from: day * DAY_MS + sinceMidnight(span.from),
        to: Math.min(to, WEEK_MS),
      });
      if (to > WEEK_MS) {
        openings.push({ from: 0, to: to - WEEK_MS });
      }
    }
  });
  return joinIntervals(openings);
}
