import {
  FieldPath,
  type Firestore,
  type Query as FirestoreQuery,
  type QueryDocumentSnapshot,
  type Timestamp,
} from 'firebase-admin/firestore';
import type { Stored } from '@models/common/Collection';
import type { Query } from '@models/common/Query';
import { type Position, positionIn } from '@models/common/QueryMatch';

function toFirestore(db: Firestore, query: Query): FirestoreQuery {
  const filtered = query.filters.reduce<FirestoreQuery>(
    (narrowed, [field, operator, value]) =>
      narrowed.where(field, operator, value),
    db.collection(query.collection),
  );
  return (
    query.orderBy ? filtered.orderBy(query.orderBy, query.direction) : filtered
  ).orderBy(FieldPath.documentId(), query.direction);
}

export async function querySnapshots(
  db: Firestore,
  query: Query,
  after?: Position,
  readTime?: Timestamp,
): Promise<QueryDocumentSnapshot[]> {
  const firstPage = toFirestore(db, query).limit(query.pageSize);
  const page = after ? firstPage.startAfter(...after) : firstPage;
  const { docs } = await (readTime
    ? db.runTransaction(transaction => transaction.get(page), {
        readOnly: true,
        readTime,
      })
    : page.get());
  return docs;
}

/** The id of every match, whatever the query's `pageSize`. No fields are transferred. */
export async function readAllIds(
  db: Firestore,
  query: Query,
): Promise<string[]> {
  const { docs } = await toFirestore(db, query).select().get();
  return docs.map(({ id }) => id);
}

/** One page of a query, outside any unit of work. */
export async function readPage<T extends Stored>(
  db: Firestore,
  query: Query<T>,
  after?: Position,
  readTime?: Timestamp,
): Promise<T[]> {
  return (await querySnapshots(db, query, after, readTime)).map(
    snapshot => snapshot.data() as T,
  );
}

/** With `readTime`, every page shows the database as it was at that instant. */
export async function* readPages<T extends Stored>(
  db: Firestore,
  query: Query<T>,
  readTime?: Timestamp,
): AsyncGenerator<T[]> {
  let after: Position | undefined;
  do {
    const page = await readPage(db, query, after, readTime);
    yield page;
    const lastOfFullPage = page[query.pageSize - 1];
    after = lastOfFullPage && positionIn(query, lastOfFullPage);
  } while (after);
}
