import { Refusal } from '@models/common/Refusal';
import { changesBetween } from '@models/history/HistoryEvent';
import type { Machine } from '@models/machines/Machine';
import type { Sensor } from '@models/telemetry/Sensor';
import { newLog } from '@server/history/machineLog';
import { saveMachine } from '@server/machines/saveMachine';
import type { Context } from '@server/pipeline/context';

const UNITS_PER_HOUR = new Map([
  ['h', 1],
  ['min', 60],
  ['s', 3600],
]);

const MAX_OPERATING_HOURS = 1_000_000;

/** Sets `operatingHours` from the meter's latest reading. A lower value is logged as a meter reset. */
export async function updateOperatingHours(
  context: Context,
  machine: Machine,
  { unit, latest }: Sensor,
): Promise<void> {
  const unitsPerHour = UNITS_PER_HOUR.get(unit ?? 'h');
  if (
    !unitsPerHour ||
    latest.value < 0 ||
    latest.value > MAX_OPERATING_HOURS * unitsPerHour
  ) {
    throw new Refusal('invalidHourMeter', { limit: MAX_OPERATING_HOURS });
  }
  const operatingHours = Math.floor(latest.value / unitsPerHour);
  if (operatingHours === machine.operatingHours) {
    return;
  }
  const updated = { ...machine, operatingHours };
  await saveMachine(context.work, machine, updated);
  if (operatingHours < machine.operatingHours) {
    newLog(context, machine.id).append({
      kind: 'machine.hourMeterReset',
      refId: machine.id,
      customerId: machine.customerId,
      changes: changesBetween(machine, updated, ['operatingHours']),
      facts: { serial: machine.serial, happenedAt: latest.at },
    });
  }
}
