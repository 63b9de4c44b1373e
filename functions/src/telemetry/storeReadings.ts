import { groupBy, sortBy } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { Refusal } from '@models/common/Refusal';
import { DAY } from '@models/common/Time';
import { type Reading, TELEMETRY_LIMITS } from '@models/telemetry/Sensor';
import type { Context } from '@server/pipeline/context';
import type { Read } from '@server/pipeline/handler';
import {
  decodeChunk,
  encodeReadings,
  getChunkId,
  getChunkStart,
  readingChunks,
  type Series,
} from './chunks';

export interface StoreResult {
  /** Oldest first. */
  added: Reading[];
  /** Readings whose time is already stored with the same value. */
  duplicateCount: number;
  /** Readings whose time is already stored with another value, which stays. */
  conflictCount: number;
  /** All readings of the chunks that were written. */
  rewrittenCount: number;
}

/** The chunks of `readings` that start no later than `maxStartAt`, in the order of `readings`. */
export function getChunkReads(
  series: Series,
  readings: readonly Reading[],
  maxStartAt = Infinity,
): Read[] {
  const starts = new Set(readings.map(({ at }) => getChunkStart(at)));
  return [...starts]
    .filter(startAt => startAt <= maxStartAt)
    .map(startAt => [readingChunks, getChunkId(series, startAt)]);
}

function putChunk(
  { work, caller, now }: Context,
  series: Series,
  startAt: number,
  readings: Reading[],
): void {
  const { readingsPerSensorHour, retentionDays } = TELEMETRY_LIMITS;
  if (readings.length > readingsPerSensorHour) {
    throw new Refusal('tooManyReadings', {
      sensor: series.sensor,
      limit: readingsPerSensorHour,
    });
  }
  work.put(readingChunks, {
    id: getChunkId(series, startAt),
    orgId: caller.orgId,
    startAt,
    bytes: encodeReadings(sortBy(readings, ['at']), startAt),
    expireAt: Timestamp.fromMillis(now + retentionDays * DAY),
  });
}

/** Adds the new ones of `readings` to their chunks. Every chunk that exists must have been loaded. */
export function storeReadings(
  context: Context,
  series: Series,
  readings: readonly Reading[],
): StoreResult {
  const result: StoreResult = {
    added: [],
    duplicateCount: 0,
    conflictCount: 0,
    rewrittenCount: 0,
  };
  const byChunk = groupBy(readings, ({ at }) => getChunkStart(at));
  for (const [start, incoming] of Object.entries(byChunk)) {
    const startAt = Number(start);
    const stored = decodeChunk(
      context.work.current(readingChunks, getChunkId(series, startAt)),
      context.now,
    );
    const byTime = new Map(stored.map(reading => [reading.at, reading]));
    for (const reading of incoming) {
      const existing = byTime.get(reading.at);
      if (!existing) {
        byTime.set(reading.at, reading);
        result.added.push(reading);
      } else if (existing.value === reading.value) {
        result.duplicateCount += 1;
      } else {
        result.conflictCount += 1;
      }
    }
    if (byTime.size > stored.length) {
      putChunk(context, series, startAt, [...byTime.values()]);
      result.rewrittenCount += byTime.size;
    }
  }
  return { ...result, added: sortBy(result.added, ['at']) };
}
