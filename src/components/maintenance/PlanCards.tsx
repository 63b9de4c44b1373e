import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@models/history/EventWording';
import { machines } from '@models/machines/Machine';
import { machineModels } from '@models/machines/MachineModel';
import type {
  MaintenancePlan,
  ModelPlan,
} from '@models/maintenance/MaintenancePlan';
import { glyphs, Pill, type PillProps, RowCard } from '@ui';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { usePlanOpener } from '@viewmodels/maintenance/MaintenancePlansViewModel';
import { useScheduleText } from '@viewmodels/maintenance/ScheduleTextViewModel';
import { MAINTENANCE_ICONS } from '@components/workOrders/workOrderStyles';

const ROLLOUT_STYLES: Record<ModelPlan['status'], Omit<PillProps, 'label'>> = {
  applying: { icon: 'progress-clock', tone: 'info' },
  applied: { icon: glyphs.success, tone: 'success' },
  deleting: { icon: glyphs.remove, tone: 'warning' },
  interrupted: { icon: glyphs.error, tone: 'danger' },
};

export function MachinePlanCard({
  plan,
  showsMachine,
}: {
  plan: MaintenancePlan;
  showsMachine?: boolean;
}): ReactElement {
  const { formatIntervals, formatDueDate } = useScheduleText();
  const openPlan = usePlanOpener();
  const machine = useRecord(
    machines,
    showsMachine ? plan.machineId : null,
  ).record;
  return (
    <RowCard
      testID="maintenance-plan"
      icon={MAINTENANCE_ICONS.plan}
      title={plan.title}
      subtitle={dotted(machine?.serial, formatIntervals(plan))}
      badges={
        <Pill icon={glyphs.date} label={formatDueDate(plan.nextDue.date)} />
      }
      onPress={() => openPlan(plan.id)}
    />
  );
}

export function ModelPlanCard({
  plan,
  onEdit,
}: {
  plan: ModelPlan;
  onEdit: ((modelPlanId: string) => void) | null;
}): ReactElement {
  const { t } = useTranslation('maintenance');
  const { formatIntervals } = useScheduleText();
  const model = useRecord(machineModels, plan.modelId).record;
  const { status, machineCount } = plan;
  return (
    <RowCard
      testID="model-plan"
      icon={glyphs.machine}
      title={plan.title}
      subtitle={dotted(model?.name, formatIntervals(plan))}
      badges={
        <Pill
          {...ROLLOUT_STYLES[status]}
          label={t(`rollout.${status}`, { count: machineCount })}
        />
      }
      onPress={
        onEdit && status !== 'deleting' ? () => onEdit(plan.id) : undefined
      }
    />
  );
}
