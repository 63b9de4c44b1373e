import type { ReactElement } from 'react';
import { Controller, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import RecordGate from '@components/common/RecordGate';
import RivalNotice from '@components/plans/RivalNotice';
import { type Course, COURSE_LIMITS } from '@models/academy/Course';
import {
  Button,
  ChipsField,
  ConfirmDialog,
  FormCard,
  FormFrame,
  FormText,
  glyphs,
  IconButton,
} from '@ui';
import { useEditableCourse } from '@viewmodels/academy/CourseEditorViewModel';
import { useQuestionForm } from '@viewmodels/academy/CourseFormsViewModel';

export default function QuestionFormScreen(): ReactElement {
  const { t } = useTranslation('academy');
  const source = useEditableCourse();
  return (
    <RecordGate source={source} title={t('question.text')}>
      {course => <FormPage course={course} onBack={source.goBack} />}
    </RecordGate>
  );
}

function FormPage({
  course,
  onBack,
}: {
  course: Course;
  onBack(): void;
}): ReactElement {
  const { t } = useTranslation(['academy', 'common']);
  const { control, requestDeletion, ...form } = useQuestionForm(course);
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'options',
  });
  const getAnswerLabel = (index: number): string =>
    t('question.answer', { number: index + 1 });
  return (
    <FormFrame
      title={t('question.text')}
      subtitle={course.title}
      onBack={onBack}
      banner={<ConnectionBanner />}
      actions={
        requestDeletion && (
          <IconButton
            variant="onHeader"
            icon={glyphs.remove}
            label={t('common:delete')}
            onPress={requestDeletion}
          />
        )
      }
      error={form.error}
      submit={{
        label: t('common:save'),
        busy: form.busy,
        onPress: form.submitForm,
      }}
    >
      <FormCard>
        <FormText
          control={control}
          name="text"
          required
          multiline
          minLines={2}
          label={t('question.text')}
        />
        {fields.map(({ id }, index) => (
          <FormText
            key={id}
            control={control}
            name={`options.${index}.label`}
            required
            label={getAnswerLabel(index)}
            trailing={
              fields.length > 2 && (
                <IconButton
                  icon={glyphs.remove}
                  label={t('question.removeAnswer', { number: index + 1 })}
                  onPress={() => {
                    remove(index);
                    form.onOptionRemoved(index);
                  }}
                />
              )
            }
          />
        ))}
        <Button
          compact
          variant="outline"
          icon={glyphs.add}
          label={t('question.addAnswer')}
          disabled={fields.length >= COURSE_LIMITS.optionCount}
          onPress={() => append({ label: '' })}
        />
        <Controller
          control={control}
          name="correctIndex"
          render={({ field, fieldState }) => (
            <ChipsField
              required
              label={t('question.correct')}
              hint={t('question.correctHint')}
              options={fields.map((_, index) => ({
                value: String(index),
                label: getAnswerLabel(index),
              }))}
              value={String(field.value)}
              error={fieldState.error?.message}
              onChange={index => field.onChange(Number(index))}
            />
          )}
        />
      </FormCard>
      <RivalNotice rival={form.conflict} />
      <ConfirmDialog
        {...form.deletionDialog}
        destructive
        title={t('question.deleteTitle')}
        confirmLabel={t('common:delete')}
      />
      <LeaveDialog guard={form.guard} />
    </FormFrame>
  );
}
