import type { Mesh, Node } from '@gltf-transform/core';
import type { InstancedMesh } from '@gltf-transform/extensions';
import { groupBy, memoize, range } from 'es-toolkit';
import { Matrix4, Quaternion, Vector3 } from 'three';
import {
  type CadComponent,
  type CadProduct,
  checkLimit,
  type StageListener,
} from '../cadProduct';
import { createShape, type Shape } from '../shape';
import { openDocument } from './openDocument';
import { readSurface } from './readSurface';

/** As in "Bolt:2" and "Bolt <2>", which are never part of a name. */
const INSTANCE_SUFFIX = /(:\d{1,5}| ?<\d{1,5}>)$/;
/** As in "Bolt.002" and "Bolt-2", which may also end a part number. */
const COUNTER_SUFFIX = /([._ -]\d{1,3}| ?\(\d{1,3}\))$/;

const removeCounter = (name: string): string =>
  name.replace(COUNTER_SUFFIX, '');

function getNodeName(node: Node): string {
  const name = node.getName().replace(INSTANCE_SUFFIX, '');
  const meshName = node.getMesh()?.getName() ?? '';
  return !name || removeCounter(name) === meshName ? meshName : name;
}

/** Equal for components with the same shapes at the same scales. */
function describeGeometry({ product, matrix }: CadComponent): string {
  const scale = [...new Vector3().setFromMatrixScale(matrix)];
  return [
    product.shape?.digest,
    ...scale.map(factor => factor.toPrecision(4)),
    ...product.components.map(describeGeometry).sort(),
  ].join();
}

/** glTF has no products, so nodes are repetitions if their geometry is equal and only a counter tells their names apart. */
function mergeRepeatedNames(components: CadComponent[]): void {
  const groups = groupBy(
    components,
    each => `${describeGeometry(each)}/${removeCounter(each.product.name)}`,
  );
  for (const group of Object.values(groups)) {
    const products = group.map(({ product }) => product);
    if (new Set(products.map(({ name }) => name)).size > 1) {
      products.forEach(product => (product.name = removeCounter(product.name)));
    }
  }
}

/** The placements that EXT_mesh_gpu_instancing gives a node's mesh. */
function readInstanceMatrices(node: Node): Matrix4[] {
  const batch = node.getExtension<InstancedMesh>('EXT_mesh_gpu_instancing');
  const instanceCount = batch?.listAttributes()[0]?.getCount() ?? 0;
  checkLimit('occurrenceCount', instanceCount);
  return range(instanceCount).map(index => {
    const read = (attribute: string, fallback: number[]): number[] =>
      batch?.getAttribute(attribute)?.getElement(index, []) ?? fallback;
    return new Matrix4().compose(
      new Vector3().fromArray(read('TRANSLATION', [0, 0, 0])),
      new Quaternion().fromArray(read('ROTATION', [0, 0, 0, 1])),
      new Vector3().fromArray(read('SCALE', [1, 1, 1])),
    );
  });
}

/** Counts as it reads, because any number of primitives may refer to one large accessor. */
function createShapeReader(): (mesh: Mesh) => Shape | null {
  let triangleCount = 0;
  return memoize((mesh: Mesh) =>
    createShape(
      mesh.listPrimitives().flatMap(primitive => {
        const surface = readSurface(primitive);
        triangleCount += (surface?.indices.length ?? 0) / 3;
        checkLimit('drawnTriangleCount', triangleCount);
        return surface ?? [];
      }),
    ),
  );
}

/** Returns the top-level nodes of the default scene. */
export async function readGltf(
  bytes: Uint8Array,
  onStage: StageListener,
): Promise<CadComponent[]> {
  const root = (await openDocument(bytes)).getRoot();
  onStage('meshing');
  const readShape = createShapeReader();
  const allComponents: CadComponent[] = [];

  function readNode(node: Node, depth: number): CadComponent[] {
    checkLimit('depth', depth);
    const mesh = node.getMesh();
    const shape = mesh && readShape(mesh);
    const nodeMatrix = new Matrix4().fromArray(node.getMatrix());
    const children = node
      .listChildren()
      .flatMap(child => readNode(child, depth + 1));

    function addProduct(
      content: Pick<CadProduct, 'shape' | 'components'>,
      matrix: Matrix4,
    ): CadComponent[] {
      // Cameras, lights and empty groups are not parts.
      if (!content.shape && content.components.length === 0) {
        return [];
      }
      const product = { name: getNodeName(node), number: null, ...content };
      checkLimit('occurrenceCount', allComponents.push({ product, matrix }));
      return [{ product, matrix }];
    }

    const instances = readInstanceMatrices(node).flatMap(matrix =>
      addProduct({ shape, components: [] }, matrix.premultiply(nodeMatrix)),
    );
    const ownShape = instances.length > 0 ? null : shape;
    return [
      ...instances,
      ...addProduct({ shape: ownShape, components: children }, nodeMatrix),
    ];
  }

  const scene = root.getDefaultScene() ?? root.listScenes()[0];
  const roots = scene?.listChildren().flatMap(node => readNode(node, 1)) ?? [];
  mergeRepeatedNames(allComponents);
  return roots;
}
