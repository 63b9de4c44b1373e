import { pMapIterable } from 'p-map';
import { Refusal } from '@models/common/Refusal';
import { partBounds } from '@models/media/StoredFile';
import type { Server } from '@server/server';
import { createFirestorePartStore } from './firestoreParts';
import type { PartStore } from './partStore';
import { createS3PartStore } from './s3Parts';
import { partNumbers, type Upload } from './upload';

type Stores = Pick<Server, 'db' | 's3Bucket'>;

/** The store for an upload that begins now. */
export const selectStore = ({ s3Bucket }: Stores): Upload['store'] =>
  s3Bucket ? 's3' : 'firestore';

/** The store that the upload began in. Refuses if the host has since removed its settings. */
export function requirePartStore(
  { db, s3Bucket }: Stores,
  { store }: Upload,
): PartStore {
  if (store === 'firestore') {
    return createFirestorePartStore(db);
  }
  if (!s3Bucket) {
    throw new Refusal('fileStoreNotConfigured');
  }
  return createS3PartStore(db, s3Bucket);
}

/** The bytes from `start` up to but not including `end`, with only a few parts in memory at once. */
export function readBytes(
  server: Stores,
  upload: Upload,
  start = 0,
  end = upload.size,
): AsyncIterable<Buffer> {
  const partStore = requirePartStore(server, upload);
  const overlappingParts = partNumbers(upload)
    .map(part => ({ part, ...partBounds(upload.size, part) }))
    .filter(bounds => bounds.end > start && bounds.start < end);
  return pMapIterable(
    overlappingParts,
    bounds =>
      partStore.readPart(
        upload,
        bounds.part,
        Math.max(start, bounds.start) - bounds.start,
        Math.min(end, bounds.end) - bounds.start,
      ),
    { concurrency: 2 },
  );
}
