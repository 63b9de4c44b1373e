import { memberOf, users } from '@models/accounts/User';
import { mayRun } from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import { MINUTE } from '@models/common/Time';
import { startImport } from '@models/imports/ImportOperations';
import type { ImportRun } from '@models/imports/ImportRun';
import type { Attempt, Context } from '@server/pipeline/context';
import { processJob, updateClaimedRun } from '@server/pipeline/jobQueue';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import { importQueue, queueImportJob } from './importJobs';
import {
  loadImportLines,
  prefetchFollowingBatch,
  writeNextBatch,
} from './writeBatch';

/** Below the trigger's timeout. A new job takes the remaining lines. */
const JOB_DURATION_MS = 7 * MINUTE;

/** Checked for every batch, so that deactivating or demoting the admin stops their import. */
async function createAdminContext(
  attempt: Attempt,
  userId: string,
): Promise<Context> {
  const user = await attempt.work.get(users, userId);
  const caller = user?.active ? memberOf(user) : null;
  if (!caller || !mayRun(caller, startImport)) {
    throw new Refusal('importInterrupted');
  }
  return { ...attempt, caller, actorType: 'user', channel: 'app' };
}

async function writeBatches(
  server: Server,
  claimedRun: ImportRun,
): Promise<void> {
  const deadline = server.now() + JOB_DURATION_MS;
  const lines = await loadImportLines(server, claimedRun);
  let prefetchedWork: UnitOfWork | undefined;

  async function writeBatch(
    attempt: Attempt,
    run: ImportRun,
  ): Promise<boolean> {
    const context = await createAdminContext(attempt, run.userId);
    const hasMore = await writeNextBatch(context, run, lines);
    prefetchedWork = new UnitOfWork(server.db);
    prefetchFollowingBatch({ ...context, work: prefetchedWork }, run, lines);
    return hasMore;
  }

  do {
    const hasMore = await updateClaimedRun(
      server,
      importQueue,
      claimedRun,
      writeBatch,
      prefetchedWork,
    );
    if (!hasMore) {
      return;
    }
  } while (server.now() < deadline);
  await updateClaimedRun(server, importQueue, claimedRun, queueImportJob);
}

export const processImportJob = (
  server: Server,
  jobId: string,
): Promise<void> =>
  processJob(server, importQueue, jobId, run => writeBatches(server, run));
