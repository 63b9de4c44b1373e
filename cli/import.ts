import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { z } from 'zod';
import { checkImportFileSize } from '@models/imports/ImportLimits';
import {
  type ColumnMapping,
  IMPORT_FIELDS,
  type ImportKind,
  importOptionsSchema,
  listUnmappedFields,
} from '@models/imports/ImportOptions';
import type { ImportQuestions } from '@models/imports/ImportPreview';
import { describeRejection } from '@models/imports/Rejection';
import { locateTable, type Table } from '@server/imports/parsing/locateTable';
import { parseTable } from '@server/imports/parsing/parseTable';
import { readSheets } from '@server/imports/reading/readSheets';
import { getCellText, type Sheet } from '@server/imports/reading/sheet';
import { throwFileError } from './fileErrors';
import { printProgress, printResult } from './output';

const flagsSchema = importOptionsSchema
  .pick({ dateOrder: true, decimalMark: true, currency: true })
  .extend({
    sheet: z.string().optional(),
    headerLine: z.coerce.number().int().nonnegative().optional(),
    column: z.array(z.string()).default([]),
  });
type Flags = z.output<typeof flagsSchema>;

/** Resolves a name, or a position counted from 1, to an index into `names`. */
function findIndex(names: string[], nameOrPosition: string): number {
  const byName = names.findIndex(
    name => name.toLowerCase() === nameOrPosition.toLowerCase(),
  );
  const index = byName >= 0 ? byName : Number(nameOrPosition) - 1;
  if (!Number.isInteger(index) || index < 0) {
    throw new Error(
      `"${nameOrPosition}" is not one of ${JSON.stringify(names)}.`,
    );
  }
  return index;
}

function parseColumnFlags(
  kind: ImportKind,
  { header }: Table,
  assignments: string[],
): ColumnMapping {
  const fields = IMPORT_FIELDS[kind];
  return Object.fromEntries(
    assignments.map(assignment => {
      const [, field, column] = /^(\w+)=(.*)$/s.exec(assignment) ?? [];
      if (!fields.some(known => known === field)) {
        throw new Error(
          `--column "${assignment}" must be FIELD=COLUMN, where FIELD is one of ${fields.join(
            ', ',
          )}.`,
        );
      }
      return [
        field,
        column ? findIndex(header.map(getCellText), column) : null,
      ];
    }),
  );
}

function selectTable(kind: ImportKind, sheets: Sheet[], flags: Flags): Table {
  const sheetNames = sheets.map(({ name }) => name);
  const guessed = locateTable(kind, sheets, {
    sheetIndex: flags.sheet ? findIndex(sheetNames, flags.sheet) : undefined,
    headerLine: flags.headerLine,
  });
  const table = locateTable(kind, sheets, {
    ...guessed.layout,
    columns: parseColumnFlags(kind, guessed, flags.column),
  });
  const [unmappedField] = listUnmappedFields(kind, table.layout.columns);
  if (unmappedField) {
    const names = JSON.stringify(table.header.map(getCellText));
    throw new Error(
      `No column for "${unmappedField}" was found in ${names}. Choose one with --column ${unmappedField}=COLUMN.`,
    );
  }
  return table;
}

function printMapping({ header, layout }: Table): void {
  for (const [field, index] of Object.entries(layout.columns)) {
    if (index !== null) {
      printProgress(
        `${field}: column ${index + 1} ${JSON.stringify(
          getCellText(header[index]),
        )}`,
      );
    }
  }
}

function printOpenQuestions(
  { dateOrder, decimalMark, currency }: ImportQuestions,
  flags: Flags,
): void {
  if (dateOrder && !flags.dateOrder) {
    printProgress(
      `Line ${dateOrder.line}: "${dateOrder.text}" is ambiguous. Pass --date-order dayFirst or monthFirst.`,
    );
  }
  if (decimalMark && !flags.decimalMark) {
    printProgress(
      `Line ${decimalMark.line}: "${decimalMark.text}" is ambiguous. Pass --decimal-mark point or comma.`,
    );
  }
  if (currency && !flags.currency) {
    const assumption = currency.proposed
      ? `; ${currency.proposed} is assumed`
      : '';
    printProgress(
      `Line ${currency.line}: "${currency.text}" does not identify a currency${assumption}. Pass --currency CODE.`,
    );
  }
}

async function printImport(
  kind: ImportKind,
  file: string,
  flags: Flags,
): Promise<void> {
  checkImportFileSize({ name: basename(file), size: (await stat(file)).size });
  const table = selectTable(
    kind,
    await readSheets(await readFile(file)),
    flags,
  );
  const { accepted, rejected, questions } = parseTable(kind, table, flags);
  printMapping(table);
  printOpenQuestions(questions, flags);
  printResult({
    accepted: accepted.map(({ row }) => ({ ...row, site: undefined })),
    rejected: rejected.map(rejection => ({
      line: rejection.line,
      reason: describeRejection(rejection, 'en'),
    })),
  });
}

export async function previewFile(
  kind: ImportKind,
  file: string,
  flags: unknown,
): Promise<void> {
  try {
    await printImport(kind, file, flagsSchema.parse(flags));
  } catch (cause) {
    await throwFileError(file, cause);
  }
}
