import type { BusinessCalendar } from './BusinessCalendar';
import { gapsBetween, type Interval, joinIntervals } from './Interval';
import { ZonedCalendar } from './ZonedCalendar';

/** Sums over a calendar's open time. Instants and lengths are milliseconds. */
export interface BusinessTime {
  /** The earliest instant at which `openMs` is used up. */
  add(start: number, openMs: number, pauses?: readonly Interval[]): number;
  count(from: number, to: number, pauses?: readonly Interval[]): number;
  openIntervals(window: Interval): Interval[];
}

type OpenTime = Pick<ZonedCalendar, 'add' | 'count' | 'openIntervals'>;

const ALWAYS_OPEN: OpenTime = {
  add: (start, openMs) => start + openMs,
  count: ({ from, to }) => to - from,
  openIntervals: window => joinIntervals([window]),
};

/** A null calendar is open 24x7. Pauses may overlap and come in any order. */
export function businessTime(calendar: BusinessCalendar | null): BusinessTime {
  const open = calendar ? new ZonedCalendar(calendar) : ALWAYS_OPEN;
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
    count(from, to, pauses = []) {
      return gapsBetween(pauses, { from, to }).reduce(
        (sum, running) => sum + open.count(running),
        0,
      );
    },
    openIntervals(window) {
      return open.openIntervals(window);
    },
  };
}
