import { sortBy } from 'es-toolkit';
import { isStaff } from '@models/accounts/Access';
import { type InputOf, mayRun } from '@models/common/Operation';
import { IN_SERVICE, type Machine, machines } from '@models/machines/Machine';
import {
  deleteMaintenancePlan,
  saveModelPlan,
} from '@models/maintenance/MaintenanceOperations';
import {
  type MaintenancePlan,
  maintenancePlans,
  maintenancePlansByTitle,
  type ModelPlan,
  modelPlansInOrganization,
} from '@models/maintenance/MaintenancePlan';
import { type WorkOrder, workOrders } from '@models/workOrders/WorkOrder';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import {
  type LiveList,
  type LiveRecord,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export function useMaintenancePlansPage(): {
  modelPlans: LiveList<ModelPlan>;
  machinePlans: LiveList<MaintenancePlan>;
  addPlan(): void;
  editModelPlan: ((modelPlanId: string) => void) | null;
  goBack(): void;
} {
  const { navigate, goBack } = useNavigator();
  const member = useMember();
  const { orgId } = member;
  const modelPlans = useList(modelPlansInOrganization({ orgId }));
  return {
    modelPlans: {
      ...modelPlans,
      items: sortBy(modelPlans.items, ['modelId', 'title']),
    },
    machinePlans: useList(maintenancePlansByTitle({ orgId })),
    addPlan: () => navigate('MaintenancePlanForm'),
    editModelPlan: mayRun(member, saveModelPlan)
      ? modelPlanId => navigate('MaintenancePlanForm', { modelPlanId })
      : null,
    goBack,
  };
}

export function usePlanOpener(): (planId: string) => void {
  const { navigate } = useNavigator();
  return planId => navigate('MaintenancePlan', { planId });
}

export function useMaintenancePlanPage(): {
  plan: LiveRecord<MaintenancePlan>;
  machine: Machine | null;
  workOrder: WorkOrder | null;
  canEdit: boolean;
  canDelete: boolean;
  deletion: Confirmation<InputOf<typeof deleteMaintenancePlan>>;
  editPlan(): void;
  goBack(): void;
} {
  const { navigate, goBack } = useNavigator();
  const { planId } = useParams<'MaintenancePlan'>();
  const canDelete = isStaff(useMember());
  const plan = useRecord(maintenancePlans, planId);
  const machine = useRecord(machines, plan.record?.machineId).record;
  return {
    plan,
    machine,
    workOrder: useRecord(workOrders, plan.record?.workOrderId).record,
    canEdit:
      canDelete && machine !== null && IN_SERVICE.includes(machine.state),
    canDelete,
    deletion: useConfirmation(deleteMaintenancePlan, goBack),
    editPlan: () => navigate('MaintenancePlanForm', { planId }),
    goBack,
  };
}
