import { z } from 'zod';
import { currencySchema } from '@models/common/Money';

export const IMPORT_KINDS = ['machines', 'parts'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_FIELDS = {
  machines: ['serial', 'model', 'customer', 'installDate', 'site'],
  parts: ['number', 'name', 'price', 'currency', 'stock'],
} as const;
export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];

export const REQUIRED_FIELDS: Record<ImportKind, readonly ImportField[]> = {
  machines: ['serial', 'model'],
  parts: ['number', 'name'],
};

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** The `headerLine` of a sheet whose first row is data. */
export const NO_HEADER = 0;

const indexSchema = z.int().nonnegative();

/** How to read a file. An omitted option is derived from the file. */
export const importOptionsSchema = z
  .object({
    sheetIndex: indexSchema,
    headerLine: z.int().min(NO_HEADER),
    /** The column index of each field. Null leaves the field unmapped. */
    columns: z.partialRecord(
      z.enum([...IMPORT_FIELDS.machines, ...IMPORT_FIELDS.parts]),
      indexSchema.nullable(),
    ),
    dateOrder: z.enum(DATE_ORDERS),
    decimalMark: z.enum(DECIMAL_MARKS),
    /** Applies to prices whose line does not identify a currency. */
    currency: currencySchema,
  })
  .partial();
export type ImportOptions = z.output<typeof importOptionsSchema>;

export type TableLayout = Required<
  Pick<ImportOptions, 'sheetIndex' | 'headerLine' | 'columns'>
>;
export type ColumnMapping = TableLayout['columns'];

export const listUnmappedFields = (
  kind: ImportKind,
  columns: ColumnMapping,
): ImportField[] =>
  REQUIRED_FIELDS[kind].filter(field => typeof columns[field] !== 'number');
