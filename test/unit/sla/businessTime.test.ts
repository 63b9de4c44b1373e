import { WEEKDAYS } from '@models/sla/BusinessCalendar';
import { businessTime } from '@models/sla/BusinessTime';
import { DEFAULT_SLA_RULES, slaRulesSchema } from '@models/sla/SlaPolicy';
import { describe, expect, test } from 'vitest';
import { calendarOf, MINUTE, office, onDays, START, termsOf } from './support';

const minutesOver = (calendar, date, days) => {
  const from = Date.parse(date);
  return (
    businessTime(calendar).count(from, from + days * 1440 * MINUTE) / MINUTE
  );
};

describe('open time', () => {
  test.each([
    [
      'a span in the skipped hour',
      'Europe/Berlin',
      { sun: ['02:00-03:00'] },
      '2027-03-26',
      0,
    ],
    [
      'a span that opens in it',
      'Europe/Berlin',
      { sun: ['02:30-04:00'] },
      '2027-03-26',
      60,
    ],
    [
      'a span in the repeated hour',
      'Europe/Berlin',
      { sun: ['02:15-02:45'] },
      '2027-10-29',
      60,
    ],
    [
      'a half-hour change',
      'Australia/Lord_Howe',
      { sun: ['00:00-24:00'] },
      '2027-10-01',
      1410,
    ],
    [
      'a skipped midnight',
      'America/Sao_Paulo',
      { sun: ['00:00-02:00'] },
      '2017-10-13',
      60,
    ],
    [
      'a skipped day',
      'Pacific/Apia',
      { fri: ['08:00-17:00'] },
      '2011-12-28',
      0,
    ],
    [
      'overlapping spans',
      'UTC',
      { mon: ['10:00-14:00', '08:00-12:00'] },
      '2027-03-01',
      360,
    ],
    [
      'Sunday night into Monday',
      'UTC',
      { sun: ['22:00-06:00'] },
      '2027-03-06',
      480,
    ],
  ])('%s', (_, zone, week, date, minutes) => {
    expect(minutesOver(calendarOf(zone, week), date, 4)).toBe(minutes);
  });

  test('a holiday takes only its own date out of an overnight span', () => {
    const nights = date => calendarOf('UTC', { mon: ['22:00-06:00'] }, [date]);
    expect(minutesOver(nights('2027-03-01'), '2027-03-01', 4)).toBe(360);
    expect(minutesOver(nights('2027-03-02'), '2027-03-01', 4)).toBe(120);
  });

  test('due is closing time, and one millisecond more is the next opening', () => {
    const friday = Date.parse('2027-03-05T16:00+01:00');
    const time = businessTime(office());
    expect(time.add(friday, 60 * MINUTE)).toBe(
      Date.parse('2027-03-05T17:00+01:00'),
    );
    expect(time.add(friday, 60 * MINUTE + 1)).toBe(
      Date.parse('2027-03-08T08:00:00.001+01:00'),
    );
  });

  test('a calendar that never shuts gives real time over years', () => {
    const always = calendarOf(
      'Africa/Casablanca',
      onDays(WEEKDAYS, '00:00-24:00'),
    );
    const years = 3000 * 1440 * MINUTE + 7;
    expect(businessTime(always).add(START, years)).toBe(START + years);
  });

  test('what has no answer throws and does not loop', () => {
    expect(() => businessTime(calendarOf('UTC', {}))).toThrow('no open time');
    expect(() =>
      businessTime({ ...office(), timeZone: 'Mars/Base' }).add(START, 1),
    ).toThrow('Unknown time zone');
    expect(() => businessTime(office()).add(START, NaN)).toThrow(
      'Not a length',
    );
    expect(() => businessTime(office()).add(NaN, 1)).toThrow('Not an instant');
  });
});

describe('policy', () => {
  test('the default and an office calendar are accepted unchanged', () => {
    const rules = { ...DEFAULT_SLA_RULES, calendar: office(['2027-12-25']) };
    expect(slaRulesSchema.parse(DEFAULT_SLA_RULES)).toEqual(DEFAULT_SLA_RULES);
    expect(slaRulesSchema.parse(rules)).toEqual(rules);
  });

  test.each([
    ['noOpenTime', { calendar: calendarOf('UTC', {}) }],
    ['unknownTimeZone', { calendar: { ...office(), timeZone: 'Mars/Base' } }],
    ['invalidTime', { calendar: calendarOf('UTC', { mon: ['24:00-08:00'] }) }],
    ['emptySpan', { calendar: calendarOf('UTC', { mon: ['08:00-08:00'] }) }],
    ['invalidDate', { calendar: office(['2027-02-30']) }],
    [
      'targetOutOfReach',
      { calendar: calendarOf('UTC', { mon: ['08:00-08:01'] }) },
    ],
    ['targetTooShort', { nextReply: 0 }],
    ['targetTooLong', { nextReply: 525_601 }],
    ['wholeMinutes', { nextReply: 1.5 }],
  ])('refuses %s', (message, options) => {
    const { error } = slaRulesSchema.safeParse(termsOf(options));
    expect(new Set(error.issues.map(issue => issue.message))).toEqual(
      new Set([message]),
    );
  });
});
