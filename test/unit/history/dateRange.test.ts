import { expect, test } from 'vitest';
import { getRecentRange, toInstantRange } from '@models/history/DateRange';

test('a day with a daylight-saving change spans its 23 local hours', () => {
  const day = '2026-03-29';
  expect(toInstantRange({ from: day, to: day }, 'Europe/Berlin')).toEqual({
    from: Date.parse('2026-03-29T00:00:00.000+01:00'),
    to: Date.parse('2026-03-29T23:59:59.999+02:00'),
  });
});

test('the last 7 days include today', () => {
  const now = new Date(2026, 2, 7, 12).getTime();
  expect(getRecentRange(7, now)).toEqual({ from: '2026-03-01', to: null });
});
