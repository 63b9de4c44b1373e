import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import AudienceFields from '@components/documents/AudienceFields';
import { UploadProgress } from '@components/documents/Progress';
import ModelMultiSelect from '@components/machines/ModelMultiSelect';
import { useFormats } from '@i18n/formats';
import { NAME_LENGTH } from '@models/common/Fields';
import {
  DetailFrame,
  Field,
  FormCard,
  FormFrame,
  FormText,
  glyphs,
  PickerButton,
} from '@ui';
import {
  type DocumentForm,
  useDocumentForm,
} from '@viewmodels/documents/DocumentFormViewModel';

export default function DocumentFormScreen(): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const form = useDocumentForm();
  const { edited, control, upload, busy } = form;
  const frame = {
    title: t(edited ? 'form.edit' : 'upload'),
    onBack: form.goBack,
    banner: <ConnectionBanner />,
  };
  const leaveDialog = <LeaveDialog guard={form.guard} />;

  if (edited && !edited.record) {
    return (
      <DetailFrame {...frame}>
        <AbsentRecord {...edited} />
        {leaveDialog}
      </DetailFrame>
    );
  }

  const sendLabel = t(upload.sendError ? 'form.resume' : 'form.submit');
  return (
    <FormFrame
      {...frame}
      error={form.error}
      submit={{
        label: edited ? t('common:save') : sendLabel,
        onPress: form.save,
        busy,
      }}
    >
      <FormCard>
        {!edited && <FileField {...form} />}
        <FormText
          required
          control={control}
          name="title"
          label={t('form.name')}
          hint={t('form.nameHint')}
          maxLength={NAME_LENGTH}
          readOnly={busy}
        />
        <Controller
          control={control}
          name="modelIds"
          render={({ field, fieldState }) => (
            <ModelMultiSelect
              required
              disabled={busy}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <AudienceFields {...form} />
      </FormCard>
      <UploadProgress {...upload} />
      {leaveDialog}
    </FormFrame>
  );
}

function FileField({
  upload: { file },
  pickFile,
  fileError,
  busy,
}: DocumentForm): ReactElement {
  const { t } = useTranslation('documents');
  const { fileSize } = useFormats();
  const field = { label: t('form.file'), error: fileError };
  return (
    <Field
      {...field}
      required
      hint={file ? fileSize(file.size) : t('form.fileHint')}
    >
      <PickerButton
        {...field}
        icon={glyphs.upload}
        placeholder={t('form.chooseFile')}
        text={file?.name}
        disabled={busy}
        onPress={pickFile}
      />
    </Field>
  );
}
