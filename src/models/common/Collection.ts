export interface Stored {
  id: string;
}

export type FieldOf<T> = keyof T & string;

export interface Collection<T extends Stored = Stored> {
  name: string;
  /** Bytes, long text and large maps, which Firestore must not index. */
  unindexed: readonly string[];
  /** Whether Firestore deletes a document some time after its `expireAt` date. */
  expires: boolean;
  /** Carries the record's type; never set. */
  record?: T;
}

export function defineCollection<T extends Stored>(
  name: string,
  options: { unindexed?: FieldOf<T>[]; expires?: boolean } = {},
): Collection<T> {
  return { name, unindexed: [], expires: false, ...options };
}
