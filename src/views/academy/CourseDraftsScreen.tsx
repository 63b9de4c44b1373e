import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACADEMY_ICONS } from '@components/academy/academyIcons';
import PublicationPill from '@components/academy/PublicationPill';
import ConnectionBanner from '@components/common/ConnectionBanner';
import type { Course } from '@models/academy/Course';
import { BarFrame, Button, glyphs, PagedList, StripCard } from '@ui';
import { useCourseDrafts } from '@viewmodels/academy/CourseEditorViewModel';
import { useModelNames } from '@viewmodels/documents/DocumentWordsViewModel';

export default function CourseDraftsScreen(): ReactElement {
  const { t } = useTranslation('academy');
  const { list, addCourse, openEditor, goBack } = useCourseDrafts();
  return (
    <BarFrame
      body="list"
      title={t('drafts.title')}
      onBack={goBack}
      banner={<ConnectionBanner />}
      footer={
        <Button icon={glyphs.add} label={t('drafts.add')} onPress={addCourse} />
      }
    >
      <PagedList
        list={list}
        keyOf={course => course.id}
        renderItem={course => (
          <DraftCard course={course} onPress={() => openEditor(course.id)} />
        )}
        empty={{
          icon: ACADEMY_ICONS.course,
          title: t('drafts.empty'),
          message: t('drafts.emptyHint'),
        }}
      />
    </BarFrame>
  );
}

function DraftCard({
  course,
  onPress,
}: {
  course: Course;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation('academy');
  return (
    <StripCard
      testID="course-draft"
      tone={course.published ? 'success' : 'neutral'}
      id={t('lessonCount', { count: course.lessons.length })}
      badge={<PublicationPill published={course.published} />}
      title={course.title}
      subtitle={useModelNames(course)}
      onPress={onPress}
    />
  );
}
