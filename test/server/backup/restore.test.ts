import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { unzipSync, zipSync } from 'fflate';
import { beforeAll, describe, expect, test } from 'vitest';
import { DAY } from '@models/common/Time';
import { historyEvents } from '@models/history/HistoryEvent';
import { openTicket } from '@models/tickets/TicketOperations';
import { restoreOrganization } from '@server/backup/restoreOrganization';
import { storeFile } from '@server/media/attachments';
import { hashBytes } from '@server/media/upload';
import { perform } from '@server/pipeline/perform';
import { handlerFor } from '@server/subjects';
import { runSweep } from '@server/sweep/runSweep';
import { foundOrganization, signUp } from '../../../dev/sample/actors';
import {
  copyOrganization,
  createBackup,
  createTemporaryPath,
  dumpDatabase,
  openEmptyServer,
} from '../../support/backup';
import { listRecords, listTickets } from '../../support/serviceMailbox';
import { openWorkshop, refusalOf } from '../../support/workshop';

let workshop;
let backup;
let fileKey: string;
let openingCommand;
let expectedDocuments;

const sendOpeningCommand = server =>
  perform(
    server,
    handlerFor(openTicket.type),
    { type: 'user', id: workshop.operator.id },
    openingCommand,
  );

beforeAll(async () => {
  workshop = await openWorkshop(openEmptyServer());
  const { server, operator, machineId } = workshop;
  fileKey = await storeFile(server, operator, {
    name: 'readings.txt',
    contentType: 'text/plain',
    bytes: Buffer.from('180 bar'),
  });
  openingCommand = {
    id: randomUUID(),
    payload: {
      ticketId: randomUUID(),
      machineId,
      title: 'Ram stops halfway',
      attachmentKeys: [fileKey],
    },
  };
  await sendOpeningCommand(server);
  backup = await createBackup(workshop);
  const target = openEmptyServer();
  await restoreOrganization(target, backup);
  expectedDocuments = await dumpDatabase(target);
});

const editEntries = edit => (bytes: Buffer) => {
  const entries = unzipSync(bytes);
  edit(entries);
  return zipSync(entries);
};

/** Also updates the manifest's checksum. */
const editManifest = (search: string, replacement: string) =>
  editEntries(entries => {
    const original = Buffer.from(entries['manifest.json']);
    const edited = Buffer.from(String(original).replace(search, replacement));
    entries['manifest.json'] = edited;
    entries.SHA256SUMS = Buffer.from(
      String(Buffer.from(entries.SHA256SUMS)).replace(
        hashBytes(original),
        hashBytes(edited),
      ),
    );
  });

test.each([
  ['an empty file', () => '', 'is damaged'],
  ['a truncated backup', bytes => bytes.subarray(0, -100), 'is damaged'],
  [
    'a changed byte in a file',
    bytes => bytes.fill('9', bytes.indexOf('180 bar'), bytes.indexOf('80 bar')),
    'does not match its checksum',
  ],
  [
    'a missing file',
    editEntries(entries => delete entries[`files/${fileKey}/00`]),
    '/00 is missing',
  ],
  [
    'another ZIP file',
    () => zipSync({ 'notes.txt': Buffer.from('text') }),
    'is not a Serialwright backup',
  ],
  [
    'a newer format version',
    editManifest('"version": 1', '"version": 2'),
    'newer Serialwright (format version 2, expected at most 1)',
  ],
  [
    'an unknown collection',
    editManifest('"collection": "tickets"', '"collection": "quotes"'),
    'newer Serialwright (unknown collection "quotes")',
  ],
])('%s is refused before any write', async (_name, modify, message) => {
  const file = createTemporaryPath();
  await writeFile(file, modify(await readFile(backup.file)));
  const target = openEmptyServer();

  await expect(restoreOrganization(target, { file })).rejects.toThrow(message);
  expect(await dumpDatabase(target)).toEqual({});
});

test('an existing organisation is refused before any write', async () => {
  const before = await dumpDatabase(workshop.server);

  await expect(restoreOrganization(workshop.server, backup)).rejects.toThrow(
    '(Example Machines) exists already',
  );
  expect(await dumpDatabase(workshop.server)).toEqual(before);
});

describe('an interrupted restore', () => {
  async function interruptRestoreAt(progressPrefix: string) {
    const target = openEmptyServer();
    function onProgress(message: string) {
      if (message.startsWith(progressPrefix)) {
        throw new Error('Interrupted');
      }
    }
    await expect(
      restoreOrganization(target, { ...backup, onProgress }),
    ).rejects.toThrow('Interrupted');
    return target;
  }

  test.each(['Restoring machines', 'Restoring identities', 'Verifying'])(
    'is completed by a rerun, after stopping at "%s"',
    async progressPrefix => {
      const target = await interruptRestoreAt(progressPrefix);
      await restoreOrganization(target, backup);
      expect(await dumpDatabase(target)).toEqual(expectedDocuments);
    },
  );

  test('may repeat entries whose completion it did not record', async () => {
    const target = await interruptRestoreAt('Verifying');
    await target.db
      .doc(`restores/${workshop.orgId}`)
      .update({ completedEntryCount: 0 });
    await restoreOrganization(target, backup);
    expect(await dumpDatabase(target)).toEqual(expectedDocuments);
  });

  test('is left alone by the sweep', async () => {
    const target = await interruptRestoreAt('Restoring historyHeads');
    const before = await dumpDatabase(target);
    await runSweep({ ...target, now: () => Date.now() + 30 * DAY });
    expect(await dumpDatabase(target)).toEqual(before);
  });

  test("refuses a member's command", async () => {
    const target = await interruptRestoreAt('Restoring historyHeads');
    expect(await refusalOf(sendOpeningCommand(target))).not.toBeNull();
  });

  test('is not continued from another backup', async () => {
    const target = await interruptRestoreAt('Restoring machines');
    await expect(
      restoreOrganization(target, await createBackup(workshop)),
    ).rejects.toThrow(`partly restored from the backup of ${backup.readTime}`);
  });
});

test('a command that an outbox repeats after the restore gets its first result', async () => {
  const restored = await copyOrganization(workshop);
  expect(await sendOpeningCommand(restored.server)).toEqual(
    await sendOpeningCommand(workshop.server),
  );
  expect(await listTickets(restored)).toHaveLength(1);
});

test('a user who signed in to the empty database gets their account back', async () => {
  const target = openEmptyServer();
  await signUp(target, workshop.agent);
  await restoreOrganization(target, backup);
  expect((await signUp(target, workshop.agent)).id).toBe(workshop.agent.id);
});

test('a sign-in that belongs to another organisation by now is skipped and reported', async () => {
  const target = openEmptyServer();
  const founder = await foundOrganization(target, 'Other', workshop.agent);
  const { skippedSignIns } = await restoreOrganization(target, backup);

  expect(skippedSignIns).toEqual([
    { userId: workshop.agent.id, kind: 'email' },
  ]);
  expect((await signUp(target, workshop.agent)).id).toBe(founder.id);
});

test('a different SIGNING_SECRET is reported', async () => {
  const settings = { ...workshop.server.settings, SIGNING_SECRET: 'another' };
  const result = await restoreOrganization(
    openEmptyServer({ settings }),
    backup,
  );
  expect(result.hasSameSigningSecret).toBe(false);
});

test('a history that was altered before the backup is reported', async () => {
  const altered = await openWorkshop(openEmptyServer());
  const event = (await listRecords(altered, historyEvents, 'seq')).find(
    ({ machineId }) => machineId === altered.machineId,
  );
  await altered.server.db.doc(`historyEvents/${event.id}`).update({ at: 1 });

  expect((await copyOrganization(altered)).histories).toMatchObject({
    validCount: 1,
    invalid: [{ serial: 'SN-001', seq: 1, reason: 'contentChanged' }],
  });
});
