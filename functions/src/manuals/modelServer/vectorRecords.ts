import type { Firestore } from 'firebase-admin/firestore';
import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import { readPages } from '@server/pipeline/runQuery';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';

/** The embeddings of consecutive passages of one source, at one signed byte for each dimension. */
export interface VectorPart {
  id: string;
  orgId: string;
  recordId: string;
  sourceId: string;
  model: string;
  firstPassage: number;
  passageCount: number;
  bytes: Uint8Array;
}

/** A document or article, by its id, whose vectors may not match what is published. */
export interface VectorJob {
  id: string;
  dueAt: number;
}

export const vectorParts = defineCollection<VectorPart>('vectorParts', {
  unindexed: ['bytes'],
});

export const vectorJobs = defineCollection<VectorJob>('vectorJobs');

export const partsOfRecord = defineQuery(vectorParts, { where: ['recordId'] });

export const vectorJobsByDueTime = defineQuery(vectorJobs, {
  where: [],
  orderBy: 'dueAt',
});

export function requestVectors(work: UnitOfWork, recordId: string): void {
  work.merge(vectorJobs, recordId, { dueAt: 0 });
}

export async function readParts(
  db: Firestore,
  recordId: string,
): Promise<VectorPart[]> {
  const parts: VectorPart[] = [];
  for await (const page of readPages(db, partsOfRecord({ recordId }))) {
    parts.push(...page);
  }
  return parts;
}

/** Parts are written in order, so this many passages from the start have a vector. */
export const passagesCovered = (parts: VectorPart[]): number =>
  Math.max(0, ...parts.map(part => part.firstPassage + part.passageCount));

/** Only its direction counts, so each vector is scaled to fill a byte. */
export function quantized(vector: number[]): Uint8Array {
  const scale = 127 / (Math.max(...vector.map(Math.abs)) || 1);
  return new Uint8Array(
    Int8Array.from(vector, value => Math.round(value * scale)).buffer,
  );
}
