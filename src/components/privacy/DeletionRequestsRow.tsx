import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@ui';
import { useDeletionRequestSummary } from '@viewmodels/privacy/DeletionRequestsViewModel';
import DeadlinePill from './DeadlinePill';
import { ERASURE_ICON } from './privacyIcons';

/** Shows the earliest deadline. Renders nothing while no request is open. */
export default function DeletionRequestsRow(): ReactElement | null {
  const { t } = useTranslation('privacy');
  const summary = useDeletionRequestSummary();
  return summary ? (
    <RowCard
      testID="deletion-requests-row"
      icon={ERASURE_ICON}
      tone="warning"
      title={t('requests.waiting', { count: summary.count })}
      badges={<DeadlinePill requestedAt={summary.oldestRequestedAt} />}
      onPress={summary.openRequests}
    />
  ) : null;
}
