import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import DeliveryCard from '@components/erp/DeliveryCard';
import { ERP_ICON } from '@components/erp/EndpointEditor';
import { BarFrame, ErrorDialog, Notice, PagedList } from '@ui';
import { countLabel } from '@viewmodels/common/CountViewModel';
import { useDeliveriesPage } from '@viewmodels/erp/DeliveriesViewModel';

export default function WebhookDeliveriesScreen(): ReactElement {
  const { t } = useTranslation('erp');
  const { deliveries, failedCount, resend, busy, error, ...page } =
    useDeliveriesPage();
  return (
    <BarFrame
      body="list"
      title={t('log.title')}
      onBack={page.goBack}
      banner={<ConnectionBanner />}
    >
      <PagedList
        list={deliveries}
        keyOf={({ id }) => id}
        header={
          failedCount > 0 && (
            <Notice
              tone="danger"
              message={t('log.failedCount', {
                failedCount: countLabel(failedCount),
              })}
              action={{
                label: t('log.resendFailed'),
                busy,
                onPress: () => resend(),
              }}
            />
          )
        }
        renderItem={delivery => (
          <DeliveryCard
            delivery={delivery}
            isResendDisabled={busy}
            onResend={() => resend(delivery.id)}
          />
        )}
        empty={{
          icon: ERP_ICON,
          title: t('log.empty'),
          message: t('log.emptyHint'),
        }}
      />
      <ErrorDialog
        visible={!!error}
        message={error}
        onClose={page.clearError}
      />
    </BarFrame>
  );
}
