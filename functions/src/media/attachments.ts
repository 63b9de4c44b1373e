import { randomUUID } from 'node:crypto';
import type { Member } from '@models/accounts/User';
import type { Collection } from '@models/common/Collection';
import { Refusal } from '@models/common/Refusal';
import { MINUTE } from '@models/common/Time';
import { partBounds, type StoredFile } from '@models/media/StoredFile';
import { atomically } from '@server/pipeline/atomically';
import type { Attempt, Context } from '@server/pipeline/context';
import type { Server } from '@server/server';
import { requirePartStore, selectStore } from './fileBytes';
import {
  fingerprintOf,
  missingParts,
  newUpload,
  partNumbers,
  type Upload,
  uploads,
} from './upload';

export const PURGE_RETRY_MS = 15 * MINUTE;

/** Refuses unless the caller has finished this upload and no record holds it. */
export async function loadOwnUpload(
  { work, caller }: Context,
  key: string,
): Promise<Upload> {
  const upload = await work.get(uploads, key);
  if (
    upload?.uploaderId !== caller.id ||
    upload.holder ||
    upload.discarded ||
    missingParts(upload).length > 0
  ) {
    throw new Refusal('uploadUnavailable');
  }
  return upload;
}

/** Hands the caller's own finished upload to a record, whose readers may then open it. */
export async function attachUpload(
  context: Context,
  key: string,
  collection: Collection,
  id: string,
): Promise<{ file: StoredFile; fingerprint: string }> {
  const upload = await loadOwnUpload(context, key);
  context.work.put(uploads, {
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

/** Deletes a due upload. Its record goes last, so that a failed deletion of its bytes is retried. */
export async function purgeUpload(server: Server, key: string): Promise<void> {
  const { db, now } = server;
  const upload = await atomically(db, async work => {
    const found = await work.get(uploads, key);
    if (!found || found.purgeAt === null || found.purgeAt > now()) {
      return null;
    }
    await discardUpload({ work, now: now() }, key);
    return found;
  });
  if (!upload) {
    return;
  }
  try {
    await requirePartStore(server, upload).deleteParts(upload);
  } catch (error) {
    await atomically(db, work =>
      discardUpload({ work, now: now() + PURGE_RETRY_MS }, key),
    );
    throw error;
  }
  await atomically(db, async work => work.remove(uploads, key));
}

/** Stores a file that the server made, as though this member had uploaded it. Gives its key. */
export async function storeFile(
  server: Server,
  owner: Member,
  { bytes, ...file }: { name: string; contentType: string; bytes: Uint8Array },
): Promise<string> {
  const upload = newUpload(
    owner,
    { ...file, key: randomUUID(), size: bytes.length },
    selectStore(server),
    server.now(),
  );
  const isGenerated = owner.role !== 'system';
  await atomically(server.db, async work =>
    work.put(uploads, { ...upload, isGenerated }),
  );
  const partStore = requirePartStore(server, upload);
  for (const part of partNumbers(upload)) {
    const { start, end } = partBounds(upload.size, part);
    await partStore.writePart(upload, part, bytes.subarray(start, end));
  }
  return upload.id;
}
