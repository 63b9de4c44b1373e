import { around, type Rect } from '../geometry';
import type { Paragraph } from '../layout/paragraphs';
import { runsOf, sumOf, type Run } from '../lists';

/** About one phone screen. */
export const MAX_PASSAGE = 800;

export interface Piece {
  text: string;
  area: Rect;
}

export const lengthOf = (parts: readonly { text: string }[]): number =>
  sumOf(parts, part => part.text.length + 1);

/** Packs items into groups of similar length, none over `limit` unless a single item is. */
export function packed<T>(
  items: readonly T[],
  length: (item: T) => number,
  limit: number,
): Run<T>[] {
  const total = sumOf(items, length);
  const even = total / Math.ceil(total / limit);
  return runsOf(items, (item, open) => {
    const filled = sumOf(open, length);
    return filled + length(item) > limit || filled >= even;
  });
}

/** Cuts after sentences, or after words where one sentence is too long. */
export function cutText(text: string, limit: number): string[] {
  if (text.length <= limit) {
    return [text];
  }
  const units = text
    .split(/(?<=\D[.!?] )(?=[\p{Lu}¿¡])|(?<=[。！？\n])/u)
    .flatMap(sentence =>
      sentence.length > limit
        ? sentence.match(/\S{1,80}\s*/gu) ?? []
        : [sentence],
    );
  return packed(units, unit => unit.length, limit).map(group =>
    group.join('').trim(),
  );
}

/** A paragraph in quotable pieces, each with the lines that it stands on. */
export function piecesOf(paragraph: Paragraph): Piece[] {
  const texts = cutText(paragraph.text, MAX_PASSAGE);
  if (texts.length === 1) {
    return [{ text: paragraph.text, area: paragraph }];
  }
  // Joining lines changes only spaces and hyphens, so the other characters give the position.
  const weigh = (text: string) => text.replace(/[\s‐-]/g, '').length;
  let passed = 0;
  const lines = paragraph.lines.map(line => ({
    line,
    start: passed,
    end: (passed += weigh(line.text)),
  }));
  let to = 0;
  return texts.map(text => {
    const from = to;
    to += weigh(text);
    const own = lines.filter(({ start, end }) => end > from && start < to);
    return {
      text,
      area: own.length ? around(own.map(({ line }) => line)) : paragraph,
    };
  });
}
