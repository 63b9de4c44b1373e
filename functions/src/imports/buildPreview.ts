import { compact, range, sortBy } from 'es-toolkit';
import type { PayloadOf } from '@models/common/Operation';
import type { previewImport } from '@models/imports/ImportOperations';
import { listUnmappedFields } from '@models/imports/ImportOptions';
import type { ImportPreview } from '@models/imports/ImportPreview';
import { loadOwnUpload } from '@server/media/attachments';
import type { Context } from '@server/pipeline/context';
import { compareWithStored } from './compareWithStored';
import { toExcerpt } from './parsing/fieldReader';
import {
  listHeaderCandidates,
  locateTable,
  type Table,
} from './parsing/locateTable';
import { parseTable } from './parsing/parseTable';
import { getCellText } from './reading/sheet';
import { readUploadedSheets } from './readUploadedSheets';

/** Each compared row costs a read, and every change of an option repeats the preview. */
const COMPARED_ROW_COUNT = 2000;
const SAMPLE_ROW_COUNT = 5;
const SAMPLE_REJECTION_COUNT = 100;

function describeColumns({
  header,
  dataRows,
}: Table): ImportPreview['columns'] {
  const samples: string[] = [];
  for (const { cells } of dataRows.slice(0, COMPARED_ROW_COUNT)) {
    cells.forEach((cell, index) => (samples[index] ||= getCellText(cell)));
  }
  return range(Math.max(header.length, samples.length)).map(index => ({
    name: toExcerpt(getCellText(header[index]).replace(/\s+/g, ' ')),
    sample: toExcerpt(samples[index] ?? ''),
  }));
}

export async function buildPreview(
  context: Context,
  { kind, fileKey, options }: PayloadOf<typeof previewImport>,
): Promise<ImportPreview> {
  await loadOwnUpload(context, fileKey);
  const sheets = await readUploadedSheets(context.server, fileKey);
  const table = locateTable(kind, sheets, options);
  const isMapped = listUnmappedFields(kind, table.layout.columns).length === 0;
  const { accepted, rejected, questions } = isMapped
    ? parseTable(kind, table, options)
    : { accepted: [], rejected: [], questions: {} };
  const compared = accepted.slice(0, COMPARED_ROW_COUNT);
  const { newLines, existingCount, conflicts } = await compareWithStored(
    context,
    kind,
    compared,
  );
  const uncomparedCount = accepted.length - compared.length;
  const rejections = sortBy([...rejected, ...conflicts], ['line']);
  return {
    sheetNames: sheets.map(({ name }) => name),
    layout: table.layout,
    leadingRows: listHeaderCandidates(table.sheet).map(({ line, cells }) => ({
      line,
      text: toExcerpt(compact(cells.map(getCellText)).join(' | ')),
    })),
    columns: describeColumns(table),
    questions,
    counts: {
      added: newLines.length + uncomparedCount,
      existing: existingCount,
      rejected: rejections.length,
    },
    uncomparedCount,
    sampleRows: newLines.slice(0, SAMPLE_ROW_COUNT),
    sampleRejections: rejections.slice(0, SAMPLE_REJECTION_COUNT),
  };
}
