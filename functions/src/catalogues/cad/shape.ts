import { createHash } from 'node:crypto';
import { sumBy } from 'es-toolkit/math';
import { Box3, Triangle } from 'three';
import type { Triple } from '@models/catalogues/CatalogueMesh';

/** Triangles of one colour. They share a vertex only where the surface is smooth. */
export interface Surface {
  positions: Float32Array;
  indices: Uint32Array;
  color: Triple | null;
}

/** The geometry of one part, in its own coordinates. */
export interface Shape {
  surfaces: Surface[];
  bounds: Box3;
  triangleCount: number;
  area: number;
  /** Equal for identical shapes. */
  digest: string;
}

function computeArea({ positions, indices }: Surface): number {
  const triangle = new Triangle();
  let area = 0;
  for (let index = 0; index < indices.length; index += 3) {
    triangle.a.fromArray(positions, indices[index]! * 3);
    triangle.b.fromArray(positions, indices[index + 1]! * 3);
    triangle.c.fromArray(positions, indices[index + 2]! * 3);
    area += triangle.getArea();
  }
  return area;
}

/** Returns null if `allSurfaces` has no triangle. */
export function createShape(allSurfaces: Surface[]): Shape | null {
  const surfaces = allSurfaces.filter(({ indices }) => indices.length > 0);
  if (surfaces.length === 0) {
    return null;
  }
  const area = sumBy(surfaces, computeArea);
  const isFinite =
    Number.isFinite(area) &&
    surfaces.every(({ positions }) => positions.every(Number.isFinite));
  if (!isFinite) {
    throw new Error('A triangle has a missing or non-finite vertex.');
  }
  const bounds = new Box3();
  const hash = createHash('sha256');
  for (const { positions, indices, color } of surfaces) {
    bounds.union(new Box3().setFromArray(positions));
    hash.update(positions).update(indices).update(String(color));
  }
  return {
    surfaces,
    bounds,
    triangleCount: sumBy(surfaces, ({ indices }) => indices.length / 3),
    area,
    digest: hash.digest('hex'),
  };
}
