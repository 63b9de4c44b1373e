import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { scopeOf } from '@models/accounts/Access';
import { idSchema } from '@models/common/Fields';
import { CHANNELS } from '@models/history/HistoryEvent';
import { serialSchema } from '@models/machines/Machine';
import { BADGE_STATES, slaBadge } from '@models/sla/SlaBadge';
import { PRIORITIES } from '@models/sla/SlaPolicy';
import { type Ticket, tickets } from '@models/tickets/Ticket';
import { statusAt } from '@models/tickets/TicketMoves';
import {
  changeStatus,
  openTicket,
  ticketFieldsSchema,
} from '@models/tickets/TicketOperations';
import { TICKET_STATUSES } from '@models/tickets/TicketStatus';
import {
  createPageSchema,
  listRecords,
  pageQuerySchema,
} from '@server/api/paging';
import { defineRoute, getHandler } from '@server/api/route';
import { instantSchema } from '@server/api/schemas';
import { type Context, loadVisible } from '@server/pipeline/context';
import { loadMachineBySerial } from './serials';
import { ticketsNewestFirst } from './ticketQueries';

const ticketSchema = z
  .object({
    id: z.string(),
    number: z.int(),
    machineId: z.string(),
    serial: z.string(),
    customerId: z.string().nullable(),
    title: z.string(),
    description: z.string(),
    priority: z.enum(PRIORITIES),
    status: z.enum(TICKET_STATUSES),
    channel: z.enum(CHANNELS),
    assigneeId: z.string().nullable(),
    mergedInto: z.string().nullable(),
    slaBadge: z.enum(BADGE_STATES).describe('At the time of the request.'),
    createdAt: instantSchema,
    responseDueAt: instantSchema,
    resolveDueAt: instantSchema,
    firstResponseAt: instantSchema.nullable(),
    resolvedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Ticket' });
type TicketResource = z.input<typeof ticketSchema>;

export const ticketParams = z.object({ ticketId: idSchema });

const { title, description, priority } = ticketFieldsSchema.shape;

const toResource = (ticket: Ticket, now: number): TicketResource => ({
  ...ticket,
  status: statusAt(ticket, now),
  slaBadge: slaBadge(ticket.clocks, now).state,
});

const loadResource = async (
  context: Context,
  ticketId: string,
): Promise<TicketResource> =>
  toResource(await loadVisible(context, tickets, ticketId), context.now);

export const ticketRoutes = [
  defineRoute({
    operationId: 'listTickets',
    summary: 'List tickets, newest first',
    method: 'get',
    path: '/v1/tickets',
    scope: 'tickets.read',
    query: pageQuerySchema.extend({
      serial: serialSchema.optional(),
      status: z.enum(TICKET_STATUSES).optional(),
    }),
    result: createPageSchema(ticketSchema),
    async handle({ context, query: { serial, status, ...pageRequest } }) {
      const machineId =
        serial && (await loadMachineBySerial(context, serial)).id;
      const page = await listRecords(
        context,
        ticketsNewestFirst({ ...scopeOf(context.caller), machineId, status }),
        pageRequest,
      );
      const items = page.items.map(ticket => toResource(ticket, context.now));
      return { ...page, items };
    },
  }),

  defineRoute({
    operationId: 'createTicket',
    summary: 'Open a ticket on a machine',
    method: 'post',
    path: '/v1/tickets',
    scope: 'tickets.write',
    body: z.strictObject({
      serial: serialSchema,
      title,
      description,
      priority,
    }),
    status: 201,
    result: ticketSchema,
    async handle({ context, body: { serial, ...fields }, execute }) {
      const machine = await loadMachineBySerial(context, serial);
      const { ticketId } = await execute(getHandler(openTicket), {
        ...fields,
        ticketId: randomUUID(),
        machineId: machine.id,
        channel: 'erp',
      });
      return loadResource(context, ticketId);
    },
  }),

  defineRoute({
    operationId: 'getTicket',
    summary: 'Get a ticket',
    method: 'get',
    path: '/v1/tickets/:ticketId',
    scope: 'tickets.read',
    params: ticketParams,
    result: ticketSchema,
    handle: ({ context, params }) => loadResource(context, params.ticketId),
  }),

  defineRoute({
    operationId: 'changeTicketStatus',
    summary: 'Resume, resolve or reopen a ticket, or close it as its customer',
    method: 'post',
    path: '/v1/tickets/:ticketId/status',
    scope: 'tickets.write',
    params: ticketParams,
    body: z.strictObject({ move: changeStatus.payload.shape.move }),
    result: ticketSchema,
    async handle({ context, params, body, execute }) {
      await execute(getHandler(changeStatus), { ...params, ...body });
      return loadResource(context, params.ticketId);
    },
  }),
];
