import { randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import type { Collection, Stored } from '@models/common/Collection';
import {
  isWorthRetrying,
  reasonOf,
  type RefusalCode,
  type RefusalReason,
} from '@models/common/Refusal';
import { StoreUnavailableError } from '@server/media/s3Bucket';
import type { Server } from '@server/server';
import { atomically } from './atomically';
import type { Attempt } from './context';
import type { UnitOfWork } from './unitOfWork';

/** Creating one triggers a worker, which claims the job by deleting it. */
export interface Job extends Stored {
  runId: string;
}

interface JobRun extends Stored {
  /** The only job that may commit. */
  jobId: string | null;
  lostJobCount: number;
}

/** Long tasks that run in a triggered Function, one job at a time. */
export interface JobQueue<Run extends JobRun> {
  jobs: Collection<Job>;
  runs: Collection<Run>;
  /** Stores `run` with the id from `addJob` and a new lease. */
  queueRun(attempt: Attempt, run: Run): void;
  failRun(
    attempt: Attempt,
    run: Run,
    failure: RefusalReason,
  ): void | Promise<void>;
  /** The failure after MAX_LOST_JOBS. */
  interruptedCode: RefusalCode;
}

export const MAX_LOST_JOBS = 3;

export function addJob(
  { work }: Attempt,
  jobs: Collection<Job>,
  runId: string,
): string {
  const id = randomUUID();
  work.put(jobs, { id, runId });
  return id;
}

/** Replaces a job that crashed or was never delivered, or fails the run after MAX_LOST_JOBS. */
export async function replaceLostJob<Run extends JobRun>(
  attempt: Attempt,
  queue: JobQueue<Run>,
  run: Run,
): Promise<void> {
  if (run.jobId) {
    attempt.work.remove(queue.jobs, run.jobId);
  }
  const lostJobCount = run.lostJobCount + 1;
  if (lostJobCount < MAX_LOST_JOBS) {
    queue.queueRun(attempt, { ...run, lostJobCount });
  } else {
    const failure = { code: queue.interruptedCode, values: {} };
    await queue.failRun(attempt, run, failure);
  }
}

/** Commits `change` only while the run still belongs to the job that claimed it. Otherwise returns null. */
export function updateClaimedRun<Run extends JobRun, Result>(
  server: Server,
  { runs }: JobQueue<Run>,
  { id, jobId }: Run,
  change: (attempt: Attempt, run: Run) => Result | Promise<Result>,
  prefetchedWork?: UnitOfWork,
): Promise<Result | null> {
  async function changeIfClaimed(work: UnitOfWork): Promise<Result | null> {
    const run = await work.get(runs, id);
    return run?.jobId === jobId
      ? change({ server, work, now: server.now() }, run)
      : null;
  }
  return atomically(server.db, changeIfClaimed, prefetchedWork);
}

/** Returns null if the trigger was delivered twice, or the run has ended or has another job. */
const claimJob = <Run extends JobRun>(
  { db }: Server,
  { jobs, runs }: JobQueue<Run>,
  jobId: string,
): Promise<Run | null> =>
  atomically(db, async work => {
    const job = await work.get(jobs, jobId);
    const run = job && (await work.get(runs, job.runId));
    work.remove(jobs, jobId);
    return run?.jobId === jobId ? run : null;
  });

async function handleJobError<Run extends JobRun>(
  attempt: Attempt,
  queue: JobQueue<Run>,
  run: Run,
  error: unknown,
): Promise<void> {
  const reason = reasonOf(error);
  if (error instanceof StoreUnavailableError) {
    // The sweep retries when the lease ends. This offsets the loss that it will count.
    const lostJobCount = run.lostJobCount - 1;
    attempt.work.put(queue.runs, { ...run, lostJobCount });
  } else if (isWorthRetrying(reason)) {
    await replaceLostJob(attempt, queue, run);
  } else {
    await queue.failRun(attempt, run, reason);
  }
}

/** Runs `task` at most once for `jobId`. A transient error queues another job, and a refusal fails the run. */
export async function processJob<Run extends JobRun>(
  server: Server,
  queue: JobQueue<Run>,
  jobId: string,
  task: (claimedRun: Run) => Promise<void>,
): Promise<void> {
  const claimedRun = await claimJob(server, queue, jobId);
  if (!claimedRun) {
    return;
  }
  try {
    await task(claimedRun);
  } catch (error) {
    logger.warn('Job failed.', {
      run: `${queue.runs.name}/${claimedRun.id}`,
      cause: String(error),
    });
    await updateClaimedRun(server, queue, claimedRun, (attempt, run) =>
      handleJobError(attempt, queue, run, error),
    );
  }
}
