import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { convertCad } from '@server/catalogues/cad/convertCad';
import { parseRecords } from '@server/catalogues/cad/step/stepSyntax';
import { createBox, placeDesign } from '../../../dev/cad/cadDesign';
import { writeStep } from '../../../dev/cad/writeStep';
import {
  createAssembly,
  createBlock,
  decodeMesh,
  FILTER_UNIT,
  FILTER_UNIT_TREE,
  formatTree,
} from '../../support/cad';
import {
  convertBytes,
  getRefusalCode,
  listReferenceBounds,
  listSurfaceBounds,
  measureDeviation,
} from './support';

const STEP = writeStep(FILTER_UNIT);

const convertDesign = design => convertBytes(writeStep(design));

function createNestedDesign(depth: number, childCount: number) {
  return depth === 0
    ? createBlock('Pin')
    : createAssembly(
        `Level ${depth}`,
        ...Array(childCount).fill(createNestedDesign(depth - 1, childCount)),
      );
}

describe('a nested assembly', () => {
  const stages = [];
  let cad;
  let referenceBounds;
  beforeAll(async () => {
    cad = await convertCad(STEP, stage => stages.push(stage));
    referenceBounds = await listReferenceBounds(STEP);
  });

  test('keeps every level, with quantities', () => {
    expect(formatTree(cad)).toEqual(FILTER_UNIT_TREE);
  });

  test('stores a repeated part once', () => {
    expect(decodeMesh(cad.mesh).shapes).toHaveLength(3);
  });

  test('reports its stages in order', () => {
    expect(stages).toEqual(['reading', 'meshing', 'packing']);
  });

  test.each([
    {},
    { unit: 'inch' },
    { unit: 'metre' },
    { placement: 'reversedRelationship' },
    { placement: 'mappedItem' },
  ] as const)(
    'written as %j has every solid where Open CASCADE places it',
    async dialect => {
      const { mesh } = await convertBytes(writeStep(FILTER_UNIT, dialect));
      const bounds = listSurfaceBounds(mesh);

      expect(bounds).toHaveLength(14);
      expect(measureDeviation(bounds, referenceBounds)).toBeLessThan(0.01);
    },
  );

  test('is read alike with a byte order mark, CRLF and comments', async () => {
    const text = STEP.toString()
      .replaceAll('\n', "\r\n/* it's #1=A; */")
      .replaceAll('=PRODUCT(', " = PRODUCT ( /* 'id' */ ");

    expect(formatTree(await convertBytes(`\ufeff${text}`))).toEqual(
      FILTER_UNIT_TREE,
    );
  });
});

test('copies of a part with moved vertices count as one part', async () => {
  const movedPin = { name: 'Pin', solids: [createBox([10, 10, 10], 123.4)] };
  const cad = await convertDesign(
    createAssembly('Unit', createBlock('Pin'), movedPin),
  );

  expect(formatTree(cad)).toEqual(['1 Pin x2']);
});

test('different parts with one name keep their own ids when a third is added', async () => {
  const [small, medium, large] = [5, 10, 20].map(size =>
    createBlock('Solid', size),
  );
  const before = await convertDesign(createAssembly('Unit', medium, large));
  const after = await convertDesign(
    createAssembly('Unit', small, medium, large),
  );

  expect(formatTree(before)).toEqual(['1 Solid (1) x1', '2 Solid (2) x1']);
  expect(after.items.slice(1).map(({ id }) => id)).toEqual(
    before.items.map(({ id }) => id),
  );
});

test("an assembly's own solid is listed as a part", async () => {
  const housing = {
    ...createBlock('Housing', 40),
    children: [placeDesign(createBlock('Pin'))],
  };

  expect(formatTree(await convertDesign(housing))).toEqual([
    '1 Housing x1',
    '2 Pin x1',
  ]);
});

test('a part without geometry is listed', async () => {
  const cad = await convertDesign(
    createAssembly('Unit', createBlock('Pin'), { name: 'Grease' }),
  );

  expect(formatTree(cad)).toEqual(['1 Pin x1', '2 Grease x1']);
});

test('a single part keeps its product id as its CAD number', async () => {
  const { items } = await convertDesign({
    ...createBlock('Pin'),
    number: '0042',
  });

  expect(items).toMatchObject([{ cadName: 'Pin', cadNumber: '0042' }]);
});

test.each([
  ["it''s; #2=(", "it's; #2=("],
  ['Geh\\X\\E4use', 'Gehäuse'],
  ['Geh\\S\\duse', 'Gehäuse'],
  ['\\X2\\8F74627F\\X0\\', '轴承'],
  ['\\X4\\0001F529\\X0\\', '🔩'],
  ['a\\\\b', 'a\\b'],
  ['Bear\r\ning', 'Bearing'],
])('the STEP string %j is decoded', (encoded, expected) => {
  expect(parseRecords(`PRODUCT('${encoded}')`).get('PRODUCT')).toEqual([
    expected,
  ]);
});

test('a file that is truncated at any offset is refused as truncated', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 13, max: STEP.length - 3 }),
      async length => {
        expect(await getRefusalCode(STEP.subarray(0, length))).toBe(
          'cadTruncated',
        );
      },
    ),
    { seed: 1 },
  ));

test.each([
  ['another format', 'solid cube\nendsolid', 'cadUnknownFormat'],
  [
    'a missing instance',
    STEP.toString().replace(/^#\d+=PRODUCT\(.*$/m, ''),
    'cadDamaged',
  ],
  [
    'no solids',
    writeStep(createAssembly('Unit', { name: 'Pin' })),
    'cadNoGeometry',
  ],
  ['40 levels', writeStep(createNestedDesign(40, 1)), 'cadTooDeep'],
  ['10^12 parts', writeStep(createNestedDesign(12, 10)), 'cadTooManyParts'],
])('a file with %s is refused', async (_, bytes, expectedCode) => {
  expect(await getRefusalCode(bytes)).toBe(expectedCode);
});
