import {
  type BulkWriter,
  type Firestore,
  GrpcStatus,
} from 'firebase-admin/firestore';
import pMap from 'p-map';
import { users } from '@models/accounts/User';
import type { Stored } from '@models/common/Collection';
import { reasonOf } from '@models/common/Refusal';
import { PART_BYTES } from '@models/media/StoredFile';
import { apiKeyHashes } from '@server/api/tokens';
import { renamedParts } from '@server/catalogues/renamedParts';
import { pendingEffects } from '@server/effects/effect';
import { mailboxSecrets } from '@server/mail/mailbox/mailboxStore';
import { indexJobs } from '@server/manuals/library/indexing/jobs';
import { vectorJobs } from '@server/manuals/modelServer/vectorRecords';
import { requirePartStore, selectStore } from '@server/media/fileBytes';
import { type Upload, uploads } from '@server/media/upload';
import { atomically } from '@server/pipeline/atomically';
import { erasureJobs } from '@server/privacy/erasure/erasureJobs';
import { pendingReportRows } from '@server/reports/pendingRows';
import type { Server } from '@server/server';
import {
  identities,
  type Identity,
  releaseIdentity,
} from '@server/signIn/identities';
import type { Archive } from './archiveReader';
import { listFileSegments, type RecordEntry } from './manifest';
import { decodeRecords } from './recordJson';

export interface RestoreContext {
  server: Server;
  archive: Archive;
  /** Shared by all entries, because it raises its write rate gradually, as Firestore requires. */
  writer: BulkWriter;
}

/** These let people, programs and workers change the organisation, so they are written last, in this order. */
export const ACTIVATING_COLLECTIONS = [
  users,
  identities,
  apiKeyHashes,
  mailboxSecrets,
  pendingReportRows,
  renamedParts,
  indexJobs,
  vectorJobs,
  erasureJobs,
  pendingEffects,
].map(({ name }) => name);

async function writeRecords(
  { server: { db }, writer }: RestoreContext,
  collectionName: string,
  records: Stored[],
): Promise<void> {
  // An existing user may have been erased since the backup, or have joined another organisation.
  const keepsExisting = ACTIVATING_COLLECTIONS.includes(collectionName);
  const writes = records.map(record => {
    const ref = db.collection(collectionName).doc(record.id);
    return (
      keepsExisting ? writer.create(ref, record) : writer.set(ref, record)
    ).catch((error: { code?: unknown }) => {
      if (error.code !== GrpcStatus.ALREADY_EXISTS) {
        throw error;
      }
    });
  });
  await Promise.all([...writes, writer.flush()]);
}

/** Files go to the target's own store, whichever one held them. */
async function restoreUploads(
  context: RestoreContext,
  records: Upload[],
): Promise<void> {
  const { server, archive } = context;
  const store = selectStore(server);
  const restored = records.map(upload => ({ ...upload, store }));
  await writeRecords(context, uploads.name, restored);

  async function restoreBytes(upload: Upload): Promise<void> {
    const partStore = requirePartStore(server, upload);
    for (const { path, parts } of listFileSegments(upload)) {
      const segment = await archive.readEntry(path);
      for (const [index, part] of parts.entries()) {
        const start = index * PART_BYTES;
        const bytes = segment.subarray(start, start + PART_BYTES);
        await partStore.writePart(upload, part, bytes);
      }
    }
  }
  await pMap(restored, restoreBytes, { concurrency: 4 });
}

/** Takes the identity over from an empty account, but never from a member of another organisation. */
async function restoreIdentity(
  db: Firestore,
  orgId: string,
  identity: Identity,
): Promise<void> {
  await atomically(db, async work => {
    const [user, existing] = await Promise.all([
      work.get(users, identity.userId),
      work.get(identities, identity.id),
    ]);
    if (user?.orgId !== orgId || existing?.userId === identity.userId) {
      return;
    }
    if (existing) {
      await releaseIdentity(work, existing);
    }
    work.put(identities, identity);
  }).catch(error => {
    if (reasonOf(error).code !== 'signInOfOtherAccount') {
      throw error;
    }
  });
}

/** Idempotent, so an interrupted entry can be restored again. */
export async function restoreEntry(
  context: RestoreContext,
  { path, collection }: RecordEntry,
): Promise<void> {
  const { server, archive } = context;
  const records = decodeRecords(await archive.readEntry(path));
  if (collection === uploads.name) {
    await restoreUploads(context, records as Upload[]);
  } else if (collection === identities.name) {
    await pMap(
      records as Identity[],
      identity => restoreIdentity(server.db, archive.manifest.orgId, identity),
      { concurrency: 16 },
    );
  } else {
    await writeRecords(context, collection, records);
  }
}
