import { groupBy, memoize } from 'es-toolkit';
import { askedWords, indexedWords } from '@models/common/SearchWords';
import {
  type CatalogueItem,
  type CatalogueNode,
  getItemName,
} from './Catalogue';

export interface TreeRow<Item = CatalogueItem> extends CatalogueNode {
  item: Item;
  /** Such as "2.1". Hotspots show it too. */
  position: string;
  /** From the top level down. */
  ancestors: TreeRow<Item>[];
  hasChildren: boolean;
}

const TOP_LEVEL = '';

/** The fully expanded tree, depth first. */
export function listTreeRows<Item extends { id: string }>({
  items,
  nodes,
}: {
  items: Item[];
  nodes: CatalogueNode[];
}): TreeRow<Item>[] {
  const itemsById = new Map(items.map(item => [item.id, item]));
  const childrenById = groupBy(nodes, node => node.parentId ?? TOP_LEVEL);

  function listDescendants(parent: TreeRow<Item> | null): TreeRow<Item>[] {
    const children = childrenById[parent?.id ?? TOP_LEVEL] ?? [];
    return children.flatMap((node, index) => {
      const row = {
        ...node,
        item: itemsById.get(node.itemId)!,
        position: `${parent ? `${parent.position}.` : ''}${index + 1}`,
        ancestors: parent ? [...parent.ancestors, parent] : [],
        hasChildren: node.id in childrenById,
      };
      return [row, ...listDescendants(row)];
    });
  }
  return listDescendants(null);
}

/** Returns a search for the items whose number or names contain every word of a text. */
export function createItemSearch<Item extends CatalogueItem>(
  items: Item[],
): (searchText: string) => Item[] {
  const getIndexedText = memoize(({ part, cadName }: Item) =>
    indexedWords([part?.number, part?.name, cadName].join(' ')).join(' '),
  );
  return searchText => {
    const words = askedWords(searchText);
    return items.filter(item =>
      words.every(word => getIndexedText(item).includes(word)),
    );
  };
}

/**
 * The row for a tap in the 3D view, where `nodePath` runs from the tapped part up to the top level.
 * A hidden part stands for the nearest assembly that is sold whole.
 */
export function findTappedRow(
  rows: TreeRow[],
  nodePath: string[],
): TreeRow | undefined {
  const [tapped, ...ancestors] = nodePath.map(nodeId =>
    rows.find(({ id }) => id === nodeId),
  );
  return tapped ?? ancestors.find(row => row?.item.part);
}

export const describeRow = ({ position, item }: TreeRow): string =>
  `${position} ${getItemName(item)}`;
