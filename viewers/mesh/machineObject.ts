import { memoize, sumBy, uniq } from 'es-toolkit';
import {
  BatchedMesh,
  Box3,
  type BufferGeometry,
  Color,
  DoubleSide,
  Group,
  LinearSRGBColorSpace,
  Matrix4,
  Mesh,
  MeshBasicMaterial,
  MeshLambertMaterial,
  MeshPhongMaterial,
  type Raycaster,
  Vector3,
} from 'three';
import type {
  CatalogueMesh,
  MeshOccurrence,
} from '@models/catalogues/CatalogueMesh';
import type { MeshMarks } from '@models/catalogues/MeshViewerMessages';
import { getGeometries, getReversedGeometry } from './geometries';

const DEFAULT_COLOR = new Color('#94a3b8');
const MUTED_COLOR = new Color('#cbd5e1');
const SELECTED_COLOR = new Color('#2563eb');
/** CAD colours are often fully saturated, so they are mixed with the default. */
const DEFAULT_COLOR_SHARE = 0.3;
/** Each costs a draw call. */
const MAX_X_RAY_COUNT = 300;

/** One surface of one occurrence. Its index is its instance id in the batch. */
interface Instance {
  occurrence: MeshOccurrence;
  /** From the occurrence's node up to the top level. */
  nodePath: string[];
  geometry: BufferGeometry;
  isMirrored: boolean;
  color: Color;
  /** Includes the current explode offset. */
  matrix: Matrix4;
}

function listInstances({ shapes, occurrences }: CatalogueMesh): Instance[] {
  const getNodePath = ({ nodeId, parentIndex }: MeshOccurrence): string[] => [
    nodeId,
    ...(parentIndex === null ? [] : getNodePath(occurrences[parentIndex]!)),
  ];
  return occurrences.flatMap(occurrence => {
    if (occurrence.shapeIndex === null) {
      return [];
    }
    const shape = shapes[occurrence.shapeIndex]!;
    return getGeometries(shape).map((geometry, index) => {
      const matrix = new Matrix4().fromArray(occurrence.matrix);
      const { color } = shape.surfaces[index]!;
      return {
        occurrence,
        nodePath: getNodePath(occurrence),
        geometry,
        isMirrored: matrix.determinant() < 0,
        color: color
          ? new Color(...color).lerp(DEFAULT_COLOR, DEFAULT_COLOR_SHARE)
          : DEFAULT_COLOR,
        matrix,
      };
    });
  });
}

/** Draws the whole machine in one call. */
function createBatch(instances: Instance[]): BatchedMesh {
  const geometries = instances.map(({ geometry, isMirrored }) =>
    isMirrored ? getReversedGeometry(geometry) : geometry,
  );
  const distinct = uniq(geometries);
  const batch = new BatchedMesh(
    instances.length,
    sumBy(distinct, geometry => geometry.getAttribute('position').count),
    sumBy(distinct, geometry => geometry.index?.count ?? 0),
    new MeshPhongMaterial({ side: DoubleSide }),
  );
  batch.frustumCulled = false;
  batch.perObjectFrustumCulled = false;
  batch.sortObjects = false;
  const getGeometryId = memoize((each: BufferGeometry) =>
    batch.addGeometry(each),
  );
  geometries.forEach(geometry => batch.addInstance(getGeometryId(geometry)));
  return batch;
}

export class MachineObject {
  readonly root = new Group();
  private readonly instances: Instance[];
  private readonly batch: BatchedMesh;
  /** Shows the selection through the parts that cover it. */
  private readonly xRay = new Group();
  private readonly xRayMaterial = new MeshLambertMaterial({
    color: SELECTED_COLOR,
    depthTest: false,
    opacity: 0.4,
    transparent: true,
  });
  private readonly idMaterial = new MeshBasicMaterial({ side: DoubleSide });
  private selectedNodeId: string | null = null;
  private listedNodeIds = new Set<string>();

  constructor(mesh: CatalogueMesh) {
    this.instances = listInstances(mesh);
    this.batch = createBatch(this.instances);
    this.root.add(this.batch, this.xRay);
    this.setExplodeFraction(0);
    this.setColors(({ color }) => color);
  }

  setExplodeFraction(fraction: number): void {
    const translation = new Matrix4();
    this.instances.forEach(({ occurrence, matrix }, id) => {
      const offset = new Vector3(...occurrence.explodeOffset);
      translation.makeTranslation(offset.multiplyScalar(fraction));
      matrix.fromArray(occurrence.matrix).premultiply(translation);
      this.batch.setMatrixAt(id, matrix);
    });
  }

  setMarks({ selectedNodeId, listedNodeIds }: MeshMarks): void {
    this.selectedNodeId = selectedNodeId;
    this.listedNodeIds = new Set(listedNodeIds);
    this.setColors(instance => this.getDisplayColor(instance));

    this.xRay.clear();
    const selected = this.instances.filter(each => this.isSelected(each));
    for (const { geometry, matrix } of selected.slice(0, MAX_X_RAY_COUNT)) {
      const mesh = new Mesh(geometry, this.xRayMaterial);
      mesh.matrixAutoUpdate = false;
      mesh.matrix = matrix;
      this.xRay.add(mesh);
    }
  }

  /** While `draw` runs, each instance has one unshaded colour, which `decodeIdColor` resolves. */
  drawWithIdColors<Result>(draw: () => Result): Result {
    const { material } = this.batch;
    this.batch.material = this.idMaterial;
    this.xRay.visible = false;
    this.setColors((_, id) => new Color().setHex(id + 1, LinearSRGBColorSpace));
    const result = draw();
    this.batch.material = material;
    this.xRay.visible = true;
    this.setColors(instance => this.getDisplayColor(instance));
    return result;
  }

  /** Returns a node path, which is empty for the background. */
  decodeIdColor(rgb: number): string[] {
    return this.instances[rgb - 1]?.nodePath ?? [];
  }

  /** The centre of the first selected instance. */
  getSelectedCenter(): Vector3 | null {
    const id = this.instances.findIndex(each => this.isSelected(each));
    return id < 0 ? null : this.getInstanceBounds(id).getCenter(new Vector3());
  }

  computeBounds(target: 'all' | 'selection'): Box3 {
    const bounds = new Box3();
    this.instances.forEach((instance, id) => {
      if (target === 'all' || this.isSelected(instance)) {
        bounds.union(this.getInstanceBounds(id));
      }
    });
    return bounds;
  }

  /** The node path of the first part that the ray hits. */
  findNodePath(raycaster: Raycaster): string[] {
    const id = raycaster.intersectObject(this.batch)[0]?.batchId;
    return id === undefined ? [] : this.instances[id]!.nodePath;
  }

  private isSelected({ nodePath }: Instance): boolean {
    return nodePath.some(nodeId => nodeId === this.selectedNodeId);
  }

  private getInstanceBounds(id: number): Box3 {
    const bounds = new Box3();
    this.batch.getBoundingBoxAt(this.batch.getGeometryIdAt(id), bounds);
    return bounds.applyMatrix4(this.instances[id]!.matrix);
  }

  private getDisplayColor(instance: Instance): Color {
    if (this.selectedNodeId) {
      return this.isSelected(instance) ? SELECTED_COLOR : MUTED_COLOR;
    }
    const isListed = this.listedNodeIds.has(instance.occurrence.nodeId);
    return isListed ? instance.color : MUTED_COLOR;
  }

  private setColors(getColor: (instance: Instance, id: number) => Color): void {
    this.instances.forEach((each, id) =>
      this.batch.setColorAt(id, getColor(each, id)),
    );
  }
}
