import { z } from 'zod';
import { lineSchema } from '@models/common/Fields';
import { DAY } from '@models/common/Time';
import {
  businessCalendarSchema,
  CALENDAR_LIMITS,
  type Holiday,
} from '@models/sla/BusinessCalendar';
import { slaRulesSchema } from '@models/sla/SlaPolicy';
import { datesFrom, MOST_OWN_HOLIDAYS } from './CountryHolidays';

export interface TypedDuration {
  hours: string;
  minutes: string;
}

export const typedDuration = (minutes: number | null): TypedDuration => ({
  hours: String(Math.floor((minutes ?? 0) / 60) || ''),
  minutes: String((minutes ?? 0) % 60 || ''),
});

const durationSchema = z
  .object({ hours: z.string().trim(), minutes: z.string().trim() })
  .refine(({ hours, minutes }) => /^\d*$/.test(hours + minutes), 'wholeMinutes')
  .transform(({ hours, minutes }) =>
    hours || minutes ? Number(hours) * 60 + Number(minutes) : null,
  );

export const targetsFormSchema = z
  .object({
    responseMinutes: durationSchema,
    nextReplyMinutes: durationSchema,
    resolveMinutes: durationSchema,
  })
  .pipe(slaRulesSchema.shape.targets.valueType);

export const dayFormSchema = z.object({
  spans: businessCalendarSchema.shape.week.valueType,
  toWorkdays: z.boolean(),
});

const daysIn = ({
  first,
  last,
}: {
  first: string;
  last: string | null;
}): number => (Date.parse(last ?? first) - Date.parse(first)) / DAY + 1;

/** One day, or a run of them such as a works shutdown. */
export const closureFormSchema = z
  .object({
    name: lineSchema(CALENDAR_LIMITS.holidayName),
    first: z.iso.date('invalidDate'),
    last: z.iso.date('invalidDate').nullable(),
  })
  .refine(days => !(daysIn(days) < 1), {
    error: 'lastDayFirst',
    path: ['last'],
  })
  .refine(days => !(daysIn(days) > MOST_OWN_HOLIDAYS), {
    error: 'tooManyHolidays',
    path: ['last'],
  })
  .transform((days): Holiday[] =>
    datesFrom(days.first, daysIn(days)).map(date => ({
      date,
      name: days.name,
      fromCountry: false,
    })),
  );
