// Keeps each plan's next due date and its one open work order consistent.
// These functions require the machine's history head to be loaded, and calls must not overlap.
import { isEqual } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import { IN_SERVICE, type Machine } from '@models/machines/Machine';
import { isFutureDate, toTimestamp } from '@models/maintenance/CalendarDate';
import {
  createHourMeter,
  type HourMeter,
  hourMeters,
} from '@models/maintenance/HourMeter';
import {
  type MaintenancePlan,
  maintenancePlans,
  plansOfMachine,
} from '@models/maintenance/MaintenancePlan';
import {
  createIntervalStart,
  updateSchedule,
} from '@models/maintenance/NextDue';
import {
  getDueDate,
  isOpen,
  type WorkOrder,
  workOrders,
} from '@models/workOrders/WorkOrder';
import type { SignOff } from '@models/workOrders/WorkOrderOperations';
import type { Context } from '@server/pipeline/context';
import type { Sender } from '@server/pipeline/handler';
import { withDueDate } from '@server/workOrders/reminderTime';
import {
  createWorkOrder,
  type LoadedWorkOrder,
} from '@server/workOrders/workOrderRecords';

export const createPlannerSender = (orgId: string): Sender => ({
  type: 'system',
  id: 'planner',
  orgId,
});

export function requireNotFuture(
  { now }: Context,
  ...dates: (string | null | undefined)[]
): void {
  if (dates.some(date => date && isFutureDate(date, now))) {
    throw new Refusal('dateInFuture');
  }
}

export const loadHourMeter = async (
  { work }: Context,
  { id, orgId }: Machine,
): Promise<HourMeter> =>
  (await work.get(hourMeters, id)) ?? createHourMeter(id, orgId);

export const loadMachinePlans = (
  { work }: Context,
  { id: machineId, orgId }: Machine,
): Promise<MaintenancePlan[]> =>
  work.query(plansOfMachine({ orgId, machineId }));

const hasFixedDueDate = ({ rescheduled, status, dueAt }: WorkOrder): boolean =>
  Boolean(rescheduled) || (status === 'in_progress' && dueAt !== null);

/** Moves the plan's open work order to the due date, or creates one. Returns its id. */
async function syncWorkOrder(
  context: Context,
  machine: Machine,
  { id: planId, workOrderId, type, title, checklist, nextDue }: MaintenancePlan,
): Promise<string | null> {
  const { work } = context;
  const current = workOrderId && (await work.get(workOrders, workOrderId));
  if (current && isOpen(current)) {
    if (!hasFixedDueDate(current) && getDueDate(current) !== nextDue.date) {
      work.put(workOrders, await withDueDate(context, current, nextDue.date));
    }
    return current.id;
  }
  if (!IN_SERVICE.includes(machine.state)) {
    return null;
  }
  const { workOrder } = await createWorkOrder(context, machine, {
    type,
    title,
    checklist,
    planId,
    alarmId: null,
    ticketId: null,
    dueAt: nextDue.date === null ? null : toTimestamp(nextDue.date),
  });
  return workOrder.id;
}

/** Stores `plan` with its open work order. Writes nothing that is unchanged. */
export async function storePlan(
  context: Context,
  machine: Machine,
  plan: MaintenancePlan,
): Promise<void> {
  const workOrderId = await syncWorkOrder(context, machine, plan);
  const updated = { ...plan, workOrderId };
  if (!isEqual(updated, context.work.current(maintenancePlans, plan.id))) {
    context.work.put(maintenancePlans, updated);
  }
}

/** Applies `changes`, then recomputes the due date from the current hour meter. */
export async function reschedulePlan(
  context: Context,
  machine: Machine,
  plan: MaintenancePlan,
  changes: Partial<MaintenancePlan> = {},
): Promise<void> {
  const meter = await loadHourMeter(context, machine);
  const schedule = updateSchedule(plan, changes, meter);
  await storePlan(context, machine, { ...plan, ...changes, ...schedule });
}

export async function reschedulePlans(
  context: Context,
  machine: Machine,
  plans: MaintenancePlan[],
): Promise<void> {
  // Prefetches the work orders in one round trip.
  await Promise.all(
    plans.map(
      ({ workOrderId }) =>
        workOrderId && context.work.get(workOrders, workOrderId),
    ),
  );
  for (const plan of plans) {
    await reschedulePlan(context, machine, plan);
  }
}

const loadPlanAndMeter = (
  context: Context,
  { machine, workOrder: { planId } }: LoadedWorkOrder,
): Promise<[MaintenancePlan | null, HourMeter]> =>
  Promise.all([
    planId ? context.work.get(maintenancePlans, planId) : null,
    loadHourMeter(context, machine),
  ]);

/** Restarts the plan's intervals on `doneDate`, unless a later service is already recorded. */
export async function recordService(
  context: Context,
  completed: LoadedWorkOrder,
  { doneDate, signedAt }: SignOff,
): Promise<void> {
  const [plan, meter] = await loadPlanAndMeter(context, completed);
  if (plan) {
    const isLatest = doneDate >= (plan.lastDoneDate ?? doneDate);
    const start = createIntervalStart(doneDate, signedAt, meter);
    const changes = isLatest ? { ...start, lastDoneDate: doneDate } : {};
    await reschedulePlan(context, completed.machine, plan, changes);
  }
}

/** Restarts the intervals on `today` if `cancelled` was the plan's open work order. */
export async function skipService(
  context: Context,
  cancelled: LoadedWorkOrder,
  today: string,
): Promise<void> {
  const [plan, meter] = await loadPlanAndMeter(context, cancelled);
  if (plan?.workOrderId === cancelled.workOrder.id) {
    const start = createIntervalStart(today, context.now, meter);
    await reschedulePlan(context, cancelled.machine, plan, start);
  }
}
