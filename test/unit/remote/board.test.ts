import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { buildShapePath, fitPicture } from '@models/remote/Annotation';
import { getOtherSide } from '@models/remote/ArSession';
import {
  applyBoardChange,
  EMPTY_BOARD,
  getNextRevision,
} from '@models/remote/Board';
import {
  createMessageReader,
  MAX_MESSAGE_LENGTH,
  splitMessage,
} from '@services/remote/messageChunks';

const CIRCLE = {
  kind: 'circle',
  from: { x: 0.25, y: 0.5 },
  to: { x: 0.25, y: 0.75 },
} as const;

const createFreeze = (jpegBase64, revision = 2) => ({
  type: 'replace',
  board: { revision, shapes: [], frame: { jpegBase64, aspectRatio: 1 } },
});

test.each([
  [{ width: 400, height: 800 }, 'M50.0 100.0 A1 1 0 0 0 150.0 100.0'],
  [{ width: 2000, height: 400 }, 'M100.0 200.0 A1 1 0 0 0 300.0 200.0'],
])(
  'a circle scales with the picture in a container of %o',
  (container, expected) => {
    expect(buildShapePath(CIRCLE, fitPicture(container, 2))).toContain(
      expected,
    );
  },
);

test('both boards converge, however changes and deliveries interleave', () => {
  const actionArbitrary = fc.tuple(
    fc.constantFrom('staff', 'customer'),
    fc.constantFrom('draw', 'clear', 'freeze', 'receive'),
  );
  const property = fc.property(
    fc.array(actionArbitrary, { maxLength: 30, size: 'max' }),
    actions => {
      const boards = { staff: EMPTY_BOARD, customer: EMPTY_BOARD };
      const inboxes = { staff: [], customer: [] };
      actions.forEach(([side, action], index) => {
        const { revision, shapes } = boards[side];
        const localChange = {
          draw: {
            type: 'add',
            revision,
            shapes: [{ ...CIRCLE, side, id: `${index}` }],
          },
          clear: { type: 'remove', shapeIds: shapes.map(({ id }) => id) },
          freeze: createFreeze(side, getNextRevision(boards[side], side)),
        }[action];
        if (localChange) {
          inboxes[getOtherSide(side)].push(localChange);
        }
        const changes = localChange
          ? [localChange]
          : inboxes[side].splice(0, 1);
        boards[side] = changes.reduce(applyBoardChange, boards[side]);
      });
      expect(inboxes.staff.reduce(applyBoardChange, boards.staff)).toEqual(
        inboxes.customer.reduce(applyBoardChange, boards.customer),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test.each([
  ['no other message', []],
  ['malformed JSON', ['{"type":\n']],
  ['an unknown type', splitMessage({ type: 'navigate' })],
  [
    'an oversized frame',
    splitMessage(createFreeze('A'.repeat(2 * MAX_MESSAGE_LENGTH))),
  ],
])('a frame is reassembled after %s', (_, earlierChunks) => {
  const onMessage = vi.fn();
  const freeze = createFreeze('A'.repeat(100_000));
  [...earlierChunks, ...splitMessage(freeze)].forEach(
    createMessageReader(onMessage),
  );
  expect(onMessage.mock.calls).toEqual([[freeze]]);
});
