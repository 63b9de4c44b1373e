import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Machine } from '@models/machines/Machine';
import { RowCard } from '@ui';
import { useMachineCoursesRow } from '@viewmodels/academy/AcademyViewModel';
import { ACADEMY_ICONS } from './academyIcons';

/** Shown once the machine's model has a course that the member may take. */
export default function MachineCoursesRow({
  machine,
}: {
  machine: Machine;
}): ReactElement | null {
  const { t } = useTranslation('academy');
  const { courseCount, openAcademy } = useMachineCoursesRow(machine);
  return courseCount > 0 ? (
    <RowCard
      testID="machine-courses"
      icon={ACADEMY_ICONS.course}
      title={t('title')}
      body={t('courseCount', { count: courseCount })}
      onPress={openAcademy}
    />
  ) : null;
}
