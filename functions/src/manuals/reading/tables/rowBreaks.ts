import { around } from '../geometry';
import {
  phraseOf,
  writtenTogether,
  type Line,
  type Phrase,
} from '../layout/phrases';
import { isRuledOff, type Rules } from '../layout/rules';
import { countOf, lastOf, pairsOf, quantile, runsOf, type Run } from '../lists';
import { startsListItem } from '../vocabulary';
import { intervalAt, type Cell, type Row } from './table';

/** Lines that certainly belong to one row. */
interface Slice {
  lines: Run<Line>;
  cells: Row;
  ruledOff: boolean;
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
    const slack = Math.min(phrase.size, (phrase.right - phrase.left) / 2);
    const first = intervalAt(columns, phrase.left + slack);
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

function slicesOf(lines: Line[], columns: number[], rules: Rules): Slice[] {
  const isRuled = (upper: Line, lower: Line) =>
    isRuledOff(upper, lastOf(lower.phrases), rules);
  const groups = runsOf(lines, (line, open) => isRuled(lastOf(open), line))
    .flatMap(band =>
      writtenTogether(band, line => line.phrases.map(phrase => phrase.order)),
    )
    .flatMap(group =>
      areParallelLists(group) ? runsOf(group, () => true) : [group],
    );
  return groups.map((group, index) => {
    const above = groups[index - 1]?.at(-1);
    return {
      lines: group,
      cells: cellsOf(group, columns),
      ruledOff: above ? isRuled(above, group[0]) : false,
      gapAbove: above ? (group[0].top - above.bottom) / above.size : 0,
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

/** Groups the lines of a table into rows: by its rules where it has enough, else by spacing and wording. */
export function rowsOf(lines: Line[], columns: number[], rules: Rules): Row[] {
  const slices = slicesOf(lines, columns, rules);
  const gaps = pairsOf(lines).map(
    ([upper, lower]) => (lower.top - upper.bottom) / upper.size,
  );
  const leading = Math.min(
    0.6,
    quantile(
      gaps.filter(gap => gap > 0),
      0.1,
    ),
  );
  const byText = runsOf(
    slices,
    (slice, open) => slice.ruledOff || startsRow(slice, open, leading),
  );
  const bands = runsOf(byText, ([slice]) => slice.ruledOff);
  const rowsAreRuled = bands.length > 3 && bands.length > 0.5 * byText.length;
  const isWholeRow = ([{ cells }]: Run<Slice>) => cells.length > 1;
  return bands
    .flatMap(band =>
      rowsAreRuled && !band.every(isWholeRow) && band.length < 3
        ? [band.flat()]
        : band,
    )
    .map(row =>
      row.length === 1 && row[0]
        ? row[0].cells
        : cellsOf(
            row.flatMap(slice => slice.lines),
            columns,
          ),
    );
}
