import { uniqBy } from 'es-toolkit';
import { defineCollection } from '@models/common/Collection';
import {
  type DecisionMap,
  indexNodes,
  type MapGraph,
  type MapNode,
  type MapOutcome,
} from './DecisionMap';

/** A finished run, readable without its map. `nodes` holds each visited node once, without its image. */
export interface RunResult extends MapGraph {
  id: string;
  machineId: string;
  mapId: string;
  version: number;
  title: string;
  /** The ids of the visited nodes, from the start to the outcome. */
  path: string[];
  /** The index of the option chosen at each node of `path` but the last. */
  choices: number[];
  outcome: MapOutcome;
  userId: string;
  /** By the device's clock, so earlier than `at` for a run made offline. */
  finishedAt: number;
}

export interface MapRun extends RunResult {
  orgId: string;
  customerId: string | null;
  at: number;
}

/** A run in progress, kept on the device with a copy of the version that it began with. */
export interface ActiveRun {
  id: string;
  machineId: string;
  map: DecisionMap;
  choices: number[];
}

/** The key of the `ActiveRun` list among the device's offline copies. */
export const ACTIVE_RUNS_KEY = 'activeMapRuns';

export const mapRuns = defineCollection<MapRun>('mapRuns', {
  unindexed: ['nodes', 'path', 'choices'],
});

export interface RunStep {
  node: MapNode;
  answer: string;
}

export interface RunTrace {
  steps: RunStep[];
  /** The node that the last choice led to. */
  current: MapNode;
}

/** Follows `choices` from the start. Null if a choice names no option, or leads to no node. */
export function traceChoices(
  graph: MapGraph,
  choices: readonly number[],
): RunTrace | null {
  const nodesById = indexNodes(graph);
  const steps: RunStep[] = [];
  let node = nodesById.get(graph.startId);
  for (const choice of choices) {
    const option = node?.options[choice];
    if (!node || !option) {
      return null;
    }
    steps.push({ node, answer: option.label });
    node = nodesById.get(option.nextId);
  }
  return node ? { steps, current: node } : null;
}

/** Null unless `choices` lead from the map's start to an outcome. */
export function buildRunResult(
  { id, machineId, map, choices }: ActiveRun,
  { userId, finishedAt }: Pick<RunResult, 'userId' | 'finishedAt'>,
): RunResult | null {
  const trace = traceChoices(map, choices);
  if (!trace?.current.outcome) {
    return null;
  }
  const visited = [...trace.steps.map(({ node }) => node), trace.current];
  return {
    id,
    machineId,
    mapId: map.id,
    version: map.version,
    title: map.title,
    startId: map.startId,
    nodes: uniqBy(visited, node => node.id).map(node => ({
      ...node,
      image: null,
    })),
    path: visited.map(node => node.id),
    choices,
    outcome: trace.current.outcome,
    userId,
    finishedAt,
  };
}

/** Joins `lines`. If that exceeds `maxLength`, an ellipsis replaces the earliest ones. */
export function joinLastLines(lines: string[], maxLength: number): string {
  const text = lines.join('\n');
  return text.length <= maxLength
    ? text
    : `…${text.slice(text.indexOf('\n', text.length - maxLength + 1))}`;
}
