export const CLOCK_NAMES = ['response', 'nextReply', 'resolve'] as const;
export type ClockName = (typeof CLOCK_NAMES)[number];

export interface Deadline {
  targetMinutes: number;
  /** Amber from this instant on. */
  amberAt: number;
  /** Red after this instant. */
  dueAt: number;
  /** The merged ticket whose earlier deadline this is. */
  inheritedFrom: string | null;
}

/** While paused, the instants stay as they were; they move when it resumes. */
export interface SlaClock extends Deadline {
  startedAt: number;
  /** When it was answered, or the ticket was resolved or closed. */
  stoppedAt: number | null;
  /** Set while it waits on the customer, with the open time that is left. */
  paused: { since: number; leftMs: number } | null;
  /** Whether it had passed its due time when it stopped. */
  missed: boolean;
}

/** Stored on the ticket, so that a badge needs only comparisons with now. */
export interface TicketClocks {
  response: SlaClock;
  /** The latest round; null without a target or a message to answer. */
  nextReply: SlaClock | null;
  resolve: SlaClock;
  /** A clock missed in an earlier round of replies, or on a merged ticket. */
  earlierMiss: ClockName | null;
}

export interface Crossing {
  /** The same whenever it is noticed, unique within the ticket, and fit for a document id. */
  key: string;
  clock: ClockName;
  level: 'amber' | 'breach';
  /** When it happened: the deadline, or the change that put the deadline in the past. */
  at: number;
  dueAt: number;
}
