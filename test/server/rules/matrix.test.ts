import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readCatalogue } from '../../../scripts/firestore/catalogue';
import { isAllowed } from '../../support/isAllowed';
import { ACCESS, PEOPLE } from './accessTable';
import { openRulesWorld, OWNERS_FIELDS, WORLD } from './rulesWorld';

let world;
beforeAll(async () => {
  world = await openRulesWorld();
});
afterAll(() => world.close());

test('every collection in the code and in the rules has a row', async () => {
  const inCode = (await readCatalogue()).collections.map(({ name }) => name);
  const inRules = [
    ...readFileSync('firestore.rules', 'utf8').matchAll(
      /match \/(?!databases)([^/\s]+)/g,
    ),
  ].map(([, name]) => name);

  expect([...new Set([...inCode, ...inRules])].sort()).toEqual(
    Object.keys(ACCESS).sort(),
  );
});

test.each(Object.entries(ACCESS))(
  '%s: everyone × get, list, create, update, delete',
  async (name, row) => {
    const id = row.id ?? 'record';
    const path = `${name}/${id}`;
    const record = { id, ...(row.fields ?? WORLD[path] ?? OWNERS_FIELDS) };
    const restore = () => world.server.doc(path).set(record);
    // The most telling query there is: it names every access field of the record.
    const queryIn = db =>
      Object.keys(OWNERS_FIELDS)
        .filter(field => field in record)
        .reduce(
          (query, field) => query.where(field, '==', record[field]),
          db.collection(name),
        );
    const actions = {
      get: [restore, db => db.doc(path).get()],
      list: [restore, db => queryIn(db).get()],
      create: [
        () => world.server.doc(path).delete(),
        db => db.doc(path).set(record),
      ],
      update: [
        restore,
        db => db.doc(path).update(row.change ?? { name: 'Changed' }),
      ],
      delete: [restore, db => db.doc(path).delete()],
    };

    for (const [action, [prepare, attempt]] of Object.entries(actions)) {
      await prepare();
      const allowed = [];
      for (const who of PEOPLE) {
        if (await isAllowed(attempt(world.as[who]))) {
          allowed.push(who);
          await prepare();
        }
      }
      expect.soft(allowed, action).toEqual(row[action] ?? []);
    }
    await restore();
    const unscoped = await Promise.all(
      PEOPLE.map(who => isAllowed(world.as[who].collection(name).get())),
    );
    expect(unscoped, 'list without a scope').not.toContain(true);
  },
);
