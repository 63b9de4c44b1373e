import { chunk, compact, isEqual } from 'es-toolkit';
import type { Stored } from '@models/common/Collection';
import { erasures } from '@models/privacy/Erasure';
import { atomically } from '@server/pipeline/atomically';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import { readScanPage, SCAN_TIME_SLICE_MS, type ScanCursor } from '../scan';
import { deleteAuthUsers } from './account';
import { sendErasureConfirmation } from './confirmationMail';
import {
  createErasureContext,
  type ErasureJob,
  erasureJobs,
  type ErasureTask,
  queueErasureJob,
} from './erasureJobs';
import {
  createErasureTarget,
  type ErasureStep,
  type ErasureTarget,
} from './erasureStep';
import { ERASURE_STEPS } from './erasureSteps';

/** Keeps a commit of long mails below Firestore's request size. */
const RECORDS_PER_COMMIT = 20;

async function eraseFromPage(
  server: Server,
  step: ErasureStep,
  page: Stored[],
  target: ErasureTarget,
): Promise<void> {
  const isAffected = (record: Stored): boolean =>
    step.isAffected(record, target);
  for (const batch of chunk(page.filter(isAffected), RECORDS_PER_COMMIT)) {
    await atomically(server.db, async work => {
      const records = await Promise.all(
        batch.map(({ id }) => work.get(step.collection, id)),
      );
      const attempt = { server, work, now: server.now() };
      await step.erase(
        createErasureContext(attempt, target),
        compact(records).filter(isAffected),
        target,
      );
    });
  }
}

/** Returns the cursor to continue from, or null after the last step. */
async function runTimeSlice(
  server: Server,
  job: ErasureJob,
): Promise<ScanCursor | null> {
  const target = createErasureTarget(job.subject, job.includeTypedText);
  const deadline = server.now() + SCAN_TIME_SLICE_MS;
  let { cursor } = job;
  do {
    const step = ERASURE_STEPS[cursor.index];
    if (!step) {
      return null;
    }
    const { records, nextCursor } = await readScanPage(
      server.db,
      step.collection,
      step.getFilters(target),
      cursor,
    );
    await eraseFromPage(server, step, records, target);
    cursor = nextCursor;
  } while (server.now() < deadline);
  return cursor;
}

export async function runErasure(
  server: Server,
  { personId }: ErasureTask,
): Promise<void> {
  const job = await new UnitOfWork(server.db).get(erasureJobs, personId);
  if (!job) {
    return;
  }
  await deleteAuthUsers(server, [personId]);
  const cursor = await runTimeSlice(server, job);
  const hasCompleted = await atomically(server.db, async work => {
    const now = server.now();
    const current = await work.get(erasureJobs, personId);
    // A second delivery of the effect may have advanced or completed the job meanwhile.
    if (!isEqual(current?.cursor, job.cursor)) {
      return false;
    }
    if (cursor) {
      queueErasureJob({ server, work, now }, { ...job, cursor });
      return false;
    }
    work.remove(erasureJobs, personId);
    work.merge(erasures, personId, { completedAt: now });
    return true;
  });
  if (hasCompleted) {
    await sendErasureConfirmation(server, job);
  }
}
