import { delimiter } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { decode } from '@msgpack/msgpack';
import type { CatalogueItem } from '@models/catalogues/Catalogue';
import type { CatalogueMesh } from '@models/catalogues/CatalogueMesh';
import { listTreeRows } from '@models/catalogues/CatalogueTree';
import {
  createBox,
  createCylinder,
  type Design,
  placeDesign,
} from '../../dev/cad/cadDesign';

export const createBlock = (name: string, size = 10): Design => ({
  name,
  solids: [createBox([size, size, size])],
});

/** Places `designs` in a row. */
export const createAssembly = (name: string, ...designs: Design[]): Design => ({
  name,
  children: designs.map((design, index) =>
    placeDesign(design, [index * 50, 0, 0]),
  ),
});

const NUT = { name: 'Nut', solids: [createCylinder(8, 5, { sideCount: 6 })] };
const BOLT = {
  name: 'Bolt',
  solids: [createBox([12, 12, 4]), createBox([6, 6, 30], 4)],
};
const FASTENER = {
  name: 'Fastener',
  children: [placeDesign(BOLT), placeDesign(NUT, [0, 0, 25])],
};
const CLAMP = {
  name: 'Clamp',
  children: [
    placeDesign(FASTENER, [20, 5, 0], 0.5),
    placeDesign(FASTENER, [-20, 5, 0], -1),
  ],
};

/** Has three levels, a part of two solids, and a part that two assemblies use. */
export const FILTER_UNIT: Design = {
  name: 'Filter unit',
  children: [
    placeDesign(createBlock('HF-2040', 60)),
    placeDesign(CLAMP, [0, 70, 10], Math.PI / 2),
    placeDesign(CLAMP, [0, -70, 10]),
    placeDesign(NUT, [0, 0, 60]),
  ],
};

export const FILTER_UNIT_TREE = [
  '1 HF-2040 x1',
  '2 Clamp x2',
  '2.1 Fastener x4',
  '2.1.1 Bolt x4',
  '2.1.2 Nut x4',
  '3 Nut x1',
];

export const formatTree = content =>
  listTreeRows<CatalogueItem>(content).map(
    ({ position, item, quantity }) =>
      `${position} ${item.part?.name ?? item.cadName} x${quantity}`,
  );

export const decodeMesh = (bytes: Uint8Array) =>
  decode(gunzipSync(bytes)) as CatalogueMesh;

/** Further inputs for the benchmark and the screens, listed in CAD_FILES like PATH. */
export const listExtraCadFiles = () =>
  process.env.CAD_FILES?.split(delimiter) ?? [];
