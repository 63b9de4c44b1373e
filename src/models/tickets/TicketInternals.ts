import { defineCollection } from '@models/common/Collection';
import { lineSchema } from '@models/common/Fields';
import { nameKeyOf } from '@models/machines/Named';
import type { Activity } from './Ticket';
import { TICKET_LIMITS } from './TicketLimits';

/** What only staff know of a ticket. Every ticket has one, under its own id. */
export interface TicketInternals {
  id: string;
  orgId: string;
  tags: string[];
  /** Staff who are alerted beside the assignee. */
  followerIds: string[];
  /** The customer's users who are alerted: the requester and whoever has written. */
  participantIds: string[];
  lastNote: Activity | null;
}

export const ticketInternals = defineCollection<TicketInternals>(
  'ticketInternals',
  { unindexed: ['lastNote'] },
);

export const tagSchema = lineSchema(TICKET_LIMITS.tagLength)
  .min(1)
  .overwrite(nameKeyOf);
