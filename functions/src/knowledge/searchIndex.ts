import { maxBy, uniq } from 'es-toolkit';
import { type Audience, isStaff } from '@models/accounts/Access';
import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import { askedWords, indexedWords, keysOf } from '@models/common/SearchWords';
import {
  type Article,
  ARTICLE_AUDIENCES,
  type ArticleFields,
  type ArticleSummary,
  summarizeArticle,
} from '@models/knowledge/Article';
import { nameKeyOf } from '@models/machines/Named';
import type { Context } from '@server/pipeline/context';
import { readPages } from '@server/pipeline/runQuery';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';

/** One per article and audience, so that a customer's query never reads unpublished text. */
interface SearchEntry {
  id: string;
  orgId: string;
  audience: Audience;
  titleKey: string;
  summary: ArticleSummary;
  words: string[];
  /** Word prefixes, title word prefixes and model ids, for `array-contains`. */
  keys: string[];
}

export const articleSearchEntries = defineCollection<SearchEntry>(
  'articleSearchEntries',
  { unindexed: ['summary', 'words'] },
);

export const querySearchEntries = defineQuery(articleSearchEntries, {
  where: ['orgId', 'audience'],
  contains: 'keys',
  orderBy: 'titleKey',
  pageSize: 50,
});

const getEntryId = (articleId: string, audience: Audience): string =>
  `${articleId}_${audience}`;
const toTitleKey = (prefix: string): string => `title:${prefix}`;
const toModelKey = (modelId: string): string => `model:${modelId}`;

function buildEntry(
  { id, orgId }: Article,
  audience: Audience,
  summary: ArticleSummary,
  versions: ArticleFields[],
): SearchEntry {
  const words = indexedWords(
    versions.flatMap(({ title, body }) => [title, body]).join('\n'),
  );
  return {
    id: getEntryId(id, audience),
    orgId,
    audience,
    titleKey: nameKeyOf(summary.title),
    summary,
    words,
    keys: uniq([
      ...summary.modelIds.map(toModelKey),
      ...indexedWords(summary.title).flatMap(keysOf).map(toTitleKey),
      ...words.flatMap(keysOf),
    ]),
  };
}

export async function updateSearchIndex(
  work: UnitOfWork,
  article: Article,
): Promise<void> {
  const { id, publication } = article;
  // `work.put` replaces only a record that has been read.
  await Promise.all(
    ARTICLE_AUDIENCES.map(audience =>
      work.get(articleSearchEntries, getEntryId(id, audience)),
    ),
  );
  const versions = publication ? [article, publication] : [article];
  work.put(
    articleSearchEntries,
    buildEntry(article, 'staff', summarizeArticle(article), versions),
  );
  if (publication?.audience === 'everyone') {
    const summary = summarizeArticle(publication);
    work.put(
      articleSearchEntries,
      buildEntry(article, 'everyone', summary, [publication]),
    );
  } else {
    work.remove(articleSearchEntries, getEntryId(id, 'everyone'));
  }
}

export function removeFromSearchIndex(
  work: UnitOfWork,
  articleId: string,
): void {
  for (const audience of ARTICLE_AUDIENCES) {
    work.remove(articleSearchEntries, getEntryId(articleId, audience));
  }
}

async function* readEntries(
  { server, caller }: Context,
  key: string | undefined,
  modelIds: string[] | null,
): AsyncGenerator<SearchEntry> {
  const query = querySearchEntries(
    { orgId: caller.orgId, audience: isStaff(caller) ? 'staff' : 'everyone' },
    { containing: key },
  );
  for await (const page of readPages(server.db, query)) {
    yield* page.filter(
      ({ summary }) =>
        !modelIds || summary.modelIds.some(id => modelIds.includes(id)),
    );
  }
}

/**
 * Yields the articles of the caller's audience in which every term of `search` is a word prefix,
 * title matches first. A null `modelIds` matches any model.
 */
export async function* searchArticles(
  context: Context,
  search: string,
  modelIds: string[] | null,
): AsyncGenerator<ArticleSummary> {
  const terms = askedWords(search);
  const longestKey = maxBy(terms.flatMap(keysOf), key => key.length);
  if (!longestKey) {
    const [modelKey] = modelIds?.length === 1 ? modelIds.map(toModelKey) : [];
    for await (const entry of readEntries(context, modelKey, modelIds)) {
      yield entry.summary;
    }
    return;
  }

  const matchesTerms = (words: string[]): boolean =>
    terms.every(term => words.some(word => word.startsWith(term)));
  const matchesTitle = ({ summary }: SearchEntry): boolean =>
    matchesTerms(indexedWords(summary.title));
  const titleKey = toTitleKey(longestKey);
  for await (const entry of readEntries(context, titleKey, modelIds)) {
    if (matchesTitle(entry)) {
      yield entry.summary;
    }
  }
  for await (const entry of readEntries(context, longestKey, modelIds)) {
    if (matchesTerms(entry.words) && !matchesTitle(entry)) {
      yield entry.summary;
    }
  }
}
