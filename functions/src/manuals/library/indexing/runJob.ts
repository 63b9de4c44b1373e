import * as logger from 'firebase-functions/logger';
import { StoreUnavailableError } from '@server/media/s3Bucket';
import type { Server } from '@server/server';
import { forEachDue } from '@server/sweep/forEachDue';
import { clearRun } from './clearRun';
import { jobsByDueTime } from './jobs';
import { claimJob, handOver, LeaseEnded, releaseJob } from './lease';

export async function runJob(server: Server, id: string): Promise<void> {
  const job = await claimJob(server, id);
  if (!job) {
    return;
  }
  const { task } = job;
  if (task.kind === 'clear') {
    return clearRun(server, { ...job, task });
  }
  const { runReadingStep } = await import('./readingStep');
  await runReadingStep(server, { ...job, task }).catch(error => {
    if (!(error instanceof LeaseEnded)) {
      logger.warn('An indexing step broke off.', {
        documentId: task.documentId,
        cause: String(error),
      });
    }
    return error instanceof StoreUnavailableError
      ? releaseJob(server, id)
      : handOver(server, id);
  });
}

/** The sweep only queues: reading needs the trigger's memory, and must not take the sweep down. */
export const replaceLapsedJobs = (server: Server): Promise<void> =>
  forEachDue(server, jobsByDueTime, ({ id }) =>
    handOver(server, id, ({ dueAt }) => dueAt <= server.now()),
  );
