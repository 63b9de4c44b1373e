import { expect, test } from 'vitest';
import type { z } from 'zod';
import { closuresOf } from '@models/plans/CountryHolidays';
import { savePlan } from '@models/plans/PlanOperations';
import { officeCalendar, withHours } from '@models/plans/PolicyDraft';
import {
  closureFormSchema,
  targetsFormSchema,
  typedDuration,
} from '@models/plans/PolicyForms';
import { weekOutline } from '@models/plans/WeekOutline';

const complaint = (parsed: z.ZodSafeParseResult<unknown>) =>
  parsed.error?.issues[0].message;

test.each([
  ['249', 'EUR', '249.00'],
  [' 19,9 ', 'EUR', '19.90'],
  ['0.07', 'USD', '0.07'],
  ['007', 'JPY', '7'],
  ['1,005', 'KWD', '1.005'],
  ['999999999.99', 'EUR', '999999999.99'],
  ['1,200', 'EUR', 'tooManyDecimals'],
  ['1.000', 'JPY', 'tooManyDecimals'],
  ['1.200,50', 'EUR', 'invalidAmount'],
  ['1e3', 'EUR', 'invalidAmount'],
  ['-1', 'EUR', 'invalidAmount'],
])('a fee of "%s" %s gives %s', (monthlyFee, currency, expected) => {
  const parsed = savePlan.payload.safeParse({
    name: 'Gold',
    coveredModules: [],
    ownPolicy: false,
    monthlyFee,
    currency,
  });
  expect(parsed.data?.monthlyFee ?? complaint(parsed)).toBe(expected);
});

test.each([
  ['1', '30', 90],
  ['', '90', 90],
  ['48', ' ', 2880],
  ['', '', 'wholeMinutes'],
  ['1,5', '', 'wholeMinutes'],
  ['0', '0', 'targetTooShort'],
  ['8761', '', 'targetTooLong'],
])(
  'a target of "%s" hours and "%s" minutes gives %s',
  (hours, minutes, expected) => {
    const parsed = targetsFormSchema.safeParse({
      responseMinutes: { hours, minutes },
      nextReplyMinutes: typedDuration(null),
      resolveMinutes: typedDuration(605),
    });
    expect(parsed.data ?? complaint(parsed)).toEqual(
      typeof expected === 'string'
        ? expected
        : {
            responseMinutes: expected,
            nextReplyMinutes: null,
            resolveMinutes: 605,
          },
    );
  },
);

test('a shutdown over New Year closes each day, and is listed as one', () => {
  const shutdown = {
    name: 'Shutdown',
    first: '2027-12-30',
    last: '2028-01-02',
  };
  const days = closureFormSchema.parse(shutdown);
  expect(days.map(day => day.date)).toEqual([
    '2027-12-30',
    '2027-12-31',
    '2028-01-01',
    '2028-01-02',
  ]);
  expect(closuresOf(days)).toEqual([shutdown]);
});

test.each([
  ['', null, 'invalidDate'],
  ['2027-02-30', null, 'invalidDate'],
  ['2027-05-02', '2027-05-01', 'lastDayFirst'],
  ['2027-05-02', '9999-05-01', 'tooManyHolidays'],
])('closing from "%s" to %s is refused as %s', (first, last, expected) => {
  expect(
    complaint(closureFormSchema.safeParse({ name: '', first, last })),
  ).toBe(expected);
});

test('a week is outlined without bridging a closed day', () => {
  const week = withHours(officeCalendar('UTC').week, ['thu'], []);
  expect(weekOutline(week)).toEqual([
    { first: 'mon', last: 'wed', hours: '08:00–17:00' },
    { first: 'fri', last: 'fri', hours: '08:00–17:00' },
  ]);
});
