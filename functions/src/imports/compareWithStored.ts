import type { ImportKind } from '@models/imports/ImportOptions';
import type { Rejection } from '@models/imports/Rejection';
import type { Context } from '@server/pipeline/context';
import type { ImportTarget } from './importTarget';
import { machineTarget } from './machineTarget';
import { type AcceptedLine, ROW_FORMATS } from './parsing/parseTable';
import { describeConflict } from './parsing/rowFormat';
import { partTarget } from './partTarget';

export const IMPORT_TARGETS: Record<ImportKind, ImportTarget> = {
  machines: machineTarget,
  parts: partTarget,
};

interface Comparison {
  newLines: AcceptedLine[];
  existingCount: number;
  conflicts: Rejection[];
}

export async function compareWithStored(
  context: Context,
  kind: ImportKind,
  lines: AcceptedLine[],
): Promise<Comparison> {
  const format = ROW_FORMATS[kind];
  const storedRows = await Promise.all(
    lines.map(({ row }) => IMPORT_TARGETS[kind].findStored(context, row)),
  );
  const comparison: Comparison = {
    newLines: [],
    existingCount: 0,
    conflicts: [],
  };
  for (const [index, { line, row }] of lines.entries()) {
    const stored = storedRows[index];
    if (!stored) {
      comparison.newLines.push({ line, row });
    } else if (format.isConflict(stored, row)) {
      const values = describeConflict(format, stored, row);
      comparison.conflicts.push({ line, code: 'conflictWithStored', values });
    } else {
      comparison.existingCount += 1;
    }
  }
  return comparison;
}
