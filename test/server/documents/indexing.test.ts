import { beforeAll, expect, test } from 'vitest';
import { retryIndexing } from '@models/manuals/DocumentOperations';
import { chunksByPage } from '@server/manuals/library/indexing/chunks';
import { ask } from '../../support/askManuals';
import {
  createNoisePages,
  torqueManual,
} from '../../support/pdfs/torqueManual';
import { giveManual, reviseManual, settled } from '../../support/manuals';
import { manualPdf } from '../../../dev/sample/manualPdf';
import { photoPage } from '../../support/pdfs/photoPage';
import { scannedPage } from '../../support/pdfs/scannedPage';
import {
  openWorkshop,
  refusalOf,
  storedAll,
  type Workshop,
} from '../../support/workshop';
import { holdings } from './support';

let failing: Workshop;
beforeAll(async () => {
  failing = await openWorkshop();
});

test('an indexed manual has one chunk for each page with text', async () => {
  const workshop = await openWorkshop();
  const [first, ...rest] = torqueManual(45);

  const { document, documentId, sourceId } = await giveManual(workshop, [
    first,
    [],
    ...rest,
  ]);

  expect(document).toMatchObject({
    modelId: workshop.modelId,
    indexState: 'indexed',
    pages: 4,
    published: { number: 1, unsearchablePages: [], ocrPages: [] },
  });
  expect(
    await storedAll(chunksByPage({ runId: document.runId })),
  ).toMatchObject([
    { documentId, page: 1 },
    { documentId, page: 3, text: expect.stringContaining('45 Nm') },
    { documentId, page: 4 },
  ]);
  const { citations } = await ask(workshop.operator, workshop);
  expect(citations[0]).toMatchObject({ sourceId, page: 3 });
  expect(
    await refusalOf(workshop.admin.run(retryIndexing, { documentId })),
  ).toBe('indexStateChanged');
});

test('an index too large for one record is stored in parts, and answers', async () => {
  const workshop = await openWorkshop();

  await giveManual(workshop, [...createNoisePages(), ...torqueManual(45)]);

  expect((await holdings(workshop)).indexParts).toBeGreaterThan(1);
  expect((await ask(workshop.operator, workshop)).citations[0].page).toBe(302);
});

test.for([
  ['notPdf', async () => Buffer.from('Part number;Price')],
  ['damaged', async () => (await manualPdf(torqueManual(45))).subarray(0, 300)],
  [
    'passwordProtected',
    () => manualPdf(torqueManual(45), { document: { userPassword: 'secret' } }),
  ],
  ['tooManyPages', () => manualPdf(Array(3001).fill([]))],
  ['nothingSearchable', () => manualPdf([[], []])],
] as const)('a file fails with the reason %s', async ([reason, bytes]) => {
  const { document } = await giveManual(failing, await bytes());

  expect(document).toMatchObject({
    indexState: 'failed',
    failure: { reason },
    published: null,
  });
  expect((await ask(failing.operator, failing)).citations).toEqual([]);
});

test('a failed file can be tried again, or exchanged for the first revision', async () => {
  const workshop = await openWorkshop();
  const { documentId, document } = await giveManual(
    workshop,
    Buffer.from('plain text'),
  );

  await workshop.admin.run(retryIndexing, { documentId });
  const retried = await settled(workshop, documentId);
  expect(retried).toMatchObject({
    fileKey: document.fileKey,
    failure: { reason: 'notPdf' },
  });
  expect(retried.runId).not.toBe(document.runId);

  expect(
    (await reviseManual(workshop, documentId, torqueManual(45))).document,
  ).toMatchObject({
    indexState: 'indexed',
    failure: null,
    published: { number: 1 },
    superseded: [],
  });
});

test('fault 22: a scan is read by OCR, and its answers say so', async () => {
  const workshop = await openWorkshop();

  const { document } = await giveManual(workshop, [
    await scannedPage(torqueManual(45).flat()),
  ]);

  expect(document.published).toMatchObject({
    ocrPages: [1],
    unsearchablePages: [],
  });
  const answer = await ask(workshop.operator, workshop);
  expect(answer.text).toContain('45 Nm');
  expect(answer.citations[0].ocr).toBe(true);
});

test('fault 22: pictures with no text are not reported as indexed', async () => {
  const { document } = await giveManual(failing, [await photoPage()]);

  expect(document).toMatchObject({
    indexState: 'failed',
    failure: { reason: 'nothingSearchable' },
  });
});

test('fault 22: a half-scanned manual names the pages that cannot be searched', async () => {
  const [first, second] = torqueManual(45);
  const photo = await photoPage();

  const { document } = await giveManual(await openWorkshop(), [
    first,
    photo,
    second,
    photo,
  ]);

  expect(document).toMatchObject({
    indexState: 'indexed',
    published: { unsearchablePages: [2, 4] },
  });
});
