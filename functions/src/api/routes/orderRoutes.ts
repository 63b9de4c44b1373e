import { z } from 'zod';
import { scopeOf } from '@models/accounts/Access';
import { idSchema } from '@models/common/Fields';
import {
  ORDER_STATUSES,
  orders,
  ordersNewestFirst,
} from '@models/orders/Order';
import { updateOrder } from '@models/orders/OrderOperations';
import {
  createPageSchema,
  listRecords,
  pageQuerySchema,
} from '@server/api/paging';
import {
  loadOrderResource,
  type OrderResource,
  orderSchema,
} from '@server/api/resources';
import { defineRoute, getHandler } from '@server/api/route';
import {
  type Context,
  loadVisible,
  requireAnyModule,
} from '@server/pipeline/context';

const orderParams = z.object({ orderId: idSchema });
const { status, erpRef } = updateOrder.payload.shape;

async function loadOrder(
  context: Context,
  orderId: string,
): Promise<OrderResource> {
  await requireAnyModule(context, ['parts']);
  return loadOrderResource(
    context.work,
    await loadVisible(context, orders, orderId),
  );
}

export const orderRoutes = [
  defineRoute({
    operationId: 'listOrders',
    summary: 'List orders, newest first',
    method: 'get',
    path: '/v1/orders',
    scope: 'orders.read',
    query: pageQuerySchema.extend({
      status: z.enum(ORDER_STATUSES).optional(),
    }),
    result: createPageSchema(orderSchema),
    async handle({ context, query }) {
      await requireAnyModule(context, ['parts']);
      const page = await listRecords(
        context,
        ordersNewestFirst({ ...scopeOf(context.caller), status: query.status }),
        query,
      );
      const items = await Promise.all(
        page.items.map(order => loadOrderResource(context.work, order)),
      );
      return { ...page, items };
    },
  }),

  defineRoute({
    operationId: 'getOrder',
    summary: 'Get an order',
    method: 'get',
    path: '/v1/orders/:orderId',
    scope: 'orders.read',
    params: orderParams,
    result: orderSchema,
    handle: ({ context, params }) => loadOrder(context, params.orderId),
  }),

  defineRoute({
    operationId: 'updateOrder',
    summary: "Set an order's status, its erpRef, or both",
    method: 'patch',
    path: '/v1/orders/:orderId',
    scope: 'orders.write',
    params: orderParams,
    body: z.strictObject({ status, erpRef }),
    result: orderSchema,
    async handle({ context, params, body, execute }) {
      await execute(getHandler(updateOrder), { ...params, ...body });
      return loadOrder(context, params.orderId);
    },
  }),
];
