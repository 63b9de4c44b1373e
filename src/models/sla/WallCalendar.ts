import { type BusinessCalendar, weeklyOpenings } from './BusinessCalendar';
import {
  clipIntervals,
  DAY_MS,
  gapsBetween,
  type Interval,
  joinIntervals,
  totalLength,
  WEEK_MS,
} from './Interval';

const A_MONDAY = Date.UTC(1970, 0, 5);

const weekOf = (wall: number): number =>
  Math.floor((wall - A_MONDAY) / WEEK_MS);
const startOfWeek = (week: number): number => A_MONDAY + week * WEEK_MS;

/**
 * A calendar in wall time: local clock readings written as if they were UTC.
 * All weeks are alike there, so whole weeks are multiplied and never walked.
 */
export class WallCalendar {
  private readonly openings: Interval[];
  private readonly openPerWeek: number;
  private readonly holidays: Interval[];

  constructor({ week, holidays }: BusinessCalendar) {
    this.openings = weeklyOpenings(week);
    this.openPerWeek = totalLength(this.openings);
    if (this.openPerWeek === 0) {
      throw new RangeError('The calendar has no open time.');
    }
    this.holidays = joinIntervals(
      holidays.map(({ date }) => {
        const from = Date.parse(date);
        return { from, to: from + DAY_MS };
      }),
    );
  }

  count(from: number, to: number): number {
    let open = this.reading(to) - this.reading(from);
    for (const holiday of this.holidays) {
      if (holiday.from >= to) {
        break;
      }
      if (holiday.to > from) {
        open -=
          this.reading(Math.min(holiday.to, to)) -
          this.reading(Math.max(holiday.from, from));
      }
    }
    return open;
  }

  /** The earliest wall time at which `openMs`, which is above zero, is used up. */
  add(from: number, openMs: number): number {
    let goal = this.reading(from) + openMs;
    for (const holiday of this.holidays) {
      if (holiday.to > from) {
        const before = this.reading(Math.max(holiday.from, from));
        if (before >= goal) {
          break;
        }
        goal += this.reading(holiday.to) - before;
      }
    }
    return this.firstWithReading(goal);
  }

  openIntervals(window: Interval): Interval[] {
    return gapsBetween(this.holidays, window).flatMap(days => {
      const open: Interval[] = [];
      for (let week = weekOf(days.from); week <= weekOf(days.to); week++) {
        const monday = startOfWeek(week);
        for (const { from, to } of this.openings) {
          open.push({ from: monday + from, to: monday + to });
        }
      }
      return clipIntervals(open, days);
    });
  }

  /** Like an hour meter: the open time since a fixed Monday, holidays aside. */
  private reading(wall: number): number {
    const week = weekOf(wall);
    const inWeek = wall - startOfWeek(week);
    let open = week * this.openPerWeek;
    for (const { from, to } of this.openings) {
      if (from >= inWeek) {
        break;
      }
      open += Math.min(to, inWeek) - from;
    }
    return open;
  }

  private firstWithReading(reading: number): number {
    const week = Math.ceil(reading / this.openPerWeek) - 1;
    let left = reading - week * this.openPerWeek;
    let inWeek = 0;
    for (const { from, to } of this.openings) {
      inWeek = from + left;
      if (inWeek <= to) {
        break;
      }
      left -= to - from;
    }
    return startOfWeek(week) + inWeek;
  }
}
