import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import LessonPlayer from '@components/academy/LessonPlayer';
import RecordGate from '@components/common/RecordGate';
import { useEditableCourse } from '@viewmodels/academy/CourseEditorViewModel';
import { useRouteLesson } from '@viewmodels/academy/LessonViewModel';

/** Plays a lesson from the editor, without recording progress. */
export default function LessonPreviewScreen(): ReactElement {
  const { t } = useTranslation('academy');
  const source = useRouteLesson(useEditableCourse());
  return (
    <RecordGate source={source} title={t('editor.title')}>
      {({ lesson }) => (
        <LessonPlayer key={lesson.id} lesson={lesson} onClose={source.goBack} />
      )}
    </RecordGate>
  );
}
