import { z } from 'zod';
import { defineCollection } from '@models/common/Collection';
import { nameSchema } from '@models/common/Fields';
import type { Named } from '@models/machines/Named';
import { TICKET_LIMITS } from './TicketLimits';
import { REPLY_STATUSES, type ReplyStatus } from './TicketStatus';

export interface SavedReply extends Named {
  body: string;
  /** What the composer sets the ticket to when this reply is sent. */
  status: ReplyStatus | null;
}

export const savedReplies = defineCollection<SavedReply>('savedReplies', {
  unindexed: ['body'],
});

/** Written in a saved reply as `{requester}`. */
export const PLACEHOLDERS = [
  'requester',
  'agent',
  'customer',
  'number',
  'title',
  'serial',
  'model',
] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];

export const placeholderText = (name: Placeholder): string => `{${name}}`;

const ANY_PLACEHOLDER = new RegExp(`\\{(${PLACEHOLDERS.join('|')})\\}`, 'g');

/** A placeholder with no value stays as written, so that the agent sees the gap before sending. */
export function fillPlaceholders(
  body: string,
  values: Partial<Record<Placeholder, string | null>>,
): string {
  return body.replace(
    ANY_PLACEHOLDER,
    (written, name: Placeholder) => values[name] || written,
  );
}

export const savedReplyFieldsSchema = z.object({
  name: nameSchema,
  body: z.string().trim().min(1).max(TICKET_LIMITS.textLength),
  status: z.enum(REPLY_STATUSES).nullable().default(null),
});
