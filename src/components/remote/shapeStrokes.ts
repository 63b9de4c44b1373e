import {
  buildShapePath,
  type Shape,
  type Size,
  type Stroke,
} from '@models/remote/Annotation';
import { palette, tones } from '@ui';

const COLORS = { staff: tones.warning.solid, customer: palette.onNavy };

/** A fraction of the picture's longer edge. */
const LINE_WIDTH = 0.007;
const MIN_LINE_WIDTH_PX = 3;

/** Each shape lies on a dark outline, so that it shows on any picture. */
export function buildStrokes(
  shapes: Omit<Shape, 'id'>[],
  size: Size,
): Stroke[] {
  const edge = Math.max(size.width, size.height);
  const width = Math.max(MIN_LINE_WIDTH_PX, LINE_WIDTH * edge);
  return shapes.flatMap(shape => {
    const path = buildShapePath(shape, size);
    return [
      { path, color: palette.ink, width: 1.8 * width },
      { path, color: COLORS[shape.side], width },
    ];
  });
}
