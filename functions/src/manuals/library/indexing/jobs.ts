import { randomUUID } from 'node:crypto';
import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import { MINUTE } from '@models/common/Time';
import type { Attempt } from '@server/pipeline/context';

/** How far a run has read its file. */
export interface Reading {
  kind: 'read';
  documentId: string;
  /** Null once every page is read. */
  nextPage: number | null;
  /** The reader's ReadingCarry, as JSON. */
  carry: string | null;
  unsearchablePages: number[];
  ocrPages: number[];
  /** How many workers in a row were lost without getting a page further. */
  losses: number;
}

/** Deletes a run's chunks and index, and a file that nothing holds any more. */
export interface Clearing {
  kind: 'clear';
  fileKey: string | null;
}

/**
 * Work for one call of the trigger. A job is never run again: it is replaced by a new one, so a
 * worker that outlives its lease finds its job gone and can write nothing.
 */
export interface IndexJob<Task = Reading | Clearing> {
  id: string;
  runId: string;
  task: Task;
  claimed: boolean;
  /** The end of its lease, when the sweep replaces it. */
  dueAt: number;
}

export const indexJobs = defineCollection<IndexJob>('indexJobs', {
  unindexed: ['task'],
});

export const jobsByDueTime = defineQuery(indexJobs, {
  where: [],
  orderBy: 'dueAt',
});

/** Renewed with every save, so it need only outlast the slowest page. */
export const LEASE = 3 * MINUTE;

export function queueJob(
  { work, now }: Attempt,
  runId: string,
  task: Reading | Clearing,
): void {
  work.put(indexJobs, {
    id: randomUUID(),
    runId,
    task,
    claimed: false,
    dueAt: now + LEASE,
  });
}
