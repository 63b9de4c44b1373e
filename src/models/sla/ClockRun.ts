import type { ClockOrigin, MergedClock } from '@models/tickets/TicketStep';
import { businessTime, type BusinessTime } from './BusinessTime';
import { clipIntervals, MINUTE_MS } from './Interval';
import type { ClockName, Crossing, Deadline, SlaClock } from './SlaClock';
import type { Priority, SlaTerms } from './SlaPolicy';

const AMBER_PERCENT = 80;

/** What a clock is counted on. */
export interface Basis {
  terms: SlaTerms;
  priority: Priority;
  time: BusinessTime;
}

/** The inputs from which a deadline is computed. */
interface Timeline extends ClockOrigin {
  basis: Basis;
}

export const createBasis = (terms: SlaTerms, priority: Priority): Basis => ({
  terms,
  priority,
  time: businessTime(terms.calendar),
});

/** One clock while a ticket's steps are replayed. */
export class ClockRun {
  readonly name: ClockName;
  pausedSince: number | null = null;
  stoppedAt: number | null = null;
  /** An answered clock stays stopped when its ticket reopens. */
  answered = false;
  /** Null while the terms set no target for this clock. */
  deadline: Deadline | null = null;
  private noticed = { amber: false, breach: false };
  private ownTimeline: Timeline;
  /** Set while `deadline` is a merged ticket's. */
  private inheritedTimeline: Timeline | null = null;
  private readonly mergedOrigins: ClockOrigin[] = [];

  constructor(name: ClockName, startedAt: number, basis: Basis) {
    this.name = name;
    this.ownTimeline = { basis, startedAt, pauses: [] };
    this.recount(basis);
  }

  /** The inputs of the current `deadline`. */
  get timeline(): Timeline {
    return this.inheritedTimeline ?? this.ownTimeline;
  }

  recount(basis: Basis): void {
    const { terms, priority, time } = basis;
    const targetMinutes = terms.targets[priority][`${this.name}Minutes`];
    const { startedAt, pauses } = this.getEarliestOrigin();
    this.ownTimeline = { basis, startedAt, pauses };
    if (targetMinutes === null) {
      this.deadline = this.inheritedTimeline ? this.deadline : null;
      return;
    }
    const targetMs = targetMinutes * MINUTE_MS;
    const after = (ms: number) => time.add(startedAt, ms, pauses);
    this.inheritedTimeline = null;
    this.deadline = {
      targetMinutes,
      amberAt: after((targetMs * AMBER_PERCENT) / 100),
      dueAt: after(targetMs),
      inheritedFrom: null,
    };
  }

  /** Takes a merged ticket's deadline, with its calendar and pauses, if it is the earlier one. */
  inherit(other: MergedClock): void {
    this.mergedOrigins.push(other.earliestOrigin);
    if (!this.deadline || other.deadline.dueAt < this.deadline.dueAt) {
      this.deadline = other.deadline;
      this.inheritedTimeline = {
        basis: createBasis(other.terms, other.priority),
        startedAt: other.startedAt,
        pauses: [...other.pauses],
      };
    }
  }

  /** The argument for `inherit` when ticket `sourceId` is merged away. Null without a target. */
  toMergedClock(sourceId: string): MergedClock | null {
    const { deadline } = this;
    const { basis, startedAt, pauses } = this.timeline;
    return (
      deadline && {
        deadline: {
          ...deadline,
          inheritedFrom: deadline.inheritedFrom ?? sourceId,
        },
        terms: basis.terms,
        priority: basis.priority,
        startedAt,
        pauses,
        earliestOrigin: this.getEarliestOrigin(),
      }
    );
  }

  pause(at: number): void {
    this.pausedSince ??= at;
  }

  stop(at: number): void {
    if (this.stoppedAt === null) {
      // Ending a pause first leaves the due time that the outcome is judged by.
      this.resume(at);
      this.stoppedAt = at;
    }
  }

  answer(at: number): void {
    this.stop(at);
    this.answered = true;
  }

  /** Runs on with the time that was left when it was paused or stopped. */
  resume(at: number): void {
    const { time } = this.timeline.basis;
    const since = this.pausedSince ?? this.stoppedAt;
    if (this.answered || since === null) {
      return;
    }
    const moved = (instant: number) =>
      instant <= since
        ? instant
        : Math.max(instant, time.add(at, time.count(since, instant)));
    this.deadline = this.deadline && {
      ...this.deadline,
      amberAt: moved(this.deadline.amberAt),
      dueAt: moved(this.deadline.dueAt),
    };
    this.ownTimeline.pauses.push({ from: since, to: at });
    this.inheritedTimeline?.pauses.push({ from: since, to: at });
    this.pausedSince = null;
    this.stoppedAt = null;
  }

  isBreached(now: number): boolean {
    const dueAt = this.deadline?.dueAt ?? Infinity;
    return this.hasReached(dueAt, now) && dueAt < (this.stoppedAt ?? now);
  }

  /** What it has crossed since it was last asked, dated `notBefore` at the earliest. */
  newCrossings(now: number, notBefore: number): Omit<Crossing, 'key'>[] {
    const before = this.noticed;
    const { amberAt = Infinity, dueAt = Infinity } = this.deadline ?? {};
    this.noticed = {
      amber: this.hasReached(amberAt, now),
      breach: this.isBreached(now),
    };
    const crossing = (level: Crossing['level'], at: number) =>
      this.noticed[level] && !before[level]
        ? [{ clock: this.name, level, at: Math.max(at, notBefore), dueAt }]
        : [];
    const wentStraightToRed = dueAt < notBefore;
    return [
      ...(wentStraightToRed ? [] : crossing('amber', amberAt)),
      ...crossing('breach', dueAt),
    ];
  }

  toClock(): SlaClock {
    const { basis, startedAt } = this.timeline;
    const { deadline, stoppedAt, pausedSince: since } = this;
    if (!deadline) {
      throw new Error(`The ${this.name} clock has no target.`);
    }
    return {
      ...deadline,
      startedAt,
      stoppedAt,
      paused:
        since === null
          ? null
          : { since, leftMs: basis.time.count(since, deadline.dueAt) },
      missed: stoppedAt !== null && this.isBreached(stoppedAt),
    };
  }

  private hasReached(instant: number, now: number): boolean {
    return instant <= (this.pausedSince ?? this.stoppedAt ?? now);
  }

  /** The earliest start among this clock and those merged into it, with the pauses since then. */
  private getEarliestOrigin(): ClockOrigin {
    let { startedAt, pauses } = this.ownTimeline;
    for (const origin of this.mergedOrigins) {
      if (origin.startedAt < startedAt) {
        const earlierPeriod = { from: origin.startedAt, to: startedAt };
        pauses = [...clipIntervals(origin.pauses, earlierPeriod), ...pauses];
        startedAt = origin.startedAt;
      }
    }
    return { startedAt, pauses };
  }
}
