import { sortBy, sumBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { organizations } from '@models/accounts/Organization';
import { ROLES } from '@models/accounts/User';
import { idSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import type { Machine } from '@models/machines/Machine';
import { hourMeters } from '@models/maintenance/HourMeter';
import type { SensorBatch } from '@models/telemetry/Senml';
import {
  DIRECTIONS,
  HOUR_METER,
  type MachineTelemetry,
  machineTelemetry,
  type Reading,
  type Sensor,
  TELEMETRY_LIMITS,
} from '@models/telemetry/Sensor';
import { findLimit, limitSets } from '@models/telemetry/SensorLimit';
import { newLog } from '@server/history/machineLog';
import { machineReads, requireModule } from '@server/machines/loadMachine';
import type { Read } from '@server/pipeline/handler';
import { type Desk, handleAtDesk } from '@server/tickets/desk';
import { loadMachineInService } from '@server/tickets/terms';
import { AlarmWriter } from './alarmWriter';
import {
  detectAlarms,
  isSinceTransfer,
  type SensorUpdate,
} from './detectAlarms';
import { updateOperatingHours } from './hourMeter';
import { loadLimitSets } from './limits';
import { getChunkReads, storeReadings } from './storeReadings';

/** Not served by a callable: the HTTP API validates `batches`. The handler checks the module. */
const ingestReadings = defineCommand({
  type: 'telemetry.ingest',
  roles: ROLES,
  payload: z.object({
    machineId: idSchema,
    /** Prefetch hints, which save a round trip. The handler uses the stored machine's values. */
    orgId: idSchema,
    modelId: idSchema,
    batches: z.custom<SensorBatch[]>(),
  }),
  result: z.object({
    stored: z.int(),
    duplicates: z.int(),
    conflicts: z.int(),
    alarmsRaised: z.int(),
  }),
});

function enforceBatchLimit(
  name: 'sensorHoursPerBatch' | 'rewrittenReadingsPerBatch' | 'alarmsPerBatch',
  count: number,
): void {
  const limit = TELEMETRY_LIMITS[name];
  if (count > limit) {
    throw new Refusal('batchTooLarge', { name, count, limit });
  }
}

/** Skips chunks after the machine's newest reading, which cannot exist. */
async function loadExistingChunks(
  { work }: Desk,
  machineId: string,
  batches: SensorBatch[],
  newestAt: number,
): Promise<void> {
  const getReads = (maxStartAt?: number): Read[] =>
    batches.flatMap(({ sensor, readings }) =>
      getChunkReads({ machineId, sensor }, readings, maxStartAt),
    );
  enforceBatchLimit('sensorHoursPerBatch', getReads().length);
  await Promise.all(getReads(newestAt).map(read => work.get(...read)));
}

/** The sensor's state after `added`, or null if `added` is empty. */
function advanceSensor(
  previous: Sensor | null,
  { sensor: name, unit, updateIntervalMs }: SensorBatch,
  added: Reading[],
): Sensor | null {
  const [oldest, newest] = [added[0], added.at(-1)];
  if (!oldest || !newest) {
    return null;
  }
  if (!previous) {
    return {
      name,
      unit,
      updateIntervalMs,
      firstAt: oldest.at,
      latest: newest,
      activeAlarmIds: { below: null, above: null },
    };
  }
  // Limits have no unit of their own, so values in another unit would be compared wrongly.
  if (previous.unit && unit && previous.unit !== unit) {
    throw new Refusal('unitMismatch', {
      sensor: name,
      expected: previous.unit,
      received: unit,
    });
  }
  return {
    ...previous,
    unit: previous.unit ?? unit,
    updateIntervalMs: updateIntervalMs ?? previous.updateIntervalMs,
    firstAt: Math.min(previous.firstAt, oldest.at),
    latest: newest.at > previous.latest.at ? newest : previous.latest,
  };
}

/** Returns each updated sensor with its active alarms, and the number of new alarms. */
async function applyLimits(
  desk: Desk,
  machine: Machine,
  updates: SensorUpdate[],
): Promise<{ sensors: Sensor[]; alarmsRaised: number }> {
  const results = await Promise.all(
    updates.map(async update => {
      const byDirection = await Promise.all(
        DIRECTIONS.map(direction => detectAlarms(desk, update, direction)),
      );
      return { update, detections: byDirection.flat() };
    }),
  );
  const alarmsRaised = results
    .flatMap(({ detections }) => detections)
    .filter(
      ({ existing, rule }) => !existing[0] && rule.threshold !== null,
    ).length;
  enforceBatchLimit('alarmsPerBatch', alarmsRaised);

  // A limit is the manufacturer's rule, so it has staff rights even under a customer's key.
  const caller = { ...desk.caller, role: 'system', customerId: null } as const;
  const writer = new AlarmWriter({ ...desk, caller }, machine);
  const sensors: Sensor[] = [];
  for (const { update, detections } of results) {
    const activeAlarmIds: Sensor['activeAlarmIds'] = {
      below: null,
      above: null,
    };
    for (const detection of detections) {
      const alarmId = await writer.writeEpisode(update, detection);
      if (detection.episode.recoveredAt === null) {
        activeAlarmIds[detection.rule.direction] = alarmId;
      }
    }
    sensors.push({ ...update.sensor, activeAlarmIds });
  }
  return { sensors, alarmsRaised };
}

function saveTelemetry(
  desk: Desk,
  { id, orgId, transferredAt = 0 }: Machine,
  before: MachineTelemetry | null,
  updated: Sensor[],
  addedCount: number,
): void {
  const sensors = uniqBy(
    [...updated, ...(before?.sensors ?? [])],
    ({ name }) => name,
  );
  const limit = TELEMETRY_LIMITS.sensorsPerMachine;
  if (sensors.length > limit) {
    throw new Refusal('tooManySensors', { limit });
  }
  desk.work.put(machineTelemetry, {
    id,
    orgId,
    sensors: sortBy(sensors, ['name']),
    readingCount: (before?.readingCount ?? 0) + addedCount,
    newestAt: Math.max(
      before?.newestAt ?? 0,
      transferredAt,
      ...sensors.map(({ latest }) => latest.at),
    ),
  });
}

/** The event also makes deleting the machine archive it, which keeps its readings reachable. */
function logFirstReadings(desk: Desk, machine: Machine): void {
  newLog(desk, machine.id).append({
    kind: 'machine.connected',
    refId: machine.id,
    customerId: machine.customerId,
    facts: { serial: machine.serial },
  });
}

export const ingestHandler = handleAtDesk(ingestReadings, {
  reads: ({ machineId, orgId, modelId, batches }) => [
    ...machineReads({ machineId }),
    [machineTelemetry, machineId],
    [organizations, orgId],
    [limitSets, machineId],
    [limitSets, modelId],
    ...batches
      .filter(({ sensor }) => sensor === HOUR_METER)
      .map((): Read => [hourMeters, machineId]),
    // For readings that arrive in order, only each sensor's first chunk can exist.
    ...batches.flatMap(({ sensor, readings }) =>
      getChunkReads({ machineId, sensor }, readings.slice(0, 1)),
    ),
  ],
  async apply(desk, { machineId, batches }) {
    const machine = await loadMachineInService(desk, machineId);
    const [sets] = await Promise.all([
      loadLimitSets(desk, machine),
      requireModule(desk, machine, 'iot'),
    ]);
    const telemetry = desk.work.current(machineTelemetry, machineId);
    const newestAt = telemetry?.newestAt ?? -Infinity;
    await loadExistingChunks(desk, machineId, batches, newestAt);

    const results = batches.map(batch => ({
      batch,
      ...storeReadings(
        desk,
        { machineId, sensor: batch.sensor },
        batch.readings,
      ),
    }));
    enforceBatchLimit(
      'rewrittenReadingsPerBatch',
      sumBy(results, result => result.rewrittenCount),
    );
    const counts = {
      stored: sumBy(results, result => result.added.length),
      duplicates: sumBy(results, result => result.duplicateCount),
      conflicts: sumBy(results, result => result.conflictCount),
    };
    if (counts.stored === 0) {
      return { ...counts, alarmsRaised: 0 };
    }
    if (!telemetry) {
      logFirstReadings(desk, machine);
    }

    const updates = results.flatMap(({ batch, ...result }): SensorUpdate[] => {
      // Late readings of a previous customer are stored for staff, but reach neither panel nor alarms.
      const added = result.added.filter(reading =>
        isSinceTransfer(machine, reading),
      );
      const previous =
        telemetry?.sensors.find(({ name }) => name === batch.sensor) ?? null;
      const sensor = advanceSensor(previous, batch, added);
      const limit = findLimit(sets, batch.sensor);
      return sensor ? [{ machine, previous, sensor, limit, added }] : [];
    });
    const { sensors, alarmsRaised } = await applyLimits(desk, machine, updates);
    saveTelemetry(desk, machine, telemetry, sensors, counts.stored);

    const hourMeter = updates.find(({ sensor }) => sensor.name === HOUR_METER);
    if (hourMeter) {
      await updateOperatingHours(desk, hourMeter);
    }
    return { ...counts, alarmsRaised };
  },
});
