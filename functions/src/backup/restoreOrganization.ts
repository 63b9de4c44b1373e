import { sortBy, sumBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { organizations } from '@models/accounts/Organization';
import { uploads } from '@server/media/upload';
import { atomically } from '@server/pipeline/atomically';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import {
  getIdentityKind,
  identities,
  type Identity,
} from '@server/signIn/identities';
import { type Archive, openArchive } from './archiveReader';
import { getSecretFingerprint, type RecordEntry } from './manifest';
import { decodeRecords } from './recordJson';
import { ACTIVATING_COLLECTIONS, restoreEntry } from './restoreRecords';
import { restores } from './restores';
import { type HistoryReport, verifyHistories } from './verifyHistories';

export interface RestoreOptions {
  file: string;
  onProgress?(message: string): void;
}

export interface RestoreResult {
  orgId: string;
  readTime: string;
  documentCount: number;
  fileCount: number;
  histories: HistoryReport;
  /** If false, the mailbox's and the ERP's secrets cannot be decrypted. */
  hasSameSigningSecret: boolean;
  /** Sign-in methods that were not restored, because they or their users are no longer this organisation's. */
  skippedSignIns: { userId: string; kind: string }[];
}

/** Marks the organisation as being restored, and returns how many entries an earlier run completed. */
const beginRestore = (
  db: Firestore,
  { manifest: { orgId, readTime }, digest }: Archive,
): Promise<number> =>
  atomically(db, async work => {
    const [unfinished, organization] = await Promise.all([
      work.get(restores, orgId),
      work.get(organizations, orgId),
    ]);
    if (unfinished?.archiveDigest === digest) {
      return unfinished.completedEntryCount;
    }
    if (unfinished) {
      throw new Error(
        `Organisation ${orgId} is partly restored from the backup of ${unfinished.readTime}. Run that restore again.`,
      );
    }
    if (organization) {
      throw new Error(
        `Organisation ${orgId} (${organization.name}) exists already. A restore never replaces one.`,
      );
    }
    work.put(restores, {
      id: orgId,
      archiveDigest: digest,
      readTime,
      completedEntryCount: 0,
    });
    return 0;
  });

const markEntryCompleted = (
  db: Firestore,
  orgId: string,
  entryIndex: number,
): Promise<void> =>
  atomically(db, async work => {
    const restore = await work.get(restores, orgId);
    if (restore?.completedEntryCount !== entryIndex) {
      throw new Error(`Another process is restoring organisation ${orgId}.`);
    }
    work.put(restores, { ...restore, completedEntryCount: entryIndex + 1 });
  });

async function restoreEntries(
  server: Server,
  archive: Archive,
  onProgress: RestoreOptions['onProgress'],
): Promise<void> {
  const { orgId, recordEntries } = archive.manifest;
  const entries = sortBy(recordEntries, [
    ({ collection }) => ACTIVATING_COLLECTIONS.indexOf(collection),
  ]);
  const completedEntryCount = await beginRestore(server.db, archive);
  const writer = server.db.bulkWriter();
  try {
    for (const [index, entry] of entries.entries()) {
      if (index >= completedEntryCount) {
        onProgress?.(
          `Restoring ${entry.collection} (${index + 1} of ${entries.length})…`,
        );
        await restoreEntry({ server, archive, writer }, entry);
        await markEntryCompleted(server.db, orgId, index);
      }
    }
  } finally {
    await writer.close();
  }
}

const listEntries = ({ manifest }: Archive, name: string): RecordEntry[] =>
  manifest.recordEntries.filter(({ collection }) => collection === name);

async function listSkippedSignIns(
  db: Firestore,
  archive: Archive,
): Promise<RestoreResult['skippedSignIns']> {
  const skipped: Identity[] = [];
  for (const { path } of listEntries(archive, identities.name)) {
    const expected = decodeRecords(await archive.readEntry(path)) as Identity[];
    const work = new UnitOfWork(db);
    await Promise.all(expected.map(({ id }) => work.get(identities, id)));
    skipped.push(
      ...expected.filter(
        ({ id, userId }) => work.current(identities, id)?.userId !== userId,
      ),
    );
  }
  return skipped.map(identity => ({
    userId: identity.userId,
    kind: getIdentityKind(identity),
  }));
}

/**
 * Restores a backup into a database that lacks its organisation. Nothing is written before all
 * of `file` has been checked. After an interruption, the same call continues.
 */
export async function restoreOrganization(
  server: Server,
  { file, onProgress }: RestoreOptions,
): Promise<RestoreResult> {
  onProgress?.('Checking the backup…');
  const archive = await openArchive(file);
  try {
    const { orgId, readTime, recordEntries, signingSecretFingerprint } =
      archive.manifest;
    await restoreEntries(server, archive, onProgress);
    onProgress?.('Verifying histories…');
    const result: RestoreResult = {
      orgId,
      readTime,
      documentCount: sumBy(recordEntries, ({ count }) => count),
      fileCount: sumBy(
        listEntries(archive, uploads.name),
        ({ count }) => count,
      ),
      histories: await verifyHistories(server, orgId),
      hasSameSigningSecret:
        signingSecretFingerprint === getSecretFingerprint(server),
      skippedSignIns: await listSkippedSignIns(server.db, archive),
    };
    await atomically(server.db, async work => work.remove(restores, orgId));
    return result;
  } finally {
    archive.close();
  }
}
