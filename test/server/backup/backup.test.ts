import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { expect, test, vi } from 'vitest';
import { backUpOrganization } from '@server/backup/backUpOrganization';
import { restoreOrganization } from '@server/backup/restoreOrganization';
import {
  discardUpload,
  purgeUpload,
  storeFile,
} from '@server/media/attachments';
import { atomically } from '@server/pipeline/atomically';
import {
  createBackup,
  createTemporaryPath,
  dumpDatabase,
  openEmptyServer,
} from '../../support/backup';
import { raise, reply } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';

async function openWorkshopWithFile() {
  const workshop = await openWorkshop(openEmptyServer());
  const { server, operator, machineId } = workshop;
  const key = await storeFile(server, operator, {
    name: 'readings.txt',
    contentType: 'text/plain',
    bytes: Buffer.from('180 bar'),
  });
  const ticketId = await raise(operator, machineId, { attachmentKeys: [key] });
  return { ...workshop, key, ticketId };
}

/** Runs `change` after the backup has chosen its read time, and before its first read at that time. */
function changeDuringBackup(
  { server: { db } },
  change: () => Promise<unknown>,
) {
  const runTransaction = db.runTransaction.bind(db);
  vi.spyOn(db, 'runTransaction').mockImplementationOnce(async (...args) => {
    await change();
    return runTransaction(...args);
  });
}

async function dumpBackup({ file }) {
  const server = openEmptyServer();
  await restoreOrganization(server, { file });
  return dumpDatabase(server);
}

test('a backup holds none of the changes made while it runs', async () => {
  const workshop = await openWorkshopWithFile();
  const { agent, operator, machineId, ticketId } = workshop;
  const expected = await dumpBackup(await createBackup(workshop));
  const change = vi.fn(async () => {
    await reply(agent, ticketId, 'Check the oil level.');
    await raise(operator, machineId);
  });
  changeDuringBackup(workshop, change);

  expect(await dumpBackup(await createBackup(workshop))).toEqual(expected);
  expect(change).toHaveResolved();
});

test('`at` backs up an earlier state', async () => {
  const workshop = await openWorkshopWithFile();
  const earlier = await createBackup(workshop);
  await raise(workshop.operator, workshop.machineId);

  const at = new Date(earlier.readTime);
  const { documentCount } = await createBackup(workshop, { at });
  expect(documentCount).toBe(earlier.documentCount);
});

test('a file that is deleted while the backup runs is reported', async () => {
  const workshop = await openWorkshopWithFile();
  const { server, key } = workshop;
  changeDuringBackup(workshop, async () => {
    await atomically(server.db, work => discardUpload({ work, now: 0 }, key));
    await purgeUpload(server, key);
  });

  expect(await createBackup(workshop)).toMatchObject({
    fileCount: 0,
    deletedFiles: [key],
  });
});

test('a stored file that has changed fails the backup, which leaves no file', async () => {
  const { server, orgId, key } = await openWorkshopWithFile();
  const bytes = Buffer.from('190 bar');
  await server.db.doc(`uploadParts/${key}_0`).update({ bytes });
  const directory = createTemporaryPath();
  await mkdir(directory);

  await expect(
    backUpOrganization(server, { orgId, file: `${directory}/backup.zip` }),
  ).rejects.toThrow(`Part 0 of upload ${key} does not match its digest.`);
  expect(await readdir(directory)).toEqual([]);
});

test('only its owner may read a backup', async () => {
  const { file } = await createBackup(await openWorkshopWithFile());
  expect((await stat(file)).mode.toString(8)).toMatch(/600$/);
});

test('a backup does not replace an existing file', async () => {
  const file = createTemporaryPath();
  await writeFile(file, 'earlier');

  await expect(
    backUpOrganization(openEmptyServer(), { orgId: 'any', file }),
  ).rejects.toThrow('exists already');
  expect(await readFile(file, 'utf8')).toBe('earlier');
});

test('an unknown organisation is refused', async () => {
  const file = createTemporaryPath();

  await expect(
    backUpOrganization(openEmptyServer(), { orgId: 'unknown', file }),
  ).rejects.toThrow('There is no organisation unknown.');
  expect(existsSync(file)).toBe(false);
});
