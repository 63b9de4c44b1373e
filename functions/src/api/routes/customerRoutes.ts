import { compact } from 'es-toolkit';
import { z } from 'zod';
import { idSchema, nameSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import { customers } from '@models/machines/Customer';
import { editCustomer } from '@models/machines/DirectoryOperations';
import { IN_SERVICE, type Machine } from '@models/machines/Machine';
import {
  customersByName,
  machinesBySerial,
} from '@models/machines/MachineQueries';
import { erpRefSchema } from '@models/orders/OrderOperations';
import { subscriptions } from '@models/plans/Subscription';
import {
  createPageSchema,
  listRecords,
  pageQuerySchema,
} from '@server/api/paging';
import { customerSchema } from '@server/api/resources';
import { defineRoute, getHandler } from '@server/api/route';
import { upsertCustomer } from '@server/erp/upsertCustomer';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';

const customerBody = z
  .strictObject({ name: nameSchema, erpRef: erpRefSchema })
  .meta({ id: 'CustomerInput' });

const upsertHandler = handle(
  defineCommand({
    type: 'customer.upsert',
    roles: ['admin'],
    payload: customerBody,
    result: idSchema,
  }),
  { apply: upsertCustomer },
);

const planFeeSchema = z
  .object({
    customer: customerSchema,
    machineId: z.string(),
    serial: z.string(),
    planId: z.string(),
    planName: z.string(),
    monthlyFee: z.string().describe('A decimal string.'),
    currency: z.string(),
  })
  .meta({ id: 'PlanFee' });

async function loadPlanFee(
  context: Context,
  { id: machineId, serial, customerId, subscriptionId: planId }: Machine,
): Promise<z.input<typeof planFeeSchema> | null> {
  if (!customerId || !planId) {
    return null;
  }
  const [customer, { name: planName, monthlyFee, currency }] =
    await Promise.all([
      loadInOrganization(context, customers, customerId),
      loadInOrganization(context, subscriptions, planId),
    ]);
  return {
    customer,
    machineId,
    serial,
    planId,
    planName,
    monthlyFee,
    currency,
  };
}

export const customerRoutes = [
  defineRoute({
    operationId: 'listCustomers',
    summary: 'List customers by name',
    method: 'get',
    path: '/v1/customers',
    scope: 'machines.read',
    query: pageQuerySchema,
    result: createPageSchema(customerSchema),
    handle({ context, query }) {
      const { orgId, customerId } = context.caller;
      const scope = { orgId, customerId: customerId ?? undefined };
      return listRecords(context, customersByName(scope), query);
    },
  }),

  defineRoute({
    operationId: 'upsertCustomer',
    summary: 'Add a customer, or update the one with this erpRef or name',
    method: 'post',
    path: '/v1/customers',
    scope: 'customers.write',
    body: customerBody,
    result: customerSchema,
    handle: async ({ context, body, execute }) =>
      loadInOrganization(
        context,
        customers,
        await execute(upsertHandler, body),
      ),
  }),

  defineRoute({
    operationId: 'replaceCustomer',
    summary: "Set a customer's name and erpRef",
    method: 'put',
    path: '/v1/customers/:customerId',
    scope: 'customers.write',
    params: z.object({ customerId: idSchema }),
    body: customerBody,
    result: customerSchema,
    async handle({ context, params, body, execute }) {
      await execute(getHandler(editCustomer), {
        ...body,
        id: params.customerId,
      });
      return loadInOrganization(context, customers, params.customerId);
    },
  }),

  defineRoute({
    operationId: 'listPlanFees',
    summary:
      'List the monthly fee of each machine on a service plan, by serial',
    method: 'get',
    path: '/v1/plan-fees',
    scope: 'fees.read',
    query: pageQuerySchema.extend({ customerId: idSchema.optional() }),
    result: createPageSchema(planFeeSchema),
    async handle({ context, query }) {
      const { customerId } = query;
      if (customerId) {
        await loadInOrganization(context, customers, customerId);
      }
      const page = await listRecords(
        context,
        machinesBySerial({
          orgId: context.caller.orgId,
          customerId,
          state: IN_SERVICE,
        }),
        query,
      );
      const fees = await Promise.all(
        page.items.map(machine => loadPlanFee(context, machine)),
      );
      return { ...page, items: compact(fees) };
    },
  }),
];
