import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computeProgress } from '@models/academy/Enrolment';
import { ProgressBar, StripCard, Text } from '@ui';
import type { CourseRow } from '@viewmodels/academy/AcademyViewModel';
import EnrolmentPill, { getEnrolmentTone } from './EnrolmentPill';

export default function CourseCard({
  course: { title, description, lessons },
  enrolment,
  onPress,
}: CourseRow & { onPress(): void }): ReactElement {
  const { t } = useTranslation('academy');
  return (
    <StripCard
      testID="course-card"
      tone={getEnrolmentTone(enrolment)}
      id={t('lessonCount', { count: lessons.length })}
      badge={<EnrolmentPill enrolment={enrolment} />}
      title={title}
      onPress={onPress}
    >
      {!!description && <Text numberOfLines={2}>{description}</Text>}
      {enrolment?.completed === false && (
        <ProgressBar
          label={t('progress')}
          value={computeProgress(lessons, enrolment) / 100}
        />
      )}
    </StripCard>
  );
}
