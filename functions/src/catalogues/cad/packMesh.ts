import { gzipSync } from 'node:zlib';
import { encode } from '@msgpack/msgpack';
import { uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { Vector3 } from 'three';
import {
  type CatalogueMesh,
  MAX_QUANTIZED_COORDINATE,
  type MeshOccurrence,
  type MeshShape,
} from '@models/catalogues/CatalogueMesh';
import { Refusal } from '@models/common/Refusal';
import { checkLimit } from './cadProduct';
import { computeExplodeOffsets } from './explode';
import { flattenOccurrences, type Occurrence } from './occurrences';
import type { Shape } from './shape';

const countTriangles = (shapes: Shape[]): number =>
  sumBy(shapes, shape => shape.triangleCount);

function quantizeShape({ bounds, surfaces }: Shape): MeshShape {
  const min = bounds.min.toArray();
  const size = bounds.getSize(new Vector3()).toArray();
  const quantize = (coordinate: number, index: number): number => {
    const fraction = (coordinate - min[index % 3]!) / (size[index % 3] || 1);
    return Math.round(fraction * MAX_QUANTIZED_COORDINATE);
  };
  return {
    min,
    size,
    surfaces: surfaces.map(({ positions, indices, color }) => ({
      positions: new Uint8Array(
        new Uint16Array(positions.map(quantize)).buffer,
      ),
      indices: new Uint8Array(indices.slice().buffer),
      color,
    })),
  };
}

function listDistinctShapes(topLevel: Occurrence[]): Shape[] {
  const drawn = flattenOccurrences(topLevel).flatMap(each => each.shape ?? []);
  const distinct = uniqBy(drawn, shape => shape.digest);
  if (!distinct.some(shape => shape.area > 0)) {
    throw new Refusal('cadNoGeometry');
  }
  checkLimit('storedTriangleCount', countTriangles(distinct));
  checkLimit('drawnTriangleCount', countTriangles(drawn));
  return distinct;
}

/** Returns the bytes of a `CatalogueMesh`. */
export function packMesh(
  topLevel: Occurrence[],
  nodeIds: Map<Occurrence, string>,
): Uint8Array {
  const shapes = listDistinctShapes(topLevel);
  const shapeIndexes = new Map(
    shapes.map(({ digest }, index) => [digest, index]),
  );
  const occurrences: MeshOccurrence[] = [];

  function addChildren(
    children: Occurrence[],
    parentIndex: number | null,
    parentOffset: Vector3,
  ): void {
    const drawn = children.filter(({ bounds }) => !bounds.isEmpty());
    const offsets = computeExplodeOffsets(drawn.map(({ bounds }) => bounds));
    drawn.forEach((child, index) => {
      const offset = offsets[index]!.add(parentOffset);
      occurrences.push({
        nodeId: nodeIds.get(child)!,
        parentIndex,
        shapeIndex: child.shape && shapeIndexes.get(child.shape.digest)!,
        matrix: child.matrix.toArray(),
        explodeOffset: offset.toArray(),
      });
      addChildren(child.children, occurrences.length - 1, offset);
    });
  }

  addChildren(topLevel, null, new Vector3());
  const mesh: CatalogueMesh = {
    version: 1,
    shapes: shapes.map(quantizeShape),
    occurrences,
  };
  return gzipSync(encode(mesh, { forceFloat32: true }));
}
