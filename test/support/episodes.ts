import { groupBy } from 'es-toolkit';
import fc from 'fast-check';
import { MINUTE } from '@models/common/Time';
import type { Episode } from '@models/telemetry/Alarm';
import type { Reading } from '@models/telemetry/Sensor';

export const LOWER_LIMIT = 50;

export const getEpisodeTimes = (episode: Episode) => ({
  triggeredAt: episode.triggeredAt,
  lastBreachAt: episode.lastBreach.at,
  recoveredAt: episode.recoveredAt,
});

/** The reference: episodes below LOWER_LIMIT by their definition, from the whole sorted series. */
export function recountEpisodes(
  readings: readonly Reading[],
  recoveryMinutes: number,
) {
  const breaches = readings.filter(({ value }) => value < LOWER_LIMIT);
  const recoveries = breaches.map(
    (breach, index) =>
      readings.find(
        ({ at }) =>
          at > breach.at &&
          at >= breach.at + recoveryMinutes * MINUTE &&
          at < (breaches[index + 1]?.at ?? Infinity),
      )?.at ?? null,
  );
  const starts = breaches.filter(
    (_, index) => index === 0 || recoveries[index - 1] !== null,
  );
  return breaches
    .map(({ at }, index) => ({
      lastBreachAt: at,
      recoveredAt: recoveries[index],
    }))
    .filter(
      ({ recoveredAt }, index) =>
        recoveredAt !== null || index === breaches.length - 1,
    )
    .map((end, index) => ({ triggeredAt: starts[index]?.at, ...end }));
}

/** A series with uneven gaps, and its readings dealt at random into batches. */
export const scatteredSeries = fc
  .record({
    recoveryMinutes: fc.constantFrom(0, 20, 60, 150),
    steps: fc.array(
      fc.record({
        gapMinutes: fc.constantFrom(5, 10, 20, 40, 60, 130, 3000),
        value: fc.constantFrom(10, 49, 50, 80),
        batchIndex: fc.nat(4),
      }),
      { minLength: 8, maxLength: 30, size: 'max' },
    ),
  })
  .map(({ recoveryMinutes, steps }) => {
    let at = Date.UTC(2025, 0, 1);
    const readings = steps.map(({ gapMinutes, value, batchIndex }) => {
      at += gapMinutes * MINUTE;
      return { at, value, batchIndex };
    });
    const batches = Object.values(groupBy(readings, each => each.batchIndex));
    return { recoveryMinutes, readings, batches };
  });
