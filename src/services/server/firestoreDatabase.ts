import { retry } from 'es-toolkit';
import {
  collection,
  disableNetwork,
  doc,
  documentId,
  type DocumentSnapshot,
  enableNetwork,
  endAt,
  type Firestore,
  type FirestoreError,
  getCountFromServer,
  limit,
  onSnapshot,
  orderBy,
  query as constrain,
  type Query as FirestoreQuery,
  type SnapshotMetadata,
  startAfter,
  where,
  writeBatch,
} from 'firebase/firestore';
import type { Stored } from '@models/common/Collection';
import { COUNT_LIMIT, type Query } from '@models/common/Query';
import { SECOND } from '@models/common/Time';
import type { Database, Observer, Snapshot } from './backend';

// Without this, the SDK is silent when the server merely confirms what it had.
const WITH_CONNECTION_CHANGES = { includeMetadataChanges: true };

function toFirestore(db: Firestore, query: Query): FirestoreQuery {
  return constrain(
    collection(db, query.collection),
    ...query.filters.map(([field, operator, value]) =>
      where(field, operator, value),
    ),
    ...(query.orderBy ? [orderBy(query.orderBy, query.direction)] : []),
    orderBy(documentId(), query.direction),
  );
}

/** Drops what the SDK replays from its cache, which outlives sessions and keeps denied and deleted documents. */
const toSnapshot = (
  documents: DocumentSnapshot[],
  { fromCache }: SnapshotMetadata,
): Snapshot => ({
  records: documents
    .filter(({ metadata }) => !fromCache || metadata.hasPendingWrites)
    .map(document => document.data() as Stored),
  confirmed: !fromCache,
});

const reportTo =
  (observer: Observer) =>
  ({ code }: FirestoreError): void =>
    observer.fail(code === 'permission-denied' ? 'denied' : 'failed');

export function firestoreDatabase(db: Firestore): Database {
  return {
    listenToRecord: (name, id, observer) =>
      onSnapshot(
        // An id from a link may hold anything; a slash would change the path.
        doc(db, name, encodeURIComponent(id)),
        WITH_CONNECTION_CHANGES,
        snapshot =>
          observer.next(
            toSnapshot(snapshot.exists() ? [snapshot] : [], snapshot.metadata),
          ),
        reportTo(observer),
      ),

    listenToList: (query, { after, through }, observer) =>
      onSnapshot(
        constrain(
          toFirestore(db, query),
          ...(after ? [startAfter(...after)] : []),
          through ? endAt(...through) : limit(query.pageSize),
        ),
        WITH_CONNECTION_CHANGES,
        ({ docs, metadata }) => observer.next(toSnapshot(docs, metadata)),
        reportTo(observer),
      ),

    async count(query) {
      const limited = constrain(toFirestore(db, query), limit(COUNT_LIMIT));
      // The SDK reconnects listeners by itself, but sends a count only once.
      const snapshot = await retry(() => getCountFromServer(limited), {
        retries: 2,
        delay: SECOND,
        shouldRetry: error =>
          (error as FirestoreError).code !== 'permission-denied',
      });
      return snapshot.data().count;
    },

    writeOwn(writes) {
      const batch = writeBatch(db);
      for (const { collection: name, id, fields } of writes) {
        if (!fields) {
          batch.delete(doc(db, name, id));
        } else if ('id' in fields) {
          batch.set(doc(db, name, id), fields);
        } else {
          batch.update(doc(db, name, id), fields);
        }
      }
      return batch.commit();
    },

    async reconnect() {
      await disableNetwork(db);
      await enableNetwork(db);
    },
  };
}
