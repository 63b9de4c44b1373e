import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import LinkedOrders from '@components/orders/LinkedOrders';
import { CART_ICON } from '@components/parts/partIcons';
import type { WorkOrder } from '@models/workOrders/WorkOrder';
import { Button } from '@ui';
import { useWorkOrderNavigation } from '@viewmodels/workOrders/WorkOrderViewModel';

export default function WorkOrderPartOrders({
  workOrder,
  canOrder,
}: {
  workOrder: WorkOrder;
  canOrder: boolean;
}): ReactElement {
  const { t } = useTranslation('workOrders');
  const { orderParts } = useWorkOrderNavigation(workOrder);
  return (
    <>
      {canOrder && orderParts && (
        <Button
          compact
          variant="outline"
          icon={CART_ICON}
          label={t('parts.order')}
          onPress={orderParts}
        />
      )}
      <LinkedOrders workOrderId={workOrder.id} />
    </>
  );
}
