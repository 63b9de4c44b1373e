import { createHash } from 'node:crypto';
import type { Member } from '@models/accounts/User';
import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import { DAY } from '@models/common/Time';
import {
  checkFileSize,
  partCount,
  type StoredFile,
} from '@models/media/StoredFile';

/** A file on the server; its id is the key. It belongs to its uploader until a record holds it. */
export interface Upload extends Omit<StoredFile, 'key'> {
  id: string;
  orgId: string;
  uploaderId: string;
  /** Where its bytes are. It is chosen when the upload begins. */
  store: 'firestore' | 's3';
  /** SHA-256 of each part received, by part number. */
  partDigests: Record<string, string>;
  holder: { collection: string; id: string } | null;
  /** Set on a file that the server made for a user to download, such as an export. */
  isGenerated?: boolean;
  /** Nobody can read or attach it any more; only its bytes are left to delete. */
  discarded: boolean;
  /** When the sweep deletes it; null while a record holds it. */
  purgeAt: number | null;
}

export const uploads = defineCollection<Upload>('uploads', {
  unindexed: ['partDigests', 'name'],
});

export const uploadsByPurgeTime = defineQuery(uploads, {
  where: [],
  orderBy: 'purgeAt',
});

const UNATTACHED_LIFE = 7 * DAY;

export function newUpload(
  uploader: Member,
  { key, ...file }: StoredFile,
  store: Upload['store'],
  now: number,
): Upload {
  checkFileSize(file);
  return {
    ...file,
    id: key,
    orgId: uploader.orgId,
    uploaderId: uploader.id,
    store,
    partDigests: {},
    holder: null,
    discarded: false,
    purgeAt: now + UNATTACHED_LIFE,
  };
}

export const partNumbers = ({ size }: Upload): number[] => [
  ...Array(partCount(size)).keys(),
];

export const missingParts = (upload: Upload): number[] =>
  partNumbers(upload).filter(part => !upload.partDigests[part]);

export const hashBytes = (bytes: Uint8Array): string =>
  createHash('sha256').update(bytes).digest('hex');

/** SHA-256 of the parts' hexadecimal digests, in order. */
export const fingerprintOf = (upload: Upload): string =>
  createHash('sha256')
    .update(
      partNumbers(upload)
        .map(part => upload.partDigests[part])
        .join(''),
    )
    .digest('hex');
