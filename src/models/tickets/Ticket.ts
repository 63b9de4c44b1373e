import { isStaff } from '@models/accounts/Access';
import type { Member } from '@models/accounts/User';
import type { CallRequest } from '@models/calls/CallRequest';
import { defineCollection } from '@models/common/Collection';
import type { Channel } from '@models/history/HistoryEvent';
import type { StoredFile } from '@models/media/StoredFile';
import type { TicketStanding } from '@models/sla/TicketClocks';
import type { Side } from './TicketMoves';
import type { TicketCourse } from './TicketStep';

/** Whom the ticket is for: a user, or a customer's contact who has no account. */
export interface Requester {
  type: 'user' | 'contact';
  id: string;
}

export interface TicketLink {
  /** What the other ticket is to this one. A `followUp` was opened by a late reply to its `origin`. */
  kind: 'related' | 'followUp' | 'origin' | 'mergedFrom' | 'mergedInto';
  ticketId: string;
  number: number;
}

export interface Activity {
  at: number;
  by: string;
}

export const RATING_SCORES = [1, 2, 3, 4, 5] as const;

export interface Rating extends Activity {
  score: number;
  comment: string;
}

/** What a ticket and a message have in common: something written, with its files. */
export interface Written {
  files: StoredFile[];
  attachmentKeys: string[];
  /** How many files have been redacted. */
  redactedFiles: number;
  /** The history event that seals the text and files. */
  eventId: string;
  /** When it was written on the device; never after `createdAt`. */
  writtenAt: number;
  /** When the server received it. */
  createdAt: number;
}

export const TICKET_TEXTS = ['title', 'description', 'ratingComment'] as const;
export type TicketText = (typeof TICKET_TEXTS)[number];

export type StoredStanding = Omit<TicketStanding, 'terms' | 'crossings'> & {
  /** Ascending: running tickets by next deadline, then paused ones, then finished ones newest first. */
  queueKey: number;
};

/** Its customer reads all of it. What only staff may know is in `TicketInternals`. */
export interface Ticket extends Written, StoredStanding {
  id: string;
  orgId: string;
  /** Never changes. Null where the machine had no customer, so that only staff see it. */
  customerId: string | null;
  /** Counts from 1 in each organisation. */
  number: number;
  machineId: string;
  modelId: string;
  serial: string;
  openedBy: string;
  requester: Requester | null;
  assigneeId: string | null;
  title: string;
  description: string;
  /** A redacted text is empty. */
  redactedTexts: TicketText[];
  channel: Channel;
  /** The manual chat's turn that led to this ticket. */
  chatTurnId: string | null;
  /** The decision map run that led to this ticket, if any. */
  mapRunId?: string;
  course: TicketCourse;
  /** The keys of the crossings that the history holds. */
  recordedCrossings: string[];
  links: TicketLink[];
  mergedInto: string | null;
  rating: Rating | null;
  callRequest: CallRequest | null;
  /** The opening, or the latest public message, resolution, reopening or merge. */
  lastActivity: Activity;
}

export const tickets = defineCollection<Ticket>('tickets', {
  unindexed: [
    'title',
    'description',
    'files',
    'attachmentKeys',
    'course',
    'clocks',
    'recordedCrossings',
    'links',
    'rating',
    'callRequest',
    'lastActivity',
  ],
});

export const sideOf = (member: Pick<Member, 'role'>): Side =>
  isStaff(member) ? 'staff' : 'customer';

export const ticketLabel = ({ number }: Pick<Ticket, 'number'>): string =>
  `#${number}`;

/** Each resolution can be rated once. */
export const awaitsRating = ({
  resolvedAt,
  rating,
}: Pick<Ticket, 'resolvedAt' | 'rating'>): boolean =>
  resolvedAt !== null && (rating === null || rating.at < resolvedAt);

// Later than any instant, so the three groups never mix.
const QUEUE_BAND = 1e14;

function queueKeyOf(standing: Omit<StoredStanding, 'queueKey'>): number {
  const { nextDeadlineAt, resolvedAt, closedAt, clocks } = standing;
  const finishedAt = resolvedAt ?? closedAt;
  if (finishedAt !== null) {
    return 3 * QUEUE_BAND - finishedAt;
  }
  return nextDeadlineAt ?? QUEUE_BAND + (clocks.resolve.paused?.since ?? 0);
}

export function storedStanding({
  terms: _terms,
  crossings: _crossings,
  ...standing
}: TicketStanding): StoredStanding {
  return { ...standing, queueKey: queueKeyOf(standing) };
}
