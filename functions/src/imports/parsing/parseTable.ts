import { sortBy } from 'es-toolkit';
import type { ImportKind, ImportOptions } from '@models/imports/ImportOptions';
import type { ImportQuestions, ImportRow } from '@models/imports/ImportPreview';
import type { Rejection, RejectionReason } from '@models/imports/Rejection';
import { FieldReader, InvalidLineError } from './fieldReader';
import type { Table } from './locateTable';
import { machineFormat } from './machineFormat';
import { partFormat } from './partFormat';
import { describeConflict, type RowFormat } from './rowFormat';
import { listStructuralRejections } from './structuralRejections';

export const ROW_FORMATS: Record<ImportKind, RowFormat> = {
  machines: machineFormat,
  parts: partFormat,
};

export interface AcceptedLine {
  line: number;
  row: ImportRow;
}

/** Every data row is in exactly one of the two lists, which are in file order. */
export interface ParsedTable {
  accepted: AcceptedLine[];
  rejected: Rejection[];
  questions: ImportQuestions;
}

const explainRepeatedKey = (
  format: RowFormat,
  first: AcceptedLine,
  row: ImportRow,
): RejectionReason => ({
  code: format.isConflict(first.row, row) ? 'conflictInFile' : 'duplicateLine',
  values: {
    ...describeConflict(format, first.row, row),
    firstLine: first.line,
  },
});

/** Deterministic, so that a resumed import can continue at an offset. The first valid line of a key wins. */
export function parseTable(
  kind: ImportKind,
  table: Table,
  options: ImportOptions,
): ParsedTable {
  const format = ROW_FORMATS[kind];
  const rejected = listStructuralRejections(table);
  const skippedLines = new Set(rejected.map(({ line }) => line));
  const readers = table.dataRows
    .filter(({ line }) => !skippedLines.has(line))
    .map(row => new FieldReader(row, table.header, table.layout.columns));
  const { questions, parseRow } = format.createParser(readers, options);

  const acceptedByKey = new Map<string, AcceptedLine>();
  for (const reader of readers) {
    const { line } = reader;
    try {
      const row = parseRow(reader);
      const first = acceptedByKey.get(format.getKey(row));
      if (first) {
        rejected.push({ line, ...explainRepeatedKey(format, first, row) });
      } else {
        acceptedByKey.set(format.getKey(row), { line, row });
      }
    } catch (error) {
      if (!(error instanceof InvalidLineError)) {
        throw error;
      }
      rejected.push({ line, ...error.reason });
    }
  }
  return {
    accepted: [...acceptedByKey.values()],
    rejected: sortBy(rejected, ['line']),
    questions,
  };
}
