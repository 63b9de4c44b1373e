import { partition } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { MINUTE, SECOND } from '@models/common/Time';
import type { Passage } from '@models/manuals/Passage';
import { sourceIdOf } from '@models/manuals/Source';
import { readIndex } from '@server/manuals/library/sources/openedIndexes';
import {
  type PublishedSource,
  publishedSources,
} from '@server/manuals/library/sources/records';
import { atomically } from '@server/pipeline/atomically';
import { readPages } from '@server/pipeline/runQuery';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import type { ModelServer } from './modelServer';
import {
  passagesCovered,
  quantized,
  readParts,
  type VectorJob,
  vectorJobs,
  vectorJobsByDueTime,
  type VectorPart,
  vectorParts,
} from './vectorRecords';

const PASSAGES_PER_CALL = 32;
const CALL_TIMEOUT = 2 * MINUTE;
/** One more call's vectors still fit a Firestore document. */
const PART_BYTES = 850_000;
const SHIFT = 50 * SECOND;
/** Also the wait after a failure. */
const LEASE = 5 * MINUTE;

interface Shift extends Server {
  endsAt: number;
}

/** The vectors of as many passages as fit one part and the shift, and of at least one call. */
async function embedSome(
  { now, endsAt }: Shift,
  modelServer: ModelServer,
  passages: Passage[],
): Promise<Uint8Array[]> {
  const vectors: Uint8Array[] = [];
  do {
    const texts = passages
      .slice(vectors.length, vectors.length + PASSAGES_PER_CALL)
      .map(({ headings, text }) => [...headings, text].join('\n'));
    const signal = AbortSignal.timeout(CALL_TIMEOUT);
    vectors.push(...(await modelServer.embed(texts, signal)).map(quantized));
  } while (
    vectors.length < passages.length &&
    vectors.length * (vectors[0]?.length ?? 0) < PART_BYTES &&
    now() < endsAt
  );
  return vectors;
}

/** False where the source has gone meanwhile, so that no vector outlives it. */
const storePart = ({ db }: Server, part: VectorPart): Promise<boolean> =>
  atomically(db, async work => {
    const [source] = await Promise.all([
      work.get(publishedSources, part.recordId),
      work.get(vectorParts, part.id),
    ]);
    if (!source || sourceIdOf(source.card) !== part.sourceId) {
      return false;
    }
    work.guard(publishedSources, source);
    work.put(vectorParts, part);
    return true;
  });

/** Whether it came to the end. */
async function embedFrom(
  shift: Shift,
  modelServer: ModelServer,
  { id: recordId, orgId, card, index }: PublishedSource,
  start: number,
): Promise<boolean> {
  const { storedPassages } = await import('@server/manuals/engine');
  const passages = storedPassages(
    await readIndex(new UnitOfWork(shift.db), index),
  );
  const sourceId = sourceIdOf(card);
  let next = start;
  let goesOn = true;
  while (goesOn && next < passages.length) {
    const vectors = await embedSome(shift, modelServer, passages.slice(next));
    const isStored = await storePart(shift, {
      id: `${sourceId}_${next}`,
      orgId,
      recordId,
      sourceId,
      model: modelServer.embeddingModel,
      firstPassage: next,
      passageCount: vectors.length,
      bytes: Buffer.concat(vectors),
    });
    next += vectors.length;
    goesOn = isStored && shift.now() < shift.endsAt;
  }
  return next >= passages.length;
}

/** Removes the vectors of other revisions and models, and adds those that are missing. */
async function matchVectors(shift: Shift, recordId: string): Promise<boolean> {
  const { db, modelServer } = shift;
  const parts = await readParts(db, recordId);
  const work = new UnitOfWork(db);
  const source = await work.get(publishedSources, recordId);
  const [current, stale] = partition(
    parts,
    ({ sourceId, model }) =>
      sourceId === (source && sourceIdOf(source.card)) &&
      model === modelServer?.embeddingModel,
  );
  stale.forEach(({ id }) => work.remove(vectorParts, id));
  await work.commit();
  return source && modelServer
    ? embedFrom(shift, modelServer, source, passagesCovered(current))
    : true;
}

/** Null ends the job. False where someone else has taken it or asked for it anew. */
const reschedule = (
  { db }: Server,
  job: VectorJob,
  dueAt: number | null,
): Promise<boolean> =>
  atomically(db, async work => {
    if ((await work.get(vectorJobs, job.id))?.dueAt !== job.dueAt) {
      return false;
    }
    if (dueAt === null) {
      work.remove(vectorJobs, job.id);
    } else {
      work.put(vectorJobs, { ...job, dueAt });
    }
    return true;
  });

async function runJob(shift: Shift, job: VectorJob): Promise<void> {
  const leased = { ...job, dueAt: shift.now() + LEASE };
  if (await reschedule(shift, job, leased.dueAt)) {
    const isDone = await matchVectors(shift, job.id);
    await reschedule(shift, leased, isDone ? null : shift.now());
  }
}

/** One source at a time, which spares the sweep's memory and leaves the model server room for questions. */
export async function embedDueSources(server: Server): Promise<void> {
  const shift = { ...server, endsAt: server.now() + SHIFT };
  const due = vectorJobsByDueTime({}, { to: server.now() });
  for await (const jobs of readPages(server.db, due)) {
    for (const job of jobs) {
      await runJob(shift, job).catch(error =>
        logger.warn('A source could not be embedded.', {
          recordId: job.id,
          cause: String(error),
        }),
      );
      if (server.now() >= shift.endsAt) {
        return;
      }
    }
  }
}
