import { gunzipSync, gzipSync } from 'node:zlib';
import { chunk } from 'es-toolkit';
import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import { deduplicateRows, type ReportRow } from './rows';

/** The rows of one organisation that were created in one UTC month. */
export interface ReportPage {
  id: string;
  orgId: string;
  /** YYYY-MM. */
  month: string;
  /** No row affects a period that starts after this instant. */
  relevantUntil: number;
  /** A gzipped JSON array of `ReportRow`. */
  rows: Uint8Array;
}

/** This many rows fit Firestore's 1 MiB document limit even if no id repeats. */
export const MAX_ROWS_PER_PAGE = 5000;

export const reportPages = defineCollection<ReportPage>('reportPages', {
  unindexed: ['rows'],
});

export const pagesOfMonth = defineQuery(reportPages, {
  where: ['orgId', 'month'],
  pageSize: 1000,
});

export const pagesByRelevance = defineQuery(reportPages, {
  where: ['orgId'],
  orderBy: 'relevantUntil',
  pageSize: 100,
});

export const getRowMonth = ({ createdAt }: ReportRow): string =>
  new Date(createdAt).toISOString().slice(0, 'YYYY-MM'.length);

export const decodeRows = ({ rows }: ReportPage): ReportRow[] =>
  JSON.parse(gunzipSync(rows).toString());

function getRelevantUntil(row: ReportRow): number {
  if (row.kind === 'question') {
    return row.createdAt;
  }
  return Math.max(
    row.finishedAt ?? Number.MAX_SAFE_INTEGER,
    row.response?.at ?? 0,
    row.rating?.at ?? 0,
  );
}

/** Adds or replaces `changedRows`, which must all belong to `month`. */
export async function storeRows(
  work: UnitOfWork,
  orgId: string,
  month: string,
  changedRows: ReportRow[],
): Promise<void> {
  const storedPages = await work.query(pagesOfMonth({ orgId, month }));
  const rows = deduplicateRows([
    ...storedPages.flatMap(decodeRows),
    ...changedRows,
  ]);
  chunk(rows, MAX_ROWS_PER_PAGE).forEach((pageRows, pageIndex) => {
    const encodedRows = gzipSync(JSON.stringify(pageRows));
    const storedPage = storedPages[pageIndex];
    if (!storedPage || !encodedRows.equals(storedPage.rows)) {
      work.put(reportPages, {
        // Padded, because `pagesOfMonth` sorts by id.
        id: `${orgId}_${month}_${String(pageIndex).padStart(3, '0')}`,
        orgId,
        month,
        relevantUntil: Math.max(...pageRows.map(getRelevantUntil)),
        rows: encodedRows,
      });
    }
  });
}
