import type { Catalogue, DeclaredQuery } from './catalogue';

type IndexField = { fieldPath: string } & (
  | { order: 'ASCENDING' | 'DESCENDING' }
  | { arrayConfig: 'CONTAINS' }
);

const ascending = (fieldPath: string): IndexField => ({
  fieldPath,
  order: 'ASCENDING',
});

const subsetsOf = (fields: readonly string[]): string[][] =>
  fields.reduce<string[][]>(
    (subsets, field) => subsets.flatMap(subset => [subset, [...subset, field]]),
    [[]],
  );

/**
 * Firestore merges indexes that end in the same sort field, so one per equality filter serves any
 * mix of them. It promises that for equality alone, so `contains` gets an index for every mix.
 */
function indexFieldsFor({
  shape: { where, contains, orderBy, direction },
}: DeclaredQuery): IndexField[][] {
  if (!orderBy) {
    return [];
  }
  const sort: IndexField = {
    fieldPath: orderBy,
    order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
  };
  const merged = where.map(field => [ascending(field), sort]);
  if (!contains) {
    return merged;
  }
  const holding: IndexField = { fieldPath: contains, arrayConfig: 'CONTAINS' };
  return [
    ...merged,
    ...subsetsOf(where).map(fields => [
      ...fields.map(ascending),
      holding,
      sort,
    ]),
  ];
}

const distinctInOrder = (entries: object[]): object[] =>
  [...new Set(entries.map(entry => JSON.stringify(entry)))]
    .sort()
    .map(entry => JSON.parse(entry));

/** The content of firestore.indexes.json. */
export function indexesFor({ collections, queries }: Catalogue): {
  indexes: object[];
  fieldOverrides: object[];
} {
  const indexes = queries.flatMap(query =>
    indexFieldsFor(query).map(fields => ({
      collectionGroup: query.collection,
      queryScope: 'COLLECTION',
      fields,
    })),
  );
  const fieldOverrides = collections.flatMap(
    ({ name: collectionGroup, unindexed, expires }) => [
      ...unindexed.map(fieldPath => ({
        collectionGroup,
        fieldPath,
        indexes: [],
      })),
      ...(expires
        ? [{ collectionGroup, fieldPath: 'expireAt', ttl: true, indexes: [] }]
        : []),
    ],
  );
  return {
    indexes: distinctInOrder(indexes),
    fieldOverrides: distinctInOrder(fieldOverrides),
  };
}
