import { hash } from 'node:crypto';
import type { ChatTurn } from '@models/manuals/Chat';
import type { ClockRun } from '@models/sla/ClockRun';
import { isCounting, slaBadge } from '@models/sla/SlaBadge';
import type { SlaClock } from '@models/sla/SlaClock';
import { latestInstant, TicketReplay } from '@models/sla/TicketReplay';
import type { Ticket } from '@models/tickets/Ticket';

/** A running clock is stored as missed at its due time. Reports end at the present, so they count it once it is overdue. */
export interface TargetOutcome {
  at: number;
  isMet: boolean;
}

/** The fields of a ticket that reports need. It holds no user text. */
export interface TicketRow
  extends Pick<
    Ticket,
    | 'id'
    | 'machineId'
    | 'customerId'
    | 'modelId'
    | 'assigneeId'
    | 'channel'
    | 'createdAt'
  > {
  kind: 'ticket';
  finishedAt: number | null;
  response: { at: number; durationMs: number } | null;
  resolution: { at: number; durationMs: number; isMet: boolean } | null;
  responseTarget: TargetOutcome | null;
  resolveTarget: TargetOutcome | null;
  rating: { at: number; score: number } | null;
}

export interface QuestionRow
  extends Pick<
    ChatTurn,
    'id' | 'machineId' | 'customerId' | 'modelId' | 'createdAt'
  > {
  kind: 'question';
  isAnswered: boolean;
}

export type ReportRow = TicketRow | QuestionRow;

const ROW_ID_LENGTH = 24;

/** Clients choose `recordId`, up to 128 characters. A fixed-length hash bounds the size of a page. */
export const createRowId = (
  kind: ReportRow['kind'],
  recordId: string,
): string => hash('sha256', `${kind}/${recordId}`).slice(0, ROW_ID_LENGTH);

/** Of the rows with one id, keeps the last. */
export const deduplicateRows = (rows: ReportRow[]): ReportRow[] => [
  ...new Map(rows.map(row => [row.id, row])).values(),
];

/** Null while the clock is paused in time, and where a duplicate was closed in time. */
function getTargetOutcome(
  clock: SlaClock,
  isCompleted: boolean,
): TargetOutcome | null {
  if (clock.missed || isCounting(clock)) {
    return { at: clock.dueAt, isMet: false };
  }
  return isCompleted && clock.stoppedAt !== null
    ? { at: clock.stoppedAt, isMet: true }
    : null;
}

/** A merged ticket's clock may start before this ticket; its duration includes that time. */
function measureClock(
  { timeline }: ClockRun,
  at: number,
): { at: number; durationMs: number } {
  const { basis, startedAt, pauses } = timeline;
  return { at, durationMs: basis.time.count(startedAt, at, pauses) };
}

export function toTicketRow(ticket: Ticket): TicketRow {
  const { course, clocks, firstResponseAt, resolvedAt, rating } = ticket;
  const replay = new TicketReplay(course, latestInstant(course));
  return {
    kind: 'ticket',
    id: createRowId('ticket', ticket.id),
    machineId: ticket.machineId,
    customerId: ticket.customerId,
    modelId: ticket.modelId,
    assigneeId: ticket.assigneeId,
    channel: ticket.channel,
    createdAt: ticket.createdAt,
    finishedAt: resolvedAt ?? ticket.closedAt,
    response:
      firstResponseAt === null
        ? null
        : measureClock(replay.response, firstResponseAt),
    resolution:
      resolvedAt === null
        ? null
        : {
            ...measureClock(replay.resolve, resolvedAt),
            isMet: slaBadge(clocks, resolvedAt).state === 'met',
          },
    responseTarget: getTargetOutcome(
      clocks.response,
      firstResponseAt !== null || resolvedAt !== null,
    ),
    resolveTarget: getTargetOutcome(clocks.resolve, resolvedAt !== null),
    rating: rating && { at: rating.at, score: rating.score },
  };
}

export const toQuestionRow = (turn: ChatTurn): QuestionRow => ({
  kind: 'question',
  id: createRowId('question', turn.id),
  machineId: turn.machineId,
  customerId: turn.customerId,
  modelId: turn.modelId,
  createdAt: turn.createdAt,
  isAnswered: turn.answer.answered && turn.helpful !== false,
});
