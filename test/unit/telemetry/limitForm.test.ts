import { expect, test } from 'vitest';
import {
  createLimitFormSchema,
  type LimitFormValues,
  toLimitFormValues,
} from '@models/telemetry/LimitForm';

const SELECTION = {
  targetType: 'model',
  targetId: 'press',
  sensor: 'pressure',
} as const;

const parseForm = (locale: string, values: Partial<LimitFormValues>) =>
  createLimitFormSchema(locale).safeParse({
    ...toLimitFormValues(SELECTION, null, locale),
    ...values,
  });

test.each([
  ['en', '-2.5', -2.5],
  ['de', '-2,5', -2.5],
  ['de', '2.5', 2.5],
  ['es', '1,500', 1.5],
  ['en', '1.500', 1.5],
  ['en', '0', 0],
] as const)('in %s the threshold %s is %d', (locale, lower, expected) => {
  expect(parseForm(locale, { lower }).data?.lower).toBe(expected);
});

test.each([
  ['en', { upper: '1,500' }, 'invalidNumber'],
  ['de', { upper: '1.500' }, 'invalidNumber'],
  ['es-MX', { upper: '1,500' }, 'invalidNumber'],
  ['en', {}, 'thresholdRequired'],
  ['en', { lower: '5', upper: '4' }, 'upperBelowLower'],
  ['en', { lower: '5', checklist: 'x'.repeat(201) }, 'invalidChecklist'],
] as const)('in %s the form %j gives %s', (locale, values, message) => {
  expect(parseForm(locale, values).error?.issues).toMatchObject([{ message }]);
});

test('a saved limit is unchanged by a round trip through the form', () => {
  const { data: limit } = parseForm('de', {
    lower: '0,125',
    upper: '1500',
    opensTicket: true,
    checklist: 'Filter prüfen\n\n Öl nachfüllen ',
  });

  const values = toLimitFormValues(SELECTION, limit, 'de');

  expect(limit?.checklist).toEqual(['Filter prüfen', 'Öl nachfüllen']);
  expect(parseForm('de', values).data).toEqual(limit);
});
