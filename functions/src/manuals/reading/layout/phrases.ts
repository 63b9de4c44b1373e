import { around, middleY, overlapY, widthOf, type Rect } from '../geometry';
import { bestOf, lastOf, runsOf, sumOf, type Run } from '../lists';
import type { Word } from '../pageContent';
import { CJK } from '../vocabulary';

/** Words that follow each other on one baseline without a tab-sized gap or a rule between them. */
export interface Phrase extends Rect {
  words: Run<Word>;
  text: string;
  size: number;
  bold: boolean;
  font: string;
  /** Its place in the file, which tends to follow the author's order. */
  order: number;
  /** A row of dots leads from it to the next phrase. */
  leader: boolean;
}

/** The phrases that share a baseline, left to right. */
export interface Line extends Rect {
  phrases: Run<Phrase>;
  size: number;
}

function textOf(words: Run<Word>): string {
  let text = words[0].text;
  for (let index = 1; index < words.length; index++) {
    const before = words[index - 1] as Word;
    const word = words[index] as Word;
    const gap = (word.left - before.right) / word.size;
    const unspacedScript =
      CJK.test(word.text.charAt(0)) && CJK.test(before.text.slice(-1));
    const apart = unspacedScript
      ? gap > 0.45
      : gap > 0.15 || (word.spaced && gap > -0.5);
    text += apart ? ` ${word.text}` : word.text;
  }
  return text;
}

export function phraseOf(
  words: Run<Word>,
  order: number,
  leader = false,
): Phrase {
  const { left, right } = around(words);
  const { top, bottom, size, font } = bestOf(
    words,
    word => Math.min(word.text.length, 4) * word.size,
  );
  const bold =
    sumOf(words, word => word.text.length * (word.bold ? 1 : -5)) > 0;
  return {
    left,
    top,
    right,
    bottom,
    words,
    text: textOf(words),
    size,
    bold,
    font,
    order,
    leader,
  };
}

export const joinPhrases = (phrases: Run<Phrase>): Phrase =>
  phrases.length === 1
    ? phrases[0]
    : phraseOf(
        phrases.flatMap(phrase => phrase.words) as Run<Word>,
        bestOf(phrases, widthOf).order,
        lastOf(phrases).leader,
      );

export const sharesBaseline = (a: Word | Phrase, b: Word | Phrase): boolean =>
  overlapY(a, b) > 0.5 * Math.min(a.size, b.size);

export function lineOf(phrases: Run<Phrase>): Line {
  const { left, right } = around(phrases);
  const { top, bottom, size } = bestOf(phrases, widthOf);
  return { left, top, right, bottom, size, phrases };
}

export function linesOf(phrases: readonly Phrase[]): Line[] {
  const downwards = phrases.toSorted((a, b) => middleY(a) - middleY(b));
  return runsOf(
    downwards,
    (phrase, open) => !sharesBaseline(phrase, bestOf(open, widthOf)),
  ).map(line => lineOf(line.sort((a, b) => a.left - b.left)));
}

/**
 * Cuts lines wherever the file has finished all that is above before it begins what is below.
 * A table is written row by row, so it falls into its rows; columns of text stay in one piece.
 */
export function writtenTogether<T>(
  items: readonly T[],
  ordersOf: (item: T) => number[],
): Run<T>[] {
  const orders = items.map(ordersOf);
  const earliestFrom = orders.map(list => Math.min(...list));
  for (let index = items.length - 2; index >= 0; index--) {
    earliestFrom[index] = Math.min(
      earliestFrom[index] ?? 0,
      earliestFrom[index + 1] ?? 0,
    );
  }
  let latest = -Infinity;
  return runsOf(items, (_item, _open, index) => {
    latest = Math.max(latest, ...(orders[index - 1] ?? []));
    return latest < (earliestFrom[index] ?? 0);
  });
}

const shapeOf = ({ words }: Phrase): string =>
  words[0].text.replace(/\d+/g, '0').replace('*', '');

/** Both begin, at the same edge, with a code of one pattern: E01 and E02, or [1] and [12]. */
export const haveLikeCodes = (a: Phrase, b: Phrase): boolean =>
  Math.abs(a.left - b.left) < 2 &&
  /\d/.test(b.words[0].text) &&
  shapeOf(a) === shapeOf(b);
