import { z } from 'zod';
import { ROLES, STAFF_ROLES } from '@models/accounts/User';
import { idSchema, lineSchema } from '@models/common/Fields';
import { defineCommand, defineRequest } from '@models/common/Operation';
import { MAX_MODELS_PER_SOURCE } from '@models/manuals/Source';
import {
  ARTICLE_AUDIENCES,
  ARTICLE_LIMITS,
  ARTICLE_STATES,
  type ArticleFields,
  type ArticleSummary,
  type Publication,
} from './Article';
import type { CacheUpdates } from './ArticleCache';

export type KnowledgeRefusal = 'ticketNotResolved';

const AUTHOR_ACCESS = { roles: STAFF_ROLES, module: 'knowledge' } as const;
const READER_ACCESS = { roles: ROLES, module: 'knowledge' } as const;
const articleRefSchema = z.object({ articleId: idSchema });
const optionalIdSchema = idSchema.nullable().default(null);

/** A draft requires only `title`; `publish` also requires `body` and `modelIds`. */
export const articleFormSchema = z
  .object({
    title: lineSchema(ARTICLE_LIMITS.titleLength).min(1),
    body: z.string().trim().max(ARTICLE_LIMITS.bodyLength),
    modelIds: z
      .array(idSchema)
      .max(MAX_MODELS_PER_SOURCE)
      .overwrite(ids => [...new Set(ids)]),
    audience: z.enum(ARTICLE_AUDIENCES),
    publish: z.boolean(),
  })
  .refine(({ publish, body }) => !publish || body !== '', {
    path: ['body'],
    message: 'articleBodyRequired',
  })
  .refine(({ publish, modelIds }) => !publish || modelIds.length > 0, {
    path: ['modelIds'],
    message: 'articleModelRequired',
  });
export type ArticleFormValues = z.output<typeof articleFormSchema>;

/**
 * Creates an article if `articleId` is null. Without `publish`, the publication keeps its text and
 * only loses the audience and models that the draft drops.
 */
export const saveArticle = defineCommand({
  type: 'knowledge.save',
  ...AUTHOR_ACCESS,
  payload: articleFormSchema.safeExtend({
    articleId: optionalIdSchema,
    /** The revision that this edit is based on. */
    revision: optionalIdSchema,
    /** `ticketId` and `groupId` are stored only on creation. */
    ticketId: optionalIdSchema,
    groupId: optionalIdSchema,
  }),
  result: articleRefSchema,
});

export const unpublishArticle = defineCommand({
  type: 'knowledge.unpublish',
  ...AUTHOR_ACCESS,
  payload: articleRefSchema,
  result: z.null(),
});

export const deleteArticle = defineCommand({
  type: 'knowledge.delete',
  ...AUTHOR_ACCESS,
  payload: articleRefSchema.extend({ revision: idSchema }),
  result: z.null(),
});

/** Stores nothing, so that the author reviews the text before any of it is saved. */
export const draftFromTicket = defineRequest({
  type: 'knowledge.draftFromTicket',
  ...AUTHOR_ACCESS,
  perMinute: 30,
  payload: z.object({ ticketId: idSchema }),
  result: z.custom<ArticleFields>(),
});

/** Title matches come first; both groups are sorted by title. An empty `search` matches all. */
export const findArticles = defineRequest({
  type: 'knowledge.find',
  ...READER_ACCESS,
  perMinute: 120,
  payload: z.object({
    search: z.string().trim().max(ARTICLE_LIMITS.searchLength).default(''),
    machineId: optionalIdSchema,
    modelId: optionalIdSchema,
    states: z
      .array(z.enum(ARTICLE_STATES))
      .max(ARTICLE_STATES.length)
      .default([...ARTICLE_STATES]),
    limit: z.int().min(1).max(ARTICLE_LIMITS.resultCount),
  }),
  result: z.custom<{ articles: ArticleSummary[]; hasMore: boolean }>(),
});

export const readArticle = defineRequest({
  type: 'knowledge.read',
  ...READER_ACCESS,
  payload: articleRefSchema,
  result: z.custom<Publication>(),
});

/** Declares no module, so that disabling the module evicts the cached articles too. */
export const revalidateArticles = defineRequest({
  type: 'knowledge.revalidate',
  roles: ROLES,
  perMinute: 60,
  payload: z.object({
    cached: z
      .array(z.object({ id: idSchema, publishedAt: z.number() }))
      .max(ARTICLE_LIMITS.cacheSize),
  }),
  result: z.custom<CacheUpdates>(),
});
