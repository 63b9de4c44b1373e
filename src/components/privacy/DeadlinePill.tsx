import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { MINUTE } from '@models/common/Time';
import { getDeletionDeadline } from '@models/privacy/Erasure';
import { glyphs, Pill } from '@ui';
import { useNow } from '@viewmodels/common/SessionViewModel';

export default function DeadlinePill({
  requestedAt,
}: {
  requestedAt: number | null;
}): ReactElement | null {
  const { t } = useTranslation('privacy');
  const formats = useFormats();
  const now = useNow(MINUTE);
  if (requestedAt === null) {
    return null;
  }
  const deadline = getDeletionDeadline(requestedAt);
  const date = formats.date(deadline);
  return now > deadline ? (
    <Pill
      tone="danger"
      icon={glyphs.error}
      label={t('requests.overdue', { date })}
    />
  ) : (
    <Pill
      tone="warning"
      icon="clock-outline"
      label={t('requests.due', { date })}
    />
  );
}
