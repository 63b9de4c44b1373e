import type { RouteTable } from '@navigation/Route';

export type KnowledgeParams = {
  Articles: { machineId?: string } | undefined;
  Article: { articleId: string; machineId?: string };
  ArticleEditor: { articleId?: string; ticketId?: string } | undefined;
};

export const knowledgeRoutes: RouteTable<KnowledgeParams> = {};
