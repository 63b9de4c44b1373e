import { z } from 'zod';
import { ROLES, STAFF_ROLES } from '@models/accounts/User';
import { idSchema, lineSchema } from '@models/common/Fields';
import { defineCommand, defineRequest } from '@models/common/Operation';
import { CHANNELS } from '@models/history/HistoryEvent';
import { PRIORITIES } from '@models/sla/SlaPolicy';
import { savedReplyFieldsSchema } from './SavedReply';
import { RATING_SCORES, type Ticket, TICKET_TEXTS } from './Ticket';
import { tagSchema } from './TicketInternals';
import { TICKET_LIMITS } from './TicketLimits';
import { messageCitationSchema } from './TicketMessage';
import { REPLY_STATUSES } from './TicketStatus';

export type TicketRefusal =
  | 'alreadySent'
  | 'wrongStatus'
  | 'tooManySteps'
  | 'notAnAgent'
  | 'notARequester'
  | 'otherCustomer'
  | 'sameTicket'
  | 'alreadyRated'
  | 'sourceNotShared'
  | 'tooManyTags'
  | 'tooManyFollowers'
  | 'tooManyLinks';

const oneTicket = z.object({ ticketId: idSchema });

/** Naming the ticket's machine saves the server a round of reads. A stale one does no harm. */
const onTicket = oneTicket.extend({ machineId: idSchema.optional() });
export type TicketReference = z.output<typeof onTicket>;

const distinctIds = (most: number): z.ZodArray<typeof idSchema> =>
  z
    .array(idSchema)
    .max(most)
    .overwrite(ids => [...new Set(ids)]);

const textSchema = z.string().trim().max(TICKET_LIMITS.textLength);
const reasonSchema = z.string().trim().min(1).max(TICKET_LIMITS.reasonLength);

const writtenShape = {
  attachmentKeys: distinctIds(TICKET_LIMITS.files).default([]),
  writtenAt: z.int().nonnegative().nullable().default(null),
};

export const ticketFieldsSchema = z.object({
  machineId: idSchema,
  title: lineSchema(TICKET_LIMITS.titleLength).min(1),
  description: textSchema.default(''),
  priority: z.enum(PRIORITIES).default('normal'),
  /** Staff say how the request reached them, and from which of the customer's users. */
  channel: z.enum(CHANNELS).default('app'),
  requesterId: idSchema.nullable().default(null),
});

export const openTicket = defineCommand({
  type: 'ticket.open',
  roles: ROLES,
  payload: ticketFieldsSchema.extend({
    ...oneTicket.shape,
    ...writtenShape,
    chatTurnId: idSchema.nullable().default(null),
    mapRunId: idSchema.optional(),
  }),
  /** `number` is null if the request went to triage. */
  result: oneTicket.extend({ number: z.int().nullable() }),
});

/** A public reply or, with the audience `staff`, an internal note. */
export const sendMessage = defineCommand({
  type: 'ticket.sendMessage',
  roles: ROLES,
  payload: onTicket
    .extend({
      ...writtenShape,
      messageId: idSchema,
      body: textSchema,
      audience: z.enum(['everyone', 'staff']).default('everyone'),
      status: z.enum(REPLY_STATUSES).nullable().default(null),
      citations: z
        .array(messageCitationSchema)
        .max(TICKET_LIMITS.citations)
        .default([]),
    })
    .refine(({ body, attachmentKeys }) => body || attachmentKeys.length > 0, {
      path: ['body'],
      message: 'emptyMessage',
    })
    .refine(({ audience, status }) => audience === 'everyone' || !status, {
      path: ['status'],
      message: 'statusNeedsPublicReply',
    }),
  /** `ticketId` is where the message went: a late reply goes to a follow-up, and one to a merged ticket to the one that stayed. */
  result: oneTicket.extend({
    /** Null if the message went to triage. */
    number: z.int().nullable(),
    /** The message was kept, but the ticket could no longer take its status. */
    statusSkipped: z.boolean(),
  }),
});

const assigneeShape = { assigneeId: idSchema.nullable() };

export const assignTicket = defineCommand({
  type: 'ticket.assign',
  roles: STAFF_ROLES,
  payload: onTicket.extend(assigneeShape),
  result: z.null(),
});

export const assignTickets = defineCommand({
  type: 'ticket.assignMany',
  roles: STAFF_ROLES,
  payload: z.object({
    ...assigneeShape,
    ticketIds: distinctIds(TICKET_LIMITS.bulkTickets).min(1),
  }),
  /** Closed tickets are skipped. */
  result: z.object({ skippedIds: z.array(idSchema) }),
});

/** `close` is the customer's confirmation. Waiting needs a message, so it is set by `sendMessage`. */
export const changeStatus = defineCommand({
  type: 'ticket.changeStatus',
  roles: ROLES,
  payload: onTicket.extend({
    move: z.enum(['resume', 'resolve', 'reopen', 'close']),
  }),
  result: z.null(),
});

export const renameTicket = defineCommand({
  type: 'ticket.rename',
  roles: STAFF_ROLES,
  payload: onTicket.extend({ title: ticketFieldsSchema.shape.title }),
  result: z.null(),
});

export const changePriority = defineCommand({
  type: 'ticket.changePriority',
  roles: STAFF_ROLES,
  payload: onTicket.extend({
    priority: z.enum(PRIORITIES),
    reason: reasonSchema,
  }),
  result: z.null(),
});

export const closeAsDuplicate = defineCommand({
  type: 'ticket.closeAsDuplicate',
  roles: STAFF_ROLES,
  payload: onTicket.extend({ reason: reasonSchema }),
  result: z.null(),
});

/** Once for each resolution. */
export const rateTicket = defineCommand({
  type: 'ticket.rate',
  roles: ['customer'],
  payload: onTicket.extend({
    score: z.int().min(1).max(RATING_SCORES.length),
    comment: z
      .string()
      .trim()
      .max(TICKET_LIMITS.ratingCommentLength)
      .default(''),
  }),
  result: z.null(),
});

const tagsSchema = z.array(tagSchema).max(TICKET_LIMITS.tags).default([]);

export const tagTicket = defineCommand({
  type: 'ticket.tag',
  roles: STAFF_ROLES,
  payload: onTicket.extend({ add: tagsSchema, remove: tagsSchema }),
  result: z.null(),
});

export const followTicket = defineCommand({
  type: 'ticket.follow',
  roles: STAFF_ROLES,
  payload: onTicket.extend({ following: z.boolean() }),
  result: z.null(),
});

export const linkTickets = defineCommand({
  type: 'ticket.link',
  roles: STAFF_ROLES,
  payload: onTicket.extend({
    otherId: idSchema,
    linked: z.boolean().default(true),
  }),
  result: z.null(),
});

/** Closes `ticketId`; `intoId` stays. */
export const mergeTicket = defineCommand({
  type: 'ticket.merge',
  roles: STAFF_ROLES,
  payload: onTicket.extend({ intoId: idSchema }),
  result: z.null(),
});

export const moveTicket = defineCommand({
  type: 'ticket.move',
  roles: STAFF_ROLES,
  payload: onTicket.extend({ toMachineId: idSchema }),
  result: z.null(),
});

/** A machine id and a sequence number, as `eventId` joins them. */
const eventIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}_\d{9}$/);

const redactionTargetSchema = z.discriminatedUnion('part', [
  z.object({ part: z.enum(TICKET_TEXTS) }),
  z.object({ part: z.literal('message'), messageId: idSchema }),
  /** The reason given for a new priority or a duplicate. */
  z.object({ part: z.literal('reason'), eventId: eventIdSchema }),
  /** With no message, one of the ticket's own files. */
  z.object({
    part: z.literal('file'),
    messageId: idSchema.nullable(),
    key: idSchema,
  }),
]);
export type RedactionTarget = z.output<typeof redactionTargetSchema>;

export const redact = defineCommand({
  type: 'ticket.redact',
  roles: STAFF_ROLES,
  payload: onTicket.extend({ target: redactionTargetSchema }),
  result: z.null(),
});

const oneSavedReply = z.object({ replyId: idSchema });

/** Adds the reply under an id that the client made, or replaces it. */
export const storeSavedReply = defineCommand({
  type: 'savedReply.store',
  roles: STAFF_ROLES,
  payload: savedReplyFieldsSchema.extend(oneSavedReply.shape),
  result: z.null(),
});

export const deleteSavedReply = defineCommand({
  type: 'savedReply.delete',
  roles: STAFF_ROLES,
  payload: oneSavedReply,
  result: z.null(),
});

/** Newest first, after the ticket whose number was typed. Send `next` as `before` for more, until it is null. */
export const searchTickets = defineRequest({
  type: 'ticket.search',
  roles: ROLES,
  perMinute: 240,
  payload: z.object({
    text: z.string().trim().min(1).max(TICKET_LIMITS.searchLength),
    before: z.int().positive().nullable().default(null),
  }),
  result: z.object({
    tickets: z.array(z.custom<Ticket>()),
    next: z.int().nullable(),
  }),
});
