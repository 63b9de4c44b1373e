import type { Reading } from './Sensor';

/** Keeps the lowest and highest of the sorted `readings` in each `bucketMs`, so that no spike is lost. */
export function downsampleReadings(
  readings: readonly Reading[],
  bucketMs: number,
): Reading[] {
  const buckets = new Map<number, { min: Reading; max: Reading }>();
  for (const reading of readings) {
    const index = Math.floor(reading.at / bucketMs);
    const { min, max } = buckets.get(index) ?? { min: reading, max: reading };
    buckets.set(index, {
      min: reading.value < min.value ? reading : min,
      max: reading.value >= max.value ? reading : max,
    });
  }
  return [...buckets.values()].flatMap(({ min, max }) =>
    [...new Set([min, max])].sort((a, b) => a.at - b.at),
  );
}

/** Splits the sorted `readings` wherever two neighbours are more than `maxGapMs` apart. */
export function splitAtGaps(
  readings: readonly Reading[],
  maxGapMs: number,
): Reading[][] {
  const segments: Reading[][] = [];
  let previousAt = -Infinity;
  for (const reading of readings) {
    if (reading.at - previousAt > maxGapMs) {
      segments.push([]);
    }
    segments.at(-1)?.push(reading);
    previousAt = reading.at;
  }
  return segments;
}
