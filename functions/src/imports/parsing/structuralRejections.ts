import type { Rejection } from '@models/imports/Rejection';
import { getCellText, type SheetRow } from '@server/imports/reading/sheet';
import type { Table } from './locateTable';

const TOTALS_LABEL =
  /^((grand |sub-?)?total[es]?|totaux|sum|(zwischen|gesamt)?summe|gesamt) ?:?$/i;

const isTotalsRow = ({ cells }: SheetRow): boolean =>
  TOTALS_LABEL.test(getCellText(cells.find(getCellText))) &&
  // Any other word, such as a model after the customer "Total", makes it a data row.
  cells.filter(cell => /\p{L}/u.test(getCellText(cell))).length === 1;

function getMaxFieldCount({ sheet, header, dataRows }: Table): number {
  if (!sheet.isDelimited || header.length === 0) {
    return Infinity;
  }
  // Some exports end every line except the header with a delimiter.
  const hasTrailingDelimiters =
    dataRows.length > 1 &&
    dataRows.every(
      ({ cells }) => cells.length > header.length && cells.at(-1) === '',
    );
  return header.length + (hasTrailingDelimiters ? 1 : 0);
}

/** Rejects the rows whose cells do not correspond to the header. */
export function listStructuralRejections(table: Table): Rejection[] {
  const expected = getMaxFieldCount(table);
  return table.dataRows.flatMap((row): Rejection[] => {
    const { line, cells } = row;
    if (cells.length > expected) {
      const values = { count: cells.length, expected };
      return [{ line, code: 'tooManyFields', values }];
    }
    return isTotalsRow(row) ? [{ line, code: 'totalsRow' }] : [];
  });
}
