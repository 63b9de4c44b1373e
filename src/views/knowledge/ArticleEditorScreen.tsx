import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import ArticleFormFields from '@components/knowledge/ArticleFormFields';
import RivalNotice from '@components/plans/RivalNotice';
import type { ArticleFields } from '@models/knowledge/Article';
import { Button, DetailFrame, ErrorState, glyphs, Notice } from '@ui';
import {
  useArticleEditor,
  useArticleForm,
} from '@viewmodels/knowledge/ArticleEditorViewModel';

export default function ArticleEditorScreen(): ReactElement {
  const { t } = useTranslation('knowledge');
  const { fields, isNew, error, phase, retry, goBack } = useArticleEditor();
  const placeholder = error ? (
    <ErrorState message={error} onRetry={retry} />
  ) : (
    <AbsentRecord phase={phase} retry={retry} />
  );
  return (
    <DetailFrame
      title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
      onBack={goBack}
      banner={<ConnectionBanner />}
    >
      {fields ? <Form initialFields={fields} /> : placeholder}
    </DetailFrame>
  );
}

function Form({
  initialFields,
}: {
  initialFields: ArticleFields;
}): ReactElement {
  const { t } = useTranslation('knowledge');
  const form = useArticleForm(initialFields);
  const { isPublishing, isSavingDraft, submitForm } = form;
  return (
    <>
      {form.needsPrivacyReview && (
        <Notice
          tone="warning"
          title={t('editor.fromTicketTitle')}
          message={t('editor.fromTicket')}
        />
      )}
      {!!form.question && (
        <Notice
          icon={glyphs.chat}
          title={t('editor.forQuestion')}
          message={form.question}
        />
      )}
      <ArticleFormFields
        control={form.control}
        isPublished={!!form.article?.publication}
      />
      {form.isDeleted && (
        <Notice tone="warning" message={t('editor.deleted')} />
      )}
      <RivalNotice rival={form.conflict} />
      {!!form.error && <Notice tone="danger" message={form.error} />}
      <Button
        label={t('editor.publish')}
        busy={isPublishing}
        disabled={isSavingDraft}
        onPress={() => submitForm({ publish: true })}
      />
      <Button
        variant="outline"
        label={t('editor.saveDraft')}
        busy={isSavingDraft}
        disabled={isPublishing}
        onPress={() => submitForm({ publish: false })}
      />
      <LeaveDialog guard={form.guard} />
    </>
  );
}
