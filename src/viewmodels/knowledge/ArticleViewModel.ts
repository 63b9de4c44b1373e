import { useEffect } from 'react';
import { useServices } from '@context/ServicesContext';
import {
  type Article,
  kbArticles,
  type Publication,
} from '@models/knowledge/Article';
import {
  deleteArticle,
  readArticle,
  unpublishArticle,
} from '@models/knowledge/KnowledgeOperations';
import { useNavigator, useParams } from '@navigation/hooks';
import { useFreshRequest } from '@viewmodels/chat/FreshRequestViewModel';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import type { Requested } from '@viewmodels/common/RequestViewModel';
import { useArticleCache } from './ArticleCacheViewModel';

/** Caches `publication` once it has loaded, and evicts the article if `isRevoked`. */
function useCacheSync(
  articleId: string,
  publication: Publication | null,
  isRevoked: boolean,
): void {
  const { addPublication, applyUpdates } = useArticleCache();
  useEffect(() => {
    if (publication) {
      addPublication(publication);
    } else if (isRevoked) {
      applyUpdates({ [articleId]: null });
    }
  }, [articleId, publication, isRevoked, addPublication, applyUpdates]);
}

interface ArticleRoute {
  /** The heading of the section that a citation refers to. */
  citedHeading: string | undefined;
  goBack(): void;
}

interface CustomerArticle
  extends ArticleRoute,
    Omit<Requested<Publication>, 'result'> {
  publication: Publication | null;
  /** `publication` is from the cache because the server could not be reached. */
  isStale: boolean;
  createTicket(): void;
}

/** Customers may not read the article's record, so they request its publication. */
export function useCustomerArticle(): CustomerArticle {
  const { onForeground } = useServices();
  const navigator = useNavigator();
  const { articleId, machineId, heading } = useParams<'Article'>();
  const { result, ...request } = useFreshRequest(readArticle, { articleId });
  const { phase, isRefused, retry } = request;
  const { publications } = useArticleCache();
  const cached = publications.find(({ id }) => id === articleId) ?? null;
  useCacheSync(articleId, result, isRefused);
  useEffect(() => onForeground(retry), [onForeground, retry]);
  return {
    ...request,
    publication: isRefused ? null : result ?? cached,
    isStale: phase === 'offline' || phase === 'error',
    citedHeading: heading,
    createTicket: () =>
      navigator.navigate('NewTicket', machineId ? { machineId } : undefined),
    goBack: navigator.goBack,
  };
}

export interface StaffArticle extends ArticleRoute, LiveRecord<Article> {
  unpublishing: Confirmation<{ articleId: string }>;
  deletion: Confirmation<{ articleId: string; revision: string }>;
  openEditor(): void;
  openTicket(ticketId: string): void;
}

export function useStaffArticle(): StaffArticle {
  const navigator = useNavigator();
  const { articleId, heading } = useParams<'Article'>();
  const { record, phase, retry } = useRecord(kbArticles, articleId);
  const isRevoked = phase === 'missing' || record?.publication === null;
  useCacheSync(articleId, record?.publication ?? null, isRevoked);
  return {
    record,
    phase,
    retry,
    citedHeading: heading,
    unpublishing: useConfirmation(unpublishArticle),
    deletion: useConfirmation(deleteArticle, navigator.goBack),
    openEditor: () => navigator.navigate('ArticleEditor', { articleId }),
    openTicket: ticketId => navigator.navigate('Ticket', { ticketId }),
    goBack: navigator.goBack,
  };
}
