import { utils, write } from '@e965/xlsx';
import type { ImportKind, ImportOptions } from '@models/imports/ImportOptions';
import { describeRejection } from '@models/imports/Rejection';
import { locateTable } from '@server/imports/parsing/locateTable';
import { parseTable } from '@server/imports/parsing/parseTable';
import { readSheets } from '@server/imports/reading/readSheets';

/** `sheets` maps a name to its rows, or to a SheetJS worksheet. */
export function createXlsx(
  sheets: Record<string, unknown[][] | object>,
): Buffer {
  const workbook = utils.book_new();
  for (const [name, sheet] of Object.entries(sheets)) {
    utils.book_append_sheet(
      workbook,
      Array.isArray(sheet) ? utils.aoa_to_sheet(sheet) : sheet,
      name,
    );
  }
  return write(workbook, { type: 'buffer', compression: true });
}

/** Serials are `M-00000` onwards. Every customer's machines are spread over the file. */
export const createMachinesCsv = (
  rowCount: number,
  { customerCount = 3, modelCount = 2 } = {},
) =>
  [
    'Serial,Model,Customer,Install date',
    ...Array.from({ length: rowCount }, (_, index) =>
      [
        `M-${String(index).padStart(5, '0')}`,
        `Model ${index % modelCount}`,
        `Customer ${index % customerCount}`,
        '2024-03-01',
      ].join(','),
    ),
  ].join('\n');

export async function parseFile(
  kind: ImportKind,
  content: string | Buffer,
  options: ImportOptions = {},
) {
  const table = locateTable(
    kind,
    await readSheets(Buffer.from(content)),
    options,
  );
  const parsed = parseTable(kind, table, options);
  return {
    ...parsed,
    table,
    rows: parsed.accepted.map(({ row }) => row),
    reasons: parsed.rejected.map(
      rejection => `${rejection.line}: ${describeRejection(rejection, 'en')}`,
    ),
  };
}
