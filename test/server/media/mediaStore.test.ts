import { randomBytes, randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { DAY, HOUR } from '@models/common/Time';
import { machines } from '@models/machines/Machine';
import {
  beginUpload,
  linkToMedia,
  removeUpload,
} from '@models/media/MediaOperations';
import { MAX_FILE_BYTES, PART_BYTES } from '@models/media/StoredFile';
import { attachUpload, purgeUpload } from '@server/media/attachments';
import { uploadParts } from '@server/media/firestoreParts';
import { uploads } from '@server/media/upload';
import { atomically } from '@server/pipeline/atomically';
import { connectDevice } from '../../support/headlessApp';
import { stack } from '../../support/stack';
import { openWorkshop, refusalOf, stored } from '../../support/workshop';

let shop;
let device;
beforeAll(async () => {
  shop = await openWorkshop();
  device = await connectDevice(shop.operator);
});
afterAll(() => device.disconnect());

async function upload(
  bytes = randomBytes(100),
  contentType = 'image/jpeg',
  name = 'photo.jpg',
) {
  const key = randomUUID();
  await device.media.put(key, device.disk.pick(name, contentType, bytes));
  return key;
}
const open = async (key, headers = {}) =>
  fetch(await device.media.getUrl(key), { headers });
const bytesOf = async response => Buffer.from(await response.arrayBuffer());
const begin = (key, size) =>
  shop.operator.run(beginUpload, {
    key,
    size,
    name: 'photo.jpg',
    contentType: 'image/jpeg',
  });
const putPart = (path, part, body) =>
  fetch(`${stack().functionsUrl}${path}/${part}`, {
    method: 'PUT',
    body,
    headers: { 'Content-Type': 'application/octet-stream' },
  });
const attach = (caller, key) =>
  atomically(shop.server.db, work =>
    attachUpload({ work, caller }, key, machines, shop.machineId),
  );

test('a file of several parts comes back whole, and by any range', async () => {
  const bytes = randomBytes(2 * PART_BYTES + 17);
  const key = await upload(bytes);
  expect((await bytesOf(await open(key))).equals(bytes)).toBe(true);

  const across = await open(key, {
    Range: `bytes=${PART_BYTES - 2}-${PART_BYTES + 2}`,
  });
  expect(across.status).toBe(206);
  expect(across.headers.get('content-range')).toBe(
    `bytes 999998-1000002/${bytes.length}`,
  );
  expect(await bytesOf(across)).toEqual(
    bytes.subarray(PART_BYTES - 2, PART_BYTES + 3),
  );
  expect(await bytesOf(await open(key, { Range: 'bytes=-5' }))).toEqual(
    bytes.subarray(-5),
  );
  expect((await open(key, { Range: `bytes=${bytes.length}-` })).status).toBe(
    416,
  );
});

test('an upload that was cut off cannot be used, and resumes with only what is missing', async () => {
  const bytes = randomBytes(PART_BYTES + 5);
  const key = randomUUID();
  await putPart(
    (
      await begin(key, bytes.length)
    ).path,
    0,
    bytes.subarray(0, PART_BYTES),
  );
  expect(await refusalOf(device.media.getUrl(key))).toBe('notFound');
  expect(await refusalOf(attach(shop.operator, key))).toBe('uploadUnavailable');

  const onProgress = vi.fn();
  await device.media.put(
    key,
    device.disk.pick('photo.jpg', 'image/jpeg', bytes),
    onProgress,
  );
  expect(onProgress.mock.calls).toEqual([[1]]);
  expect((await bytesOf(await open(key))).equals(bytes)).toBe(true);
});

test('a finished upload never changes', async () => {
  const bytes = randomBytes(100);
  const key = await upload(bytes);
  const { path } = await begin(key, 100);
  await putPart(path, 0, randomBytes(100));

  expect((await putPart(path, 1, randomBytes(100))).status).toBe(400);
  expect((await putPart(path, 0, randomBytes(99))).status).toBe(400);
  expect(await refusalOf(begin(key, 101))).toBe('uploadUnavailable');
  expect(await bytesOf(await open(key))).toEqual(bytes);
});

test("an upload is its uploader's alone until it is attached, once", async () => {
  const key = await upload();
  const { admin, operator } = shop;

  expect(await refusalOf(admin.run(linkToMedia, { key }))).toBe('notFound');
  expect(await refusalOf(admin.run(removeUpload, { key }))).toBe(
    'uploadUnavailable',
  );
  expect(
    await refusalOf(
      admin.run(beginUpload, { key, size: 100, name: 'a', contentType: '' }),
    ),
  ).toBe('uploadUnavailable');
  expect(await refusalOf(attach(admin, key))).toBe('uploadUnavailable');

  expect((await attach(operator, key)).file).toEqual({
    key,
    name: 'photo.jpg',
    contentType: 'image/jpeg',
    size: 100,
  });
  expect(await refusalOf(attach(operator, key))).toBe('uploadUnavailable');
  expect(await refusalOf(device.media.remove(key))).toBe('uploadUnavailable');
});

test('a link fails once expired, altered, used to write, or its file removed', async () => {
  const key = await upload();
  const statusOf = async path =>
    (await fetch(stack().functionsUrl + path)).status;
  const { path } = await shop.operator.run(linkToMedia, { key });
  const old = await shop.operator.run(
    linkToMedia,
    { key },
    { at: Date.now() - HOUR },
  );

  expect(await statusOf(old.path)).toBe(403);
  expect(await statusOf(path.replace(key, await upload()))).toBe(403);
  expect((await putPart(path, 0, randomBytes(100))).status).toBe(403);
  await device.media.remove(key);
  expect(await statusOf(path)).toBe(404);
});

test.each([
  ['image/png', 'inline', 'image/png'],
  ['application/pdf', 'inline', 'application/pdf'],
  ['image/svg+xml', 'attachment', 'application/octet-stream'],
  ['text/html', 'attachment', 'application/octet-stream'],
])('%s is served as %s', async (contentType, disposition, servedType) => {
  const { headers } = await open(
    await upload(undefined, contentType, 'Öl "2"; 図.bin'),
  );

  expect(headers.get('content-disposition')).toMatch(
    new RegExp(`^${disposition};`),
  );
  expect(headers.get('content-type')).toBe(servedType);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test('an empty or oversized file is refused before any byte is sent', async () => {
  expect(await refusalOf(begin(randomUUID(), 0))).toBe('fileEmpty');
  expect(await refusalOf(begin(randomUUID(), MAX_FILE_BYTES + 1))).toBe(
    'fileTooLarge',
  );
});

test('an abandoned upload is deleted after a week, and an attached one is not', async () => {
  const [abandoned, attached] = [await upload(), await upload()];
  await attach(shop.operator, attached);
  const purgeAfter = (days, key) =>
    purgeUpload({ ...shop.server, now: () => Date.now() + days * DAY }, key);

  await purgeAfter(6, abandoned);
  expect(await stored(uploads, abandoned)).not.toBeNull();
  await Promise.all([purgeAfter(8, abandoned), purgeAfter(8, attached)]);
  expect([
    await stored(uploads, abandoned),
    await stored(uploadParts, `${abandoned}_0`),
  ]).toEqual([null, null]);
  expect(await stored(uploadParts, `${attached}_0`)).not.toBeNull();
});
