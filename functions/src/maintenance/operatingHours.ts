import { Refusal } from '@models/common/Refusal';
import { changesBetween } from '@models/history/HistoryEvent';
import type { Machine } from '@models/machines/Machine';
import {
  addTypedReading,
  getLatestReading,
  type HourMeter,
  hourMeters,
} from '@models/maintenance/HourMeter';
import { recordOperatingHours } from '@models/maintenance/MaintenanceOperations';
import { newLog } from '@server/history/machineLog';
import { machineReads, requireModule } from '@server/machines/loadMachine';
import { saveMachine } from '@server/machines/saveMachine';
import type { Context } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { loadMachineInService } from '@server/tickets/terms';
import {
  loadHourMeter,
  loadMachinePlans,
  reschedulePlans,
} from './planSchedule';

/** Stores `meter`, and updates the machine's `operatingHours` and its plans. Returns the updated machine. */
export async function saveHourMeter(
  context: Context,
  machine: Machine,
  meter: HourMeter,
): Promise<Machine> {
  context.work.put(hourMeters, meter);
  const operatingHours = getLatestReading(meter)?.hours ?? 0;
  const updated = { ...machine, operatingHours };
  const [plans] = await Promise.all([
    loadMachinePlans(context, machine),
    operatingHours !== machine.operatingHours &&
      saveMachine(context.work, machine, updated),
  ]);
  const hourPlans = plans.filter(({ intervalHours }) => intervalHours !== null);
  await reschedulePlans(context, updated, hourPlans);
  return updated;
}

export const recordHoursHandler = handle(recordOperatingHours, {
  reads: payload => [...machineReads(payload), [hourMeters, payload.machineId]],
  async apply(context, { machineId, hours, readAt, meterReplaced }) {
    const machine = await loadMachineInService(context, machineId);
    await requireModule(context, machine, 'maintenance');
    const reading = { hours, at: Math.min(readAt, context.now) };
    const stored = await loadHourMeter(context, machine);
    const meter = addTypedReading(stored, reading, meterReplaced);
    if (!meter) {
      throw new Refusal('hoursOutOfSequence');
    }
    const updated = await saveHourMeter(context, machine, meter);
    const changes = changesBetween(machine, updated, ['operatingHours']);
    newLog(context, machineId).append({
      kind: meterReplaced ? 'machine.hourMeterReset' : 'machine.hoursEntered',
      refId: machineId,
      customerId: machine.customerId,
      changes,
      facts: {
        serial: machine.serial,
        operatingHours: changes.operatingHours ? null : hours,
        happenedAt: reading.at,
      },
    });
    return null;
  },
});
