import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACADEMY_ICONS } from '@components/academy/academyIcons';
import CertificateCard from '@components/academy/CertificateCard';
import CourseCard from '@components/academy/CourseCard';
import ConnectionBanner from '@components/common/ConnectionBanner';
import {
  ChipRow,
  type EmptyStateProps,
  glyphs,
  IconButton,
  ListFrame,
  PagedList,
} from '@ui';
import {
  type Academy,
  ACADEMY_TABS,
  useAcademy,
} from '@viewmodels/academy/AcademyViewModel';

export default function AcademyScreen(): ReactElement {
  const { t } = useTranslation('academy');
  const academy = useAcademy();
  const { openLearners, openDrafts } = academy;
  const emptyState = useEmptyState(academy);
  const tabs = (
    <ChipRow
      label={t('title')}
      options={ACADEMY_TABS.map(value => ({ value, label: t(`tab.${value}`) }))}
      value={academy.tab}
      onChange={academy.setTab}
    />
  );
  return (
    <ListFrame
      body="list"
      title={t('title')}
      subtitle={academy.serial}
      onBack={academy.goBack}
      banner={<ConnectionBanner />}
      actions={
        <>
          {openLearners && (
            <IconButton
              variant="onHeader"
              icon={ACADEMY_ICONS.learners}
              label={t('learners.title')}
              onPress={openLearners}
            />
          )}
          {openDrafts && (
            <IconButton
              variant="onHeader"
              icon={glyphs.edit}
              label={t('drafts.title')}
              onPress={openDrafts}
            />
          )}
        </>
      }
    >
      {academy.tab === 'courses' ? (
        <PagedList
          key="courses"
          list={academy.courses}
          keyOf={({ course }) => course.courseId}
          renderItem={row => (
            <CourseCard
              {...row}
              onPress={() => academy.openCourse(row.course)}
            />
          )}
          empty={emptyState}
          header={tabs}
        />
      ) : (
        <PagedList
          key="certificates"
          list={academy.certificates}
          keyOf={enrolment => enrolment.id}
          renderItem={enrolment => <CertificateCard enrolment={enrolment} />}
          empty={{
            icon: ACADEMY_ICONS.certificate,
            title: t('certificate.empty'),
            message: t('certificate.emptyHint'),
          }}
          header={tabs}
        />
      )}
    </ListFrame>
  );
}

function useEmptyState({ barrier, openDrafts }: Academy): EmptyStateProps {
  const { t } = useTranslation('academy');
  return {
    icon: barrier ? glyphs.locked : ACADEMY_ICONS.course,
    title: t('list.empty'),
    message: barrier ?? t(openDrafts ? 'drafts.emptyHint' : 'list.emptyHint'),
    action: openDrafts
      ? { icon: glyphs.edit, label: t('drafts.title'), onPress: openDrafts }
      : undefined,
  };
}
