import { MINUTE } from '@models/common/Time';
import type {
  DeadlineExplanation,
  StretchKind,
} from '@models/sla/DeadlineExplanation';

export const STRETCH_KINDS = ['counted', 'closed', 'paused'] as const;

const minutesIn = (ms: number): number => Math.floor(ms / MINUTE);

/**
 * The totals in minutes that add up to the difference of the two times as a clock shows them.
 * Spare minutes go to the largest remainders, so a whole number, such as a target, stays as it is.
 */
export function wholeMinutes({
  from,
  to,
  totals,
}: Pick<DeadlineExplanation, 'from' | 'to' | 'totals'>): Record<
  StretchKind | 'total',
  number
> {
  const minutes = {
    counted: minutesIn(totals.counted),
    closed: minutesIn(totals.closed),
    paused: minutesIn(totals.paused),
    total: minutesIn(to) - minutesIn(from),
  };
  const spare =
    minutes.total - minutes.counted - minutes.closed - minutes.paused;
  const byRemainder = [...STRETCH_KINDS].sort(
    (a, b) => (totals[b] % MINUTE) - (totals[a] % MINUTE),
  );
  for (const kind of byRemainder.slice(0, spare)) {
    minutes[kind] += 1;
  }
  return minutes;
}
