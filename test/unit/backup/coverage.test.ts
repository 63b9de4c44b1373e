import { difference } from 'es-toolkit';
import { expect, test } from 'vitest';
import { BACKUP_SOURCES } from '@server/backup/backupSources';
import { readCatalogue } from '../../../scripts/firestore/catalogue';

/** They belong to no organisation, or are reached through the file store. */
const WITHOUT_SOURCE = [
  'rateWindows',
  'restores',
  'signInChallenges',
  'signInFlows',
  'uploadParts',
];

test('every collection is listed in backupSources.ts or is known to need no source', async () => {
  const { collections } = await readCatalogue();
  const uncovered = difference(
    collections.map(({ name }) => name),
    BACKUP_SOURCES.map(({ collection }) => collection.name),
  );
  expect(uncovered.sort()).toEqual(WITHOUT_SOURCE);
});

test('every source comes after all sources of its parents', () => {
  const collections = BACKUP_SOURCES.map(({ collection }) => collection);
  const misordered = BACKUP_SOURCES.filter(({ parentFields }, index) =>
    parentFields.some(([parent]) => collections.lastIndexOf(parent) >= index),
  );
  expect(misordered).toEqual([]);
});
