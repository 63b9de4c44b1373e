import { type CellObject, utils, write } from '@e965/xlsx';
import { range } from 'es-toolkit';
import { type Language, LANGUAGES } from '@models/common/Language';
import { IMPORT_STRINGS } from '@models/imports/ImportStrings';
import { describeRejection, type Rejection } from '@models/imports/Rejection';
import type { Table } from './parsing/locateTable';
import type { Cell } from './reading/sheet';

/** The line number and the reason, which precede the original columns. */
const REPORT_COLUMN_WIDTHS = [16, 80];
const DATA_COLUMN_WIDTH = 22;
/** Excel's limit. */
const MAX_CELL_LENGTH = 32_767;

/** A cell in the text format `@` is never evaluated, and keeps leading zeros when it is edited. */
const toCellObject = (cell: Cell): CellObject =>
  typeof cell === 'string'
    ? { t: 's', v: cell.slice(0, MAX_CELL_LENGTH), z: '@' }
    : { t: 'n', v: cell.value, z: cell.numberFormat };

const isRejectedLinesFile = ({ header }: Table): boolean =>
  LANGUAGES.some(language => header[0] === IMPORT_STRINGS[language].lineColumn);

/** An xlsx file of the rejected lines with their reasons, which can be corrected and imported. */
export function writeRejectedLines(
  table: Table,
  rejections: Rejection[],
  language: Language,
): Buffer {
  const strings = IMPORT_STRINGS[language];
  const firstColumn = isRejectedLinesFile(table)
    ? REPORT_COLUMN_WIDTHS.length
    : 0;
  const header = table.header.slice(firstColumn);
  const rejectionsByLine = new Map(
    rejections.map(rejection => [rejection.line, rejection]),
  );

  const rows: Cell[][] = [
    [strings.lineColumn, strings.reasonColumn, ...header],
  ];
  for (const { line, cells } of table.dataRows) {
    const rejection = rejectionsByLine.get(line);
    if (!rejection) {
      continue;
    }
    const reason = describeRejection(rejection, language);
    const values = cells.slice(firstColumn);
    // Shifted values go to the right of the named columns, so that they cannot be imported uncorrected.
    rows.push(
      rejection.code === 'tooManyFields'
        ? [
            String(line),
            `${reason} ${strings.moveValues}`,
            ...header.map(() => ''),
            ...values,
          ]
        : [String(line), reason, ...values],
    );
  }

  const worksheet = utils.aoa_to_sheet(
    rows.map(row => row.map(toCellObject)),
    { dense: true },
  );
  worksheet['!cols'] = range(REPORT_COLUMN_WIDTHS.length + header.length).map(
    index => ({
      wch: REPORT_COLUMN_WIDTHS[index] ?? DATA_COLUMN_WIDTH,
    }),
  );
  return write(utils.book_new(worksheet, strings.fileSuffix), {
    type: 'buffer',
    bookSST: true,
    compression: true,
  });
}
