import {
  type EdgeLabel,
  Graph,
  type GraphLabel,
  layout,
  type NodeLabel,
  type Point,
} from '@dagrejs/dagre';
import { groupBy } from 'es-toolkit';
import { indexNodes, type MapGraph, type MapNode } from './DecisionMap';

export type { Point };

export const NODE_SIZE = { width: 148, height: 84 };
export const LABEL_SIZE = { width: 124, height: 22 };

/** Layout time grows faster than the graph, so one drawing expands at most this many nodes and links. */
export const LAYOUT_BUDGET = 150;

/** Coordinates are of the centre. */
export interface PositionedNode extends Point {
  node: MapNode;
  /** The node has links that this drawing omits. */
  isCollapsed: boolean;
}

/** Coordinates are of the label's centre. Options with the same target share one link. */
export interface PositionedLink extends Point {
  key: string;
  label: string;
  points: Point[];
}

export interface MapLayout {
  width: number;
  height: number;
  nodes: PositionedNode[];
  links: PositionedLink[];
}

/** Breadth-first from `rootId`. From the start node, unreachable nodes follow. */
function selectExpandedNodes(map: MapGraph, rootId: string): Set<MapNode> {
  const nodesById = indexNodes(map);
  const orderedIds = new Set([rootId]);
  orderedIds.forEach(id =>
    nodesById.get(id)?.options.forEach(({ nextId }) => orderedIds.add(nextId)),
  );
  if (rootId === map.startId) {
    map.nodes.forEach(({ id }) => orderedIds.add(id));
  }
  const expanded = new Set<MapNode>();
  let cost = 0;
  for (const node of [...orderedIds].flatMap(id => nodesById.get(id) ?? [])) {
    cost += 1 + node.options.length;
    if (cost > LAYOUT_BUDGET) {
      break;
    }
    expanded.add(node);
  }
  return expanded;
}

/** Lays out, top to bottom, the part of `map` that begins at `rootId`. Dangling links and self-loops are omitted. */
export function layOutMap(map: MapGraph, rootId: string): MapLayout {
  const nodesById = indexNodes(map);
  const expanded = selectExpandedNodes(map, rootId);
  const graph = new Graph<GraphLabel, NodeLabel, EdgeLabel>();
  graph.setGraph({ nodesep: 20, ranksep: 44, marginx: 16, marginy: 16 });
  expanded.forEach(({ id, options }) => {
    graph.setNode(id, { ...NODE_SIZE });
    // dagre positions self-loops outside the drawing.
    const linked = options.filter(
      ({ nextId }) => nextId !== id && nodesById.has(nextId),
    );
    const byTarget = groupBy(linked, ({ nextId }) => nextId);
    for (const [nextId, group] of Object.entries(byTarget)) {
      graph.setNode(nextId, { ...NODE_SIZE });
      graph.setEdge(id, nextId, {
        ...LABEL_SIZE,
        labelpos: 'c',
        label: group.map(({ label }) => label).join(' / '),
      });
    }
  });
  layout(graph);

  const { width = 0, height = 0 } = graph.graph();
  return {
    width,
    height,
    nodes: map.nodes
      .filter(({ id }) => graph.hasNode(id))
      .map(node => {
        const { x = 0, y = 0 } = graph.node(node.id);
        const isCollapsed = node.options.length > 0 && !expanded.has(node);
        return { node, x, y, isCollapsed };
      }),
    links: graph.edges().map(edge => {
      const { x = 0, y = 0, points = [], label } = graph.edge(edge);
      return { key: `${edge.v}>${edge.w}`, label: String(label), x, y, points };
    }),
  };
}
