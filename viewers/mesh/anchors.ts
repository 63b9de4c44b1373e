import { groupBy, maxBy, sortBy } from 'es-toolkit';
import { Vector2 } from 'three';
import type { MachineObject } from './machineObject';
import type { Viewport } from './viewport';

/** The side of one sample, in CSS pixels. */
const CELL_PIXELS = 3;

interface Sample {
  point: Vector2;
  idColor: number;
  /** Its four neighbours show the same part. */
  isInterior: boolean;
}

/** The points of the most visible part, from its centre outwards. */
function rankPoints(allSamples: Sample[]): Vector2[] {
  const byPart = Object.values(groupBy(allSamples, ({ idColor }) => idColor));
  const samples = maxBy(byPart, ({ length }) => length)!;
  const interior = samples.filter(({ isInterior }) => isInterior);
  const points = (interior.length > 0 ? interior : samples).map(
    ({ point }) => point,
  );
  const centroid = points
    .reduce((sum, point) => sum.add(point), new Vector2())
    .divideScalar(points.length);
  return sortBy(points, [point => point.distanceToSquared(centroid)]);
}

/** Points on the visible surface of each of `nodeIds`, in CSS pixels, best first. Omits covered nodes. */
export function findVisibleAnchors(
  machine: MachineObject,
  viewport: Viewport,
  nodeIds: Set<string>,
): Map<string, Vector2[]> {
  const { colors, width, height } = machine.drawWithIdColors(() =>
    viewport.sampleColors(CELL_PIXELS),
  );
  const samplesByNodeId = new Map<string, Sample[]>();
  colors.forEach((color, index) => {
    const nodeId = machine.decodeIdColor(color).find(id => nodeIds.has(id));
    if (nodeId) {
      const [column, row] = [index % width, Math.floor(index / width)];
      const samples = samplesByNodeId.get(nodeId) ?? [];
      samplesByNodeId.set(nodeId, samples);
      samples.push({
        point: new Vector2(column + 0.5, height - row - 0.5).multiplyScalar(
          CELL_PIXELS,
        ),
        idColor: color,
        isInterior: [-1, 1, -width, width].every(
          step => colors[index + step] === color,
        ),
      });
    }
  });
  return new Map(
    [...samplesByNodeId].map(([id, samples]) => [id, rankPoints(samples)]),
  );
}
