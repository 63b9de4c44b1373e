import { Refusal } from '@models/common/Refusal';
import {
  type DraftNode,
  mapDrafts,
  type MapPart,
} from '@models/decisionMaps/DecisionMap';
import {
  deleteMapNode,
  NEW_NODE,
  type NodeFormValues,
  saveMapNode,
} from '@models/decisionMaps/MapOperations';
import { parts } from '@models/parts/Part';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { nextRevision } from '@server/plans/revisions';
import { createBlankNode, listDraftReads, storeEditedDraft } from './drafts';
import { attachImage } from './images';

async function loadMapPart(
  context: Context,
  { kind, partId }: NodeFormValues,
): Promise<MapPart | null> {
  if (kind !== 'orderPart' || partId === null) {
    return null;
  }
  const { id, number, name } = await loadInOrganization(context, parts, partId);
  return { id, number, name };
}

export const nodeHandlers = [
  handle(saveMapNode, {
    reads: listDraftReads,
    async apply(context, edit) {
      const draft = await loadInOrganization(context, mapDrafts, edit.mapId);
      if (edit.nodeId !== null && Number(edit.nodeId) > draft.lastNodeNumber) {
        throw new Refusal('notFound');
      }
      const stored = draft.nodes.find(({ id }) => id === edit.nodeId) ?? null;
      const revision = nextRevision(stored, edit.revision);
      const [{ image, images }, part] = await Promise.all([
        attachImage(context, draft, edit.imageKey),
        loadMapPart(context, edit),
      ]);

      let { lastNodeNumber } = draft;
      const allocateNodeId = (): string => String(++lastNodeNumber);
      const nodes = draft.nodes.filter(other => other !== stored);
      const addBlankNode = (): string => {
        const id = allocateNodeId();
        nodes.push(createBlankNode(id));
        return id;
      };
      const { kind, text, options } = edit;
      const node: DraftNode = {
        id: edit.nodeId ?? allocateNodeId(),
        text,
        image,
        options: (kind === 'question' ? options : []).map(
          ({ label, nextId }) => ({
            label,
            nextId: nextId === NEW_NODE ? addBlankNode() : nextId,
          }),
        ),
        outcome: kind === 'question' ? null : kind,
        part,
        revision,
      };
      storeEditedDraft(context, {
        ...draft,
        startId: edit.makeStart ? node.id : draft.startId,
        nodes: [...nodes, node].sort((a, b) => Number(a.id) - Number(b.id)),
        lastNodeNumber,
        images,
      });
      return { nodeId: node.id };
    },
  }),

  handle(deleteMapNode, {
    reads: listDraftReads,
    async apply(context, { mapId, nodeId, revision }) {
      const draft = await loadInOrganization(context, mapDrafts, mapId);
      const node = draft.nodes.find(({ id }) => id === nodeId);
      if (!node) {
        return null;
      }
      if (node.revision !== revision) {
        throw new Refusal('editedMeanwhile');
      }
      if (nodeId === draft.startId) {
        throw new Refusal('startNodeRequired');
      }
      storeEditedDraft(context, {
        ...draft,
        nodes: draft.nodes.filter(other => other !== node),
      });
      return null;
    },
  }),
];
