import { randomUUID } from 'node:crypto';
import { defineCollection } from '@models/common/Collection';
import { Refusal } from '@models/common/Refusal';
import type { HistoryEvent } from '@models/history/HistoryEvent';
import type { Machine } from '@models/machines/Machine';
import {
  getDueDate,
  type WorkOrder,
  workOrders,
} from '@models/workOrders/WorkOrder';
import type { WorkOrderReference } from '@models/workOrders/WorkOrderOperations';
import type { EventDraft } from '@server/history/machineLog';
import { appendModuleEvent } from '@server/history/moduleEvents';
import { loadMachineWithLog, machineReads } from '@server/machines/loadMachine';
import { type Context, loadVisible } from '@server/pipeline/context';
import type { Read } from '@server/pipeline/handler';
import { getEarliestReminderTime } from './reminderTime';

export type WorkOrderDraft = Pick<
  WorkOrder,
  'type' | 'title' | 'planId' | 'alarmId' | 'ticketId' | 'dueAt' | 'checklist'
>;

type WorkOrderEventKind = `workOrder.${
  | 'created'
  | 'assigned'
  | 'rescheduled'
  | 'started'
  | 'completed'
  | 'cancelled'
  | 'reopened'}`;

export interface LoadedWorkOrder {
  machine: Machine;
  workOrder: WorkOrder;
}

/** The last work order number. Its id is the organisation's. */
export const workOrderCounters = defineCollection<{ id: string; last: number }>(
  'workOrderCounters',
);

export const getWorkOrderReads = (reference: WorkOrderReference): Read[] => [
  ...machineReads(reference),
  [workOrders, reference.workOrderId],
];

export async function loadWorkOrder(
  context: Context,
  { workOrderId, machineId }: WorkOrderReference,
): Promise<LoadedWorkOrder> {
  const [{ machine }, workOrder] = await Promise.all([
    loadMachineWithLog(context, machineId),
    loadVisible(context, workOrders, workOrderId),
  ]);
  if (workOrder.machineId !== machineId) {
    throw new Refusal('notFound');
  }
  return { machine, workOrder };
}

export async function loadOpenWorkOrder(
  context: Context,
  reference: WorkOrderReference,
): Promise<LoadedWorkOrder> {
  const loaded = await loadWorkOrder(context, reference);
  if (loaded.workOrder.status === 'done') {
    throw new Refusal('workOrderDone');
  }
  if (loaded.workOrder.status === 'cancelled') {
    throw new Refusal('workOrderCancelled');
  }
  return loaded;
}

export function appendWorkOrderEvent(
  context: Context,
  { machine, workOrder }: LoadedWorkOrder,
  kind: WorkOrderEventKind,
  content: Pick<EventDraft, 'facts' | 'changes' | 'texts'> = {},
): Promise<HistoryEvent> {
  return appendModuleEvent(context, machine, 'maintenance', {
    ...content,
    kind,
    refId: workOrder.id,
    customerId: machine.customerId,
    facts: { workOrderNumber: workOrder.number, ...content.facts },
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
    remindAt: getEarliestReminderTime(draft.dueAt),
  };
  work.put(workOrderCounters, { id: orgId, last: workOrder.number });
  work.put(workOrders, workOrder);
  const { type, title, planId, alarmId } = workOrder;
  const event = await appendWorkOrderEvent(
    context,
    { machine, workOrder },
    'workOrder.created',
    {
      facts: { type, planId, alarmId, dueDate: getDueDate(workOrder) },
      texts: { title },
    },
  );
  return { workOrder, event };
}

export function markCancelled(
  context: Context,
  loaded: LoadedWorkOrder,
  reason = '',
): Promise<HistoryEvent> {
  context.work.put(workOrders, {
    ...loaded.workOrder,
    status: 'cancelled',
    cancelReason: reason,
    remindAt: null,
  });
  return appendWorkOrderEvent(context, loaded, 'workOrder.cancelled', {
    texts: reason ? { reason } : {},
  });
}

/** Leaves a work order that someone has started or finished unchanged. */
export async function cancelPlannedWorkOrder(
  context: Context,
  machine: Machine,
  workOrderId: string,
): Promise<void> {
  const workOrder = await context.work.get(workOrders, workOrderId);
  if (workOrder?.status === 'planned') {
    await markCancelled(context, { machine, workOrder });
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
