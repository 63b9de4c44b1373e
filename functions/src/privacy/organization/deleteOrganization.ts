// Deletes children before their parents, so whatever a crash leaves behind can still be found.
import { sortBy, uniq } from 'es-toolkit';
import { organizations } from '@models/accounts/Organization';
import { users } from '@models/accounts/User';
import { apiKeys } from '@models/api/ApiKey';
import type { Collection, Stored } from '@models/common/Collection';
import { MINUTE } from '@models/common/Time';
import { mailboxes } from '@models/mail/Mailbox';
import { BACKUP_SOURCES, getPageSize } from '@server/backup/backupSources';
import type { BackupSource } from '@server/backup/sourceReaders';
import { pendingEffects } from '@server/effects/effect';
import { discardUpload } from '@server/media/attachments';
import { type Upload, uploads } from '@server/media/upload';
import { atomically } from '@server/pipeline/atomically';
import type { Attempt } from '@server/pipeline/context';
import { deleteAuthUsers, eraseAccount } from '@server/privacy/erasure/account';
import { SCAN_PAGE_SIZE } from '@server/privacy/scan';
import type { Server } from '@server/server';

/** Below the sweep's timeout. */
const TIME_SLICE_MS = 3 * MINUTE;
const LEASE_MS = TIME_SLICE_MS + MINUTE;

/** Deleted first, because they give access or cause further writes. */
const FIRST_COLLECTIONS: Collection[] = [
  users,
  apiKeys,
  mailboxes,
  pendingEffects,
];

const ROOT_SOURCES = sortBy(
  BACKUP_SOURCES.filter(
    ({ collection, parentFields }) =>
      parentFields.length === 0 && collection !== organizations,
  ),
  [({ collection }) => !FIRST_COLLECTIONS.includes(collection)],
);

interface Deletion {
  server: Server;
  orgId: string;
  deadline: number;
}

const isPastDeadline = ({ server, deadline }: Deletion): boolean =>
  server.now() >= deadline;

async function deleteRecord(
  attempt: Attempt,
  collection: Collection,
  id: string,
): Promise<void> {
  if (collection === uploads) {
    return discardUpload(attempt, id);
  }
  const user = collection === users && (await attempt.work.get(users, id));
  return user
    ? eraseAccount(attempt, user)
    : attempt.work.remove(collection, id);
}

async function deletePage(
  server: Server,
  collection: Collection,
  page: Stored[],
): Promise<void> {
  if (collection === users) {
    await deleteAuthUsers(
      server,
      page.map(({ id }) => id),
    );
  }
  await atomically(server.db, work =>
    Promise.all(
      page.map(({ id }) =>
        deleteRecord({ server, work, now: server.now() }, collection, id),
      ),
    ),
  );
}

async function deleteChildren(
  deletion: Deletion,
  collection: Collection,
  parents: Stored[],
): Promise<void> {
  for (const source of BACKUP_SOURCES) {
    const parentKeys = source.parentFields
      .filter(([parent]) => parent === collection)
      .flatMap(([, field]) =>
        parents.map(parent => parent[field as keyof Stored]),
      );
    if (parentKeys.length > 0) {
      await deleteSource(deletion, source, uniq(parentKeys));
    }
  }
}

/** Returns how many records it found. It stops at the deadline. */
async function deleteSource(
  deletion: Deletion,
  source: BackupSource,
  parentKeys: string[],
): Promise<number> {
  const { server, orgId } = deletion;
  const { collection } = source;
  const pageSize = Math.min(getPageSize(collection), SCAN_PAGE_SIZE);
  let recordCount = 0;
  for await (const records of source.readPages(
    { db: server.db, orgId },
    parentKeys,
    pageSize,
  )) {
    // The media sweep deletes a discarded upload together with its bytes.
    const page = records.filter(
      record => collection !== uploads || !(record as Upload).discarded,
    );
    recordCount += page.length;
    await deleteChildren(deletion, collection, page);
    if (isPastDeadline(deletion)) {
      break;
    }
    await deletePage(server, collection, page);
  }
  return recordCount;
}

/** False if the deletion was cancelled, or another sweep is running it. */
const acquireLease = (server: Server, orgId: string): Promise<boolean> =>
  atomically(server.db, async work => {
    const organization = await work.get(organizations, orgId);
    if (
      !organization?.deletionResumeAt ||
      organization.deletionResumeAt > server.now()
    ) {
      return false;
    }
    work.put(organizations, {
      ...organization,
      deletionResumeAt: server.now() + LEASE_MS,
    });
    return true;
  });

/** Runs one time slice. Running jobs may still write, so the organisation's own record goes after a pass that finds nothing. */
export async function deleteOrganization(
  server: Server,
  orgId: string,
): Promise<void> {
  if (!(await acquireLease(server, orgId))) {
    return;
  }
  const deletion = { server, orgId, deadline: server.now() + TIME_SLICE_MS };
  let recordCount: number;
  do {
    recordCount = 0;
    for (const source of ROOT_SOURCES) {
      recordCount += await deleteSource(deletion, source, []);
      if (isPastDeadline(deletion)) {
        return;
      }
    }
  } while (recordCount > 0);
  await atomically(server.db, async work => work.remove(organizations, orgId));
}
