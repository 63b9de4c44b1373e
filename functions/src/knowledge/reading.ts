import { isStaff } from '@models/accounts/Access';
import { isWorthRetrying, reasonOf, Refusal } from '@models/common/Refusal';
import {
  type ArticleSummary,
  kbArticles,
  type Publication,
} from '@models/knowledge/Article';
import type { CacheUpdates } from '@models/knowledge/ArticleCache';
import {
  findArticles,
  readArticle,
  revalidateArticles,
} from '@models/knowledge/KnowledgeOperations';
import { machines } from '@models/machines/Machine';
import { requireModule } from '@server/machines/loadMachine';
import { loadReadableSource } from '@server/manuals/library/sources';
import { type Context, loadVisible } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { loadCustomerCoverage } from '@server/plans/customerCoverage';
import { searchArticles } from './searchIndex';

/** The models of the customer's confirmed machines whose plan covers the knowledge base. */
async function loadCoveredModelIds(
  context: Context,
  customerId: string,
): Promise<string[]> {
  const { hasConfirmedMachine, coveredModelIds } = await loadCustomerCoverage(
    context,
    customerId,
    'knowledge',
  );
  if (hasConfirmedMachine && coveredModelIds.length === 0) {
    throw new Refusal('notInPlan');
  }
  return coveredModelIds;
}

/** Null means every model. */
async function loadReadableModelIds(
  context: Context,
  machineId: string | null,
): Promise<string[] | null> {
  if (machineId) {
    const machine = await loadVisible(context, machines, machineId);
    await requireModule(context, machine, 'knowledge');
    return [machine.modelId];
  }
  const { caller } = context;
  if (isStaff(caller)) {
    return null;
  }
  return caller.customerId
    ? loadCoveredModelIds(context, caller.customerId)
    : [];
}

async function loadPublication(
  context: Context,
  articleId: string,
): Promise<Publication> {
  const [article] = await Promise.all([
    context.work.get(kbArticles, articleId),
    loadReadableSource(context, articleId),
  ]);
  if (!article?.publication) {
    throw new Refusal('notFound');
  }
  return article.publication;
}

/** Null if access is refused. A transient error is rethrown, so that it evicts nothing. */
async function findPublication(
  context: Context,
  articleId: string,
): Promise<Publication | null> {
  try {
    return await loadPublication(context, articleId);
  } catch (error) {
    if (isWorthRetrying(reasonOf(error))) {
      throw error;
    }
    return null;
  }
}

export const readingHandlers = [
  handle(findArticles, {
    async apply(context, { search, machineId, modelId, states, limit }) {
      const readableIds = await loadReadableModelIds(context, machineId);
      const modelIds = modelId
        ? (readableIds ?? [modelId]).filter(id => id === modelId)
        : readableIds;
      if (modelIds?.length === 0) {
        return { articles: [], hasMore: false };
      }
      const articles: ArticleSummary[] = [];
      for await (const summary of searchArticles(context, search, modelIds)) {
        if (!states.includes(summary.state)) {
          continue;
        }
        if (articles.length === limit) {
          return { articles, hasMore: true };
        }
        articles.push(summary);
      }
      return { articles, hasMore: false };
    },
  }),

  handle(readArticle, {
    apply: (context, { articleId }) => loadPublication(context, articleId),
  }),

  handle(revalidateArticles, {
    async apply(context, { cached }) {
      const updates: CacheUpdates = {};
      await Promise.all(
        cached.map(async ({ id, publishedAt }) => {
          const current = await findPublication(context, id);
          if (current?.publishedAt !== publishedAt) {
            updates[id] = current;
          }
        }),
      );
      return updates;
    },
  }),
];
