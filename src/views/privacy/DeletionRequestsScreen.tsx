import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import DeadlinePill from '@components/privacy/DeadlinePill';
import ErasureCard from '@components/privacy/ErasureCard';
import { ERASURE_ICON } from '@components/privacy/privacyIcons';
import { getUserAddress } from '@models/accounts/User';
import { DELETION_DEADLINE_DAYS } from '@models/privacy/Erasure';
import { BarFrame, ChipRow, PagedList, RowCard } from '@ui';
import {
  useDeletionRequests,
  useErasures,
} from '@viewmodels/privacy/DeletionRequestsViewModel';

const TABS = ['open', 'erased'] as const;

export default function DeletionRequestsScreen(): ReactElement {
  const { t } = useTranslation('privacy');
  const { requests, openRequest, goBack } = useDeletionRequests();
  const erasures = useErasures();
  const [tab, setTab] = useState<(typeof TABS)[number]>('open');
  const header = (
    <ChipRow
      label={t('requests.title')}
      options={TABS.map(value => ({ value, label: t(`requests.${value}`) }))}
      value={tab}
      onChange={setTab}
    />
  );
  return (
    <BarFrame
      body="list"
      title={t('requests.title')}
      onBack={goBack}
      banner={<ConnectionBanner />}
    >
      {tab === 'open' ? (
        <PagedList
          key={tab}
          header={header}
          list={requests}
          keyOf={({ id }) => id}
          renderItem={user => (
            <RowCard
              testID="deletion-request"
              icon={ERASURE_ICON}
              title={user.displayName}
              subtitle={getUserAddress(user)}
              badges={<DeadlinePill requestedAt={user.deletionRequestedAt} />}
              onPress={() => openRequest(user)}
            />
          )}
          empty={{
            icon: ERASURE_ICON,
            title: t('requests.empty'),
            message: t('requests.emptyHint', { days: DELETION_DEADLINE_DAYS }),
          }}
        />
      ) : (
        <PagedList
          key={tab}
          header={header}
          list={erasures}
          keyOf={({ id }) => id}
          renderItem={erasure => <ErasureCard erasure={erasure} />}
          empty={{
            icon: ERASURE_ICON,
            title: t('log.empty'),
            message: t('log.emptyHint'),
          }}
        />
      )}
    </BarFrame>
  );
}
