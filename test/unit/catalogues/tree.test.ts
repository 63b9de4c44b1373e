import { Box3, Vector3 } from 'three';
import { expect, test } from 'vitest';
import {
  createItemSearch,
  findTappedRow,
  listTreeRows,
} from '@models/catalogues/CatalogueTree';
import { computeExplodeOffsets } from '@server/catalogues/cad/explode';

const items = [
  { id: 'drive', cadName: 'Drive', part: null },
  {
    id: 'gearbox',
    cadName: null,
    part: { number: 'GB-0042', name: 'Planetengetriebe' },
  },
  { id: 'cover', cadName: 'Gehäuse_92125A126', part: null },
];
const rows = listTreeRows({
  items,
  nodes: [
    { id: '1', parentId: null, itemId: 'drive', quantity: 1 },
    { id: '2', parentId: null, itemId: 'cover', quantity: 1 },
    { id: '3', parentId: '1', itemId: 'gearbox', quantity: 1 },
  ],
});

const createBox = (center: number[], size: number[]) =>
  new Box3().setFromCenterAndSize(new Vector3(...center), new Vector3(...size));

test.each([
  ['gb0042', ['gearbox']],
  ['GB-00', ['gearbox']],
  ['getriebe', ['gearbox']],
  ['gehause 92125', ['cover']],
  ['drive 0042', []],
])('the search %j finds %j', (searchText, expectedIds) => {
  expect(createItemSearch(items)(searchText).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

test('a tap on a hidden part selects the assembly that is sold whole', () => {
  expect(findTappedRow(rows, ['hidden', '3', '1']).position).toBe('1.1');
});

test('a tap on a hidden part selects no assembly that lacks a part number', () => {
  expect(findTappedRow(rows, ['hidden', '1'])).toBeUndefined();
});

test.each([
  [
    'a bearing at the centre of its housing',
    [50, 50, 50],
    [0, 0, 0],
    [20, 20, 20],
  ],
  ['an insert sunk into a flat plate', [100, 6, 100], [10, 1, 10], [4, 4, 4]],
])('exploding separates %s', (_, outerSize, innerCenter, innerSize) => {
  const boxes = [
    createBox([0, 0, 0], outerSize),
    createBox(innerCenter, innerSize),
  ];

  const [outer, inner] = computeExplodeOffsets(boxes).map((offset, index) =>
    boxes[index].translate(offset),
  );

  expect(outer.intersectsBox(inner)).toBe(false);
});
