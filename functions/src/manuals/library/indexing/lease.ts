import { documents, type ManualDocument } from '@models/manuals/Document';
import { atomically } from '@server/pipeline/atomically';
import type { Attempt } from '@server/pipeline/context';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import {
  type IndexJob,
  indexJobs,
  LEASE,
  queueJob,
  type Reading,
} from './jobs';
import { failRun } from './runs';

export const MOST_LOSSES = 3;

/** The job went to another worker, or its file was replaced or deleted. */
export class LeaseEnded extends Error {}

async function documentAwaiting(
  work: UnitOfWork,
  runId: string,
  { documentId }: Reading,
): Promise<ManualDocument | null> {
  const document = await work.get(documents, documentId);
  return document?.runId === runId && document.indexState === 'pending'
    ? document
    : null;
}

/** Gives the job to the first who asks, and null to a trigger delivered twice. */
export function claimJob(server: Server, id: string): Promise<IndexJob | null> {
  return atomically(server.db, async work => {
    const job = await work.get(indexJobs, id);
    if (!job || job.claimed) {
      return null;
    }
    const claimed = { ...job, claimed: true, dueAt: server.now() + LEASE };
    work.put(indexJobs, claimed);
    return claimed;
  });
}

/** Undoes a claim. The sweep replaces the job when its lease ends, and counts no loss. */
export const releaseJob = (server: Server, id: string): Promise<void> =>
  atomically(server.db, async work => {
    const job = await work.get(indexJobs, id);
    if (job) {
      work.put(indexJobs, { ...job, claimed: false });
    }
  });

/** Commits a change and renews the lease, provided that both the job and its document still want it. */
export function underLease<Result>(
  server: Server,
  { id, runId, task }: IndexJob<Reading>,
  change: (
    attempt: Attempt,
    document: ManualDocument,
    job: IndexJob,
  ) => Result | Promise<Result>,
): Promise<Result> {
  return atomically(server.db, async work => {
    const [job, document] = await Promise.all([
      work.get(indexJobs, id),
      documentAwaiting(work, runId, task),
    ]);
    if (!job || !document) {
      throw new LeaseEnded();
    }
    const now = server.now();
    const renewed = { ...job, dueAt: now + LEASE };
    work.put(indexJobs, renewed);
    work.guard(documents, document);
    return change({ server, work, now }, document, renewed);
  });
}

/** Replaces a job that was not finished, or fails its document if that keeps happening on one page. */
export function handOver(
  server: Server,
  id: string,
  applies: (job: IndexJob) => boolean = () => true,
): Promise<void> {
  return atomically(server.db, async work => {
    const job = await work.get(indexJobs, id);
    if (!job || !applies(job)) {
      return;
    }
    const attempt = { server, work, now: server.now() };
    const { runId, task } = job;
    work.remove(indexJobs, id);
    if (task.kind === 'clear') {
      return queueJob(attempt, runId, task);
    }
    const document = await documentAwaiting(work, runId, task);
    const losses = task.losses + Number(job.claimed);
    if (document && losses < MOST_LOSSES) {
      queueJob(attempt, runId, { ...task, losses });
    } else if (document) {
      failRun(attempt, document, { reason: 'stuck', page: task.nextPage });
    }
  });
}
