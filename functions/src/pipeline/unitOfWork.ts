import DataLoader from 'dataloader';
import {
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type WriteBatch,
} from 'firebase-admin/firestore';
import type { Collection, Stored } from '@models/common/Collection';
import type { Query } from '@models/common/Query';
import { querySnapshots } from './runQuery';

type Write = (batch: WriteBatch, ref: DocumentReference) => void;

const pathOf = (collection: Collection, id: string): string =>
  `${collection.name}/${id}`;

/**
 * Reads, then one atomic batch that fails if a document it writes has changed since it was read.
 * Reads made in the same tick share one round trip.
 */
export class UnitOfWork {
  private readonly loader: DataLoader<string, DocumentSnapshot>;
  private readonly read = new Map<string, DocumentSnapshot>();
  private readonly changed = new Map<string, Stored | null>();
  private readonly writes = new Map<string, Write>();

  constructor(private readonly db: Firestore) {
    this.loader = new DataLoader(paths =>
      db.getAll(...paths.map(path => db.doc(path))),
    );
  }

  /** The record as this unit of work would leave it. */
  async get<T extends Stored>(
    collection: Collection<T>,
    id: string,
  ): Promise<T | null> {
    const path = pathOf(collection, id);
    if (!this.changed.has(path) && !this.read.has(path)) {
      this.remember(await this.loader.load(path));
    }
    return this.current(collection, id);
  }

  /** Like `get`, for a record that has been read or written already. */
  current<T extends Stored>(collection: Collection<T>, id: string): T | null {
    return this.at(pathOf(collection, id));
  }

  /** One page. It does not find records that this unit of work has added. */
  async query<T extends Stored>(query: Query<T>): Promise<T[]> {
    const snapshots = await querySnapshots(this.db, query);
    snapshots.forEach(snapshot => this.remember(snapshot));
    return snapshots.flatMap(({ ref }) => this.at<T>(ref.path) ?? []);
  }

  /** Replaces a record that was read; otherwise creates it, which fails if it exists. */
  put<T extends Stored>(collection: Collection<T>, record: NoInfer<T>): void {
    const path = pathOf(collection, record.id);
    const lastUpdateTime = this.read.get(path)?.updateTime;
    const data: DocumentData = record;
    this.changed.set(path, record);
    this.writes.set(path, (batch, ref) =>
      lastUpdateTime
        ? batch.update(ref, data, { lastUpdateTime })
        : batch.create(ref, data),
    );
  }

  /** Sets fields whatever others have written meanwhile, for counters and the like. */
  merge(collection: Collection, id: string, fields: DocumentData): void {
    this.writes.set(pathOf(collection, id), (batch, ref) =>
      batch.set(ref, { ...fields, id }, { merge: true }),
    );
  }

  /** Like `merge`, but the commit conflicts if the record no longer exists. */
  update(collection: Collection, id: string, fields: DocumentData): void {
    const path = pathOf(collection, id);
    const pendingRecord = this.changed.get(path);
    if (pendingRecord) {
      this.put(collection, { ...pendingRecord, ...fields });
    } else {
      this.writes.set(path, (batch, ref) => batch.update(ref, fields));
    }
  }

  remove(collection: Collection, id: string): void {
    const path = pathOf(collection, id);
    const lastUpdateTime = this.read.get(path)?.updateTime;
    this.changed.set(path, null);
    this.writes.set(path, (batch, ref) =>
      batch.delete(ref, lastUpdateTime && { lastUpdateTime }),
    );
  }

  /** Makes the commit depend on a record that was only read, by rewriting one of its values. */
  guard<T extends Stored>(collection: Collection<T>, record: NoInfer<T>): void {
    const path = pathOf(collection, record.id);
    const lastUpdateTime = this.read.get(path)?.updateTime;
    if (!this.writes.has(path)) {
      this.writes.set(path, (batch, ref) =>
        batch.update(ref, { id: record.id }, { lastUpdateTime }),
      );
    }
  }

  async commit(): Promise<void> {
    if (this.writes.size > 0) {
      const batch = this.db.batch();
      // One order of locks for everyone, so that two commits never wait for each other.
      [...this.writes.keys()]
        .sort()
        .forEach(path => this.writes.get(path)?.(batch, this.db.doc(path)));
      await batch.commit();
    }
  }

  private remember(snapshot: DocumentSnapshot): void {
    if (!this.read.has(snapshot.ref.path)) {
      this.read.set(snapshot.ref.path, snapshot);
    }
  }

  private at<T>(path: string): T | null {
    const record = this.changed.has(path)
      ? this.changed.get(path)
      : this.read.get(path)?.data();
    return (record ?? null) as T | null;
  }
}
