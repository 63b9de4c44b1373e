import { expect, test } from 'vitest';
import { documents } from '@models/manuals/Document';
import {
  deleteDocument,
  dropReplacement,
  findEdition,
  replaceDocument,
} from '@models/manuals/DocumentOperations';
import { linkToMedia } from '@models/media/MediaOperations';
import { uploadParts } from '@server/media/firestoreParts';
import { ask } from '../../support/askManuals';
import { torqueManual } from '../../support/pdfs/torqueManual';
import {
  giveManual,
  reviseManual,
  settled,
  submitManual,
  uploadPdf,
} from '../../support/manuals';
import { TRIGGER_TIMEOUT } from '../../support/stack';
import { openWorkshop, refusalOf, stored } from '../../support/workshop';
import { holdings, NOTHING } from './support';

const ONE_MANUAL = {
  docChunks: 3,
  indexParts: 1,
  uploads: 1,
  listings: 1,
  publishedSources: 1,
};

const longManual = (newtonMetres: number) => [
  ...torqueManual(newtonMetres),
  ...Array.from(
    { length: 1200 },
    (_, index) =>
      `Station ${index} takes the blank from the feeder and checks it.`,
  ),
];

test('fault 19: a replaced manual never answers again', async () => {
  const workshop = await openWorkshop();
  const { operator, machineId } = workshop;
  const { documentId, sourceId, document } = await giveManual(
    workshop,
    torqueManual(45),
  );
  expect((await ask(operator, { machineId })).text).toContain('45 Nm');

  await reviseManual(workshop, documentId, torqueManual(60));

  const answer = await ask(operator, { machineId });
  expect(answer.text).toContain('60 Nm');
  expect(JSON.stringify(answer)).not.toContain('45 Nm');
  expect(answer.citations[0].sourceId).not.toBe(sourceId);
  expect(await settled(workshop, documentId)).toMatchObject({
    published: { number: 2 },
    superseded: [{ number: 1 }],
  });
  expect(
    await refusalOf(operator.run(linkToMedia, { key: document.fileKey })),
  ).toBe('notFound');
  await expect
    .poll(() => holdings(workshop), TRIGGER_TIMEOUT)
    .toMatchObject({
      indexParts: 1,
      uploads: 1,
    });
});

test('fault 19: deleting a manual while it is being indexed leaves nothing', async () => {
  const workshop = await openWorkshop();
  const { admin, operator, machineId, server } = workshop;
  const documentId = await submitManual(workshop, longManual(45));
  const { fileKey, runId } = (await stored(documents, documentId))!;
  await expect
    .poll(
      async () => (await stored(documents, documentId))?.pagesRead,
      TRIGGER_TIMEOUT,
    )
    .toBeGreaterThan(0);

  await admin.run(deleteDocument, { documentId });

  const jobs = server.db.collection('indexJobs').where('runId', '==', runId);
  await expect
    .poll(async () => (await jobs.get()).size, TRIGGER_TIMEOUT)
    .toBe(0);
  expect(await holdings(workshop)).toEqual(NOTHING);
  expect(await stored(uploadParts, `${fileKey}_0`)).toBeNull();
  expect(await ask(operator, { machineId })).toMatchObject({
    answered: false,
    citations: [],
  });
});

test('fault 19: a deleted manual stops answering at once, although its index is in memory', async () => {
  const workshop = await openWorkshop();
  const { admin, operator, machineId } = workshop;
  const { documentId } = await giveManual(workshop, torqueManual(45));
  expect((await ask(operator, { machineId })).text).toContain('45 Nm');

  await admin.run(deleteDocument, { documentId });

  expect((await ask(operator, { machineId })).citations).toEqual([]);
  expect(await refusalOf(operator.run(findEdition, { documentId }))).toBe(
    'notFound',
  );
  await expect.poll(() => holdings(workshop), TRIGGER_TIMEOUT).toEqual(NOTHING);
});

test('a failed replacement leaves the old revision, and can be dropped', async () => {
  const workshop = await openWorkshop();
  const { admin, operator, machineId } = workshop;
  const { documentId, document: original } = await giveManual(
    workshop,
    torqueManual(45),
  );

  const { document } = await reviseManual(
    workshop,
    documentId,
    Buffer.from('plain text'),
  );

  expect(document).toMatchObject({
    indexState: 'failed',
    published: { number: 1 },
  });
  expect((await ask(operator, { machineId })).text).toContain('45 Nm');

  await admin.run(dropReplacement, { documentId });
  expect(await stored(documents, documentId)).toEqual(original);
  await expect
    .poll(() => holdings(workshop), TRIGGER_TIMEOUT)
    .toEqual(ONE_MANUAL);
  expect(await refusalOf(admin.run(dropReplacement, { documentId }))).toBe(
    'indexStateChanged',
  );
});

test('of two replacements in quick succession, the later one is published', async () => {
  const workshop = await openWorkshop();
  const { admin, operator, machineId } = workshop;
  const { documentId } = await giveManual(workshop, torqueManual(45));
  const keys = [
    await uploadPdf(workshop, longManual(50)),
    await uploadPdf(workshop, torqueManual(60)),
  ];

  for (const fileKey of keys) {
    await admin.run(replaceDocument, { documentId, fileKey });
  }

  await settled(workshop, documentId);
  await expect
    .poll(() => holdings(workshop), TRIGGER_TIMEOUT)
    .toEqual(ONE_MANUAL);
  expect((await ask(operator, { machineId })).text).toContain('60 Nm');
});
