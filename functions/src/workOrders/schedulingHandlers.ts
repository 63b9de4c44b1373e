import { compact } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import { toTimestamp } from '@models/maintenance/CalendarDate';
import { tickets } from '@models/tickets/Ticket';
import {
  getDueDate,
  OPEN_STATUSES,
  workOrders,
} from '@models/workOrders/WorkOrder';
import {
  addWorkOrder,
  assignWorkOrder,
  cancelWorkOrder,
  getReference,
  reopenWorkOrder,
  rescheduleWorkOrder,
} from '@models/workOrders/WorkOrderOperations';
import { workOrdersByDueDate } from '@models/workOrders/WorkOrderQueries';
import { raiseAlert } from '@server/alerts/raiseAlert';
import { machineReads } from '@server/machines/loadMachine';
import {
  requireNotFuture,
  skipService,
} from '@server/maintenance/planSchedule';
import { type Context, loadVisible } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { requireAssignable } from '@server/tickets/assignment';
import { loadMachineInService } from '@server/tickets/terms';
import { withDueDate } from './reminderTime';
import {
  appendWorkOrderEvent,
  createWorkOrder,
  getWorkOrderReads,
  type LoadedWorkOrder,
  loadOpenWorkOrder,
  loadWorkOrder,
  markCancelled,
} from './workOrderRecords';

async function setAssignee(
  context: Context,
  loaded: LoadedWorkOrder,
  assigneeId: string | null,
): Promise<void> {
  const previousId = loaded.workOrder.assigneeId;
  if (assigneeId === previousId) {
    return;
  }
  await requireAssignable(context, assigneeId);
  context.work.put(workOrders, { ...loaded.workOrder, assigneeId });
  const event = await appendWorkOrderEvent(
    context,
    loaded,
    'workOrder.assigned',
    {
      changes: { assigneeId: { from: previousId, to: assigneeId } },
    },
  );
  raiseAlert(context, event, compact([assigneeId]));
}

/** Unassigns one page of the user's open work orders, and returns their count. */
export async function releaseWorkOrders(
  context: Context,
  assigneeId: string,
): Promise<number> {
  const { orgId } = context.caller;
  const assigned = await context.work.query(
    workOrdersByDueDate({ orgId, assigneeId, status: OPEN_STATUSES }),
  );
  const page = await Promise.all(
    assigned.map(workOrder => loadWorkOrder(context, getReference(workOrder))),
  );
  for (const loaded of page) {
    await setAssignee(context, loaded, null);
  }
  return page.length;
}

const addHandler = handle(addWorkOrder, {
  reads: machineReads,
  async apply(context, { machineId, dueDate, assigneeId, ...fields }) {
    const [machine, ticket] = await Promise.all([
      loadMachineInService(context, machineId),
      fields.ticketId ? loadVisible(context, tickets, fields.ticketId) : null,
    ]);
    if (ticket && ticket.machineId !== machineId) {
      throw new Refusal('notFound');
    }
    const { workOrder } = await createWorkOrder(context, machine, {
      ...fields,
      planId: null,
      alarmId: null,
      dueAt: toTimestamp(dueDate),
    });
    await setAssignee(context, { machine, workOrder }, assigneeId);
    return { workOrderId: workOrder.id };
  },
});

const assignHandler = handle(assignWorkOrder, {
  reads: getWorkOrderReads,
  async apply(context, { assigneeId, ...reference }) {
    const loaded = await loadOpenWorkOrder(context, reference);
    await setAssignee(context, loaded, assigneeId);
    return null;
  },
});

const rescheduleHandler = handle(rescheduleWorkOrder, {
  reads: getWorkOrderReads,
  async apply(context, { dueDate, ...reference }) {
    const loaded = await loadOpenWorkOrder(context, reference);
    const { workOrder } = loaded;
    context.work.put(workOrders, {
      ...(await withDueDate(context, workOrder, dueDate)),
      rescheduled: true,
    });
    const previousDate = getDueDate(workOrder);
    if (dueDate !== previousDate) {
      const event = await appendWorkOrderEvent(
        context,
        loaded,
        'workOrder.rescheduled',
        {
          changes: { dueDate: { from: previousDate, to: dueDate } },
        },
      );
      raiseAlert(context, event, compact([workOrder.assigneeId]));
    }
    return null;
  },
});

const cancelHandler = handle(cancelWorkOrder, {
  reads: getWorkOrderReads,
  async apply(context, { reason, today, ...reference }) {
    requireNotFuture(context, today);
    const loaded = await loadOpenWorkOrder(context, reference);
    const event = await markCancelled(context, loaded, reason);
    raiseAlert(context, event, compact([loaded.workOrder.assigneeId]));
    await skipService(context, loaded, today);
    return null;
  },
});

const reopenHandler = handle(reopenWorkOrder, {
  reads: getWorkOrderReads,
  async apply(context, reference) {
    const loaded = await loadWorkOrder(context, reference);
    const { workOrder } = loaded;
    if (workOrder.status === 'done') {
      throw new Refusal('workOrderDone');
    }
    if (workOrder.status === 'cancelled') {
      context.work.put(workOrders, {
        ...(await withDueDate(context, workOrder, getDueDate(workOrder))),
        status: 'planned',
        cancelReason: '',
      });
      await appendWorkOrderEvent(context, loaded, 'workOrder.reopened');
    }
    return null;
  },
});

export const schedulingHandlers = [
  addHandler,
  assignHandler,
  rescheduleHandler,
  cancelHandler,
  reopenHandler,
];
