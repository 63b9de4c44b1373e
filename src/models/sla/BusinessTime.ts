import type { BusinessCalendar } from './BusinessCalendar';
import { gapsBetween, type Interval, joinIntervals } from './Interval';
import { WallCalendar } from './WallCalendar';
import { offsetPeriodAt } from './ZoneOffsets';

/** Sums over a calendar's open time. Instants and lengths are milliseconds. */
export interface BusinessTime {
  /** The earliest instant at which `openMs` is used up. */
  add(start: number, openMs: number, pauses?: readonly Interval[]): number;
  count(from: number, to: number, pauses?: readonly Interval[]): number;
  openIntervals(window: Interval): Interval[];
}

interface OpenTime extends Pick<BusinessTime, 'openIntervals'> {
  add(start: number, openMs: number): number;
  count(window: Interval): number;
}

const ALWAYS_OPEN: OpenTime = {
  add: (start, openMs) => start + openMs,
  count: ({ from, to }) => to - from,
  openIntervals: window => joinIntervals([window]),
};

/**
 * An instant is open if the local clock then reads an open time, so a skipped
 * hour never counts and a repeated one counts twice.
 */
function openTimeOf(calendar: BusinessCalendar): OpenTime {
  const wall = new WallCalendar(calendar);

  const inWallTime = ({ from, to }: Interval) => {
    const pieces: (Interval & { offsetMs: number })[] = [];
    for (let at = from; at < to; ) {
      const { offsetMs, until } = offsetPeriodAt(calendar.timeZone, at);
      pieces.push({
        from: at + offsetMs,
        to: Math.min(to, until) + offsetMs,
        offsetMs,
      });
      at = until;
    }
    return pieces;
  };

  return {
    add(start, openMs) {
      for (let at = start, left = openMs; ; ) {
        const { offsetMs, until } = offsetPeriodAt(calendar.timeZone, at);
        const open = wall.count(at + offsetMs, until + offsetMs);
        if (open >= left) {
          return wall.add(at + offsetMs, left) - offsetMs;
        }
        left -= open;
        at = until;
      }
    },
    count: window =>
      inWallTime(window).reduce(
        (sum, { from, to }) => sum + wall.count(from, to),
        0,
      ),
    openIntervals: window =>
      joinIntervals(
        inWallTime(window).flatMap(piece =>
          wall.openIntervals(piece).map(({ from, to }) => ({
            from: from - piece.offsetMs,
            to: to - piece.offsetMs,
          })),
        ),
      ),
  };
}

/** A null calendar is open 24x7. Pauses may overlap and come in any order. */
export function businessTime(calendar: BusinessCalendar | null): BusinessTime {
  const open = calendar ? openTimeOf(calendar) : ALWAYS_OPEN;
  return {
    add(start, openMs, pauses = []) {
      if (!Number.isFinite(openMs) || openMs < 0) {
        throw new RangeError(`Not a length of time: ${openMs}`);
      }
      if (openMs === 0) {
        return start;
      }
      let [from, left] = [start, openMs];
      for (const running of gapsBetween(pauses, { from, to: Infinity })) {
        from = running.from;
        const available = running.to === Infinity ? left : open.count(running);
        if (available >= left) {
          break;
        }
        left -= available;
      }
      return open.add(from, left);
    },
    count: (from, to, pauses = []) =>
      gapsBetween(pauses, { from, to }).reduce(
        (sum, running) => sum + open.count(running),
        0,
      ),
    openIntervals: open.openIntervals,
  };
}
