import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { addCheckpoint } from '@models/history/Checkpoints';

test('a head that was seen before is not added again', () => {
  const checkpoints = [{ seq: 1, hash: 'a' }];
  expect(addCheckpoint(checkpoints, { seq: 1, hash: 'a' })).toBe(checkpoints);
});

test('a rewritten head does not replace the one seen at the same seq', () => {
  const original = { seq: 1, hash: 'a' };
  expect(addCheckpoint([original], { seq: 1, hash: 'b' })).toContainEqual(
    original,
  );
});

test('the oldest and the newest checkpoints are retained at the limit', () => {
  const checkpoints = range(1, 101)
    .map(seq => ({ seq, hash: String(seq) }))
    .reduce(addCheckpoint, []);
  expect(checkpoints.map(({ seq }) => seq)).toEqual([
    ...range(1, 11),
    ...range(91, 101),
  ]);
});
