import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { IMPORT_LIMITS } from '@models/imports/ImportLimits';
import {
  Button,
  ChipsField,
  FormCard,
  glyphs,
  Notice,
  ProgressBar,
  Text,
  ValueRows,
} from '@ui';
import type { ImportForm } from '@viewmodels/imports/ImportFormViewModel';
import { IMPORT_ICON, IMPORT_KIND_ICONS } from './importIcons';

export default function ImportFileCard({
  form,
}: {
  form: ImportForm;
}): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const formats = useFormats();
  const { kind, availableKinds, upload } = form;
  const { file } = upload;
  return (
    <FormCard
      icon={IMPORT_ICON}
      title={t('file.title')}
      hint={t('file.limits', {
        megabytes: IMPORT_LIMITS.fileMegabytes,
        rows: formats.number(IMPORT_LIMITS.rowCount),
      })}
    >
      {availableKinds.length > 1 && (
        <ChipsField
          label={t('file.kind')}
          value={kind}
          onChange={form.selectKind}
          options={availableKinds.map(value => ({
            value,
            label: t(`kind.${value}`),
            icon: IMPORT_KIND_ICONS[value],
          }))}
        />
      )}
      {file ? (
        <ValueRows
          rows={[{ label: file.name, value: formats.fileSize(file.size) }]}
        />
      ) : (
        <Text>{t(`file.hint.${kind}`)}</Text>
      )}
      {upload.busy && (
        <ProgressBar label={t('file.uploading')} value={upload.progress ?? 0} />
      )}
      {!!upload.pickError && (
        <Notice tone="danger" message={upload.pickError} />
      )}
      {!!upload.sendError && (
        <Notice
          tone="danger"
          message={upload.sendError}
          action={{ label: t('common:retry'), onPress: form.retryUpload }}
        />
      )}
      <Button
        variant="outline"
        icon={glyphs.upload}
        label={t(file ? 'file.chooseOther' : 'file.choose')}
        disabled={upload.busy}
        onPress={form.chooseFile}
      />
    </FormCard>
  );
}
