import { useDeferredValue, useMemo, useState } from 'react';
import {
  type CatalogueDraft,
  type DraftItem,
  listUnmatchedParts,
} from '@models/catalogues/Catalogue';
import {
  acceptSuggestions,
  addCatalogueItem,
  deleteCatalogue,
  publishCatalogue,
  removeCatalogueView,
  suggestMatches,
  withdrawCatalogue,
} from '@models/catalogues/CatalogueOperations';
import { createItemSearch } from '@models/catalogues/CatalogueTree';
import { useNavigator } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';

export const ITEM_FILTERS = ['all', 'unmatched', 'hidden'] as const;
type ItemFilter = (typeof ITEM_FILTERS)[number];

export interface DraftItemList {
  items: DraftItem[];
  itemsByFilter: Record<ItemFilter, DraftItem[]>;
  /** Only CAD items can be unmatched or hidden. */
  hasFilters: boolean;
  filter: ItemFilter;
  setFilter(filter: ItemFilter): void;
  searchText: string;
  setSearchText(text: string): void;
}

function groupByFilter(draft: CatalogueDraft): DraftItemList['itemsByFilter'] {
  const unmatchedIds = new Set(listUnmatchedParts(draft).map(({ id }) => id));
  return {
    all: draft.items,
    unmatched: draft.items.filter(({ id }) => unmatchedIds.has(id)),
    hidden: draft.items.filter(({ isHidden }) => isHidden),
  };
}

export function useDraftItemList(draft: CatalogueDraft): DraftItemList {
  const [chosenFilter, setFilter] = useState<ItemFilter>('all');
  const hasFilters = draft.view?.kind === 'mesh';
  const filter = hasFilters ? chosenFilter : 'all';
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const itemsByFilter = useMemo(() => groupByFilter(draft), [draft]);
  const searchItems = useMemo(
    () => createItemSearch(itemsByFilter[filter]),
    [itemsByFilter, filter],
  );
  const items = useMemo(() => searchItems(query), [searchItems, query]);
  return {
    items,
    itemsByFilter,
    hasFilters,
    filter,
    setFilter,
    searchText,
    setSearchText,
  };
}

export const DRAFT_ACTIONS = [
  'publish',
  'withdraw',
  'removeView',
  'delete',
] as const;
export type DraftAction = (typeof DRAFT_ACTIONS)[number];

export interface CatalogueEditor {
  confirmations: Record<DraftAction, Pick<Confirmation<unknown>, 'dialog'>>;
  requestAction(action: DraftAction): void;
  /** A failed command that has no dialog of its own. */
  failure: { error: string | undefined; clearError(): void } | undefined;
  addPart(partId: string): void;
  suggestionCount: number;
  isSuggesting: boolean;
  /** A search for suggestions has found none since the last edit. */
  hasFoundNoSuggestions: boolean;
  findSuggestions(): void;
  acceptAllSuggestions(): void;
  openPreview(): void;
}

export function useCatalogueEditor({
  modelId,
  revision,
  items,
}: CatalogueDraft): CatalogueEditor {
  const { navigate } = useNavigator();
  const adding = useOperation(addCatalogueItem);
  const suggesting = useOperation(suggestMatches);
  const accepting = useOperation(acceptSuggestions);
  const [revisionWithoutSuggestions, setRevisionWithoutSuggestions] =
    useState<string>();
  const confirmations = {
    publish: useConfirmation(publishCatalogue),
    withdraw: useConfirmation(withdrawCatalogue),
    removeView: useConfirmation(removeCatalogueView),
    delete: useConfirmation(deleteCatalogue),
  };
  return {
    confirmations,
    requestAction: action =>
      confirmations[action].request({ modelId, revision }),
    failure: [adding, suggesting, accepting].find(({ error }) => error),
    addPart: partId => adding.run({ modelId, partId }),
    suggestionCount: items.filter(({ suggestion }) => suggestion).length,
    isSuggesting: suggesting.busy || accepting.busy,
    hasFoundNoSuggestions: revisionWithoutSuggestions === revision,
    async findSuggestions() {
      const outcome = await suggesting.run({ modelId });
      if (outcome.ok && outcome.result.suggestionCount === 0) {
        setRevisionWithoutSuggestions(revision);
      }
    },
    acceptAllSuggestions: () => accepting.run({ modelId, revision }),
    openPreview: () => navigate('CataloguePreview', { modelId }),
  };
}
