import type { PageBox } from '@models/manuals/Passage';
import type { Rect } from './geometry';
import type { PageContent } from './pageContent';

const fraction = (value: number): number =>
  Math.round(Math.min(1, Math.max(0, value)) * 10_000) / 10_000;

/** Where a rectangle of the upright page lies on the page as it is displayed. */
export function pageBox(rect: Rect, page: PageContent): PageBox {
  let left = fraction(rect.left / page.width);
  let top = fraction(rect.top / page.height);
  let right = fraction(rect.right / page.width);
  let bottom = fraction(rect.bottom / page.height);
  for (let turn = 0; turn < page.turns; turn++) {
    [left, top, right, bottom] = [top, 1 - right, bottom, 1 - left];
  }
  return {
    x: fraction(left),
    y: fraction(top),
    width: fraction(right - left),
    height: fraction(bottom - top),
  };
}
