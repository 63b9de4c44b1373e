import { beforeEach, expect, test, vi } from 'vitest';
import { documents } from '@models/manuals/Document';
import {
  deleteDocument,
  replaceDocument,
  retryIndexing,
} from '@models/manuals/DocumentOperations';
import { sourceRefOf } from '@models/manuals/Source';
import { savedPassages } from '@server/manuals/library/indexing/chunks';
import {
  type IndexJob,
  jobsByDueTime,
  LEASE,
  type Reading,
} from '@server/manuals/library/indexing/jobs';
import { claimJob, LeaseEnded } from '@server/manuals/library/indexing/lease';
import { runReadingStep } from '@server/manuals/library/indexing/readingStep';
import {
  replaceLapsedJobs,
  runJob,
} from '@server/manuals/library/indexing/runJob';
import { sourcesFor } from '@server/manuals/library/sources';
import { readManual } from '@server/manuals/reading';
import { openServer } from '@server/openServer';
import { readPage } from '@server/pipeline/runQuery';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import { contextOf } from '../../support/askManuals';
import { torqueManual } from '../../support/pdfs/torqueManual';
import { isolatedDatabase } from '../../support/isolatedDatabase';
import { submitManual, uploadPdf } from '../../support/manuals';
import { manualPdf } from '../../../dev/sample/manualPdf';
import { openWorkshop } from '../../support/workshop';
import { holdings, NOTHING } from './support';

/** A worker that reaches this page is never heard of again, as after running out of memory. */
const deadly = vi.hoisted(() => ({ page: 0, onDeath: () => {} }));

vi.mock(import('@server/manuals/reading'), async importOriginal => {
  const reading = await importOriginal();
  return {
    ...reading,
    async openManual(bytes) {
      const manual = await reading.openManual(bytes);
      return {
        ...manual,
        readPages: (first, last, options) =>
          first <= deadly.page && deadly.page <= last
            ? new Promise(() => deadly.onDeath())
            : manual.readPages(first, last, options),
      };
    },
  };
});

beforeEach(() => {
  deadly.page = 0;
});

/** No trigger fires here, so each test delivers the jobs itself. */
async function withPendingManual() {
  const server = openServer({ db: isolatedDatabase() });
  const workshop = await openWorkshop(server);
  const pdf = await manualPdf([
    ...torqueManual(45),
    'Use no solvent on the guides.',
  ]);
  const documentId = await submitManual(workshop, pdf);
  const jobs = () => readPage(server.db, jobsByDueTime({}));
  const deliver = (id: string) =>
    new Promise<void>((resolve, reject) => {
      deadly.onDeath = resolve;
      runJob(server, id).then(resolve, reject);
    });
  return {
    ...workshop,
    pdf,
    documentId,
    jobs,
    document: async () =>
      (await new UnitOfWork(server.db).get(documents, documentId))!,
    claimNext: async () =>
      (await claimJob(server, (await jobs())[0].id)) as IndexJob<Reading>,
    sweepAfter: (ms: number) =>
      replaceLapsedJobs({ ...server, now: () => Date.now() + ms }),
    async deliverAll() {
      for (const { id } of await jobs()) {
        await deliver(id);
      }
    },
  };
}

test('a trigger delivered twice, at once and again later, indexes once', async () => {
  const library = await withPendingManual();
  const [{ id }] = await library.jobs();

  await Promise.all([runJob(library.server, id), runJob(library.server, id)]);
  await runJob(library.server, id);

  expect(await library.document()).toMatchObject({
    published: { number: 1 },
    superseded: [],
  });
  expect(await holdings(library)).toMatchObject({
    docChunks: 4,
    indexParts: 1,
  });
  expect(await library.jobs()).toEqual([]);
});

test('indexing in many steps shows progress and gives what one step gives', async () => {
  const library = await withPendingManual();

  const progress = [];
  while ((await library.jobs()).length > 0) {
    await runReadingStep(library.server, await library.claimNext(), 0);
    progress.push((await library.document()).pagesRead);
  }

  const { indexState, runId } = await library.document();
  expect({ indexState, progress }).toEqual({
    indexState: 'indexed',
    progress: [1, 2, 3, 4],
  });
  expect(await savedPassages(library.server.db, runId)).toEqual(
    (await readManual(library.pdf)).passages,
  );
});

test('the sweep resumes after a killed worker, but only once its lease is over', async () => {
  const library = await withPendingManual();
  await runReadingStep(library.server, await library.claimNext(), 0);
  const killed = await library.claimNext();

  await library.sweepAfter(0);
  expect(await library.jobs()).toEqual([killed]);

  await library.sweepAfter(LEASE);
  expect(await library.jobs()).toMatchObject([
    { claimed: false, task: { nextPage: 2 } },
  ]);
  await library.deliverAll();
  expect((await library.document()).indexState).toBe('indexed');
});

test('a worker that outlives its lease writes nothing', async () => {
  const library = await withPendingManual();
  const stalled = await library.claimNext();
  await library.sweepAfter(LEASE);

  await expect(runReadingStep(library.server, stalled)).rejects.toThrow(
    LeaseEnded,
  );

  expect(await holdings(library)).toEqual({ ...NOTHING, uploads: 1 });
});

test('a page that kills every worker fails the file and is named', async () => {
  const library = await withPendingManual();
  deadly.page = 3;

  for (let round = 0; round < 6; round++) {
    await library.deliverAll();
    await library.sweepAfter(LEASE);
  }

  expect(await library.document()).toMatchObject({
    indexState: 'failed',
    failure: { reason: 'stuck', page: 3 },
  });
  expect(await holdings(library)).toEqual({ ...NOTHING, uploads: 1 });

  deadly.page = 0;
  await library.admin.run(retryIndexing, { documentId: library.documentId });
  await library.deliverAll();
  expect((await library.document()).indexState).toBe('indexed');
});

test('fault 19: a job delivered after its document was deleted leaves nothing', async () => {
  const library = await withPendingManual();
  await runReadingStep(library.server, await library.claimNext(), 0);

  await library.admin.run(deleteDocument, { documentId: library.documentId });
  await library.deliverAll();

  expect(await holdings(library)).toEqual(NOTHING);
  expect(await library.jobs()).toEqual([]);
});

test('fault 19: the old revision answers until the last step of the new one', async () => {
  const library = await withPendingManual();
  const { server, admin, operator, documentId, machineId } = library;
  await library.deliverAll();
  await admin.run(replaceDocument, {
    documentId,
    fileKey: await uploadPdf(library, torqueManual(60)),
  });

  const answering = [];
  for (let step = 0; step < 3; step++) {
    await runReadingStep(server, await library.claimNext(), 0);
    const sources = await sourcesFor(contextOf(operator, server), {
      machineId,
    });
    answering.push(sources.map(({ id }) => sourceRefOf(id).revision));
  }

  expect(answering).toEqual([[1], [1], [2]]);
});
