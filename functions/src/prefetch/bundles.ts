import { randomUUID } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import { defineCollection, type Stored } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import {
  buildPrefetchQuery,
  type PrefetchScope,
} from '@models/prefetch/Prefetch';
import { atomically } from '@server/pipeline/atomically';
import { readPage } from '@server/pipeline/runQuery';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import { forEachMatch } from '@server/sweep/forEachDue';

/** The result of a scope's prefetch query in one document, so that a device's start does not read every record. */
export interface PrefetchBundle extends PrefetchScope {
  id: string;
  /** Renewed by each build and each invalidation. */
  revision: string;
  /** `records` is a gzipped JSON array. Null after an invalidation. */
  content: { records: Uint8Array; builtAt: number } | null;
  needsBuild: boolean;
}

export const prefetchBundles = defineCollection<PrefetchBundle>(
  'prefetchBundles',
  { unindexed: ['content'] },
);

export const bundlesByBuildState = defineQuery(prefetchBundles, {
  where: ['needsBuild'],
  pageSize: 100,
});

export const getBundleId = ({ orgId, customerId }: PrefetchScope): string =>
  customerId ?? orgId;

export const decodeRecords = (records: Uint8Array): Stored[] =>
  JSON.parse(gunzipSync(records).toString());

/** Call it in the commit that changes a record of the scope. It reads nothing, so commands do not conflict on it. */
export function invalidateBundle(
  work: UnitOfWork,
  { orgId, customerId }: PrefetchScope,
): string {
  const revision = randomUUID();
  work.merge(prefetchBundles, getBundleId({ orgId, customerId }), {
    orgId,
    customerId,
    revision,
    content: null,
    needsBuild: true,
  });
  return revision;
}

/** Does nothing if `bundle` was invalidated again meanwhile, as during an import. The next sweep finds it. */
export function buildBundle(
  server: Server,
  bundle: PrefetchBundle,
): Promise<void> {
  return atomically(server.db, async work => {
    const stored = await work.get(prefetchBundles, bundle.id);
    if (stored?.revision !== bundle.revision) {
      return;
    }
    const page = await readPage(server.db, buildPrefetchQuery(bundle));
    work.put(prefetchBundles, {
      ...bundle,
      revision: randomUUID(),
      content: {
        records: gzipSync(JSON.stringify(page)),
        builtAt: server.now(),
      },
      needsBuild: false,
    });
  });
}

export const buildPendingBundles = (server: Server): Promise<void> =>
  forEachMatch(server, bundlesByBuildState({ needsBuild: true }), bundle =>
    buildBundle(server, bundle),
  );
