import { around, middleX, overlapX, widthOf } from '../geometry';
import {
  haveLikeCodes,
  phraseOf,
  writtenTogether,
  type Line,
  type Phrase,
} from '../layout/phrases';
import { isRuledOff, type Rules } from '../layout/rules';
import { countOf, lastOf, pairsOf, quantile, runsOf, type Run } from '../lists';
import { startsListItem } from '../vocabulary';
import {
  distinctRows,
  intervalAt,
  phrasesIn,
  type Cell,
  type Row,
} from './table';

/** Lines that certainly belong to one row. */
interface Slice {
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

function cellsOf(lines: Line[], columns: number[]): Row {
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

const openingOf = (cell: Cell | undefined): string =>
  cell?.phrases[0]?.text ?? '';
const readsOn = (text: string): boolean => /^[\p{Ll}(]/u.test(text);

/** Cells that each hold a list, written one after the other but meant to be read across. */
function areParallelLists(lines: Line[]): boolean {
  const level = lines.filter(line => line.phrases.length > 1);
  const fresh = countOf(
    level,
    ({ phrases }) =>
      !readsOn(phrases[0].text) &&
      !/^\p{Ll}+ \p{L}/u.test(lastOf(phrases).text),
  );
  return fresh >= 4 && fresh >= 0.8 * level.length;
}

/** For each column, a point across the page at which its text stands. */
function probesOf(lines: Line[], columns: number[]): number[] {
  const middles = lines.flatMap(line => line.phrases.map(middleX));
  return columns.map(
    (edge, column) =>
      quantile(
        middles.filter(x => intervalAt(columns, x) === column),
        0.5,
      ) || edge,
  );
}

const gapBetween = (upper: Line, lower: Line): number =>
  (lower.top - upper.bottom) / upper.size;

const isBold = (line: Line): boolean =>
  line.phrases.every(phrase => phrase.bold);

/** The second tier of a header has several titles under one of the first. */
const subdivides = (upper: Line, lower: Line): boolean =>
  isBold(upper) &&
  isBold(lower) &&
  upper.phrases.some(
    wide => countOf(lower.phrases, phrase => overlapX(wide, phrase) > 0) > 1,
  );

const isFigures = ({ phrases }: Line): boolean =>
  countOf(phrases, ({ text }) => /^[-+]?\d[\d.,]*$/.test(text)) >
  Math.max(2, phrases.length / 2);

function slicesOf(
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

/** Whether the cell goes on with the sentence that stands above it in its column. */
function continuesCell(cell: Cell, open: Run<Slice>): boolean {
  const above = open
    .flatMap(slice => slice.cells)
    .filter(other => other.first === cell.first);
  const ending = above.at(-1)?.phrases.at(-1)?.text ?? '';
  const begunInCapitals = above.length > 0 && !readsOn(openingOf(above[0]));
  return (
    /(?:,|\p{L}[-/])$/u.test(ending) ||
    (begunInCapitals && readsOn(openingOf(cell)))
  );
}

function startsRow(slice: Slice, open: Run<Slice>, leading: number): boolean {
  const [cell, ...others] = slice.cells;
  if (!cell) {
    return false;
  }
  const inHeader =
    open[0].gapAbove === Infinity &&
    !/^\d/.test(openingOf(open[0].cells[0])) &&
    open.every(({ lines }) => lines.every(isBold));
  if (
    inHeader &&
    open.some(({ cells }) => cells.some(each => each.first > 0))
  ) {
    const cornerTaken =
      cell.first === 0 &&
      open.some(({ cells }) => cells[0]?.first === 0) &&
      !readsOn(openingOf(cell));
    return (
      !slice.lines.every(isBold) ||
      cornerTaken ||
      subdivides(lastOf(lastOf(open).lines), slice.lines[0])
    );
  }
  const spaced = slice.gapAbove > leading + 0.25;
  const keyColumn = open[0].cells[0]?.first ?? 0;
  if (cell.first > keyColumn) {
    // A further cause with its remedy, under the same symptom.
    const onlyLabel = open.length === 1 && open[0].cells.length === 1;
    return (
      others.length > 0 &&
      !onlyLabel &&
      !slice.cells.some(each => continuesCell(each, open))
    );
  }
  if (others.length === 0 && cell.first > 0) {
    return cell.first < keyColumn;
  }
  const indented =
    around(cell.phrases).left >
    open[0].lines[0].left + 0.8 * slice.lines[0].size;
  const hasOwnValue = others.some(
    other =>
      !readsOn(openingOf(other)) &&
      open[0].cells.some(taken => taken.first === other.first),
  );
  return (
    spaced ||
    startsListItem(openingOf(cell)) ||
    !continuesCell(cell, open) ||
    (others.length > 0 && indented) ||
    (hasOwnValue && others.length > 1)
  );
}

/** Where the rule between two rows stops short of a column, that column's cell belongs to both. */
function shareMergedCells(rows: Slice[], probes: number[], rules: Rules): void {
  probes.forEach((x, column) => {
    const phrasesOf = (slices: Slice[]) =>
      phrasesIn(
        slices.flatMap(({ cells }) =>
          cells.filter(cell => cell.first === column),
        ),
      );
    const merges = runsOf(rows, (row, open) => {
      if (
        !row.ruledOff ||
        isRuledOff(lastOf(lastOf(open).lines), row.lines[0], rules, x)
      ) {
        return true;
      }
      const [own] = phrasesOf([row]);
      const above = phrasesOf(open).at(-1);
      return Boolean(own && above && own.order > above.order + 1);
    });
    for (const merge of merges.filter(run => run.length > 1)) {
      const parts = merge.flatMap(row =>
        row.cells.filter(cell => cell.first === column),
      );
      const shared = parts
        .slice(0, 1)
        .map(cell => ({ ...cell, phrases: phrasesIn(parts) }));
      for (const row of merge) {
        row.cells = [
          ...row.cells.filter(cell => cell.first !== column),
          ...shared,
        ].sort((a, b) => a.first - b.first);
      }
    }
  });
}

/** Groups the lines of a table into rows: by its rules where it has enough, else by spacing and wording. */
export function rowsOf(lines: Line[], columns: number[], rules: Rules): Row[] {
  const gaps = pairsOf(lines).map(([upper, lower]) => gapBetween(upper, lower));
  const leading = Math.min(
    0.6,
    quantile(
      gaps.filter(gap => gap > 0),
      0.1,
    ),
  );
  const probes = probesOf(lines, columns);
  const slices = slicesOf(lines, columns, leading, (upper, lower) =>
    probes.some(x => isRuledOff(upper, lower, rules, x)),
  );
  const byText = runsOf(
    slices,
    (slice, open) => slice.ruledOff || startsRow(slice, open, leading),
  );
  const bands = runsOf(byText, ([slice]) => slice.ruledOff);
  const rowsAreRuled = bands.length > 3 && bands.length > 0.5 * byText.length;
  const isWholeRow = ([{ cells }]: Run<Slice>) =>
    cells.length > 1 && cells[0]?.first === 0;
  const isOneRow = (band: Run<Slice>[]) =>
    rowsAreRuled &&
    (band.length < 3 || countOf(band, isWholeRow) < 2) &&
    !band
      .slice(1)
      .some(part => isWholeRow(part) && part[0].gapAbove > leading + 0.25);
  const rows = bands
    .flatMap(band => (isOneRow(band) ? [band.flat() as Run<Slice>] : band))
    .map(([first, ...rest]) => {
      const all: Run<Line> = [
        ...first.lines,
        ...rest.flatMap(slice => slice.lines),
      ];
      return rest.length
        ? { ...first, lines: all, cells: cellsOf(all, columns) }
        : first;
    });
  shareMergedCells(rows, probes, rules);
  return distinctRows(rows.map(row => row.cells));
}
