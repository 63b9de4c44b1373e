import { isEqual } from 'es-toolkit';
import {
  type CatalogueDraft,
  catalogueDrafts,
  copyPart,
  type DraftItem,
} from '@models/catalogues/Catalogue';
import { CATALOGUE_LIMITS } from '@models/catalogues/CatalogueLimits';
import {
  acceptSuggestions,
  addCatalogueItem,
  addHotspot,
  matchCatalogueItem,
  removeCatalogueItem,
  removeHotspot,
  setItemQuantity,
  suggestMatches,
} from '@models/catalogues/CatalogueOperations';
import { Refusal } from '@models/common/Refusal';
import { parts } from '@models/parts/Part';
import {
  type Context,
  loadAtRevision,
  loadInOrganization,
} from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import {
  listDraftReads as reads,
  loadOrCreateDraft,
  storeDraft,
} from './drafts';
import { addSuggestion } from './suggestions';

/** Refuses unless the draft has the item, and it is one of `kinds`. */
async function loadDraftWithItem(
  context: Context,
  { modelId, itemId }: { modelId: string; itemId: string },
  kinds: DraftItem['kind'][],
): Promise<{ draft: CatalogueDraft; item: DraftItem }> {
  const draft = await loadInOrganization(context, catalogueDrafts, modelId);
  const item = draft.items.find(({ id }) => id === itemId);
  if (!item || !kinds.includes(item.kind)) {
    throw new Refusal('notFound');
  }
  return { draft, item };
}

const updateItem = (
  draft: CatalogueDraft,
  itemId: string,
  fields: Partial<DraftItem>,
): CatalogueDraft => ({
  ...draft,
  items: draft.items.map(item =>
    item.id === itemId ? { ...item, ...fields } : item,
  ),
});

export const itemHandlers = [
  handle(matchCatalogueItem, {
    reads,
    async apply(context, { partId, isHidden, ...ids }) {
      const { draft } = await loadDraftWithItem(context, ids, [
        'assembly',
        'part',
      ]);
      const part = partId
        ? copyPart(await loadInOrganization(context, parts, partId))
        : null;
      const fields = { part, isHidden, suggestion: null };
      storeDraft(context, updateItem(draft, ids.itemId, fields));
      return null;
    },
  }),

  handle(suggestMatches, {
    reads,
    async apply(context, { modelId }) {
      const draft = await loadInOrganization(context, catalogueDrafts, modelId);
      const items = await Promise.all(
        draft.items.map(item => addSuggestion(context, item)),
      );
      if (!isEqual(items, draft.items)) {
        storeDraft(context, { ...draft, items });
      }
      return { suggestionCount: items.filter(item => item.suggestion).length };
    },
  }),

  handle(acceptSuggestions, {
    reads,
    async apply(context, payload) {
      const draft = await loadAtRevision(
        context,
        catalogueDrafts,
        payload.modelId,
        payload.revision,
      );
      const items = draft.items.map(item => ({
        ...item,
        part: item.suggestion ?? item.part,
        suggestion: null,
      }));
      storeDraft(context, { ...draft, items });
      return null;
    },
  }),

  handle(addCatalogueItem, {
    reads,
    async apply(context, { modelId, partId }) {
      const draft = await loadOrCreateDraft(context, modelId);
      const part = await loadInOrganization(context, parts, partId);
      if (draft.items.some(({ id }) => id === partId)) {
        throw new Refusal('partAlreadyListed', { number: part.number });
      }
      const item: DraftItem = {
        id: partId,
        kind: 'manual',
        cadName: null,
        cadNumber: null,
        part: copyPart(part),
        suggestion: null,
        isHidden: false,
        hotspots: [],
      };
      const node = { id: partId, parentId: null, itemId: partId, quantity: 1 };
      storeDraft(context, {
        ...draft,
        items: [...draft.items, item],
        nodes: [...draft.nodes, node],
      });
      return null;
    },
  }),

  handle(setItemQuantity, {
    reads,
    async apply(context, { quantity, ...ids }) {
      const { draft } = await loadDraftWithItem(context, ids, ['manual']);
      const nodes = draft.nodes.map(node =>
        node.itemId === ids.itemId ? { ...node, quantity } : node,
      );
      storeDraft(context, { ...draft, nodes });
      return null;
    },
  }),

  handle(addHotspot, {
    reads,
    async apply(context, { hotspot, ...ids }) {
      const { draft, item } = await loadDraftWithItem(context, ids, ['manual']);
      const limit = CATALOGUE_LIMITS.hotspotsPerItem;
      if (draft.view?.kind !== 'picture') {
        throw new Refusal('notFound');
      }
      if (item.hotspots.length >= limit) {
        throw new Refusal('tooManyHotspots', { limit });
      }
      const hotspots = [...item.hotspots, hotspot];
      storeDraft(context, updateItem(draft, item.id, { hotspots }));
      return null;
    },
  }),

  handle(removeHotspot, {
    reads,
    async apply(context, { hotspot, ...ids }) {
      const { draft, item } = await loadDraftWithItem(context, ids, ['manual']);
      const hotspots = item.hotspots.filter(each => !isEqual(each, hotspot));
      storeDraft(context, updateItem(draft, item.id, { hotspots }));
      return null;
    },
  }),

  handle(removeCatalogueItem, {
    reads,
    async apply(context, ids) {
      const { draft } = await loadDraftWithItem(context, ids, ['manual']);
      storeDraft(context, {
        ...draft,
        items: draft.items.filter(({ id }) => id !== ids.itemId),
        nodes: draft.nodes.filter(({ itemId }) => itemId !== ids.itemId),
      });
      return null;
    },
  }),
];
