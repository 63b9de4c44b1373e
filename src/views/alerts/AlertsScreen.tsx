import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AlertCard from '@components/alerts/AlertCard';
import ConnectionBanner from '@components/common/ConnectionBanner';
import { BarFrame, ChipRow, glyphs, IconButton, Notice, PagedList } from '@ui';
import { useAlertInbox } from '@viewmodels/alerts/AlertsViewModel';
import { countLabel } from '@viewmodels/common/CountViewModel';

export default function AlertsScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const inbox = useAlertInbox();
  const { tab, unreadCount, markAllRead, markError } = inbox;
  const unreadLabel = unreadCount > 0 ? countLabel(unreadCount) : null;
  return (
    <BarFrame
      body="list"
      title={t('title')}
      onBack={inbox.goBack}
      banner={<ConnectionBanner />}
      actions={
        markAllRead && (
          <IconButton
            variant="onHeader"
            icon="check-all"
            label={t('markAllRead')}
            busy={inbox.isMarking}
            onPress={markAllRead}
          />
        )
      }
    >
      <PagedList
        list={inbox.alerts}
        keyOf={alert => alert.id}
        renderItem={alert => <AlertCard alert={alert} />}
        header={
          <>
            <ChipRow
              label={t('tabs')}
              options={[
                { value: 'all', label: t('tab.all') },
                { value: 'unread', label: t('tab.unread'), count: unreadLabel },
              ]}
              value={tab}
              onChange={inbox.setTab}
            />
            {!!markError && <Notice tone="danger" message={markError} />}
          </>
        }
        empty={{
          icon: tab === 'unread' ? glyphs.success : glyphs.alerts,
          title: t(`empty.${tab}.title`),
          message: t(`empty.${tab}.message`),
        }}
      />
    </BarFrame>
  );
}
