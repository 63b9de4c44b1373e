import { compact, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { defineCollection, type Stored } from '@models/common/Collection';
import { UnitOfWork } from '@server/pipeline/unitOfWork';

/** An unfinished restore, under the organisation's id. */
export interface Restore {
  id: string;
  archiveDigest: string;
  /** Of the backup, for error messages. */
  readTime: string;
  completedEntryCount: number;
}

export const restores = defineCollection<Restore>('restores');

/** A timer must not act on a record whose related records have not been restored yet. */
export async function omitRecordsBeingRestored<T extends Stored>(
  db: Firestore,
  records: (T & { orgId?: string })[],
): Promise<T[]> {
  const work = new UnitOfWork(db);
  const orgIds = uniq(compact(records.map(({ orgId }) => orgId)));
  await Promise.all(orgIds.map(orgId => work.get(restores, orgId)));
  return records.filter(
    ({ orgId }) => !orgId || !work.current(restores, orgId),
  );
}
