import { useTranslation } from 'react-i18next';
import { dotted } from '@models/history/EventWording';
import { machines } from '@models/machines/Machine';
import { getDueDate, type WorkOrder } from '@models/workOrders/WorkOrder';
import { type Fact, glyphs } from '@ui';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { usePersonName } from '@viewmodels/common/SessionViewModel';
import { useMachineNames } from '@viewmodels/machines/MachineNamesViewModel';
import { useScheduleText } from '@viewmodels/maintenance/ScheduleTextViewModel';

export function useWorkOrderFacts(
  workOrder: WorkOrder,
): Record<'date' | 'person' | 'machine' | 'site', Fact> {
  const { t } = useTranslation(['workOrders', 'tickets', 'machines']);
  const { formatDueDate } = useScheduleText();
  const { doneDate, signedBy, assigneeId } = workOrder;
  const machine = useRecord(machines, workOrder.machineId).record;
  const { model, customer, showsCustomer } = useMachineNames(machine);
  const personName = usePersonName(signedBy ?? assigneeId);
  return {
    date: {
      icon: glyphs.date,
      label: t(doneDate ? 'doneDate' : 'dueAt'),
      value: formatDueDate(doneDate ?? getDueDate(workOrder)),
    },
    person: {
      icon: glyphs.person,
      label: t(signedBy ? 'signedBy' : 'assignee'),
      value: assigneeId ? personName : t('tickets:unassigned'),
    },
    machine: {
      icon: glyphs.serial,
      label: t('link.machine'),
      value: dotted(machine?.serial, model),
    },
    site: {
      icon: glyphs.place,
      label: t('machines:field.site'),
      value: dotted(showsCustomer ? customer : null, machine?.site),
    },
  };
}
