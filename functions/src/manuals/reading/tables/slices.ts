import { middleX, overlapX, widthOf } from '../geometry';
import {
  haveLikeCodes,
  phraseOf,
  writtenTogether,
  type Line,
  type Phrase,
} from '../layout/phrases';
import { countOf, lastOf, pairsOf, quantile, runsOf, type Run } from '../lists';
import { intervalAt, type Cell, type Row } from './table';

/** Lines that certainly belong to one row. */
export interface Slice {
  lines: Run<Line>;
  cells: Row;
  ruledOff: boolean;
  /** In multiples of the type size; infinite for the table's first slice. */
  gapAbove: number;
}

/** Cells of narrow columns come so close that they read as one phrase. */
function splitAtColumns(phrase: Phrase, columns: number[]): Phrase[] {
  const parts = runsOf(phrase.words, (word, open) => {
    const gap = word.left - lastOf(open).right;
    return (
      gap > 0.4 * word.size &&
      columns.some(edge => edge <= word.left && edge > word.left - gap)
    );
  });
  return parts.length > 1
    ? parts.map(words => phraseOf(words, phrase.order))
    : [phrase];
}

export function cellsOf(lines: Line[], columns: number[]): Row {
  const cells = new Map<number, Cell>();
  for (const phrase of lines
    .flatMap(line => line.phrases)
    .flatMap(whole => splitAtColumns(whole, columns))) {
    const slack = Math.min(phrase.size, widthOf(phrase) / 2);
    // A centred title may start a little left of its column.
    const [edge = 0, next = Infinity] = columns.slice(
      intervalAt(columns, phrase.left),
    );
    const overhangs =
      next - phrase.left < Math.min(0.35 * widthOf(phrase), phrase.left - edge);
    const first = intervalAt(columns, overhangs ? next : phrase.left + slack);
    const cell = cells.get(first) ?? { first, last: first, phrases: [] };
    cell.last = Math.max(cell.last, intervalAt(columns, phrase.right - slack));
    cell.phrases.push(phrase);
    cells.set(first, cell);
  }
  return [...cells.values()].sort((a, b) => a.first - b.first);
}

export const openingOf = (cell: Cell | undefined): string =>
  cell?.phrases[0]?.text ?? '';
export const readsOn = (text: string): boolean => /^[\p{Ll}(]/u.test(text);

/** Cells that each hold a list, written one after the other but meant to be read across. */
function areParallelLists(lines: Line[]): boolean {
  const level = lines.filter(line => line.phrases.length > 1);
  const fresh = countOf(
    level,
    ({ phrases }) =>
      !readsOn(phrases[0].text) &&
      !/^\p{Ll}+ \p{L}/u.test(lastOf(phrases).text),
  );
  // Columns of text have their bold lines at different heights.
  const weights = level.map(
    ({ phrases }) => `${phrases[0].bold} ${lastOf(phrases).bold}`,
  );
  const regular =
    countOf(pairsOf(weights), ([a, b]) => a !== b) < 0.3 * level.length;
  return regular && fresh >= 4 && fresh >= 0.8 * level.length;
}

/** For each column, a point across the page at which its text stands. */
export function probesOf(lines: Line[], columns: number[]): number[] {
  const middles = lines.flatMap(line => line.phrases.map(middleX));
  return columns.map(
    (edge, column) =>
      quantile(
        middles.filter(x => intervalAt(columns, x) === column),
        0.5,
      ) || edge,
  );
}

export const gapBetween = (upper: Line, lower: Line): number =>
  (lower.top - upper.bottom) / upper.size;

export const isBold = (line: Line): boolean =>
  line.phrases.every(phrase => phrase.bold);

/** The second tier of a header has several titles under one of the first. */
export const subdivides = (upper: Line, lower: Line): boolean =>
  isBold(upper) &&
  isBold(lower) &&
  upper.phrases.some(
    wide => countOf(lower.phrases, phrase => overlapX(wide, phrase) > 0) > 1,
  );

const isFigures = ({ phrases }: Line): boolean =>
  countOf(phrases, ({ text }) => /^[-+]?\d[\d.,]*$/.test(text)) >
  Math.max(2, phrases.length / 2);

export function slicesOf(
  lines: Line[],
  columns: number[],
  leading: number,
  isRuled: (upper: Line, lower: Line) => boolean,
): Slice[] {
  const opensPair = (line: Line, open: Run<Line>) =>
    (gapBetween(lastOf(open), line) > leading + 0.25 ||
      haveLikeCodes(open[0].phrases[0], line.phrases[0])) &&
    [line, open[0]].every(
      ({ phrases, left }) =>
        phrases.length > 1 &&
        intervalAt(columns, left) === 0 &&
        !readsOn(phrases[0].text),
    );
  const groups = runsOf(lines, (line, open) => isRuled(lastOf(open), line))
    .flatMap(band =>
      writtenTogether(band, line => line.phrases.map(phrase => phrase.order)),
    )
    .flatMap(group =>
      runsOf(
        group,
        areParallelLists(group)
          ? () => true
          : (line, open) =>
              opensPair(line, open) ||
              subdivides(lastOf(open), line) ||
              (isFigures(line) && isFigures(lastOf(open))),
      ),
    );
  return groups.map((group, index) => {
    const above = groups[index - 1]?.at(-1);
    return {
      lines: group,
      cells: cellsOf(group, columns),
      ruledOff: above ? isRuled(above, group[0]) : false,
      gapAbove: above ? gapBetween(above, group[0]) : Infinity,
    };
  });
}
