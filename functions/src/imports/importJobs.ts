import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import type { RefusalReason } from '@models/common/Refusal';
import { DAY, MINUTE } from '@models/common/Time';
import { IMPORT_RETENTION_DAYS } from '@models/imports/ImportLimits';
import {
  type ImportRun,
  importRuns,
  type ImportState,
} from '@models/imports/ImportRun';
import type { Attempt } from '@server/pipeline/context';
import { addJob, type Job, type JobQueue } from '@server/pipeline/jobQueue';

export const importJobs = defineCollection<Job>('importJobs');

export const importsByDueTime = defineQuery(importRuns, {
  where: [],
  orderBy: 'dueAt',
});

/** Renewed with every batch. */
export const JOB_LEASE_MS = MINUTE;

/** Hands the import to a new job. Its previous job can commit nothing afterwards. */
export function queueImportJob(
  attempt: Attempt,
  run: Omit<ImportRun, 'state' | 'failure' | 'jobId' | 'dueAt'>,
): void {
  attempt.work.put(importRuns, {
    ...run,
    state: 'running',
    failure: null,
    jobId: addJob(attempt, importJobs, run.id),
    dueAt: attempt.now + JOB_LEASE_MS,
  });
}

export function endImport(
  { work, now }: Attempt,
  run: ImportRun,
  state: Exclude<ImportState, 'running'>,
  failure: RefusalReason | null = null,
): void {
  const dueAt = now + IMPORT_RETENTION_DAYS * DAY;
  work.put(importRuns, { ...run, state, failure, jobId: null, dueAt });
}

export const importQueue: JobQueue<ImportRun> = {
  jobs: importJobs,
  runs: importRuns,
  queueRun: queueImportJob,
  failRun: (attempt, run, failure) =>
    endImport(attempt, run, 'failed', failure),
  interruptedCode: 'importInterrupted',
};
