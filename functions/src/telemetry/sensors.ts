import { Refusal } from '@models/common/Refusal';
import { type Machine, machines } from '@models/machines/Machine';
import { alarms } from '@models/telemetry/Alarm';
import {
  downsampleReadings,
  splitAtGaps,
} from '@models/telemetry/Downsampling';
import {
  getActiveAlarmIds,
  getStaleTimeout,
  type MachineTelemetry,
  machineTelemetry,
  type Sensor,
} from '@models/telemetry/Sensor';
import { findLimit } from '@models/telemetry/SensorLimit';
import {
  getSensorChart,
  removeSensor,
} from '@models/telemetry/TelemetryOperations';
import { appendModuleEvent } from '@server/history/moduleEvents';
import { machineReads, requireModule } from '@server/machines/loadMachine';
import {
  type Context,
  loadInOrganization,
  loadVisible,
} from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { appendAlarmEvent } from './alarmEvents';
import type { Series } from './chunks';
import { loadLimitSets } from './limits';
import { limitToVisible, readSeries } from './readSeries';

const CHART_BUCKET_COUNT = 200;

async function loadSensor(
  context: Context,
  series: Series,
): Promise<{ machine: Machine; telemetry: MachineTelemetry; sensor: Sensor }> {
  const { machineId } = series;
  const machine = await loadVisible(context, machines, machineId);
  await requireModule(context, machine, 'iot');
  const telemetry = await context.work.get(machineTelemetry, machineId);
  const sensor = telemetry?.sensors.find(({ name }) => name === series.sensor);
  if (!telemetry || !sensor) {
    throw new Refusal('notFound');
  }
  return { machine, telemetry, sensor };
}

async function dismissAlarms(
  context: Context,
  machine: Machine,
  alarmIds: string[],
  kind: 'alarm.dismissed' | 'alarm.transferred',
): Promise<void> {
  const active = await Promise.all(
    alarmIds.map(id => loadInOrganization(context, alarms, id)),
  );
  for (const alarm of active) {
    context.work.put(alarms, {
      ...alarm,
      status: 'dismissed',
      seriesKey: null,
    });
    await appendAlarmEvent(context, machine, alarm, kind);
  }
}

/**
 * For a change of customer: the panel holds the previous customer's latest readings and alarms.
 * Each sensor returns with its next reading. Requires the machine's history head to be loaded.
 */
export async function resetSensorPanel(
  context: Context,
  machine: Machine,
): Promise<void> {
  const telemetry = await context.work.get(machineTelemetry, machine.id);
  if (telemetry) {
    context.work.put(machineTelemetry, { ...telemetry, sensors: [] });
    const alarmIds = telemetry.sensors.flatMap(getActiveAlarmIds);
    await dismissAlarms(context, machine, alarmIds, 'alarm.transferred');
  }
}

export const sensorHandlers = [
  handle(getSensorChart, {
    reads: ({ machineId }) => [
      [machines, machineId],
      [machineTelemetry, machineId],
    ],
    async apply(context, { spanMs, endAt, ...series }) {
      const { machine, sensor } = await loadSensor(context, series);
      const to = Math.min(endAt ?? Infinity, sensor.latest.at);
      const range = { from: to - spanMs, to };
      const [readings, limitSets] = await Promise.all([
        readSeries(context, series, limitToVisible(context, machine, range)),
        loadLimitSets(context, machine),
      ]);
      const limit = findLimit(limitSets, sensor.name);
      const bucketMs = spanMs / CHART_BUCKET_COUNT;
      const maxGapMs = Math.max(getStaleTimeout(sensor), bucketMs);
      return {
        ...range,
        segments: splitAtGaps(readings, maxGapMs).map(segment =>
          downsampleReadings(segment, bucketMs),
        ),
        lower: limit?.lower ?? null,
        upper: limit?.upper ?? null,
      };
    },
  }),

  handle(removeSensor, {
    reads: series => [
      ...machineReads(series),
      [machineTelemetry, series.machineId],
    ],
    async apply(context, series) {
      const { machine, telemetry, sensor } = await loadSensor(context, series);
      context.work.put(machineTelemetry, {
        ...telemetry,
        sensors: telemetry.sensors.filter(other => other !== sensor),
      });
      await appendModuleEvent(context, machine, 'iot', {
        kind: 'machine.sensorRemoved',
        refId: machine.id,
        customerId: machine.customerId,
        facts: { serial: machine.serial, sensor: sensor.name },
      });
      await dismissAlarms(
        context,
        machine,
        getActiveAlarmIds(sensor),
        'alarm.dismissed',
      );
      return null;
    },
  }),
];
