import type { Triple } from '@models/catalogues/CatalogueMesh';

/** A convex, counter-clockwise outline in the XY plane, extruded along Z. Lengths are in millimetres. */
export interface Prism {
  outline: [number, number][];
  bottom: number;
  top: number;
}

/** A part or an assembly. Using one object twice repeats it. */
export interface Design {
  name: string;
  number?: string;
  color?: Triple;
  solids?: Prism[];
  children?: Placement[];
}

export interface Placement {
  design: Design;
  position: Triple;
  /** About the X axis, in radians. */
  tilt: number;
}

export const placeDesign = (
  design: Design,
  position: Triple = [0, 0, 0],
  tilt = 0,
): Placement => ({ design, position, tilt });

export function createBox([width, depth, height]: Triple, bottom = 0): Prism {
  const [x, y] = [width / 2, depth / 2];
  return {
    outline: [
      [-x, -y],
      [x, -y],
      [x, y],
      [-x, y],
    ],
    bottom,
    top: bottom + height,
  };
}

export const createCylinder = (
  radius: number,
  height: number,
  { bottom = 0, sideCount = 16 } = {},
): Prism => ({
  outline: Array.from({ length: sideCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / sideCount;
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  }),
  bottom,
  top: bottom + height,
});

/** Each face's corners, counter-clockwise from outside. */
export function listFaces({ outline, bottom, top }: Prism): Triple[][] {
  const lower = outline.map(([x, y]): Triple => [x, y, bottom]);
  const upper = outline.map(([x, y]): Triple => [x, y, top]);
  const sides = outline.map((_, index) => {
    const next = (index + 1) % outline.length;
    return [lower[index]!, lower[next]!, upper[next]!, upper[index]!];
  });
  return [lower.toReversed(), upper, ...sides];
}
