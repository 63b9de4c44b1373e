import {
  FieldPath,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import type { Stored } from '@models/common/Collection';
import type { Query } from '@models/common/Query';
import { type Position, positionIn } from '@models/common/QueryMatch';

export async function querySnapshots(
  db: Firestore,
  query: Query,
  after?: Position,
): Promise<QueryDocumentSnapshot[]> {
  const filtered = query.filters.reduce(
    (narrowed, [field, operator, value]) =>
      narrowed.where(field, operator, value),
    db.collection(query.collection).limit(query.pageSize),
  );
  const sorted = (
    query.orderBy ? filtered.orderBy(query.orderBy, query.direction) : filtered
  ).orderBy(FieldPath.documentId(), query.direction);
  return (await (after ? sorted.startAfter(...after) : sorted).get()).docs;
}

/** One page of a query, outside any unit of work. */
export async function readPage<T extends Stored>(
  db: Firestore,
  query: Query<T>,
  after?: Position,
): Promise<T[]> {
  return (await querySnapshots(db, query, after)).map(
    snapshot => snapshot.data() as T,
  );
}

export async function* readPages<T extends Stored>(
  db: Firestore,
  query: Query<T>,
): AsyncGenerator<T[]> {
  let after: Position | undefined;
  do {
    const page = await readPage(db, query, after);
    yield page;
    const lastOfFullPage = page[query.pageSize - 1];
    after = lastOfFullPage && positionIn(query, lastOfFullPage);
  } while (after);
}
