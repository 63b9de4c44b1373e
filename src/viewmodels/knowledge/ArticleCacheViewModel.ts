import { useEffect, useMemo, useRef } from 'react';
import { useServices } from '@context/ServicesContext';
import type { Publication } from '@models/knowledge/Article';
import {
  addToCache,
  applyCacheUpdates,
  type CacheUpdates,
} from '@models/knowledge/ArticleCache';
import { revalidateArticles } from '@models/knowledge/KnowledgeOperations';
import { useOfflineCopy } from '@viewmodels/common/KeptViewModel';
import { useIsOnline } from '@viewmodels/common/SessionViewModel';

interface ArticleCache {
  publications: readonly Publication[];
  addPublication(publication: Publication): void;
  applyUpdates(updates: CacheUpdates): void;
}

/** The published articles that the user has opened on this device. */
export function useArticleCache(): ArticleCache {
  const [cache, setCache] = useOfflineCopy<Publication[]>('articles');
  const actions = useMemo(
    () => ({
      addPublication: (publication: Publication) =>
        setCache(current => addToCache(current ?? [], publication)),
      applyUpdates: (updates: CacheUpdates) =>
        setCache(current => applyCacheUpdates(current ?? [], updates)),
    }),
    [setCache],
  );
  return { ...actions, publications: cache ?? [] };
}

/** Updates or evicts cached articles on connecting and when the app enters the foreground. */
export function useArticleRevalidation(): void {
  const { api, onForeground } = useServices();
  const { publications, applyUpdates } = useArticleCache();
  const isEnabled = useIsOnline() && publications.length > 0;
  // A ref, so that opening one article does not revalidate all the others.
  const publicationsRef = useRef(publications);
  publicationsRef.current = publications;

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    function revalidateCache(): void {
      const cached = publicationsRef.current.map(({ id, publishedAt }) => ({
        id,
        publishedAt,
      }));
      // On failure the cache is kept until the next revalidation.
      api
        .call(revalidateArticles, { cached })
        .then(applyUpdates, () => undefined);
    }
    revalidateCache();
    return onForeground(revalidateCache);
  }, [api, onForeground, applyUpdates, isEnabled]);
}
