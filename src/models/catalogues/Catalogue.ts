import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import type { StoredFile } from '@models/media/StoredFile';
import type { Part } from '@models/parts/Part';
import type { Revised } from '@models/plans/Subscription';

/** Copied from the part, which customers cannot read. */
export type PartCopy = Pick<Part, 'id' | 'number' | 'name'>;

/** Fractions of the picture's width and height, from its top left. */
export interface Hotspot {
  x: number;
  y: number;
}

/** A distinct part or assembly, however often it is fitted. */
export interface CatalogueItem {
  /** For a CAD item, derived from its name, and so the same in every revision of the file. */
  id: string;
  /** A `manual` item was added by an admin, and the others come from the CAD file. */
  kind: 'assembly' | 'part' | 'manual';
  /** Null for a manual item, and for a published item that has a `part`. */
  cadName: string | null;
  part: PartCopy | null;
  hotspots: Hotspot[];
}

export interface DraftItem extends CatalogueItem {
  /** The STEP product id, where it differs from the name. */
  cadNumber: string | null;
  /** Null once an admin has decided on the item. */
  suggestion: PartCopy | null;
  isHidden: boolean;
}

/** An item at one position of the assembly tree. */
export interface CatalogueNode {
  id: string;
  parentId: string | null;
  itemId: string;
  /** In the whole machine, at this position. */
  quantity: number;
}

export interface CatalogueView {
  kind: 'mesh' | 'picture';
  file: StoredFile;
}

export interface CatalogueContent<Item = CatalogueItem> {
  /** Null for a plain parts list. */
  view: CatalogueView | null;
  items: Item[];
  /** A parent precedes its children. */
  nodes: CatalogueNode[];
}

/** A model has one record in each catalogue collection, whose `id` equals `modelId`. */
export interface ModelRecord {
  id: string;
  orgId: string;
  modelId: string;
}

export interface CatalogueDraft
  extends ModelRecord,
    CatalogueContent<DraftItem>,
    Revised {
  /** The `revision` that is published, if any. */
  publishedRevision: string | null;
}

export interface Catalogue extends ModelRecord, CatalogueContent {
  publishedAt: number;
}

export const catalogueDrafts = defineCollection<CatalogueDraft>(
  'catalogueDrafts',
  { unindexed: ['view', 'items', 'nodes'] },
);

export const catalogues = defineCollection<Catalogue>('catalogues', {
  unindexed: ['view', 'items', 'nodes'],
});

export const catalogueDraftsByModel = defineQuery(catalogueDrafts, {
  where: ['orgId', 'modelId'],
});

export const cataloguesByModel = defineQuery(catalogues, {
  where: ['orgId', 'modelId'],
});

/** Of a draft that has never been stored. */
export const EMPTY_REVISION = 'empty';

export const createEmptyDraft = (
  orgId: string,
  modelId: string,
): CatalogueDraft => ({
  id: modelId,
  orgId,
  modelId,
  view: null,
  items: [],
  nodes: [],
  revision: EMPTY_REVISION,
  publishedRevision: null,
});

export const copyPart = ({ id, number, name }: PartCopy): PartCopy => ({
  id,
  number,
  name,
});

export const getItemName = ({ part, cadName }: CatalogueItem): string =>
  part?.name ?? cadName ?? '';

export type ItemState = 'matched' | 'suggested' | 'unmatched' | 'hidden';

export function getItemState(item: DraftItem): ItemState {
  if (item.isHidden) {
    return 'hidden';
  }
  if (item.part) {
    return 'matched';
  }
  return item.suggestion ? 'suggested' : 'unmatched';
}

export type DraftState = 'draft' | 'edited' | 'published';

export function getDraftState(draft: CatalogueDraft): DraftState {
  if (draft.publishedRevision === null) {
    return 'draft';
  }
  return draft.publishedRevision === draft.revision ? 'published' : 'edited';
}

/** Omits hidden items, the contents of hidden assemblies, suggestions, and the CAD names of matched items. */
export function buildPublishedContent({
  view,
  items,
  nodes,
}: CatalogueContent<DraftItem>): CatalogueContent {
  const hiddenItemIds = new Set(
    items.filter(item => item.isHidden).map(item => item.id),
  );
  const listedNodes = new Map<string, CatalogueNode>();
  for (const node of nodes) {
    const isParentListed =
      node.parentId === null || listedNodes.has(node.parentId);
    if (isParentListed && !hiddenItemIds.has(node.itemId)) {
      listedNodes.set(node.id, node);
    }
  }
  const listedItemIds = new Set(
    [...listedNodes.values()].map(node => node.itemId),
  );
  return {
    view,
    nodes: [...listedNodes.values()],
    items: items
      .filter(item => listedItemIds.has(item.id))
      .map(({ id, kind, cadName, part, hotspots }) => ({
        id,
        kind,
        cadName: part ? null : cadName,
        part,
        hotspots,
      })),
  };
}

/** The parts that customers would see without a part number. */
export const listUnmatchedParts = (
  draft: CatalogueContent<DraftItem>,
): CatalogueItem[] =>
  buildPublishedContent(draft).items.filter(
    ({ kind, part }) => kind === 'part' && !part,
  );
