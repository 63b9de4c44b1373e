import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { InputOf } from '@models/common/Operation';
import { ARTICLE_LIMITS, type ArticleSummary } from '@models/knowledge/Article';
import { findArticles } from '@models/knowledge/KnowledgeOperations';
import { useFreshRequest } from '@viewmodels/chat/FreshRequestViewModel';
import type { LiveList } from '@viewmodels/common/LiveViewModel';

export const SEARCH_DEBOUNCE_MS = 400;
const INITIAL_LIMIT = 25;

type Filters = Omit<InputOf<typeof findArticles>, 'search' | 'limit'>;

export interface ArticleSearch extends LiveList<ArticleSummary> {
  searchText: string;
  setSearchText(text: string): void;
  error: string | undefined;
  isRefused: boolean;
  /** More articles match than ARTICLE_LIMITS.resultCount. */
  isTruncated: boolean;
}

interface Pagination {
  queryKey: string;
  limit: number;
  /** Shown while the request with the increased `limit` is pending. */
  previousItems: ArticleSummary[];
}

const createPagination = (queryKey: string): Pagination => ({
  queryKey,
  limit: INITIAL_LIMIT,
  previousItems: [],
});

/** Loading more doubles the limit rather than using a cursor, so one request refreshes every row. */
export function useArticleSearch(filters: Filters): ArticleSearch {
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const query = { ...filters, search };
  const queryKey = JSON.stringify(query);
  const [pagination, setPagination] = useState(createPagination(queryKey));
  if (pagination.queryKey !== queryKey) {
    setPagination(createPagination(queryKey));
  }
  const { limit, previousItems } = pagination;
  const { result, ...request } = useFreshRequest(findArticles, {
    ...query,
    limit,
  });
  const items = result?.articles ?? previousItems;
  const isTruncated = !!result?.hasMore && limit === ARTICLE_LIMITS.resultCount;

  return {
    ...request,
    searchText,
    setSearchText,
    items,
    isTruncated,
    hasMore: result ? result.hasMore && !isTruncated : items.length > 0,
    loadMore: () =>
      setPagination({
        queryKey,
        limit: Math.min(2 * items.length, ARTICLE_LIMITS.resultCount),
        previousItems: items,
      }),
  };
}
