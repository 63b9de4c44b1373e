import { machines } from '@models/machines/Machine';
import { workOrders as workOrderCollection } from '@models/workOrders/WorkOrder';
import { requireModule } from '@server/machines/loadMachine';
import { loadVisible } from '@server/pipeline/context';
import type { FileAccess, Subject } from '@server/pipeline/subject';
import { customerDueWorkHandler } from './customerDueWork';
import { sweepDueWork } from './dueAlerts';
import { fieldWorkHandlers } from './fieldWorkHandlers';
import { serviceReportHandler } from './report/reportHandler';
import { schedulingHandlers } from './schedulingHandlers';

const requireFileAccess: FileAccess = async (context, workOrderId) => {
  const { machineId } = await loadVisible(
    context,
    workOrderCollection,
    workOrderId,
  );
  const machine = await loadVisible(context, machines, machineId);
  await requireModule(context, machine, 'maintenance');
};

export const workOrders: Subject = {
  handlers: [
    ...schedulingHandlers,
    ...fieldWorkHandlers,
    serviceReportHandler,
    customerDueWorkHandler,
  ],
  sweeps: [sweepDueWork],
  fileAccess: { [workOrderCollection.name]: requireFileAccess },
};
