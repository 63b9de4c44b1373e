import { once } from 'node:events';
import { beforeEach, expect, test, vi } from 'vitest';
import { catalogues } from '@models/catalogues/Catalogue';
import {
  cancelConversion,
  convertCadFile,
} from '@models/catalogues/CatalogueOperations';
import { MINUTE } from '@models/common/Time';
import { partCount } from '@models/media/StoredFile';
import { convertCad } from '@server/catalogues/cad/convertCad';
import { sweepConversions } from '@server/catalogues/cadJobs';
import { processCadJob } from '@server/catalogues/processCadJob';
import { uploads } from '@server/media/upload';
import { MAX_LOST_JOBS } from '@server/pipeline/jobQueue';
import { publishCadFile } from '../../../dev/cad/publishCadFile';
import { writeStep } from '../../../dev/cad/writeStep';
import { FILTER_UNIT, FILTER_UNIT_TREE, formatTree } from '../../support/cad';
import { loadRecord } from '../../support/orders';
import { openWorkshop, stored } from '../../support/workshop';
import { type CatalogueFixture, GLB, openCatalogueFixture } from './support';

let fixture: CatalogueFixture;
beforeEach(async () => {
  fixture = await openCatalogueFixture();
});

async function expireLease() {
  const { dueAt } = await fixture.getConversion();
  await sweepConversions({ ...fixture.server, now: () => dueAt });
}

/** A converter that ends only when it is aborted. */
const createEndlessConverter =
  (onStart: () => unknown) => async (_bytes, onStage, signal) => {
    await onStart();
    onStage('meshing');
    await once(signal, 'abort');
    throw new Error('Aborted.');
  };

test('the triggered Function converts a STEP file in its thread', async () => {
  const { server, admin, modelId } = await openWorkshop();
  const file = { name: 'unit.step', bytes: writeStep(FILTER_UNIT) };

  await publishCadFile(server, admin, modelId, file);

  expect(formatTree(await stored(catalogues, modelId))).toEqual(
    FILTER_UNIT_TREE,
  );
});

test('the conversion record shows the current stage', async () => {
  await fixture.queueFile();

  const { state } = await fixture.runJob(async (bytes, onStage) => {
    onStage('meshing');
    await expect
      .poll(fixture.getConversion)
      .toMatchObject({ state: 'meshing' });
    return convertCad(bytes, onStage);
  });

  expect(state).toBe('done');
});

test('the CAD file is discarded once it is converted', async () => {
  const { file } = await fixture.convertFile();

  expect(await loadRecord(fixture, uploads, file.key)).toMatchObject({
    discarded: true,
  });
});

test('a truncated file fails with the reason, and leaves the draft and the published catalogue', async () => {
  await fixture.convertFile();
  await fixture.publishDraft();
  const before = [await fixture.getDraft(), await fixture.getPublished()];

  const conversion = await fixture.convertFile(
    writeStep(FILTER_UNIT).subarray(0, 5000),
  );

  expect(conversion).toMatchObject({
    state: 'failed',
    failure: { code: 'cadTruncated' },
  });
  expect([await fixture.getDraft(), await fixture.getPublished()]).toEqual(
    before,
  );
});

test('a file of 50 MB and one byte is refused', async () => {
  const { server, admin, modelId } = fixture;
  const size = 50 * 2 ** 20 + 1;
  const fileKey = await fixture.uploadFile(GLB);
  const partDigests = { ...Array(partCount(size)).fill('digest') };
  await server.db.doc(`uploads/${fileKey}`).update({ size, partDigests });

  await expect(
    admin.run(convertCadFile, { modelId, fileKey }),
  ).rejects.toMatchObject({
    reason: { code: 'fileTooLarge', values: { megabytes: 50 } },
  });
  expect(await fixture.getConversion()).toBeNull();
});

test('a trigger that is delivered twice converts once', async () => {
  const { jobId } = await fixture.queueFile();
  const convert = vi.fn(convertCad);

  await Promise.all(
    [1, 2].map(() => processCadJob(fixture.server, jobId, convert)),
  );

  expect(convert).toHaveBeenCalledOnce();
  expect(formatTree(await fixture.getDraft())).toEqual(FILTER_UNIT_TREE);
});

test('a worker whose lease has expired commits nothing, and the next job converts', async () => {
  await fixture.queueFile();

  await fixture.runJob(async (bytes, onStage) => {
    await expireLease();
    return convertCad(bytes, onStage);
  });
  expect(await fixture.getDraft()).toBeNull();

  expect(await fixture.runJob()).toMatchObject({ state: 'done' });
});

test('a conversion fails after MAX_LOST_JOBS expired leases', async () => {
  await fixture.queueFile();

  for (let count = 0; count < MAX_LOST_JOBS; count++) {
    await expireLease();
  }

  expect((await fixture.getConversion()).failure.code).toBe('cadInterrupted');
});

test('cancelling aborts the running conversion', async () => {
  const { server, admin, modelId } = fixture;
  const { jobId } = await fixture.queueFile();

  await processCadJob(
    server,
    jobId,
    createEndlessConverter(() => admin.run(cancelConversion, { modelId })),
  );

  expect(await fixture.getConversion()).toBeNull();
});

test('a conversion is aborted after its timeout', async () => {
  const { jobId } = await fixture.queueFile();
  let now = Date.now();
  const server = { ...fixture.server, now: () => now };

  await processCadJob(
    server,
    jobId,
    createEndlessConverter(() => (now += 9 * MINUTE)),
  );

  expect((await fixture.getConversion()).failure.code).toBe('cadTimeout');
});
