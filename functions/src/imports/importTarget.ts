import type { ImportRow } from '@models/imports/ImportPreview';
import type { Context } from '@server/pipeline/context';

/** The stored records that one kind of import adds to. */
export interface ImportTarget<Row = ImportRow> {
  /** Rows per commit. */
  batchSize: number;
  /** Rows are committed in this order, so that those which share documents share a batch. */
  getSortKey?(row: Row): string;
  /** The stored record with the key of `row`. */
  findStored(context: Context, row: Row): Promise<Row | null>;
  /** Returns the new records' ids, in the order of `rows`. */
  addRows(context: Context, rows: Row[]): Promise<string[]>;
}
