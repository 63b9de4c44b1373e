import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readCatalogue } from '../../../scripts/firestore/catalogue';
import { indexesFor } from '../../../scripts/firestore/indexes';

test('firestore.indexes.json is up to date (npm run indexes rewrites it)', async () => {
  const derived = indexesFor(await readCatalogue());

  expect(JSON.parse(readFileSync('firestore.indexes.json', 'utf8'))).toEqual(
    derived,
  );
  // Firestore's limit for each kind, on a project without billing.
  expect(
    Math.max(derived.indexes.length, derived.fieldOverrides.length),
  ).toBeLessThanOrEqual(200);
});

test('a sorted query gets an index per equality filter, and an array filter one per mix', () => {
  const fieldsOf = shape =>
    indexesFor({
      collections: [],
      queries: [{ collection: 'things', shape }],
    }).indexes.map(({ fields }) =>
      fields.map(({ fieldPath }) => fieldPath).join(),
    );

  expect(fieldsOf({ where: ['a', 'b'] })).toEqual([]);
  expect(fieldsOf({ where: ['a', 'b'], orderBy: 'at' })).toEqual([
    'a,at',
    'b,at',
  ]);
  expect(fieldsOf({ where: ['a'], contains: 'tags', orderBy: 'at' })).toEqual([
    'a,at',
    'a,tags,at',
    'tags,at',
  ]);
});
