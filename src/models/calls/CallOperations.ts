import { z } from 'zod';
import { ROLES, STAFF_ROLES } from '@models/accounts/User';
import { idSchema, lineSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import { phoneFieldsSchema } from '@models/common/PhoneNumber';
import { TICKET_LIMITS } from '@models/tickets/TicketLimits';
import { ticketFieldsSchema } from '@models/tickets/TicketOperations';

/** `unanswered` is an outbound call that did not reach the customer, voicemail included. */
export const CALL_TYPES = ['inbound', 'outbound', 'unanswered'] as const;

const MAX_CALL_MINUTES = 24 * 60;

const ticketReferenceShape = {
  ticketId: idSchema,
  machineId: idSchema.optional(),
};

/** While a request is pending, this only replaces its number. */
export const requestCall = defineCommand({
  type: 'call.request',
  roles: ['customer'],
  module: 'onCall',
  perMinute: 20,
  payload: phoneFieldsSchema.extend(ticketReferenceShape),
  result: z.null(),
});

export const cancelCallRequest = defineCommand({
  type: 'call.cancelRequest',
  roles: ROLES,
  payload: z.object(ticketReferenceShape),
  result: z.null(),
});

/** Accepts the form's text as well as a number. Blank means unknown. */
const durationSchema = z
  .union([z.string().trim(), z.number(), z.null()])
  .default(null)
  .transform(value => (value === '' || value === null ? null : Number(value)))
  .pipe(z.int().min(1).max(MAX_CALL_MINUTES).nullable());

export const callFieldsSchema = ticketFieldsSchema
  .pick({ machineId: true, priority: true, requesterId: true })
  .extend({
    /** Null opens a new ticket from `title`, `priority`, `requesterId` and `helpGiven`. */
    ticketId: idSchema.nullable().default(null),
    title: lineSchema(TICKET_LIMITS.titleLength).default(''),
    helpGiven: z.boolean().default(false),
    callType: z.enum(CALL_TYPES).default('inbound'),
    durationMinutes: durationSchema,
    /** A new ticket's description. On an existing ticket, an internal note unless `shareSummary` is set. */
    summary: z.string().trim().max(TICKET_LIMITS.textLength).default(''),
    shareSummary: z.boolean().default(false),
  })
  .refine(({ ticketId, title }) => ticketId || title, {
    path: ['title'],
    message: 'required',
  });
export type CallFields = z.output<typeof callFieldsSchema>;

/** Needs no module: the phone is a ticket channel, and tickets are always available. */
export const logCall = defineCommand({
  type: 'call.log',
  roles: STAFF_ROLES,
  payload: callFieldsSchema,
  result: z.object({ ticketId: idSchema }),
});

/** A call that reached the customer is a staff reply. The opening call is one only if it gave help. */
export const countsAsReply = ({
  ticketId,
  callType,
  helpGiven,
}: Pick<CallFields, 'ticketId' | 'callType' | 'helpGiven'>): boolean =>
  callType !== 'unanswered' && (ticketId !== null || helpGiven);
