import { buffer } from 'node:stream/consumers';
import { range } from 'es-toolkit';
import { reasonOf } from '@models/common/Refusal';
import { MINUTE, SECOND } from '@models/common/Time';
import { documents, type IndexFailure } from '@models/manuals/Document';
import type { Passage } from '@models/manuals/Passage';
import { buildSegment } from '@server/manuals/engine';
import {
  indexPartId,
  indexParts,
  RECORD_BYTES,
} from '@server/manuals/library/sources/records';
import {
  type OpenManual,
  openManual,
  type PagesRead,
  UnreadableManualError,
} from '@server/manuals/reading';
import { readBytes } from '@server/media/fileBytes';
import { type Upload, uploads } from '@server/media/upload';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import { chunksOf, docChunks, savedPassages } from './chunks';
import { type IndexJob, indexJobs, queueJob, type Reading } from './jobs';
import { LeaseEnded, underLease } from './lease';
import { failRun, publishRun } from './runs';

/** Of the trigger's nine minutes, this leaves enough to build the largest index. */
const STEP_TIME = 6 * MINUTE;
const SAVE_EVERY = { pages: 100, time: 10 * SECOND };

interface Step {
  server: Server;
  job: IndexJob<Reading>;
}

async function uploadOf({ server, job }: Step): Promise<Upload> {
  const work = new UnitOfWork(server.db);
  const document = await work.get(documents, job.task.documentId);
  const upload =
    document?.runId === job.runId &&
    (await work.get(uploads, document.fileKey));
  if (!upload) {
    throw new LeaseEnded();
  }
  return upload;
}

const advanced = (task: Reading, read: PagesRead): Reading => ({
  ...task,
  nextPage: read.nextPage,
  carry: JSON.stringify(read.carry),
  unsearchablePages: [...task.unsearchablePages, ...read.unsearchablePages],
  ocrPages: [...task.ocrPages, ...read.ocrPages],
  losses: 0,
});

const save = (
  { server, job }: Step,
  task: Reading,
  pages: number,
  passages: Passage[],
): Promise<void> =>
  underLease(server, job, ({ work }, document, leased) => {
    chunksOf(document, passages).forEach(chunk => work.put(docChunks, chunk));
    work.put(indexJobs, { ...leased, task });
    const pagesRead = task.nextPage === null ? pages : task.nextPage - 1;
    work.put(documents, { ...document, pages, pagesRead });
  });

/** Reads and saves pages, at least one, until the last or the deadline. */
async function readOn(
  step: Step,
  manual: OpenManual,
  deadline: number,
): Promise<{ task: Reading; passages: Passage[] }> {
  let { task } = step.job;
  const batches: Passage[][] = [];
  // After a lost worker, saving each page of its batch singles out the one to blame.
  const singlyBefore =
    task.losses > 0 ? (task.nextPage ?? 0) + SAVE_EVERY.pages : 0;
  while (
    task.nextPage !== null &&
    (batches.length === 0 || Date.now() < deadline)
  ) {
    const first = task.nextPage;
    const count = first < singlyBefore ? 1 : SAVE_EVERY.pages;
    const read = await manual.readPages(first, first + count - 1, {
      carry: task.carry === null ? null : JSON.parse(task.carry),
      until: Math.min(deadline, Date.now() + SAVE_EVERY.time),
    });
    task = advanced(task, read);
    await save(step, task, manual.pageCount, read.passages);
    batches.push(read.passages);
  }
  return { task, passages: batches.flat() };
}

async function publish(
  { server, job }: Step,
  { id: key, name, size }: Upload,
  { unsearchablePages, ocrPages }: Reading,
  passages: Passage[],
): Promise<void> {
  const bytes = buildSegment(passages);
  const parts = Math.ceil(bytes.length / RECORD_BYTES);
  const file = { key, name, size, contentType: 'application/pdf' };
  for (const part of range(parts)) {
    await underLease(server, job, async (attempt, document) => {
      // Not `put`, which fails on a part that a killed worker has stored.
      attempt.work.merge(indexParts, indexPartId(job.runId, part), {
        orgId: document.orgId,
        runId: job.runId,
        bytes: bytes.subarray(part * RECORD_BYTES, (part + 1) * RECORD_BYTES),
      });
      if (part === parts - 1) {
        attempt.work.remove(indexJobs, job.id);
        await publishRun(
          attempt,
          document,
          { file, unsearchablePages, ocrPages },
          parts,
        );
      }
    });
  }
}

const fail = (
  { server, job }: Step,
  reason: IndexFailure['reason'],
): Promise<void> =>
  underLease(server, job, (attempt, document) => {
    attempt.work.remove(indexJobs, job.id);
    failRun(attempt, document, { reason, page: null });
  });

async function takeStep(step: Step, deadline: number): Promise<void> {
  const { server, job } = step;
  const upload = await uploadOf(step);
  const manual = await openManual(await buffer(readBytes(server, upload)));
  const read = await readOn(step, manual, deadline).finally(manual.close);
  if (read.task.nextPage !== null) {
    return underLease(server, job, attempt => {
      attempt.work.remove(indexJobs, job.id);
      queueJob(attempt, job.runId, read.task);
    });
  }
  const passages =
    job.task.nextPage === 1
      ? read.passages
      : await savedPassages(server.db, job.runId);
  const unsearchable = new Set(read.task.unsearchablePages);
  return passages.some(({ page }) => !unsearchable.has(page))
    ? publish(step, upload, read.task, passages)
    : fail(step, 'nothingSearchable');
}

/** Reads as much of a file as fits one call, then publishes it, fails it or queues the next step. */
export async function runReadingStep(
  server: Server,
  job: IndexJob<Reading>,
  stepTime = STEP_TIME,
): Promise<void> {
  const step = { server, job };
  try {
    await takeStep(step, Date.now() + stepTime);
  } catch (error) {
    if (error instanceof UnreadableManualError) {
      await fail(step, error.reason);
    } else if (reasonOf(error).code === 'libraryFull') {
      await fail(step, 'libraryFull');
    } else {
      throw error;
    }
  }
}
