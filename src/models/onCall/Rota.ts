import { range, sortBy } from 'es-toolkit';
import type { DateTime } from 'luxon';
import { computeCoverage, periodsIntersect } from './Coverage';
import type { OnCallShift, Period } from './OnCallShift';

export const ROTA_DAY_COUNT = 7;

/** `period` is unclipped, so an entry that crosses midnight is listed under each day that it touches. */
export type RotaEntry = { period: Period } & (
  | { type: 'shift'; shift: OnCallShift; isAgentActive: boolean }
  | { type: 'gap' | 'overlap' }
);

/** A calendar day, which has 23 or 25 hours at a daylight-saving change. */
export interface RotaDay extends Period {
  entries: RotaEntry[];
}

export interface Rota {
  days: RotaDay[];
  gapCount: number;
  overlapCount: number;
}

const getDayStart = (firstDay: DateTime, dayOffset: number): number =>
  firstDay.plus({ days: dayOffset }).startOf('day').toMillis();

export const getRotaPeriod = (firstDay: DateTime): Period => ({
  start: getDayStart(firstDay, 0),
  end: getDayStart(firstDay, ROTA_DAY_COUNT),
});

interface RotaInput {
  shifts: readonly OnCallShift[];
  /** Shifts of anyone else are listed, but give no coverage. */
  activeAgentIds: readonly string[];
  /** Its zone decides where days begin. */
  firstDay: DateTime;
  /** Gaps and overlaps that ended before this instant are omitted. */
  now: number;
}

export function buildRota({
  shifts,
  activeAgentIds,
  firstDay,
  now,
}: RotaInput): Rota {
  const isAgentActive = ({ agentId }: OnCallShift): boolean =>
    activeAgentIds.includes(agentId);
  const segments = computeCoverage(
    shifts.filter(isAgentActive),
    getRotaPeriod(firstDay),
  ).filter(({ end }) => end > now);
  const gaps = segments.filter(({ agentIds }) => agentIds.length === 0);
  const overlaps = segments.filter(({ agentIds }) => agentIds.length > 1);

  const entries = sortBy<RotaEntry>(
    [
      ...shifts.map(shift => ({
        type: 'shift' as const,
        period: shift,
        shift,
        isAgentActive: isAgentActive(shift),
      })),
      ...gaps.map(period => ({ type: 'gap' as const, period })),
      ...overlaps.map(period => ({ type: 'overlap' as const, period })),
    ],
    [entry => entry.period.start],
  );
  const days = range(ROTA_DAY_COUNT).map(dayOffset => {
    const day = {
      start: getDayStart(firstDay, dayOffset),
      end: getDayStart(firstDay, dayOffset + 1),
    };
    return {
      ...day,
      entries: entries.filter(({ period }) => periodsIntersect(period, day)),
    };
  });
  return { days, gapCount: gaps.length, overlapCount: overlaps.length };
}
