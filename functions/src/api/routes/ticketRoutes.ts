import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { scopeOf } from '@models/accounts/Access';
import { idSchema } from '@models/common/Fields';
import { serialSchema } from '@models/machines/Machine';
import { tickets } from '@models/tickets/Ticket';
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
import {
  type TicketResource,
  ticketSchema,
  toTicketResource,
} from '@server/api/resources';
import { defineRoute, getHandler } from '@server/api/route';
import { type Context, loadVisible } from '@server/pipeline/context';
import { loadMachineBySerial } from './serials';
import { ticketsNewestFirst } from './ticketQueries';

export const ticketParams = z.object({ ticketId: idSchema });

const { title, description, priority } = ticketFieldsSchema.shape;

const loadResource = async (
  context: Context,
  ticketId: string,
): Promise<TicketResource> =>
  toTicketResource(await loadVisible(context, tickets, ticketId), context.now);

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
      const items = page.items.map(ticket =>
        toTicketResource(ticket, context.now),
      );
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
