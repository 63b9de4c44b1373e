import { MINUTE } from '@models/common/Time';
import type { Alarm, Episode } from './Alarm';
import type { Direction, Reading } from './Sensor';
import { isBreach } from './SensorLimit';

/** One side of a limit. With no threshold nothing breaches it, so an active alarm recovers. */
export interface AlarmRule {
  direction: Direction;
  threshold: number | null;
  recoveryMinutes: number;
}

export type KnownEpisode = Episode & Pick<Alarm, 'threshold'>;

type Sample =
  | { at: number; isBreach: false }
  | (Reading & { isBreach: true; recoveryMinutes: number });

const toBreachSample = (reading: Reading, recoveryMinutes: number): Sample => ({
  ...reading,
  isBreach: true,
  recoveryMinutes,
});

const toNormalSample = (at: number): Sample => ({ at, isBreach: false });

/** Whether `at` lies between the episode's first and last breach, inclusive. */
export const containsTime = (episode: Episode, at: number): boolean =>
  episode.triggeredAt <= at && at <= episode.lastBreach.at;

/** The samples that reproduce an episode without its other readings. */
function getBoundarySamples(episode: Episode): Sample[] {
  const { triggeredAt, triggerValue, recoveryMinutes, recoveredAt } = episode;
  return [
    toBreachSample({ at: triggeredAt, value: triggerValue }, recoveryMinutes),
    toBreachSample(episode.lastBreach, recoveryMinutes),
    ...(recoveredAt === null ? [] : [toNormalSample(recoveredAt)]),
  ];
}

/** A stored reading keeps its first classification: it neither starts nor splits an episode now. */
function classifyStoredReading(
  reading: Reading,
  known: readonly KnownEpisode[],
  rule: AlarmRule,
): Sample[] {
  const episode = known.find(candidate => containsTime(candidate, reading.at));
  if (!episode) {
    return [toNormalSample(reading.at)];
  }
  const wasBreach = [episode.threshold, rule.threshold].some(threshold =>
    isBreach(reading.value, rule.direction, threshold),
  );
  return wasBreach ? [toBreachSample(reading, episode.recoveryMinutes)] : [];
}

function groupSamples(samples: Sample[]): Episode[] {
  const episodes: Episode[] = [];
  let active: Episode | null = null;
  for (const sample of samples.sort((a, b) => a.at - b.at)) {
    if (sample.isBreach) {
      const { at, value, recoveryMinutes } = sample;
      if (active) {
        active.lastBreach = { at, value };
        active.recoveryMinutes = recoveryMinutes;
      } else {
        active = {
          triggeredAt: at,
          triggerValue: value,
          lastBreach: { at, value },
          recoveryMinutes,
          recoveredAt: null,
        };
        episodes.push(active);
      }
    } else if (
      active &&
      sample.at >= active.lastBreach.at + active.recoveryMinutes * MINUTE
    ) {
      active.recoveredAt = sample.at;
      active = null;
    }
  }
  return episodes;
}

/**
 * The late readings whose effect depends on the stored readings around them: a breach outside
 * every known episode, and a reading within the limit inside one.
 */
export function findAmbiguousReadings(
  lateReadings: readonly Reading[],
  known: readonly KnownEpisode[],
  { direction, threshold }: AlarmRule,
): Reading[] {
  return lateReadings.filter(
    ({ at, value }) =>
      isBreach(value, direction, threshold) !==
      known.some(episode => containsTime(episode, at)),
  );
}

interface EpisodeInput {
  rule: AlarmRule;
  /** Every stored episode from the last one that began before the first added reading. */
  known: readonly KnownEpisode[];
  added: readonly Reading[];
  /** The stored readings around each ambiguous reading. */
  neighbours: readonly Reading[];
}

/** The episodes, oldest first, that `known` becomes once `added` is taken into account. */
export function computeEpisodes({
  rule,
  known,
  added,
  neighbours,
}: EpisodeInput): Episode[] {
  return groupSamples([
    ...known.flatMap(getBoundarySamples),
    ...neighbours.flatMap(reading =>
      classifyStoredReading(reading, known, rule),
    ),
    ...added.map(reading =>
      isBreach(reading.value, rule.direction, rule.threshold)
        ? toBreachSample(reading, rule.recoveryMinutes)
        : toNormalSample(reading.at),
    ),
  ]);
}
