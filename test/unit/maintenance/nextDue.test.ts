import { range } from 'es-toolkit';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { HOUR } from '@models/common/Time';
import { addDays, toTimestamp } from '@models/maintenance/CalendarDate';
import {
  addSensorReading,
  addTypedReading,
  createHourMeter,
  getHoursPerDay,
} from '@models/maintenance/HourMeter';
import {
  computeSchedule,
  createIntervalStart,
  updateSchedule,
} from '@models/maintenance/NextDue';

const START_DATE = '2026-03-01';
const EMPTY_METER = createHourMeter('machine', 'organization');

const createReading = (dayOffset: number, hours: number) => ({
  at: toTimestamp(START_DATE) + dayOffset * 24 * HOUR,
  hours,
});

/** `readings` are [days after START_DATE, hours]. */
const createMeter = (...readings: [number, number][]) =>
  readings
    .map(reading => createReading(...reading))
    .reduce(addSensorReading, EMPTY_METER);

const createSchedule = (meter, fields = {}) =>
  computeSchedule(
    {
      intervalDays: null,
      intervalHours: 500,
      startDate: START_DATE,
      startHours: 1000,
      ...fields,
    },
    meter,
  );

const computeNextDue = (meter, fields = {}) =>
  createSchedule(meter, fields).nextDue;

afterEach(() => {
  vi.unstubAllEnvs();
});

describe.each([
  'Europe/Berlin',
  'America/Los_Angeles',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Australia/Lord_Howe',
])('in %s', timeZone => {
  test.each([
    ['2026-03-01', '2026-03-31'],
    ['2026-10-03', '2026-11-02'],
    ['2028-02-01', '2028-03-02'],
  ])('30 days after %s is %s', (startDate, expected) => {
    vi.stubEnv('TZ', timeZone);
    const fields = { startDate, intervalDays: 30, intervalHours: null };
    expect(computeNextDue(EMPTY_METER, fields)).toMatchObject({
      date: expected,
      limit: 'days',
    });
  });
});

test('hours give the date when the recent rate reaches them first', () => {
  const meter = createMeter([0, 1000], [10, 1200]);
  expect(computeNextDue(meter, { intervalDays: 30 })).toMatchObject({
    date: '2026-03-26',
    limit: 'hours',
    hours: { state: 'estimated', hoursPerDay: 20, dueReading: 1500 },
  });
});

test('days give the date when the hours are reached later', () => {
  const meter = createMeter([0, 1000], [10, 1100]);
  expect(computeNextDue(meter, { intervalDays: 30 })).toMatchObject({
    date: '2026-03-31',
    limit: 'days',
    hours: { date: '2026-04-20' },
  });
});

describe.each([
  ['noReadings', EMPTY_METER],
  ['noRate', createMeter([0, 1000])],
  ['idle', createMeter([0, 1000], [5, 1100], [40, 1100])],
])('with %s', (state, meter) => {
  test('hours alone give no date', () => {
    expect(computeNextDue(meter)).toMatchObject({
      date: null,
      limit: null,
      hours: { state },
    });
  });

  test('the days still apply', () => {
    expect(computeNextDue(meter, { intervalDays: 90 }).date).toBe('2026-05-30');
  });
});

test('the rate covers only the last 30 days', () => {
  expect(getHoursPerDay(createMeter([0, 0], [30, 600], [60, 660]))).toBe(2);
});

test('the rate is at most 24 hours a day', () => {
  expect(getHoursPerDay(createMeter([0, 0], [1, 300]))).toBe(24);
});

test('hours that are already reached are due on the date the meter passed them', () => {
  expect(
    computeNextDue(createMeter([0, 1000], [60, 1600])).hours,
  ).toMatchObject({
    state: 'reached',
    date: '2026-04-20',
  });
});

test('reached hours keep their date after the old samples are dropped', () => {
  const dailyReadings = range(400).map((day): [number, number] => [
    day,
    1000 + 10 * day,
  ]);
  const reached = createSchedule(createMeter(...dailyReadings.slice(0, 60)));
  const later = updateSchedule(reached, {}, createMeter(...dailyReadings));
  expect(later.nextDue.date).toBe('2026-04-20');
});

test('a service without a recent reading counts its hours from the service date', () => {
  const meter = createMeter([-100, 0], [-90, 100]);
  const start = createIntervalStart(START_DATE, toTimestamp(START_DATE), meter);
  expect(computeNextDue(meter, start).date).toBe(addDays(START_DATE, 50));
});

test('the hours at a service are interpolated once a later reading exists', () => {
  const meter = createMeter([-10, 900], [10, 1100]);
  expect(createSchedule(meter, { startHours: null }).startHours).toBe(1000);
});

test('a replaced meter keeps the hours that the old one counted', () => {
  const meter = createMeter([0, 1000], [30, 1300], [31, 10], [40, 100]);
  expect(computeNextDue(meter).hours).toMatchObject({
    date: '2026-04-20',
    dueReading: 200,
  });
});

test('a used replacement meter does not add the hours that it already shows', () => {
  const meter = createMeter([0, 1000], [30, 1300], [31, 700]);
  expect(computeNextDue(meter).hours).toMatchObject({
    state: 'estimated',
    dueReading: 900,
  });
});

test('a sensor that reports 0 once does not count its hours twice', () => {
  const meter = createMeter([0, 1000], [10, 1100], [10.1, 0], [10.2, 1101]);
  expect(computeNextDue(meter).hours).toMatchObject({
    state: 'estimated',
    dueReading: 1500,
  });
});

test('a corrected typing error no longer makes the work due', () => {
  const mistyped = addTypedReading(
    createMeter([0, 1000]),
    createReading(9, 11000),
    false,
  );
  const corrected = addTypedReading(mistyped, createReading(10, 1100), false);
  const schedule = updateSchedule(createSchedule(mistyped), {}, corrected);
  expect(schedule.nextDue.hours).toMatchObject({
    state: 'estimated',
    date: '2026-04-20',
  });
});

test('a sensor reading corrects a typing error instead of replacing the meter', () => {
  const mistyped = addTypedReading(
    createMeter([0, 1000]),
    createReading(9, 11000),
    false,
  );
  const meter = addSensorReading(mistyped, createReading(10, 1100));
  expect(computeNextDue(meter).date).toBe('2026-04-20');
});

test('an interval that started from a mistyped reading follows its correction', () => {
  const mistyped = addTypedReading(EMPTY_METER, createReading(0, 10000), false);
  const corrected = addTypedReading(mistyped, createReading(0.1, 1000), false);
  expect(createSchedule(corrected, { startHours: 10000 }).startHours).toBe(
    1000,
  );
});

test('a late typed reading above a newer one is rejected', () => {
  expect(
    addTypedReading(createMeter([10, 1100]), createReading(5, 1200), false),
  ).toBeNull();
});

test('samples stay ordered and the due date stays valid for any readings', () => {
  const readingArbitrary = fc.record({
    hourOffset: fc.integer({ min: -500, max: 5000 }),
    hours: fc.integer({ min: 0, max: 3000 }),
    source: fc.constantFrom('sensor', 'typed', 'replaced'),
  });
  fc.assert(
    fc.property(fc.array(readingArbitrary, { maxLength: 40 }), readings => {
      const meter = readings.reduce(
        (current, { hourOffset, hours, source }) => {
          const reading = {
            at: toTimestamp(START_DATE) + hourOffset * HOUR,
            hours,
          };
          return source === 'sensor'
            ? addSensorReading(current, reading)
            : addTypedReading(current, reading, source === 'replaced') ??
                current;
        },
        EMPTY_METER,
      );
      meter.samples.slice(1).forEach((sample, index) => {
        expect(sample.at).toBeGreaterThan(meter.samples[index].at);
        expect(sample.totalHours).toBeGreaterThanOrEqual(
          meter.samples[index].totalHours,
        );
      });
      const { date } = computeNextDue(meter, { intervalDays: 30 });
      expect(date >= START_DATE && date <= '2026-03-31').toBe(true);
    }),
    { seed: 9, numRuns: 300 },
  );
});
