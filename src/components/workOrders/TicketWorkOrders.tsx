import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Property from '@components/thread/Property';
import { dotted } from '@models/history/EventWording';
import type { Ticket } from '@models/tickets/Ticket';
import {
  formatWorkOrderNumber,
  type WorkOrder,
} from '@models/workOrders/WorkOrder';
import { glyphs } from '@ui';
import { useTicketWorkOrders } from '@viewmodels/workOrders/TicketWorkOrdersViewModel';
import { useWorkOrderNavigation } from '@viewmodels/workOrders/WorkOrderViewModel';
import { MAINTENANCE_ICONS } from './workOrderStyles';

/** A property in the ticket's header for each of its work orders. */
export default function TicketWorkOrders({
  ticket,
}: {
  ticket: Ticket;
}): ReactNode {
  return useTicketWorkOrders(ticket).map(workOrder => (
    <WorkOrderProperty key={workOrder.id} workOrder={workOrder} />
  ));
}

function WorkOrderProperty({
  workOrder,
}: {
  workOrder: WorkOrder;
}): ReactElement {
  const { t } = useTranslation('workOrders');
  const { openScreen } = useWorkOrderNavigation(workOrder);
  return (
    <Property
      wide
      label={t('title')}
      icon={MAINTENANCE_ICONS.workOrder}
      cue={glyphs.forward}
      onPress={() => openScreen('WorkOrder')}
    >
      {dotted(
        formatWorkOrderNumber(workOrder.number),
        t(`status.${workOrder.status}`),
      )}
    </Property>
  );
}
