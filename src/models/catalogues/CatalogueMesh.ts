export type Triple = [number, number, number];

export const MAX_QUANTIZED_COORDINATE = 0xffff;

export interface MeshSurface {
  /** Little-endian uint16 coordinates, from `min` to `min + size` of the shape. */
  positions: Uint8Array;
  /** Little-endian uint32, three for each triangle. */
  indices: Uint8Array;
  /** Linear RGB. */
  color: Triple | null;
}

export interface MeshShape {
  min: Triple;
  size: Triple;
  surfaces: MeshSurface[];
}

/** One placement of a part or assembly, in world coordinates with Y up. */
export interface MeshOccurrence {
  nodeId: string;
  /** A parent precedes its children. */
  parentIndex: number | null;
  /** Null for an assembly. */
  shapeIndex: number | null;
  /** Column-major 4x4. */
  matrix: number[];
  /** The translation in the fully exploded view. */
  explodeOffset: Triple;
}

/** The file that the viewer draws, stored as gzipped MessagePack. It holds no names. */
export interface CatalogueMesh {
  version: 1;
  shapes: MeshShape[];
  occurrences: MeshOccurrence[];
}
