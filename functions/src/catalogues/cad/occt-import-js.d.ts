declare module 'occt-import-js' {
  type Color = [number, number, number];

  export interface OcctMesh {
    color?: Color;
    brep_faces: { color: Color | null }[];
    attributes: { position: { array: number[] } };
    index: { array: number[] };
  }

  export interface OcctNode {
    name: string;
    meshes: number[];
    children: OcctNode[];
  }

  interface ReadParameters {
    linearUnit: 'millimeter';
    linearDeflectionType: 'bounding_box_ratio';
    linearDeflection: number;
    angularDeflection: number;
  }

  type ReadResult =
    | { success: true; root: OcctNode; meshes: OcctMesh[] }
    | { success: false };

  export default function createOcct(options: {
    print(line: string): void;
    printErr(line: string): void;
  }): Promise<{
    ReadStepFile(bytes: Uint8Array, parameters: ReadParameters): ReadResult;
  }>;
}
