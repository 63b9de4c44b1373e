// The records that both the API and webhooks carry. Fields that a schema does not list never leave the server.
import { z } from 'zod';
import { CHANNELS } from '@models/history/HistoryEvent';
import { customers } from '@models/machines/Customer';
import { getTotals, type Order, ORDER_STATUSES } from '@models/orders/Order';
import { BADGE_STATES, slaBadge } from '@models/sla/SlaBadge';
import { PRIORITIES } from '@models/sla/SlaPolicy';
import type { Ticket } from '@models/tickets/Ticket';
import { statusAt } from '@models/tickets/TicketMoves';
import { TICKET_STATUSES } from '@models/tickets/TicketStatus';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import { instantSchema } from './schemas';

export const ticketSchema = z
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
export type TicketResource = z.input<typeof ticketSchema>;

export const toTicketResource = (
  ticket: Ticket,
  now: number,
): TicketResource => ({
  ...ticket,
  status: statusAt(ticket, now),
  slaBadge: slaBadge(ticket.clocks, now).state,
});

export const customerSchema = z
  .object({ id: z.string(), name: z.string(), erpRef: z.string().nullable() })
  .meta({ id: 'Customer' });

const orderLineSchema = z.object({
  partId: z.string(),
  number: z.string(),
  name: z.string(),
  quantity: z.int(),
  backordered: z.int().describe('How many of `quantity` are still owed.'),
  price: z
    .string()
    .nullable()
    .describe(
      'For one piece, as a decimal string. Null for a price on request.',
    ),
  currency: z.string().nullable(),
});

export const orderSchema = z
  .object({
    id: z.string(),
    number: z.int(),
    status: z.enum(ORDER_STATUSES),
    erpRef: z.string().nullable(),
    customer: customerSchema.nullable(),
    machineId: z.string(),
    serial: z.string(),
    deliverySite: z.string(),
    reference: z.string().describe("The customer's purchase order number."),
    ticketId: z.string().nullable(),
    workOrderId: z.string().nullable(),
    lines: z.array(orderLineSchema),
    totals: z
      .array(z.object({ amount: z.string(), currency: z.string() }))
      .describe('One per currency, without the lines that have no price.'),
    createdAt: instantSchema,
  })
  .meta({ id: 'Order' });
export type OrderResource = z.input<typeof orderSchema>;

export const loadOrderResource = async (
  work: UnitOfWork,
  order: Order,
): Promise<OrderResource> => ({
  ...order,
  customer: order.customerId
    ? await work.get(customers, order.customerId)
    : null,
  totals: getTotals(order.lines),
});
