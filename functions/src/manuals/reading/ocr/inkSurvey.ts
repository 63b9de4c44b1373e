import { heightOf, widthOf, type Rect } from '../geometry';
import type { PagePicture } from '../pdf/pagePicture';

export interface InkSurvey {
  blank: boolean;
  /** Letter-sized marks that stand in rows across the page, and in rows down it. */
  lettersAcross: number;
  lettersDown: number;
}

/** In points. */
const SMALLEST_LETTER = 2.8;
const LARGEST_LETTER = 30;
const SHORTEST_ROW = 10;
/** Dust, punched holes and the shadow of the page's edge, as a share of the page. */
const STRAY_INK = 0.0004;
const BORDER = 0.07;
const SAMPLE_STRIDE = 499;

function inkThreshold({ pixels }: PagePicture): number {
  const sample = Uint8Array.from(
    { length: pixels.length / SAMPLE_STRIDE },
    (_, index) => pixels[index * SAMPLE_STRIDE] ?? 255,
  ).sort();
  const paper = sample[Math.floor(0.8 * sample.length)] ?? 255;
  return 0.68 * paper;
}

/** The bounds of each connected patch of ink. Wipes the picture as it goes. */
function takeMarks(picture: PagePicture): Rect[] {
  const { pixels, width } = picture;
  const threshold = inkThreshold(picture);
  const marks: Rect[] = [];
  const pending: number[] = [];
  const take = (index: number) => {
    if ((pixels[index] ?? 255) < threshold) {
      pixels[index] = 255;
      pending.push(index);
    }
  };
  for (let start = 0; start < pixels.length; start++) {
    take(start);
    if (pending.length > 0) {
      const mark = {
        left: width,
        top: Math.floor(start / width),
        right: 0,
        bottom: 0,
      };
      for (
        let index = pending.pop();
        index !== undefined;
        index = pending.pop()
      ) {
        mark.left = Math.min(mark.left, index % width);
        mark.right = Math.max(mark.right, (index % width) + 1);
        mark.bottom = Math.max(mark.bottom, Math.floor(index / width) + 1);
        for (let row = index - width; row <= index + width; row += width) {
          take(row - 1);
          take(row);
          take(row + 1);
        }
      }
      marks.push(mark);
    }
  }
  return marks;
}

/** Counts marks of like height that follow each other closely on one level. */
function lettersInRows(marks: Rect[], pixelsPerPoint: number): number {
  const letters = marks.filter(mark => {
    const points = heightOf(mark) / pixelsPerPoint;
    return (
      points >= SMALLEST_LETTER &&
      points <= LARGEST_LETTER &&
      widthOf(mark) < 6 * heightOf(mark)
    );
  });
  const rows: { last: Rect; count: number }[] = [];
  let open = rows.slice();
  for (const letter of letters.sort((a, b) => a.left - b.left)) {
    const height = heightOf(letter);
    open = open.filter(
      ({ last }) => letter.left - last.right < 2.2 * heightOf(last),
    );
    const count = Math.max(1, Math.round(widthOf(letter) / height));
    const row = open.find(
      ({ last }) =>
        letter.left >= last.right - 2 &&
        Math.abs(last.bottom - letter.bottom) <
          0.45 * Math.max(height, heightOf(last)) &&
        Math.max(height / heightOf(last), heightOf(last) / height) < 2.1,
    );
    if (row) {
      row.last = letter;
      row.count += count;
    } else {
      const begun = { last: letter, count };
      rows.push(begun);
      open.push(begun);
    }
  }
  return rows.reduce(
    (sum, { count }) => sum + (count >= SHORTEST_ROW ? count : 0),
    0,
  );
}

/** Tells in milliseconds whether a page shows lines of text, a drawing or nothing. Uses up the picture. */
export function surveyInk(picture: PagePicture): InkSurvey {
  const { width, height, pixelsPerPoint } = picture;
  const marks = takeMarks(picture);
  const inked = marks
    .filter(
      mark =>
        mark.right > BORDER * width &&
        mark.left < (1 - BORDER) * width &&
        mark.bottom > BORDER * height &&
        mark.top < (1 - BORDER) * height,
    )
    .reduce((sum, mark) => sum + widthOf(mark) * heightOf(mark), 0);
  const turned = marks.map(({ left, top, right, bottom }) => ({
    left: top,
    top: left,
    right: bottom,
    bottom: right,
  }));
  return {
    blank: inked < STRAY_INK * width * height,
    lettersAcross: lettersInRows(marks, pixelsPerPoint),
    lettersDown: lettersInRows(turned, pixelsPerPoint),
  };
}
