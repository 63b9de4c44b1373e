import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import LessonPlayer from '@components/academy/LessonPlayer';
import RecordGate from '@components/common/RecordGate';
import type { CourseListing, Lesson } from '@models/academy/Course';
import { Button, glyphs, Notice } from '@ui';
import {
  type RouteCourse,
  useRouteCourse,
} from '@viewmodels/academy/CourseViewModel';
import {
  useLessonProgress,
  useRouteLesson,
} from '@viewmodels/academy/LessonViewModel';
import { useIsOnline } from '@viewmodels/common/SessionViewModel';

export default function LessonScreen(): ReactElement {
  const { t } = useTranslation('academy');
  const source = useRouteCourse();
  return (
    <RecordGate source={useRouteLesson(source)} title={t('course.title')}>
      {found => <LessonPage key={found.lesson.id} {...source} {...found} />}
    </RecordGate>
  );
}

function LessonPage({
  course,
  lesson,
  enrolment,
  goBack,
}: RouteCourse & { course: CourseListing; lesson: Lesson }): ReactElement {
  const { t } = useTranslation('academy');
  const progress = useLessonProgress(course, lesson, enrolment);
  const isOnline = useIsOnline();
  return (
    <LessonPlayer
      lesson={lesson}
      startPosition={progress.startPosition}
      onPosition={progress.reportPosition}
      onVideoEnded={progress.markDone}
      onClose={goBack}
      footer={
        <>
          {!!progress.error && (
            <Notice tone="danger" message={progress.error} />
          )}
          <Button
            icon={glyphs.check}
            label={t(
              progress.isLast ? 'lesson.finish' : 'lesson.finishAndNext',
            )}
            busy={progress.busy}
            disabled={!isOnline}
            onPress={progress.finishLesson}
          />
        </>
      }
    />
  );
}
