import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import StatusPicker from '@components/common/StatusPicker';
import {
  formatWorkOrderNumber,
  isOverdue,
  type WorkOrder,
} from '@models/workOrders/WorkOrder';
import { Pill, RecordCard } from '@ui';
import { useToday } from '@viewmodels/maintenance/TodayViewModel';
import type { WorkOrderActions } from '@viewmodels/workOrders/WorkOrderActionsViewModel';
import { useWorkOrderFacts } from './useWorkOrderFacts';
import {
  MAINTENANCE_ICONS,
  OVERDUE_STYLE,
  STATUS_STYLES,
} from './workOrderStyles';

export default function WorkOrderHeader({
  workOrder,
  actions: { transitions, busy, openDialog },
}: {
  workOrder: WorkOrder;
  actions: WorkOrderActions;
}): ReactElement {
  const { t } = useTranslation('workOrders');
  const { date, person, machine, site } = useWorkOrderFacts(workOrder);
  const isLate = isOverdue(workOrder, useToday());
  return (
    <RecordCard
      id={formatWorkOrderNumber(workOrder.number)}
      title={workOrder.title}
      status={
        <StatusPicker
          {...STATUS_STYLES[workOrder.status]}
          testID="work-order-status"
          label={t(`status.${workOrder.status}`)}
          busy={busy}
          onPress={
            transitions.length > 0 ? () => openDialog('status') : undefined
          }
        />
      }
      badges={
        <>
          <Pill
            tone="info"
            icon={MAINTENANCE_ICONS.type}
            label={t(`type.${workOrder.type}`)}
          />
          {isLate && <Pill {...OVERDUE_STYLE} label={t('overdue')} />}
        </>
      }
      facts={[date, person, machine, site].filter(({ value }) => value)}
    />
  );
}
