import { memoize } from 'es-toolkit';
import { BufferAttribute, BufferGeometry } from 'three';
import {
  MAX_QUANTIZED_COORDINATE,
  type MeshShape,
} from '@models/catalogues/CatalogueMesh';

// A copy starts at offset 0, which a wider view requires.
const copyBuffer = (bytes: Uint8Array): ArrayBuffer => bytes.slice().buffer;

/** One geometry for each of the shape's surfaces. */
export const getGeometries = memoize(
  ({ min, size, surfaces }: MeshShape): BufferGeometry[] =>
    surfaces.map(surface => {
      const positions = Float32Array.from(
        new Uint16Array(copyBuffer(surface.positions)),
        (value, index) =>
          min[index % 3]! +
          (value / MAX_QUANTIZED_COORDINATE) * size[index % 3]!,
      );
      const indices = new Uint32Array(copyBuffer(surface.indices));
      const geometry = new BufferGeometry()
        .setAttribute('position', new BufferAttribute(positions, 3))
        .setIndex(new BufferAttribute(indices, 1));
      geometry.computeVertexNormals();
      return geometry;
    }),
);

/** A mirroring matrix reverses the triangles' winding, which a BatchedMesh does not correct. */
export const getReversedGeometry = memoize(
  (geometry: BufferGeometry): BufferGeometry => {
    const reversed = geometry.clone();
    reversed.index?.array.reverse();
    return reversed;
  },
);
