import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import type { Enrolment } from '@models/academy/Enrolment';
import { Button, FactBoxes, glyphs, Notice } from '@ui';
import { useCertificateSharing } from '@viewmodels/academy/CertificateViewModel';

/** For a completed enrolment. In a list, key it by the enrolment. */
export default function CertificateDetails({
  enrolment,
}: {
  enrolment: Enrolment;
}): ReactElement {
  const { t } = useTranslation('academy');
  const { date } = useFormats();
  const { run, busy, error } = useCertificateSharing(enrolment);
  const { completedAt, quizScore, certificateNumber } = enrolment;
  return (
    <>
      <FactBoxes
        facts={[
          { label: t('certificate.date'), value: date(completedAt ?? 0) },
          {
            label: t('certificate.score'),
            value: t('percent', { value: quizScore }),
          },
          {
            label: t('certificate.number'),
            value: certificateNumber ?? '',
            wide: true,
          },
        ]}
      />
      {!!error && <Notice tone="danger" message={error} />}
      <Button
        compact
        variant="outline"
        icon={glyphs.share}
        label={t('certificate.share')}
        busy={busy}
        onPress={run}
      />
    </>
  );
}
