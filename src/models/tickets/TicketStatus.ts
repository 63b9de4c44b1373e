import type { TicketStep } from './TicketStep';

export const TICKET_STATUSES = [
  'open',
  'in_progress',
  'waiting_customer',
  'resolved',
  'closed',
] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

export const UNFINISHED_STATUSES: readonly TicketStatus[] = [
  'open',
  'in_progress',
  'waiting_customer',
];

export const isFinished = (status: TicketStatus): boolean =>
  !UNFINISHED_STATUSES.includes(status);

export interface StatusChange {
  at: number;
  from: TicketStatus;
  to: TicketStatus;
  /** `autoClose` is the system's doing, whoever's command noticed it. */
  cause: TicketStep['kind'];
}

/** What a public staff reply may set in the same command. */
export const REPLY_STATUSES = ['waiting_customer', 'resolved'] as const;
export type ReplyStatus = (typeof REPLY_STATUSES)[number];
