import { z } from 'zod';
import { defineCollection } from '@models/common/Collection';
import { HOUR, MINUTE } from '@models/common/Time';

export const TELEMETRY_LIMITS = {
  recordsPerBatch: 5000,
  /** Distinct pairs of sensor and clock hour; each is one stored document. */
  sensorHoursPerBatch: 2000,
  /** Stored and new readings in the documents that one batch rewrites. */
  rewrittenReadingsPerBatch: 400_000,
  alarmsPerBatch: 250,
  readingsPerSensorHour: 7200,
  sensorsPerMachine: 200,
  sensorNameLength: 80,
  clockSkewMs: 10 * MINUTE,
  /** Counted from arrival, so that old data can be imported. */
  retentionDays: 400,
} as const;

/** The sensor whose latest reading sets `Machine.operatingHours`. */
export const HOUR_METER = 'operatingHours';

export const DIRECTIONS = ['below', 'above'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export interface Reading {
  at: number;
  value: number;
}

export interface Sensor {
  name: string;
  unit: string | null;
  /** The time of the earliest reading. */
  firstAt: number;
  latest: Reading;
  /** SenML's `ut`: the longest time that the sensor promises between readings. */
  updateIntervalMs: number | null;
  activeAlarmIds: Record<Direction, string | null>;
}

/** The latest state of a machine's sensors. Its id is the machine's. */
export interface MachineTelemetry {
  id: string;
  orgId: string;
  /** Sorted by name. */
  sensors: Sensor[];
  /** Rises with every stored batch, so that concurrent batches conflict. */
  readingCount: number;
  /** No stored reading is later than this, including those of removed sensors. */
  newestAt: number;
}

export const machineTelemetry = defineCollection<MachineTelemetry>(
  'machineTelemetry',
  { unindexed: ['sensors', 'readingCount', 'newestAt'] },
);

export const sensorNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(TELEMETRY_LIMITS.sensorNameLength)
  .regex(/^[\w./-]+$/, 'invalidSensorName');

/** The time without a reading after which the sensor counts as stale. */
export const getStaleTimeout = ({ updateIntervalMs }: Sensor): number =>
  updateIntervalMs === null ? HOUR : Math.max(2 * updateIntervalMs, 5 * MINUTE);

export const isStale = (sensor: Sensor, now: number): boolean =>
  now - sensor.latest.at > getStaleTimeout(sensor);

export const getActiveAlarmIds = ({ activeAlarmIds }: Sensor): string[] =>
  Object.values(activeAlarmIds).filter(id => id !== null);

const UNIT_SYMBOLS = new Map([
  ['Cel', '°C'],
  ['m2', 'm²'],
  ['m3', 'm³'],
  ['m/s2', 'm/s²'],
  ['m3/s', 'm³/s'],
  ['Ohm', 'Ω'],
  ['/100', '%'],
]);

export function formatMeasurement(
  value: number,
  unit: string | null,
  language: string,
): string {
  const number = value.toLocaleString(
    language,
    Math.abs(value) < 1
      ? { maximumSignificantDigits: 3 }
      : { maximumFractionDigits: 2 },
  );
  return unit ? `${number} ${UNIT_SYMBOLS.get(unit) ?? unit}` : number;
}
