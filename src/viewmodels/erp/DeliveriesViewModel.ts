import { isStaff } from '@models/accounts/Access';
import { resendWebhooks } from '@models/erp/ErpOperations';
import {
  deliveriesByState,
  deliveriesNewestFirst,
  type WebhookDelivery,
} from '@models/erp/WebhookDelivery';
import { customers } from '@models/machines/Customer';
import { useNavigator } from '@navigation/hooks';
import { useCount } from '@viewmodels/common/CountViewModel';
import {
  type LiveList,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

interface DeliveriesPage {
  deliveries: LiveList<WebhookDelivery>;
  failedCount: number;
  /** Without `deliveryId`, it resends the failed ones. */
  resend(deliveryId?: string): void;
  busy: boolean;
  error: string | undefined;
  clearError(): void;
  goBack(): void;
}

export function useDeliveriesPage(): DeliveriesPage {
  const { orgId } = useMember();
  const { run, ...resending } = useOperation(resendWebhooks);
  return {
    ...resending,
    deliveries: useList(deliveriesNewestFirst({ orgId })),
    failedCount:
      useCount(
        'failedWebhooks',
        deliveriesByState({ orgId, state: 'failed' }),
      ) ?? 0,
    resend: deliveryId => run(deliveryId ? { deliveryId } : {}),
    goBack: useNavigator().goBack,
  };
}

export function useRecordLabel({
  topic,
  recordId,
  recordLabel,
}: WebhookDelivery): string | undefined {
  const customer = useRecord(
    customers,
    topic === 'customer' ? recordId : null,
  ).record;
  return recordLabel ?? customer?.name;
}

/** Whether the latest attempt of any webhook about the record failed. False for a customer. */
export function useIsUndelivered(recordId: string): boolean {
  const member = useMember();
  const query = deliveriesByState({
    orgId: member.orgId,
    recordId,
    state: ['pending', 'failed'],
  });
  return useList(isStaff(member) ? query : null).items.some(
    ({ lastAttempt }) => lastAttempt?.failure,
  );
}
