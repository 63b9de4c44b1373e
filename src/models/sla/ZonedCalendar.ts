import type { BusinessCalendar } from './BusinessCalendar';
import { type Interval, joinIntervals } from './Interval';
import { WallCalendar } from './WallCalendar';
import { offsetPeriodAt } from './ZoneOffsets';

/**
 * A calendar in real time. An instant is open if the local clock then reads an
 * open time, so a skipped hour never counts and a repeated one counts twice.
 */
export class ZonedCalendar {
  private readonly wall: WallCalendar;
  private readonly timeZone: string;

  constructor(calendar: BusinessCalendar) {
    this.wall = new WallCalendar(calendar);
    this.timeZone = calendar.timeZone;
  }

  add(start: number, openMs: number): number {
    for (let at = start, left = openMs; ; ) {
      const { offsetMs, until } = offsetPeriodAt(this.timeZone, at);
      const due = this.wall.add(at + offsetMs, left) - offsetMs;
      if (due <= until) {
        return due;
      }
      left -= this.wall.count(at + offsetMs, until + offsetMs);
      at = until;
    }
  }

  count(window: Interval): number {
    return this.inWallTime(window).reduce(
      (sum, { from, to }) => sum + this.wall.count(from, to),
      0,
    );
  }

  openIntervals(window: Interval): Interval[] {
    return joinIntervals(
      this.inWallTime(window).flatMap(piece =>
        this.wall.openIntervals(piece).map(({ from, to }) => ({
          from: from - piece.offsetMs,
          to: to - piece.offsetMs,
        })),
      ),
    );
  }

  private inWallTime({ from, to }: Interval) {
    const pieces: (Interval & { offsetMs: number })[] = [];
    for (let at = from; at < to; ) {
      const { offsetMs, until } = offsetPeriodAt(this.timeZone, at);
      pieces.push({
        from: at + offsetMs,
        to: Math.min(to, until) + offsetMs,
        offsetMs,
      });
      at = until;
    }
    return pieces;
  }
}
