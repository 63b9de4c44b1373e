import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import DocumentSheet from '@components/documents/DocumentSheet';
import { UploadProgress } from '@components/documents/Progress';
import { useFormats } from '@i18n/formats';
import type { ManualDocument } from '@models/manuals/Document';
import {
  Button,
  ConfirmDialog,
  DetailFrame,
  glyphs,
  IconButton,
  Notice,
  RowCard,
  SectionHeading,
} from '@ui';
import {
  type DocumentUpkeep,
  useDocument,
} from '@viewmodels/documents/DocumentViewModel';

interface UpkeepProps {
  document: ManualDocument;
  upkeep: DocumentUpkeep;
}

export default function DocumentScreen(): ReactElement {
  const { t } = useTranslation('documents');
  const {
    record: document,
    phase,
    retry,
    upkeep,
    open,
    goBack,
  } = useDocument();
  const editable = document && upkeep && { document, upkeep };
  return (
    <DetailFrame
      title={t('document')}
      onBack={goBack}
      banner={<ConnectionBanner />}
      actions={editable && <HeaderActions {...editable} />}
    >
      {document ? (
        <>
          <DocumentSheet
            document={document}
            onOpen={open}
            actions={editable && <FileActions {...editable} />}
          />
          {document.superseded.length > 0 && (
            <SupersededRevisions {...document} />
          )}
        </>
      ) : (
        <AbsentRecord phase={phase} retry={retry} />
      )}
      {editable && <Questions {...editable} />}
    </DetailFrame>
  );
}

function HeaderActions({ upkeep }: UpkeepProps): ReactElement {
  const { t } = useTranslation('documents');
  return (
    <>
      <IconButton
        variant="onHeader"
        icon={glyphs.edit}
        label={t('form.edit')}
        onPress={upkeep.edit}
      />
      <IconButton
        variant="onHeader"
        icon={glyphs.remove}
        label={t('remove.action')}
        onPress={upkeep.askToDelete}
      />
    </>
  );
}

function FileActions({
  document: { indexState, published },
  upkeep,
}: UpkeepProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  return (
    <>
      {!!upkeep.error && <Notice tone="danger" message={upkeep.error} />}
      <Button
        variant={indexState === 'failed' && !published ? 'primary' : 'outline'}
        icon={glyphs.upload}
        label={t(indexState === 'indexed' ? 'replace.action' : 'replace.other')}
        onPress={upkeep.upload.pick}
      />
      {indexState === 'failed' && (
        <Button
          {...upkeep.retry}
          variant="quiet"
          icon={glyphs.retry}
          label={t('common:retry')}
        />
      )}
      {indexState !== 'indexed' && published && (
        <Button
          {...upkeep.keepPublished}
          variant="quiet"
          label={t('detail.keepPublished', { number: published.number })}
        />
      )}
    </>
  );
}

function SupersededRevisions({ superseded }: ManualDocument): ReactElement {
  const { t } = useTranslation('documents');
  const { date } = useFormats();
  return (
    <>
      <SectionHeading title={t('detail.earlier')} />
      {superseded.map(({ number, fileName, publishedAt }) => (
        <RowCard
          key={number}
          icon={glyphs.history}
          tone="neutral"
          title={t('revision', { number })}
          body={`${fileName} · ${date(publishedAt)}`}
        />
      ))}
    </>
  );
}

function Questions({
  document,
  upkeep: { upload, replacing, deleting },
}: UpkeepProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  return (
    <>
      <ConfirmDialog
        {...replacing}
        icon={glyphs.upload}
        title={t('replace.title', { name: upload.file?.name ?? '' })}
        message={document.published ? t('replace.message') : undefined}
        confirmLabel={t(upload.sendError ? 'form.resume' : 'form.submit')}
      >
        <UploadProgress {...upload} />
      </ConfirmDialog>
      <ConfirmDialog
        {...deleting}
        destructive
        icon={glyphs.remove}
        title={t('remove.title', { title: document.title })}
        message={t('remove.message')}
        confirmLabel={t('common:delete')}
      />
    </>
  );
}
