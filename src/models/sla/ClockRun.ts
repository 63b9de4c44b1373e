import type { BusinessTime } from './BusinessTime';
import { clipIntervals, type Interval, MINUTE_MS } from './Interval';
import type { ClockName, Crossing, Deadline, SlaClock } from './SlaClock';
import type { Priority, SlaTerms } from './SlaPolicy';

const AMBER_PERCENT = 80;

/** What a clock is counted on. */
export interface Basis {
  terms: SlaTerms;
  priority: Priority;
  time: BusinessTime;
}

interface Origin {
  startedAt: number;
  pauses: Interval[];
}

/** One clock while a ticket's steps are replayed. */
export class ClockRun {
  readonly name: ClockName;
  startedAt: number;
  basis: Basis;
  pauses: Interval[] = [];
  pausedSince: number | null = null;
  stoppedAt: number | null = null;
  /** An answered clock stays stopped when its ticket reopens. */
  answered = false;
  /** Null while the terms set no target for this clock. */
  deadline: Deadline | null = null;
  private noticed = { amber: false, breach: false };
  private mergedOrigins: Origin[] = [];

  constructor(name: ClockName, startedAt: number, basis: Basis) {
    this.name = name;
    this.startedAt = startedAt;
    this.basis = basis;
    this.recount(basis);
  }

  recount(basis: Basis): void {
    const { terms, priority, time } = basis;
    const targetMinutes = terms.targets[priority][`${this.name}Minutes`];
    this.basis = basis;
    this.startFromEarliestOrigin();
    if (targetMinutes === null) {
      this.deadline = this.deadline?.inheritedFrom ? this.deadline : null;
      return;
    }
    const targetMs = targetMinutes * MINUTE_MS;
    const after = (ms: number) => time.add(this.startedAt, ms, this.pauses);
    this.deadline = {
      targetMinutes,
      amberAt: after((targetMs * AMBER_PERCENT) / 100),
      dueAt: after(targetMs),
      inheritedFrom: null,
    };
  }

  /** Takes a merged ticket's deadline if it is the earlier one. */
  inherit(other: Deadline, origin: Origin): void {
    this.mergedOrigins.push(origin);
    if (!this.deadline || other.dueAt < this.deadline.dueAt) {
      this.deadline = other;
      this.startFromEarliestOrigin();
    }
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
    const { time } = this.basis;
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
    this.pauses.push({ from: since, to: at });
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
    const { time } = this.basis;
    const { deadline, startedAt, stoppedAt, pausedSince: since } = this;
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
          : { since, leftMs: time.count(since, deadline.dueAt) },
      missed: stoppedAt !== null && this.isBreached(stoppedAt),
    };
  }

  private hasReached(instant: number, now: number): boolean {
    return instant <= (this.pausedSince ?? this.stoppedAt ?? now);
  }

  private startFromEarliestOrigin(): void {
    for (const { startedAt, pauses } of this.mergedOrigins.splice(0)) {
      if (startedAt < this.startedAt) {
        this.pauses.push(
          ...clipIntervals(pauses, { from: startedAt, to: this.startedAt }),
        );
        this.startedAt = startedAt;
      }
    }
  }
}
