import type { Matrix4 } from 'three';
import type { ConversionStage } from '@models/catalogues/CadConversion';
import { CATALOGUE_LIMITS } from '@models/catalogues/CatalogueLimits';
import { Refusal, type RefusalCode } from '@models/common/Refusal';
import type { Shape } from './shape';

/** A part or assembly as the file defines it. Its repetitions share the object. */
export interface CadProduct {
  name: string;
  number: string | null;
  shape: Shape | null;
  components: CadComponent[];
}

export interface CadComponent {
  product: CadProduct;
  /** From the product's coordinates to those of its parent. */
  matrix: Matrix4;
}

export type StageListener = (stage: ConversionStage) => void;

const LIMIT_REFUSALS = {
  depth: 'cadTooDeep',
  occurrenceCount: 'cadTooManyParts',
  storedTriangleCount: 'cadTooDetailed',
  drawnTriangleCount: 'cadTooDetailed',
} satisfies Record<string, RefusalCode>;

export function checkLimit(
  name: keyof typeof LIMIT_REFUSALS,
  value: number,
): void {
  const limit = CATALOGUE_LIMITS[name];
  if (value > limit) {
    throw new Refusal(LIMIT_REFUSALS[name], { limit });
  }
}
