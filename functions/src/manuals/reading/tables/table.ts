import type { Rect } from '../geometry';
import type { Phrase } from '../layout/phrases';

export interface Cell {
  /** The first and last column that it covers. */
  first: number;
  last: number;
  phrases: Phrase[];
}

/** Cells with text, left to right. A cell merged over several rows is the same object in each. */
export type Row = Cell[];

export interface Table extends Rect {
  /** The left edge of each column. */
  columns: number[];
  rows: Row[];
  /** Its columns are drawn, not inferred from alignment. */
  ruled: boolean;
  order: number;
}

export const isTable = (item: Rect): item is Table => 'rows' in item;

export const phrasesIn = (row: Row): Phrase[] =>
  row.flatMap(cell => cell.phrases);

/** Which of the intervals beginning at `edges` holds the position. */
export const intervalAt = (edges: number[], position: number): number =>
  Math.max(
    0,
    edges.findLastIndex(edge => edge <= position),
  );

/** Leaves out empty rows, and those that hold only cells merged into a neighbour. */
export function distinctRows(rows: Row[]): Row[] {
  const isPartOf = (row: Row, other?: Row) =>
    row.every(cell => other?.includes(cell));
  return rows
    .filter((row, index) => !isPartOf(row, rows[index - 1]))
    .filter((row, index, kept) => !isPartOf(row, kept[index + 1]));
}
