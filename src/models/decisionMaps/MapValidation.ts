import {
  indexNodes,
  isBlankNode,
  type MapGraph,
  type MapNode,
} from './DecisionMap';

export type MapProblem =
  | { kind: 'blank' | 'unreachable'; nodeId: string }
  | { kind: 'danglingLink'; nodeId: string; label: string }
  | { kind: 'closedLoop'; nodeId: string; loopIds: string[] };

type Adjacency = Map<string, string[]>;

/** Includes `startIds`. */
function findReachable(startIds: string[], adjacency: Adjacency): Set<string> {
  const reached = new Set(startIds);
  // Iterating a Set also visits the values that are added meanwhile.
  reached.forEach(id => adjacency.get(id)?.forEach(next => reached.add(next)));
  return reached;
}

function reverseEdges(successors: Adjacency): Adjacency {
  const predecessors: Adjacency = new Map();
  successors.forEach((_, id) => predecessors.set(id, []));
  successors.forEach((nextIds, id) =>
    nextIds.forEach(nextId => predecessors.get(nextId)?.push(id)),
  );
  return predecessors;
}

/** The strongly connected components that no edge leaves. Nodes that only lead into one are omitted. */
function findClosedLoops(exitIds: string[], successors: Adjacency): string[][] {
  const predecessors = reverseEdges(successors);
  const resolved = findReachable(exitIds, predecessors);
  const loops: string[][] = [];
  const ids = [...successors.keys()];
  // Links mostly lead to later nodes, so the last node resolves the most ancestors.
  for (const id of [...ids].reverse()) {
    if (resolved.has(id)) {
      continue;
    }
    const descendants = findReachable([id], successors);
    const ancestors = findReachable([id], predecessors);
    if ([...descendants].every(descendant => ancestors.has(descendant))) {
      loops.unshift(ids.filter(other => descendants.has(other)));
    }
    // An ancestor is in this node's closed loop, or in none.
    ancestors.forEach(ancestor => resolved.add(ancestor));
  }
  return loops;
}

/** Empty if every node is reachable from the start and can reach an outcome. */
export function findMapProblems(graph: MapGraph): MapProblem[] {
  const { startId, nodes } = graph;
  const nodesById = indexNodes(graph);
  const successors: Adjacency = new Map(
    nodes.map(({ id, options }) => [id, options.map(({ nextId }) => nextId)]),
  );
  const reachable = findReachable([startId], successors);
  const findDanglingLinks = ({ id, options }: MapNode): MapProblem[] =>
    options
      .filter(({ nextId }) => !nodesById.has(nextId))
      .map(({ label }) => ({ kind: 'danglingLink', nodeId: id, label }));
  // Blank nodes and dangling links count as exits, so that each mistake is reported once.
  const exitIds = nodes
    .filter(
      node => node.options.length === 0 || findDanglingLinks(node).length > 0,
    )
    .map(({ id }) => id);

  return [
    ...nodes
      .filter(isBlankNode)
      .map(({ id }): MapProblem => ({ kind: 'blank', nodeId: id })),
    ...nodes.flatMap(findDanglingLinks),
    ...nodes
      .filter(({ id }) => !reachable.has(id))
      .map(({ id }): MapProblem => ({ kind: 'unreachable', nodeId: id })),
    ...findClosedLoops(exitIds, successors).map(
      (loopIds): MapProblem => ({
        kind: 'closedLoop',
        nodeId: loopIds[0] ?? startId,
        loopIds,
      }),
    ),
  ];
}
