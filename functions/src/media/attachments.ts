import { randomUUID } from 'node:crypto';
import type { Member } from '@models/accounts/User';
import type { Collection } from '@models/common/Collection';
import { Refusal } from '@models/common/Refusal';
import { partBounds, type StoredFile } from '@models/media/StoredFile';
import { atomically } from '@server/pipeline/atomically';
import type { Attempt, Context } from '@server/pipeline/context';
import type { Server } from '@server/server';
import { deleteParts, writePart } from './firestoreParts';
import {
  fingerprintOf,
  missingParts,
  newUpload,
  partNumbers,
  uploads,
} from './upload';

/** Hands the caller's own finished upload to a record, whose readers may then open it. */
export async function attachUpload(
  { work, caller }: Context,
  key: string,
  collection: Collection,
  id: string,
): Promise<{ file: StoredFile; fingerprint: string }> {
  const upload = await work.get(uploads, key);
  if (
    upload?.uploaderId !== caller.id ||
    upload.holder ||
    upload.discarded ||
    missingParts(upload).length > 0
  ) {
    throw new Refusal('uploadUnavailable');
  }
  work.put(uploads, {
    ...upload,
    holder: { collection: collection.name, id },
    purgeAt: null,
  });
  const { name, contentType, size } = upload;
  return {
    file: { key, name, contentType, size },
    fingerprint: fingerprintOf(upload),
  };
}

/** Releases uploads to the caller, for `attachUpload` in this commit. `keys` must not come from a client. */
export async function reassignUploads(
  { work, caller }: Context,
  keys: string[],
): Promise<void> {
  const stored = await Promise.all(keys.map(key => work.get(uploads, key)));
  for (const upload of stored.filter(record => record !== null)) {
    work.put(uploads, { ...upload, uploaderId: caller.id, holder: null });
  }
}

/** Ends all access to a file with this commit. The sweep deletes its bytes. */
export async function discardUpload(
  { work, now }: Pick<Attempt, 'work' | 'now'>,
  key: string,
): Promise<void> {
  const upload = await work.get(uploads, key);
  if (upload) {
    work.put(uploads, { ...upload, name: '', discarded: true, purgeAt: now });
  }
}

export async function purgeUpload(
  { db, now }: Server,
  key: string,
): Promise<void> {
  const upload = await atomically(db, async work => {
    const found = await work.get(uploads, key);
    if (!found || found.purgeAt === null || found.purgeAt > now()) {
      return null;
    }
    await discardUpload({ work, now: now() }, key);
    return found;
  });
  if (upload) {
    await deleteParts(db, upload);
    await atomically(db, async work => work.remove(uploads, key));
  }
}

/** Stores a file that the server made, as though this member had uploaded it. Gives its key. */
export async function storeFile(
  { db, now }: Server,
  owner: Member,
  { bytes, ...file }: { name: string; contentType: string; bytes: Uint8Array },
): Promise<string> {
  const upload = newUpload(
    owner,
    { ...file, key: randomUUID(), size: bytes.length },
    now(),
  );
  await atomically(db, async work => work.put(uploads, upload));
  for (const part of partNumbers(upload)) {
    const { start, end } = partBounds(upload.size, part);
    await writePart(db, upload.id, part, bytes.subarray(start, end));
  }
  return upload.id;
}
