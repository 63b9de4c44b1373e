/** In points, from the top left of the page turned so that its text reads upright. */
export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const widthOf = (rect: Rect): number => rect.right - rect.left;
export const heightOf = (rect: Rect): number => rect.bottom - rect.top;
export const middleX = (rect: Rect): number => (rect.left + rect.right) / 2;
export const middleY = (rect: Rect): number => (rect.top + rect.bottom) / 2;

/** Negative where the two lie apart. */
export const overlapX = (a: Rect, b: Rect): number =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left);

export const overlapY = (a: Rect, b: Rect): number =>
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);

export function holdsMiddleOf(outer: Rect, inner: Rect): boolean {
  const x = middleX(inner);
  const y = middleY(inner);
  return (
    x >= outer.left && x <= outer.right && y >= outer.top && y <= outer.bottom
  );
}

export function around(rects: readonly Rect[]): Rect {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const rect of rects) {
    left = Math.min(left, rect.left);
    top = Math.min(top, rect.top);
    right = Math.max(right, rect.right);
    bottom = Math.max(bottom, rect.bottom);
  }
  return { left, top, right, bottom };
}
