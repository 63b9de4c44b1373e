import { businessCalendarSchema, WEEKDAYS } from '@models/sla/BusinessCalendar';
import { MINUTE_MS } from '@models/sla/Interval';
import {
  MAX_TARGET_MINUTES,
  PRIORITIES,
  reachableMinutes,
  slaRulesSchema,
} from '@models/sla/SlaPolicy';
import { DateTime } from 'luxon';
import { z } from 'zod';

const MAX_MINUTES_AFTER_START = 100 * 365 * 24 * 60;

const MESSAGES: Record<string, string> = {
  invalidTime:
    'expected a time such as 08:00; only the end of a span may be 24:00',
  invalidDate: 'expected a date such as 2027-12-25',
  emptySpan:
    'a span must not end when it starts; a whole day is 00:00 to 24:00',
  unknownTimeZone: 'expected a time zone such as Europe/Berlin',
  noOpenTime: 'the calendar has no open time',
  tooManySpans: 'too many spans on one day',
  tooManyHolidays: 'too many holidays',
  wholeMinutes: 'expected a whole number of minutes',
  targetTooShort: 'a target is at least 1 minute',
  targetTooLong: `a target is at most ${MAX_TARGET_MINUTES} minutes`,
  targetOutOfReach: 'this would take more than ten years on this calendar',
};

const NOT_AN_INSTANT =
  'expected an instant with its offset, such as 2027-03-01T09:00:00Z';

const instant = z
  .string(NOT_AN_INSTANT)
  .regex(/:.*(Z|[+-][\d:]+)$/, NOT_AN_INSTANT)
  .transform(text => DateTime.fromISO(text.replace(' ', 'T')).toMillis())
  .pipe(z.number(NOT_AN_INSTANT));

const pauses = z
  .array(
    z
      .tuple([instant, instant])
      .transform(([from, to]) => ({ from, to }))
      .refine(({ from, to }) => from <= to, 'the pause ends before it starts'),
  )
  .default([]);

const calendar = z
  .object({
    timeZone: z.string(),
    week: z.partialRecord(
      z.enum(WEEKDAYS),
      z.array(z.tuple([z.string(), z.string()])),
    ),
    holidays: z.array(z.string()).default([]),
  })
  .transform(({ timeZone, week, holidays }): unknown => ({
    timeZone,
    week: Object.fromEntries(
      WEEKDAYS.map(day => [
        day,
        (week[day] ?? []).map(([from, to]) => ({ from, to })),
      ]),
    ),
    holidays: holidays.map(date => ({ date, name: '', fromCountry: false })),
    holidayCountry: null,
  }))
  .pipe(businessCalendarSchema)
  .nullable();

const minutesAfterStart = z.number().min(0).max(MAX_MINUTES_AFTER_START);
const priority = z.enum(PRIORITIES);

const step = z.discriminatedUnion('do', [
  z.object({ at: minutesAfterStart, do: z.literal('priority'), to: priority }),
  z.object({
    at: minutesAfterStart,
    do: z.enum([
      'assign',
      'note',
      'auto_reply',
      'agent_reply',
      'customer_reply',
      'wait',
      'resume',
      'resolve',
      'reopen',
      'close',
    ]),
  }),
]);

const targets = z.record(
  priority,
  z
    .object({
      response: z.number(),
      nextReply: z.number().nullish(),
      resolve: z.number(),
    })
    .transform(target => ({
      responseMinutes: target.response,
      nextReplyMinutes: target.nextReply ?? null,
      resolveMinutes: target.resolve,
    })),
);

const common = {
  id: z.union([z.string(), z.number()]),
  calendar,
  start: instant,
};

const slaCase = z.discriminatedUnion('kind', [
  z.object({
    ...common,
    kind: z.literal('due'),
    minutes: z.number().min(0),
    pauses,
  }),
  z.object({ ...common, kind: z.literal('elapsed'), end: instant, pauses }),
  z.object({
    ...common,
    kind: z.literal('ticket'),
    targets,
    priority,
    steps: z.array(step).default([]),
    now: minutesAfterStart,
  }),
]);

export type SlaCase = z.infer<typeof slaCase>;
export type CaseStep = z.infer<typeof step>;

const describeIssues = (error?: z.ZodError): string[] =>
  (error?.issues ?? []).map(({ path, message }) =>
    [path.join('.'), MESSAGES[message] ?? message].filter(Boolean).join(': '),
  );

function contradictions(given: SlaCase): string[] {
  switch (given.kind) {
    case 'due':
      return given.minutes > reachableMinutes(given.calendar)
        ? [`minutes: ${MESSAGES.targetOutOfReach}`]
        : [];
    case 'elapsed':
      return minutesAfterStart.safeParse((given.end - given.start) / MINUTE_MS)
        .success
        ? []
        : ['end: expected an instant within 100 years after start'];
    case 'ticket':
      return describeIssues(slaRulesSchema.safeParse(given).error);
  }
}

/** Throws an error that names the first bad case and its fields. */
export function parseCases(json: unknown): SlaCase[] {
  if (!Array.isArray(json)) {
    throw new Error('expected a JSON array of cases');
  }
  return json.map((raw, index) => {
    const { data, error } = slaCase.safeParse(raw);
    const problems = data ? contradictions(data) : describeIssues(error);
    if (!data || problems.length > 0) {
      const name = raw?.id === undefined ? '' : ` (${JSON.stringify(raw.id)})`;
      throw new Error(`case ${index + 1}${name}: ${problems.join('; ')}`);
    }
    return data;
  });
}
