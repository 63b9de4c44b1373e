import type { TicketStatus } from '@models/tickets/TicketStatus';
import type { TicketCourse } from '@models/tickets/TicketStep';
import { isCounting, namedClocks } from './SlaBadge';
import type { Crossing, TicketClocks } from './SlaClock';
import type { Priority, SlaTerms } from './SlaPolicy';
import { TicketReplay } from './TicketReplay';

/** Everything that follows from a ticket's course at one instant. */
export interface TicketStanding {
  status: TicketStatus;
  priority: Priority;
  terms: SlaTerms;
  clocks: TicketClocks;
  firstResponseAt: number | null;
  responseDueAt: number;
  resolveDueAt: number;
  /** The latest resolution; null again after reopening. */
  resolvedAt: number | null;
  closedAt: number | null;
  /** Set while resolved. After it the ticket is closed, swept or not. */
  autoCloseAt: number | null;
  /** For sorting queues; null when no clock is running or overdue. */
  nextDeadlineAt: number | null;
  /** The badge is amber or red from this instant on. */
  atRiskAt: number | null;
  /** The first instant with a new crossing or an auto-close to record. */
  nextCheckAt: number | null;
  /** All so far, oldest first, also those under an earlier priority. */
  crossings: Crossing[];
}

const earliest = (instants: number[]): number | null =>
  instants.length > 0 ? Math.min(...instants) : null;

export function standingOf(ticket: TicketReplay, now: number): TicketStanding {
  const { basis, nextReply, autoCloseAt } = ticket;
  const clocks: TicketClocks = {
    response: ticket.response.toClock(),
    nextReply: nextReply?.deadline ? nextReply.toClock() : null,
    resolve: ticket.resolve.toClock(),
    earlierMiss: ticket.earlierMiss,
  };
  const counting = namedClocks(clocks).filter(isCounting);
  const checks = counting.flatMap(({ amberAt, dueAt }) => [amberAt, dueAt + 1]);
  return {
    status: ticket.status,
    priority: basis.priority,
    terms: basis.terms,
    clocks,
    firstResponseAt: ticket.firstResponseAt,
    responseDueAt: clocks.response.dueAt,
    resolveDueAt: clocks.resolve.dueAt,
    resolvedAt: ticket.resolvedAt,
    closedAt: ticket.closedAt,
    autoCloseAt,
    nextDeadlineAt: earliest(counting.map(clock => clock.dueAt)),
    atRiskAt: earliest(counting.map(clock => clock.amberAt)),
    nextCheckAt:
      autoCloseAt === null
        ? earliest(checks.filter(at => at > now))
        : autoCloseAt + 1,
    crossings: [...ticket.crossings].sort((a, b) => a.at - b.at),
  };
}

export const foldTicket = (course: TicketCourse, now: number): TicketStanding =>
  standingOf(new TicketReplay(course, now), now);
