import { explainDeadline } from '@models/sla/DeadlineExplanation';
import { slaBadge } from '@models/sla/SlaBadge';
import { describe, expect, test } from 'vitest';
import {
  at,
  DAY,
  look,
  MINUTE,
  office,
  priority,
  termsOf,
  ticket,
} from './support';

const withNextReply = { terms: termsOf({ nextReply: 60, scale: 10 }) };

describe('clocks', () => {
  test('fault 1: a new priority keeps the paused time', () => {
    const course = ticket(
      { 60: 'wait', 240: 'customerReply', 270: priority('high') },
      { priority: 'normal' },
    );
    expect(look(course, 271)).toMatchObject({
      resolveDueAt: at(420),
      badge: 'green',
      crossed: [],
    });
  });

  test('fault 2: reopening does not charge the time spent resolved', () => {
    const course = ticket({
      10: 'staffReply',
      60: 'resolve',
      [2 * DAY]: 'customerReply',
    });
    expect(look(course, 2 * DAY)).toMatchObject({
      status: 'in_progress',
      resolvedAt: null,
      resolveDueAt: at(2 * DAY + 180),
    });
    expect(course.steps).toContainEqual({ kind: 'resolve', at: at(60) });
  });

  test('fault 3: a lower priority clears red at once and keeps the breach', () => {
    expect(look(ticket({ 70: priority('low') }), 70)).toMatchObject({
      badge: 'green',
      nextDeadlineAt: at(480),
      atRiskAt: at(384),
      nextCheckAt: at(384),
      crossed: ['response-amber-1 at 48', 'response-breach-1 at 60'],
    });
  });

  test('fault 4: an assignment is no first response', () => {
    expect(look(ticket({ 5: 'assign' }), 61)).toMatchObject({
      status: 'in_progress',
      badge: 'red',
      firstResponseAt: null,
    });
    expect(
      look(ticket({ 5: 'assign', 70: 'staffReply' }), 71).firstResponseAt,
    ).toBe(at(70));
  });

  test('fault 5: a ticket resolved without a message owes no response', () => {
    expect(look(ticket({ 20: 'resolve' }), 90)).toMatchObject({
      badge: 'met',
      firstResponseAt: null,
      nextDeadlineAt: null,
      crossed: [],
    });
  });

  test.each([
    ['2027-03-05T11:30+01:00', '2027-03-05T13:30+01:00'],
    ['2027-03-05T16:30+01:00', '2027-03-08T08:30+01:00'],
  ])('fault 6: the clock stops while the desk is shut (%s)', (opened, due) => {
    const course = ticket(
      {},
      { createdAt: Date.parse(opened), terms: termsOf({ calendar: office() }) },
    );
    expect(look(course, 5 * DAY).responseDueAt).toBe(Date.parse(due));
  });

  test('fault 7: the wait runs from the oldest unanswered message', () => {
    const course = ticket(
      {
        10: 'staffReply',
        100: 'customerReply',
        130: 'customerReply',
        150: 'customerReply',
        170: 'staffReply',
      },
      withNextReply,
    );
    expect(look(course, 200).clocks.nextReply).toMatchObject({
      startedAt: at(100),
      dueAt: at(160),
      missed: true,
    });
    expect(explainDeadline(course, 'nextReply', at(200)).usedMs).toBe(
      70 * MINUTE,
    );
  });

  test('the next-reply clock needs a target and a first response', () => {
    expect(
      look(ticket({ 5: 'customerReply' }, withNextReply), 6).clocks.nextReply,
    ).toBeNull();
    expect(
      look(ticket({ 1: 'staffReply', 5: 'customerReply' }), 6).clocks.nextReply,
    ).toBeNull();
  });

  test('reopening resumes a response that was never given', () => {
    expect(
      look(ticket({ 20: 'resolve', 500: 'reopen' }), 500).responseDueAt,
    ).toBe(at(540));
  });

  test('a move to another machine recounts on its terms and keeps pauses', () => {
    const terms = termsOf({ scale: 2 });
    const course = ticket({
      10: 'wait',
      40: 'resume',
      50: { kind: 'terms', terms },
    });
    expect(look(course, 50)).toMatchObject({
      terms,
      responseDueAt: at(120),
      resolveDueAt: at(510),
    });
  });
});

describe('badge', () => {
  test.each([
    [47.99, 'green'],
    [48, 'amber'],
    [49, 'amber'],
    [60, 'amber'],
    [60.01, 'red'],
    [61, 'red'],
  ])('at minute %d of 60 it is %s', (minute, state) =>
    expect(look(ticket(), minute).badge).toBe(state),
  );

  test.each([
    [{}, 70, { state: 'red', clock: 'response', leftMs: -10 * MINUTE }],
    [
      { 70: 'staffReply' },
      80,
      { state: 'green', clock: 'resolve', leftMs: 160 * MINUTE },
    ],
    [
      { 200: 'wait' },
      900,
      { state: 'paused', clock: 'resolve', leftMs: 40 * MINUTE },
    ],
    [{ 250: 'wait' }, 900, { state: 'red', clock: 'resolve' }],
    [
      { 70: 'staffReply', 80: 'resolve' },
      900,
      { state: 'missed', clock: 'response', leftMs: -10 * MINUTE },
    ],
    [{ 70: 'resolve' }, 900, { state: 'missed', clock: 'response' }],
    [{ 60: 'staffReply', 240: 'resolve' }, 900, { state: 'met' }],
    [{ 10: 'wait', 800: 'resolve' }, 900, { state: 'met' }],
  ])('after %j, at minute %d it is %j', (moves, minute, badge) => {
    expect(
      slaBadge(look(ticket(moves), minute).clocks, at(minute)),
    ).toMatchObject(badge);
  });

  test('clocks stored at creation give the right badge later', () => {
    expect(slaBadge(look(ticket(), 0).clocks, at(61)).state).toBe('red');
  });

  test('a reply missed in an earlier round still counts at the end', () => {
    const course = ticket(
      {
        1: 'staffReply',
        2: 'customerReply',
        90: 'staffReply',
        91: 'customerReply',
        92: 'staffReply',
        93: 'resolve',
      },
      withNextReply,
    );
    expect(slaBadge(look(course, 99).clocks, at(99))).toMatchObject({
      state: 'missed',
      clock: 'nextReply',
    });
  });
});

describe('crossings', () => {
  test('a sweep that follows nextCheckAt finds one new crossing each time', () => {
    const course = ticket();
    const found = [];
    let standing = look(course, 0);
    while (standing.nextCheckAt !== null) {
      standing = look(course, (standing.nextCheckAt - at(0)) / MINUTE);
      found.push(standing.crossed.at(-1));
    }
    expect(found).toEqual([
      'response-amber-1 at 48',
      'response-breach-1 at 60',
      'resolve-amber-1 at 192',
      'resolve-breach-1 at 240',
    ]);
    expect(look(course, 30 * DAY).crossed).toEqual(found);
  });

  test('a deadline moved into the past is breached when it was moved', () => {
    expect(look(ticket({ 30: priority('critical') }), 31).crossings).toEqual([
      {
        key: 'response-breach-1',
        clock: 'response',
        level: 'breach',
        at: at(30),
        dueAt: at(15),
      },
    ]);
  });

  test('a clock breaches again only after it was back within its target', () => {
    const breaches = to =>
      look(ticket({ 70: priority(to) }), 500).crossed.filter(text =>
        text.startsWith('response-breach'),
      );
    expect(breaches('critical')).toEqual(['response-breach-1 at 60']);
    expect(breaches('low')).toEqual([
      'response-breach-1 at 60',
      'response-breach-2 at 480',
    ]);
  });
});

describe('why this deadline', () => {
  const told = ({ stretches }) =>
    stretches.map(({ kind, from, to }) => `${kind} ${(to - from) / MINUTE}`);

  test('tells a pause, a lunch break and a holiday apart', () => {
    const terms = termsOf({ calendar: office(['2027-03-02', '2027-12-25']) });
    const course = ticket(
      { 30: 'wait', 150: 'customerReply' },
      { terms, priority: 'normal' },
    );
    const why = explainDeadline(course, 'resolve', at(200));
    expect(told(why)).toEqual([
      'counted 30',
      'paused 120',
      'closed 30',
      'counted 240',
      'closed 2340',
      'counted 210',
    ]);
    expect(why).toMatchObject({
      end: 'due',
      targetMinutes: 480,
      usedMs: 50 * MINUTE,
      totals: {
        counted: 480 * MINUTE,
        closed: 2370 * MINUTE,
        paused: 120 * MINUTE,
      },
      holidays: [{ date: '2027-03-02' }],
    });
  });

  test('ends at now while paused, and at the stop once stopped', () => {
    const course = ticket({ 30: 'wait' });
    expect(told(explainDeadline(course, 'resolve', at(900)))).toEqual([
      'counted 30',
      'paused 870',
    ]);
    expect(explainDeadline(course, 'response', at(900))).toMatchObject({
      end: 'stopped',
      to: at(30),
    });
    expect(explainDeadline(course, 'nextReply', at(900))).toBeNull();
  });
});
