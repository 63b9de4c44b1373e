import {
  CLOCK_NAMES,
  type ClockName,
  type SlaClock,
  type TicketClocks,
} from './SlaClock';

/** In the order in which they win a ticket's badge. */
export const BADGE_STATES = [
  'red',
  'amber',
  'green',
  'paused',
  'missed',
  'met',
] as const;
export type BadgeState = (typeof BADGE_STATES)[number];

export interface SlaBadge {
  state: BadgeState;
  clock: ClockName;
  /** Null while paused, and for a miss whose clock is no longer on the ticket. */
  dueAt: number | null;
  /**
   * Real time from now, or from the stop, to `dueAt`; below zero when over.
   * While paused, the open time that is left.
   */
  leftMs: number | null;
}

export type NamedClock = SlaClock & { name: ClockName };

export const namedClocks = (clocks: TicketClocks): NamedClock[] =>
  CLOCK_NAMES.flatMap(name => {
    const clock = clocks[name];
    return clock ? [{ ...clock, name }] : [];
  });

/** Running, or paused too late to be saved by it. */
export const isCounting = ({ stoppedAt, paused, dueAt }: SlaClock): boolean =>
  stoppedAt === null && (paused === null || dueAt <= paused.since);

export function clockBadge(clock: NamedClock, now: number): SlaBadge {
  const { name, amberAt, dueAt, stoppedAt, paused } = clock;
  const badge = { clock: name, dueAt, leftMs: dueAt - (stoppedAt ?? now) };
  if (stoppedAt !== null) {
    return { ...badge, state: clock.missed ? 'missed' : 'met' };
  }
  if (paused && !isCounting(clock)) {
    return { state: 'paused', clock: name, dueAt: null, leftMs: paused.leftMs };
  }
  if (now > dueAt) {
    return { ...badge, state: 'red' };
  }
  return { ...badge, state: now >= amberAt ? 'amber' : 'green' };
}

const rank = (badge: SlaBadge): number => BADGE_STATES.indexOf(badge.state);

function worse(a: SlaBadge, b: SlaBadge): SlaBadge {
  const order = rank(a) - rank(b) || (a.leftMs ?? 0) - (b.leftMs ?? 0);
  return order < 0 ? a : b;
}

/** The worst unfinished clock, or the outcome once the ticket is finished. */
export function slaBadge(clocks: TicketClocks, now: number): SlaBadge {
  const badge = namedClocks(clocks)
    .map(clock => clockBadge(clock, now))
    .reduce(worse);
  return badge.state === 'met' && clocks.earlierMiss
    ? { state: 'missed', clock: clocks.earlierMiss, dueAt: null, leftMs: null }
    : badge;
}
