import { expect, test } from 'vitest';
import { planFormSchema } from '@models/maintenance/MaintenanceForms';

const parseForm = (fields: object) =>
  planFormSchema.safeParse({
    target: 'machine',
    targetId: 'machine',
    title: 'Oil change',
    type: 'preventive',
    intervalDays: '30',
    intervalHours: '',
    checklist: '',
    lastDoneDate: null,
    lastDoneHours: '',
    ...fields,
  });

test.each([
  ['intervalDays', '0', 'intervalNotPositive'],
  ['intervalDays', '-30', 'intervalNotPositive'],
  ['intervalHours', '0', 'intervalNotPositive'],
  ['intervalHours', '-1', 'intervalNotPositive'],
  ['intervalHours', '1.000', 'integerRequired'],
  ['intervalDays', '', 'intervalRequired'],
])('%s "%s" fails with %s', (field, text, message) => {
  expect(parseForm({ [field]: text }).error.issues[0]).toMatchObject({
    path: [field],
    message,
  });
});

test('blank checklist lines are dropped', () => {
  expect(
    parseForm({ checklist: ' Drain \n\nRefill\n' }).data.checklist,
  ).toEqual(['Drain', 'Refill']);
});
