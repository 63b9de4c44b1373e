import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import type { Erasure } from '@models/privacy/Erasure';
import { glyphs, RowCard } from '@ui';
import { usePersonName } from '@viewmodels/common/SessionViewModel';

export default function ErasureCard({
  erasure: { requestedAt, confirmedBy, completedAt },
}: {
  erasure: Erasure;
}): ReactElement {
  const { t } = useTranslation('privacy');
  const { date } = useFormats();
  const name = usePersonName(confirmedBy);
  const isRunning = completedAt === null;
  return (
    <RowCard
      testID="erasure"
      icon={isRunning ? 'progress-clock' : glyphs.success}
      tone={isRunning ? 'info' : 'success'}
      title={
        isRunning
          ? t('log.running')
          : t('log.completed', { date: date(completedAt) })
      }
      subtitle={t('log.confirmedBy', { name })}
      body={
        requestedAt === null
          ? undefined
          : t('log.requested', { date: date(requestedAt) })
      }
    />
  );
}
