import { expect, test } from 'vitest';
import { getCalendarMonth } from '@viewmodels/maintenance/calendarMonth';

test('a month that starts on a Sunday has six empty cells before it', () => {
  const { weeks } = getCalendarMonth('2026-03-15', 0);
  expect(weeks[0]).toEqual([...Array(6).fill(null), '2026-03-01']);
  expect(weeks.at(-1)).toEqual([
    '2026-03-30',
    '2026-03-31',
    ...Array(5).fill(null),
  ]);
});

test('the month after 31 January is February', () => {
  expect(getCalendarMonth('2028-01-31', 1)).toMatchObject({
    from: '2028-02-01',
    to: '2028-02-29',
  });
});
