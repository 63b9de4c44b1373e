import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import ColumnsCard from '@components/imports/ColumnsCard';
import ImportFileCard from '@components/imports/ImportFileCard';
import PreviewSection from '@components/imports/PreviewSection';
import QuestionsCard from '@components/imports/QuestionsCard';
import { FormFrame, glyphs, LoadingState, Notice } from '@ui';
import { useImportForm } from '@viewmodels/imports/ImportFormViewModel';
import type { ImportOptionsEditor } from '@viewmodels/imports/ImportOptionsViewModel';

export default function ImportFormScreen(): ReactElement {
  const { t } = useTranslation('imports');
  const form = useImportForm();
  const { kind, editor } = form;
  const { preview } = editor;
  return (
    <FormFrame
      title={t(`formTitle.${kind}`)}
      onBack={form.goBack}
      banner={<ConnectionBanner />}
      submit={{
        label: t('start'),
        onPress: form.submit,
        busy: form.busy,
        disabled: !form.canSubmit,
      }}
      error={form.error}
    >
      <ImportFileCard form={form} />
      {preview && (
        <>
          <ColumnsCard kind={kind} preview={preview} editor={editor} />
          <QuestionsCard questions={preview.questions} editor={editor} />
        </>
      )}
      <PreviewOutcome editor={editor} />
      <LeaveDialog guard={form.guard} />
    </FormFrame>
  );
}

function PreviewOutcome({
  editor: { request, isComplete },
}: {
  editor: ImportOptionsEditor;
}): ReactElement | null {
  const { t } = useTranslation(['imports', 'common']);
  switch (request.phase) {
    case 'loading':
      return <LoadingState label={t('preview.loading')} />;
    case 'offline':
      return (
        <Notice
          tone="warning"
          icon={glyphs.offline}
          message={t('preview.offline')}
        />
      );
    case 'error':
      return (
        <Notice
          tone="danger"
          message={request.error ?? ''}
          action={
            request.isRefused
              ? undefined
              : { label: t('common:retry'), onPress: request.retry }
          }
        />
      );
    case 'ready':
      return request.result && isComplete ? (
        <PreviewSection preview={request.result} />
      ) : null;
  }
}
