import {
  around,
  heightOf,
  holdsMiddleOf,
  middleX,
  middleY,
  widthOf,
} from '../geometry';
import { linesOf, type Phrase } from '../layout/phrases';
import { ruleBetween, type Rule, type Rules } from '../layout/rules';
import { countOf, lastOf, pairsOf, runsOf, sumOf } from '../lists';
import { afterSignalWord, COLUMN_TITLE, isListMarker } from '../vocabulary';
import { gridsOf, type Grid } from './grids';
import { inferGrids } from './inferredGrids';
import { rowsOf } from './rowBreaks';
import {
  distinctRows,
  intervalAt,
  phrasesIn,
  type Cell,
  type Row,
  type Table,
} from './table';

/** Rules closer than this are one double line. */
const NARROWEST_CELL = 5;
const MAX_CELLS = 10_000;

/** The room between two neighbouring rules. */
interface Track {
  start: number;
  middle: number;
}

function tracksOf(rules: Rule[], from: number, to: number): Track[] {
  const positions = [from, ...rules.map(rule => rule.at), to].sort(
    (a, b) => a - b,
  );
  const lines = runsOf(
    positions,
    (position, [first]) => position - first > NARROWEST_CELL,
  );
  return pairsOf(lines).map(([before, after]) => ({
    start: before[0],
    middle: (lastOf(before) + after[0]) / 2,
  }));
}

/** One cell for each place of the grid; places without a rule between them share theirs. */
function cellsOf(grid: Grid, columns: Track[], bands: Track[]): Cell[][] {
  const cells: Cell[][] = [];
  bands.forEach((band, index) => {
    const bandAbove = bands[index - 1];
    const row: Cell[] = [];
    const spans = runsOf(columns, (column, open) =>
      Boolean(
        ruleBetween(
          grid.vertical,
          lastOf(open).middle,
          column.middle,
          band.middle,
        ),
      ),
    );
    for (const span of spans) {
      const first = row.length;
      const last = first + span.length - 1;
      const above = cells[index - 1]?.[first];
      const merged =
        bandAbove &&
        above?.first === first &&
        above.last === last &&
        !span.some(column =>
          ruleBetween(
            grid.horizontal,
            bandAbove.middle,
            band.middle,
            column.middle,
          ),
        );
      const cell = merged ? above : { first, last, phrases: [] };
      row.push(...span.map(() => cell));
    }
    cells.push(row);
  });
  return cells;
}

/** Cells that hold columns of their own mean that the rules are a frame, or only some of the columns. */
function hidesColumns(cells: Cell[]): boolean {
  const lines = cells.flatMap(cell => linesOf(cell.phrases));
  const hidden = sumOf(lines, line =>
    Math.max(
      0,
      countOf(line.phrases, phrase => !isListMarker(phrase.text)) - 1,
    ),
  );
  return hidden > 0.4 * lines.length;
}

/** Where only the columns are ruled, the rows must be told from the text. */
function withUnruledRows(rows: Row[], columns: number[], rules: Rules): Row[] {
  return rows.flatMap((row, index) => {
    const lineCounts = row.map(cell =>
      cell.phrases.length > 1 ? linesOf(cell.phrases).length : 1,
    );
    const least = rows.length > 3 || (index === 0 && rows.length > 1) ? 4 : 2;
    const sharesCell = row.some(
      cell =>
        rows[index - 1]?.includes(cell) || rows[index + 1]?.includes(cell),
    );
    if (
      sharesCell ||
      (lineCounts[0] ?? 0) < least ||
      countOf(lineCounts, count => count >= least) < 2
    ) {
      return [row];
    }
    const inner = rowsOf(linesOf(phrasesIn(row)), columns, rules);
    return countOf(inner, cells => cells.length > 1) >= least ? inner : [row];
  });
}

const isSafetyNotice = (rows: Row[]): boolean =>
  rows.every(row => row.length < 3) &&
  rows.length < 4 &&
  phrasesIn(rows[0] ?? []).some(phrase => afterSignalWord(phrase.text) === '');

const framesColumnsOfText = (rows: Row[]): boolean =>
  rows.length < 3 &&
  rows.some(row => row.every(cell => cell.phrases.length > 15));

function tableIn(grid: Grid, phrases: Phrase[]): Table | null {
  const tracks = tracksOf(grid.vertical, grid.left, grid.right);
  const bands = tracksOf(grid.horizontal, grid.top, grid.bottom);
  if (tracks.length < 2 || tracks.length * bands.length > MAX_CELLS) {
    return null;
  }
  const places = cellsOf(grid, tracks, bands);
  const columns = tracks.map(track => track.start);
  const tops = bands.map(band => band.start);
  for (const phrase of phrases) {
    places[intervalAt(tops, middleY(phrase))]?.[
      intervalAt(columns, middleX(phrase))
    ]?.phrases.push(phrase);
  }

  const cells = [...new Set(places.flat())];
  const filled = cells.filter(cell => cell.phrases.length > 0);
  if (filled.length < 0.25 * cells.length || hidesColumns(filled)) {
    return null;
  }
  const distinct = distinctRows(
    places.map(band =>
      [...new Set(band)].filter(cell => cell.phrases.length > 0),
    ),
  );
  const rows = withUnruledRows(distinct, columns, grid);
  const inRows = new Set(rows.filter(row => row.length > 1).flatMap(phrasesIn));
  const onlyHeader = rows.length === 1 && phrases.every(phrase => phrase.bold);
  if (
    inRows.size < 0.3 * phrases.length ||
    onlyHeader ||
    framesColumnsOfText(rows) ||
    isSafetyNotice(distinct)
  ) {
    return null;
  }
  const { left, top, right, bottom } = grid;
  return {
    left,
    top,
    right,
    bottom,
    columns,
    rows,
    ruled: true,
    order: phrases[0]?.order ?? 0,
  };
}

/** A header may stand on top of the grid, with no rules of its own. */
function headerAbove(table: Table, phrases: Phrase[]): Row {
  const above = phrases.filter(phrase =>
    holdsMiddleOf(
      {
        left: table.left,
        right: table.right,
        top: table.top - 1.5 * phrase.size,
        bottom: table.top,
      },
      phrase,
    ),
  );
  const cells = above.map(phrase => {
    const column = intervalAt(table.columns, phrase.left + phrase.size);
    return { first: column, last: column, phrases: [phrase] };
  });
  const named = above.every(
    phrase => phrase.bold || COLUMN_TITLE.test(phrase.text),
  );
  const apart = pairsOf(cells).every(
    ([before, after]) => before.first < after.first,
  );
  const numbered = /^\d/.test(above[0]?.text ?? '');
  return cells.length > 1 && named && apart && !numbered ? cells : [];
}

/** The tables whose cells follow from their rules, and the phrases outside them. */
export function ruledTablesOf(
  phrases: Phrase[],
  rules: Rules,
): { tables: Table[]; outside: Phrase[] } {
  const tables: Table[] = [];
  let outside = phrases;
  const areaOf = (grid: Grid) => widthOf(grid) * heightOf(grid);
  const grids = [...gridsOf(rules), ...inferGrids(phrases, rules)];
  for (const grid of grids.sort((a, b) => areaOf(a) - areaOf(b))) {
    const inside = outside.filter(phrase => holdsMiddleOf(grid, phrase));
    const table = inside.length > 1 && tableIn(grid, inside);
    if (table) {
      const header = headerAbove(table, outside);
      const taken = new Set([...inside, ...phrasesIn(header)]);
      tables.push(
        header.length
          ? {
              ...table,
              top: around(phrasesIn(header)).top,
              rows: [header, ...table.rows],
            }
          : table,
      );
      outside = outside.filter(phrase => !taken.has(phrase));
    }
  }
  return { tables, outside };
}
