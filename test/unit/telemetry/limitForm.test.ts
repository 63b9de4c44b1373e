import { expect, test } from 'vitest';
import type { Language } from '@models/common/Language';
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

const parseForm = (language: Language, values: Partial<LimitFormValues>) =>
  createLimitFormSchema(language).safeParse({
    ...toLimitFormValues(SELECTION, null, language),
    ...values,
  });

test.each([
  ['en', '-2.5', -2.5],
  ['de', '-2,5', -2.5],
  ['de', '2.5', 2.5],
  ['en', '1.500', 1.5],
  ['en', '0', 0],
] as const)('in %s the threshold %s is %d', (language, lower, expected) => {
  expect(parseForm(language, { lower }).data?.lower).toBe(expected);
});

test.each([
  ['en', { upper: '1,500' }, 'invalidNumber'],
  ['de', { upper: '1.500' }, 'invalidNumber'],
  ['en', {}, 'thresholdRequired'],
  ['en', { lower: '5', upper: '4' }, 'upperBelowLower'],
  ['en', { lower: '5', checklist: 'x'.repeat(201) }, 'invalidChecklist'],
] as const)('in %s the form %j gives %s', (language, values, message) => {
  expect(parseForm(language, values).error?.issues).toMatchObject([
    { message },
  ]);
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
