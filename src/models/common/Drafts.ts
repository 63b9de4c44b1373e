import { z } from 'zod';
import { LABEL_STOCK_CODES } from '@models/labels/LabelStock';
import { cartSchema } from '@models/orders/Cart';
import { messageCitationSchema } from '@models/tickets/TicketMessage';
import { ticketFieldsSchema } from '@models/tickets/TicketOperations';
import { REPLY_STATUSES } from '@models/tickets/TicketStatus';
import { queuedFileSchema } from './OutboxEntry';

const messageDraftSchema = z.object({
  body: z.string(),
  files: z.array(queuedFileSchema),
  citations: z.array(messageCitationSchema),
  status: z.enum(REPLY_STATUSES).nullable(),
});

const ticketDraftSchema = z.object({
  fields: ticketFieldsSchema
    .extend({
      machineId: z.string(),
      title: z.string(),
      description: z.string().optional(),
    })
    .optional(),
  files: z.array(queuedFileSchema).optional(),
});

/** A draft is unfinished, so these check its shape and not the limits of what was typed. */
const DRAFT_SCHEMAS = {
  carts: z.record(z.string(), cartSchema),
  labelStock: z.enum(LABEL_STOCK_CODES),
  newTicket: ticketDraftSchema,
  note: messageDraftSchema,
  question: z.string(),
  reply: messageDraftSchema,
  signOff: z
    .object({ uncheckedReason: z.string(), notes: z.string() })
    .partial(),
};

export type DraftKind = keyof typeof DRAFT_SCHEMAS;
export type Draft<Kind extends DraftKind> = z.input<
  (typeof DRAFT_SCHEMAS)[Kind]
>;

const schemasByKind = new Map(Object.entries<z.ZodType>(DRAFT_SCHEMAS));

export const getDraftKey = (kind: DraftKind, id?: string): string =>
  id ? `${kind}/${id}` : kind;

/** A kind that only a later release knows counts as valid, so that it is kept. */
export function isValidDraft(value: unknown, key: string): boolean {
  const [kind = ''] = key.split('/');
  return schemasByKind.get(kind)?.safeParse(value).success ?? true;
}
