import { Document, type Mesh, type Node, NodeIO } from '@gltf-transform/core';
import { memoize } from 'es-toolkit';
import type { Triple } from '@models/catalogues/CatalogueMesh';
import {
  type Design,
  listFaces,
  placeDesign,
  type Placement,
} from './cadDesign';

const triangulateFace = (corners: Triple[]): number[] =>
  corners
    .slice(2)
    .flatMap((corner, index) => [corners[0]!, corners[index + 1]!, corner])
    .flat();

export function createGltfDocument(root: Design): Document {
  const document = new Document();
  const buffer = document.createBuffer();

  const getMesh = memoize(({ solids, color }: Design): Mesh | null => {
    if (!solids) {
      return null;
    }
    const positions = document
      .createAccessor('', buffer)
      .setType('VEC3')
      .setArray(
        new Float32Array(solids.flatMap(listFaces).flatMap(triangulateFace)),
      );
    const primitive = document
      .createPrimitive()
      .setAttribute('POSITION', positions);
    if (color) {
      primitive.setMaterial(
        document.createMaterial().setBaseColorFactor([...color, 1]),
      );
    }
    return document.createMesh().addPrimitive(primitive);
  });

  function createNode({ design, position, tilt }: Placement): Node {
    const node = document
      .createNode(design.name)
      .setMesh(getMesh(design))
      .setTranslation(position)
      .setRotation([Math.sin(tilt / 2), 0, 0, Math.cos(tilt / 2)]);
    design.children?.forEach(child => node.addChild(createNode(child)));
    return node;
  }

  // A design has Z up, and glTF has Y up.
  const upright = placeDesign(root, [0, 0, 0], -Math.PI / 2);
  document.createScene().addChild(createNode(upright));
  return document;
}

export const writeGlb = (design: Design): Promise<Uint8Array> =>
  new NodeIO().writeBinary(createGltfDocument(design));
