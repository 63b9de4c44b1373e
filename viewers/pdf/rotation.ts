import { maxBy, sumBy } from 'es-toolkit';
import type { PDFPageProxy } from 'pdfjs-dist';
import { Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PageBox } from '@models/manuals/Passage';

/** Clockwise, in degrees. Zero comes first, so that it wins a tie. */
const ROTATIONS = [0, 90, 180, 270] as const;
export type Rotation = (typeof ROTATIONS)[number];

/** A text item's origin lies on the edge of its box. As a fraction of the page. */
const TOLERANCE = 0.005;

const containsPoint = (box: PageBox, x: number, y: number): boolean =>
  x >= box.x - TOLERANCE &&
  x <= box.x + box.width + TOLERANCE &&
  y >= box.y - TOLERANCE &&
  y <= box.y + box.height + TOLERANCE;

/** Returns the page rotation that makes most of the text in `boxes` upright. Wide tables are often printed sideways. */
export async function findUprightRotation(
  page: PDFPageProxy,
  boxes: PageBox[],
): Promise<Rotation> {
  if (boxes.length === 0) {
    return 0;
  }
  const { transform, width, height } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const citedItems = items
    .filter(item => 'str' in item)
    .flatMap(item => {
      const [dx, dy, , , x, y] = Util.transform(transform, item.transform);
      const quarterTurns = Math.round(Math.atan2(dy, dx) / (Math.PI / 2));
      return boxes.some(box => containsPoint(box, x / width, y / height))
        ? { rotation: (360 - 90 * quarterTurns) % 360, length: item.str.length }
        : [];
    });
  const countCharacters = (rotation: Rotation): number =>
    sumBy(citedItems, item => (item.rotation === rotation ? item.length : 0));
  return maxBy(ROTATIONS, countCharacters);
}

export function rotateBox(box: PageBox, rotation: Rotation): PageBox {
  const { x, y, width, height } = box;
  const rightMargin = 1 - x - width;
  const bottomMargin = 1 - y - height;
  return {
    0: box,
    90: { x: bottomMargin, y: x, width: height, height: width },
    180: { x: rightMargin, y: bottomMargin, width, height },
    270: { x: y, y: rightMargin, width: height, height: width },
  }[rotation];
}
