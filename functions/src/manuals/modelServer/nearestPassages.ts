import { sumBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import pMap from 'p-map';
import { MINUTE } from '@models/common/Time';
import { sourceRefOf } from '@models/manuals/Source';
import type { Source } from '@server/manuals/engine';
import { atomically } from '@server/pipeline/atomically';
import type { Lead } from './leads';
import type { ModelServer } from './modelServer';
import {
  passagesCovered,
  readParts,
  requestVectors,
  vectorJobs,
  type VectorPart,
} from './vectorRecords';

const CACHED_BYTES = 200 * 2 ** 20;

interface Wanted {
  db: Firestore;
  source: Source;
  model: string;
}

const opened = new LRUCache<string, VectorPart[], Wanted>({
  maxSize: CACHED_BYTES,
  sizeCalculation: (parts, key) =>
    key.length + sumBy(parts, ({ bytes }) => bytes.length),
  ignoreFetchAbort: true,
  async fetchMethod(_key, _stale, { options, context: { db, source, model } }) {
    const { recordId } = sourceRefOf(source.id);
    const parts = (await readParts(db, recordId)).filter(
      part => part.sourceId === source.id && part.model === model,
    );
    if (passagesCovered(parts) < source.segment.passageCount) {
      options.ttl = MINUTE;
      // It may have been published before this model was entered.
      await atomically(db, async work => {
        if (!(await work.get(vectorJobs, recordId))) {
          requestVectors(work, recordId);
        }
      });
    }
    return parts;
  },
});

/** The cosine, but for the query's length, which is the same for all. */
function likeness(query: number[], vectors: Int8Array, start: number): number {
  let product = 0;
  let squares = 0;
  for (let at = 0; at < query.length; at++) {
    const value = vectors[start + at] ?? 0;
    product += value * (query[at] ?? 0);
    squares += value * value;
  }
  return product / Math.sqrt(squares || 1);
}

function scored(
  query: number[],
  { sourceId, firstPassage, passageCount, bytes }: VectorPart,
): (Lead & { score: number })[] {
  if (bytes.length !== passageCount * query.length) {
    throw new Error('The embedding model has changed under the same name.');
  }
  const vectors = new Int8Array(bytes.buffer, bytes.byteOffset, bytes.length);
  return Array.from({ length: passageCount }, (_, at) => ({
    sourceId,
    passageNumber: firstPassage + at,
    score: likeness(query, vectors, at * query.length),
  }));
}

/** The passages closest in meaning, of those embedded so far. Only the question is embedded here. */
export async function nearestPassages(
  db: Firestore,
  modelServer: ModelServer,
  { question, sources }: { question: string; sources: Source[] },
  { most, signal }: { most: number; signal: AbortSignal },
): Promise<Lead[]> {
  const model = modelServer.embeddingModel;
  const partsOf = (source: Source): Promise<VectorPart[]> =>
    opened.forceFetch(`${source.id} ${model}`, {
      context: { db, source, model },
    });
  const parts = (
    await pMap(sources, partsOf, { concurrency: 32, signal })
  ).flat();
  if (parts.length === 0) {
    return [];
  }
  const [query = []] = await modelServer.embed([question], signal);
  return parts
    .flatMap(part => scored(query, part))
    .sort((a, b) => b.score - a.score)
    .slice(0, most);
}
