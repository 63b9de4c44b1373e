import { expect, test } from 'vitest';
import { isGrounded } from '@server/manuals/modelServer/grounding';

const CHUNK =
  'Tighten the M8 bolts to 45 Nm.\nKeep a gap of 1.5 mm from −10 °C on.\nWeight [kg]: 80\nPressure: 4–6 bar';

test.each([
  ['Tighten them well.', true],
  ['Use 45Nm on the M8 bolts.', true],
  ['The gap is 1.5 mm, down to -10 °C.', true],
  ['It weighs 80 kg.', true],
  ['Between 4 bar and 6 bar.', true],
  ['Use 5 Nm.', false],
  ['Use 450 Nm.', false],
  ['Use 45 mm.', false],
  ['Use 8 Nm.', false],
  ['Use M6 bolts.', false],
  ['The gap is 15 mm.', false],
  ['The gap is 1.5 m.', false],
  ['From 10 °C on.', false],
  ['It weighs 80 lbs.', false],
  ['Use ５４ Nm.', false],
])('"%s" is grounded: %s', (text, expected) => {
  expect(isGrounded({ text, quotes: ['45 Nm. Keep'] }, CHUNK)).toBe(expected);
});

test.each([[[]], [[' ']], [['Tighten the M8 bolts', 'Use a hammer']]])(
  'the quotes %j are rejected',
  quotes => {
    expect(isGrounded({ text: 'Use 45 Nm.', quotes }, CHUNK)).toBe(false);
  },
);
