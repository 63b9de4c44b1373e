import { STAFF_ROLES } from '@models/accounts/User';
import type { RouteTable } from '@navigation/Route';
import MaintenancePlanFormScreen from '@views/maintenance/MaintenancePlanFormScreen';
import MaintenancePlanScreen from '@views/maintenance/MaintenancePlanScreen';
import MaintenancePlansScreen from '@views/maintenance/MaintenancePlansScreen';
import PlannerScreen from '@views/maintenance/PlannerScreen';
import WorkOrderChecklistScreen from '@views/workOrders/WorkOrderChecklistScreen';
import WorkOrderFormScreen from '@views/workOrders/WorkOrderFormScreen';
import WorkOrderPartsScreen from '@views/workOrders/WorkOrderPartsScreen';
import WorkOrderPhotosScreen from '@views/workOrders/WorkOrderPhotosScreen';
import WorkOrderScreen from '@views/workOrders/WorkOrderScreen';

export type WorkOrderParams = {
  Planner: { view?: string } | undefined;
  MaintenancePlans: undefined;
  MaintenancePlan: { planId: string };
  /** Edits `planId` or `modelPlanId`. With neither it creates a plan, for which `machineId` is suggested. */
  MaintenancePlanForm:
    | { planId?: string; modelPlanId?: string; machineId?: string }
    | undefined;
  WorkOrderForm:
    | { machineId?: string; ticketId?: string; dueDate?: string }
    | undefined;
  WorkOrder: { workOrderId: string };
  WorkOrderChecklist: { workOrderId: string };
  WorkOrderParts: { workOrderId: string };
  WorkOrderPhotos: { workOrderId: string };
};

const allRoles = { module: 'maintenance' } as const;
const staffOnly = { ...allRoles, roles: STAFF_ROLES };

export const workOrderRoutes: RouteTable<WorkOrderParams> = {
  Planner: { screen: PlannerScreen, path: 'planner', ...staffOnly },
  MaintenancePlans: {
    screen: MaintenancePlansScreen,
    path: 'maintenance-plans',
    ...staffOnly,
  },
  MaintenancePlanForm: {
    screen: MaintenancePlanFormScreen,
    path: 'maintenance-plans/form',
    ...staffOnly,
  },
  MaintenancePlan: {
    screen: MaintenancePlanScreen,
    path: 'maintenance-plans/:planId',
    ...allRoles,
  },
  WorkOrderForm: {
    screen: WorkOrderFormScreen,
    path: 'work-orders/new',
    ...staffOnly,
  },
  WorkOrder: {
    screen: WorkOrderScreen,
    path: 'work-orders/:workOrderId',
    ...allRoles,
  },
  WorkOrderChecklist: {
    screen: WorkOrderChecklistScreen,
    path: 'work-orders/:workOrderId/checklist',
    ...allRoles,
  },
  WorkOrderParts: {
    screen: WorkOrderPartsScreen,
    path: 'work-orders/:workOrderId/parts',
    ...allRoles,
  },
  WorkOrderPhotos: {
    screen: WorkOrderPhotosScreen,
    path: 'work-orders/:workOrderId/photos',
    ...allRoles,
  },
};
