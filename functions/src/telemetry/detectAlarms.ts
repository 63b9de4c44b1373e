import { compact, sortBy } from 'es-toolkit';
import pMap from 'p-map';
import { HOUR, MINUTE } from '@models/common/Time';
import type { Machine } from '@models/machines/Machine';
import {
  type Alarm,
  alarms,
  alarmsNewestFirst,
  type Episode,
} from '@models/telemetry/Alarm';
import { splitAtGaps } from '@models/telemetry/Downsampling';
import {
  type AlarmRule,
  computeEpisodes,
  containsTime,
  findAmbiguousReadings,
} from '@models/telemetry/Episodes';
import type { Direction, Reading, Sensor } from '@models/telemetry/Sensor';
import { getThreshold, type SensorLimit } from '@models/telemetry/SensorLimit';
import type { Context } from '@server/pipeline/context';
import type { Series } from './chunks';
import { extendToAdjacentChunks, readSeries } from './readSeries';

/** What one batch adds to one sensor. */
export interface SensorUpdate {
  machine: Machine;
  /** Null for a sensor that is not on the panel yet. */
  previous: Sensor | null;
  sensor: Sensor;
  limit: SensorLimit | null;
  /** Oldest first, and never empty. */
  added: Reading[];
}

/** An episode and the stored alarms that lie in it, in the order they were raised. */
export interface Detection {
  seriesKey: string;
  rule: AlarmRule;
  episode: Episode;
  existing: Alarm[];
}

/** Late readings at most this far apart share one range query. */
const MAX_WINDOW_GAP = 12 * HOUR;

export const isSinceTransfer = (
  { transferredAt }: Machine,
  { at }: Reading,
): boolean => transferredAt === undefined || at >= transferredAt;

/** Changes with each transfer, so that readings never alter a previous customer's alarms. */
const getSeriesKey = (
  { id, transferredAt }: Machine,
  sensor: Sensor,
  direction: Direction,
): string => compact([id, sensor.name, direction, transferredAt]).join('~');

/** The alarms that began after `since`, and at least the last one before it. */
async function loadAlarmsSince(
  context: Context,
  seriesKey: string,
  since: number,
  to?: number,
): Promise<Alarm[]> {
  const query = alarmsNewestFirst({ seriesKey }, { to });
  const page = await context.work.query(query);
  const oldestAt = page[query.pageSize - 1]?.triggeredAt;
  if (oldestAt === undefined || oldestAt < since) {
    return page;
  }
  const older = await loadAlarmsSince(context, seriesKey, since, oldestAt - 1);
  return [...page, ...older];
}

async function loadActiveAlarm(
  { work }: Context,
  alarmId: string | null,
): Promise<Alarm[]> {
  const alarm = alarmId && (await work.get(alarms, alarmId));
  return alarm ? [alarm] : [];
}

/**
 * For each of `readings`, the stored readings back to `recoveryMs` before its predecessor, which
 * include the previous breach, and on to the first one `recoveryMs` after it, which may recover it.
 */
async function loadNeighbours(
  context: Context,
  series: Series,
  readings: Reading[],
  recoveryMs: number,
): Promise<Reading[]> {
  const readWindow = async (cluster: Reading[]): Promise<Reading[]> => {
    const times = cluster.map(({ at }) => at);
    const { from, to } = await extendToAdjacentChunks(context, series, {
      from: Math.min(...times),
      to: Math.max(...times) + recoveryMs,
    });
    return readSeries(context, series, { from: from - recoveryMs, to });
  };
  const clusters = splitAtGaps(readings, 2 * recoveryMs + MAX_WINDOW_GAP);
  return (await pMap(clusters, readWindow, { concurrency: 8 })).flat();
}

/** Reads only. Readings that arrive in order need no query, only the active alarm. */
export async function detectAlarms(
  context: Context,
  { machine, previous, sensor, limit, added }: SensorUpdate,
  direction: Direction,
): Promise<Detection[]> {
  const rule: AlarmRule = {
    direction,
    threshold: limit && getThreshold(limit, direction),
    recoveryMinutes: limit?.recoveryMinutes ?? 0,
  };
  const activeAlarmId = sensor.activeAlarmIds[direction];
  if (rule.threshold === null && !activeAlarmId) {
    return [];
  }
  const series = { machineId: machine.id, sensor: sensor.name };
  const seriesKey = getSeriesKey(machine, sensor, direction);

  // A sensor that was removed from the panel may still have stored readings and alarms.
  const latestAt = previous?.latest.at ?? Infinity;
  const lateReadings = added.filter(({ at }) => at <= latestAt);
  const known = lateReadings[0]
    ? await loadAlarmsSince(context, seriesKey, lateReadings[0].at)
    : await loadActiveAlarm(context, activeAlarmId);
  const recoveryMinutes = [rule, ...known].map(each => each.recoveryMinutes);
  const stored = await loadNeighbours(
    context,
    series,
    findAmbiguousReadings(lateReadings, known, rule),
    Math.max(...recoveryMinutes) * MINUTE,
  );
  const neighbours = stored.filter(reading =>
    isSinceTransfer(machine, reading),
  );

  const inRaisedOrder = sortBy(known, ['createdAt', 'triggeredAt']);
  return computeEpisodes({ rule, known, added, neighbours }).map(episode => ({
    seriesKey,
    rule,
    episode,
    existing: inRaisedOrder.filter(({ triggeredAt }) =>
      containsTime(episode, triggeredAt),
    ),
  }));
}
