import { z } from 'zod';
import { CHANNELS } from '@models/history/HistoryEvent';
import { tickets } from '@models/tickets/Ticket';
import { ticketMessages } from '@models/tickets/TicketMessage';
import { sendMessage } from '@models/tickets/TicketOperations';
import { threadQuery } from '@models/tickets/TicketQueries';
import {
  createPageSchema,
  listRecords,
  pageQuerySchema,
} from '@server/api/paging';
import { defineRoute, getHandler } from '@server/api/route';
import { instantSchema } from '@server/api/schemas';
import { loadVisible } from '@server/pipeline/context';
import { ticketParams } from './ticketRoutes';

const draftShape = sendMessage.payload.shape;

// No default: a public staff reply stops the response clock, so the caller has to choose.
const audienceSchema = draftShape.audience
  .unwrap()
  .describe('`everyone` is a public reply, `staff` an internal note.');

const messageSchema = z
  .object({
    id: z.string(),
    ticketId: z.string(),
    audience: audienceSchema,
    authorId: z.string(),
    authorSide: z.enum(['staff', 'customer']),
    channel: z.enum([...CHANNELS, 'system']),
    body: z.string(),
    files: z.array(z.object({ name: z.string(), size: z.int() })),
    createdAt: instantSchema,
    redactedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Message' });

export const messageRoutes = [
  defineRoute({
    operationId: 'listMessages',
    summary: "List a ticket's messages, newest first",
    method: 'get',
    path: '/v1/tickets/:ticketId/messages',
    scope: 'tickets.read',
    params: ticketParams,
    query: pageQuerySchema,
    result: createPageSchema(messageSchema),
    async handle({ context, params: { ticketId }, query }) {
      await loadVisible(context, tickets, ticketId);
      return listRecords(context, threadQuery(context.caller, ticketId), query);
    },
  }),

  defineRoute({
    operationId: 'createMessage',
    summary: 'Reply on a ticket, or add an internal note',
    method: 'post',
    path: '/v1/tickets/:ticketId/messages',
    scope: 'tickets.write',
    params: ticketParams,
    body: z.strictObject({
      body: draftShape.body.min(1),
      audience: audienceSchema,
      status: draftShape.status,
    }),
    status: 201,
    result: messageSchema,
    async handle({ context, params, body, requestId: messageId, execute }) {
      await execute(getHandler(sendMessage), { ...params, ...body, messageId });
      return loadVisible(context, ticketMessages, messageId);
    },
  }),
];
