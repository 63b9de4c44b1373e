import type { TableCell } from '@models/manuals/Passage';
import { around, type Rect } from '../geometry';
import { paragraphsOf, type Typesetting } from '../layout/paragraphs';
import { linesOf } from '../layout/phrases';
import { SENTENCE_END } from '../vocabulary';
import {
  headerOf,
  headerRowsOf,
  isEvidentHeader,
  titlesOf,
  type TextOf,
} from './headers';
import { phrasesIn, type Cell, type Row, type Table } from './table';

const MAX_LABEL = 90;
const MAX_KEY = 200;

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
  const tolerance = ruled ? 6 : 14;
  const sameCount = columns.length === earlier.columns.length;
  const shifts = sameCount
    ? [0, (columns[0] ?? 0) - (earlier.columns[0] ?? 0)]
    : [0];
  const matches = shifts.map(shift =>
    columns.map(edge =>
      earlier.columns.findIndex(
        other => Math.abs(edge - shift - other) < tolerance,
      ),
    ),
  );
  return (
    matches.find(match => !match.includes(-1) && (sameCount || !ruled)) ?? null
  );
}

function begin(
  table: Table,
  rows: Row[],
  earlier: OpenTable | null,
  textOf: TextOf,
): { open: OpenTable; body: Row[] } {
  const { columns, ruled } = table;
  const match = earlier && matchColumns(table, earlier);
  if (match && !isEvidentHeader(rows[0] ?? [], rows.slice(1), textOf)) {
    return {
      open: {
        ...earlier,
        columns,
        titles: match.map(column => earlier.titles[column] ?? []),
      },
      body: rows,
    };
  }
  const headerRows = headerRowsOf(rows, textOf, ruled);
  const titles = titlesOf(headerRows, columns.length, textOf);
  const repeated =
    headerRows.length > 0 &&
    earlier?.titles.flat().join() === titles.flat().join();
  return {
    open: { columns, titles, keys: repeated ? earlier.keys : [], group: null },
    body: rows.slice(headerRows.length),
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

export function recordsOf(
  table: Table,
  earlier: OpenTable | null,
  typesetting: Typesetting,
): { records: TableRecord[]; open: OpenTable } {
  const textOf = cellReader(typesetting);
  const { open, body } = begin(table, table.rows, earlier, textOf);
  const leftOf = (row: Row | undefined) => around(row?.[0]?.phrases ?? []).left;
  const hasHeader = open.titles.some(titles => titles.length > 0);
  const records: TableRecord[] = [];
  /** Rows indented under a label end its group by returning to this edge. */
  let groupEdge = -Infinity;

  // A header with nothing under it is the only place where its words stand.
  const rows = body.length ? body : table.rows;
  rows.forEach((row, index) => {
    const own = row.map(cell => ({
      column: cell.first,
      header: body.length ? headerOf(cell, open.titles) : '',
      text: textOf(cell),
    }));
    const [first] = own;
    const next = rows[index + 1];
    if (!first || own.every(cell => cell.header === cell.text)) {
      return;
    }
    const alone = own.length === 1 && first.column === 0;
    if (
      alone &&
      next &&
      next.length > 1 &&
      first.text.length <= MAX_LABEL &&
      !SENTENCE_END.test(first.text)
    ) {
      open.group = first.text.replaceAll('\n', ' ');
      groupEdge =
        !table.ruled && leftOf(next) > leftOf(row) + 4
          ? leftOf(row) + 2
          : -Infinity;
      open.keys = [];
      return;
    }
    if (leftOf(row) < groupEdge) {
      open.group = null;
    }
    const repeated =
      hasHeader || !table.ruled
        ? open.keys.filter(key => key.column < first.column)
        : [];
    const cells = alone ? [{ ...first, header: '' }] : [...repeated, ...own];
    open.keys = cells.slice(0, -1).filter(cell => cell.text.length <= MAX_KEY);
    records.push({
      group: open.group,
      cells: cells.map(({ header, text }) => ({ header, text })),
      areas: areasOf(row, [rows[index - 1], next]),
    });
  });
  return { records, open };
}
