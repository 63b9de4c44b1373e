import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import type { InputOf } from '@models/common/Operation';
import { machines } from '@models/machines/Machine';
import { toTimestamp, toUtcDate } from '@models/maintenance/CalendarDate';
import {
  recordOperatingHours,
  saveMaintenancePlan,
} from '@models/maintenance/MaintenanceOperations';
import {
  maintenancePlans,
  type PlanTemplate,
} from '@models/maintenance/MaintenancePlan';
import { addPart } from '@models/parts/PartOperations';
import { workOrders } from '@models/workOrders/WorkOrder';
import {
  addWorkOrder,
  completeWorkOrder,
  type FieldChange,
  recordFieldWork,
  type WorkOrderReference,
} from '@models/workOrders/WorkOrderOperations';
import { openServer } from '@server/openServer';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Actor } from '../../dev/sample/actors';
import { isolatedDatabase } from './isolatedDatabase';
import { loadRecord } from './orders';
import { openWorkshop, type Workshop } from './workshop';

export const OIL_CHANGE: PlanTemplate = {
  title: 'Oil change',
  type: 'preventive',
  intervalDays: 30,
  intervalHours: null,
  checklist: ['Drain the oil', 'Replace the filter'],
};

export const getUtcToday = () => toUtcDate(Date.now());

/** For tests that run a sweep at another time. */
export const openIsolatedWorkshop = () =>
  openWorkshop({ ...openServer(), db: isolatedDatabase() });

/** By default, a 30-day oil change of SN-001 that counts from today. Returns the plan's id. */
export async function savePlan(
  { admin, machineId }: Workshop,
  fields: Partial<InputOf<typeof saveMaintenancePlan>> = {},
) {
  const payload = { ...OIL_CHANGE, machineId, today: getUtcToday(), ...fields };
  return (await admin.run(saveMaintenancePlan, payload)).planId;
}

export const loadPlan = (workshop: Workshop, planId: string) =>
  loadRecord(workshop, maintenancePlans, planId);

export async function loadPlanWorkOrder(workshop: Workshop, planId: string) {
  const { workOrderId } = await loadPlan(workshop, planId);
  return loadRecord(workshop, workOrders, workOrderId);
}

/** By default, a repair of SN-001 that is due today and has no checklist. */
export async function addRepair(
  { admin, machineId }: Workshop,
  fields: Partial<InputOf<typeof addWorkOrder>> = {},
): Promise<WorkOrderReference> {
  const payload = {
    machineId,
    title: 'Replace the seal',
    type: 'corrective' as const,
    dueDate: getUtcToday(),
    ...fields,
  };
  const { workOrderId } = await admin.run(addWorkOrder, payload);
  return { workOrderId, machineId: payload.machineId };
}

export const recordChange = (
  actor: Actor,
  reference: WorkOrderReference,
  change: FieldChange,
) => actor.run(recordFieldWork, { ...reference, change });

export const signOff = (
  actor: Actor,
  reference: WorkOrderReference,
  fields: Partial<InputOf<typeof completeWorkOrder>> = {},
  commandId?: string,
) =>
  actor.run(
    completeWorkOrder,
    {
      ...reference,
      doneDate: getUtcToday(),
      signedAt: Date.now(),
      uncheckedReason: 'Not needed',
      ...fields,
    },
    { id: commandId },
  );

export const enterHours = (
  { agent, machineId }: Workshop,
  date: string,
  hours: number,
  meterReplaced = false,
) =>
  agent.run(recordOperatingHours, {
    machineId,
    hours,
    readAt: toTimestamp(date),
    meterReplaced,
  });

/** Returns the fields that a `setPart` change needs, except the quantity. */
export async function addStockedPart({ admin }: Workshop, onHand = 10) {
  const fields = { number: 'F-100', name: 'Oil filter' };
  const { partId } = await admin.run(addPart, {
    ...fields,
    price: '47.30',
    currency: 'EUR',
    onHand,
  });
  return { partId, ...fields };
}

/** Stores copies of SN-001 directly, which is much faster than `addMachine`. */
export async function cloneMachine(
  { server: { db }, machineId }: Workshop,
  copyCount: number,
) {
  const original = await new UnitOfWork(db).get(machines, machineId);
  const batch = db.batch();
  for (const index of range(copyCount)) {
    const id = randomUUID();
    batch.create(db.doc(`${machines.name}/${id}`), {
      ...original,
      id,
      serial: `COPY-${index}`,
    });
  }
  await batch.commit();
}
