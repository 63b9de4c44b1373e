import {
  type DocumentReference,
  FieldPath,
  type Firestore,
  GrpcStatus,
} from 'firebase-admin/firestore';
import { defineCollection } from '@models/common/Collection';
import type { PartStore } from './partStore';
import { hashBytes, partNumbers, type Upload, uploads } from './upload';

interface UploadPart {
  id: string;
  bytes: Buffer;
}

export const uploadParts = defineCollection<UploadPart>('uploadParts', {
  unindexed: ['bytes'],
});

/** One document per part. It is only ever created, so a finished upload cannot change. */
export function createFirestorePartStore(db: Firestore): PartStore {
  const getPartRef = ({ id }: Upload, part: number): DocumentReference =>
    db.doc(`${uploadParts.name}/${id}_${part}`);

  return {
    async writePart(upload, part, bytes) {
      const ref = getPartRef(upload, part);
      await db
        .batch()
        .create(ref, { id: ref.id, bytes })
        .update(
          db.doc(`${uploads.name}/${upload.id}`),
          new FieldPath('partDigests', String(part)),
          hashBytes(bytes),
        )
        .commit()
        .catch((error: { code?: unknown }) => {
          if (error.code !== GrpcStatus.ALREADY_EXISTS) {
            throw error;
          }
        });
    },

    async readPart(upload, part, start, end) {
      const snapshot = await getPartRef(upload, part).get();
      if (!snapshot.exists) {
        throw new Error(`Part ${part} of upload ${upload.id} does not exist.`);
      }
      return (snapshot.data() as UploadPart).bytes.subarray(start, end);
    },

    // One at a time: a commit's size limit counts the documents that it deletes.
    async deleteParts(upload) {
      for (const part of partNumbers(upload)) {
        await getPartRef(upload, part).delete();
      }
    },
  };
}
