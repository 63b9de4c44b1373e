import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACADEMY_ICONS, LESSON_ICONS } from '@components/academy/academyIcons';
import CertificateCard from '@components/academy/CertificateCard';
import EnrolmentPill, {
  getEnrolmentTone,
} from '@components/academy/EnrolmentPill';
import ConnectionBanner from '@components/common/ConnectionBanner';
import RecordGate from '@components/common/RecordGate';
import type { CourseListing } from '@models/academy/Course';
import { computeProgress, findResumeLesson } from '@models/academy/Enrolment';
import { dotted } from '@models/history/EventWording';
import {
  Button,
  DetailFrame,
  glyphs,
  IconButton,
  ProgressBar,
  RecordCard,
  RowCard,
  SectionHeading,
  Text,
} from '@ui';
import {
  type RouteCourse,
  useRouteCourse,
} from '@viewmodels/academy/CourseViewModel';

export default function CourseScreen(): ReactElement {
  const { t } = useTranslation('academy');
  const source = useRouteCourse();
  return (
    <RecordGate source={source} title={t('course.title')}>
      {course => <CoursePage {...source} course={course} />}
    </RecordGate>
  );
}

function CoursePage({
  course,
  enrolment,
  openLesson,
  openQuiz,
  openLearners,
  goBack,
}: RouteCourse & { course: CourseListing }): ReactElement {
  const { t } = useTranslation('academy');
  const { lessons, description } = course;
  const resumeLesson = findResumeLesson(lessons, enrolment);
  const mainButton = resumeLesson ? (
    <Button
      icon="play"
      label={t(enrolment ? 'course.resume' : 'course.start')}
      onPress={() => openLesson(resumeLesson.id)}
    />
  ) : (
    <Button
      icon={ACADEMY_ICONS.quiz}
      label={t('course.takeQuiz')}
      onPress={openQuiz}
    />
  );
  return (
    <DetailFrame
      title={t('course.title')}
      onBack={goBack}
      banner={<ConnectionBanner />}
      actions={
        openLearners && (
          <IconButton
            variant="onHeader"
            icon={ACADEMY_ICONS.learners}
            label={t('learners.title')}
            onPress={openLearners}
          />
        )
      }
      summary={
        <RecordCard
          id={course.title}
          badges={<EnrolmentPill enrolment={enrolment} />}
        >
          {!!description && <Text>{description}</Text>}
          <ProgressBar
            label={t('progress')}
            tone={getEnrolmentTone(enrolment)}
            value={computeProgress(lessons, enrolment) / 100}
          />
        </RecordCard>
      }
      footer={!enrolment?.completed && mainButton}
    >
      {enrolment?.completed && <CertificateCard enrolment={enrolment} />}
      <SectionHeading title={t('lessons')} />
      {lessons.map(({ id, title, kind }, index) => {
        const isDone = enrolment?.doneLessonIds.includes(id);
        return (
          <RowCard
            key={id}
            testID="lesson-row"
            icon={isDone ? glyphs.success : LESSON_ICONS[kind]}
            tone={isDone ? 'success' : 'info'}
            title={`${index + 1}. ${title}`}
            body={dotted(t(`kind.${kind}`), isDone ? t('lesson.done') : null)}
            onPress={() => openLesson(id)}
          />
        );
      })}
      {!enrolment?.completed && (
        <RowCard
          icon={resumeLesson ? glyphs.locked : ACADEMY_ICONS.quiz}
          tone={resumeLesson ? 'neutral' : 'info'}
          title={t('quiz.title')}
          subtitle={dotted(
            t('questionCount', { count: course.questionCount }),
            t('quiz.passMark', { value: course.passMark }),
          )}
          body={resumeLesson ? t('refusals.lessonsNotDone') : undefined}
          onPress={resumeLesson ? undefined : openQuiz}
        />
      )}
    </DetailFrame>
  );
}
