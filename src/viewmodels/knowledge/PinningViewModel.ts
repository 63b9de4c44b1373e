import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { ChatCitation, FoundPassage } from '@models/manuals/Chat';
import type { QuestionGroup } from '@models/manuals/ChatReview';
import {
  findPassages,
  pinPassage,
  settleByArticle,
} from '@models/manuals/ChatReviewOperations';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import {
  type Requested,
  useRequest,
} from '@viewmodels/common/RequestViewModel';
import {
  type ArticleSearch,
  SEARCH_DEBOUNCE_MS,
  useArticleSearch,
} from './ArticleSearchViewModel';
import { STATES_BY_FILTER } from './ArticlesViewModel';

interface Pinning<Search, Target> {
  search: Search;
  createPin(target: Target): void;
  busy: boolean;
  error: string | undefined;
}

interface PassageSearch extends Requested<FoundPassage[]> {
  searchText: string;
  setSearchText(text: string): void;
}

/** Searches for the group's question while the search field is empty. */
export function usePassagePinning(
  { id: groupId, modelId, question }: QuestionGroup,
  onPinned: () => void,
): Pinning<PassageSearch, ChatCitation> {
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(
    searchText.trim() || question,
    SEARCH_DEBOUNCE_MS,
  );
  const request = useRequest(findPassages, { modelId, search });
  const { run, busy, error } = useOperation(pinPassage);
  return {
    search: { ...request, searchText, setSearchText },
    async createPin({ sourceId, passageNumber }) {
      const outcome = await run({
        groupId,
        modelId,
        question,
        sourceId,
        passageNumber,
      });
      if (outcome.ok) {
        onPinned();
      }
    },
    busy,
    error,
  };
}

export function useArticlePinning(
  { id: groupId, modelId }: QuestionGroup,
  onPinned: () => void,
): Pinning<ArticleSearch, string> {
  const { run, busy, error } = useOperation(settleByArticle);
  return {
    search: useArticleSearch({ modelId, states: STATES_BY_FILTER.published }),
    async createPin(articleId) {
      if ((await run({ groupId, articleId })).ok) {
        onPinned();
      }
    },
    busy,
    error,
  };
}
