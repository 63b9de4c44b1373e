import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@models/history/EventWording';
import {
  formatWorkOrderNumber,
  isOverdue,
  type WorkOrder,
} from '@models/workOrders/WorkOrder';
import { Pill, StripCard } from '@ui';
import { useToday } from '@viewmodels/maintenance/TodayViewModel';
import { useQueuedChanges } from '@viewmodels/workOrders/FieldWorkViewModel';
import { useWorkOrderNavigation } from '@viewmodels/workOrders/WorkOrderViewModel';
import { useWorkOrderFacts } from './useWorkOrderFacts';
import { OVERDUE_STYLE, STATUS_STYLES } from './workOrderStyles';

export default function WorkOrderCard({
  workOrder: stored,
}: {
  workOrder: WorkOrder;
}): ReactElement {
  const { t } = useTranslation('workOrders');
  const applyQueuedChanges = useQueuedChanges();
  const workOrder = applyQueuedChanges(stored);
  const { openScreen } = useWorkOrderNavigation(workOrder);
  const { date, person, machine, site } = useWorkOrderFacts(workOrder);
  const isLate = isOverdue(workOrder, useToday());
  const statusStyle = STATUS_STYLES[workOrder.status];
  return (
    <StripCard
      testID="work-order"
      id={formatWorkOrderNumber(workOrder.number)}
      tone={isLate ? OVERDUE_STYLE.tone : statusStyle.tone}
      marks={isLate && <Pill {...OVERDUE_STYLE} label={t('overdue')} />}
      badge={
        <Pill
          {...statusStyle}
          variant="solid"
          label={t(`status.${workOrder.status}`)}
        />
      }
      title={workOrder.title}
      subtitle={dotted(machine.value, site.value)}
      facts={[date, person]}
      onPress={() => openScreen('WorkOrder')}
    />
  );
}
