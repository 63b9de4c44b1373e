import type { Firestore } from 'firebase-admin/firestore';
import { readPages } from '@server/pipeline/runQuery';
import { decodeRows, pagesByRelevance } from './pages';
import { parsePendingRow, pendingRowsQuery } from './pendingRows';
import { deduplicateRows, type ReportRow } from './rows';

/** Every row that can affect a period starting at `from`, whether or not the sweep has compacted it. */
export async function loadRows(
  db: Firestore,
  orgId: string,
  from: number,
): Promise<ReportRow[]> {
  // Pending rows are read first, so that a concurrent compaction cannot hide a row from both queries.
  const pendingRows: ReportRow[][] = [];
  for await (const records of readPages(db, pendingRowsQuery({ orgId }))) {
    pendingRows.push(records.map(parsePendingRow));
  }
  const storedRows: ReportRow[][] = [];
  for await (const pages of readPages(
    db,
    pagesByRelevance({ orgId }, { from }),
  )) {
    storedRows.push(...pages.map(decodeRows));
  }
  return deduplicateRows([...storedRows, ...pendingRows].flat());
}
