import type { Rect } from '../geometry';
import type { Turns, Word } from '../pageContent';
import { COMPOSED_ACCENT, composeAccents } from './accents';
import {
  alphabetOf,
  characterText,
  UNKNOWN_CHARACTER,
  type Alphabet,
} from './characters';
import { SCRATCH_BYTES, scratchDouble, type Engine } from './engine';
import {
  asTurns,
  chain,
  mapX,
  mapY,
  scratchMatrix,
  scratchRect,
  type Frame,
} from './matrix';

const ASCENT = 0.8;
/** Publishing systems hide their bookkeeping in type too small to read. */
const SMALLEST_LEGIBLE = 2.5;
const FILLED_AND_STROKED = 2;
const DIRECTION_SAMPLES = 40;

interface Font {
  name: string;
  bold: boolean;
  alphabet: Alphabet;
}

interface Style extends Font {
  size: number;
  upright: boolean;
}

export interface PageWords {
  words: Word[];
  sideways: Word[];
  /** Characters whose font does not say what they are. */
  unknownCount: number;
  /** Characters for which PDFium took the font's own code to be Unicode. */
  guessedCount: number;
}

/** The clockwise turns of PDF space that make most of the text upright, if there is any. */
export function textDirection(engine: Engine, textPage: number): Turns | null {
  const { calls, scratch } = engine;
  const count = calls.FPDFText_CountChars(textPage);
  const votes: [number, number, number, number] = [0, 0, 0, 0];
  const stride = Math.ceil(count / DIRECTION_SAMPLES);
  for (let index = 0; index < count; index += stride) {
    if (!calls.FPDFText_IsGenerated(textPage, index)) {
      calls.FPDFText_GetMatrix(textPage, index, scratch);
      const { a, b } = scratchMatrix(engine);
      votes[asTurns(Math.round(Math.atan2(b, a) / (Math.PI / 2)))] += 1;
    }
  }
  const most = Math.max(...votes);
  return most > 0 ? asTurns(votes.indexOf(most)) : null;
}

function describeFont({ calls, memory, scratch }: Engine, font: number): Font {
  const length = calls.FPDFFont_GetBaseFontName(font, scratch, SCRATCH_BYTES);
  const name =
    length > 0 && length <= SCRATCH_BYTES ? memory.UTF8ToString(scratch) : '';
  return {
    name: name.replace(/^[A-Z]{6}\+/, ''),
    bold: /bold|black|heavy|demi|simhei|[-,](bd|blk|hv|b$|w[6-9])/i.test(name),
    alphabet: alphabetOf(name),
  };
}

function styleReader(engine: Engine, textPage: number, frame: Frame) {
  const { calls, scratch } = engine;
  const fonts = new Map<number, Font>();
  return (object: number, index: number): Style => {
    const handle = calls.FPDFTextObj_GetFont(object);
    const font = fonts.get(handle) ?? describeFont(engine, handle);
    fonts.set(handle, font);
    calls.FPDFText_GetMatrix(textPage, index, scratch);
    const { a, b, c, d } = chain(scratchMatrix(engine), frame.matrix);
    const scale = Math.abs(a * d - b * c) / (Math.sqrt(a * a + b * b) || 1);
    const stated = calls.FPDFText_GetFontSize(textPage, index);
    calls.FPDFText_GetLooseCharBox(textPage, index, scratch);
    const box = scratchRect(engine, frame.matrix);
    // Bitmap fonts scale their glyphs themselves and state a size near zero.
    const size = Math.abs(stated) * scale;
    return {
      name: font.name,
      bold:
        font.bold ||
        calls.FPDFTextObj_GetTextRenderMode(object) === FILLED_AND_STROKED,
      alphabet: font.alphabet,
      size: size > 1.5 ? size : Math.max(size, box.bottom - box.top),
      upright: a * Math.sign(stated) > Math.abs(b) * 8,
    };
  };
}

const continuesWord = (word: Word, box: Rect, size: number): boolean =>
  Math.abs(box.bottom - word.bottom) < 0.55 * Math.max(size, word.size) &&
  box.left > word.left - 0.3 * size &&
  box.left - word.right < 0.3 * size;

/** Some programs mark hyphenation points with spaces of no width. An f overhangs a real space. */
const touches = (word: Word, box: Rect): boolean =>
  Math.abs(box.left - word.right) < 0.05 * word.size &&
  !word.text.endsWith('f');

const continuesPhrase = (phrase: Word, box: Rect, size: number): boolean =>
  Math.abs(box.left - phrase.left) < 0.5 * size &&
  Math.max(box.top - phrase.bottom, phrase.top - box.bottom) < size;

const isOffPage = (box: Rect, frame: Frame): boolean =>
  box.right < 0 ||
  box.left > frame.width ||
  box.bottom < 0 ||
  box.top > frame.height;

/** A raised digit straight after a digit would otherwise change the number: 10³, or 40 with footnote 1. */
function raisedIfNeeded(text: string, word: Word, box: Rect): string {
  const raised = word.bottom - box.bottom > 0.25 * word.size;
  return raised && /^\d$/.test(text) && /[\d⁰¹²³⁴-⁹]$/.test(word.text)
    ? '⁰¹²³⁴⁵⁶⁷⁸⁹'.charAt(Number(text))
    : text;
}

export function readWords(
  engine: Engine,
  textPage: number,
  frame: Frame,
): PageWords {
  const { calls, scratch } = engine;
  const readStyle = styleReader(engine, textPage, frame);
  const found: PageWords = {
    words: [],
    sideways: [],
    unknownCount: 0,
    guessedCount: 0,
  };
  const count = calls.FPDFText_CountChars(textPage);
  const getBox = (index: number): Rect => {
    calls.FPDFText_GetLooseCharBox(textPage, index, scratch);
    return scratchRect(engine, frame.matrix);
  };
  const rawCodes = Array.from({ length: count }, (_, index) =>
    calls.FPDFText_GetUnicode(textPage, index),
  );
  const codes = composeAccents(rawCodes, getBox);
  let styled = 0;
  let style: Style | null = null;
  let spaced = true;

  for (let index = 0; index < count; index++) {
    const code = codes[index] as number;
    if (code === COMPOSED_ACCENT) {
      continue;
    }
    if (code === 0x20 || code === 0x0d || code === 0x0a) {
      spaced = true;
      continue;
    }
    const object = calls.FPDFText_GetTextObject(textPage, index);
    if (!style || object !== styled) {
      style = readStyle(object, index);
      styled = object;
    }
    const text = characterText(code, style.alphabet);
    if (text === ' ' || text === UNKNOWN_CHARACTER) {
      found.unknownCount += text === ' ' ? 0 : 1;
      spaced = true;
      continue;
    }
    const box = getBox(index);
    if (isOffPage(box, frame) || style.size < SMALLEST_LEGIBLE) {
      continue;
    }

    found.guessedCount += calls.FPDFText_HasUnicodeMapError(textPage, index);
    const { size, bold, upright, name: font } = style;
    if (upright) {
      // Fonts overstate their height, so the box is hung on the baseline.
      calls.FPDFText_GetCharOrigin(textPage, index, scratch, scratch + 8);
      const x = scratchDouble(engine, 0);
      const y = scratchDouble(engine, 1);
      box.left = mapX(frame.matrix, x, y);
      box.top = mapY(frame.matrix, x, y) - ASCENT * size;
      box.bottom = box.top + size;
    }
    const list = upright ? found.words : found.sideways;
    const last = list[list.length - 1];
    // PDFium generates a space where the pen steps back from an accent to its letter.
    if (last && code !== rawCodes[index]) {
      spaced &&= Math.abs(box.left - last.right) > 0.12 * size;
    }
    if (
      last &&
      upright &&
      (!spaced || touches(last, box)) &&
      continuesWord(last, box, size)
    ) {
      last.text += size < last.size ? raisedIfNeeded(text, last, box) : text;
      last.right = Math.max(last.right, box.right);
    } else if (last && !upright && continuesPhrase(last, box, size)) {
      last.text += spaced ? ` ${text}` : text;
      last.top = Math.min(last.top, box.top);
      last.bottom = Math.max(last.bottom, box.bottom);
    } else {
      const { left, top, right, bottom } = box;
      list.push({ left, top, right, bottom, text, size, bold, font, spaced });
    }
    spaced = false;
  }
  return found;
}
