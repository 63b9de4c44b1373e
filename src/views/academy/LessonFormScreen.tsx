import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LESSON_ICONS } from '@components/academy/academyIcons';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import { UploadProgress } from '@components/documents/Progress';
import { LESSON_KINDS } from '@models/academy/Course';
import { MAX_FILE_MEGABYTES } from '@models/media/StoredFile';
import { useParams } from '@navigation/hooks';
import {
  ChipsField,
  Field,
  FormCard,
  FormFrame,
  FormText,
  glyphs,
  PickerButton,
} from '@ui';
import { useEditableCourse } from '@viewmodels/academy/CourseEditorViewModel';
import { useLessonForm } from '@viewmodels/academy/CourseFormsViewModel';

export default function LessonFormScreen(): ReactElement {
  const { t } = useTranslation(['academy', 'common']);
  const { record: course, goBack } = useEditableCourse();
  const form = useLessonForm(useParams<'LessonForm'>().courseId);
  const { kind, upload, busy } = form;
  const fileField = { label: t('lessonForm.file'), error: form.fileError };
  return (
    <FormFrame
      title={t('editor.addLesson')}
      subtitle={course?.title}
      onBack={goBack}
      banner={<ConnectionBanner />}
      error={form.error}
      submit={{ label: t('common:save'), busy, onPress: form.submitForm }}
    >
      <FormCard>
        <FormText
          control={form.control}
          name="title"
          required
          label={t('form.title')}
        />
        <ChipsField
          label={t('lessonForm.kind')}
          options={LESSON_KINDS.map(value => ({
            value,
            icon: LESSON_ICONS[value],
            label: t(`kind.${value}`),
          }))}
          value={kind}
          disabled={busy}
          onChange={form.setKind}
        />
        <Field
          {...fileField}
          required
          hint={t(`lessonForm.${kind}Hint`, { megabytes: MAX_FILE_MEGABYTES })}
        >
          <PickerButton
            {...fileField}
            icon={glyphs.attach}
            text={upload.file?.name}
            disabled={busy}
            onPress={upload.pick}
          />
        </Field>
        <UploadProgress {...upload} />
      </FormCard>
      <LeaveDialog guard={form.guard} />
    </FormFrame>
  );
}
