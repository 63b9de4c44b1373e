import type { ImportOptions } from '@models/imports/ImportOptions';
import type { ImportQuestions, ImportRow } from '@models/imports/ImportPreview';
import type { FieldReader } from './fieldReader';

export interface RowParser<Row> {
  questions: ImportQuestions;
  /** Throws `InvalidLineError`. */
  parseRow(reader: FieldReader): Row;
}

/** How the lines of one kind of import are parsed and compared. */
export interface RowFormat<Row = ImportRow> {
  /** Takes every line, because date order, decimal mark and currency belong to whole columns. */
  createParser(readers: FieldReader[], options: ImportOptions): RowParser<Row>;
  /** The value that is unique in the organisation. */
  getKey(row: Row): string;
  isConflict(existing: Row, incoming: Row): boolean;
  /** The values that `isConflict` compares. */
  describeRow(row: Row): string;
}

export const describeConflict = (
  format: RowFormat,
  existing: ImportRow,
  incoming: ImportRow,
): Record<'key' | 'existing' | 'incoming', string> => ({
  key: format.getKey(incoming),
  existing: format.describeRow(existing),
  incoming: format.describeRow(incoming),
});
