import type { TFunction } from 'i18next';
import type { WebhookOutcome } from '@models/erp/WebhookDelivery';

export const describeOutcome = (
  t: TFunction<'erp'>,
  { failure, statusCode }: WebhookOutcome,
): string => t(`outcome.${failure ?? 'accepted'}`, { statusCode });
