import { groupBy, uniq } from 'es-toolkit';
import pMap from 'p-map';
import { atomically } from '@server/pipeline/atomically';
import { readPages } from '@server/pipeline/runQuery';
import type { Server } from '@server/server';
import { getRowMonth, storeRows } from './pages';
import {
  parsePendingRow,
  pendingReportRows,
  pendingRowsQuery,
} from './pendingRows';

/** Moves one query page of the organisation's pending rows into its report pages, in one commit. */
export function compactOrganization(
  server: Server,
  orgId: string,
): Promise<void> {
  return atomically(server.db, async work => {
    const pendingRows = await work.query(pendingRowsQuery({ orgId }));
    const rowsByMonth = groupBy(pendingRows.map(parsePendingRow), getRowMonth);
    await Promise.all(
      Object.entries(rowsByMonth).map(([month, rows]) =>
        storeRows(work, orgId, month, rows),
      ),
    );
    pendingRows.forEach(({ id }) => work.remove(pendingReportRows, id));
  });
}

export async function compactPendingRows(server: Server): Promise<void> {
  for await (const pendingRows of readPages(server.db, pendingRowsQuery({}))) {
    const orgIds = uniq(pendingRows.map(({ orgId }) => orgId));
    await pMap(orgIds, orgId => compactOrganization(server, orgId), {
      concurrency: 8,
      stopOnError: false,
    });
  }
}
