import { nameKeyOf } from '@models/machines/Named';
import { ARTICLE_LIMITS, type Publication } from './Article';

/** By article id: the current publication, or null if the user may no longer read it. */
export type CacheUpdates = Record<string, Publication | null>;

/** Keeps the most recently opened article first, and evicts the least recently opened. */
export function addToCache(
  cache: readonly Publication[],
  publication: Publication,
): Publication[] {
  const others = cache.filter(({ id }) => id !== publication.id);
  return [publication, ...others].slice(0, ARTICLE_LIMITS.cacheSize);
}

export function applyCacheUpdates(
  cache: readonly Publication[],
  updates: CacheUpdates,
): Publication[] {
  return cache
    .filter(({ id }) => updates[id] !== null)
    .map(cached => updates[cached.id] ?? cached);
}

/** The offline search: every term of `search` must be a substring of the title or body. */
export function searchCache(
  cache: readonly Publication[],
  search: string,
): Publication[] {
  const terms = nameKeyOf(search).split(' ');
  return cache.filter(({ title, body }) => {
    const text = nameKeyOf(`${title} ${body}`);
    return terms.every(term => text.includes(term));
  });
}
