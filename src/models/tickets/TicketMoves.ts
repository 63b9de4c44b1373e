import { standingOf, type TicketStanding } from '@models/sla/TicketClocks';
import { latestInstant, TicketReplay } from '@models/sla/TicketReplay';
import {
  isFinished,
  type StatusChange,
  type TicketStatus,
  UNFINISHED_STATUSES,
} from './TicketStatus';
import type {
  MoveKind,
  TicketCourse,
  TicketMove,
  TicketStep,
} from './TicketStep';

/** Admins and agents are both staff. */
export type Side = 'staff' | 'customer';

export type MoveRefusal =
  | 'notAllowed'
  | 'wrongStatus'
  | 'needsLinkedTicket'
  | 'tooManySteps';

export interface TicketProgress {
  course: TicketCourse;
  standing: TicketStanding;
  /** The statuses passed through since the stored course, for the history. */
  changes: StatusChange[];
}

export type MoveResult =
  | ({ ok: true } & TicketProgress)
  | { ok: false; refusal: MoveRefusal };

/** These keep a ticket well within the size of one document. */
export const STEP_LIMITS = {
  steps: 5000,
  terms: 10,
  jsonLength: 600_000,
} as const;

const NOT_CLOSED: readonly TicketStatus[] = [
  ...UNFINISHED_STATUSES,
  'resolved',
];

const ALLOWED_FROM: Record<
  MoveKind,
  Partial<Record<Side, readonly TicketStatus[]>>
> = {
  assign: { staff: NOT_CLOSED },
  staffReply: { staff: NOT_CLOSED },
  customerReply: { customer: NOT_CLOSED },
  wait: { staff: ['open', 'in_progress'] },
  resume: { staff: ['waiting_customer'] },
  resolve: { staff: UNFINISHED_STATUSES },
  reopen: { staff: ['resolved'], customer: ['resolved'] },
  close: { customer: ['resolved'] },
  closeDuplicate: { staff: NOT_CLOSED },
  priority: { staff: UNFINISHED_STATUSES },
  terms: { staff: UNFINISHED_STATUSES },
  merge: { staff: UNFINISHED_STATUSES },
};

const FINISHING: readonly MoveKind[] = ['resolve', 'close', 'closeDuplicate'];

export function refusalOf(
  kind: MoveKind,
  status: TicketStatus,
  side: Side,
): MoveRefusal | null {
  const allowedFrom = ALLOWED_FROM[kind][side];
  if (!allowedFrom) {
    return 'notAllowed';
  }
  if (allowedFrom.includes(status)) {
    return null;
  }
  return kind === 'customerReply' ? 'needsLinkedTicket' : 'wrongStatus';
}

export const legalMoves = (status: TicketStatus, side: Side): MoveKind[] =>
  (Object.keys(ALLOWED_FROM) as MoveKind[]).filter(
    kind => refusalOf(kind, status, side) === null,
  );

/** A stored ticket's status, right even if the sweep has not closed it yet. */
export const statusAt = (
  { status, autoCloseAt }: Pick<TicketStanding, 'status' | 'autoCloseAt'>,
  now: number,
): TicketStatus =>
  autoCloseAt !== null && now > autoCloseAt ? 'closed' : status;

function changesNothing(step: TicketStep, ticket: TicketReplay): boolean {
  const { status } = ticket;
  const replyOwed = !(ticket.nextReply ?? ticket.response).answered;
  switch (step.kind) {
    case 'assign':
      return status !== 'open';
    case 'staffReply':
      return !replyOwed;
    case 'customerReply':
      return replyOwed && (status === 'open' || status === 'in_progress');
    case 'priority':
      return step.to === ticket.basis.priority;
    default:
      return false;
  }
}

/** A question and its timely answer leave no trace once the next question comes. */
function endsWithQuietRound(
  steps: TicketStep[],
  ticket: TicketReplay,
): boolean {
  const [question, answer] = steps.slice(-2);
  return (
    question?.kind === 'customerReply' &&
    answer?.kind === 'staffReply' &&
    ticket.changes.every(
      ({ at, cause }) => cause !== 'customerReply' || at < question.at,
    ) &&
    ticket.crossings.every(
      ({ at, clock }) => clock !== 'nextReply' || at < question.at,
    )
  );
}

function withStep(
  steps: TicketStep[],
  step: TicketStep,
  ticket: TicketReplay,
): TicketStep[] {
  if (changesNothing(step, ticket)) {
    return steps;
  }
  const replacesRound =
    step.kind === 'customerReply' && endsWithQuietRound(steps, ticket);
  return [...(replacesRound ? steps.slice(0, -2) : steps), step];
}

const exceedsLimits = (steps: TicketStep[]): boolean =>
  steps.length > STEP_LIMITS.steps ||
  steps.filter(step => step.kind === 'terms').length > STEP_LIMITS.terms ||
  JSON.stringify(steps).length > STEP_LIMITS.jsonLength;

/** Notes and automatic mail are no moves: they change neither status nor clocks. */
export function applyMove(
  course: TicketCourse,
  move: TicketMove,
  side: Side,
  now: number,
): MoveResult {
  // Two servers' clocks may differ a little, and steps must stay in order.
  const at = Math.max(now, latestInstant(course));
  const before = new TicketReplay(course, at);
  const refusal = refusalOf(move.kind, before.status, side);
  if (refusal) {
    return { ok: false, refusal };
  }
  const steps = withStep(course.steps, { ...move, at }, before);
  if (exceedsLimits(steps) && !FINISHING.includes(move.kind)) {
    return { ok: false, refusal: 'tooManySteps' };
  }
  const moved = { ...course, steps };
  const after = new TicketReplay(moved, at);
  return {
    ok: true,
    course: moved,
    standing: standingOf(after, at),
    changes: after.changes.slice(before.changes.length),
  };
}

/** What time alone has done. An auto-close is dated when it fell due, and is reported once. */
export function catchUp(course: TicketCourse, now: number): TicketProgress {
  const ticket = new TicketReplay(course, now);
  const recorded = course.steps.some(step => step.kind === 'autoClose');
  const changes = recorded
    ? []
    : ticket.changes.filter(change => change.cause === 'autoClose');
  const closing = changes.map(
    ({ at }): TicketStep => ({ kind: 'autoClose', at }),
  );
  return {
    course: { ...course, steps: [...course.steps, ...closing] },
    standing: standingOf(ticket, now),
    changes,
  };
}

/** The move for the ticket that stays. The merged one then takes `closeDuplicate`. */
export function mergeMove(
  sourceId: string,
  source: TicketCourse,
  now: number,
): TicketMove {
  const at = Math.max(now, latestInstant(source));
  const ticket = new TicketReplay(source, at);
  const { status, resolve } = ticket;
  const missed =
    ticket.runs.find(run => run.isBreached(at))?.name ?? ticket.earlierMiss;
  if (status === 'waiting_customer') {
    resolve.resume(at);
  }
  const replyRun = ticket.nextReply ?? ticket.response;
  const hasDeadlines = !isFinished(status);
  const owesReply = hasDeadlines && !replyRun.answered;
  return {
    kind: 'merge',
    from: {
      reply: owesReply ? replyRun.toMergedClock(sourceId) : null,
      resolve: hasDeadlines ? resolve.toMergedClock(sourceId) : null,
      running: status === 'open' || status === 'in_progress',
      missed,
    },
  };
}
