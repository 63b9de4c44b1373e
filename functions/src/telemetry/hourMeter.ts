import { compact, isEqual } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import { changesBetween } from '@models/history/HistoryEvent';
import {
  addSensorReading,
  getDayIndex,
  type HourMeter,
  MAX_OPERATING_HOURS,
  type MeterReading,
} from '@models/maintenance/HourMeter';
import type { Reading, Sensor } from '@models/telemetry/Sensor';
import { newLog } from '@server/history/machineLog';
import { saveHourMeter } from '@server/maintenance/operatingHours';
import { loadHourMeter } from '@server/maintenance/planSchedule';
import type { Context } from '@server/pipeline/context';
import type { SensorUpdate } from './detectAlarms';

const UNITS_PER_HOUR = new Map([
  ['h', 1],
  ['min', 60],
  ['s', 3600],
]);

/** Refuses an invalid latest reading, and skips invalid earlier ones. */
function toMeterReadings(
  { unit, latest }: Sensor,
  readings: Reading[],
): MeterReading[] {
  const unitsPerHour = UNITS_PER_HOUR.get(unit ?? 'h') ?? 0;
  const isInRange = ({ value }: Reading): boolean =>
    value >= 0 && value <= MAX_OPERATING_HOURS * unitsPerHour;
  if (unitsPerHour === 0 || !isInRange(latest)) {
    throw new Refusal('invalidHourMeter', { limit: MAX_OPERATING_HOURS });
  }
  return readings
    .filter(isInRange)
    .map(({ at, value }) => ({ at, hours: Math.floor(value / unitsPerHour) }));
}

/** Omits the time of day, so that a pack each minute causes at most one write per operating hour. */
const summarizeMeter = ({ offset, samples }: HourMeter): unknown => [
  offset,
  samples.map(sample => [getDayIndex(sample), sample.totalHours]),
];

/** Adds the sensor's `added` readings to the machine's hour meter. A lower latest value is logged as a reset. */
export async function updateOperatingHours(
  context: Context,
  { machine, previous, sensor, added }: SensorUpdate,
): Promise<void> {
  // The previous latest reading goes first, so that anything older in `added` is treated as late.
  const readings = toMeterReadings(
    sensor,
    compact([previous?.latest, ...added]),
  );
  const stored = await loadHourMeter(context, machine);
  const meter = readings.reduce(addSensorReading, stored);
  if (isEqual(summarizeMeter(meter), summarizeMeter(stored))) {
    return;
  }
  const updated = await saveHourMeter(context, machine, meter);
  if (updated.operatingHours < machine.operatingHours) {
    newLog(context, machine.id).append({
      kind: 'machine.hourMeterReset',
      refId: machine.id,
      customerId: machine.customerId,
      changes: changesBetween(machine, updated, ['operatingHours']),
      facts: { serial: machine.serial, happenedAt: sensor.latest.at },
    });
  }
}
