import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE } from '@models/common/Time';
import {
  downsampleReadings,
  splitAtGaps,
} from '@models/telemetry/Downsampling';
import { computeEpisodes, type KnownEpisode } from '@models/telemetry/Episodes';
import {
  getEpisodeTimes,
  LOWER_LIMIT,
  recountEpisodes,
  scatteredSeries,
} from '../../support/episodes';

const BELOW_LIMIT = { direction: 'below', threshold: LOWER_LIMIT } as const;

test('batches in any order give the episodes of a recount', () => {
  fc.assert(
    fc.property(scatteredSeries, ({ recoveryMinutes, readings, batches }) => {
      const rule = { ...BELOW_LIMIT, recoveryMinutes };
      let known: KnownEpisode[] = [];
      for (const [index, added] of batches.entries()) {
        const neighbours = batches.slice(0, index).flat();
        known = computeEpisodes({ rule, known, added, neighbours }).map(
          episode => ({ ...episode, threshold: LOWER_LIMIT }),
        );
      }

      expect(known.map(getEpisodeTimes)).toEqual(
        recountEpisodes(readings, recoveryMinutes),
      );
    }),
    { seed: 8428, numRuns: 1000 },
  );
});

test('a longer recovery time does not reopen a recovered episode', () => {
  const recovered: KnownEpisode = {
    threshold: LOWER_LIMIT,
    triggeredAt: 0,
    triggerValue: 40,
    lastBreach: { at: 0, value: 40 },
    recoveryMinutes: 10,
    recoveredAt: 10 * MINUTE,
  };

  const episodes = computeEpisodes({
    rule: { ...BELOW_LIMIT, recoveryMinutes: 600 },
    known: [recovered],
    added: [{ at: 5 * MINUTE, value: 70 }],
    neighbours: [],
  });

  expect(episodes).toMatchObject([{ recoveredAt: 10 * MINUTE }]);
});

test('a stored reading from before the limit starts no episode', () => {
  const episodes = computeEpisodes({
    rule: { ...BELOW_LIMIT, recoveryMinutes: 60 },
    known: [],
    added: [{ at: MINUTE, value: 70 }],
    neighbours: [{ at: 0, value: 10 }],
  });

  expect(episodes).toEqual([]);
});

test('downsampling keeps a spike of one reading', () => {
  const readings = Array.from({ length: 10_000 }, (_, at) => ({
    at,
    value: at === 4321 ? 99 : at % 7,
  }));

  const sampled = downsampleReadings(readings, 100);

  expect(sampled).toHaveLength(200);
  expect(sampled).toContainEqual({ at: 4321, value: 99 });
});

test('a series is split only at gaps above the maximum', () => {
  const readings = [0, 10, 21].map(at => ({ at, value: 1 }));

  expect(splitAtGaps(readings, 10).map(({ length }) => length)).toEqual([2, 1]);
});
