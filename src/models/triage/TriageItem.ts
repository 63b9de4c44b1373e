import type { Audience } from '@models/accounts/Access';
import type { EscalationState } from '@models/alerts/Escalation';
import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import type { Channel } from '@models/history/HistoryEvent';
import type { MailDetails } from '@models/mail/MailOriginal';
import type { StoredFile } from '@models/media/StoredFile';
import type { SlaClock } from '@models/sla/SlaClock';
import type { Priority } from '@models/sla/SlaPolicy';

export type TriageReason =
  | 'unknownSender'
  | 'staffSender'
  | 'unverifiedSender'
  | 'otherCustomer'
  | 'noMachine'
  | 'severalMachines'
  | 'machineUnavailable'
  | 'automatic'
  | 'rateLimited'
  | 'tooLarge'
  | 'unreadable'
  | 'refused';

/** What someone sent, before it is a ticket or a message. */
export interface IncomingRequest {
  channel: Channel;
  title: string;
  text: string;
  priority: Priority;
  attachmentKeys: string[];
  writtenAt: number;
  arrivedAt: number;
  mail: MailDetails | null;
}

/** What routing found out about a request that it could not file. */
export interface TriageHints {
  reason: TriageReason;
  /** The user or contact who sent it, and their customer. */
  senderId: string | null;
  customerId: string | null;
  /** The ticket that it replies to; once `filed`, the ticket that holds it. */
  ticketId: string | null;
}

/** A request that staff have to route. Once `filed`, its content is in the ticket and is empty here. */
export interface TriageItem
  extends IncomingRequest,
    TriageHints,
    EscalationState {
  /** Becomes the id of its ticket or message. */
  id: string;
  orgId: string;
  /** `everyone` for a request from the app, whose author sees it waiting. */
  audience: Audience;
  state: 'waiting' | 'dismissed' | 'filed';
  files: StoredFile[];
  /** The organisation's response clock, from `arrivedAt`. */
  clock: SlaClock;
  /** While waiting, the next amber or breach alert; while dismissed, the deletion. */
  nextCheckAt: number | null;
}

export const DISMISSED_RETENTION_DAYS = 30;

export const triageItems = defineCollection<TriageItem>('triageItems', {
  unindexed: ['text', 'mail'],
});

export const triageOldestFirst = defineQuery(triageItems, {
  where: ['orgId', 'state'],
  orderBy: 'arrivedAt',
});

export const triageNewestFirst = defineQuery(triageItems, {
  where: ['orgId', 'state'],
  orderBy: 'arrivedAt',
  direction: 'desc',
});

export const triageByTicket = defineQuery(triageItems, {
  where: ['orgId', 'customerId', 'audience', 'state', 'ticketId'],
});

export const triageByNextCheck = defineQuery(triageItems, {
  where: [],
  orderBy: 'nextCheckAt',
  pageSize: 100,
});
