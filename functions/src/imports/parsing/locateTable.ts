import { isEqual, maxBy } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import { IMPORT_LIMITS } from '@models/imports/ImportLimits';
import {
  type ImportKind,
  type ImportOptions,
  listUnmappedFields,
  NO_HEADER,
  type TableLayout,
} from '@models/imports/ImportOptions';
import {
  type Cell,
  getCellText,
  type Sheet,
  type SheetRow,
} from '@server/imports/reading/sheet';
import { guessColumns } from './guessColumns';

export interface Table {
  sheet: Sheet;
  layout: TableLayout;
  /** Empty with NO_HEADER. */
  header: Cell[];
  /** The rows below the header, without repetitions of it. */
  dataRows: SheetRow[];
}

const HEADER_CANDIDATE_COUNT = 30;

export const listHeaderCandidates = ({ rows }: Sheet): SheetRow[] =>
  rows.slice(0, HEADER_CANDIDATE_COUNT);

/** Orders rows by required fields matched, then by all fields matched, then by filled cells. */
function scoreHeader(kind: ImportKind, row: SheetRow): number {
  const cells = row.cells.slice(0, IMPORT_LIMITS.columnCount);
  const columns = guessColumns(kind, cells);
  return (
    -100 * listUnmappedFields(kind, columns).length +
    10 * Object.keys(columns).length +
    Math.min(cells.filter(getCellText).length, 3)
  );
}

function guessSheetIndex(kind: ImportKind, sheets: Sheet[]): number {
  const scores = sheets.map(sheet =>
    Math.max(...listHeaderCandidates(sheet).map(row => scoreHeader(kind, row))),
  );
  return scores.indexOf(Math.max(...scores));
}

const guessHeaderLine = (kind: ImportKind, sheet: Sheet): number =>
  maxBy(listHeaderCandidates(sheet), row => scoreHeader(kind, row))?.line ??
  NO_HEADER;

/** Guesses the sheet, header line and columns that `options` does not name. */
export function locateTable(
  kind: ImportKind,
  sheets: Sheet[],
  options: ImportOptions,
): Table {
  const sheetIndex = options.sheetIndex ?? guessSheetIndex(kind, sheets);
  const sheet = sheets[sheetIndex];
  if (!sheet) {
    throw new Refusal('invalid', { field: 'options.sheetIndex' });
  }
  const { columnCount, rowCount } = IMPORT_LIMITS;
  if (sheet.rows.some(({ cells }) => cells.length > columnCount)) {
    throw new Refusal('importTooManyColumns', { limit: columnCount });
  }
  const headerLine = options.headerLine ?? guessHeaderLine(kind, sheet);
  const header =
    sheet.rows.find(({ line }) => line === headerLine)?.cells ?? [];
  const dataRows = sheet.rows.filter(
    ({ line, cells }) => line > headerLine && !isEqual(cells, header),
  );
  if (dataRows.length > rowCount) {
    throw new Refusal('importTooManyRows', { limit: rowCount });
  }
  const columns = guessColumns(kind, header, options.columns);
  return {
    sheet,
    layout: { sheetIndex, headerLine, columns },
    header,
    dataRows,
  };
}
