import type { RouteTable } from '@navigation/Route';
import WorkOrderScreen from '@views/workOrders/WorkOrderScreen';

export type WorkOrderParams = {
  WorkOrder: { workOrderId: string };
};

export const workOrderRoutes: RouteTable<WorkOrderParams> = {
  WorkOrder: {
    screen: WorkOrderScreen,
    path: 'work-orders/:workOrderId',
    module: 'maintenance',
  },
};
