import type { InputOf } from '@models/common/Operation';
import { kbArticles, pickArticleFields } from '@models/knowledge/Article';
import {
  findArticles,
  saveArticle,
} from '@models/knowledge/KnowledgeOperations';
import type { Actor } from '../../dev/sample/actors';
import { startConversation } from './chat';
import { stored, type Workshop } from './workshop';

type ArticleInput = Partial<InputOf<typeof saveArticle>>;

export const CHAIN_ARTICLE = {
  title: 'Tensioning the conveyor chain',
  body: [
    'Warning: Lock the main switch before you open the guard.',
    '# Chain slack',
    'The conveyor chain slack must be 12 mm at the middle of the span.',
    '# Adjusting the tensioner',
    '1. Loosen the lock nut.\n2. Turn the tensioner screw clockwise.\n3. Tighten the lock nut to 35 Nm.',
  ].join('\n\n'),
};

export const CHAIN_QUESTION = 'What is the conveyor chain slack?';

/** Publishes CHAIN_ARTICLE for everyone, unless `overrides` differ. Returns the article's id. */
export async function createArticle(
  { agent, modelId }: Pick<Workshop, 'agent' | 'modelId'>,
  overrides: ArticleInput = {},
) {
  const { articleId } = await agent.run(saveArticle, {
    ...CHAIN_ARTICLE,
    modelIds: [modelId],
    audience: 'everyone',
    publish: true,
    ...overrides,
  });
  return articleId;
}

export async function loadArticle(articleId: string) {
  const article = await stored(kbArticles, articleId);
  if (!article) {
    throw new Error(`No kbArticles record has articleId ${articleId}.`);
  }
  return article;
}

/** Saves `changes` on top of the stored revision. */
export async function updateArticle(
  author: Actor,
  articleId: string,
  changes: ArticleInput & { publish: boolean },
) {
  const article = await loadArticle(articleId);
  await author.run(saveArticle, {
    ...pickArticleFields(article),
    articleId,
    revision: article.revision,
    ...changes,
  });
}

export async function searchTitles(
  reader: Actor,
  filters: Partial<InputOf<typeof findArticles>> = {},
) {
  const result = await reader.run(findArticles, { limit: 25, ...filters });
  return result.articles.map(({ title }) => title);
}

/** Asks the manual chat in a new conversation. */
export const askChat = (
  { operator, machineId }: Pick<Workshop, 'operator' | 'machineId'>,
  question: string,
) => startConversation(operator, { machineId })(question);
