import { randomUUID } from 'node:crypto';
import type { PayloadOf } from '@models/common/Operation';
import {
  type Article,
  hasSameAccess,
  hasSameText,
  kbArticles,
  pickArticleFields,
  restrictPublication,
} from '@models/knowledge/Article';
import { buildPreview } from '@models/knowledge/ArticleText';
import {
  deleteArticle,
  saveArticle,
  unpublishArticle,
} from '@models/knowledge/KnowledgeOperations';
import { machineModels } from '@models/machines/MachineModel';
import { questionGroups } from '@models/manuals/ChatReview';
import { EVERYONE } from '@models/manuals/Source';
import { tickets } from '@models/tickets/Ticket';
import { pinArticle } from '@server/manuals/chat/pinning';
import { publishSource, withdrawSource } from '@server/manuals/library/sources';
import {
  type Context,
  loadAtRevision,
  loadInOrganization,
} from '@server/pipeline/context';
import { handle, type Read } from '@server/pipeline/handler';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import { nextRevision } from '@server/plans/revisions';
import { buildPassages } from './passages';
import { removeFromSearchIndex, updateSearchIndex } from './searchIndex';

const listArticleReads = (payload: { articleId: string | null }): Read[] =>
  payload.articleId ? [[kbArticles, payload.articleId]] : [];

async function storeArticle(work: UnitOfWork, article: Article): Promise<void> {
  work.put(kbArticles, article);
  await updateSearchIndex(work, article);
}

/** Makes the manual chat's source match `article.publication`. */
async function syncChatSource(
  work: UnitOfWork,
  { id, orgId, sourceRevision, publication }: Article,
): Promise<void> {
  if (!publication) {
    return withdrawSource(work, id);
  }
  return publishSource(
    work,
    {
      orgId,
      kind: 'article',
      recordId: id,
      revision: sourceRevision,
      title: publication.title,
      modelIds: publication.modelIds,
      readers: publication.audience === 'everyone' ? [EVERYONE] : [],
      preview: buildPreview(publication.body),
      pdf: null,
    },
    buildPassages(publication),
  );
}

/** The stored or new article with `edit` as its working version. */
async function applyEdit(
  context: Context,
  edit: PayloadOf<typeof saveArticle>,
): Promise<Article> {
  const { caller, now } = context;
  const { articleId, ticketId, groupId, modelIds } = edit;
  const [existing] = await Promise.all([
    articleId ? loadInOrganization(context, kbArticles, articleId) : null,
    ticketId && loadInOrganization(context, tickets, ticketId),
    ...modelIds.map(id => loadInOrganization(context, machineModels, id)),
  ]);
  const base = existing ?? {
    id: randomUUID(),
    orgId: caller.orgId,
    publication: null,
    sourceRevision: 0,
    ticketId,
    groupId,
    createdBy: caller.id,
    createdAt: now,
  };
  return {
    ...base,
    ...pickArticleFields(edit),
    revision: nextRevision(existing, edit.revision),
    editedBy: caller.id,
    editedAt: now,
  };
}

/**
 * Pins a draft that is being published to its question group, if that still exists. After the first
 * publication, a group that staff have dismissed or answered otherwise is left unchanged.
 */
async function pinToGroup(context: Context, draft: Article): Promise<void> {
  const { id, orgId, groupId, modelIds, sourceRevision } = draft;
  const group = groupId
    ? await context.work.get(questionGroups, groupId)
    : null;
  if (
    group?.orgId === orgId &&
    modelIds.includes(group.modelId) &&
    (sourceRevision === 0 || group.state === 'open')
  ) {
    await pinArticle(context, group, id);
  }
}

async function publishArticle(
  context: Context,
  article: Article,
): Promise<void> {
  const { work, now } = context;
  const { id, publication: previous, sourceRevision } = article;
  const isTextUnchanged = previous && hasSameText(previous, article);
  const published: Article = {
    ...article,
    sourceRevision: isTextUnchanged ? sourceRevision : sourceRevision + 1,
    publication: { ...pickArticleFields(article), id, publishedAt: now },
  };
  await Promise.all([
    syncChatSource(work, published),
    storeArticle(work, published),
  ]);
  if (!previous) {
    await pinToGroup(context, article);
  }
}

/** Revoking access must not wait for the next publication, so a draft restricts the current one. */
async function saveDraft({ work }: Context, article: Article): Promise<void> {
  const previous = article.publication;
  const publication = previous && restrictPublication(previous, article);
  const restricted = { ...article, publication };
  const isAccessUnchanged =
    !previous || (publication && hasSameAccess(previous, publication));
  if (!isAccessUnchanged) {
    await syncChatSource(work, restricted);
  }
  await storeArticle(work, restricted);
}

export const authoringHandlers = [
  handle(saveArticle, {
    reads: listArticleReads,
    async apply(context, edit) {
      const article = await applyEdit(context, edit);
      if (edit.publish) {
        await publishArticle(context, article);
      } else {
        await saveDraft(context, article);
      }
      return { articleId: article.id };
    },
  }),

  handle(unpublishArticle, {
    reads: listArticleReads,
    async apply(context, { articleId }) {
      const article = await loadInOrganization(context, kbArticles, articleId);
      await Promise.all([
        withdrawSource(context.work, articleId),
        // The new revision stops an editor that is still open from republishing it unawares.
        storeArticle(context.work, {
          ...article,
          publication: null,
          revision: randomUUID(),
        }),
      ]);
      return null;
    },
  }),

  handle(deleteArticle, {
    reads: listArticleReads,
    async apply(context, { articleId, revision }) {
      const { work } = context;
      await loadAtRevision(context, kbArticles, articleId, revision);
      work.remove(kbArticles, articleId);
      removeFromSearchIndex(work, articleId);
      await withdrawSource(work, articleId);
      return null;
    },
  }),
];
