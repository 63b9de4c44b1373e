import { randomBytes, randomUUID } from 'node:crypto';
import { createServer, type RequestListener } from 'node:http';
import { describe, expect, onTestFinished, test } from 'vitest';
import { isWorthRetrying, reasonOf } from '@models/common/Refusal';
import { HOUR } from '@models/common/Time';
import { documents } from '@models/manuals/Document';
import { PART_BYTES } from '@models/media/StoredFile';
import { sweepConversions } from '@server/catalogues/cadJobs';
import { MOST_LOSSES } from '@server/manuals/library/indexing/lease';
import { replaceLapsedJobs } from '@server/manuals/library/indexing/runJob';
import { PURGE_RETRY_MS, purgeUpload } from '@server/media/attachments';
import { MAX_LOST_JOBS } from '@server/pipeline/jobQueue';
import { runSweep } from '@server/sweep/runSweep';
import { loopbackUrl } from '../../dev/stack/addresses';
import { close, listen } from '../../dev/stack/listen';
import { openCatalogueFixture } from '../server/catalogues/support';
import { createBackup, openEmptyServer } from '../support/backup';
import { readStoredFile } from '../support/imports';
import { startInProcessMedia } from '../support/inProcessMedia';
import { runIndexJobs, submitManual } from '../support/manuals';
import { getServerAt, listRecords } from '../support/serviceMailbox';
import { raise } from '../support/tickets';
import { openWorkshop, refusalOf } from '../support/workshop';
import { breakBucket } from './support/bucketFaults';

const BYTES = randomBytes(PART_BYTES + 17);

async function createFixture() {
  const workshop = await openWorkshop(openEmptyServer());
  const { server, operator } = workshop;
  const { media, disk, stop } = await startInProcessMedia(server, operator);
  onTestFinished(stop);
  const key = randomUUID();
  const uploadVideo = () =>
    media.put(key, disk.pick('ram.mp4', 'video/mp4', BYTES));
  return { ...workshop, media, key, uploadVideo };
}

async function startFaultyBucket(listener: RequestListener) {
  const httpServer = createServer(listener);
  onTestFinished(() => close(httpServer));
  return { S3_BUCKET_URL: loopbackUrl(await listen(httpServer, 0)) };
}

describe.each([
  [
    'drops connections',
    () => startFaultyBucket(({ socket }) => socket.destroy()),
  ],
  [
    'answers with status 503',
    () =>
      startFaultyBucket((_request, response) => response.writeHead(503).end()),
  ],
  [
    'stalls in its response',
    async () => ({
      ...(await startFaultyBucket((_request, response) => response.write('.'))),
      S3_TIMEOUT_MS: 100,
    }),
  ],
  ['rejects the secret', async () => ({ S3_SECRET_ACCESS_KEY: 'wrong' })],
])('while the bucket %s', (_name, createSettings) => {
  test('an upload fails with a retryable error, and succeeds afterwards', async () => {
    const { server, key, uploadVideo } = await createFixture();
    const repairBucket = breakBucket(server, await createSettings());
    const reason = await uploadVideo().catch(reasonOf);
    expect(reason.code).toBe('fileStoreUnavailable');
    expect(isWorthRetrying(reason)).toBe(true);

    repairBucket();
    await uploadVideo();
    expect((await readStoredFile(server, key)).equals(BYTES)).toBe(true);
  });

  test('a download gets status 503, which is not cacheable', async () => {
    const { server, media, key, uploadVideo } = await createFixture();
    await uploadVideo();
    breakBucket(server, await createSettings());
    const { status, headers } = await fetch(await media.getUrl(key));

    expect([status, headers.get('cache-control')]).toEqual([503, null]);
  });
});

describe('after an outage', () => {
  test('a failed deletion is repeated', async () => {
    const workshop = await createFixture();
    const { server, orgId, media, key } = workshop;
    await workshop.uploadVideo();
    await media.remove(key);
    const repairBucket = breakBucket(server);
    expect(await refusalOf(purgeUpload(server, key))).toBe(
      'fileStoreUnavailable',
    );

    repairBucket();
    await runSweep(getServerAt(workshop, Date.now() + PURGE_RETRY_MS));
    expect(await server.s3Bucket.listKeys(`uploads/${orgId}/`)).toEqual([]);
  });

  test('a manual is indexed, however many of its jobs failed', async () => {
    const workshop = await openWorkshop(openEmptyServer());
    await submitManual(workshop, ['Tighten the flange bolts to 45 Nm.']);
    const repairBucket = breakBucket(workshop.server);
    for (let attempt = 1; attempt <= MOST_LOSSES + 1; attempt++) {
      await runIndexJobs(workshop.server);
      await replaceLapsedJobs(
        getServerAt(workshop, Date.now() + attempt * HOUR),
      );
    }

    repairBucket();
    await runIndexJobs(workshop.server);
    expect(await listRecords(workshop, documents)).toMatchObject([
      { indexState: 'indexed' },
    ]);
  });

  test('a CAD file is converted, however many of its jobs failed', async () => {
    const fixture = await openCatalogueFixture();
    await fixture.queueFile();
    const repairBucket = breakBucket(fixture.server);
    for (let attempt = 1; attempt <= MAX_LOST_JOBS + 1; attempt++) {
      expect(await fixture.runJob()).toMatchObject({ state: 'queued' });
      await sweepConversions(getServerAt(fixture, Date.now() + attempt * HOUR));
    }

    repairBucket();
    expect(await fixture.runJob()).toMatchObject({ state: 'done' });
  });
});

describe('with the S3 settings removed', () => {
  test('a link to a file in the bucket is refused with the reason', async () => {
    const { server, media, key, uploadVideo } = await createFixture();
    await uploadVideo();
    server.s3Bucket = null;

    expect(await refusalOf(media.getUrl(key))).toBe('fileStoreNotConfigured');
  });

  test('an earlier link gives the reason', async () => {
    const { server, media, key, uploadVideo } = await createFixture();
    await uploadVideo();
    const url = await media.getUrl(key);
    server.s3Bucket = null;

    expect(await (await fetch(url)).text()).toContain('no longer connected');
  });

  test('a backup fails instead of omitting the file', async () => {
    const workshop = await createFixture();
    const { server, operator, machineId, key } = workshop;
    await workshop.uploadVideo();
    await raise(operator, machineId, { attachmentKeys: [key] });
    server.s3Bucket = null;

    expect(await refusalOf(createBackup(workshop))).toBe(
      'fileStoreNotConfigured',
    );
  });
});
