import { beforeAll, expect, test } from 'vitest';
import { findArticles } from '@models/knowledge/KnowledgeOperations';
import { addMachineModel } from '@models/machines/MachineOperations';
import { createArticle, searchTitles } from '../../support/knowledge';
import { openWorkshop, type Workshop } from '../../support/workshop';

const PUBLISHED_BODIES = {
  'Annual service': 'Replace the return filter and the oil.',
  'Fault E-04': 'The guard door switch is misaligned.',
  'Replacing the filter': 'Unscrew the lid.',
  'Ölkühler reinigen': 'Lamellen mit Druckluft ausblasen.',
  更换滤芯: '每两千小时更换一次。',
};

let workshop: Workshop;
let latheModelId: string;
beforeAll(async () => {
  workshop = await openWorkshop();
  latheModelId = (await workshop.admin.run(addMachineModel, { name: 'Lathe' }))
    .id;
  for (const [title, body] of Object.entries(PUBLISHED_BODIES)) {
    await createArticle(workshop, { title, body });
  }
  await createArticle(workshop, {
    title: 'Lathe chuck',
    modelIds: [latheModelId],
  });
  await createArticle(workshop, { title: 'Draft notes', publish: false });
});

test("an empty search lists the published articles of a customer's models by title", async () => {
  expect(await searchTitles(workshop.operator)).toEqual(
    Object.keys(PUBLISHED_BODIES),
  );
});

test('title matches come before body matches', async () => {
  expect(await searchTitles(workshop.operator, { search: 'filter' })).toEqual([
    'Replacing the filter',
    'Annual service',
  ]);
});

test.each([
  ['MISALI', ['Fault E-04']],
  ['e04', ['Fault E-04']],
  ['E-05', []],
  ['oil filter', ['Annual service']],
  ['olkuhler', ['Ölkühler reinigen']],
  ['滤芯', ['更换滤芯']],
])('the search "%s" finds %j', async (search, expected) => {
  expect(await searchTitles(workshop.operator, { search })).toEqual(expected);
});

test('staff filter by model', async () => {
  expect(await searchTitles(workshop.agent, { modelId: latheModelId })).toEqual(
    ['Lathe chuck'],
  );
});

test('staff filter by state', async () => {
  expect(await searchTitles(workshop.agent, { states: ['draft'] })).toEqual([
    'Draft notes',
  ]);
});

test("a machine limits the search to that machine's model", async () => {
  const { agent, machineId } = workshop;
  expect(await searchTitles(agent, { machineId, search: 'chain' })).toEqual([
    'Draft notes',
  ]);
});

test.each([
  [4, true],
  [5, false],
])('with limit %i of five matches, hasMore is %s', async (limit, expected) => {
  const { articles, hasMore } = await workshop.operator.run(findArticles, {
    limit,
  });
  expect(articles).toHaveLength(limit);
  expect(hasMore).toBe(expected);
});
