import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Enrolment } from '@models/academy/Enrolment';
import { RowCard } from '@ui';
import { ACADEMY_ICONS } from './academyIcons';
import CertificateDetails from './CertificateDetails';

export default function CertificateCard({
  enrolment,
}: {
  enrolment: Enrolment;
}): ReactElement {
  const { t } = useTranslation('academy');
  return (
    <RowCard
      testID="certificate"
      icon={ACADEMY_ICONS.certificate}
      tone="success"
      title={enrolment.courseTitle}
      subtitle={t('certificate.title')}
    >
      <CertificateDetails key={enrolment.id} enrolment={enrolment} />
    </RowCard>
  );
}
