import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NextDueCard from '@components/maintenance/NextDueCard';
import { ALARM_ICON } from '@components/telemetry/telemetryIcons';
import {
  getDueDate,
  isOpen,
  type WorkOrder,
} from '@models/workOrders/WorkOrder';
import { glyphs, type IconName, LogCard, RowCard, SectionHeading } from '@ui';
import {
  useWorkOrderLinks,
  useWorkOrderPlan,
  type WorkOrderLink,
} from '@viewmodels/workOrders/WorkOrderViewModel';
import { MAINTENANCE_ICONS } from './workOrderStyles';

const LINKS: { name: WorkOrderLink; icon: IconName }[] = [
  { name: 'plan', icon: MAINTENANCE_ICONS.plan },
  { name: 'alarm', icon: ALARM_ICON },
  { name: 'ticket', icon: glyphs.ticket },
  { name: 'machine', icon: glyphs.machine },
];

/** The texts of a closed work order, the schedule of its plan, and its related records. */
export default function WorkOrderDetails({
  workOrder,
}: {
  workOrder: WorkOrder;
}): ReactElement {
  const { t } = useTranslation('workOrders');
  const plan = useWorkOrderPlan(workOrder);
  const links = useWorkOrderLinks(workOrder);
  const texts = [
    { title: t('cancel.reason'), body: workOrder.cancelReason },
    { title: t('signOff.uncheckedReason'), body: workOrder.uncheckedReason },
    { title: t('signOff.notes'), body: workOrder.notes },
  ].filter(({ body }) => body);
  return (
    <>
      {texts.map(text => (
        <LogCard key={text.title} {...text} />
      ))}
      {isOpen(workOrder) && plan?.workOrderId === workOrder.id && (
        <>
          <SectionHeading
            title={t('schedule.title')}
            hint={
              plan.nextDue.date === getDueDate(workOrder)
                ? undefined
                : t('schedule.fixed')
            }
          />
          <NextDueCard plan={plan} />
        </>
      )}
      <SectionHeading title={t('related')} />
      {LINKS.map(({ name, icon }) => {
        const openLink = links[name];
        return (
          openLink && (
            <RowCard
              key={name}
              icon={icon}
              title={t(`link.${name}`)}
              onPress={openLink}
            />
          )
        );
      })}
    </>
  );
}
