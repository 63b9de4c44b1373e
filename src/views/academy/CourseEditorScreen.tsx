import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import LessonEditorRow from '@components/academy/LessonEditorRow';
import PublicationPill from '@components/academy/PublicationPill';
import ConnectionBanner from '@components/common/ConnectionBanner';
import RecordGate from '@components/common/RecordGate';
import {
  type Course,
  COURSE_LIMITS,
  isPublishable,
} from '@models/academy/Course';
import {
  Button,
  ConfirmDialog,
  DetailFrame,
  glyphs,
  IconButton,
  Notice,
  RecordCard,
  RowCard,
  SectionHeading,
  Text,
} from '@ui';
import {
  type CourseEditor,
  useCourseEditor,
  useEditableCourse,
} from '@viewmodels/academy/CourseEditorViewModel';
import { useModelNames } from '@viewmodels/documents/DocumentWordsViewModel';

export default function CourseEditorScreen(): ReactElement {
  const { t } = useTranslation('academy');
  const source = useEditableCourse();
  return (
    <RecordGate source={source} title={t('editor.title')}>
      {course => <EditorPage course={course} onBack={source.goBack} />}
    </RecordGate>
  );
}

function EditorPage({
  course,
  onBack,
}: {
  course: Course;
  onBack(): void;
}): ReactElement {
  const { t } = useTranslation(['academy', 'common']);
  const { id: courseId, published, lessons, questions } = course;
  const editor = useCourseEditor(courseId);
  const modelNames = useModelNames(course);
  return (
    <DetailFrame
      title={t('editor.title')}
      onBack={onBack}
      banner={<ConnectionBanner />}
      actions={
        <IconButton
          variant="onHeader"
          icon={glyphs.edit}
          label={t('common:edit')}
          onPress={editor.editDetails}
        />
      }
      summary={
        <RecordCard
          id={course.title}
          badges={<PublicationPill published={published} />}
        >
          <Text variant="caption">{modelNames}</Text>
        </RecordCard>
      }
      footer={
        <Button
          variant={published ? 'outline' : 'primary'}
          label={t(published ? 'editor.unpublish' : 'editor.publish')}
          disabled={!isPublishable(course)}
          onPress={() =>
            editor.publication.request({ courseId, published: !published })
          }
        />
      }
    >
      {published && <Notice message={t('editor.liveHint')} />}
      {!isPublishable(course) && (
        <Notice message={t('refusals.courseIncomplete')} />
      )}
      <SectionHeading title={t('lessons')} />
      {lessons.map(lesson => (
        <LessonEditorRow
          key={lesson.id}
          course={course}
          lesson={lesson}
          onPress={() => editor.previewLesson(lesson.id)}
        />
      ))}
      <Button
        compact
        variant="outline"
        icon={glyphs.add}
        label={t('editor.addLesson')}
        disabled={lessons.length >= COURSE_LIMITS.lessonCount}
        onPress={editor.addLesson}
      />
      <SectionHeading
        title={t('quiz.title')}
        hint={t('quiz.passMark', { value: course.passMark })}
      />
      {questions.map(({ id, text, options, correctIndex }, index) => (
        <RowCard
          key={id}
          testID="question-row"
          title={`${index + 1}. ${text}`}
          subtitle={options[correctIndex]}
          onPress={() => editor.openQuestion(id)}
        />
      ))}
      <Button
        compact
        variant="outline"
        icon={glyphs.add}
        label={t('editor.addQuestion')}
        disabled={questions.length >= COURSE_LIMITS.questionCount}
        onPress={() => editor.openQuestion()}
      />
      {published ? (
        <Button
          variant="quiet"
          label={t('learners.title')}
          onPress={editor.openLearners}
        />
      ) : (
        <Button
          variant="quiet"
          icon={glyphs.remove}
          label={t('editor.delete')}
          onPress={() => editor.deletion.request({ courseId })}
        />
      )}
      <EditorDialogs {...editor} />
    </DetailFrame>
  );
}

function EditorDialogs({ publication, deletion }: CourseEditor): ReactElement {
  const { t } = useTranslation(['academy', 'common']);
  const action = publication.pending?.published ? 'publish' : 'unpublish';
  return (
    <>
      <ConfirmDialog
        {...publication.dialog}
        title={t(`editor.${action}Title`)}
        message={t(`editor.${action}Message`)}
        confirmLabel={t(`editor.${action}`)}
      />
      <ConfirmDialog
        {...deletion.dialog}
        destructive
        title={t('editor.deleteTitle')}
        message={t('editor.deleteMessage')}
        confirmLabel={t('common:delete')}
      />
    </>
  );
}
