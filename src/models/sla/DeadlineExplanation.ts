import type { TicketCourse } from '@models/tickets/TicketStep';
import { DateTime } from 'luxon';
import type { BusinessCalendar, Holiday } from './BusinessCalendar';
import type { BusinessTime } from './BusinessTime';
import {
  clipIntervals,
  gapsBetween,
  type Interval,
  totalLength,
} from './Interval';
import { isCounting } from './SlaBadge';
import type { ClockName } from './SlaClock';
import type { Priority, SlaTerms } from './SlaPolicy';
import { latestInstant, TicketReplay } from './TicketReplay';

export type StretchKind = 'counted' | 'closed' | 'paused';

export interface Stretch extends Interval {
  kind: StretchKind;
}

export interface DeadlineExplanation extends Interval {
  clock: ClockName;
  terms: SlaTerms;
  priority: Priority;
  targetMinutes: number;
  /** The merged ticket on whose terms the deadline was counted. */
  inheritedFrom: string | null;
  /** What `to` is. A paused clock has no due time yet, so it is told up to now. */
  end: 'due' | 'stopped' | 'now';
  /** In order and with no gap. A pause over closed time is a pause. */
  stretches: Stretch[];
  /** Milliseconds that add up to `to - from`. */
  totals: Record<StretchKind, number>;
  /** Open time counted so far, which exceeds the target once overdue. */
  usedMs: number;
  holidays: Holiday[];
}

function stretchesOf(
  window: Interval,
  pauses: Interval[],
  time: BusinessTime,
): Record<StretchKind, Interval[]> {
  const paused = clipIntervals(pauses, window);
  const counted = gapsBetween(paused, window).flatMap(time.openIntervals);
  return {
    counted,
    paused,
    closed: gapsBetween([...paused, ...counted], window),
  };
}

function holidaysWithin(
  { from, to }: Interval,
  calendar: BusinessCalendar | null,
): Holiday[] {
  if (!calendar) {
    return [];
  }
  const dateAt = (at: number) =>
    DateTime.fromMillis(at, { zone: calendar.timeZone }).toISODate() ?? '';
  const [first, last] = [dateAt(from), dateAt(to - 1)];
  return calendar.holidays.filter(({ date }) => date >= first && date <= last);
}

/** Null if the ticket has no such clock. */
export function explainDeadline(
  course: TicketCourse,
  name: ClockName,
  now: number,
): DeadlineExplanation | null {
  const ticket = new TicketReplay(course, now);
  const run = ticket[name];
  if (!run?.deadline) {
    return null;
  }
  const { terms, priority, time } = run.timeline.basis;
  const clock = run.toClock();
  const soFar = clock.stoppedAt ?? Math.max(now, latestInstant(course));
  const pauses = [
    ...run.timeline.pauses,
    { from: run.pausedSince ?? soFar, to: soFar },
  ];
  const window = {
    from: clock.startedAt,
    to: isCounting(clock) ? clock.dueAt : soFar,
  };
  const parts = stretchesOf(window, pauses, time);
  const labelled = (kind: StretchKind) =>
    parts[kind].map(part => ({ ...part, kind }));
  const restingEnd = clock.stoppedAt === null ? 'now' : 'stopped';
  return {
    ...window,
    clock: name,
    terms,
    priority,
    targetMinutes: clock.targetMinutes,
    inheritedFrom: clock.inheritedFrom,
    end: isCounting(clock) ? 'due' : restingEnd,
    stretches: [
      ...labelled('counted'),
      ...labelled('closed'),
      ...labelled('paused'),
    ].sort((a, b) => a.from - b.from),
    totals: {
      counted: totalLength(parts.counted),
      closed: totalLength(parts.closed),
      paused: totalLength(parts.paused),
    },
    usedMs: time.count(clock.startedAt, soFar, pauses),
    holidays: holidaysWithin(window, terms.calendar),
  };
}
