import { isStaff } from '@models/accounts/Access';
import { HOUR } from '@models/common/Time';
import type { Machine } from '@models/machines/Machine';
import type { Reading } from '@models/telemetry/Sensor';
import type { Attempt, Context } from '@server/pipeline/context';
import { readPage, readPages } from '@server/pipeline/runQuery';
import {
  chunksOldestFirst,
  decodeChunk,
  getChunkId,
  lastChunk,
  MAX_CHUNK_TIME,
  type Series,
} from './chunks';

/** Both bounds are inclusive. */
export interface TimeRange {
  from: number;
  to: number;
}

const toIdRange = (
  series: Series,
  { from, to }: TimeRange,
): { from: string; to: string } => ({
  from: getChunkId(series, from),
  to: getChunkId(series, to),
});

/** Removes the time of earlier customers from `range`, unless the caller is staff. */
export const limitToVisible = (
  { caller }: Context,
  { transferredAt = 0 }: Machine,
  range: TimeRange,
): TimeRange =>
  isStaff(caller)
    ? range
    : { ...range, from: Math.max(range.from, transferredAt) };

/** The first `maxCount` committed readings in `range`, oldest first. */
export async function readSeries(
  { server, now }: Attempt,
  series: Series,
  range: TimeRange,
  maxCount = Infinity,
): Promise<Reading[]> {
  const query = chunksOldestFirst({}, toIdRange(series, range));
  const readings: Reading[] = [];
  for await (const page of readPages(server.db, query)) {
    for (const chunk of page) {
      readings.push(
        ...decodeChunk(chunk, now).filter(
          ({ at }) => range.from <= at && at <= range.to,
        ),
      );
      if (readings.length >= maxCount) {
        return readings.slice(0, maxCount);
      }
    }
  }
  return readings;
}

/** Extends `range` across gaps in the data to include the nearest chunk on each side. */
export async function extendToAdjacentChunks(
  { server }: Attempt,
  series: Series,
  { from, to }: TimeRange,
): Promise<TimeRange> {
  const before = toIdRange(series, { from: 0, to: from - HOUR });
  const after = toIdRange(series, { from: to + HOUR, to: MAX_CHUNK_TIME });
  const [[previous], [next]] = await Promise.all([
    readPage(server.db, lastChunk({}, before)),
    readPage(server.db, { ...chunksOldestFirst({}, after), pageSize: 1 }),
  ]);
  return {
    from: previous?.startAt ?? from - HOUR,
    to: (next?.startAt ?? to) + HOUR,
  };
}
