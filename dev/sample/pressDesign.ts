import type { Triple } from '@models/catalogues/CatalogueMesh';
import {
  createBox,
  createCylinder,
  type Design,
  placeDesign,
  type Placement,
  type Prism,
} from '../cad/cadDesign';

const PAINT: Triple = [0.2, 0.5, 0.45];
const STEEL: Triple = [0.7, 0.72, 0.75];
const RUBBER: Triple = [0.12, 0.12, 0.12];
const BRASS: Triple = [0.85, 0.65, 0.2];

const createPart = (
  name: string,
  color: Triple,
  ...solids: Prism[]
): Design => ({
  name,
  color,
  solids,
});

const placeAtCorners = (design: Design, z: number): Placement[] =>
  [-380, 380].flatMap(x =>
    [-230, 230].map(y => placeDesign(design, [x, y, z])),
  );

const NUT = createPart(
  'Column nut',
  BRASS,
  createCylinder(65, 60, { sideCount: 6 }),
);

const COLUMN: Design = {
  name: 'Column',
  children: [
    placeDesign(createPart('Tie rod', STEEL, createCylinder(38, 1150))),
    placeDesign(NUT),
    placeDesign(NUT, [0, 0, 1060]),
  ],
};

const RAM: Design = {
  name: 'Ram',
  children: [
    placeDesign(
      createPart('Cylinder', PAINT, createCylinder(150, 360)),
      [0, 0, 560],
    ),
    placeDesign(
      createPart('SK-0310 Seal', RUBBER, createCylinder(125, 45)),
      [0, 0, 295],
    ),
    placeDesign(
      createPart(
        'Piston',
        STEEL,
        createBox([520, 340, 70]),
        createCylinder(85, 500, { bottom: 70 }),
      ),
    ),
  ],
};

const POWER_UNIT: Design = {
  name: 'Power unit',
  children: [
    placeDesign(createPart('Tank', PAINT, createBox([420, 560, 460]))),
    placeDesign(
      createPart('HP-7100 Pump', STEEL, createCylinder(105, 300)),
      [0, 230, 565],
      Math.PI / 2,
    ),
    placeDesign(
      createPart('BF-2040 Breather', RUBBER, createCylinder(50, 120)),
      [110, -190, 460],
    ),
    placeDesign(
      createPart('PS-0250 Sensor', BRASS, createCylinder(28, 130)),
      [-110, -190, 460],
    ),
  ],
};

/** A four-column hydraulic press. Four of its names contain the number of a sample part. */
export const PRESS_DESIGN: Design = {
  name: 'HP 400',
  children: [
    placeDesign(createPart('Table', PAINT, createBox([960, 640, 320]))),
    placeDesign(
      createPart('Crown', PAINT, createBox([960, 640, 220])),
      [0, 0, 1160],
    ),
    ...placeAtCorners(COLUMN, 320),
    placeDesign(RAM, [0, 0, 820]),
    placeDesign(POWER_UNIT, [780, 0, 0]),
  ],
};
