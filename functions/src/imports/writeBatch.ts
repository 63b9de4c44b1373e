import { noop, sortBy, zipWith } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import { listUnmappedFields } from '@models/imports/ImportOptions';
import { hasOpenQuestion } from '@models/imports/ImportPreview';
import {
  countProcessedLines,
  importBatches,
  type ImportRun,
  importRuns,
} from '@models/imports/ImportRun';
import type { Rejection } from '@models/imports/Rejection';
import type { Context } from '@server/pipeline/context';
import type { Server } from '@server/server';
import { compareWithStored, IMPORT_TARGETS } from './compareWithStored';
import { endImport, JOB_LEASE_MS } from './importJobs';
import { locateTable } from './parsing/locateTable';
import {
  type AcceptedLine,
  parseTable,
  ROW_FORMATS,
} from './parsing/parseTable';
import { readUploadedSheets } from './readUploadedSheets';

export type ImportLine = AcceptedLine | Rejection;

/** Every data line of the file, in the order of processing. Each job gets the same list. */
export async function loadImportLines(
  server: Server,
  { kind, file, options }: ImportRun,
): Promise<ImportLine[]> {
  const table = locateTable(
    kind,
    await readUploadedSheets(server, file.key),
    options,
  );
  const { accepted, rejected, questions } = parseTable(kind, table, options);
  if (
    listUnmappedFields(kind, table.layout.columns).length > 0 ||
    hasOpenQuestion(questions, options)
  ) {
    throw new Refusal('importIncomplete');
  }
  const keyedLines = accepted.map(line => ({
    ...line,
    sortKey: IMPORT_TARGETS[kind].getSortKey?.(line.row),
  }));
  return [...rejected, ...sortBy(keyedLines, ['sortKey'])];
}

/** Starts the reads of the batch after the next one, so that they overlap with the next commit. */
export function prefetchFollowingBatch(
  context: Context,
  { kind, counts }: ImportRun,
  lines: ImportLine[],
): void {
  const { batchSize } = IMPORT_TARGETS[kind];
  const offset = countProcessedLines(counts) + batchSize;
  const batch = lines.slice(offset, offset + batchSize);
  // A read that fails here is repeated by `writeNextBatch`.
  compareWithStored(
    context,
    kind,
    batch.filter(line => 'row' in line),
  ).catch(noop);
}

/** Adds the next batch of `lines` and the import's progress to one commit. Returns whether lines remain. */
export async function writeNextBatch(
  context: Context,
  run: ImportRun,
  lines: ImportLine[],
): Promise<boolean> {
  const { work, now } = context;
  const target = IMPORT_TARGETS[run.kind];
  const offset = countProcessedLines(run.counts);
  const batch = lines.slice(offset, offset + target.batchSize);
  const { newLines, existingCount, conflicts } = await compareWithStored(
    context,
    run.kind,
    batch.filter(line => 'row' in line),
  );
  const newRows = newLines.map(({ row }) => row);
  const ids = await target.addRows(context, newRows);
  const rejections = [...batch.filter(line => 'code' in line), ...conflicts];

  work.put(importBatches, {
    id: `${run.id}_${String(offset).padStart(6, '0')}`,
    orgId: run.orgId,
    importId: run.id,
    added: zipWith(ids, newRows, (id, row) => ({
      id,
      key: ROW_FORMATS[run.kind].getKey(row),
    })),
    rejections,
    hasRejections: rejections.length > 0,
  });
  const advancedRun: ImportRun = {
    ...run,
    lineCount: lines.length,
    counts: {
      added: run.counts.added + ids.length,
      existing: run.counts.existing + existingCount,
      rejected: run.counts.rejected + rejections.length,
    },
    lostJobCount: 0,
    dueAt: now + JOB_LEASE_MS,
  };
  const hasMore = offset + batch.length < lines.length;
  if (hasMore) {
    work.put(importRuns, advancedRun);
  } else {
    endImport(context, advancedRun, 'done');
  }
  return hasMore;
}
