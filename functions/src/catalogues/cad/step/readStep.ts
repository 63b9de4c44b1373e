import { Matrix4 } from 'three';
import type { CadComponent, CadProduct, StageListener } from '../cadProduct';
import { expandOccurrences } from '../occurrences';
import { createShape } from '../shape';
import { readProductStructure } from './productStructure';
import { type StepEntity, StepFile } from './stepFile';
import { tessellateProducts } from './tessellate';

const Z_UP_TO_Y_UP = new Matrix4().makeRotationX(-Math.PI / 2);

function createProduct(file: StepFile, definition: StepEntity): CadProduct {
  const formation = file.resolve(definition.parameters[2]);
  const [number = '', name = ''] = file
    .resolve(formation.parameters[2])
    .parameters.map(value => (typeof value === 'string' ? value.trim() : ''));
  return { name: name || number, number, shape: null, components: [] };
}

/** Returns the file's top-level products. */
export async function readStep(
  bytes: Uint8Array,
  onStage: StageListener,
): Promise<CadComponent[]> {
  const file = new StepFile(new TextDecoder().decode(bytes));
  const structure = readProductStructure(file);
  const products = new Map(
    structure.definitions.map(each => [each, createProduct(file, each)]),
  );
  const rootProducts = new Set(products.values());
  for (const { parent, child, matrix } of structure.usages) {
    const [assembly, product] = [products.get(parent), products.get(child)];
    if (!assembly || !product) {
      throw new Error(
        `STEP instance #${parent.id} or #${child.id} is not a product definition.`,
      );
    }
    assembly.components.push({ product, matrix });
    rootProducts.delete(product);
  }
  const roots = [...rootProducts].map(product => ({
    product,
    matrix: Z_UP_TO_Y_UP,
  }));
  // Applies the limits on the tree before the slow step.
  expandOccurrences(roots);

  onStage('meshing');
  const surfaces = await tessellateProducts(file, structure);
  for (const [{ id }, product] of products) {
    product.shape = createShape(surfaces.get(id) ?? []);
  }
  // Documents and raw materials are product definitions too.
  return roots.filter(
    ({ product }) => product.shape || product.components.length > 0,
  );
}
