import { Box3, Vector3 } from 'three';

/** How far a child at its parent's edge moves, as a fraction of the parent's longest side. */
const SPREAD = 0.45;
/** Children whose centres are this close, as a fraction of that side, are concentric. */
const CONCENTRIC_TOLERANCE = 0.01;

const getCenter = (box: Box3): Vector3 => box.getCenter(new Vector3());
const getSize = (box: Box3): Vector3 => box.getSize(new Vector3());

/**
 * The translation of each of an assembly's children in the exploded view. A child moves by its
 * relative position on each axis, so the layers of a flat assembly separate too.
 */
export function computeExplodeOffsets(childBounds: Box3[]): Vector3[] {
  const bounds = childBounds.reduce((all, box) => all.union(box), new Box3());
  const longestSide = Math.max(...getSize(bounds));
  const tolerance = longestSide * CONCENTRIC_TOLERANCE || 1;
  const halfSize = getSize(bounds)
    .divideScalar(2)
    .clampScalar(tolerance, Infinity);
  const stackHeights = new Map<string, number>();

  /** Concentric children would move alike, so each is lifted above the previous one. */
  function computeLift(displacement: Vector3, height: number): number {
    const cell = String([
      ...displacement.clone().divideScalar(tolerance).round(),
    ]);
    const stackHeight = stackHeights.get(cell);
    const lift = stackHeight === undefined ? 0 : stackHeight + height;
    stackHeights.set(cell, lift + height / 2);
    return lift;
  }

  return childBounds.map(box => {
    const displacement = getCenter(box).sub(getCenter(bounds));
    const lift = computeLift(displacement, getSize(box).y);
    return displacement
      .divide(halfSize)
      .multiplyScalar(longestSide * SPREAD)
      .add(new Vector3(0, lift, 0));
  });
}
