import { Box3, Matrix4 } from 'three';
import { CATALOGUE_LIMITS } from '@models/catalogues/CatalogueLimits';
import { type CadComponent, type CadProduct, checkLimit } from './cadProduct';
import type { Shape } from './shape';

/** One placement of a product. It is an assembly if it has children, and then has no shape. */
export interface Occurrence {
  name: string;
  number: string | null;
  shape: Shape | null;
  /** To world coordinates. */
  matrix: Matrix4;
  /** In world coordinates, children included. Empty if there is no geometry. */
  bounds: Box3;
  children: Occurrence[];
}

const UNNAMED = '?';

const normalizeName = (text: string): string =>
  text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, CATALOGUE_LIMITS.nameLength)
    .toWellFormed()
    .normalize();

/** An assembly's own geometry becomes one more part of it. */
function listComponents(product: CadProduct): CadComponent[] {
  const { shape, components } = product;
  if (!shape || components.length === 0) {
    return components;
  }
  const body = { ...product, number: null, components: [] };
  return [{ product: body, matrix: new Matrix4() }, ...components];
}

/** Refuses a tree that is too deep or too large, and so any cycle. */
export function expandOccurrences(roots: CadComponent[]): Occurrence[] {
  let occurrenceCount = 0;

  function expand(
    { product, matrix: localMatrix }: CadComponent,
    parentMatrix: Matrix4,
    depth: number,
  ): Occurrence {
    checkLimit('depth', depth);
    checkLimit('occurrenceCount', ++occurrenceCount);
    const matrix = parentMatrix.clone().multiply(localMatrix);
    if (!matrix.elements.every(Number.isFinite)) {
      throw new Error(`The placement of "${product.name}" is not finite.`);
    }
    const children = listComponents(product).map(component =>
      expand(component, matrix, depth + 1),
    );
    const shape = children.length === 0 ? product.shape : null;
    const bounds = shape?.bounds.clone().applyMatrix4(matrix) ?? new Box3();
    children.forEach(child => bounds.union(child.bounds));
    const name = normalizeName(product.name) || UNNAMED;
    const number = normalizeName(product.number ?? '');
    return {
      name,
      number: number && number !== name ? number : null,
      shape,
      matrix,
      bounds,
      children,
    };
  }

  return roots.map(root => expand(root, new Matrix4(), 1));
}

/** Depth first, with each parent before its children. */
export const flattenOccurrences = (roots: Occurrence[]): Occurrence[] =>
  roots.flatMap(root => [root, ...flattenOccurrences(root.children)]);

export const isAssembly = ({ children }: Occurrence): boolean =>
  children.length > 0;

/** Skips the assemblies that contain everything, as these stand for the machine itself. */
export function getTopLevel(roots: Occurrence[]): Occurrence[] {
  const [root, ...others] = roots;
  return root && others.length === 0 && isAssembly(root)
    ? getTopLevel(root.children)
    : roots;
}
