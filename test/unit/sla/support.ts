import { WEEKDAYS } from '@models/sla/BusinessCalendar';
import { slaBadge } from '@models/sla/SlaBadge';
import { foldTicket } from '@models/sla/TicketClocks';
import { applyMove } from '@models/tickets/TicketMoves';

export const MINUTE = 60_000;
export const DAY = 1440;
/** A Monday. */
export const START = Date.parse('2027-03-01T09:00:00Z');

export const at = minute => START + minute * MINUTE;

export const onDays = (days, ...spans) =>
  Object.fromEntries(days.map(day => [day, spans]));

export const WORKDAYS = WEEKDAYS.slice(0, 5);

export const calendarOf = (timeZone, week, holidays = []) => ({
  timeZone,
  week: Object.fromEntries(
    WEEKDAYS.map(day => [
      day,
      (week[day] ?? []).map(span => ({
        from: span.slice(0, 5),
        to: span.slice(6),
      })),
    ]),
  ),
  holidays: holidays.map(date => ({
    date,
    name: 'Holiday',
    fromCountry: false,
  })),
  holidayCountry: null,
});

export const office = (holidays = []) =>
  calendarOf(
    'Europe/Rome',
    onDays(WORKDAYS, '08:00-12:00', '13:00-17:00'),
    holidays,
  );

export function termsOf({ calendar = null, nextReply = null, scale = 1 } = {}) {
  const target = (response, resolve) => ({
    responseMinutes: response * scale,
    nextReplyMinutes: nextReply,
    resolveMinutes: resolve * scale,
  });
  return {
    policyId: 'standard',
    planId: null,
    planName: null,
    calendar,
    targets: {
      low: target(480, 2880),
      normal: target(240, 480),
      high: target(60, 240),
      critical: target(15, 120),
    },
  };
}

export const sideOf = kind =>
  ['customerReply', 'close'].includes(kind) ? 'customer' : 'staff';

export const priority = to => ({ kind: 'priority', to });

/** A high-priority ticket after `moves`, each keyed by its minute. */
export function ticket(moves = {}, opening = {}) {
  let course = {
    createdAt: START,
    priority: 'high',
    terms: termsOf(),
    steps: [],
    ...opening,
  };
  for (const [minute, given] of Object.entries(moves)) {
    const move = typeof given === 'string' ? { kind: given } : given;
    const result = applyMove(course, move, sideOf(move.kind), at(minute));
    if (!result.ok) {
      throw new Error(`${move.kind} at ${minute}: ${result.refusal}`);
    }
    course = result.course;
  }
  return course;
}

export function look(course, minute) {
  const standing = foldTicket(course, at(minute));
  return {
    ...standing,
    badge: slaBadge(standing.clocks, at(minute)).state,
    crossed: standing.crossings.map(
      crossing => `${crossing.key} at ${(crossing.at - START) / MINUTE}`,
    ),
  };
}
