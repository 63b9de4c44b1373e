import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { defineCollection } from '@models/common/Collection';
import { buildEqualityQuery, defineQuery } from '@models/common/Query';
import { readCatalogue } from '../../../scripts/firestore/catalogue';
import { type IndexFile, isServed } from '../../support/indexCoverage';

const indexFile: IndexFile = JSON.parse(
  readFileSync('firestore.indexes.json', 'utf8'),
);
const catalogue = await readCatalogue();

const listSubsets = (keys: string[]) =>
  keys.reduce(
    (subsets, key) =>
      subsets.flatMap(subset => [subset, { ...subset, [key]: 'x' }]),
    [{}],
  );

/** Every query that `build` can return: each filter is present or absent. */
function listVariants(build) {
  const { where, contains, orderBy } = build.shape;
  const narrowings = listSubsets([
    ...(contains ? ['containing'] : []),
    ...(orderBy ? ['from', 'to'] : []),
  ]);
  return listSubsets(where).flatMap(values =>
    narrowings.map(narrowing => build(values, narrowing)),
  );
}

test('firestore.indexes.json serves every variant of every defined query', () => {
  const queries = catalogue.queries.flatMap(listVariants);

  expect(queries.length).toBeGreaterThan(catalogue.queries.length);
  expect(queries.filter(query => !isServed(query, indexFile))).toEqual([]);
});

test('buildEqualityQuery refuses every field that firestore.indexes.json exempts', () => {
  for (const { collectionGroup, fieldPath } of indexFile.fieldOverrides) {
    const collection = catalogue.collections.find(
      ({ name }) => name === collectionGroup,
    );
    for (const field of [fieldPath, `${fieldPath}.subfield`]) {
      expect(() => buildEqualityQuery(collection, [[field, '==', 1]])).toThrow(
        'has no index',
      );
    }
  }
});

test("only the two adapters build queries with Firestore's SDKs", () => {
  const serverQuery =
    /\.(where|orderBy|collectionGroup|findNearest|aggregate)\(/;
  const appQuery =
    /import [^;]*\b(query|collectionGroup)\b[^;]* from 'firebase\/firestore/;
  const queryBuilders = ['cli', 'functions/src', 'src', 'web']
    .flatMap(directory =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(name =>
        path.join(directory, name),
      ),
    )
    .filter(file => /\.tsx?$/.test(file))
    .filter(file => {
      const source = readFileSync(file, 'utf8');
      return serverQuery.test(source) || appQuery.test(source);
    });

  expect(queryBuilders).toEqual([
    'functions/src/pipeline/runQuery.ts',
    'src/services/server/firestoreDatabase.ts',
  ]);
});

describe('isServed', () => {
  const things = defineCollection('things');
  const createIndex = (...fieldPaths: string[]) => ({
    collectionGroup: 'things',
    queryScope: 'COLLECTION',
    fields: fieldPaths.map(fieldPath => ({ fieldPath, order: 'ASCENDING' })),
  });
  const file = {
    indexes: [
      createIndex('a', 'at'),
      createIndex('b', 'at'),
      createIndex('c', 'd', 'at'),
    ],
    fieldOverrides: [{ collectionGroup: 'things', fieldPath: 'text' }],
  };
  const build = shape =>
    defineQuery(things, shape)(
      { a: 1, b: 1, c: 1, e: 1, text: 1 },
      shape.contains && { containing: 1 },
    );

  test('merges indexes that end in the same sort field', () => {
    expect(isServed(build({ where: ['a', 'b'], orderBy: 'at' }), file)).toBe(
      true,
    );
  });

  test.each([
    ['a filter with no composite index', { where: ['a', 'e'], orderBy: 'at' }],
    [
      'the opposite direction',
      { where: ['a'], orderBy: 'at', direction: 'desc' },
    ],
    ['an index with an unfiltered field', { where: ['c'], orderBy: 'at' }],
    [
      'an array filter on an ordered index',
      { where: [], contains: 'a', orderBy: 'at' },
    ],
    ['a filter on an exempt field', { where: ['text'] }],
    ['a sort on an exempt field', { where: [], orderBy: 'text' }],
    ['a descending sort by id', { where: [], direction: 'desc' }],
  ])('rejects %s', (_, shape) => {
    expect(isServed(build(shape), file)).toBe(false);
  });
});
