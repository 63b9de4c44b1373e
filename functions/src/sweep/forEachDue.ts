import pMap from 'p-map';
import type { Stored } from '@models/common/Collection';
import type { Query, QueryBuilder } from '@models/common/Query';
import { omitRecordsBeingRestored } from '@server/backup/restores';
import { readPages } from '@server/pipeline/runQuery';
import type { Server } from '@server/server';

/** Visits each record of `query`, except in an organisation that is being restored. */
export async function forEachMatch<T extends Stored>(
  { db }: Server,
  query: Query<T>,
  visit: (record: T) => Promise<unknown>,
): Promise<void> {
  async function* readRecords(): AsyncGenerator<T> {
    for await (const page of readPages(db, query)) {
      yield* await omitRecordsBeingRestored(db, page);
    }
  }
  await pMap(readRecords(), visit, { concurrency: 8, stopOnError: false });
}

/** Visits each record whose due time, the query's `orderBy` field, has come. */
export const forEachDue = <T extends Stored>(
  server: Server,
  byDueTime: QueryBuilder<T, never>,
  visit: (record: T) => Promise<unknown>,
): Promise<void> =>
  forEachMatch(server, byDueTime({}, { to: server.now() }), visit);
