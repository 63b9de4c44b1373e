import { around } from '../geometry';
import type { Line } from '../layout/phrases';
import { isRuledOff, type Rules } from '../layout/rules';
import { countOf, lastOf, pairsOf, quantile, runsOf, type Run } from '../lists';
import { startsListItem } from '../vocabulary';
import {
  cellsOf,
  gapBetween,
  isBold,
  openingOf,
  probesOf,
  readsOn,
  slicesOf,
  subdivides,
  type Slice,
} from './slices';
import { distinctRows, phrasesIn, type Cell, type Row } from './table';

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
    !pairsOf(band.flat().flatMap(slice => slice.lines)).some(pair =>
      subdivides(...pair),
    ) &&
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
