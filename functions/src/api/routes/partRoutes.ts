import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { defineCommand } from '@models/common/Operation';
import {
  getOnHand,
  normalizePrice,
  onHandSchema,
  type Part,
  PART_LIMITS,
  partFields,
  partNumberSchema,
  partOfferSchema,
  parts,
} from '@models/parts/Part';
import { partsByNumber } from '@models/parts/PartSearch';
import {
  createPageSchema,
  listRecords,
  pageQuerySchema,
} from '@server/api/paging';
import { defineRoute } from '@server/api/route';
import { requireStockModule, upsertParts } from '@server/parts/saveParts';
import { loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';

const partSchema = partOfferSchema
  .extend({
    stock: z.int().describe('Available to new orders: onHand less reserved.'),
    onHand: z.int(),
    reserved: z
      .int()
      .describe('On the shelf for orders that have not shipped.'),
    backordered: z.int().describe('Owed to open orders.'),
  })
  .meta({ id: 'Part' });

const toResource = (part: Part): z.input<typeof partSchema> => ({
  ...part,
  onHand: getOnHand(part),
});

const partInputSchema = z
  .strictObject({
    number: partNumberSchema,
    name: partFields.name.optional().describe('Required for a new part.'),
    price: z
      .string()
      .regex(/^\d{1,9}(\.\d+)?$/)
      .nullish()
      .describe('A decimal string, or null for a price on request.'),
    currency: partFields.currency.optional(),
    onHand: onHandSchema
      .optional()
      .describe('The count on the shelf, reserved parts included.'),
  })
  .refine(({ price, currency }) => price !== undefined || !currency, {
    path: ['price'],
    message: 'Required together with currency.',
  })
  .transform(normalizePrice);

const partBatchSchema = z
  .array(partInputSchema)
  .min(1)
  .max(PART_LIMITS.batchSize)
  .refine(
    rows => uniqBy(rows, row => row.number).length === rows.length,
    'Each number may occur only once in a batch.',
  );

const upsertHandler = handle(
  defineCommand({
    type: 'part.upsert',
    roles: ['admin'],
    payload: partBatchSchema,
    result: z.array(z.object({ partId: z.string() })),
  }),
  { apply: (context, rows) => upsertParts(context, rows, 'count') },
);

export const partRoutes = [
  defineRoute({
    operationId: 'listParts',
    summary: 'List parts by number, or look one number up',
    method: 'get',
    path: '/v1/parts',
    scope: 'parts.read',
    query: pageQuerySchema.extend({ number: partNumberSchema.optional() }),
    result: createPageSchema(partSchema),
    async handle({ context, query }) {
      await requireStockModule(context);
      const page = await listRecords(
        context,
        partsByNumber(
          { orgId: context.caller.orgId },
          { from: query.number, to: query.number },
        ),
        query,
      );
      return { ...page, items: page.items.map(toResource) };
    },
  }),

  defineRoute({
    operationId: 'upsertParts',
    summary: 'Add parts or set their name, price and stock, by number',
    method: 'patch',
    path: '/v1/parts',
    scope: 'parts.write',
    body: partBatchSchema,
    result: z.object({ items: z.array(partSchema) }),
    async handle({ context, body, execute }) {
      const results = await execute(upsertHandler, body);
      const saved = await Promise.all(
        results.map(({ partId }) => loadInOrganization(context, parts, partId)),
      );
      return { items: saved.map(toResource) };
    },
  }),
];
