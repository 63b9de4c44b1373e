import { z } from 'zod';
import { DAY, MINUTE, SECOND } from '@models/common/Time';
import { type Reading, TELEMETRY_LIMITS } from './Sensor';

// RFC 8428, sections 4.4, 4.5.1 and 4.5.3.
const SENML_VERSION = 10;
const NAME_PATTERN = /^[A-Za-z0-9][\w:./-]*$/;
const MIN_ABSOLUTE_TIME = 2 ** 28;

const nameSchema = z.string().max(255);
const unitSchema = z.string().min(1).max(20);

const recordSchema = z
  .looseObject({
    bn: nameSchema.describe('Base name, put before `n`.'),
    bt: z.number().describe('Base time in seconds, added to `t`.'),
    bu: unitSchema.describe('Base unit, used where `u` is absent.'),
    bv: z.number().describe('Base value, added to `v`.'),
    bs: z.number().describe('Base sum. Not stored.'),
    bver: z.int().min(1).max(SENML_VERSION),
    n: nameSchema.describe('The sensor is `bn` + `n` after its last colon.'),
    u: unitSchema,
    v: z.number(),
    vb: z.boolean().describe('Stored as 1 or 0.'),
    vs: z.string().describe('Not stored.'),
    vd: z.string().describe('Not stored.'),
    s: z.number().describe('Not stored.'),
    t: z
      .number()
      .describe('Seconds. Below 2^28, `bt` + `t` is relative to now.'),
    ut: z
      .number()
      .positive()
      .max((365 * DAY) / SECOND)
      .describe('The most seconds until the next reading.'),
  })
  .partial()
  .meta({ id: 'SenmlRecord' });
export type SenmlRecord = z.output<typeof recordSchema>;

export const senmlPackSchema = z
  .array(recordSchema)
  .min(1)
  .max(TELEMETRY_LIMITS.recordsPerBatch);

/** One sensor's part of a pack, in the pack's order. */
export interface SensorBatch {
  sensor: string;
  unit: string | null;
  updateIntervalMs: number | null;
  readings: Reading[];
}

export interface ResolvedPack {
  batches: SensorBatch[];
  /** Records that hold only a string, data or a sum. */
  ignoredCount: number;
}

export class SenmlError extends Error {
  constructor(readonly recordIndex: number, message: string) {
    super(message);
  }
}

interface ResolvedRecord {
  fullName: string;
  sensor: string;
  unit: string | null;
  at: number;
  /** Null where the record has no numeric or boolean value. */
  value: number | null;
}

type BaseFields = Pick<SenmlRecord, 'bn' | 'bt' | 'bu' | 'bv'>;

const countValues = ({ v, vb, vs, vd }: SenmlRecord): number =>
  [v, vb, vs, vd].filter(value => value !== undefined).length;

const hasMeasurement = (record: SenmlRecord): boolean =>
  countValues(record) > 0 || record.s !== undefined;

function findFieldError(record: SenmlRecord): string | null {
  const extension = Object.keys(record).find(label => label.endsWith('_'));
  if (extension) {
    return `The mandatory extension field "${extension}" is not supported.`;
  }
  if (countValues(record) > 1) {
    return 'Expected only one of v, vb, vs and vd.';
  }
  const hasRegularField = record.n !== undefined || record.t !== undefined;
  return hasRegularField && !hasMeasurement(record)
    ? 'Expected one of v, vb, vs, vd and s.'
    : null;
}

function resolveRecord(
  { n = '', t = 0, u, v, vb }: SenmlRecord,
  { bn = '', bt = 0, bu, bv = 0 }: BaseFields,
  now: number,
): ResolvedRecord {
  const fullName = bn + n;
  const seconds = bt + t;
  const origin = seconds < MIN_ABSOLUTE_TIME ? now : 0;
  const booleanValue = vb === undefined ? null : Number(vb);
  return {
    fullName,
    // Dropping the device prefix gives every machine of a model the same sensor names.
    sensor: fullName.slice(fullName.lastIndexOf(':') + 1),
    unit: u ?? bu ?? null,
    at: origin + Math.round(seconds * SECOND),
    value: v === undefined ? booleanValue : bv + v,
  };
}

function findReadingError(
  { fullName, sensor, unit, at, value }: ResolvedRecord,
  earlier: Pick<ResolvedRecord, 'fullName' | 'unit'> | undefined,
  now: number,
): string | null {
  const { sensorNameLength, clockSkewMs } = TELEMETRY_LIMITS;
  if (!NAME_PATTERN.test(fullName)) {
    return `The name "${fullName}" must start with a letter or digit and hold only letters, digits and - : . / _`;
  }
  if (sensor.length === 0 || sensor.length > sensorNameLength) {
    return `The name "${fullName}" must have 1 to ${sensorNameLength} characters after its last colon.`;
  }
  if (earlier && earlier.fullName !== fullName) {
    return `The names "${earlier.fullName}" and "${fullName}" both resolve to the sensor "${sensor}".`;
  }
  if (earlier?.unit && unit && earlier.unit !== unit) {
    return `The sensor "${sensor}" has two units in this pack: "${earlier.unit}" and "${unit}".`;
  }
  if (at < 0 || at > now + clockSkewMs) {
    return `bt + t must be in seconds, after 1970 and at most ${
      clockSkewMs / MINUTE
    } minutes ahead of the server's clock.`;
  }
  return Number.isFinite(value) ? null : 'bv + v is not a finite number.';
}

/** Applies base fields and relative times, and groups the readings by sensor. Throws `SenmlError`. */
export function resolvePack(
  pack: readonly SenmlRecord[],
  now: number,
): ResolvedPack {
  const batches = new Map<string, SensorBatch & { fullName: string }>();
  let base: BaseFields = {};
  let ignoredCount = 0;

  for (const [index, record] of pack.entries()) {
    const fieldError = findFieldError(record);
    if (fieldError) {
      throw new SenmlError(index, fieldError);
    }
    const { bn = base.bn, bt = base.bt, bu = base.bu, bv = base.bv } = record;
    base = { bn, bt, bu, bv };

    const resolved = resolveRecord(record, base, now);
    const { fullName, sensor, unit, at, value } = resolved;
    if (value === null) {
      ignoredCount += hasMeasurement(record) ? 1 : 0;
      continue;
    }
    const readingError = findReadingError(resolved, batches.get(sensor), now);
    if (readingError) {
      throw new SenmlError(index, readingError);
    }
    const batch = batches.get(sensor) ?? {
      fullName,
      sensor,
      unit,
      updateIntervalMs: null,
      readings: [],
    };
    batch.unit ??= unit;
    if (record.ut !== undefined) {
      batch.updateIntervalMs = Math.ceil(record.ut * SECOND);
    }
    batch.readings.push({ at, value });
    batches.set(sensor, batch);
  }
  return { batches: [...batches.values()], ignoredCount };
}
