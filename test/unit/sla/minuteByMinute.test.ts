import { WEEKDAYS } from '@models/sla/BusinessCalendar';
import { businessTime } from '@models/sla/BusinessTime';
import { explainDeadline } from '@models/sla/DeadlineExplanation';
import { CLOCK_NAMES } from '@models/sla/SlaClock';
import { PRIORITIES } from '@models/sla/SlaPolicy';
import { foldTicket } from '@models/sla/TicketClocks';
import { applyMove, mergeMove } from '@models/tickets/TicketMoves';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  calendarOf,
  DAY,
  MINUTE,
  office,
  priority,
  sideOf,
  termsOf,
} from './support';

const OFFSET_CHANGES = [
  ['Europe/Berlin', '2027-03-28'],
  ['Europe/Berlin', '2027-10-31'],
  ['America/St_Johns', '2027-11-07'],
  ['America/Sao_Paulo', '2015-02-22'],
  ['America/Havana', '2024-11-03'],
  ['Asia/Tehran', '2016-03-21'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Antarctica/Troll', '2024-10-27'],
  ['Pacific/Apia', '2011-12-30'],
  ['Pacific/Chatham', '2024-09-29'],
];

// The reference reads the local clock from Intl each minute, and shares no code with the product.
const formats = Object.fromEntries(
  OFFSET_CHANGES.map(([timeZone]) => [
    timeZone,
    {
      format: new Intl.DateTimeFormat('sv-SE', {
        timeZone,
        dateStyle: 'short',
        timeStyle: 'short',
      }).format,
      seen: new Map(),
    },
  ]),
);

function isOpen({ timeZone, week, holidays }, instant) {
  const { format, seen } = formats[timeZone];
  if (!seen.has(instant)) {
    const parts = format(instant).split(' ');
    seen.set(instant, [...parts, new Date(parts[0]).getUTCDay()]);
  }
  const [date, time, day] = seen.get(instant);
  return (
    !holidays.some(holiday => holiday.date === date) &&
    (week[WEEKDAYS.at(day - 1)].some(
      ({ from, to }) => time >= from && (time < to || to < from),
    ) ||
      week[WEEKDAYS.at(day - 2)].some(({ from, to }) => to < from && time < to))
  );
}

function walk(calendar, start, pauses, isDone) {
  let [now, used] = [start, 0];
  for (; !isDone(now, used); now += MINUTE) {
    const minute = now;
    const paused = pauses.some(({ from, to }) => minute >= from && minute < to);
    used += !paused && isOpen(calendar, minute) ? 1 : 0;
  }
  return { now, used };
}

const dueByWalking = (calendar, start, pauses, minutes) =>
  walk(calendar, start, pauses, (_, used) => used >= minutes).now;

const upTo = max => fc.noBias(fc.nat(max));
const hhmm = minute =>
  [Math.floor(minute / 60), minute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
// Offsets change in the small hours, so spans often begin or end there.
const timeOfDay = fc.oneof(fc.constant(0), upTo(240), upTo(DAY - 1));
const span = fc
  .tuple(timeOfDay, fc.oneof(timeOfDay, fc.constant(DAY)))
  .filter(([from, to]) => from !== to)
  .map(ends => ends.map(hhmm).join('-'));

const setting = fc
  .tuple(
    fc.constantFrom(...OFFSET_CHANGES),
    fc.record(
      Object.fromEntries(
        WEEKDAYS.map(day => [day, fc.array(span, { maxLength: 3 })]),
      ),
    ),
    fc.array(upTo(8), { maxLength: 3 }),
    upTo(2 * DAY),
  )
  .map(([[zone, date], week, holidays, minutesIn]) => {
    const first = Date.parse(date) - 2 * DAY * MINUTE;
    const dates = holidays.map(day =>
      new Date(first + day * DAY * MINUTE).toISOString().slice(0, 10),
    );
    return {
      calendar: calendarOf(
        zone,
        { ...week, wed: [...week.wed, '06:00-20:00'] },
        dates,
      ),
      start: first + minutesIn * MINUTE,
    };
  });

const plainMove = fc.oneof(
  {
    weight: 8,
    arbitrary: fc
      .constantFrom(
        'staffReply',
        'customerReply',
        'staffReply',
        'customerReply',
        'assign',
        'wait',
        'resume',
        'resolve',
        'reopen',
      )
      .map(kind => ({ kind })),
  },
  fc.constantFrom(...PRIORITIES).map(priority),
);

const movesOf = move =>
  fc.array(fc.tuple(fc.oneof(upTo(3), upTo(60), upTo(900)), move), {
    maxLength: 25,
    size: 'max',
  });

/** Plays the legal moves, noting every step and each time the ticket rested. */
function play({ calendar, start }, moves) {
  const opened = {
    createdAt: start,
    priority: 'normal',
    terms: termsOf({ calendar, nextReply: 45 }),
    steps: [],
  };
  const played = {
    course: opened,
    now: start,
    steps: [],
    rests: [],
    crossings: [],
  };
  for (const [minutes, given] of moves) {
    const from = played.now;
    played.now += minutes * MINUTE;
    const { status, crossings } = foldTicket(played.course, played.now);
    played.crossings.push(...crossings);
    if (status !== 'open' && status !== 'in_progress') {
      played.rests.push({ from, to: played.now });
    }
    const other = {
      ...opened,
      terms: termsOf({ calendar: minutes % 2 ? office() : null }),
      priority: 'high',
      createdAt: played.now - 50 * MINUTE,
    };
    const move =
      given.kind === 'merge' ? mergeMove('other', other, played.now) : given;
    const result = applyMove(
      played.course,
      move,
      sideOf(move.kind),
      played.now,
    );
    if (result.ok) {
      played.course = result.course;
      played.steps.push({ ...move, at: played.now });
    }
  }
  return played;
}

const holds = (...property) =>
  fc.assert(fc.property(...property), { seed: 20270301, numRuns: 200 });

test('adding and counting agree with a minute-by-minute count', () => {
  const pauseList = fc.array(fc.tuple(upTo(4 * DAY), upTo(DAY)), {
    maxLength: 4,
  });
  holds(
    setting,
    pauseList,
    upTo(3 * DAY),
    ({ calendar, start }, offsets, minutes) => {
      const pauses = offsets.map(([after, length]) => {
        const from = start + (after - 600) * MINUTE;
        return { from, to: from + length * MINUTE };
      });
      const time = businessTime(calendar);
      const end = start + minutes * MINUTE;
      expect(time.add(start, minutes * MINUTE, pauses)).toBe(
        dueByWalking(calendar, start, pauses, minutes),
      );
      expect(time.count(start, end, pauses) / MINUTE).toBe(
        walk(calendar, start, pauses, now => now >= end).used,
      );
    },
  );
});

test('so does a ticket through waits, reopenings and new priorities', () => {
  holds(setting, movesOf(plainMove), (given, moves) => {
    const { course, now, rests } = play(given, [
      ...moves,
      [1, { kind: 'customerReply' }],
    ]);
    const standing = foldTicket(course, now);
    const target = course.terms.targets[standing.priority].resolveMinutes;
    const after = minutes =>
      dueByWalking(given.calendar, given.start, rests, minutes);
    expect(standing.clocks.resolve).toMatchObject({
      amberAt: after((target * 4) / 5),
      dueAt: after(target),
    });
  });
});

const anyMove = fc.oneof(
  { weight: 12, arbitrary: plainMove },
  fc.constantFrom(
    { kind: 'merge' },
    { kind: 'terms', terms: termsOf({ scale: 2 }) },
  ),
);

test('dropping idle steps changes nothing, and no later step alters a crossing', () => {
  holds(setting, movesOf(anyMove), (given, moves) => {
    const { course, now, steps, crossings } = play(given, moves);
    const standing = foldTicket(course, now);
    expect(standing).toEqual(foldTicket({ ...course, steps }, now));
    expect(standing.crossings).toEqual(expect.arrayContaining(crossings));
  });
});

test('every explanation adds up', () => {
  holds(setting, movesOf(anyMove), (given, moves) => {
    const { course, now } = play(given, moves);
    for (const why of CLOCK_NAMES.flatMap(
      name => explainDeadline(course, name, now) ?? [],
    )) {
      const { counted, closed, paused } = why.totals;
      expect(counted + closed + paused).toBe(why.to - why.from);
      expect([why.from, ...why.stretches.map(({ to }) => to)]).toEqual([
        ...why.stretches.map(({ from }) => from),
        why.to,
      ]);
      expect(counted).toBe(
        why.end === 'due' ? why.targetMinutes * MINUTE : why.usedMs,
      );
    }
  });
});
