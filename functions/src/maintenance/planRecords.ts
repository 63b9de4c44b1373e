import { isEqual } from 'es-toolkit';
import { changesBetween } from '@models/history/HistoryEvent';
import type { Machine } from '@models/machines/Machine';
import {
  type MaintenancePlan,
  maintenancePlans,
  pickTemplate,
  type PlanTemplate,
} from '@models/maintenance/MaintenancePlan';
import {
  computeSchedule,
  type IntervalStart,
} from '@models/maintenance/NextDue';
import { appendModuleEvent } from '@server/history/moduleEvents';
import type { Context } from '@server/pipeline/context';
import { cancelPlannedWorkOrder } from '@server/workOrders/workOrderRecords';
import { loadHourMeter, reschedulePlan, storePlan } from './planSchedule';

type PlanDraft = PlanTemplate &
  IntervalStart &
  Pick<MaintenancePlan, 'id' | 'modelPlanId' | 'lastDoneDate'>;

const LOGGED_FIELDS = [
  'intervalDays',
  'intervalHours',
  'lastDoneDate',
] as const;

export const isSameTemplate = (
  first: PlanTemplate,
  second: PlanTemplate,
): boolean => isEqual(pickTemplate(first), pickTemplate(second));

async function appendPlanEvent(
  context: Context,
  machine: Machine,
  kind: `maintenance.${'planAdded' | 'planEdited' | 'planDeleted'}`,
  before: MaintenancePlan | null,
  after: MaintenancePlan,
): Promise<void> {
  const isChecklistChanged = !isEqual(before?.checklist ?? [], after.checklist);
  await appendModuleEvent(context, machine, 'maintenance', {
    kind,
    refId: after.id,
    customerId: machine.customerId,
    changes: changesBetween(before, after, LOGGED_FIELDS),
    texts: {
      title: after.title,
      ...(isChecklistChanged && { checklist: after.checklist.join('\n') }),
    },
  });
}

export async function createPlan(
  context: Context,
  machine: Machine,
  draft: PlanDraft,
): Promise<void> {
  const plan: MaintenancePlan = {
    ...draft,
    ...computeSchedule(draft, await loadHourMeter(context, machine)),
    orgId: machine.orgId,
    customerId: machine.customerId,
    machineId: machine.id,
    workOrderId: null,
  };
  await appendPlanEvent(context, machine, 'maintenance.planAdded', null, plan);
  await storePlan(context, machine, plan);
}

/** The open work order follows the new due date, and keeps its title and checklist. */
export async function editPlan(
  context: Context,
  machine: Machine,
  plan: MaintenancePlan,
  changes: Partial<PlanDraft>,
): Promise<void> {
  const edited = { ...plan, ...changes };
  if (!isEqual(edited, plan)) {
    await appendPlanEvent(
      context,
      machine,
      'maintenance.planEdited',
      plan,
      edited,
    );
    await reschedulePlan(context, machine, plan, changes);
  }
}

/** Cancels the plan's work order unless someone has started it. */
export async function deletePlan(
  context: Context,
  machine: Machine,
  plan: MaintenancePlan,
): Promise<void> {
  context.work.remove(maintenancePlans, plan.id);
  await appendPlanEvent(
    context,
    machine,
    'maintenance.planDeleted',
    plan,
    plan,
  );
  if (plan.workOrderId) {
    await cancelPlannedWorkOrder(context, machine, plan.workOrderId);
  }
}
