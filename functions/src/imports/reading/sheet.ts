/** An xlsx cell that stores a number. */
export interface NumericCell {
  value: number;
  numberFormat: string;
  /** `value` in `numberFormat`, always with a decimal point. */
  formatted: string;
}

/** An xlsx date is the text YYYY-MM-DD. */
export type Cell = string | NumericCell;

export interface SheetRow {
  line: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  /** In delimited text, an unquoted delimiter shifts the remaining cells of its row. */
  isDelimited: boolean;
  /** Excludes empty rows. */
  rows: SheetRow[];
}

/** Spreadsheets replace any digit after the fifteenth with zero. */
const MIN_TRUNCATED_NUMBER = 1e15;

/** Formats such as `000000` and `"SN-"0000` are part of an identifier; `#,##0.00` is not. */
const IDENTIFIER_FORMAT = /^(?:[0#\s/-]|\\.|"[^"]*")+$/;

export function getCellText(cell: Cell = ''): string {
  if (typeof cell === 'string') {
    return cell
      .replace(/[\0\p{Zs}]/gu, ' ')
      .trim()
      .normalize('NFC')
      .toWellFormed();
  }
  if (cell.value >= MIN_TRUNCATED_NUMBER) {
    return cell.value.toExponential();
  }
  return Number.isInteger(cell.value) &&
    IDENTIFIER_FORMAT.test(cell.numberFormat)
    ? cell.formatted.trim()
    : String(cell.value);
}

export const hasContent = ({ cells }: SheetRow): boolean =>
  cells.some(cell => getCellText(cell) !== '');
