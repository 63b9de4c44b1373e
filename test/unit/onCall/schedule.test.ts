import { describe, expect, test } from 'vitest';
import { phoneNumberSchema } from '@models/common/PhoneNumber';
import {
  expandSchedule,
  shiftScheduleSchema,
} from '@models/onCall/ShiftSchedule';

const NIGHT_SHIFT = {
  agentId: 'agent',
  phone: '+49 30 23125000',
  timeZone: 'Europe/Berlin',
  startDate: '2026-01-09',
  startTime: '18:00',
  endDate: '2026-01-10',
  endTime: '08:00',
};

const formatUtc = instant => new Date(instant).toISOString().slice(5, 16);

const expandToUtc = fields =>
  expandSchedule(shiftScheduleSchema.parse({ ...NIGHT_SHIFT, ...fields })).map(
    ({ start, end }) => `${formatUtc(start)}/${formatUtc(end)}`,
  );

describe('expansion', () => {
  test.each([
    ['Europe/Berlin', '01-09T17:00/01-10T07:00'],
    ['Asia/Kathmandu', '01-09T12:15/01-10T02:15'],
    ['America/Los_Angeles', '01-10T02:00/01-10T16:00'],
  ])('a night shift in %s is %s in UTC', (timeZone, expected) => {
    expect(expandToUtc({ timeZone })).toEqual([expected]);
  });

  test('a daily shift keeps its local times when the clocks go forward', () => {
    expect(
      expandToUtc({
        startDate: '2026-03-27',
        endDate: '2026-03-28',
        recurrence: 'daily',
        repeatUntil: '2026-03-29',
      }),
    ).toEqual([
      '03-27T17:00/03-28T07:00',
      '03-28T17:00/03-29T06:00',
      '03-29T16:00/03-30T06:00',
    ]);
  });

  test('a weekly shift keeps its local times when the clocks go back', () => {
    expect(
      expandToUtc({
        startDate: '2026-10-24',
        endDate: '2026-10-25',
        recurrence: 'weekly',
        repeatUntil: '2026-11-06',
      }),
    ).toEqual(['10-24T16:00/10-25T07:00', '10-31T17:00/11-01T07:00']);
  });

  test.each([
    ['skipped', '2026-03-28', '2026-03-29', '03-29T01:30'],
    ['repeated', '2026-10-24', '2026-10-25', '10-25T00:30'],
  ])(
    'a handover at a %s local time leaves no gap or overlap',
    (_, startDate, endDate, handover) => {
      const [before, after] = expandToUtc({
        startDate,
        startTime: '02:30',
        endDate,
        endTime: '02:30',
        recurrence: 'daily',
        repeatUntil: endDate,
      });
      expect(before.split('/')[1]).toBe(handover);
      expect(after.split('/')[0]).toBe(handover);
    },
  );

  test('a weekday series skips Saturday and Sunday', () => {
    expect(
      expandToUtc({ recurrence: 'weekdays', repeatUntil: '2026-01-12' }),
    ).toEqual(['01-09T17:00/01-10T07:00', '01-12T17:00/01-13T07:00']);
  });
});

test.each([
  [{ endDate: '2026-01-09' }, 'shiftEndAfterStart'],
  [{ endDate: '2026-01-09', endTime: '18:00' }, 'shiftEndAfterStart'],
  [
    {
      startDate: '2026-03-29',
      startTime: '02:00',
      endDate: '2026-03-29',
      endTime: '03:00',
    },
    'shiftEndAfterStart',
  ],
  [{ endDate: '2026-02-10' }, 'shiftTooLong'],
  [{ recurrence: 'daily' }, 'repeatUntilAfterStart'],
  [{ recurrence: 'daily', repeatUntil: '2026-01-01' }, 'repeatUntilAfterStart'],
  [{ recurrence: 'daily', repeatUntil: '2026-04-11' }, 'seriesTooLong'],
  [{ recurrence: 'weekly', repeatUntil: '9999-12-31' }, 'seriesTooLong'],
  [{ timeZone: 'Mars/Olympus' }, 'unknownTimeZone'],
])('%o is rejected with %s', (fields, expected) => {
  const { error } = shiftScheduleSchema.safeParse({
    ...NIGHT_SHIFT,
    ...fields,
  });
  expect(error.issues.map(({ message }) => message)).toEqual([expected]);
});

describe('phone numbers', () => {
  test.each([
    '+49 30 23125000',
    '0049 30 23125-000',
    '+49 (0)30 / 23 125 000',
    '\u202a+49\u00a030\u00a023125000\u202c',
  ])('%j is normalised to E.164', input => {
    expect(phoneNumberSchema.parse(input)).toBe('+493023125000');
  });

  test.each(['', '030 23125000', '+49 3', '*#06#', '+49 30 23125000 ext. 5'])(
    '%j is rejected',
    input => {
      expect(phoneNumberSchema.safeParse(input).success).toBe(false);
    },
  );
});
