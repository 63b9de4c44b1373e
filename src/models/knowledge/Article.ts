import type { Audience } from '@models/accounts/Access';
import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import type { Revised } from '@models/plans/Subscription';
import { buildPreview } from './ArticleText';

/** Lengths are in characters. */
export const ARTICLE_LIMITS = {
  titleLength: 200,
  bodyLength: 20_000,
  searchLength: 200,
  resultCount: 1000,
  cacheSize: 100,
} as const;

export const ARTICLE_AUDIENCES = ['everyone', 'staff'] as const;

/** An `edited` article is published and also has unpublished changes. */
export const ARTICLE_STATES = ['draft', 'edited', 'published'] as const;
export type ArticleState = (typeof ARTICLE_STATES)[number];

export interface ArticleFields {
  title: string;
  /** Plain text in the line format that `parseSections` reads. */
  body: string;
  modelIds: string[];
  audience: Audience;
}

/** The version of an article that readers and the manual chat get. */
export interface Publication extends ArticleFields {
  /** The article's id. */
  id: string;
  publishedAt: number;
}

/** The top-level fields are the working version, so only staff may read this record. */
export interface Article extends ArticleFields, Revised {
  id: string;
  orgId: string;
  publication: Publication | null;
  /** Incremented when new text is published. Unpublishing keeps it, so a source id is never reused. */
  sourceRevision: number;
  /** The ticket that the article was drafted from. */
  ticketId: string | null;
  /** The question group that the article was written for. */
  groupId: string | null;
  createdBy: string;
  createdAt: number;
  editedBy: string;
  editedAt: number;
}

export interface ArticleSummary extends Omit<ArticleFields, 'body'> {
  id: string;
  state: ArticleState;
  preview: string;
}

export const kbArticles = defineCollection<Article>('kbArticles', {
  unindexed: ['title', 'body', 'publication'],
});

export function pickArticleFields(source: ArticleFields): ArticleFields {
  const { title, body, modelIds, audience } = source;
  return { title, body, modelIds: [...modelIds], audience };
}

export const hasSameText = (a: ArticleFields, b: ArticleFields): boolean =>
  a.title === b.title && a.body === b.body;

export const hasSameAccess = (a: ArticleFields, b: ArticleFields): boolean =>
  a.audience === b.audience &&
  a.modelIds.length === b.modelIds.length &&
  a.modelIds.every(modelId => b.modelIds.includes(modelId));

export function getArticleState(article: Article): ArticleState {
  const { publication } = article;
  if (!publication) {
    return 'draft';
  }
  return hasSameText(article, publication) &&
    hasSameAccess(article, publication)
    ? 'published'
    : 'edited';
}

export function summarizeArticle(
  version: Article | Publication,
): ArticleSummary {
  const { body, ...fields } = pickArticleFields(version);
  return {
    ...fields,
    id: version.id,
    state: 'publication' in version ? getArticleState(version) : 'published',
    preview: buildPreview(body),
  };
}

/** Intersects the audience and models of `publication` with those of `draft`. Null if no model remains. */
export function restrictPublication(
  publication: Publication,
  draft: Pick<ArticleFields, 'audience' | 'modelIds'>,
): Publication | null {
  const modelIds = publication.modelIds.filter(modelId =>
    draft.modelIds.includes(modelId),
  );
  const audience = draft.audience === 'staff' ? 'staff' : publication.audience;
  return modelIds.length > 0 ? { ...publication, modelIds, audience } : null;
}

export const articlesOfTicket = defineQuery(kbArticles, {
  where: ['orgId', 'ticketId'],
});
