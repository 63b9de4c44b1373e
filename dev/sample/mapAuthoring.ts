import type { InputOf } from '@models/common/Operation';
import { type MapDraft, mapDrafts } from '@models/decisionMaps/DecisionMap';
import {
  createMap,
  NEW_NODE,
  publishMap,
  saveMapNode,
} from '@models/decisionMaps/MapOperations';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import type { Actor } from './actors';

export type NodeFields = Partial<InputOf<typeof saveMapNode>> & {
  text: string;
};

export interface MapAuthor {
  mapId: string;
  loadDraft(): Promise<MapDraft>;
  /** Edits the node's current revision, unless `fields` names another. */
  saveNode(
    nodeId: string | null,
    fields: NodeFields,
  ): Promise<{ nodeId: string }>;
  publishDraft(): Promise<{ version: number }>;
}

/** `links` maps each answer to its target's id, or to null for a new blank node. */
export const createQuestion = (
  text: string,
  links: Record<string, string | null>,
): NodeFields => ({
  kind: 'question',
  text,
  options: Object.entries(links).map(([label, nextId]) => ({
    label,
    nextId: nextId ?? NEW_NODE,
  })),
});

/** Creates a draft whose nodes 1, 2, … are `nodes`. An earlier node must link to each as a new one. */
export async function createMapDraft(
  server: Server,
  admin: Actor,
  fields: InputOf<typeof createMap>,
  nodes: NodeFields[],
): Promise<MapAuthor> {
  const { mapId } = await admin.run(createMap, fields);
  const loadDraft = async (): Promise<MapDraft> =>
    (await new UnitOfWork(server.db).get(mapDrafts, mapId)) as MapDraft;
  const author: MapAuthor = {
    mapId,
    loadDraft,
    async saveNode(nodeId, nodeFields) {
      const stored = (await loadDraft()).nodes.find(({ id }) => id === nodeId);
      return admin.run(saveMapNode, {
        mapId,
        nodeId,
        revision: stored?.revision ?? null,
        kind: 'fix',
        options: [],
        partId: null,
        imageKey: null,
        makeStart: false,
        ...nodeFields,
      });
    },
    publishDraft: async () =>
      admin.run(publishMap, { mapId, revision: (await loadDraft()).revision }),
  };
  for (const [index, node] of nodes.entries()) {
    await author.saveNode(String(index + 1), node);
  }
  return author;
}
