import { middleX, overlapY, type Rect } from '../geometry';
import { bestOf } from '../lists';

/** Replaces the code of an accent that was composed with its letter. */
export const COMPOSED_ACCENT = -1;

/** PDFium reports an accent up to one line before or after its letter. */
const MAX_INDEX_DISTANCE = 160;

const DOTLESS_I = 0x131;

const COMBINING_MARKS = new Map([
  [0x60, '\u0300'],
  [0xb4, '\u0301'],
  [0x2c6, '\u0302'],
  [0x2dc, '\u0303'],
  [0xa8, '\u0308'],
  [0xb8, '\u0327'],
]);

function composeLetter(code: number, mark: string): number | null {
  const letter = code === DOTLESS_I ? 'i' : String.fromCharCode(code);
  const composed = (letter + mark).normalize('NFC');
  return /^[a-z]$/i.test(letter) && composed.length === 1
    ? composed.charCodeAt(0)
    : null;
}

/** How far the accent's box overlaps the letter's vertically; 0 unless it is centred over the letter. */
const measureOverprint = (letter: Rect, accent: Rect): number =>
  letter.left < middleX(accent) && middleX(accent) < letter.right
    ? overlapY(letter, accent)
    : 0;

/** TeX prints "ü" as a "u" with a separate "¨" over it. Returns `codes` with such pairs composed. */
export function composeAccents(
  codes: number[],
  getBox: (index: number) => Rect,
): number[] {
  const result = [...codes];
  codes.forEach((code, accentIndex) => {
    const mark = COMBINING_MARKS.get(code);
    if (!mark) {
      return;
    }
    const accentBox = getBox(accentIndex);
    const start = Math.max(0, accentIndex - MAX_INDEX_DISTANCE);
    const letters = codes
      .slice(start, accentIndex + MAX_INDEX_DISTANCE)
      .flatMap((letterCode, offset) => {
        const index = start + offset;
        const composed = composeLetter(letterCode, mark);
        return composed
          ? {
              index,
              composed,
              overprint: measureOverprint(getBox(index), accentBox),
            }
          : [];
      });
    // The raised accent of a capital also reaches into the line above.
    const letter = bestOf(letters, ({ overprint }) => overprint);
    if (letter && letter.overprint > 0) {
      result[letter.index] = letter.composed;
      result[accentIndex] = COMPOSED_ACCENT;
    }
  });
  return result;
}
