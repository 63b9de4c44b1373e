import { randomUUID } from 'node:crypto';
import type { PayloadOf } from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import type { Machine } from '@models/machines/Machine';
import { toTimestamp } from '@models/maintenance/CalendarDate';
import {
  getOffsetAt,
  type HourMeter,
  hourMeters,
} from '@models/maintenance/HourMeter';
import {
  deleteMaintenancePlan,
  saveMaintenancePlan,
} from '@models/maintenance/MaintenanceOperations';
import {
  type MaintenancePlan,
  maintenancePlans,
  PLAN_LIMITS,
} from '@models/maintenance/MaintenancePlan';
import {
  createIntervalStart,
  type IntervalStart,
} from '@models/maintenance/NextDue';
import { loadMachineWithLog, machineReads } from '@server/machines/loadMachine';
import { type Context, loadVisible } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { loadMachineInService } from '@server/tickets/terms';
import {
  createPlan,
  deletePlan,
  editPlan,
  isSameTemplate,
} from './planRecords';
import {
  loadHourMeter,
  loadMachinePlans,
  requireNotFuture,
} from './planSchedule';

type LastDone = NonNullable<PayloadOf<typeof saveMaintenancePlan>['lastDone']>;

async function loadPlan(
  context: Context,
  machine: Machine,
  planId: string,
): Promise<MaintenancePlan> {
  const plan = await loadVisible(context, maintenancePlans, planId);
  if (plan.machineId !== machine.id) {
    throw new Refusal('notFound');
  }
  return plan;
}

function getIntervalStart(
  { date, hours }: LastDone,
  meter: HourMeter,
  now: number,
): IntervalStart {
  return hours === null
    ? createIntervalStart(date, now, meter)
    : {
        startDate: date,
        startHours: hours + getOffsetAt(meter, toTimestamp(date)),
      };
}

async function enforcePlanLimit(
  context: Context,
  machine: Machine,
): Promise<void> {
  const limit = PLAN_LIMITS.plansPerMachine;
  if ((await loadMachinePlans(context, machine)).length >= limit) {
    throw new Refusal('tooManyMaintenancePlans', { limit });
  }
}

const saveHandler = handle(saveMaintenancePlan, {
  reads: payload => [...machineReads(payload), [hourMeters, payload.machineId]],
  async apply(context, { planId, machineId, today, lastDone, ...template }) {
    requireNotFuture(context, today, lastDone?.date);
    const machine = await loadMachineInService(context, machineId);
    const meter = await loadHourMeter(context, machine);
    const start = {
      ...getIntervalStart(
        lastDone ?? { date: today, hours: null },
        meter,
        context.now,
      ),
      lastDoneDate: lastDone?.date ?? null,
    };
    if (planId) {
      const plan = await loadPlan(context, machine, planId);
      await editPlan(context, machine, plan, {
        ...template,
        ...(lastDone && start),
        modelPlanId: isSameTemplate(plan, template) ? plan.modelPlanId : null,
      });
      return { planId };
    }
    await enforcePlanLimit(context, machine);
    const id = randomUUID();
    await createPlan(context, machine, {
      ...template,
      ...start,
      id,
      modelPlanId: null,
    });
    return { planId: id };
  },
});

const deleteHandler = handle(deleteMaintenancePlan, {
  reads: machineReads,
  async apply(context, { planId, machineId }) {
    const { machine } = await loadMachineWithLog(context, machineId);
    await deletePlan(
      context,
      machine,
      await loadPlan(context, machine, planId),
    );
    return null;
  },
});

export const planHandlers = [saveHandler, deleteHandler];
