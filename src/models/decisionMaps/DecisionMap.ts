import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import type { StoredFile } from '@models/media/StoredFile';
import type { Revised } from '@models/plans/Subscription';

/** Lengths are in characters. */
export const MAP_LIMITS = {
  nodeCount: 500,
  optionCount: 8,
  textLength: 2000,
  labelLength: 120,
  pathLength: 1000,
  /** Of a draft as JSON. A version and a run with its path then fit a 1 MiB Firestore document. */
  draftBytes: 800_000,
} as const;

export const OUTCOMES = ['fix', 'orderPart', 'openTicket'] as const;
export type MapOutcome = (typeof OUTCOMES)[number];

/** Copied from the part, which customers cannot read. */
export interface MapPart {
  id: string;
  number: string;
  name: string;
}

export interface MapOption {
  label: string;
  nextId: string;
}

/** A question has `options`, an end has `outcome`, and a blank draft node has neither. */
export interface MapNode {
  /** The step number that the editor shows. A map never assigns one twice. */
  id: string;
  text: string;
  image: StoredFile | null;
  options: MapOption[];
  outcome: MapOutcome | null;
  /** Set for the outcome `orderPart`. */
  part: MapPart | null;
}

export interface MapGraph {
  startId: string;
  nodes: MapNode[];
}

interface MapContent extends MapGraph {
  id: string;
  orgId: string;
  modelId: string;
  title: string;
  titleKey: string;
}

export interface DraftNode extends MapNode, Revised {}

/** The working copy. Each node has its own revision, so edits of different nodes never conflict. */
export interface MapDraft extends MapContent, Revised {
  nodes: DraftNode[];
  lastNodeNumber: number;
  /** Zero until the first publication. */
  lastVersion: number;
  /** The `revision` that is published. Null before the first publication and after a withdrawal. */
  publishedRevision: string | null;
  /** Every upload that the map holds, including replaced ones that an open editor may still save. */
  images: (StoredFile & { published: boolean })[];
}

export interface DecisionMap extends MapContent {
  version: number;
  publishedAt: number;
}

export const mapDrafts = defineCollection<MapDraft>('mapDrafts', {
  unindexed: ['nodes', 'images'],
});

/** The current version of each published map, under the id of its draft. */
export const decisionMaps = defineCollection<DecisionMap>('decisionMaps', {
  unindexed: ['nodes'],
});

/** Every version, under `getVersionId`. Written once, and kept so that late runs can be checked. */
export const mapVersions = defineCollection<DecisionMap>('mapVersions', {
  unindexed: ['nodes'],
});

export const mapDraftsByTitle = defineQuery(mapDrafts, {
  where: ['orgId'],
  orderBy: 'titleKey',
});

export const decisionMapsByTitle = defineQuery(decisionMaps, {
  where: ['orgId', 'modelId'],
  orderBy: 'titleKey',
  pageSize: 50,
});

export const getVersionId = (mapId: string, version: number): string =>
  `${mapId}_${version}`;

export const indexNodes = ({ nodes }: MapGraph): Map<string, MapNode> =>
  new Map(nodes.map(node => [node.id, node]));

export const listMapImages = ({ nodes }: MapGraph): StoredFile[] =>
  nodes.flatMap(({ image }) => image ?? []);

export const isBlankNode = ({ options, outcome }: MapNode): boolean =>
  options.length === 0 && outcome === null;

/** An `edited` map is published and also has unpublished changes. */
export type MapState = 'draft' | 'edited' | 'published' | 'withdrawn';

export function getMapState(draft: MapDraft): MapState {
  if (draft.publishedRevision === null) {
    return draft.lastVersion === 0 ? 'draft' : 'withdrawn';
  }
  return draft.publishedRevision === draft.revision ? 'published' : 'edited';
}
