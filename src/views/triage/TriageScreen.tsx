import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import TriageCard from '@components/triage/TriageCard';
import { TRIAGE_ICON } from '@components/triage/triageLooks';
import { DISMISSED_RETENTION_DAYS } from '@models/triage/TriageItem';
import { BarFrame, ChipRow, PagedList } from '@ui';
import { countLabel } from '@viewmodels/common/CountViewModel';
import { useTriageQueue } from '@viewmodels/triage/TriageQueueViewModel';

export default function TriageScreen(): ReactElement {
  const { t } = useTranslation('triage');
  const { tab, setTab, waitingCount, list, openItem, goBack } =
    useTriageQueue();
  return (
    <BarFrame
      body="list"
      title={t('title')}
      onBack={goBack}
      banner={<ConnectionBanner />}
    >
      <PagedList
        list={list}
        keyOf={item => item.id}
        header={
          <ChipRow
            label={t('tabs')}
            value={tab}
            onChange={setTab}
            options={[
              {
                value: 'waiting',
                label: t('tab.waiting'),
                count: waitingCount && countLabel(waitingCount),
              },
              { value: 'dismissed', label: t('tab.dismissed') },
            ]}
          />
        }
        renderItem={item => (
          <TriageCard item={item} onPress={() => openItem(item.id)} />
        )}
        empty={{
          icon: TRIAGE_ICON,
          title: t(`empty.${tab}.title`),
          message: t(`empty.${tab}.message`, {
            days: DISMISSED_RETENTION_DAYS,
          }),
        }}
      />
    </BarFrame>
  );
}
