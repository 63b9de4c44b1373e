import {
  batchesOfImport,
  importBatches,
  type ImportRun,
  importRuns,
} from '@models/imports/ImportRun';
import { discardUpload } from '@server/media/attachments';
import { atomically } from '@server/pipeline/atomically';
import type { Attempt } from '@server/pipeline/context';
import { replaceLostJob } from '@server/pipeline/jobQueue';
import type { Server } from '@server/server';
import { forEachDue } from '@server/sweep/forEachDue';
import { importQueue, importsByDueTime } from './importJobs';

/** Deletes the file and one page of batches. The import stays due until its last page is deleted. */
async function deleteExpiredImport(
  attempt: Attempt,
  run: ImportRun,
): Promise<void> {
  const { work } = attempt;
  const query = batchesOfImport({ orgId: run.orgId, importId: run.id });
  const batches = await work.query(query);
  batches.forEach(({ id }) => work.remove(importBatches, id));
  await discardUpload(attempt, run.file.key);
  if (batches.length < query.pageSize) {
    work.remove(importRuns, run.id);
  }
}

export const sweepImports = (server: Server): Promise<void> =>
  forEachDue(server, importsByDueTime, ({ id }) =>
    atomically(server.db, async work => {
      const run = await work.get(importRuns, id);
      const attempt = { server, work, now: server.now() };
      if (!run || run.dueAt > attempt.now) {
        return;
      }
      if (run.state === 'running') {
        await replaceLostJob(attempt, importQueue, run);
      } else {
        await deleteExpiredImport(attempt, run);
      }
    }),
  );
