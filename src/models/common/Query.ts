import type { Collection, FieldOf, Stored } from './Collection';

export type Scalar = string | number | boolean | null;

export type EqualityFilter =
  | [field: string, operator: '==' | 'array-contains', value: Scalar]
  | [field: string, operator: 'in', values: readonly Scalar[]];

export type Filter =
  | EqualityFilter
  | [field: string, operator: '>=' | '<=', value: string | number];

declare const indexedBrand: unique symbol;

/** Only this module's builders give such a value, so no other code can compose a query that lacks an index. */
type Indexed<Value> = Value & { readonly [indexedBrand]: true };

/** A query as plain data: Firestore, the offline cache and the server all run it. */
export interface Query<T extends Stored = Stored> {
  collection: Indexed<string>;
  filters: Indexed<readonly Filter[]>;
  /** Ties, and queries without an order, go by id. */
  orderBy: Indexed<string> | null;
  direction: Indexed<'asc' | 'desc'>;
  pageSize: number;
  /** Carries the record's type; never set. */
  record?: T;
}

/** Every way a query may be filtered and sorted. firestore.indexes.json is derived from these. */
export interface QueryShape<Equal = string, Field = string> {
  where: readonly Equal[];
  /** An array field that must hold the `containing` value. */
  contains?: Field;
  orderBy?: Field;
  direction?: 'asc' | 'desc';
  pageSize?: number;
}

/** A list matches any of its values; `undefined` leaves the filter out. */
type EqualValues<T, Equal extends keyof T> = {
  [Field in Equal]?: T[Field] | readonly T[Field][];
};

interface Narrowing {
  /** Inclusive bounds on the `orderBy` field. */
  from?: string | number;
  to?: string | number;
  containing?: Scalar;
}

export interface QueryBuilder<T extends Stored, Equal extends keyof T> {
  (values: EqualValues<T, Equal>, narrowing?: Narrowing): Query<T>;
  collection: string;
  shape: QueryShape;
}

/** Counting is billed by the thousand, so it stops here. */
export const COUNT_LIMIT = 1000;

const DEFAULT_PAGE_SIZE = 25;

const markIndexed = <T extends Stored>(query: {
  collection: string;
  filters: readonly Filter[];
  orderBy: string | null;
  direction: 'asc' | 'desc';
  pageSize: number;
}): Query<T> => query as Query<T>;

export function defineQuery<T extends Stored, Equal extends FieldOf<T> = never>(
  { name: collection }: Collection<T>,
  shape: QueryShape<Equal, FieldOf<T>>,
): QueryBuilder<T, Equal> {
  const build = (
    values: EqualValues<T, Equal>,
    { from, to, containing }: Narrowing = {},
  ): Query<T> =>
    markIndexed({
      collection,
      filters: [
        ...shape.where.map(field => [
          field,
          Array.isArray(values[field]) ? 'in' : '==',
          values[field],
        ]),
        [shape.contains, 'array-contains', containing],
        [shape.orderBy, '>=', from],
        [shape.orderBy, '<=', to],
      ].filter(([, , value]) => value !== undefined) as Filter[],
      orderBy: shape.orderBy ?? null,
      direction: shape.direction ?? 'asc',
      pageSize: shape.pageSize ?? DEFAULT_PAGE_SIZE,
    });
  return Object.assign(build, { collection, shape });
}

/**
 * For code that learns its collection or fields at run time. Sorted by id, it needs only Firestore's
 * automatic indexes. It throws for a field that has none, which the emulator would not notice.
 */
export function buildEqualityQuery<T extends Stored>(
  { name: collection, unindexed, expires }: Collection<T>,
  filters: EqualityFilter[],
  pageSize = DEFAULT_PAGE_SIZE,
): Query<T> {
  const exemptFields = expires ? [...unindexed, 'expireAt'] : unindexed;
  for (const [fieldPath] of filters) {
    if (exemptFields.some(field => `${fieldPath}.`.startsWith(`${field}.`))) {
      throw new Error(`${collection}.${fieldPath} has no index to filter by.`);
    }
  }
  return markIndexed({
    collection,
    filters,
    orderBy: null,
    direction: 'asc',
    pageSize,
  });
}

/** Bounds that match every text beginning with `prefix`. */
export function startingWith(prefix: string): Narrowing {
  return prefix ? { from: prefix, to: `${prefix}\uffff` } : {};
}
