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
import {
  giveManual,
  reviseManual,
  settled,
  submitManual,
  uploadPdf,
} from '../../support/manuals';
import { openWorkshop, refusalOf, stored } from '../../support/workshop';
import { ask, eventually, holdings, torqueManual } from './support';

const NOTHING = {
  docChunks: 0,
  indexParts: 0,
  uploads: 0,
  listings: 0,
  publishedSources: 0,
};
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

test('fault 19: a replaced manual answers until its successor is ready, and never after', async () => {
  const workshop = await openWorkshop();
  const { admin, operator, machineId } = workshop;
  const { documentId, sourceId, document } = await giveManual(
    workshop,
    torqueManual(45),
  );

  const fileKey = await uploadPdf(workshop, longManual(60));
  await admin.run(replaceDocument, { documentId, fileKey });
  const values: string[] = [];
  await eventually(async () => {
    values.push(
      /\d+ Nm/.exec((await ask(operator, { machineId })).text)?.[0] ?? 'none',
    );
    return values.at(-1);
  }).toBe('60 Nm');

  expect([...new Set(values)]).toEqual(['45 Nm', '60 Nm']);
  const answer = await ask(operator, { machineId });
  expect(JSON.stringify(answer)).not.toContain('45 Nm');
  expect(answer.citations[0].sourceId).not.toBe(sourceId);
  expect(await settled(workshop, documentId)).toMatchObject({
    published: { number: 2 },
    superseded: [{ number: 1 }],
  });
  expect(
    await refusalOf(operator.run(linkToMedia, { key: document.fileKey })),
  ).toBe('notFound');
  await eventually(() => holdings(workshop.orgId)).toMatchObject({
    indexParts: 1,
    uploads: 1,
  });
});

test('fault 19: deleting a manual while it is being indexed leaves nothing', async () => {
  const workshop = await openWorkshop();
  const { admin, operator, machineId, orgId, server } = workshop;
  const documentId = await submitManual(workshop, longManual(45));
  const { fileKey, runId } = (await stored(documents, documentId))!;
  await eventually(
    async () => (await stored(documents, documentId))?.pagesRead,
  ).toBeGreaterThan(0);

  await admin.run(deleteDocument, { documentId });

  const jobs = server.db.collection('indexJobs').where('runId', '==', runId);
  await eventually(async () => (await jobs.get()).size).toBe(0);
  expect(await holdings(orgId)).toEqual(NOTHING);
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
  await eventually(() => holdings(workshop.orgId)).toEqual(NOTHING);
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
  await eventually(() => holdings(workshop.orgId)).toEqual(ONE_MANUAL);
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
  await eventually(() => holdings(workshop.orgId)).toEqual(ONE_MANUAL);
  expect((await ask(operator, { machineId })).text).toContain('60 Nm');
});
