import { NodeIO, Primitive } from '@gltf-transform/core';
import {
  ALL_EXTENSIONS,
  EXTMeshGPUInstancing,
  EXTMeshoptCompression,
  KHRDracoMeshCompression,
} from '@gltf-transform/extensions';
import draco from 'draco3dgltf';
import { MeshoptEncoder } from 'meshoptimizer';
import { Box3 } from 'three';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readSurface } from '@server/catalogues/cad/gltf/readSurface';
import { createGltfDocument, writeGlb } from '../../../dev/cad/writeGltf';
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

await MeshoptEncoder.ready;
const io = new NodeIO()
  .registerExtensions(ALL_EXTENSIONS)
  .registerDependencies({
    'draco3d.encoder': await draco.createEncoderModule(),
    'meshopt.encoder': MeshoptEncoder,
  });
const GLB = await writeGlb(FILTER_UNIT);

/** A .gltf of FILTER_UNIT with its buffer embedded, after `editJson`. */
async function writeGltf(editJson = _json => undefined) {
  const { json, resources } = await io.writeJSON(
    createGltfDocument(FILTER_UNIT),
  );
  const base64 = Buffer.from(resources[json.buffers[0].uri]).toString('base64');
  json.buffers[0].uri = `data:application/octet-stream;base64,${base64}`;
  editJson(json);
  return JSON.stringify(json);
}

const convertBlocks = async (...blocks) =>
  convertBytes(await writeGlb(createAssembly('Unit', ...blocks)));

test('a GLB keeps every level, with quantities', async () => {
  expect(formatTree(await convertBytes(GLB))).toEqual(FILTER_UNIT_TREE);
});

test('a self-contained .gltf converts like the GLB', async () => {
  expect(await convertBytes(await writeGltf())).toEqual(
    await convertBytes(GLB),
  );
});

test('a GLB has the same extent as the STEP file of its design', async () => {
  const unite = boxes => [
    boxes.reduce((all, box) => all.union(box), new Box3()),
  ];
  const actual = listSurfaceBounds((await convertBytes(GLB)).mesh);
  const expected = await listReferenceBounds(writeStep(FILTER_UNIT));

  expect(measureDeviation(unite(actual), unite(expected))).toBeLessThan(0.01);
});

test.each([
  ['Draco', KHRDracoMeshCompression],
  ['meshopt', EXTMeshoptCompression],
])('a GLB with %s compression is decoded', async (_name, extension) => {
  const document = createGltfDocument(FILTER_UNIT);
  for (const mesh of document.getRoot().listMeshes()) {
    const [primitive] = mesh.listPrimitives();
    const indices = new Uint16Array(
      primitive.getAttribute('POSITION').getCount(),
    );
    primitive.setIndices(
      document.createAccessor().setArray(indices.map((_, index) => index)),
    );
  }
  document.createExtension(extension).setRequired(true);

  const actual = await convertBytes(await io.writeBinary(document));
  const expected = await convertBytes(GLB);

  expect(
    measureDeviation(
      listSurfaceBounds(actual.mesh),
      listSurfaceBounds(expected.mesh),
    ),
  ).toBeLessThan(0.05);
});

test('GPU instances count towards the quantity', async () => {
  const document = createGltfDocument(createBlock('Pin'));
  const translations = document
    .createAccessor()
    .setType('VEC3')
    .setArray(new Float32Array([0, 0, 0, 20, 0, 0, 40, 0, 0]));
  const batch = document
    .createExtension(EXTMeshGPUInstancing)
    .createInstancedMesh()
    .setAttribute('TRANSLATION', translations);
  document.getRoot().listNodes()[0].setExtension(batch.extensionName, batch);

  expect(
    formatTree(await convertBytes(await io.writeBinary(document))),
  ).toEqual(['1 Pin x3']);
});

test.each([
  ['TRIANGLE_STRIP', [0, 1, 2, 1, 3, 2]],
  ['TRIANGLE_FAN', [1, 2, 0, 2, 3, 0]],
  ['LINES', []],
])('four vertices as %s give the triangles %j', (mode, expected) => {
  const document = createGltfDocument({ name: 'Empty' });
  const positions = document
    .createAccessor()
    .setType('VEC3')
    .setArray(new Float32Array([0, 1, 2, 3].flatMap(x => [x, 0, 0])));
  const primitive = document
    .createPrimitive()
    .setMode(Primitive.Mode[mode])
    .setAttribute('POSITION', positions);

  const xCoordinates = readSurface(primitive).positions.filter(
    (_, index) => index % 3 === 0,
  );

  expect([...xCoordinates]).toEqual(expected);
});

test('copied meshes with numbered names are one part, stored once', async () => {
  const names = ['Pin', 'Pin.001', 'Pin-2', 'Pin:3', 'Pin <4>'];
  const cad = await convertBlocks(...names.map(name => createBlock(name)));

  expect(formatTree(cad)).toEqual(['1 Pin x5']);
  expect(decodeMesh(cad.mesh).shapes).toHaveLength(1);
});

test('different parts keep the digits that end their names', async () => {
  const cad = await convertBlocks(
    createBlock('4711-01', 5),
    createBlock('4711-02', 6),
  );

  expect(formatTree(cad)).toEqual(['1 4711-01 x1', '2 4711-02 x1']);
});

test('one mesh at two scales is two parts', async () => {
  const document = createGltfDocument(
    createAssembly('Unit', createBlock('Rail-100'), createBlock('Rail-200')),
  );
  document.getRoot().listNodes().at(-1).setScale([2, 1, 1]);

  expect(
    formatTree(await convertBytes(await io.writeBinary(document))),
  ).toEqual(['1 Rail-100 x1', '2 Rail-200 x1']);
});

test.each([
  ['buffers', 'model.bin'],
  ['buffers', 'https://cad.example.test/model.bin'],
  ['images', 'https://cad.example.test/texture.png'],
])(
  'a .gltf whose %s name %s is refused without a request',
  async (list, uri) => {
    const fetchSpy = vi
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new Error());
    onTestFinished(() => fetchSpy.mockRestore());
    const gltf = await writeGltf(json => (json[list] = [{ uri }]));

    expect(await getRefusalCode(gltf)).toBe('cadExternalFiles');
    expect(fetchSpy).not.toHaveBeenCalled();
  },
);

test.each([8, 100, GLB.length - 1])(
  'a GLB of its first %i bytes is refused as truncated',
  async length => {
    expect(await getRefusalCode(GLB.subarray(0, length))).toBe('cadTruncated');
  },
);

test.each([
  ['no version', json => delete json.asset, 'cadUnknownFormat'],
  [
    'a billion vertices',
    json => (json.accessors[0].count = 1e9),
    'cadTooDetailed',
  ],
  [
    'a node with two parents',
    json => json.nodes.push({ children: [0, 0] }),
    'cadDamaged',
  ],
  [
    'an incomplete triangle',
    json => (json.accessors[0].count = 4),
    'cadDamaged',
  ],
  ['an empty scene', json => (json.scenes[0].nodes = []), 'cadNoGeometry'],
])('a .gltf with %s is refused', async (_, editJson, expectedCode) => {
  expect(await getRefusalCode(await writeGltf(editJson))).toBe(expectedCode);
});

test.each([
  ['translation', json => (json.nodes[0].translation = [0, null, 0])],
  ['scale', json => (json.nodes[0].scale = [1, null, 1])],
  ['mesh index', json => (json.nodes[0].mesh = null)],
  ['byte offset', json => (json.bufferViews[0].byteOffset = null)],
  ['element count', json => (json.accessors[0].count = null)],
])('a .gltf with null in its %s is refused', async (_, editJson) => {
  expect(await getRefusalCode(await writeGltf(editJson))).toBe('cadDamaged');
});

test('null in the extras of a .gltf is accepted', async () => {
  const gltf = await writeGltf(json => (json.nodes[0].extras = { mass: null }));

  expect((await convertBytes(gltf)).items).not.toEqual([]);
});
