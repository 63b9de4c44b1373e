import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '@models/common/Time';
import { STRETCH_KINDS, wholeMinutes } from '@models/plans/WholeMinutes';

const length = fc.oneof(
  fc.nat(9 * DAY),
  fc.nat(9000).map(minutes => minutes * MINUTE),
);

test("a legend's figures add up to the time between the two readings, each off by under a minute", () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.record({ counted: length, closed: length, paused: length }),
      (from, totals) => {
        const to = from + totals.counted + totals.closed + totals.paused;
        const shown = wholeMinutes({ from, to, totals });

        expect(shown.counted + shown.closed + shown.paused).toBe(shown.total);
        expect(shown.total * MINUTE).toBe(
          new Date(to).setUTCSeconds(0, 0) - new Date(from).setUTCSeconds(0, 0),
        );
        for (const kind of STRETCH_KINDS) {
          expect(Math.abs(shown[kind] * MINUTE - totals[kind])).toBeLessThan(
            MINUTE,
          );
        }
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
