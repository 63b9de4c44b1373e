import { sortBy, unionBy } from 'es-toolkit';
import { z } from 'zod';
import { idSchema } from '@models/common/Fields';
import type { Side } from '@models/tickets/TicketMoves';
import { shapeSchema } from './Annotation';

export const MAX_SHAPES_PER_SIDE = 40;
const MAX_SHAPE_COUNT = 2 * MAX_SHAPES_PER_SIDE;

export const aspectRatioSchema = z.number().min(0.1).max(10);

const shapesSchema = z.array(shapeSchema).max(MAX_SHAPE_COUNT);

/** What both participants draw on: the live video, or a frozen frame. */
const boardSchema = z.object({
  /** Rises with each freeze and unfreeze. */
  revision: z.int().nonnegative(),
  frame: z
    .object({ jpegBase64: z.string(), aspectRatio: aspectRatioSchema })
    .nullable(),
  shapes: shapesSchema,
});
export type Board = z.output<typeof boardSchema>;

export const boardChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('replace'), board: boardSchema }),
  z.object({ type: z.literal('add'), revision: z.int(), shapes: shapesSchema }),
  z.object({
    type: z.literal('remove'),
    shapeIds: z.array(idSchema).max(MAX_SHAPE_COUNT),
  }),
]);
export type BoardChange = z.output<typeof boardChangeSchema>;

export const EMPTY_BOARD: Board = { revision: 0, frame: null, shapes: [] };

/** Odd for staff and even for the customer, so that two simultaneous freezes have one winner. */
export const getNextRevision = ({ revision }: Board, side: Side): number =>
  revision - (revision % 2) + (side === 'staff' ? 3 : 2);

function addShapes(
  board: Board,
  { revision, shapes }: Pick<Board, 'revision' | 'shapes'>,
): Board {
  if (revision !== board.revision) {
    return board;
  }
  const merged = unionBy(board.shapes, shapes, ({ id }) => id);
  // The sort is stable, so both devices stack the shapes in the same order.
  return { ...board, shapes: sortBy(merged.slice(-MAX_SHAPE_COUNT), ['side']) };
}

/** Both devices reach the same board, however their two streams of changes interleave. */
export function applyBoardChange(board: Board, change: BoardChange): Board {
  switch (change.type) {
    case 'replace':
      return change.board.revision > board.revision
        ? change.board
        : addShapes(board, change.board);
    case 'add':
      return addShapes(board, change);
    case 'remove':
      return {
        ...board,
        shapes: board.shapes.filter(({ id }) => !change.shapeIds.includes(id)),
      };
  }
}
