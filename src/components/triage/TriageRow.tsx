import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@ui';
import { useTriageSummary } from '@viewmodels/triage/TriageQueueViewModel';
import TriageClock from './TriageClock';
import { TRIAGE_ICON } from './triageLooks';

/** The queue's count and oldest clock. Renders nothing while the queue is empty. */
export default function TriageRow(): ReactElement | null {
  const { t } = useTranslation('triage');
  const { waitingCount, oldestItem, openQueue } = useTriageSummary();
  return oldestItem ? (
    <RowCard
      testID="triage-row"
      icon={TRIAGE_ICON}
      tone="warning"
      title={t('waitingCount', { count: waitingCount })}
      badges={<TriageClock clock={oldestItem.clock} />}
      onPress={openQueue}
    />
  ) : null;
}
