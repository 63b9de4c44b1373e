import { partition } from 'es-toolkit';
import {
  type CatalogueDraft,
  type CatalogueView,
  copyPart,
  type DraftItem,
} from '@models/catalogues/Catalogue';
import { CATALOGUE_LIMITS } from '@models/catalogues/CatalogueLimits';
import { defineCollection } from '@models/common/Collection';
import { parts } from '@models/parts/Part';
import type { Context } from '@server/pipeline/context';
import type { CadItem } from './cad/assemblyTree';
import type { ConvertedCad } from './cad/convertCad';
import { discardUnusedView, storeDraft } from './drafts';
import { addSuggestion } from './suggestions';

/** An admin's decision on a CAD item. */
interface Match {
  itemId: string;
  partId: string | null;
  isHidden: boolean;
}

/** The matches of items that the current CAD file lacks, so that uploading a wrong file loses none. */
export const retiredMatches = defineCollection<{
  id: string;
  orgId: string;
  matches: Match[];
}>('retiredMatches', { unindexed: ['matches'] });

const listMatches = ({ items }: CatalogueDraft): Match[] =>
  items
    .filter(
      ({ kind, part, isHidden }) => kind !== 'manual' && (part || isHidden),
    )
    .map(({ id, part, isHidden }) => ({
      itemId: id,
      partId: part?.id ?? null,
      isHidden,
    }));

/** Applies the matches of earlier files to `cadItems`, and retires the others. */
async function createDraftItems(
  context: Context,
  draft: CatalogueDraft,
  cadItems: CadItem[],
): Promise<DraftItem[]> {
  const { work } = context;
  const itemIds = new Set(cadItems.map(({ id }) => id));
  const stored = await work.get(retiredMatches, draft.id);
  const [applied, retired] = partition(
    [...listMatches(draft), ...(stored?.matches ?? [])],
    ({ itemId }) => itemIds.has(itemId),
  );
  work.put(retiredMatches, {
    id: draft.id,
    orgId: draft.orgId,
    matches: retired.slice(0, CATALOGUE_LIMITS.itemCount),
  });

  const matches = new Map(applied.map(match => [match.itemId, match]));
  return Promise.all(
    cadItems.map(async cadItem => {
      const { partId, isHidden = false } = matches.get(cadItem.id) ?? {};
      const part = partId ? await work.get(parts, partId) : null;
      return addSuggestion(context, {
        ...cadItem,
        part: part && copyPart(part),
        isHidden,
        suggestion: null,
        hotspots: [],
      });
    }),
  );
}

/** Replaces the draft's view and CAD items. Manual items stay, and keep their hotspots only for a new picture. */
export async function replaceView(
  context: Context,
  draft: CatalogueDraft,
  view: CatalogueView | null,
  cad: Pick<ConvertedCad, 'items' | 'nodes'> = { items: [], nodes: [] },
): Promise<void> {
  const manualItems = draft.items
    .filter(({ kind }) => kind === 'manual')
    .map(item => (view?.kind === 'picture' ? item : { ...item, hotspots: [] }));
  const manualItemIds = new Set(manualItems.map(({ id }) => id));
  storeDraft(context, {
    ...draft,
    view,
    items: [
      ...(await createDraftItems(context, draft, cad.items)),
      ...manualItems,
    ],
    nodes: [
      ...cad.nodes,
      ...draft.nodes.filter(({ itemId }) => manualItemIds.has(itemId)),
    ],
  });
  await discardUnusedView(context, draft.id, draft.view);
}
