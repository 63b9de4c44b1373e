import { clamp } from 'es-toolkit';
import type { Timestamp } from 'firebase-admin/firestore';
import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import { HOUR } from '@models/common/Time';
import type { Reading } from '@models/telemetry/Sensor';

/** Identifies the readings of one sensor of one machine. */
export interface Series {
  machineId: string;
  sensor: string;
}

/** One clock hour of one series. Ids sort by series and then by time, so ranges need no composite index. */
export interface ReadingChunk {
  id: string;
  orgId: string;
  startAt: number;
  /** Sorted by time: a uint32 offset from `startAt` in ms and a float64 value, little-endian. */
  bytes: Buffer;
  expireAt: Timestamp;
}

export const readingChunks = defineCollection<ReadingChunk>('readingChunks', {
  unindexed: ['startAt', 'bytes'],
  expires: true,
});

export const chunksOldestFirst = defineQuery(readingChunks, {
  where: [],
  orderBy: 'id',
  pageSize: 200,
});

export const lastChunk = defineQuery(readingChunks, {
  where: [],
  orderBy: 'id',
  direction: 'desc',
  pageSize: 1,
});

const OFFSET_BYTES = 4;
const READING_BYTES = OFFSET_BYTES + 8;
const HOUR_DIGITS = 7;

/** The start of the last hour that a chunk id can express. */
export const MAX_CHUNK_TIME = (10 ** HOUR_DIGITS - 1) * HOUR;

export const getChunkStart = (at: number): number =>
  Math.floor(at / HOUR) * HOUR;

export function getChunkId({ machineId, sensor }: Series, at: number): string {
  const clamped = clamp(at, 0, MAX_CHUNK_TIME);
  const hour = String(Math.floor(clamped / HOUR)).padStart(HOUR_DIGITS, '0');
  return `${machineId}~${encodeURIComponent(sensor)}~${hour}`;
}

export function getChunkSeries({ id }: ReadingChunk): Series {
  // A sensor's name may hold `~`, which encodeURIComponent does not escape.
  const [machineId = '', ...rest] = id.split('~');
  return { machineId, sensor: decodeURIComponent(rest.slice(0, -1).join('~')) };
}

export function encodeReadings(
  readings: readonly Reading[],
  startAt: number,
): Buffer {
  const bytes = Buffer.alloc(readings.length * READING_BYTES);
  readings.forEach(({ at, value }, index) => {
    bytes.writeUInt32LE(at - startAt, index * READING_BYTES);
    bytes.writeDoubleLE(value, index * READING_BYTES + OFFSET_BYTES);
  });
  return bytes;
}

/** An expired chunk is empty: Firestore's TTL policy may delete it a day late. */
export function decodeChunk(
  chunk: ReadingChunk | null,
  now: number,
): Reading[] {
  if (!chunk || chunk.expireAt.toMillis() <= now) {
    return [];
  }
  const { bytes, startAt } = chunk;
  return Array.from({ length: bytes.length / READING_BYTES }, (_, index) => ({
    at: startAt + bytes.readUInt32LE(index * READING_BYTES),
    value: bytes.readDoubleLE(index * READING_BYTES + OFFSET_BYTES),
  }));
}
