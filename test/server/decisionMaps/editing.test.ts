import { beforeAll, expect, test } from 'vitest';
import {
  decisionMaps,
  getVersionId,
  MAP_LIMITS,
  mapDrafts,
  mapVersions,
} from '@models/decisionMaps/DecisionMap';
import {
  deleteMap,
  deleteMapNode,
  publishMap,
  renameMap,
  withdrawMap,
} from '@models/decisionMaps/MapOperations';
import { linkToMedia } from '@models/media/MediaOperations';
import {
  createMapDraft,
  createQuestion,
  type MapAuthor,
} from '../../../dev/sample/mapAuthoring';
import { createChain } from '../../support/mapGraphs';
import { upload } from '../../support/tickets';
import {
  openWorkshop,
  overwrite,
  refusalOf,
  stored,
  type Workshop,
} from '../../support/workshop';

let workshop: Workshop;
beforeAll(async () => {
  workshop = await openWorkshop();
});

const createDraft = () =>
  createMapDraft(
    workshop.server,
    workshop.admin,
    { title: 'Noise', modelId: workshop.modelId },
    [
      createQuestion('Is it loud?', { Yes: null, No: null }),
      { kind: 'openTicket', text: 'Call us.' },
      { text: 'Grease it.' },
    ],
  );

async function deleteNode({ mapId, loadDraft }: MapAuthor, nodeId: string) {
  const { revision } = (await loadDraft()).nodes.find(
    ({ id }) => id === nodeId,
  )!;
  return workshop.admin.run(deleteMapNode, { mapId, nodeId, revision });
}

const listTexts = async (map: MapAuthor) =>
  (await map.loadDraft()).nodes.map(({ text }) => text);

async function setImage(map: MapAuthor) {
  const imageKey = await upload(workshop.admin, 'nipple.png', 'image/png');
  await map.saveNode('3', { text: 'Grease it.', imageKey });
  return imageKey;
}

const getLinkRefusal = (actor, key) =>
  refusalOf(actor.run(linkToMedia, { key }));

test('concurrent edits of different nodes are all kept', async () => {
  const map = await createDraft();

  await Promise.all([
    map.saveNode('2', { text: 'Second' }),
    map.saveNode('3', { text: 'Third' }),
    map.saveNode(null, { text: 'Added' }),
    map.saveNode(null, { text: 'Added' }),
  ]);

  expect(await listTexts(map)).toEqual([
    'Is it loud?',
    'Second',
    'Third',
    'Added',
    'Added',
  ]);
});

test('an edit or deletion based on an outdated node is refused', async () => {
  const map = await createDraft();
  const { revision } = (await map.loadDraft()).nodes[2]!;
  await map.saveNode('3', { text: 'First edit' });

  const refusals = [
    await refusalOf(map.saveNode('3', { text: 'Second edit', revision })),
    await refusalOf(
      workshop.admin.run(deleteMapNode, {
        mapId: map.mapId,
        nodeId: '3',
        revision,
      }),
    ),
  ];

  expect(refusals).toEqual(['editedMeanwhile', 'editedMeanwhile']);
  expect(await listTexts(map)).toContain('First edit');
});

test('a rename based on an outdated title is refused', async () => {
  const { mapId } = await createDraft();
  const rename = title =>
    workshop.admin.run(renameMap, { mapId, title, previousTitle: 'Noise' });
  await rename('Rattle');

  expect(await refusalOf(rename('Hum'))).toBe('editedMeanwhile');
});

test('saving a node that was deleted restores it, with its image and incoming links', async () => {
  const map = await createDraft();
  const imageKey = await setImage(map);
  await deleteNode(map, '3');

  await map.saveNode('3', { text: 'Restored', imageKey });

  expect(await map.publishDraft()).toEqual({ version: 1 });
  expect(await getLinkRefusal(workshop.operator, imageKey)).toBeNull();
});

test('a new node never gets the id of a deleted one', async () => {
  const map = await createDraft();
  await deleteNode(map, '3');

  expect(await map.saveNode(null, { text: 'Added' })).toEqual({ nodeId: '4' });
});

test('the start node can be deleted only once another is the start', async () => {
  const map = await createDraft();
  expect(await refusalOf(deleteNode(map, '1'))).toBe('startNodeRequired');

  await map.saveNode('3', { text: 'Grease it.', makeStart: true });

  expect(await refusalOf(deleteNode(map, '1'))).toBeNull();
});

test.each([
  ['a question without answers', createQuestion('Why?', {}), 'invalid'],
  [
    'duplicate answers',
    createQuestion('Why?', { Yes: '1', yes: '2' }),
    'invalid',
  ],
  [
    'an order without a part',
    { kind: 'orderPart', text: 'Order it.' },
    'invalid',
  ],
  [
    'an unknown part',
    { kind: 'orderPart', text: 'Order it.', partId: 'other' },
    'notFound',
  ],
] as const)('a node with %s is refused', async (_, fields, expected) => {
  const map = await createDraft();

  expect(await refusalOf(map.saveNode('3', fields))).toBe(expected);
});

test('a node past the limit is refused', async () => {
  const map = await createDraft();
  const { nodeCount } = MAP_LIMITS;
  await overwrite(mapDrafts, map.mapId, {
    nodes: createChain(nodeCount).nodes.map(node => ({
      ...node,
      revision: 'first',
    })),
    lastNodeNumber: nodeCount,
  });

  expect(await refusalOf(map.saveNode(null, { text: 'One more' }))).toBe(
    'mapTooLarge',
  );
});

test('publishing is refused with the nodes that have problems', async () => {
  const map = await createDraft();
  await deleteNode(map, '2');
  await map.saveNode('3', createQuestion('Again?', { Yes: '3' }));
  await map.saveNode(null, { text: 'Unlinked' });

  await expect(map.publishDraft()).rejects.toMatchObject({
    reason: { code: 'mapHasProblems', values: { steps: '1, 4, 3' } },
  });
  expect(await stored(decisionMaps, map.mapId)).toBeNull();
});

test('publishing is refused if the draft changed after it was reviewed', async () => {
  const { mapId, loadDraft, saveNode } = await createDraft();
  const { revision } = await loadDraft();
  await saveNode('3', { text: 'Unreviewed' });

  expect(
    await refusalOf(workshop.admin.run(publishMap, { mapId, revision })),
  ).toBe('editedMeanwhile');
});

test('publishing one revision twice creates one version', async () => {
  const map = await createDraft();

  expect(await Promise.all([map.publishDraft(), map.publishDraft()])).toEqual([
    { version: 1 },
    { version: 1 },
  ]);
});

test('later edits and versions leave a published version unchanged', async () => {
  const { mapId, saveNode, publishDraft } = await createDraft();
  await publishDraft();
  const first = await stored(decisionMaps, mapId);

  await saveNode('3', { text: 'Oil it.' });
  expect(await stored(decisionMaps, mapId)).toEqual(first);
  await publishDraft();

  const id = getVersionId(mapId, 1);
  expect(await stored(mapVersions, id)).toEqual({ ...first, id });
  expect(await stored(decisionMaps, mapId)).toMatchObject({ version: 2 });
});

test('a map can be deleted only once it is withdrawn', async () => {
  const { mapId, loadDraft, publishDraft } = await createDraft();
  await publishDraft();
  const payload = { mapId, revision: (await loadDraft()).revision };
  expect(await refusalOf(workshop.admin.run(deleteMap, payload))).toBe(
    'mapIsPublished',
  );

  await workshop.admin.run(withdrawMap, { mapId });
  await workshop.admin.run(deleteMap, payload);

  expect([await loadDraft(), await stored(decisionMaps, mapId)]).toEqual([
    null,
    null,
  ]);
});

test('a file that is not a raster image is refused', async () => {
  const map = await createDraft();
  const imageKey = await upload(workshop.admin, 'plan.svg', 'image/svg+xml');

  expect(await refusalOf(map.saveNode('3', { text: 'Look.', imageKey }))).toBe(
    'notAnImage',
  );
});

test('only an admin can open an image that is not published', async () => {
  const map = await createDraft();
  await map.publishDraft();
  const key = await setImage(map);

  expect(await getLinkRefusal(workshop.admin, key)).toBeNull();
  expect(await getLinkRefusal(workshop.operator, key)).toBe('notFound');
});

test('an earlier version’s image stays readable until the map is withdrawn', async () => {
  const map = await createDraft();
  const key = await setImage(map);
  await map.publishDraft();
  await setImage(map);
  await map.publishDraft();
  expect(await getLinkRefusal(workshop.operator, key)).toBeNull();

  await workshop.admin.run(withdrawMap, { mapId: map.mapId });

  expect(await getLinkRefusal(workshop.operator, key)).toBe('notFound');
});

test('publishing discards an image that was replaced before any version showed it', async () => {
  const map = await createDraft();
  const replacedKey = await setImage(map);
  await setImage(map);

  await map.publishDraft();

  expect(await getLinkRefusal(workshop.admin, replacedKey)).toBe('notFound');
});
