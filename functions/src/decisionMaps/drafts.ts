import { randomUUID } from 'node:crypto';
import { Refusal } from '@models/common/Refusal';
import {
  type DraftNode,
  MAP_LIMITS,
  type MapDraft,
  mapDrafts,
} from '@models/decisionMaps/DecisionMap';
import {
  createMap,
  deleteMap,
  renameMap,
} from '@models/decisionMaps/MapOperations';
import { machineModels } from '@models/machines/MachineModel';
import { nameKeyOf } from '@models/machines/Named';
import { discardUpload } from '@server/media/attachments';
import {
  type Context,
  loadAtRevision,
  loadInOrganization,
} from '@server/pipeline/context';
import { handle, type Read } from '@server/pipeline/handler';

export const listDraftReads = ({ mapId }: { mapId: string }): Read[] => [
  [mapDrafts, mapId],
];

export const createBlankNode = (id: string): DraftNode => ({
  id,
  text: '',
  image: null,
  options: [],
  outcome: null,
  part: null,
  revision: randomUUID(),
});

/** Stores `draft` under a new revision. */
export function storeEditedDraft(
  { work }: Context,
  draft: Omit<MapDraft, 'revision'>,
): void {
  if (
    draft.nodes.length > MAP_LIMITS.nodeCount ||
    Buffer.byteLength(JSON.stringify(draft)) > MAP_LIMITS.draftBytes
  ) {
    throw new Refusal('mapTooLarge', { limit: MAP_LIMITS.nodeCount });
  }
  work.put(mapDrafts, { ...draft, revision: randomUUID() });
}

export const draftHandlers = [
  handle(createMap, {
    reads: ({ modelId }) => [[machineModels, modelId]],
    async apply(context, { title, modelId }) {
      await loadInOrganization(context, machineModels, modelId);
      const mapId = randomUUID();
      storeEditedDraft(context, {
        id: mapId,
        orgId: context.caller.orgId,
        modelId,
        title,
        titleKey: nameKeyOf(title),
        startId: '1',
        nodes: [createBlankNode('1')],
        lastNodeNumber: 1,
        lastVersion: 0,
        publishedRevision: null,
        images: [],
      });
      return { mapId };
    },
  }),

  handle(renameMap, {
    reads: listDraftReads,
    async apply(context, { mapId, title, previousTitle }) {
      const draft = await loadInOrganization(context, mapDrafts, mapId);
      if (draft.title !== previousTitle) {
        throw new Refusal('editedMeanwhile');
      }
      storeEditedDraft(context, {
        ...draft,
        title,
        titleKey: nameKeyOf(title),
      });
      return null;
    },
  }),

  handle(deleteMap, {
    reads: listDraftReads,
    async apply(context, payload) {
      const draft = await loadAtRevision(
        context,
        mapDrafts,
        payload.mapId,
        payload.revision,
      );
      if (draft.publishedRevision !== null) {
        throw new Refusal('mapIsPublished');
      }
      await Promise.all(
        draft.images.map(({ key }) => discardUpload(context, key)),
      );
      context.work.remove(mapDrafts, draft.id);
      return null;
    },
  }),
];
