import { sortBy, uniq } from 'es-toolkit';
import type { Period } from './OnCallShift';

export interface CoverageSegment extends Period {
  /** Empty for a gap; more than one for an overlap. */
  agentIds: string[];
}

interface AssignedPeriod extends Period {
  agentId: string;
}

export const periodsIntersect = (first: Period, second: Period): boolean =>
  first.start < second.end && second.start < first.end;

/**
 * The shifts active at `instant`, primary first. The primary shift is the one that started last,
 * then the shorter one, so a short substitution takes precedence over the shift that it interrupts.
 */
export function listActiveShifts<Shift extends AssignedPeriod>(
  shifts: readonly Shift[],
  instant: number,
): Shift[] {
  return sortBy(
    shifts.filter(({ start, end }) => start <= instant && instant < end),
    [shift => -shift.start, shift => shift.end, shift => shift.agentId],
  );
}

/** Partitions `period` into maximal segments within which the same agents are on call. */
export function computeCoverage(
  shifts: readonly AssignedPeriod[],
  period: Period,
): CoverageSegment[] {
  const starts = uniq([
    period.start,
    ...shifts.flatMap(({ start, end }) => [start, end]),
  ])
    .filter(instant => period.start <= instant && instant < period.end)
    .sort((a, b) => a - b);

  const changes = starts
    .map(start => ({
      start,
      agentIds: uniq(
        listActiveShifts(shifts, start).map(({ agentId }) => agentId),
      ).sort(),
    }))
    .filter(
      ({ agentIds }, index, all) =>
        agentIds.join() !== all[index - 1]?.agentIds.join(),
    );
  return changes.map((change, index) => ({
    ...change,
    end: changes[index + 1]?.start ?? period.end,
  }));
}
