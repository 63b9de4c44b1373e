import { createHash } from 'node:crypto';
import { groupBy } from 'es-toolkit/array';
import type { CatalogueNode } from '@models/catalogues/Catalogue';
import { nameKeyOf } from '@models/machines/Named';
import { flattenOccurrences, isAssembly, type Occurrence } from './occurrences';

export interface CadItem {
  id: string;
  kind: 'assembly' | 'part';
  cadName: string;
  cadNumber: string | null;
}

export interface AssemblyTree {
  items: CadItem[];
  nodes: CatalogueNode[];
  nodeIds: Map<Occurrence, string>;
}

/** Copies of a part differ by less, even if the file has moved their vertices. */
const AREA_TOLERANCE = 1e-4;
const ITEM_ID_LENGTH = 12;

/** A glTF node may scale its mesh. The result is exact for a uniform scale. */
const getArea = ({ shape, matrix }: Occurrence): number =>
  (shape?.area ?? 0) * Math.cbrt(matrix.determinant()) ** 2;

const getIdentity = (occurrence: Occurrence): string =>
  JSON.stringify([
    isAssembly(occurrence),
    nameKeyOf(occurrence.name),
    occurrence.number,
  ]);

/** Splits occurrences of one name into the different parts that share it. */
function groupByArea(namesakes: Occurrence[]): Occurrence[][] {
  const groups: Occurrence[][] = [];
  let maxArea = -Infinity;
  for (const each of namesakes.toSorted((a, b) => getArea(a) - getArea(b))) {
    if (getArea(each) > maxArea) {
      groups.push([]);
      maxArea = getArea(each) * (1 + AREA_TOLERANCE);
    }
    groups.at(-1)!.push(each);
  }
  return groups;
}

const createItemId = (key: string): string =>
  createHash('sha256').update(key).digest('hex').slice(0, ITEM_ID_LENGTH);

/**
 * Where different parts share a name, the id includes the area, so that a later revision of the
 * file cannot hand one's match to another.
 */
function identifyItems(occurrences: Occurrence[]): Map<Occurrence, CadItem> {
  const items = new Map<Occurrence, CadItem>();
  const byIdentity = Object.entries(groupBy(occurrences, getIdentity));
  for (const [identity, namesakes] of byIdentity) {
    const groups = groupByArea(namesakes);
    const isAmbiguous = groups.length > 1;
    groups.forEach((group, index) => {
      const first = group[0]!;
      const areaKey = isAmbiguous ? getArea(first).toPrecision(6) : '';
      const item: CadItem = {
        id: createItemId(identity + areaKey),
        kind: isAssembly(first) ? 'assembly' : 'part',
        cadName: isAmbiguous ? `${first.name} (${index + 1})` : first.name,
        cadNumber: first.number,
      };
      group.forEach(occurrence => items.set(occurrence, item));
    });
  }
  return items;
}

/** Merges the repetitions of an item under one parent node into one node with a quantity. */
export function buildAssemblyTree(topLevel: Occurrence[]): AssemblyTree {
  const items = identifyItems(flattenOccurrences(topLevel));
  const nodes = new Map<string, CatalogueNode>();
  const nodeIds = new Map<Occurrence, string>();

  function addOccurrence(
    occurrence: Occurrence,
    parentId: string | null,
  ): void {
    const itemId = items.get(occurrence)!.id;
    const key = `${parentId}/${itemId}`;
    const node = nodes.get(key) ?? {
      id: String(nodes.size + 1),
      parentId,
      itemId,
      quantity: 0,
    };
    node.quantity += 1;
    nodes.set(key, node);
    nodeIds.set(occurrence, node.id);
    occurrence.children.forEach(child => addOccurrence(child, node.id));
  }

  topLevel.forEach(occurrence => addOccurrence(occurrence, null));
  return {
    items: [...new Set(items.values())],
    nodes: [...nodes.values()],
    nodeIds,
  };
}
