import { randomBytes, randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { DAY } from '@models/common/Time';
import { beginUpload } from '@models/media/MediaOperations';
import { PART_BYTES } from '@models/media/StoredFile';
import { redact } from '@models/tickets/TicketOperations';
import { storeFile } from '@server/media/attachments';
import { requirePartStore } from '@server/media/fileBytes';
import { uploadParts } from '@server/media/firestoreParts';
import { getObjectPrefix } from '@server/media/s3Parts';
import { hashBytes, uploads } from '@server/media/upload';
import { runSweep } from '@server/sweep/runSweep';
import { copyOrganization, openEmptyServer } from '../support/backup';
import { PRESS_MANUAL } from '../support/chat';
import { connectDevice } from '../support/headlessApp';
import { readStoredFile } from '../support/imports';
import { testInterruptedUploads } from '../support/interruptedUploads';
import { giveManual } from '../support/manuals';
import { loadRecord } from '../support/orders';
import { eraseUser, exportData } from '../support/privacy';
import { getServerAt, listRecords } from '../support/serviceMailbox';
import { stack } from '../support/stack';
import { raise, reply } from '../support/tickets';
import { openWorkshop, refusalOf, stored } from '../support/workshop';

const BYTES = randomBytes(2 * PART_BYTES + 17);
const FILE = { name: 'ram.mp4', contentType: 'video/mp4', bytes: BYTES };

const listObjects = ({ server, orgId }) =>
  server.s3Bucket.listKeys(`uploads/${orgId}/`);

const hashResponse = async (response: Response) =>
  hashBytes(Buffer.from(await response.arrayBuffer()));

const beginVideo = (actor, key: string) =>
  actor.run(beginUpload, { ...FILE, key, size: BYTES.length });

const putPart = (path: string, part: number, body: Buffer) =>
  fetch(`${stack().functionsUrl}${path}/${part}`, {
    method: 'PUT',
    body,
    headers: { 'Content-Type': 'application/octet-stream' },
  });

test('the test server refuses a request without a signature', async () => {
  const response = await fetch(`${stack().env.S3_BUCKET_URL}/ready`);
  expect(response.status).toBe(403);
});

describe('through the Functions', () => {
  async function createFixture() {
    const workshop = await openWorkshop();
    const { media, disk, disconnect } = await connectDevice(workshop.operator);
    onTestFinished(disconnect);
    return {
      ...workshop,
      async uploadVideo(key = randomUUID()) {
        await media.put(key, disk.pick(FILE.name, FILE.contentType, BYTES));
        return key;
      },
      download: async (key: string, init?: RequestInit) =>
        fetch(await media.getUrl(key), init),
    };
  }

  test('an upload goes to the bucket, and not to Firestore', async () => {
    const fixture = await createFixture();
    const key = await fixture.uploadVideo();

    expect(await listObjects(fixture)).toHaveLength(3);
    expect(await stored(uploadParts, `${key}_0`)).toBeNull();
    expect(await hashResponse(await fixture.download(key))).toBe(
      hashBytes(BYTES),
    );
  });

  test('a range may span two objects', async () => {
    const { uploadVideo, download } = await createFixture();
    const response = await download(await uploadVideo(), {
      headers: { Range: `bytes=${PART_BYTES - 2}-${PART_BYTES + 2}` },
    });

    expect(Buffer.from(await response.arrayBuffer())).toEqual(
      BYTES.subarray(PART_BYTES - 2, PART_BYTES + 3),
    );
  });

  test('a finished upload never changes', async () => {
    const fixture = await createFixture();
    const key = await fixture.uploadVideo();
    const objectKeys = await listObjects(fixture);
    const { path } = await beginVideo(fixture.operator, key);
    await putPart(path, 0, randomBytes(PART_BYTES));

    expect(await listObjects(fixture)).toEqual(objectKeys);
    expect(await hashResponse(await fixture.download(key))).toBe(
      hashBytes(BYTES),
    );
  });

  test('a file stored before the switch still opens', async () => {
    const { server, operator, download } = await createFixture();
    const key = await storeFile({ ...server, s3Bucket: null }, operator, FILE);

    expect(await hashResponse(await download(key))).toBe(hashBytes(BYTES));
  });

  test('an upload begun before the switch finishes in Firestore', async () => {
    const { server, operator, uploadVideo, download } = await createFixture();
    const key = randomUUID();
    server.s3Bucket = null;
    const { path } = await beginVideo(operator, key);
    await putPart(path, 0, BYTES.subarray(0, PART_BYTES));
    await uploadVideo(key);

    expect(await stored(uploads, key)).toMatchObject({ store: 'firestore' });
    expect(await hashResponse(await download(key))).toBe(hashBytes(BYTES));
  });

  test('a manual in the bucket is indexed', async () => {
    const workshop = await openWorkshop();
    const { document } = await giveManual(workshop, PRESS_MANUAL);

    expect(await listRecords(workshop, uploads)).toMatchObject([
      { store: 's3' },
    ]);
    expect(document.indexState).toBe('indexed');
  });

  testInterruptedUploads('s3');
});

describe('deleting objects', () => {
  async function beginUnfinishedUpload() {
    const workshop = await openWorkshop(openEmptyServer());
    const key = randomUUID();
    await beginVideo(workshop.operator, key);
    const upload = await loadRecord(workshop, uploads, key);
    const writeFirstPart = () =>
      requirePartStore(workshop.server, upload).writePart(
        upload,
        0,
        BYTES.subarray(0, PART_BYTES),
      );
    const sweepAfterDays = (days: number) =>
      runSweep(getServerAt(workshop, Date.now() + days * DAY));
    return { workshop, upload, writeFirstPart, sweepAfterDays };
  }

  test('an abandoned upload is deleted after a week', async () => {
    const { workshop, writeFirstPart, sweepAfterDays } =
      await beginUnfinishedUpload();
    await writeFirstPart();

    await sweepAfterDays(6);
    expect(await listObjects(workshop)).toHaveLength(1);
    await sweepAfterDays(8);
    expect(await listObjects(workshop)).toEqual([]);
    expect(await listRecords(workshop, uploads)).toEqual([]);
  });

  test('an object whose digest was never recorded is deleted with its upload', async () => {
    const { workshop, upload, sweepAfterDays } = await beginUnfinishedUpload();
    const digest = hashBytes(BYTES);
    await workshop.server.s3Bucket.putObject(
      `${getObjectPrefix(upload)}0-${digest}`,
      BYTES,
      digest,
    );

    await sweepAfterDays(8);
    expect(await listObjects(workshop)).toEqual([]);
  });

  test('a part that arrives after its upload was deleted leaves no object', async () => {
    const { workshop, writeFirstPart, sweepAfterDays } =
      await beginUnfinishedUpload();
    await sweepAfterDays(8);

    expect(await refusalOf(writeFirstPart())).toBe('uploadUnavailable');
    expect(await listObjects(workshop)).toEqual([]);
  });

  test("a redaction deletes the message's objects", async () => {
    const workshop = await openWorkshop(openEmptyServer());
    const { server, admin, operator, machineId } = workshop;
    const key = await storeFile(server, operator, FILE);
    const ticketId = await raise(operator, machineId);
    const { messageId } = await reply(operator, ticketId, 'See the video.', {
      attachmentKeys: [key],
    });
    expect(await listObjects(workshop)).toHaveLength(3);

    await admin.run(redact, {
      ticketId,
      target: { part: 'message', messageId },
    });
    await runSweep(server);
    expect(await listObjects(workshop)).toEqual([]);
  });

  test("an erasure deletes the person's unsent files and data export", async () => {
    const workshop = await openWorkshop(openEmptyServer());
    const { server, operator } = workshop;
    await storeFile(server, operator, FILE);
    await exportData(workshop, operator, 'user');
    expect(await listObjects(workshop)).toHaveLength(4);

    await eraseUser(workshop, operator);
    await runSweep(server);
    expect(await listObjects(workshop)).toEqual([]);
  });
});

describe('an organisation with a file in each store', () => {
  let workshop;
  let keys: string[];

  beforeAll(async () => {
    workshop = await openWorkshop(openEmptyServer());
    const { server, operator, machineId } = workshop;
    keys = [
      await storeFile({ ...server, s3Bucket: null }, operator, FILE),
      await storeFile(server, operator, FILE),
    ];
    await raise(operator, machineId, { attachmentKeys: keys });
  });

  test('its data export holds both', async () => {
    const { entries } = await exportData(
      workshop,
      workshop.admin,
      'organization',
    );
    for (const key of keys) {
      expect(entries[`files/${key}/${FILE.name}`].equals(BYTES)).toBe(true);
    }
  });

  test.each([
    ['firestore', { s3Bucket: null }],
    ['s3', {}],
  ])("both are restored to the target's store: %s", async (store, adapters) => {
    const restored = await copyOrganization(
      workshop,
      openEmptyServer(adapters),
    );

    expect(await listRecords(restored, uploads)).toMatchObject([
      { store },
      { store },
    ]);
    for (const key of keys) {
      expect((await readStoredFile(restored.server, key)).equals(BYTES)).toBe(
        true,
      );
    }
  });
});
