import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { users } from '@models/accounts/User';
import { DAY, HOUR } from '@models/common/Time';
import { IMPORT_RETENTION_DAYS } from '@models/imports/ImportLimits';
import { resumeImport, stopImport } from '@models/imports/ImportOperations';
import { importBatches, importRuns } from '@models/imports/ImportRun';
import { machines } from '@models/machines/Machine';
import { JOB_LEASE_MS } from '@server/imports/importJobs';
import { machineTarget } from '@server/imports/machineTarget';
import { sweepImports } from '@server/imports/sweepImports';
import { uploads } from '@server/media/upload';
import { MAX_LOST_JOBS } from '@server/pipeline/jobQueue';
import { createMachinesCsv } from '../../support/spreadsheets';
import { openImportFixture } from './support';

const BATCH_SIZE = 2;
const ROW_COUNT = 5;
const COMPLETE = {
  state: 'done',
  counts: { added: ROW_COUNT, existing: 0, rejected: 0 },
};

let fixture;
let importId: string;
beforeEach(async () => {
  const batchSize = vi
    .spyOn(machineTarget, 'batchSize', 'get')
    .mockReturnValue(BATCH_SIZE);
  fixture = await openImportFixture();
  importId = await fixture.queueImport(createMachinesCsv(ROW_COUNT));
  return () => batchSize.mockRestore();
});

/** Runs `interruption` between the reads and the commit of the second batch. */
function interruptSecondBatch(interruption: () => Promise<unknown>) {
  const { addRows } = machineTarget;
  const spy = vi
    .spyOn(machineTarget, 'addRows')
    .mockImplementationOnce(addRows)
    .mockImplementationOnce(async (context, rows) => {
      const ids = await addRows(context, rows);
      await interruption();
      return ids;
    });
  onTestFinished(() => spy.mockRestore());
}

const sweepAfter = (delayMs: number) =>
  sweepImports({ ...fixture.server, now: () => Date.now() + delayMs });

const countImportedMachines = async () =>
  (await fixture.listDocuments(machines)).filter(({ serial }) =>
    serial.startsWith('M-'),
  ).length;

test('the sweep resumes an import whose worker died half-way', async () => {
  await new Promise<void>(onWorkerDied => {
    interruptSecondBatch(() => new Promise(() => onWorkerDied()));
    fixture.runJob(importId);
  });
  expect(await countImportedMachines()).toBe(BATCH_SIZE);

  await sweepAfter(JOB_LEASE_MS);

  expect(await fixture.runJob(importId)).toMatchObject(COMPLETE);
  expect(await countImportedMachines()).toBe(ROW_COUNT);
});

test('a job that throws is replaced without waiting for the sweep', async () => {
  interruptSecondBatch(() => Promise.reject(new Error('Connection reset.')));
  await fixture.runJob(importId);

  expect(await fixture.runJob(importId)).toMatchObject(COMPLETE);
});

test('a worker that outlives its lease commits nothing', async () => {
  interruptSecondBatch(() => sweepAfter(JOB_LEASE_MS));
  await fixture.runJob(importId);

  expect(await countImportedMachines()).toBe(BATCH_SIZE);
});

test('a job that reaches its deadline queues a job for the rest', async () => {
  let now = Date.now();
  const slowWorker = { ...fixture.server, now: () => (now += HOUR) };
  expect((await fixture.runJob(importId, slowWorker)).counts.added).toBe(
    BATCH_SIZE,
  );

  expect(await fixture.runJob(importId)).toMatchObject(COMPLETE);
});

test('a trigger that is delivered twice imports once', async () => {
  await Promise.all([fixture.runJob(importId), fixture.runJob(importId)]);

  expect(await fixture.getRun(importId)).toMatchObject(COMPLETE);
});

test('two overlapping imports of one file add each machine once', async () => {
  interruptSecondBatch(() => fixture.runImport(createMachinesCsv(ROW_COUNT)));
  const { counts } = await fixture.runJob(importId);

  expect(counts).toEqual({
    added: BATCH_SIZE,
    existing: ROW_COUNT - BATCH_SIZE,
    rejected: 0,
  });
  expect(await countImportedMachines()).toBe(ROW_COUNT);
});

test('a stopped import continues after its last batch', async () => {
  interruptSecondBatch(() => fixture.admin.run(stopImport, { importId }));
  expect(await fixture.runJob(importId)).toMatchObject({
    state: 'stopped',
    counts: { added: BATCH_SIZE },
  });

  await fixture.admin.run(resumeImport, { importId });

  expect(await fixture.runJob(importId)).toMatchObject(COMPLETE);
});

test('fails after MAX_LOST_JOBS jobs without progress', async () => {
  for (let lostCount = 1; lostCount <= MAX_LOST_JOBS; lostCount++) {
    await sweepAfter(lostCount * JOB_LEASE_MS);
  }

  expect(await fixture.getRun(importId)).toMatchObject({
    state: 'failed',
    failure: { code: 'importInterrupted' },
  });
});

test.each([{ active: false }, { role: 'agent' }])(
  'fails when its admin becomes %o',
  async change => {
    await fixture.server.db
      .doc(`${users.name}/${fixture.admin.id}`)
      .update(change);

    expect(await fixture.runJob(importId)).toMatchObject({
      state: 'failed',
      counts: { added: 0 },
    });
  },
);

test('the sweep deletes the report and the file after the retention period', async () => {
  await fixture.runJob(importId);
  await sweepAfter(IMPORT_RETENTION_DAYS * DAY);

  expect(await fixture.listDocuments(importRuns)).toEqual([]);
  expect(await fixture.listDocuments(importBatches)).toEqual([]);
  expect(await fixture.listDocuments(uploads)).toMatchObject([
    { discarded: true },
  ]);
  expect(await countImportedMachines()).toBe(ROW_COUNT);
});
