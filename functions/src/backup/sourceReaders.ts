import { chunk } from 'es-toolkit';
import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import type { Collection, FieldOf, Stored } from '@models/common/Collection';
import {
  buildEqualityQuery,
  defineQuery,
  startingWith,
} from '@models/common/Query';
import { TICKET_RULES } from '@models/tickets/TicketEvents';
import { receiptId, receipts } from '@server/pipeline/receipts';
import { readPages } from '@server/pipeline/runQuery';

/** One organisation's records as they were at `readTime`, or as they are now if it is absent. */
export interface OrganizationScope {
  db: Firestore;
  orgId: string;
  readTime?: Timestamp;
}

/** A field of an earlier source's records. */
export type ParentField = [collection: Collection, field: string];

/** How to find an organisation's records in one collection. */
export interface BackupSource {
  collection: Collection;
  parentFields: ParentField[];
  /** `parentKeys` holds the values of `parentFields`. */
  readPages(
    scope: OrganizationScope,
    parentKeys: string[],
    pageSize: number,
  ): AsyncIterable<Stored[]>;
}

/** Firestore's limit for an `in` filter. */
const MAX_IN_VALUES = 30;

export const receiptsById = defineQuery(receipts, { where: [], orderBy: 'id' });

async function* readByIds(
  { db, readTime }: OrganizationScope,
  collection: Collection,
  ids: string[],
  pageSize: number,
): AsyncGenerator<Stored[]> {
  for (const pageIds of chunk(ids, pageSize)) {
    const refs = pageIds.map(id => db.collection(collection.name).doc(id));
    const snapshots = await db.runTransaction(
      transaction => transaction.getAll(...refs),
      { readOnly: true, readTime },
    );
    yield snapshots.flatMap(snapshot => (snapshot.data() as Stored) ?? []);
  }
}

export const selectByOrgId = (collection: Collection): BackupSource => ({
  collection,
  parentFields: [],
  readPages: ({ db, orgId, readTime }, _parentKeys, pageSize) =>
    readPages(
      db,
      buildEqualityQuery(collection, [['orgId', '==', orgId]], pageSize),
      readTime,
    ),
});

/** The one record whose id is the organisation's. */
export const selectSingleton = (collection: Collection): BackupSource => ({
  collection,
  parentFields: [],
  readPages: scope => readByIds(scope, collection, [scope.orgId], 1),
});

/** The records that have the id of a record in `parent`. */
export const selectByParentId = (
  collection: Collection,
  parent: Collection,
): BackupSource => ({
  collection,
  parentFields: [[parent, 'id']],
  readPages: (scope, ids, pageSize) =>
    readByIds(scope, collection, ids, pageSize),
});

/** The records whose `field` holds a value of one of `parentFields`. */
export const selectByReference = <T extends Stored>(
  collection: Collection<T>,
  field: FieldOf<T>,
  ...parentFields: ParentField[]
): BackupSource => ({
  collection,
  parentFields,
  async *readPages({ db, readTime }, parentKeys, pageSize) {
    for (const keys of chunk(parentKeys, MAX_IN_VALUES)) {
      const query = buildEqualityQuery(
        collection,
        [[field, 'in', keys]],
        pageSize,
      );
      yield* readPages(db, query, readTime);
    }
  },
});

/** The receipts of `senders`, and of the mails that the organisation has imported. */
export const selectReceipts = (...senders: Collection[]): BackupSource => ({
  collection: receipts,
  parentFields: senders.map(sender => [sender, 'id']),
  async *readPages({ db, orgId, readTime }, senderIds, pageSize) {
    const prefixes = [
      ...senderIds.map(senderId => receiptId(senderId, '')),
      receiptId(TICKET_RULES.mailbox, `${orgId}-`),
    ];
    for (const prefix of prefixes) {
      const query = receiptsById({}, startingWith(prefix));
      yield* readPages(db, { ...query, pageSize }, readTime);
    }
  },
});
