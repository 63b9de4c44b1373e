import { useState } from 'react';
import { mayRun } from '@models/common/Operation';
import { type ArticleState, summarizeArticle } from '@models/knowledge/Article';
import { searchCache } from '@models/knowledge/ArticleCache';
import { saveArticle } from '@models/knowledge/KnowledgeOperations';
import { machines } from '@models/machines/Machine';
import { useNavigator, useParams } from '@navigation/hooks';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { useArticleCache } from './ArticleCacheViewModel';
import { type ArticleSearch, useArticleSearch } from './ArticleSearchViewModel';

export const STATE_FILTERS = ['all', 'drafts', 'published'] as const;
type StateFilter = (typeof STATE_FILTERS)[number];

export const STATES_BY_FILTER: Record<StateFilter, ArticleState[]> = {
  all: ['draft', 'edited', 'published'],
  drafts: ['draft', 'edited'],
  published: ['edited', 'published'],
};

export interface ArticleList {
  search: ArticleSearch;
  /** The server could not be reached, so `search.items` are cached articles. */
  isFromCache: boolean;
  isAuthor: boolean;
  /** Set when the list is limited to one machine's model. */
  serial: string | undefined;
  stateFilter: StateFilter;
  setStateFilter(filter: StateFilter): void;
  modelFilter: string | undefined;
  setModelFilter(modelId?: string): void;
  isFiltered: boolean;
  openArticle(articleId: string): void;
  createArticle(): void;
  goBack(): void;
}

export function useArticles(): ArticleList {
  const navigator = useNavigator();
  const { machineId } = useParams<'Articles'>();
  const machine = useRecord(machines, machineId).record;
  const [stateFilter, setStateFilter] = useState<StateFilter>('all');
  const [modelFilter, setModelFilter] = useState<string>();
  const states = STATES_BY_FILTER[stateFilter];
  const search = useArticleSearch({ machineId, modelId: modelFilter, states });
  const { publications } = useArticleCache();
  const modelId = machine?.modelId ?? modelFilter;
  const isFromCache =
    search.phase === 'offline' ||
    (search.phase === 'error' && search.items.length === 0);
  const items =
    isFromCache && !search.isRefused
      ? searchCache(publications, search.searchText)
          .filter(({ modelIds }) => !modelId || modelIds.includes(modelId))
          .map(summarizeArticle)
          .filter(({ state }) => states.includes(state))
      : search.items;

  return {
    search: { ...search, items },
    isFromCache: isFromCache && items.length > 0,
    isAuthor: mayRun(useMember(), saveArticle),
    serial: machine?.serial,
    stateFilter,
    setStateFilter,
    modelFilter,
    setModelFilter,
    isFiltered: stateFilter !== 'all' || modelFilter !== undefined,
    openArticle: articleId =>
      navigator.navigate('Article', {
        articleId,
        ...(machineId && { machineId }),
      }),
    createArticle: () =>
      navigator.navigate('ArticleEditor', modelId ? { modelId } : undefined),
    goBack: navigator.goBack,
  };
}
