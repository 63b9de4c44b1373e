import type { StatusChange, TicketStatus } from '@models/tickets/TicketStatus';
import type {
  MergedClocks,
  TicketCourse,
  TicketStep,
} from '@models/tickets/TicketStep';
import { type Basis, ClockRun, createBasis } from './ClockRun';
import { DAY_MS } from './Interval';
import type { ClockName, Crossing } from './SlaClock';
import type { Priority } from './SlaPolicy';

export const REOPEN_WINDOW_MS = 7 * DAY_MS;

/** A ticket's status and clocks, built up one step at a time. */
export class TicketReplay {
  status: TicketStatus = 'open';
  basis: Basis;
  readonly response: ClockRun;
  nextReply: ClockRun | null = null;
  readonly resolve: ClockRun;
  earlierMiss: ClockName | null = null;
  firstResponseAt: number | null = null;
  resolvedAt: number | null = null;
  closedAt: number | null = null;
  readonly changes: StatusChange[] = [];
  readonly crossings: Crossing[] = [];
  private readonly timesCrossed = new Map<string, number>();

  /** Replays every step, then lets time pass until `now`. */
  constructor(course: TicketCourse, now: number) {
    this.basis = createBasis(course.terms, course.priority);
    this.response = new ClockRun('response', course.createdAt, this.basis);
    this.resolve = new ClockRun('resolve', course.createdAt, this.basis);
    for (const step of course.steps) {
      this.passTime(step.at);
      if (this.status !== 'closed') {
        this.take(step);
        this.noticeCrossings(step.at, step.at);
      }
    }
    this.passTime(Math.max(now, latestInstant(course)));
  }

  get runs(): ClockRun[] {
    return [this.response, this.nextReply, this.resolve].filter(
      run => run !== null,
    );
  }

  /** The last instant at which a resolved ticket can be reopened. */
  get autoCloseAt(): number | null {
    return this.status === 'resolved' && this.resolvedAt !== null
      ? this.resolvedAt + REOPEN_WINDOW_MS
      : null;
  }

  private passTime(now: number): void {
    this.noticeCrossings(now, -Infinity);
    if (this.autoCloseAt !== null && now > this.autoCloseAt) {
      this.take({ kind: 'autoClose', at: this.autoCloseAt });
    }
  }

  private take(step: TicketStep): void {
    switch (step.kind) {
      case 'assign':
        return this.startWork(step);
      case 'staffReply':
        return this.answer(step);
      case 'customerReply':
        this.resume(step);
        this.awaitReply(step.at);
        return;
      case 'wait':
        this.answer(step);
        this.resolve.pause(step.at);
        return this.moveTo('waiting_customer', step);
      case 'resume':
      case 'reopen':
        return this.resume(step);
      case 'resolve':
        this.moveTo('in_progress', step);
        this.resolvedAt = step.at;
        return this.finish('resolved', step);
      case 'close':
      case 'closeDuplicate':
      case 'autoClose':
        this.closedAt = step.at;
        return this.finish('closed', step);
      case 'priority':
        return this.reprioritise(step.to);
      case 'terms':
        return this.recount(createBasis(step.terms, this.basis.priority));
      case 'merge':
        return this.merge(step.from, step);
    }
  }

  private moveTo(to: TicketStatus, { at, kind }: TicketStep): void {
    if (to !== this.status) {
      this.changes.push({ at, from: this.status, to, cause: kind });
      this.status = to;
    }
  }

  private startWork(step: TicketStep): void {
    if (this.status === 'open') {
      this.moveTo('in_progress', step);
    }
  }

  private answer(step: TicketStep): void {
    this.startWork(step);
    this.firstResponseAt ??= step.at;
    this.response.answer(step.at);
    this.nextReply?.answer(step.at);
  }

  /** The clock on which a message that arrives at `at` waits for its answer. */
  private awaitReply(at: number): ClockRun {
    const latest = this.nextReply ?? this.response;
    if (!latest.answered) {
      return latest;
    }
    if (this.nextReply?.isBreached(at)) {
      this.earlierMiss ??= 'nextReply';
    }
    this.nextReply = new ClockRun('nextReply', at, this.basis);
    return this.nextReply;
  }

  private resume(step: TicketStep): void {
    if (this.status !== 'open') {
      this.runs.forEach(run => run.resume(step.at));
      this.resolvedAt = null;
      this.moveTo('in_progress', step);
    }
  }

  private finish(status: 'resolved' | 'closed', step: TicketStep): void {
    this.runs.forEach(run => run.stop(step.at));
    this.moveTo(status, step);
  }

  private reprioritise(priority: Priority): void {
    if (priority !== this.basis.priority) {
      this.recount({ ...this.basis, priority });
    }
  }

  private recount(basis: Basis): void {
    this.basis = basis;
    this.response.recount(basis);
    this.resolve.recount(basis);
    if (this.nextReply && !this.nextReply.answered) {
      this.nextReply.recount(basis);
    }
  }

  private merge(other: MergedClocks, step: TicketStep): void {
    this.earlierMiss ??= other.missed;
    // Merging into a waiting ticket must not be a way to pause a running one.
    if (other.running) {
      this.resume(step);
    }
    if (other.reply) {
      this.awaitReply(step.at).inherit(other.reply);
    }
    if (other.resolve) {
      // Paused deadlines can be compared only once both are counted from now.
      this.resolve.resume(step.at);
      this.resolve.inherit(other.resolve);
      if (this.status === 'waiting_customer') {
        this.resolve.pause(step.at);
      }
    }
  }

  private noticeCrossings(now: number, notBefore: number): void {
    for (const run of this.runs) {
      for (const crossing of run.newCrossings(now, notBefore)) {
        const kind = `${crossing.clock}-${crossing.level}`;
        const nth = (this.timesCrossed.get(kind) ?? 0) + 1;
        this.timesCrossed.set(kind, nth);
        this.crossings.push({ key: `${kind}-${nth}`, ...crossing });
      }
    }
  }
}

export const latestInstant = ({ createdAt, steps }: TicketCourse): number =>
  steps[steps.length - 1]?.at ?? createdAt;
