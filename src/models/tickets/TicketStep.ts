import type { Interval } from '@models/sla/Interval';
import type { ClockName, Deadline } from '@models/sla/SlaClock';
import type { Priority, SlaTerms } from '@models/sla/SlaPolicy';

export interface ClockOrigin {
  startedAt: number;
  pauses: Interval[];
}

/** A merged ticket's deadline, with the inputs from which it was computed. */
export interface MergedClock extends ClockOrigin {
  deadline: Deadline;
  terms: SlaTerms;
  priority: Priority;
  /** Where a later recount starts. It differs from `startedAt` only after an earlier merge. */
  earliestOrigin: ClockOrigin;
}

/** What a ticket hands over to the one that it is merged into. */
export interface MergedClocks {
  /** Its unanswered response or next-reply clock. */
  reply: MergedClock | null;
  resolve: MergedClock | null;
  /** Whether its resolve clock was running. */
  running: boolean;
  missed: ClockName | null;
}

export type TicketMove =
  | { kind: 'assign' }
  /** A public reply, or a call in which staff reached the customer. */
  | { kind: 'staffReply' }
  | { kind: 'customerReply' }
  /** Comes with a public message, so it is a staff reply too. */
  | { kind: 'wait' }
  | { kind: 'resume' }
  | { kind: 'resolve' }
  | { kind: 'reopen' }
  /** The customer confirms the resolution. */
  | { kind: 'close' }
  /** Also ends a ticket that is merged into another. */
  | { kind: 'closeDuplicate' }
  | { kind: 'priority'; to: Priority }
  | { kind: 'terms'; terms: SlaTerms }
  | { kind: 'merge'; from: MergedClocks };

export type MoveKind = TicketMove['kind'];

/** Customers can read steps, so notes, reasons and names are never among them. */
export type TicketStep = (TicketMove | { kind: 'autoClose' }) & { at: number };

/** All that a ticket's status and clocks follow from. */
export interface TicketCourse {
  createdAt: number;
  /** As at creation; a later priority is a step. */
  priority: Priority;
  /** As at creation; later terms are a step. */
  terms: SlaTerms;
  /** Oldest first. */
  steps: TicketStep[];
}
