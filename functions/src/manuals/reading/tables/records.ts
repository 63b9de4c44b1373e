import type { TableCell } from '@models/manuals/Passage';
import { around, type Rect } from '../geometry';
import { paragraphsOf, type Typesetting } from '../layout/paragraphs';
import { linesOf } from '../layout/phrases';
import { shareOf } from '../lists';
import { SENTENCE_END } from '../vocabulary';
import {
  headerOf,
  headerRowsOf,
  isEvidentHeader,
  titlesOf,
  type TextOf,
} from './headers';
import {
  intervalAt,
  phrasesIn,
  type Cell,
  type Row,
  type Table,
} from './table';

const MAX_LABEL = 90;
const MAX_KEY = 200;
const EDGE_TOLERANCE = 12;

interface PlacedCell extends TableCell {
  column: number;
}

/** What a table's next part needs to know when it goes on in another column or on another page. */
export interface OpenTable {
  columns: number[];
  titles: string[][];
  /** The cells of the last row that a row with blank leading cells repeats. */
  keys: PlacedCell[];
  group: string | null;
}

/** A row with its headers, or with a single cell a note inside the table. */
export interface TableRecord {
  /** The label that stands over this row and its like. */
  group: string | null;
  cells: TableCell[];
  areas: Rect[];
}

function cellReader(typesetting: Typesetting): TextOf {
  const texts = new Map<Cell, string>();
  return cell => {
    const [only, second] = cell.phrases;
    const text =
      (second ? texts.get(cell) : only?.text) ??
      paragraphsOf(linesOf(cell.phrases), typesetting)
        .map(paragraph => paragraph.text)
        .join('\n');
    texts.set(cell, text);
    return text;
  };
}

/** For each column, the earlier table's column at the same place. Facing pages shift them all alike. */
function matchColumns(
  { columns, ruled }: Table,
  earlier: OpenTable,
): number[] | null {
  const sameCount = columns.length === earlier.columns.length;
  for (const shift of [0, (columns[0] ?? 0) - (earlier.columns[0] ?? 0)]) {
    const match = columns.map(edge =>
      intervalAt(earlier.columns, edge - shift + EDGE_TOLERANCE),
    );
    const coinciding = shareOf(columns, edge =>
      earlier.columns.some(
        other => Math.abs(edge - shift - other) < EDGE_TOLERANCE,
      ),
    );
    // The edges of unruled columns follow their text, so some of them move from page to page.
    const agrees = ruled
      ? sameCount && coinciding === 1
      : coinciding > (sameCount ? 0.55 : 0.75);
    if (agrees && new Set(match).size === match.length) {
      return match;
    }
  }
  return null;
}

function begin(
  table: Table,
  earlier: OpenTable | null,
  textOf: TextOf,
): { open: OpenTable; body: Row[] } {
  const { columns, ruled, rows } = table;
  const match = earlier && matchColumns(table, earlier);
  const headerRows = rows.length > 1 ? headerRowsOf(rows, textOf, ruled) : [];
  const outdone = headerRows.length > 0 && earlier?.titles.flat().length === 0;
  if (
    match &&
    !outdone &&
    !isEvidentHeader(rows[0] ?? [], rows.slice(1), textOf)
  ) {
    return {
      open: {
        ...earlier,
        columns,
        titles: match.map(column => earlier.titles[column] ?? []),
      },
      body: rows,
    };
  }
  const titles = titlesOf(headerRows, columns.length, textOf);
  const repeated =
    headerRows.length > 0 &&
    earlier?.titles.flat().join() === titles.flat().join();
  return {
    open: { columns, titles, keys: repeated ? earlier.keys : [], group: null },
    body: rows
      .slice(headerRows.length)
      .map(row => row.filter(cell => !headerRows.at(-1)?.includes(cell))),
  };
}

/** The row's own area, and apart from it each cell that it shares with other rows. */
function areasOf(row: Row, neighbours: (Row | undefined)[]): Rect[] {
  const shared = row.filter(cell =>
    neighbours.some(other => other?.includes(cell)),
  );
  const own = row.filter(cell => !shared.includes(cell));
  return [own, ...shared.map(cell => [cell])]
    .filter(cells => cells.length)
    .map(cells => around(phrasesIn(cells)));
}

/** How many columns make one entry, where a long list is set as several side by side. */
function entryWidth(
  { titles }: OpenTable,
  body: Row[],
  textOf: TextOf,
): number {
  const names = titles.map(column => column.join());
  if (names.some(Boolean)) {
    const width = names.indexOf(names[0] ?? '', 2);
    return width > 0 &&
      names[0] !== names[1] &&
      names.every((name, column) => name === names[column % width])
      ? width
      : names.length;
  }
  // The key to a drawing: "A Guard  B Fence".
  const isKey = (cell: Cell) => /^(?:\d{1,3}|[A-Z])$/.test(textOf(cell));
  const cells = body.flat();
  const keys = cells.filter(isKey).map(textOf);
  const alternate = cells.every(cell => isKey(cell) === (cell.first % 2 === 0));
  return names.length % 2 === 0 &&
    alternate &&
    new Set(keys).size === keys.length
    ? 2
    : names.length;
}

function oneEntryPerRow(open: OpenTable, body: Row[], textOf: TextOf): Row[] {
  const width = entryWidth(open, body, textOf);
  return Array.from(
    { length: Math.ceil(open.columns.length / width) },
    (_, list) =>
      body.map(row =>
        row.filter(cell => Math.floor(cell.first / width) === list),
      ),
  )
    .flat()
    .filter(row => row.length > 0);
}

/** The cell, if all that the row adds to the one above is a note that runs across its columns. */
function noteUnder(above: Row | undefined, row: Row): Cell | undefined {
  const [note, another] = row.filter(cell => !above?.includes(cell));
  const runsAcross =
    note &&
    row.length > 1 &&
    above?.some(cell => cell.first > note.first && cell.first <= note.last);
  return runsAcross && !another ? note : undefined;
}

const isGroupLabel = (text: string, next: Row | undefined): boolean =>
  next !== undefined &&
  next.length > 1 &&
  text.length <= MAX_LABEL &&
  !SENTENCE_END.test(text);

export function recordsOf(
  table: Table,
  earlier: OpenTable | null,
  typesetting: Typesetting,
): { records: TableRecord[]; open: OpenTable } {
  const textOf = cellReader(typesetting);
  const { open, body } = begin(table, earlier, textOf);
  const rows = oneEntryPerRow(open, body, textOf);
  const leftOf = (row: Row | undefined) => around(row?.[0]?.phrases ?? []).left;
  const blankRepeats =
    rows.length === body.length &&
    (!table.ruled || open.titles.some(titles => titles.length > 0));
  const records: TableRecord[] = [];
  /** Rows indented under a label end its group by returning to this edge. */
  let groupEdge = -Infinity;

  rows.forEach((row, index) => {
    const own = row.map(cell => ({
      column: cell.first,
      header: headerOf(cell, textOf(cell), open.titles),
      text: textOf(cell),
    }));
    const [first] = own;
    const next = rows[index + 1];
    const note = noteUnder(rows[index - 1], row);
    const above = records.at(-1);
    if (!first || own.every(cell => cell.header === cell.text)) {
      return;
    }
    const alone = own.length === 1 && first.column === 0;
    if (note && above) {
      above.cells.push({ header: '', text: textOf(note) });
      above.areas.push(around(note.phrases));
    } else if (alone && isGroupLabel(first.text, next)) {
      open.group = first.text.replaceAll('\n', ' ');
      open.keys = [];
      groupEdge =
        !table.ruled && leftOf(next) > leftOf(row) + 4
          ? leftOf(row) + 2
          : -Infinity;
    } else {
      const repeated = open.keys.filter(
        key => blankRepeats && key.column < first.column,
      );
      const cells = alone ? [{ ...first, header: '' }] : [...repeated, ...own];
      open.group = leftOf(row) < groupEdge ? null : open.group;
      open.keys = cells
        .slice(0, -1)
        .filter(cell => cell.text.length <= MAX_KEY);
      records.push({
        group: open.group,
        cells: cells.map(({ header, text }) => ({ header, text })),
        areas: areasOf(row, [rows[index - 1], next]),
      });
    }
  });
  return { records, open };
}
