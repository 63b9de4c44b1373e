import { Refusal, type RefusalCode } from '@models/common/Refusal';
import {
  type Changes,
  changesBetween,
  type HistoryEvent,
} from '@models/history/HistoryEvent';
import { latestActivityAt } from '@models/tickets/ReadMark';
import {
  type Activity,
  sideOf,
  storedStanding,
  type Ticket,
  tickets,
} from '@models/tickets/Ticket';
import {
  TICKET_RULES,
  type TicketEventKind,
} from '@models/tickets/TicketEvents';
import {
  type TicketInternals,
  ticketInternals,
} from '@models/tickets/TicketInternals';
import {
  applyMove,
  catchUp,
  type MoveRefusal,
  type MoveResult,
  type TicketProgress,
} from '@models/tickets/TicketMoves';
import { isFinished } from '@models/tickets/TicketStatus';
import type { TicketMove } from '@models/tickets/TicketStep';
import { type EventDraft, newLog } from '@server/history/machineLog';
import type { Context } from '@server/pipeline/context';
import { queueTicketRow } from '@server/reports/pendingRows';

type EventDetails = Omit<EventDraft, 'kind' | 'refId' | 'customerId'>;

const MOVE_REFUSALS: Record<MoveRefusal, RefusalCode> = {
  notAllowed: 'forbidden',
  wrongStatus: 'wrongStatus',
  needsLinkedTicket: 'wrongStatus',
  tooManySteps: 'tooManySteps',
};

/** One ticket while a command works on it. Its machine's head has been read. */
export class TicketCase {
  /** What this command has added to the history. */
  readonly events: HistoryEvent[] = [];

  constructor(
    private readonly context: Context,
    public ticket: Ticket,
    public internals: TicketInternals,
  ) {}

  update(fields: Partial<Ticket>): void {
    const { work } = this.context;
    this.ticket = { ...this.ticket, ...fields };
    queueTicketRow(work, work.current(tickets, this.ticket.id), this.ticket);
    work.put(tickets, this.ticket);
  }

  updateInternals(fields: Partial<TicketInternals>): void {
    this.internals = { ...this.internals, ...fields };
    this.context.work.put(ticketInternals, this.internals);
  }

  record(
    kind: TicketEventKind,
    details: EventDetails = {},
    machineId = this.ticket.machineId,
  ): HistoryEvent {
    const { id, customerId, number } = this.ticket;
    const event = newLog(this.context, machineId).append({
      ...details,
      kind,
      refId: id,
      customerId,
      facts: { number, ...details.facts },
    });
    this.events.push(event);
    return event;
  }

  /** Later than all before it, so that the thread has one order and a read mark misses nothing. */
  nextActivity(): Activity {
    const { now, caller } = this.context;
    const latest = latestActivityAt(this.ticket, this.internals);
    return { at: Math.max(now, latest + 1), by: caller.id };
  }

  /** Records what time alone has done, if the sweep has not yet. */
  catchUp(): void {
    const { nextCheckAt, course } = this.ticket;
    if (nextCheckAt !== null && nextCheckAt <= this.context.now) {
      this.advance(catchUp(course, this.context.now));
    }
  }

  tryMove(move: TicketMove, side = sideOf(this.context.caller)): MoveResult {
    return applyMove(this.ticket.course, move, side, this.context.now);
  }

  /** Where the move would lead. Record its cause, then `advance`. */
  plan(move: TicketMove): TicketProgress {
    const result = this.tryMove(move);
    if (!result.ok) {
      throw new Refusal(MOVE_REFUSALS[result.refusal]);
    }
    return result;
  }

  dueTimeChanges({ standing }: TicketProgress): Changes {
    return changesBetween(this.ticket, standing, [
      'responseDueAt',
      'resolveDueAt',
    ]);
  }

  /** Stores the progress, with an event for each status passed and each new crossing. */
  advance(
    { course, standing, changes }: TicketProgress,
    texts?: EventDetails['texts'],
  ): void {
    const { recordedCrossings } = this.ticket;
    const crossings = standing.crossings.filter(
      ({ key }) => !recordedCrossings.includes(key),
    );
    for (const { at, from, to, cause } of changes) {
      this.record('ticket.statusChanged', {
        changes: { status: { from, to } },
        facts: { cause, happenedAt: at },
        texts,
        rule: cause === 'autoClose' ? TICKET_RULES.autoClose : undefined,
      });
    }
    for (const { level, clock, dueAt, at } of crossings) {
      this.record(`sla.${level}`, {
        facts: { clock, dueAt, happenedAt: at },
        rule: TICKET_RULES.clocks,
      });
    }
    this.update({
      ...storedStanding(standing),
      ...(isFinished(standing.status) && { callRequest: null }),
      course,
      recordedCrossings: [
        ...recordedCrossings,
        ...crossings.map(({ key }) => key),
      ],
    });
  }
}
