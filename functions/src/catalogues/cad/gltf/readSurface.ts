import { type Accessor, Primitive } from '@gltf-transform/core';
import type { Triple } from '@models/catalogues/CatalogueMesh';
import type { Surface } from '../shape';

const { TRIANGLES, TRIANGLE_STRIP, TRIANGLE_FAN } = Primitive.Mode;

interface IndexedVertices {
  /** Indexes into the accessor. */
  vertices: Uint32Array;
  /** Indexes into `vertices`. */
  indices: Uint32Array;
}

const createSequence = (length: number): Uint32Array =>
  new Uint32Array(length).map((_, index) => index);

/** Empty for points and lines. */
function listTriangleIndices(mode: number, indices: Uint32Array): Uint32Array {
  if (mode === TRIANGLES) {
    return indices;
  }
  if (mode !== TRIANGLE_STRIP && mode !== TRIANGLE_FAN) {
    return new Uint32Array();
  }
  const triangles = new Uint32Array(Math.max(indices.length - 2, 0) * 3);
  for (let index = 0; index < indices.length - 2; index++) {
    const parity = index % 2;
    const corners =
      mode === TRIANGLE_FAN
        ? [index + 1, index + 2, 0]
        : [index, index + 1 + parity, index + 2 - parity];
    triangles.set(
      corners.map(corner => indices[corner]!),
      index * 3,
    );
  }
  return triangles;
}

/** `getElement` decodes normalised integers. */
function readPositions(
  accessor: Accessor,
  vertices: Uint32Array,
): Float32Array {
  const positions = new Float32Array(vertices.length * 3);
  const element: number[] = [];
  vertices.forEach((vertex, index) =>
    positions.set(accessor.getElement(vertex, element), index * 3),
  );
  return positions;
}

/** Renumbers the vertices that `indices` uses. Primitives may share one accessor for the whole file. */
function compactVertices(indices: Uint32Array): IndexedVertices {
  const vertices = Uint32Array.from(new Set(indices));
  const newIndexes = new Map<number, number>();
  vertices.forEach((vertex, index) => newIndexes.set(vertex, index));
  return { vertices, indices: indices.map(vertex => newIndexes.get(vertex)!) };
}

const unshareVertices = (indices: Uint32Array): IndexedVertices => ({
  vertices: indices,
  indices: createSequence(indices.length),
});

export function readSurface(primitive: Primitive): Surface | null {
  const accessor = primitive.getAttribute('POSITION');
  if (!accessor) {
    return null;
  }
  const triangles = listTriangleIndices(
    primitive.getMode(),
    new Uint32Array(
      primitive.getIndices()?.getArray() ?? createSequence(accessor.getCount()),
    ),
  );
  // glTF prescribes flat shading where there are no normals.
  const { vertices, indices } = primitive.getAttribute('NORMAL')
    ? compactVertices(triangles)
    : unshareVertices(triangles);
  const rgba = primitive.getMaterial()?.getBaseColorFactor();
  return {
    positions: readPositions(accessor, vertices),
    indices,
    color: rgba ? (rgba.slice(0, 3) as Triple) : null,
  };
}
