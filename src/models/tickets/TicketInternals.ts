import type { EscalationState } from '@models/alerts/Escalation';
import { defineCollection } from '@models/common/Collection';
import { lineSchema } from '@models/common/Fields';
import type { MailAddress } from '@models/contacts/Contact';
import { nameKeyOf } from '@models/machines/Named';
import type { Activity, Ticket } from './Ticket';
import { TICKET_LIMITS } from './TicketLimits';

/** What only staff know of a ticket. Every ticket has one, under its own id. */
export interface TicketInternals extends EscalationState {
  id: string;
  orgId: string;
  tags: string[];
  /** Staff who are alerted beside the assignee. */
  followerIds: string[];
  /** The customer's users who are alerted: the requester and whoever has written. */
  participantIds: string[];
  /** The customer's users and contacts whom staff approved to get public replies by mail. */
  ccIds: string[];
  /** Addresses from inbound mail that await approval as Cc recipients. */
  proposedCc: MailAddress[];
  /** Message-IDs of the first and the latest inbound mails, for the References header. */
  mailReferences: string[];
  lastNote: Activity | null;
}

export const ticketInternals = defineCollection<TicketInternals>(
  'ticketInternals',
  { unindexed: ['lastNote', 'escalation', 'proposedCc', 'mailReferences'] },
);

/** Who gets public replies by mail. A requester with an account does once the ticket has mail. */
export function getMailRecipientIds({
  ticket: { requester, channel },
  internals: { ccIds, mailReferences, participantIds },
}: {
  ticket: Ticket;
  internals: TicketInternals;
}): string[] {
  if (!requester) {
    return ccIds;
  }
  const hasMail = channel === 'email' || mailReferences.length > 0;
  const isCustomerUser = participantIds.includes(requester.id);
  const usesMail = requester.type === 'contact' || (isCustomerUser && hasMail);
  return usesMail ? [...new Set([requester.id, ...ccIds])] : ccIds;
}

export const tagSchema = lineSchema(TICKET_LIMITS.tagLength)
  .min(1)
  .overwrite(nameKeyOf);
