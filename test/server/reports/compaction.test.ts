import { randomInt, randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { DAY } from '@models/common/Time';
import { openServer } from '@server/openServer';
import { atomically } from '@server/pipeline/atomically';
import { readPage } from '@server/pipeline/runQuery';
import { compactPendingRows } from '@server/reports/compaction';
import { loadRows } from '@server/reports/loadRows';
import {
  decodeRows,
  MAX_ROWS_PER_PAGE,
  pagesOfMonth,
  storeRows,
} from '@server/reports/pages';
import { pendingRowsQuery, queueRow } from '@server/reports/pendingRows';
import { createRowId } from '@server/reports/rows';
import { isolatedDatabase } from '../../support/isolatedDatabase';
import { createTicketRow } from '../../support/reports';

const MONTH_START = Date.UTC(2026, 2, 1);
const MAX_DOCUMENT_BYTES = 1_000_000;

function createIncompressibleRow() {
  const createEvent = () => ({
    at: MONTH_START + randomInt(28 * DAY),
    durationMs: randomInt(28 * DAY),
    isMet: true,
    score: 5,
  });
  const [response, resolution, rating] = range(3).map(createEvent);
  return createTicketRow(createEvent().at, {
    id: createRowId('ticket', randomUUID()),
    machineId: randomUUID(),
    customerId: randomUUID(),
    modelId: randomUUID(),
    assigneeId: randomUUID(),
    response,
    resolution,
    rating,
  });
}

test('the sweep compacts more pending rows than one query returns', async () => {
  const server = openServer({ db: isolatedDatabase() });
  const rowCount = pendingRowsQuery({}).pageSize + 50;
  await atomically(server.db, async work => {
    range(rowCount).forEach(day =>
      queueRow(work, 'org', createTicketRow(MONTH_START + day * DAY)),
    );
  });

  await compactPendingRows(server);

  expect(await readPage(server.db, pendingRowsQuery({}))).toEqual([]);
  expect(await loadRows(server.db, 'org', MONTH_START)).toHaveLength(rowCount);
});

test('a month overflows into a second page before it reaches the document size limit', async () => {
  const { db } = openServer();
  const orgId = randomUUID();
  const rows = range(MAX_ROWS_PER_PAGE + 1).map(createIncompressibleRow);

  await atomically(db, work => storeRows(work, orgId, '2026-03', rows));

  const pages = await readPage(db, pagesOfMonth({ orgId, month: '2026-03' }));
  expect(pages.map(page => decodeRows(page).length)).toEqual([
    MAX_ROWS_PER_PAGE,
    1,
  ]);
  expect(pages[0].rows.length).toBeLessThan(MAX_DOCUMENT_BYTES);
});
