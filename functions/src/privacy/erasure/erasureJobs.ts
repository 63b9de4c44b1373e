import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import { DAY } from '@models/common/Time';
import { addEffect } from '@server/effects/effect';
import { atomically } from '@server/pipeline/atomically';
import type { Attempt, Context } from '@server/pipeline/context';
import type { Server } from '@server/server';
import { forEachDue } from '@server/sweep/forEachDue';
import type { ScanCursor } from '../scan';
import type { DataSubject } from './dataSubject';

export interface ErasureTask {
  kind: 'erasure';
  personId: string;
}

/** Holds the identifiers to search for, so it is deleted when the erasure completes. */
export interface ErasureJob {
  id: string;
  subject: DataSubject;
  includeTypedText: boolean;
  cursor: ScanCursor;
  /** An effect is given up after three days, and an erasure must not be. */
  requeueAt: number;
  /** Set in a backup, because the original job sends the confirmation mail. */
  skipsConfirmation?: boolean;
}

export const erasureJobs = defineCollection<ErasureJob>('erasureJobs', {
  unindexed: ['subject'],
});

export const erasureJobsByRequeueTime = defineQuery(erasureJobs, {
  where: [],
  orderBy: 'requeueAt',
});

export const createErasureContext = (
  attempt: Attempt,
  { orgId }: DataSubject,
): Context => ({
  ...attempt,
  caller: { id: 'erasure', orgId, role: 'system', customerId: null },
  actorType: 'system',
  channel: 'system',
});

export function queueErasureJob(
  attempt: Attempt,
  job: Omit<ErasureJob, 'requeueAt'>,
): void {
  attempt.work.put(erasureJobs, { ...job, requeueAt: attempt.now + 3 * DAY });
  addEffect(createErasureContext(attempt, job.subject), {
    kind: 'erasure',
    personId: job.id,
  });
}

export const requeueStalledErasures = (server: Server): Promise<void> =>
  forEachDue(server, erasureJobsByRequeueTime, ({ id }) =>
    atomically(server.db, async work => {
      const job = await work.get(erasureJobs, id);
      const now = server.now();
      if (job && job.requeueAt <= now) {
        queueErasureJob({ server, work, now }, job);
      }
    }),
  );
