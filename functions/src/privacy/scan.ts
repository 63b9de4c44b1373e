import type { Firestore } from 'firebase-admin/firestore';
import type { Collection, Stored } from '@models/common/Collection';
import { buildEqualityQuery, type EqualityFilter } from '@models/common/Query';
import { SECOND } from '@models/common/Time';
import { readPage } from '@server/pipeline/runQuery';

/** The position of a job in its list of collections. */
export interface ScanCursor {
  index: number;
  afterId: string | null;
}

export const SCAN_START: ScanCursor = { index: 0, afterId: null };

export const SCAN_PAGE_SIZE = 200;

/** After this time a job continues in a new effect, well before its Function's timeout. */
export const SCAN_TIME_SLICE_MS = 40 * SECOND;

export async function readScanPage<T extends Stored>(
  db: Firestore,
  collection: Collection<T>,
  filters: EqualityFilter[],
  { index, afterId }: ScanCursor,
): Promise<{ records: T[]; nextCursor: ScanCursor }> {
  const records = await readPage<T>(
    db,
    buildEqualityQuery(collection, filters, SCAN_PAGE_SIZE),
    afterId ? [afterId] : undefined,
  );
  const lastOfFullPage = records[SCAN_PAGE_SIZE - 1];
  return {
    records,
    nextCursor: lastOfFullPage
      ? { index, afterId: lastOfFullPage.id }
      : { index: index + 1, afterId: null },
  };
}
