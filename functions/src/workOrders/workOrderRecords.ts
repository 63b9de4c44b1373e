import { randomUUID } from 'node:crypto';
import { defineCollection } from '@models/common/Collection';
import type { HistoryEvent } from '@models/history/HistoryEvent';
import type { Machine } from '@models/machines/Machine';
import { type WorkOrder, workOrders } from '@models/workOrders/WorkOrder';
import { appendModuleEvent } from '@server/history/moduleEvents';
import type { Context } from '@server/pipeline/context';

export type WorkOrderDraft = Pick<
  WorkOrder,
  'type' | 'title' | 'planId' | 'alarmId' | 'ticketId' | 'dueAt' | 'checklist'
>;

/** The last work order number. Its id is the organisation's. */
export const workOrderCounters = defineCollection<{ id: string; last: number }>(
  'workOrderCounters',
);

function appendWorkOrderEvent(
  context: Context,
  machine: Machine,
  { id, customerId, number }: WorkOrder,
  kind: 'workOrder.created' | 'workOrder.cancelled',
  facts: HistoryEvent['facts'] = {},
): Promise<HistoryEvent> {
  return appendModuleEvent(context, machine, 'maintenance', {
    kind,
    refId: id,
    customerId,
    facts: { workOrderNumber: number, ...facts },
  });
}

/** Requires the machine's history head to be loaded. Calls must not overlap within one command. */
export async function createWorkOrder(
  context: Context,
  machine: Machine,
  draft: WorkOrderDraft,
): Promise<{ workOrder: WorkOrder; event: HistoryEvent }> {
  const { work, now } = context;
  const { orgId, customerId } = machine;
  const counter = await work.get(workOrderCounters, orgId);
  const workOrder: WorkOrder = {
    ...draft,
    id: randomUUID(),
    orgId,
    customerId,
    machineId: machine.id,
    number: (counter?.last ?? 0) + 1,
    status: 'planned',
    assigneeId: null,
    checklistDone: draft.checklist.map(() => false),
    uncheckedReason: '',
    minutes: 0,
    partsUsed: [],
    files: [],
    signedBy: null,
    completedAt: null,
    createdAt: now,
  };
  work.put(workOrderCounters, { id: orgId, last: workOrder.number });
  work.put(workOrders, workOrder);
  const { type, planId, alarmId, dueAt } = workOrder;
  const event = await appendWorkOrderEvent(
    context,
    machine,
    workOrder,
    'workOrder.created',
    { type, planId, alarmId, dueAt },
  );
  return { workOrder, event };
}

/** Leaves a work order that someone has started or finished unchanged. */
export async function cancelPlannedWorkOrder(
  context: Context,
  machine: Machine,
  workOrderId: string,
): Promise<void> {
  const workOrder = await context.work.get(workOrders, workOrderId);
  if (workOrder?.status === 'planned') {
    context.work.put(workOrders, { ...workOrder, status: 'cancelled' });
    await appendWorkOrderEvent(
      context,
      machine,
      workOrder,
      'workOrder.cancelled',
    );
  }
}

export async function linkWorkOrderToTicket(
  { work }: Context,
  workOrderId: string | null,
  ticketId: string,
): Promise<void> {
  const workOrder = workOrderId && (await work.get(workOrders, workOrderId));
  if (workOrder) {
    work.put(workOrders, { ...workOrder, ticketId });
  }
}
