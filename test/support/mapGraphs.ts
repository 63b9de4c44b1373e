import { range } from 'es-toolkit';
import type { MapGraph, MapNode } from '@models/decisionMaps/DecisionMap';

/** `links` maps each node's id to its targets. A node without targets is a fix, and node 1 is the start. */
export function createGraph(links: Record<number, number[]>): MapGraph {
  const nodes = Object.entries(links).map(
    ([id, targets]): MapNode => ({
      id,
      text: `Instruction ${id}`,
      image: null,
      options: targets.map((target, index) => ({
        label: `Answer ${index + 1}`,
        nextId: String(target),
      })),
      outcome: targets.length === 0 ? 'fix' : null,
      part: null,
    }),
  );
  return { startId: '1', nodes };
}

/** The first answer of each node leads to the next, and the second leads halfway back. */
export const createChain = (nodeCount: number) =>
  createGraph(
    Object.fromEntries(
      range(1, nodeCount + 1).map(id => [
        id,
        id < nodeCount ? [id + 1, Math.ceil(id / 2)] : [],
      ]),
    ),
  );
