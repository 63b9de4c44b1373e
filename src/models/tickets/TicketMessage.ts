import { z } from 'zod';
import type { Audience } from '@models/accounts/Access';
import { defineCollection } from '@models/common/Collection';
import { idSchema, lineSchema } from '@models/common/Fields';
import type { HistoryEvent } from '@models/history/HistoryEvent';
import type { Written } from './Ticket';
import type { Side } from './TicketMoves';

/** A passage of a manual that an agent inserted into a message. */
export const messageCitationSchema = z.object({
  /** One revision of it, as `sourceIdOf` gives. */
  sourceId: idSchema.regex(/.-r\d+$/),
  kind: z.enum(['document', 'article']),
  title: lineSchema(300).min(1),
  page: z.int().min(1),
});
export type MessageCitation = z.output<typeof messageCitationSchema>;

/** Append-only, apart from redaction. Within a ticket, `createdAt` strictly increases. */
export interface TicketMessage extends Written {
  id: string;
  orgId: string;
  customerId: string | null;
  /** `staff` makes it an internal note. */
  audience: Audience;
  /** The ticket's machine when this was written. */
  machineId: string;
  ticketId: string;
  authorId: string;
  authorSide: Side;
  channel: HistoryEvent['channel'];
  body: string;
  /** BCP-47. */
  lang: string;
  citations: MessageCitation[];
  /** Once set, body, files and citations are empty. */
  redactedAt: number | null;
  /** Set on an automatic mail, which moved no status or clock. */
  isAutomatic?: true;
  /** Set once its mail has failed: the ids of those recipients. */
  undeliveredTo?: string[];
}

export const ticketMessages = defineCollection<TicketMessage>(
  'ticketMessages',
  { unindexed: ['body', 'files', 'attachmentKeys', 'citations'] },
);
