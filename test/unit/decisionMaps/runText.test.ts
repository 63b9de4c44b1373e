import { expect, test } from 'vitest';
import { joinLastLines } from '@models/decisionMaps/MapRun';

test.each([
  [18, 'first\nsecond\nthird'],
  [17, '…\nsecond\nthird'],
  [14, '…\nsecond\nthird'],
  [13, '…\nthird'],
])(
  'within %i characters, the last whole lines are kept',
  (maxLength, expected) => {
    expect(joinLastLines(['first', 'second', 'third'], maxLength)).toBe(
      expected,
    );
  },
);
