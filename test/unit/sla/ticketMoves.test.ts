import {
  applyMove,
  catchUp,
  legalMoves,
  mergeMove,
  statusAt,
  STEP_LIMITS,
} from '@models/tickets/TicketMoves';
import { explainDeadline } from '@models/sla/DeadlineExplanation';
import { describe, expect, test } from 'vitest';
import {
  at,
  DAY,
  look,
  office,
  priority,
  sideOf,
  termsOf,
  ticket,
} from './support';

const attempt = (course, kind, minute, side = sideOf(kind)) =>
  applyMove(course, { kind }, side, at(minute));

describe('moves', () => {
  test('a customer may reply, and confirm or reopen a resolution', () => {
    expect(legalMoves('in_progress', 'customer')).toEqual(['customerReply']);
    expect(legalMoves('resolved', 'customer')).toEqual([
      'customerReply',
      'reopen',
      'close',
    ]);
    expect(attempt(ticket(), 'resolve', 1, 'customer').refusal).toBe(
      'notAllowed',
    );
    expect(attempt(ticket(), 'close', 1).refusal).toBe('wrongStatus');
  });

  test.each(['staff', 'customer'])('closed is final for %s', side => {
    expect(legalMoves('closed', side)).toEqual([]);
  });

  test.each([
    [{}, 'staffReply', ['in_progress']],
    [{}, 'customerReply', []],
    [{}, 'wait', ['in_progress', 'waiting_customer']],
    [{}, 'resolve', ['in_progress', 'resolved']],
    [{}, 'closeDuplicate', ['closed']],
    [{ 1: 'wait' }, 'resolve', ['in_progress', 'resolved']],
    [{ 1: 'wait' }, 'staffReply', []],
    [{ 1: 'wait' }, 'assign', []],
    [{ 1: 'resolve' }, 'staffReply', []],
    [{ 1: 'resolve' }, 'close', ['closed']],
  ])('after %j, %s passes through %j', (moves, kind, statuses) => {
    expect(attempt(ticket(moves), kind, 5).changes.map(({ to }) => to)).toEqual(
      statuses,
    );
  });

  test('a server whose clock is behind cannot put steps out of order', () => {
    expect(
      attempt(ticket({ 10: 'wait' }), 'customerReply', 9).course.steps.at(-1)
        .at,
    ).toBe(at(10));
  });

  test('a thread of 2,000 messages keeps a handful of steps', () => {
    const thread = Array.from({ length: 2000 }, (_, minute) =>
      minute % 2 ? 'customerReply' : 'staffReply',
    );
    const course = ticket(thread, { terms: termsOf({ nextReply: 60 }) });
    expect(course.steps.length).toBeLessThanOrEqual(3);
    expect(look(course, 2000).clocks.nextReply.dueAt).toBe(at(1999 + 60));
  });

  test('a ticket at the step limit can still be resolved', () => {
    const steps = Array.from({ length: STEP_LIMITS.steps }, (_, minute) => ({
      kind: minute % 2 ? 'resume' : 'wait',
      at: at(minute),
    }));
    const full = ticket({}, { steps });
    expect(attempt(full, 'wait', 6000).refusal).toBe('tooManySteps');
    expect(attempt(full, 'resolve', 6000).standing.status).toBe('resolved');
  });
});

describe('seven days', () => {
  const resolved = ticket({ 10: 'staffReply', 60: 'resolve' });
  const lastMinute = 60 + 7 * DAY;

  test('fault 10: day 6 reopens and day 8 needs a linked ticket, with no sweep', () => {
    expect(attempt(resolved, 'customerReply', 6 * DAY).standing.status).toBe(
      'in_progress',
    );
    expect(attempt(resolved, 'customerReply', lastMinute).ok).toBe(true);
    expect(attempt(resolved, 'customerReply', 8 * DAY).refusal).toBe(
      'needsLinkedTicket',
    );
    expect(statusAt(look(resolved, 60), at(8 * DAY))).toBe('closed');
  });

  test('fault 14: a late sweep closes once, by its rule, at the time due', () => {
    const first = catchUp(resolved, at(9 * DAY));
    expect(first.changes).toEqual([
      {
        at: at(lastMinute),
        from: 'resolved',
        to: 'closed',
        cause: 'autoClose',
      },
    ]);
    expect(first.standing).toMatchObject({
      closedAt: at(lastMinute),
      nextCheckAt: null,
    });
    expect(catchUp(first.course, at(10 * DAY))).toEqual({
      ...first,
      changes: [],
    });
  });

  test('the sweep is asked to look as soon as there is something to close', () => {
    const { nextCheckAt } = look(resolved, 60);
    expect(catchUp(resolved, nextCheckAt - 1).changes).toHaveLength(0);
    expect(catchUp(resolved, nextCheckAt).changes).toHaveLength(1);
  });

  test('they count from the latest resolution', () => {
    const again = ticket({ [DAY]: 'reopen', [2 * DAY]: 'resolve' }, resolved);
    expect(look(again, 8 * DAY)).toMatchObject({
      status: 'resolved',
      autoCloseAt: at(9 * DAY),
    });
  });
});

describe('merging', () => {
  const merge = (source, target, minute) =>
    ticket({ [minute]: mergeMove('source', source, at(minute)) }, target);
  const younger = moves => ticket(moves, { createdAt: at(30) });

  test('keeps the earliest deadlines, whichever ticket stays', () => {
    const earliest = { responseDueAt: at(60), resolveDueAt: at(240) };
    expect(look(merge(ticket(), younger(), 40), 40)).toMatchObject({
      ...earliest,
      clocks: { resolve: { inheritedFrom: 'source' } },
    });
    expect(look(merge(younger(), ticket(), 40), 40)).toMatchObject({
      ...earliest,
      clocks: { resolve: { inheritedFrom: null } },
    });
  });

  test('keeps a breach', () => {
    const merged = merge(
      ticket({ 70: 'staffReply' }),
      younger({ 35: 'staffReply' }),
      80,
    );
    expect(look(ticket({ 90: 'resolve' }, merged), 90).badge).toBe('missed');
  });

  test('an unanswered request stays owed on a ticket that was waiting', () => {
    const merged = merge(ticket(), younger({ 35: 'wait' }), 40);
    expect(look(merged, 61)).toMatchObject({
      status: 'in_progress',
      badge: 'red',
      nextDeadlineAt: at(60),
    });
  });

  test('two waiting tickets go on with the lesser time left', () => {
    const merged = merge(ticket({ 50: 'wait' }), younger({ 40: 'wait' }), 500);
    expect(look(merged, 900).badge).toBe('paused');
    expect(
      look(ticket({ 1000: 'customerReply' }, merged), 1000).resolveDueAt,
    ).toBe(at(1190));
  });

  test('a later priority recounts from the older creation, with its pauses', () => {
    const merged = merge(ticket({ 5: 'wait', 25: 'resume' }), younger(), 40);
    expect(
      look(ticket({ 50: priority('normal') }, merged), 50).resolveDueAt,
    ).toBe(at(500));
  });

  test("an inherited deadline is explained on the merged ticket's calendar", () => {
    const officeTicket = ticket({}, { terms: termsOf({ calendar: office() }) });
    const merged = merge(younger(), officeTicket, 40);
    expect(explainDeadline(merged, 'resolve', at(40))).toMatchObject({
      from: at(30),
      to: at(270),
      terms: { calendar: null },
      totals: { counted: at(270) - at(30), closed: 0, paused: 0 },
    });
  });

  test("a pause moves an inherited deadline on the merged ticket's calendar", () => {
    const officeTicket = ticket({}, { terms: termsOf({ calendar: office() }) });
    const merged = merge(ticket(), officeTicket, 40);
    // Minutes 120 to 180 are the office's lunch break, which the 24x7 deadline counts.
    const resumed = ticket({ 120: 'wait', 180: 'customerReply' }, merged);
    expect(look(resumed, 180).resolveDueAt).toBe(at(300));
  });

  test('after two merges, a new priority recounts from the oldest creation', () => {
    const oldest = merge(younger(), ticket({}, { priority: 'low' }), 40);
    const merged = merge(oldest, ticket({}, { createdAt: at(45) }), 50);
    const recounted = ticket({ 60: priority('normal') }, merged);
    expect(look(recounted, 60).resolveDueAt).toBe(at(480));
  });

  test('a resolved ticket brings no deadline', () => {
    expect(
      look(merge(ticket({ 5: 'resolve' }), younger(), 40), 40).resolveDueAt,
    ).toBe(at(270));
  });
});
