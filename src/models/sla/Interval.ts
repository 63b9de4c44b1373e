export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const WEEK_MS = 7 * DAY_MS;

/** In milliseconds; includes `from` and excludes `to`. */
export interface Interval {
  from: number;
  to: number;
}

/** The same time, in order, with no two intervals overlapping or touching. */
export function joinIntervals(intervals: readonly Interval[]): Interval[] {
  const joined: Interval[] = [];
  const ordered = intervals
    .filter(({ from, to }) => from < to)
    .sort((a, b) => a.from - b.from);
  for (const { from, to } of ordered) {
    const last = joined[joined.length - 1];
    if (last && from <= last.to) {
      last.to = Math.max(last.to, to);
    } else {
      joined.push({ from, to });
    }
  }
  return joined;
}

export function clipIntervals(
  intervals: readonly Interval[],
  window: Interval,
): Interval[] {
  return joinIntervals(
    intervals.map(({ from, to }) => ({
      from: Math.max(from, window.from),
      to: Math.min(to, window.to),
    })),
  );
}

/** What is left of `window` once `intervals` are taken out. */
export function gapsBetween(
  intervals: readonly Interval[],
  window: Interval,
): Interval[] {
  const gaps: Interval[] = [];
  let from = window.from;
  for (const taken of clipIntervals(intervals, window)) {
    gaps.push({ from, to: taken.from });
    from = taken.to;
  }
  gaps.push({ from, to: window.to });
  return gaps.filter(gap => gap.from < gap.to);
}

export const totalLength = (intervals: readonly Interval[]): number =>
  intervals.reduce((sum, { from, to }) => sum + (to - from), 0);
