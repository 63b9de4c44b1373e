import { range, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, test } from 'vitest';
import { HOUR } from '@models/common/Time';
import { computeCoverage, listActiveShifts } from '@models/onCall/Coverage';
import { buildRota } from '@models/onCall/Rota';

describe('coverage', () => {
  test('equals an instant-by-instant count, in maximal segments', () => {
    const shiftArbitrary = fc
      .tuple(fc.constantFrom('a', 'b', 'c'), fc.nat(60), fc.nat(20))
      .map(([agentId, start, length]) => ({
        agentId,
        start,
        end: start + length + 1,
      }));
    const property = fc.property(fc.array(shiftArbitrary), shifts => {
      const expected = range(10, 50).map(instant =>
        uniq(
          shifts
            .filter(({ start, end }) => start <= instant && instant < end)
            .map(({ agentId }) => agentId),
        )
          .sort()
          .join(),
      );
      const segments = computeCoverage(shifts, { start: 10, end: 50 });
      expect(
        segments.flatMap(({ start, end, agentIds }) =>
          range(start, end).map(() => agentIds.join()),
        ),
      ).toEqual(expected);
      expect(segments).toHaveLength(
        expected.filter((key, index) => key !== expected[index - 1]).length,
      );
    });
    fc.assert(property, { seed: 5, numRuns: 300 });
  });

  test('a substitution is primary over the shift that it interrupts', () => {
    const week = { agentId: 'a', start: 0, end: 168 };
    const substitution = { agentId: 'b', start: 30, end: 34 };
    expect(listActiveShifts([week, substitution], 30)).toEqual([
      substitution,
      week,
    ]);
  });
});

describe('rota', () => {
  const parseBerlin = text => DateTime.fromISO(text, { zone: 'Europe/Berlin' });
  const createShift = (agentId, start, end) => ({
    agentId,
    start: parseBerlin(start).toMillis(),
    end: parseBerlin(end).toMillis(),
  });
  const FIRST_DAY = parseBerlin('2026-03-27');
  const NIGHT = createShift('a', '2026-03-27T18:00', '2026-03-28T06:00');
  const WEEK = createShift('b', '2026-03-27', '2026-04-03');

  const createRota = overrides =>
    buildRota({
      shifts: [NIGHT],
      activeAgentIds: ['a', 'b'],
      firstDay: FIRST_DAY,
      now: 0,
      ...overrides,
    });
  const listEntryTypes = ({ days }) =>
    days.slice(0, 2).map(({ entries }) => entries.map(({ type }) => type));

  test('a night shift is listed on both days, between its gaps', () => {
    expect(listEntryTypes(createRota({}))).toEqual([
      ['gap', 'shift'],
      ['shift', 'gap'],
    ]);
  });

  test("days follow the viewer's time zone", () => {
    const firstDay = DateTime.fromISO('2026-03-27', { zone: 'Asia/Tokyo' });
    expect(listEntryTypes(createRota({ firstDay }))).toEqual([
      ['gap'],
      ['gap', 'shift', 'gap'],
    ]);
  });

  test('the day on which the clocks go forward has 23 hours', () => {
    const { days } = createRota({});
    expect(days.map(({ start, end }) => (end - start) / HOUR)).toEqual([
      24, 24, 23, 24, 24, 24, 24,
    ]);
  });

  test('an overlap across midnight counts once', () => {
    expect(createRota({ shifts: [NIGHT, WEEK] })).toMatchObject({
      gapCount: 0,
      overlapCount: 1,
    });
  });

  test("a deactivated agent's shift leaves a gap", () => {
    const rota = createRota({ shifts: [WEEK], activeAgentIds: ['a'] });
    expect(rota.gapCount).toBe(1);
  });

  test('a gap that has ended is not counted', () => {
    expect(createRota({ now: NIGHT.start }).gapCount).toBe(1);
  });
});
