import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { Stored } from '@models/common/Collection';
import { idSchema } from '@models/common/Fields';
import type { Query } from '@models/common/Query';
import { positionIn } from '@models/common/QueryMatch';
import type { Context } from '@server/pipeline/context';
import { readPage } from '@server/pipeline/runQuery';
import { createValidationError } from './errors';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PageRequest {
  limit: number;
  cursor?: string;
}

const positionSchema = z.tuple([z.union([z.string(), z.number()]), idSchema]);

export const pageQuerySchema = z.strictObject({
  limit: z.coerce.number().int().min(1).max(100).default(25),
  cursor: z
    .string()
    .max(1024)
    .optional()
    .describe('The `nextCursor` of the previous page.'),
});

export const createPageSchema = <Item extends z.ZodType>(
  item: Item,
): z.ZodType<Page<z.output<Item>>, Page<z.input<Item>>> =>
  z.object({
    items: z.array(item),
    nextCursor: z.string().nullable().describe('Null on the last page.'),
  });

export function decodeCursor<Position>(
  schema: z.ZodType<Position>,
  cursor: string | undefined,
): Position | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  const [, json] = attempt((): unknown =>
    JSON.parse(Buffer.from(cursor, 'base64url').toString()),
  );
  const parsed = schema.safeParse(json);
  if (!parsed.success) {
    throw createValidationError([
      { path: 'query.cursor', message: 'Expected the nextCursor of a page.' },
    ]);
  }
  return parsed.data;
}

/** `fetched` holds up to `limit` + 1 items: the extra one shows that another page follows. */
export function createPage<Item>(
  fetched: Item[],
  limit: number,
  getPosition: (item: Item) => unknown,
): Page<Item> {
  const lastItem = fetched.length > limit ? fetched[limit - 1] : undefined;
  const position = lastItem && JSON.stringify(getPosition(lastItem));
  return {
    items: fetched.slice(0, limit),
    nextCursor: position ? Buffer.from(position).toString('base64url') : null,
  };
}

export async function listRecords<T extends Stored>(
  { server }: Context,
  query: Query<T>,
  { limit, cursor }: PageRequest,
): Promise<Page<T>> {
  const fetched = await readPage(
    server.db,
    { ...query, pageSize: limit + 1 },
    decodeCursor(positionSchema, cursor),
  );
  return createPage(fetched, limit, record => positionIn(query, record));
}
