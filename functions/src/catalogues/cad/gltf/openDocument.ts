import { type Document, type GLTF, Logger, NodeIO } from '@gltf-transform/core';
import { ALL_EXTENSIONS } from '@gltf-transform/extensions';
import draco from 'draco3dgltf';
import { sumBy } from 'es-toolkit';
import { MeshoptDecoder } from 'meshoptimizer';
import { Refusal } from '@models/common/Refusal';
import { checkLimit } from '../cadProduct';

// Byte offsets in a GLB file.
const FILE_LENGTH_OFFSET = 8;
const JSON_LENGTH_OFFSET = 12;
const JSON_OFFSET = 20;

/** Three indices and three vertices with four attributes each. */
const MAX_ELEMENTS_PER_TRIANGLE = 15;

function parseJson(bytes: Uint8Array): GLTF.IGLTF {
  const text = new TextDecoder().decode(bytes);
  if (!text.trimEnd().endsWith('}')) {
    throw new Refusal('cadTruncated');
  }
  return JSON.parse(text);
}

function getJsonChunk(glb: Buffer): Uint8Array {
  if (
    glb.length < JSON_OFFSET ||
    glb.length < glb.readUInt32LE(FILE_LENGTH_OFFSET)
  ) {
    throw new Refusal('cadTruncated');
  }
  const length = glb.readUInt32LE(JSON_LENGTH_OFFSET);
  return glb.subarray(JSON_OFFSET, JSON_OFFSET + length);
}

/** Null is harmless here: exporters write it for an unnamed node or for infinite bounds. */
const NULLABLE_KEYS = ['name', 'extras', 'min', 'max'];

/** Exporters write NaN as null, which arithmetic would treat as zero. */
function hasNull(value: unknown): boolean {
  return (
    value === null ||
    (typeof value === 'object' &&
      Object.entries(value).some(
        ([key, child]) => !NULLABLE_KEYS.includes(key) && hasNull(child),
      ))
  );
}

/** Runs before the library allocates what the JSON declares. */
function checkJson(json: GLTF.IGLTF): void {
  const { asset, buffers = [], images = [], accessors = [], nodes = [] } = json;
  if (!asset?.version?.startsWith('2.')) {
    throw new Refusal('cadUnknownFormat');
  }
  const uris = [...buffers, ...images].flatMap(({ uri }) => uri ?? []);
  if (uris.some(uri => !uri.startsWith('data:'))) {
    throw new Refusal('cadExternalFiles');
  }
  checkLimit('occurrenceCount', nodes.length);
  const elementCount = sumBy(accessors, ({ count }) => Math.abs(count));
  checkLimit('storedTriangleCount', elementCount / MAX_ELEMENTS_PER_TRIANGLE);
  const { scenes, meshes, bufferViews, materials = [] } = json;
  const colors = materials.map(
    material => material.pbrMetallicRoughness?.baseColorFactor,
  );
  if (
    hasNull([scenes, nodes, meshes, accessors, bufferViews, buffers, colors])
  ) {
    throw new Error(
      'A glTF property that describes geometry or colour is null.',
    );
  }
  // The library would keep only the last parent, and so lose repetitions.
  const childIndexes = nodes.flatMap(({ children }) => children ?? []);
  if (new Set(childIndexes).size < childIndexes.length) {
    throw new Error('A glTF node has more than one parent.');
  }
}

/** Reads only `bytes`, and never a file or URL that they name. */
export async function openDocument(bytes: Uint8Array): Promise<Document> {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const isBinary = buffer.toString('latin1', 0, 4) === 'glTF';
  const json = parseJson(isBinary ? getJsonChunk(buffer) : bytes);
  checkJson(json);

  await MeshoptDecoder.ready;
  const io = new NodeIO()
    .setLogger(new Logger(Logger.Verbosity.SILENT))
    .registerExtensions(ALL_EXTENSIONS)
    .registerDependencies({
      'draco3d.decoder': await draco.createDecoderModule(),
      'meshopt.decoder': MeshoptDecoder,
    });
  // The library needs a GLB to start on a four-byte boundary, which a copy does.
  return isBinary
    ? io.readBinary(new Uint8Array(bytes))
    : io.readJSON({ json, resources: {} });
}
