import {
  type CadConversion,
  cadConversions,
  conversionsByDueTime,
} from '@models/catalogues/CadConversion';
import { defineCollection } from '@models/common/Collection';
import type { RefusalReason } from '@models/common/Refusal';
import { MINUTE } from '@models/common/Time';
import { discardUpload } from '@server/media/attachments';
import { atomically } from '@server/pipeline/atomically';
import type { Attempt } from '@server/pipeline/context';
import {
  addJob,
  type Job,
  type JobQueue,
  replaceLostJob,
} from '@server/pipeline/jobQueue';
import type { Server } from '@server/server';
import { forEachDue } from '@server/sweep/forEachDue';

export const cadJobs = defineCollection<Job>('cadJobs');

/** The worker renews it while the conversion runs. */
export const CAD_LEASE_MS = 2 * MINUTE;

export function queueConversion(
  attempt: Attempt,
  conversion: Omit<CadConversion, 'state' | 'failure' | 'jobId' | 'dueAt'>,
): void {
  attempt.work.put(cadConversions, {
    ...conversion,
    state: 'queued',
    failure: null,
    jobId: addJob(attempt, cadJobs, conversion.id),
    dueAt: attempt.now + CAD_LEASE_MS,
  });
}

export async function endConversion(
  attempt: Attempt,
  conversion: CadConversion,
  failure: RefusalReason | null,
): Promise<void> {
  attempt.work.put(cadConversions, {
    ...conversion,
    state: failure ? 'failed' : 'done',
    failure,
    jobId: null,
    dueAt: null,
  });
  await discardUpload(attempt, conversion.file.key);
}

/** Deletes the model's conversion, if any, and its file. Its worker stops at the next heartbeat. */
export async function removeConversion(
  attempt: Attempt,
  modelId: string,
): Promise<void> {
  const conversion = await attempt.work.get(cadConversions, modelId);
  if (conversion) {
    attempt.work.remove(cadConversions, modelId);
    await discardUpload(attempt, conversion.file.key);
  }
}

export const cadQueue: JobQueue<CadConversion> = {
  jobs: cadJobs,
  runs: cadConversions,
  queueRun: queueConversion,
  failRun: endConversion,
  interruptedCode: 'cadInterrupted',
};

export const sweepConversions = (server: Server): Promise<void> =>
  forEachDue(server, conversionsByDueTime, ({ id }) =>
    atomically(server.db, async work => {
      const conversion = await work.get(cadConversions, id);
      const now = server.now();
      if (conversion?.dueAt && conversion.dueAt <= now) {
        await replaceLostJob({ server, work, now }, cadQueue, conversion);
      }
    }),
  );
