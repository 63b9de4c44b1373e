import { FieldValue } from 'firebase-admin/firestore';
import { defineCollection } from '@models/common/Collection';
import type { Attempt } from './context';
import type { Read } from './handler';

interface RateWindow {
  id: string;
  count: number;
  expireAt: Date;
}

export const rateWindows = defineCollection<RateWindow>('rateWindows', {
  unindexed: ['count'],
  expires: true,
});

export interface RateLimit {
  key: string;
  most: number;
  perMs: number;
  /** Never overshoots, at the price of conflicts between simultaneous calls. */
  exact?: boolean;
}

export const rateWindowOf = ({ key, perMs }: RateLimit, now: number): Read => [
  rateWindows,
  `${key}_${perMs}_${Math.floor(now / perMs)}`,
];

/** Counts one use, unless the limit is used up. */
export async function tryToSpend(
  { work, now }: Attempt,
  limit: RateLimit,
): Promise<boolean> {
  const [, id] = rateWindowOf(limit, now);
  const count = (await work.get(rateWindows, id))?.count ?? 0;
  if (count >= limit.most) {
    return false;
  }
  const expireAt = new Date(now + limit.perMs);
  if (limit.exact) {
    work.put(rateWindows, { id, count: count + 1, expireAt });
  } else {
    work.merge(rateWindows, id, { count: FieldValue.increment(1), expireAt });
  }
  return true;
}

/** Counts one use against every limit, or against none if any is exhausted. */
export async function tryToSpendAll(
  attempt: Attempt,
  limits: RateLimit[],
): Promise<boolean> {
  const hasCapacity = await Promise.all(
    limits.map(async limit => {
      const [, windowId] = rateWindowOf(limit, attempt.now);
      const window = await attempt.work.get(rateWindows, windowId);
      return (window?.count ?? 0) < limit.most;
    }),
  );
  if (hasCapacity.includes(false)) {
    return false;
  }
  await Promise.all(limits.map(limit => tryToSpend(attempt, limit)));
  return true;
}
