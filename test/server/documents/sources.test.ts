import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { EVERYONE, type SourceCard } from '@models/manuals/Source';
import { setModuleFree } from '@models/plans/PlanOperations';
import {
  publishSource,
  sourcesFor,
  withdrawSource,
} from '@server/manuals/library/sources';
import { atomically } from '@server/pipeline/atomically';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import { ask, contextOf, titlesFor } from '../../support/askManuals';
import { torqueManual } from '../../support/pdfs/torqueManual';
import { giveManual } from '../../support/manuals';
import { openWorkshop, refusalOf, type Workshop } from '../../support/workshop';
import { holdings, NOTHING } from './support';

function publishArticle(
  work: UnitOfWork,
  { orgId, modelId }: Workshop,
  text: string,
  fields: Partial<SourceCard> = {},
) {
  const card: SourceCard = {
    orgId,
    kind: 'article',
    recordId: randomUUID(),
    revision: 1,
    title: 'Flange bolts',
    modelIds: [modelId],
    readers: [EVERYONE],
    preview: text,
    pdf: null,
    ...fields,
  };
  return publishSource(work, card, [
    {
      kind: 'text',
      page: 1,
      printedPage: null,
      headings: [card.title],
      text,
      cells: [],
      warnings: [],
      boxes: [],
      ocr: false,
    },
  ]);
}

test('a republished article replaces its text, and a withdrawn one leaves nothing', async () => {
  const workshop = await openWorkshop();
  const { db } = workshop.server;
  const recordId = randomUUID();

  for (const [revision, torque] of [
    [1, '45 Nm'],
    [2, '60 Nm'],
  ] as const) {
    const text = `Tighten the flange bolts to a torque of ${torque}.`;
    await atomically(db, work =>
      publishArticle(work, workshop, text, { recordId, revision }),
    );
    expect((await ask(workshop.operator, workshop)).citations).toMatchObject([
      { quote: text },
    ]);
  }

  await atomically(db, work => withdrawSource(work, recordId));
  expect(await titlesFor(workshop.agent, workshop)).toEqual([]);
  expect(await holdings(workshop)).toEqual(NOTHING);
  const packs = await db
    .collection('indexPacks')
    .where('orgId', '==', workshop.orgId)
    .get();
  expect(packs.docs.map(pack => pack.get('bytesByKey'))).toEqual([{}]);
});

test('articles published at the same moment are all kept', async () => {
  const workshop = await openWorkshop();
  const titles = ['A', 'B', 'C', 'D', 'E'];

  await Promise.all(
    titles.map(title =>
      atomically(workshop.server.db, work =>
        publishArticle(work, workshop, 'Oil the guides.', { title }),
      ),
    ),
  );

  expect(await titlesFor(workshop.operator, workshop)).toEqual(titles);
});

test('where the plan lacks the knowledge base, manuals answer alone', async () => {
  const workshop = await openWorkshop();
  const { admin, operator, machineId, server } = workshop;
  await giveManual(workshop, torqueManual(45));
  await atomically(server.db, work =>
    publishArticle(work, workshop, 'Oil the guides.'),
  );

  await admin.run(setModuleFree, { module: 'knowledge', free: false });

  expect(await titlesFor(operator, { machineId })).toEqual([
    'Operating manual',
  ]);
  expect(
    await refusalOf(sourcesFor(contextOf(operator), { machineId }, 'article')),
  ).toBe('notInPlan');
});

test('a manual and 200 articles cost at most 20 reads cold, and no index read warm', async () => {
  const workshop = await openWorkshop();
  const { db } = workshop.server;
  await giveManual(workshop, torqueManual(45));
  await atomically(db, work =>
    Promise.all(
      Array.from({ length: 200 }, (_, index) =>
        publishArticle(work, workshop, `Check station ${index}.`),
      ),
    ),
  );
  const getAll = vi.spyOn(db, 'getAll');
  onTestFinished(() => getAll.mockRestore());
  const collectionsRead = async () => {
    getAll.mockClear();
    expect(await titlesFor(workshop.operator, workshop)).toHaveLength(201);
    return getAll.mock.calls
      .flat()
      .map(ref => ref.parent.id)
      .sort();
  };

  expect((await collectionsRead()).length).toBeLessThanOrEqual(20);
  expect(await collectionsRead()).toEqual([
    'indexManifests',
    'machines',
    'organizations',
  ]);
});
