import type { Checkpoint } from './HistoryExport';

export const MAX_CHECKPOINT_COUNT = 20;

/**
 * Adds a head that the device has seen but not verified. It replaces no earlier one, because it may
 * come from a rewritten log. At the limit, the oldest and the newest half are retained.
 */
export function addCheckpoint(
  checkpoints: Checkpoint[],
  { seq, hash }: Checkpoint,
): Checkpoint[] {
  if (checkpoints.some(checkpoint => checkpoint.hash === hash)) {
    return checkpoints;
  }
  const extended = [...checkpoints, { seq, hash }];
  const halfCount = MAX_CHECKPOINT_COUNT / 2;
  return extended.length > MAX_CHECKPOINT_COUNT
    ? [...extended.slice(0, halfCount), ...extended.slice(-halfCount)]
    : extended;
}
