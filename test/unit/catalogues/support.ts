import { noop } from 'es-toolkit';
import createOcct from 'occt-import-js';
import { Box3, Matrix4, Vector3 } from 'three';
import { MAX_QUANTIZED_COORDINATE } from '@models/catalogues/CatalogueMesh';
import { convertCad } from '@server/catalogues/cad/convertCad';
import { decodeMesh } from '../../support/cad';

export const convertBytes = (bytes: Uint8Array | string) =>
  convertCad(Buffer.from(bytes), noop);

export const getRefusalCode = (bytes: Uint8Array | string) =>
  convertBytes(bytes).then(
    () => null,
    error => error.reason.code,
  );

/** The world bounds of every drawn surface, from its stored vertices. */
export function listSurfaceBounds(mesh: Uint8Array) {
  const { shapes, occurrences } = decodeMesh(mesh);
  return occurrences.flatMap(({ shapeIndex, matrix }) => {
    const { min, size, surfaces = [] } = shapes[shapeIndex] ?? {};
    return surfaces.map(({ positions }) => {
      const coordinates = new Uint16Array(new Uint8Array(positions).buffer);
      const bounds = new Box3();
      for (let index = 0; index < coordinates.length; index += 3) {
        bounds.expandByPoint(
          new Vector3()
            .fromArray(coordinates, index)
            .divideScalar(MAX_QUANTIZED_COORDINATE)
            .multiply(new Vector3(...size))
            .add(new Vector3(...min))
            .applyMatrix4(new Matrix4().fromArray(matrix)),
        );
      }
      return bounds;
    });
  });
}

/** The world bounds of every solid, with Y up, as Open CASCADE places them in the unchanged file. */
export async function listReferenceBounds(step: Uint8Array) {
  const occt = await createOcct({ print: noop, printErr: noop });
  const toYUp = new Matrix4().makeRotationX(-Math.PI / 2);
  return occt
    .ReadStepFile(step, null)
    .meshes.map(({ attributes }) =>
      new Box3().setFromArray(attributes.position.array).applyMatrix4(toYUp),
    );
}

/** The largest distance from a box of either list to the most similar box of the other. */
export function measureDeviation(actual: Box3[], expected: Box3[]) {
  const getDistance = (box: Box3, others: Box3[]) =>
    Math.min(
      ...others.map(({ min, max }) =>
        Math.max(min.distanceTo(box.min), max.distanceTo(box.max)),
      ),
    );
  return Math.max(
    ...actual.map(box => getDistance(box, expected)),
    ...expected.map(box => getDistance(box, actual)),
  );
}
