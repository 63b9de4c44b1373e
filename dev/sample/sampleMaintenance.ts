import { DAY } from '@models/common/Time';
import { addDays, toUtcDate } from '@models/maintenance/CalendarDate';
import {
  recordOperatingHours,
  saveMaintenancePlan,
  saveModelPlan,
} from '@models/maintenance/MaintenanceOperations';
import {
  addWorkOrder,
  completeWorkOrder,
} from '@models/workOrders/WorkOrderOperations';
import type { Actor } from './actors';

/** A yearly plan for the model, and for one machine an overdue repair and a plan by operating hours. */
export async function addSampleMaintenance(
  admin: Actor,
  agent: Actor,
  modelId: string,
  machineId: string,
): Promise<void> {
  const now = Date.now();
  // The sample's actors otherwise run on a backdated clock.
  const options = { at: now };
  const today = toUtcDate(now);
  await admin.run(
    saveModelPlan,
    {
      modelId,
      today,
      title: 'Yearly safety inspection',
      type: 'preventive',
      intervalDays: 365,
      intervalHours: null,
      checklist: [
        'Test the light curtain',
        'Test the emergency stops',
        'Measure the stopping time',
      ],
      lastDoneDate: addDays(today, -355),
    },
    options,
  );
  await agent.run(
    recordOperatingHours,
    {
      machineId,
      hours: 2260,
      readAt: now - 14 * DAY,
    },
    options,
  );
  await agent.run(
    recordOperatingHours,
    {
      machineId,
      hours: 2440,
      readAt: now,
    },
    options,
  );
  await admin.run(
    saveMaintenancePlan,
    {
      machineId,
      today,
      title: 'Change the return filter',
      type: 'preventive',
      intervalDays: 180,
      intervalHours: 500,
      checklist: [
        'Release the pressure',
        'Replace the filter element',
        'Check for leaks',
      ],
      lastDone: { date: addDays(today, -35), hours: 2000 },
    },
    options,
  );
  await admin.run(
    addWorkOrder,
    {
      machineId,
      title: 'Replace the ram wiper',
      type: 'corrective',
      dueDate: addDays(today, -2),
      assigneeId: agent.id,
      checklist: ['Insert the safety block', 'Replace the wiper'],
    },
    options,
  );
}

/** A work order for a ticket, created and signed off at `options.at`. */
export async function addSampleRepair(
  agent: Actor,
  source: { machineId: string; ticketId: string },
  options: { at: number },
): Promise<void> {
  const doneDate = toUtcDate(options.at);
  const { workOrderId } = await agent.run(
    addWorkOrder,
    {
      ...source,
      title: 'Test the filter switch',
      type: 'corrective',
      dueDate: doneDate,
      assigneeId: agent.id,
    },
    options,
  );
  const reference = { machineId: source.machineId, workOrderId };
  await agent.run(
    completeWorkOrder,
    {
      ...reference,
      doneDate,
      signedAt: options.at,
      notes: 'The switch trips at 2.5 bar, as specified.',
    },
    options,
  );
}
