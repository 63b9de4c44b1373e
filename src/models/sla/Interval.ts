export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const WEEK_MS = 7 * DAY_MS;

/** In milliseconds; includes `from` and excludes `to`. */
export interface Interval {
  from: number;
  to: number;
}

// They nearly always are already, and checking is much cheaper than sorting.
const inOrder = (intervals: readonly Interval[]): readonly Interval[] =>
  intervals.every(
    ({ from }, index) => from <= (intervals[index + 1]?.from ?? from),
  )
    ? intervals
    : [...intervals].sort((a, b) => a.from - b.from);

/** The same time, in order, with no two intervals overlapping or touching. */
export function joinIntervals(intervals: readonly Interval[]): Interval[] {
  const joined: Interval[] = [];
  for (const { from, to } of inOrder(intervals)) {
    const last = joined[joined.length - 1];
    if (last && from <= last.to) {
      last.to = Math.max(last.to, to);
    } else if (from < to) {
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
