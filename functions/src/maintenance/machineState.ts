import { IN_SERVICE, type Machine } from '@models/machines/Machine';
import { workOrdersById } from '@models/workOrders/WorkOrderQueries';
import type { Context } from '@server/pipeline/context';
import { markCancelled } from '@server/workOrders/workOrderRecords';
import { loadMachinePlans, reschedulePlans } from './planSchedule';

const MAX_CANCELLED_WORK_ORDERS = 1000;

/** Cancels the planned work of a machine that leaves service, and resumes its plans when it returns. */
export async function applyMachineState(
  context: Context,
  before: Machine,
  machine: Machine,
): Promise<void> {
  const isInService = IN_SERVICE.includes(machine.state);
  if (isInService === IN_SERVICE.includes(before.state)) {
    return;
  }
  if (!isInService) {
    const planned = await context.work.query({
      ...workOrdersById({ machineId: machine.id, status: 'planned' }),
      pageSize: MAX_CANCELLED_WORK_ORDERS,
    });
    for (const workOrder of planned) {
      await markCancelled(context, { machine, workOrder });
    }
  }
  await reschedulePlans(
    context,
    machine,
    await loadMachinePlans(context, machine),
  );
}
