import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import type {
  DeliveryState,
  WebhookDelivery,
} from '@models/erp/WebhookDelivery';
import { dotted } from '@models/history/EventWording';
import { Button, glyphs, LogCard, type PillProps, Text } from '@ui';
import { useRecordLabel } from '@viewmodels/erp/DeliveriesViewModel';
import { describeOutcome } from './outcomeText';

const STATE_STYLES: Record<DeliveryState, Omit<PillProps, 'label'>> = {
  pending: { icon: glyphs.time, tone: 'warning' },
  delivered: { icon: glyphs.success, tone: 'success' },
  failed: { icon: glyphs.error, tone: 'danger' },
};

interface Props {
  delivery: WebhookDelivery;
  isResendDisabled: boolean;
  onResend(): void;
}

export default function DeliveryCard({
  delivery,
  isResendDisabled,
  onResend,
}: Props): ReactElement {
  const { t } = useTranslation('erp');
  const { dateTime } = useFormats();
  const { id, topic, action, state, lastAttempt, attemptCount, nextAttemptAt } =
    delivery;
  return (
    <LogCard
      testID="webhook-delivery"
      pill={{ ...STATE_STYLES[state], label: t(`state.${state}`) }}
      time={dateTime(delivery.createdAt)}
      title={dotted(t(`event.${topic}.${action}`), useRecordLabel(delivery))}
      body={lastAttempt ? describeOutcome(t, lastAttempt) : undefined}
    >
      <Text variant="caption">
        {dotted(
          t('log.attempts', { attemptCount }),
          nextAttemptAt
            ? t('log.nextAttempt', { time: dateTime(nextAttemptAt) })
            : null,
        )}
      </Text>
      <Text selectable variant="meta">
        {id}
      </Text>
      <Button
        compact
        variant="quiet"
        icon={glyphs.retry}
        label={t('log.resend')}
        disabled={isResendDisabled}
        onPress={onResend}
      />
    </LogCard>
  );
}
