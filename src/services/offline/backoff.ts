import { SECOND } from '@models/common/Time';

const LONGEST_WAIT = 30 * SECOND;

/** Doubles from about a second, at random so that devices do not all return at once. */
export const backoffDelay = (failures: number): number =>
  Math.min(SECOND * 2 ** failures, LONGEST_WAIT) * (0.5 + Math.random() / 2);
