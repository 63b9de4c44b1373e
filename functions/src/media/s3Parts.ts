import type { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { Refusal } from '@models/common/Refusal';
import { atomically } from '@server/pipeline/atomically';
import type { PartStore } from './partStore';
import type { S3Bucket } from './s3Bucket';
import { hashBytes, type Upload, uploads } from './upload';

export const getObjectPrefix = ({ orgId, id }: Upload): string =>
  `uploads/${orgId}/${id}/`;

/** Returns the digest that the part has afterwards, or null if the upload has been discarded. */
const recordDigest = (
  db: Firestore,
  key: string,
  part: number,
  digest: string,
): Promise<string | null> =>
  atomically(db, async work => {
    const upload = await work.get(uploads, key);
    if (!upload || upload.discarded) {
      return null;
    }
    const recordedDigest = upload.partDigests[part];
    if (recordedDigest) {
      return recordedDigest;
    }
    const partDigests = { ...upload.partDigests, [part]: digest };
    work.put(uploads, { ...upload, partDigests });
    return digest;
  });

/**
 * One object per part, because S3's multipart uploads need parts of 5 MiB. An object's key holds
 * its digest, so no write replaces recorded bytes, even on a server without conditional writes.
 */
export function createS3PartStore(db: Firestore, bucket: S3Bucket): PartStore {
  const getObjectKey = (
    upload: Upload,
    part: number,
    digest = upload.partDigests[part],
  ): string => `${getObjectPrefix(upload)}${part}-${digest}`;

  return {
    async writePart(upload, part, bytes) {
      const digest = hashBytes(bytes);
      const objectKey = getObjectKey(upload, part, digest);
      await bucket.putObject(objectKey, bytes, digest);
      const recordedDigest = await recordDigest(db, upload.id, part, digest);
      if (recordedDigest !== digest) {
        await bucket.deleteObject(objectKey);
      }
      if (recordedDigest === null) {
        throw new Refusal('uploadUnavailable');
      }
    },

    readPart: (upload, part, start, end) =>
      bucket.getRange(getObjectKey(upload, part), start, end),

    // The listing includes objects whose worker died before it recorded their digest.
    async deleteParts(upload) {
      await pMap(
        await bucket.listKeys(getObjectPrefix(upload)),
        objectKey => bucket.deleteObject(objectKey),
        { concurrency: 4 },
      );
    },
  };
}
