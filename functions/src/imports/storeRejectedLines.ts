import type { PayloadOf } from '@models/common/Operation';
import type { exportRejectedLines } from '@models/imports/ImportOperations';
import { importRuns } from '@models/imports/ImportRun';
import { IMPORT_STRINGS } from '@models/imports/ImportStrings';
import type { StoredFile } from '@models/media/StoredFile';
import { storeFile } from '@server/media/attachments';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { locateTable } from './parsing/locateTable';
import { readBatches } from './readBatches';
import { readUploadedSheets } from './readUploadedSheets';
import { writeRejectedLines } from './rejectedLinesFile';

const XLSX_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export async function storeRejectedLines(
  context: Context,
  { importId, language }: PayloadOf<typeof exportRejectedLines>,
): Promise<StoredFile> {
  const { server, caller } = context;
  const run = await loadInOrganization(context, importRuns, importId);
  const [sheets, batches] = await Promise.all([
    readUploadedSheets(server, run.file.key),
    readBatches(server.db, { orgId: run.orgId, importId, hasRejections: true }),
  ]);
  const bytes = writeRejectedLines(
    locateTable(run.kind, sheets, run.options),
    batches.flatMap(({ rejections }) => rejections),
    language,
  );
  const baseName = run.file.name.replace(/\.\w+$/, '');
  const file = {
    name: `${baseName}-${IMPORT_STRINGS[language].fileSuffix}.xlsx`,
    contentType: XLSX_CONTENT_TYPE,
  };
  const key = await storeFile(server, caller, { ...file, bytes });
  return { ...file, key, size: bytes.length };
}
