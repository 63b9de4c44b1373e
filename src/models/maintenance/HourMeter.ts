import { defineCollection } from '@models/common/Collection';
import { DAY, HOUR } from '@models/common/Time';

export const MAX_OPERATING_HOURS = 1_000_000;

const MAX_SAMPLES = 120;
const RATE_WINDOW_MS = 30 * DAY;
/** Under a day, so that readings taken on consecutive days give a rate. */
const MIN_RATE_SPAN_MS = 20 * HOUR;
const MAX_HOURS_PER_DAY = 24;

export interface HourSample {
  at: number;
  /** The meter's reading plus the hours counted by earlier meters. */
  totalHours: number;
}

/** A machine's recent operating hours. Its id is the machine's. */
export interface HourMeter {
  id: string;
  orgId: string;
  /** `totalHours` minus the reading of the meter that is fitted now. */
  offset: number;
  /** The last sample of each UTC day, oldest first. `totalHours` never decreases. */
  samples: HourSample[];
  previousMeter: { replacedAt: number; reading: number; offset: number } | null;
  /** The latest reading that came from a sensor. */
  sensorHours: number | null;
}

export interface MeterReading {
  at: number;
  hours: number;
}

export const hourMeters = defineCollection<HourMeter>('hourMeters', {
  unindexed: ['samples'],
});

export const createHourMeter = (id: string, orgId: string): HourMeter => ({
  id,
  orgId,
  offset: 0,
  samples: [],
  previousMeter: null,
  sensorHours: null,
});

export function getLatestReading({
  samples,
  offset,
}: HourMeter): MeterReading | null {
  const latest = samples.at(-1);
  return latest ? { at: latest.at, hours: latest.totalHours - offset } : null;
}

/** The offset of the meter that was fitted at the instant `at`. */
export const getOffsetAt = (
  { offset, previousMeter }: HourMeter,
  at: number,
): number =>
  previousMeter && at < previousMeter.replacedAt
    ? previousMeter.offset
    : offset;

export const getDayIndex = ({ at }: { at: number }): number =>
  Math.floor(at / DAY);

/** Drops earlier samples that are higher, because `reading` corrects them. */
function appendReading(meter: HourMeter, reading: MeterReading): HourMeter {
  const totalHours = reading.hours + meter.offset;
  const earlier = meter.samples.filter(
    sample =>
      getDayIndex(sample) < getDayIndex(reading) &&
      sample.totalHours <= totalHours,
  );
  const samples = [...earlier, { at: reading.at, totalHours }];
  return { ...meter, samples: samples.slice(-MAX_SAMPLES) };
}

/** For a reading older than the latest. Returns null if it contradicts its neighbours. */
function insertLateReading(
  meter: HourMeter,
  { at, hours }: MeterReading,
): HourMeter | null {
  const inserted = { at, totalHours: hours + getOffsetAt(meter, at) };
  const before = meter.samples.filter(sample => sample.at <= at);
  const after = meter.samples.filter(sample => sample.at > at);
  if (
    before.some(({ totalHours }) => totalHours > inserted.totalHours) ||
    after.some(({ totalHours }) => totalHours < inserted.totalHours)
  ) {
    return null;
  }
  return meter.samples.map(getDayIndex).includes(getDayIndex(inserted))
    ? meter
    : {
        ...meter,
        samples: [...before, inserted, ...after].slice(-MAX_SAMPLES),
      };
}

/** Rounded up, because readings are whole hours. */
const getElapsedHours = (from: MeterReading, to: MeterReading): number =>
  Math.ceil((to.at - from.at) / HOUR);

/** A new meter starts at zero. One that shows more hours than have elapsed was not new, so it adds none. */
function replaceMeter(
  meter: HourMeter,
  latest: MeterReading,
  reading: MeterReading,
): HourMeter {
  const initialHours =
    reading.hours <= getElapsedHours(latest, reading) ? 0 : reading.hours;
  const { offset } = meter;
  const replaced = {
    ...meter,
    offset: offset + latest.hours - initialHours,
    previousMeter: { replacedAt: reading.at, reading: latest.hours, offset },
  };
  return appendReading(replaced, reading);
}

/** A drop in the sensor's readings means a replaced meter. A late reading that contradicts the series is ignored. */
export function addSensorReading(
  stored: HourMeter,
  reading: MeterReading,
): HourMeter {
  const latest = getLatestReading(stored);
  if (latest && reading.at < latest.at) {
    return insertLateReading(stored, reading) ?? stored;
  }
  const meter = { ...stored, sensorHours: reading.hours };
  if (!latest) {
    return appendReading(meter, reading);
  }
  if (reading.hours < Math.min(latest.hours, stored.sensorHours ?? Infinity)) {
    return replaceMeter(meter, latest, reading);
  }
  // A controller that reports 0 while it restarts then returns to its previous count.
  const { previousMeter } = meter;
  const hasRecovered =
    previousMeter &&
    reading.hours >= previousMeter.reading &&
    reading.hours - latest.hours > getElapsedHours(latest, reading);
  return appendReading(
    hasRecovered
      ? { ...meter, offset: previousMeter.offset, previousMeter: null }
      : meter,
    reading,
  );
}

/**
 * A lower reading is a correction unless `meterReplaced` is set.
 * Returns null for a late reading that contradicts the series.
 */
export function addTypedReading(
  meter: HourMeter,
  reading: MeterReading,
  meterReplaced: boolean,
): HourMeter | null {
  const latest = getLatestReading(meter);
  if (latest && reading.at < latest.at) {
    return meterReplaced ? null : insertLateReading(meter, reading);
  }
  return latest && meterReplaced
    ? replaceMeter(meter, latest, reading)
    : appendReading(meter, reading);
}

/** Linear interpolation of `output` at `input === value`, clamped to the first and last sample. */
export function interpolateSamples(
  samples: readonly HourSample[],
  input: keyof HourSample,
  output: keyof HourSample,
  value: number,
): number | null {
  const index = samples.findIndex(sample => sample[input] >= value);
  const [before, after] = [samples[index - 1], samples[index]];
  if (!before || !after) {
    return (after ?? samples.at(-1))?.[output] ?? null;
  }
  const fraction = (value - before[input]) / (after[input] - before[input]);
  return before[output] + fraction * (after[output] - before[output]);
}

/** Returns null while the latest sample is more than a day older than `at`. */
export function estimateTotalHours(
  { samples }: HourMeter,
  at: number,
): number | null {
  const isCovered = samples.some(sample => sample.at >= at - DAY);
  const totalHours = interpolateSamples(samples, 'at', 'totalHours', at);
  return isCovered && totalHours !== null ? Math.round(totalHours) : null;
}

/** The mean over the 30 days before the latest sample. Null if the samples span too little time. */
export function getHoursPerDay({ samples }: HourMeter): number | null {
  const [first, latest] = [samples[0], samples.at(-1)];
  if (!first || !latest || latest.at - first.at < MIN_RATE_SPAN_MS) {
    return null;
  }
  const windowStart = Math.max(first.at, latest.at - RATE_WINDOW_MS);
  const startHours =
    interpolateSamples(samples, 'at', 'totalHours', windowStart) ?? 0;
  const dayCount = (latest.at - windowStart) / DAY;
  return Math.min(
    (latest.totalHours - startHours) / dayCount,
    MAX_HOURS_PER_DAY,
  );
}
