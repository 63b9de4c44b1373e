import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  type Article,
  type ArticleFields,
  kbArticles,
  pickArticleFields,
} from '@models/knowledge/Article';
import {
  articleFormSchema,
  type ArticleFormValues,
  draftFromTicket,
  saveArticle,
} from '@models/knowledge/KnowledgeOperations';
import { questionGroups } from '@models/manuals/ChatReview';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type LeaveGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@viewmodels/common/FormViewModel';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import { useRequest } from '@viewmodels/common/RequestViewModel';
import {
  type RivalEdit,
  useRevisedSave,
} from '@viewmodels/plans/RevisionViewModel';

interface InitialFields extends Omit<LiveRecord<unknown>, 'record'> {
  fields: ArticleFields | null;
  error?: string;
}

const createFields = (title: string, modelId?: string): ArticleFields => ({
  title,
  body: '',
  modelIds: modelId ? [modelId] : [],
  audience: 'everyone',
});

/** From the article, ticket or question group that the route names; otherwise blank. */
function useInitialFields(): InitialFields {
  const { articleId, ticketId, groupId, modelId } =
    useParams<'ArticleEditor'>();
  const article = useRecord(kbArticles, articleId);
  const ticketDraft = useRequest(
    draftFromTicket,
    ticketId ? { ticketId } : null,
  );
  const { record: group, ...groupStatus } = useRecord(questionGroups, groupId);
  if (ticketId) {
    return { ...ticketDraft, fields: ticketDraft.result };
  }
  if (groupId) {
    return {
      ...groupStatus,
      fields: group && createFields(group.question, group.modelId),
    };
  }
  return {
    ...article,
    fields: articleId ? article.record : createFields('', modelId),
  };
}

/** Retains the first loaded `fields`, so that a later load failure does not unmount the form. */
export function useArticleEditor(): InitialFields & {
  isNew: boolean;
  goBack(): void;
} {
  const initial = useInitialFields();
  const [fields, setFields] = useState(initial.fields);
  if (initial.fields && !fields) {
    setFields(initial.fields);
  }
  return {
    ...initial,
    fields,
    isNew: !useParams<'ArticleEditor'>().articleId,
    goBack: useNavigator().goBack,
  };
}

export interface ArticleForm {
  control: Control<ArticleFormValues>;
  /** Null for a new article, and after a colleague has deleted it. */
  article: Article | null;
  isDeleted: boolean;
  /** The text came from a ticket and has not been published for customers yet. */
  needsPrivacyReview: boolean;
  /** The question that publishing pins the article to. */
  question: string | undefined;
  conflict: RivalEdit | null;
  submitForm(options: { publish: boolean }): void;
  isPublishing: boolean;
  isSavingDraft: boolean;
  error: string | undefined;
  guard: LeaveGuard;
}

const toFormValues = (fields: ArticleFields): ArticleFormValues => ({
  ...pickArticleFields(fields),
  publish: false,
});

export function useArticleForm(initialFields: ArticleFields): ArticleForm {
  const { t } = useTranslation('knowledge');
  const navigator = useNavigator();
  const params = useParams<'ArticleEditor'>();
  const article = useRecord(kbArticles, params.articleId).record;
  // The form mounts only after the article has loaded, so a null record means deletion.
  const isDeleted = !!params.articleId && !article;
  const { ticketId, groupId } = article ?? params;
  const isPublished = !!article?.publication;
  const group = useRecord(questionGroups, isPublished ? null : groupId).record;

  const { control, formState, getValues, handleSubmit, reset, setValue } =
    useSchemaForm(articleFormSchema, toFormValues(initialFields));
  const guard = useLeaveGuard(formState.isDirty);
  const save = useRevisedSave(saveArticle, article, {
    isTouched: formState.isDirty,
    startOver: () => article && reset(toFormValues(article)),
  });

  async function saveValues(values: ArticleFormValues): Promise<void> {
    const { revision } = save;
    const outcome = await save.run({
      ...values,
      articleId: article?.id,
      revision,
      ticketId,
      groupId,
    });
    if (outcome.ok) {
      guard.leave(() =>
        params.articleId
          ? navigator.popTo('Article', outcome.result)
          : navigator.replace('Article', outcome.result),
      );
    }
  }

  const hasFieldErrors = Object.keys(formState.errors).length > 0;
  return {
    control,
    article,
    isDeleted,
    needsPrivacyReview:
      !!ticketId && article?.publication?.audience !== 'everyone',
    question: group?.question,
    conflict: isDeleted ? null : save.rival,
    submitForm({ publish }) {
      setValue('publish', publish);
      void handleSubmit(saveValues)();
    },
    isPublishing: save.busy && getValues('publish'),
    isSavingDraft: save.busy && !getValues('publish'),
    error: hasFieldErrors ? t('editor.invalid') : save.error,
    guard,
  };
}
