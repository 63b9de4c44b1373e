import { beforeEach, describe, expect, test } from 'vitest';
import { catalogueDrafts } from '@models/catalogues/Catalogue';
import {
  acceptSuggestions,
  addCatalogueItem,
  addHotspot,
  deleteCatalogue,
  publishCatalogue,
  removeCatalogueItem,
  removeCatalogueView,
  setCataloguePicture,
  setItemQuantity,
  suggestMatches,
} from '@models/catalogues/CatalogueOperations';
import { deleteMachineModel } from '@models/machines/DirectoryOperations';
import { addMachineModel } from '@models/machines/MachineOperations';
import { editPart } from '@models/parts/PartOperations';
import {
  REFRESH_DELAY_MS,
  renamedParts,
  sweepRenamedParts,
} from '@server/catalogues/renamedParts';
import { writeGlb } from '../../../dev/cad/writeGltf';
import {
  createAssembly,
  createBlock,
  FILTER_UNIT,
  formatTree,
} from '../../support/cad';
import { addTestPart, FILTER, loadRecord } from '../../support/orders';
import { refusalOf } from '../../support/workshop';
import { type CatalogueFixture, openCatalogueFixture } from './support';

let fixture: CatalogueFixture;
beforeEach(async () => {
  fixture = await openCatalogueFixture();
});

const convertDesign = async design =>
  fixture.convertFile(await writeGlb(design));

test('a part is suggested only where a CAD name identifies exactly one', async () => {
  await addTestPart(fixture, { number: 'HF-2041' });
  const names = [
    'hf-2040',
    'filter_HF-2040_rev2',
    'HF-20400',
    'HF-2040 or HF-2041',
  ];

  await convertDesign(
    createAssembly('Unit', ...names.map(name => createBlock(name))),
  );

  const { items } = await fixture.getDraft();
  expect(items.map(({ suggestion }) => suggestion?.number)).toEqual([
    'HF-2040',
    'HF-2040',
    undefined,
    undefined,
  ]);
});

describe('a catalogue from CAD', () => {
  beforeEach(async () => {
    await fixture.convertFile();
  });

  test('publishes a suggestion only once it is accepted, without price or CAD name', async () => {
    await fixture.publishDraft();
    expect(JSON.stringify(await fixture.getPublished())).not.toContain(
      fixture.partId,
    );

    await fixture.runAtRevision(acceptSuggestions);
    await fixture.publishDraft();

    expect((await fixture.getPublished()).items[0]).toEqual({
      id: expect.any(String),
      kind: 'part',
      cadName: null,
      part: { id: fixture.partId, number: FILTER.number, name: FILTER.name },
      hotspots: [],
    });
  });

  test('suggests a part that was added after the conversion', async () => {
    const partId = await addTestPart(fixture, { number: 'BOLT' });

    await fixture.admin.run(suggestMatches, { modelId: fixture.modelId });

    expect((await fixture.getItem('Bolt')).suggestion.id).toBe(partId);
  });

  test("omits a hidden assembly's contents, except where they are fitted elsewhere", async () => {
    await fixture.matchItem('Clamp', { isHidden: true });
    await fixture.publishDraft();

    const catalogue = await fixture.getPublished();
    expect(formatTree(catalogue)).toEqual(['1 HF-2040 x1', '2 Nut x1']);
    expect(JSON.stringify(catalogue)).not.toMatch(/Clamp|Fastener|Bolt/);
  });

  test('keeps matches, hidden items and manual items in a new revision', async () => {
    const { admin, modelId, partId } = fixture;
    await fixture.matchItem('Bolt', { partId });
    await fixture.matchItem('Nut', { isHidden: true });
    await admin.run(addCatalogueItem, { modelId, partId });

    await convertDesign(
      createAssembly(
        'Unit',
        createBlock('Washer', 1),
        createBlock('Nut', 2),
        createBlock('Bolt', 3),
      ),
    );

    expect((await fixture.getDraft()).items).toMatchObject([
      { cadName: 'Washer', part: null, isHidden: false },
      { cadName: 'Nut', isHidden: true },
      { cadName: 'Bolt', part: { id: partId } },
      { kind: 'manual' },
    ]);
  });

  test('restores a match after an unrelated file was uploaded in between', async () => {
    await fixture.matchItem('Bolt', { partId: fixture.partId });

    await convertDesign(createBlock('Unrelated'));
    await convertDesign(FILTER_UNIT);

    expect((await fixture.getItem('Bolt')).part.id).toBe(fixture.partId);
  });

  test('is not published at an outdated revision', async () => {
    const { modelId, revision } = await fixture.getDraft();
    await fixture.matchItem('Nut', { isHidden: true });

    expect(
      await refusalOf(
        fixture.admin.run(publishCatalogue, { modelId, revision }),
      ),
    ).toBe('editedMeanwhile');
  });

  test('gets the new number and name of a renamed part from the sweep', async () => {
    const { server, admin, partId } = fixture;
    const renamed = { number: 'HF-3000', name: 'Fine filter' };
    await fixture.matchItem('HF-2040', { partId });
    await fixture.publishDraft();

    await admin.run(editPart, { ...FILTER, ...renamed, partId });
    await sweepRenamedParts({
      ...server,
      now: () => Date.now() + REFRESH_DELAY_MS,
    });

    expect((await fixture.getPublished()).items[0].part).toMatchObject(renamed);
    expect((await fixture.getItem('HF-2040')).part).toMatchObject(renamed);
    expect(await loadRecord(fixture, renamedParts, partId)).toBeNull();
  });
});

describe('a catalogue without CAD', () => {
  const runOnItem = (command, fields = {}) =>
    fixture.admin.run(command, {
      modelId: fixture.modelId,
      itemId: fixture.partId,
      ...fields,
    });
  const addItem = () => runOnItem(addCatalogueItem, { partId: fixture.partId });
  const setPicture = async (contentType = 'image/png') =>
    runOnItem(setCataloguePicture, {
      fileKey: await fixture.uploadFile(Buffer.from('picture'), contentType),
    });

  beforeEach(async () => {
    await addItem();
  });

  test('is published as a parts list', async () => {
    await runOnItem(setItemQuantity, { quantity: 2 });
    await fixture.publishDraft();

    expect(formatTree(await fixture.getPublished())).toEqual([
      '1 Return filter x2',
    ]);
  });

  test('lists a part once', async () => {
    expect(await refusalOf(addItem())).toBe('partAlreadyListed');
  });

  test('is not published without items', async () => {
    await runOnItem(removeCatalogueItem);

    expect(await refusalOf(fixture.publishDraft())).toBe('catalogueEmpty');
  });

  test('takes no SVG as its picture', async () => {
    expect(await refusalOf(setPicture('image/svg+xml'))).toBe('notAnImage');
  });

  test('keeps hotspots until the picture is removed', async () => {
    const hotspot = { x: 0.25, y: 0.75 };
    await setPicture();
    await runOnItem(addHotspot, { hotspot });

    await setPicture();
    expect((await fixture.getDraft()).items[0].hotspots).toEqual([hotspot]);

    await runOnItem(removeCatalogueView);
    expect((await fixture.getDraft()).items[0].hotspots).toEqual([]);
  });
});

test('a model cannot be deleted until its catalogue is', async () => {
  const { admin, partId } = fixture;
  const { id } = await admin.run(addMachineModel, { name: 'Lathe' });
  await admin.run(addCatalogueItem, { modelId: id, partId });
  expect(await refusalOf(admin.run(deleteMachineModel, { id }))).toBe(
    'modelInUse',
  );

  const { revision } = await loadRecord(fixture, catalogueDrafts, id);
  await admin.run(deleteCatalogue, { modelId: id, revision });

  expect(await refusalOf(admin.run(deleteMachineModel, { id }))).toBeNull();
});
