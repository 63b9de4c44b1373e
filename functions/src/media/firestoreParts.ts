import { createHash } from 'node:crypto';
import {
  type DocumentReference,
  FieldPath,
  type Firestore,
  GrpcStatus,
} from 'firebase-admin/firestore';
import { pMapIterable } from 'p-map';
import { defineCollection } from '@models/common/Collection';
import { partBounds } from '@models/media/StoredFile';
import { partNumbers, type Upload, uploads } from './upload';

interface UploadPart {
  id: string;
  bytes: Buffer;
}

export const uploadParts = defineCollection<UploadPart>('uploadParts', {
  unindexed: ['bytes'],
});

const partRef = (db: Firestore, key: string, part: number): DocumentReference =>
  db.doc(`${uploadParts.name}/${key}_${part}`);

/** A part is only ever created, so a finished upload cannot change. */
export async function writePart(
  db: Firestore,
  key: string,
  part: number,
  bytes: Uint8Array,
): Promise<void> {
  const ref = partRef(db, key, part);
  const digest = createHash('sha256').update(bytes).digest('hex');
  await db
    .batch()
    .create(ref, { id: ref.id, bytes })
    .update(
      db.doc(`${uploads.name}/${key}`),
      new FieldPath('partDigests', String(part)),
      digest,
    )
    .commit()
    .catch((error: { code?: unknown }) => {
      if (error.code !== GrpcStatus.ALREADY_EXISTS) {
        throw error;
      }
    });
}

/** The bytes from `start` up to but not including `end`, with only a few parts in memory at once. */
export function readBytes(
  db: Firestore,
  upload: Upload,
  start = 0,
  end = upload.size,
): AsyncIterable<Buffer> {
  const touched = partNumbers(upload)
    .map(part => ({ part, ...partBounds(upload.size, part) }))
    .filter(bounds => bounds.end > start && bounds.start < end);
  return pMapIterable(
    touched,
    async bounds => {
      const { bytes } = (
        await partRef(db, upload.id, bounds.part).get()
      ).data() as UploadPart;
      return bytes.subarray(
        Math.max(0, start - bounds.start),
        end - bounds.start,
      );
    },
    { concurrency: 2 },
  );
}

/** One at a time: a commit's size limit counts the documents that it deletes. */
export async function deleteParts(
  db: Firestore,
  upload: Upload,
): Promise<void> {
  for (const part of partNumbers(upload)) {
    await partRef(db, upload.id, part).delete();
  }
}
