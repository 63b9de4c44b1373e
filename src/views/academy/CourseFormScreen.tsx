import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import RecordGate from '@components/common/RecordGate';
import ModelMultiSelect from '@components/machines/ModelMultiSelect';
import RivalNotice from '@components/plans/RivalNotice';
import type { Course } from '@models/academy/Course';
import { FormCard, FormFrame, FormText } from '@ui';
import { useEditableCourse } from '@viewmodels/academy/CourseEditorViewModel';
import { useCourseForm } from '@viewmodels/academy/CourseFormsViewModel';

export default function CourseFormScreen(): ReactElement {
  const { t } = useTranslation('academy');
  const source = useEditableCourse();
  return source.isNew ? (
    <FormPage course={null} onBack={source.goBack} />
  ) : (
    <RecordGate source={source} title={t('editor.title')}>
      {course => <FormPage course={course} onBack={source.goBack} />}
    </RecordGate>
  );
}

function FormPage({
  course,
  onBack,
}: {
  course: Course | null;
  onBack(): void;
}): ReactElement {
  const { t } = useTranslation(['academy', 'common']);
  const { control, submitForm, busy, error, guard, conflict } =
    useCourseForm(course);
  return (
    <FormFrame
      title={t(course ? 'editor.title' : 'drafts.add')}
      onBack={onBack}
      banner={<ConnectionBanner />}
      error={error}
      submit={{ label: t('common:save'), busy, onPress: submitForm }}
    >
      <FormCard>
        <FormText
          control={control}
          name="title"
          required
          label={t('form.title')}
        />
        <FormText
          control={control}
          name="description"
          multiline
          minLines={3}
          label={t('form.description')}
        />
        <Controller
          control={control}
          name="modelIds"
          render={({ field, fieldState }) => (
            <ModelMultiSelect
              required
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <FormText
          control={control}
          name="passMark"
          required
          inputMode="numeric"
          label={t('form.passMark')}
        />
      </FormCard>
      <RivalNotice rival={conflict} />
      <LeaveDialog guard={guard} />
    </FormFrame>
  );
}
