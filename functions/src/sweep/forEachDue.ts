import pMap from 'p-map';
import type { Stored } from '@models/common/Collection';
import type { QueryBuilder } from '@models/common/Query';
import { readPages } from '@server/pipeline/runQuery';
import type { Server } from '@server/server';

/** Visits each record whose due time, the query's `orderBy` field, has come. */
export async function forEachDue<T extends Stored>(
  server: Server,
  byDueTime: QueryBuilder<T, never>,
  visit: (record: T) => Promise<unknown>,
): Promise<void> {
  async function* due(): AsyncGenerator<T> {
    for await (const page of readPages(
      server.db,
      byDueTime({}, { to: server.now() }),
    )) {
      yield* page;
    }
  }
  await pMap(due(), visit, { concurrency: 8, stopOnError: false });
}
