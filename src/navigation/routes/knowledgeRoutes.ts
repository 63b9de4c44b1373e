import { STAFF_ROLES } from '@models/accounts/User';
import type { RouteTable } from '@navigation/Route';
import ArticleEditorScreen from '@views/knowledge/ArticleEditorScreen';
import ArticleScreen from '@views/knowledge/ArticleScreen';
import ArticlesScreen from '@views/knowledge/ArticlesScreen';
import GlossaryScreen from '@views/knowledge/GlossaryScreen';
import PinsScreen from '@views/knowledge/PinsScreen';
import QuestionGroupScreen from '@views/knowledge/QuestionGroupScreen';
import QuestionGroupsScreen from '@views/knowledge/QuestionGroupsScreen';

export type KnowledgeParams = {
  Articles: { machineId?: string } | undefined;
  /** `heading` names the section to highlight. */
  Article: { articleId: string; machineId?: string; heading?: string };
  /** Without `articleId`, any other id sets the new article's initial values. */
  ArticleEditor:
    | {
        articleId?: string;
        ticketId?: string;
        groupId?: string;
        modelId?: string;
      }
    | undefined;
  QuestionGroups: undefined;
  QuestionGroup: { groupId: string };
  Pins: undefined;
  Glossary: undefined;
};

const REVIEW_ACCESS = { roles: STAFF_ROLES, module: 'manuals' } as const;

export const knowledgeRoutes: RouteTable<KnowledgeParams> = {
  Articles: { screen: ArticlesScreen, path: 'articles', module: 'knowledge' },
  ArticleEditor: {
    screen: ArticleEditorScreen,
    path: 'articles/editor',
    roles: STAFF_ROLES,
    module: 'knowledge',
  },
  Article: {
    screen: ArticleScreen,
    path: 'articles/:articleId',
    module: 'knowledge',
  },
  QuestionGroups: {
    ...REVIEW_ACCESS,
    screen: QuestionGroupsScreen,
    path: 'questions',
  },
  QuestionGroup: {
    ...REVIEW_ACCESS,
    screen: QuestionGroupScreen,
    path: 'questions/:groupId',
  },
  Pins: { ...REVIEW_ACCESS, screen: PinsScreen, path: 'pins' },
  Glossary: { ...REVIEW_ACCESS, screen: GlossaryScreen, path: 'glossary' },
};
