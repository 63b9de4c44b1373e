import { buffer } from 'node:stream/consumers';
import { Refusal } from '@models/common/Refusal';
import { checkImportFileSize } from '@models/imports/ImportLimits';
import { readBytes } from '@server/media/fileBytes';
import { uploads } from '@server/media/upload';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import { readSheets } from './reading/readSheets';
import type { Sheet } from './reading/sheet';

/** The caller must have checked access to `fileKey`. */
export async function readUploadedSheets(
  server: Server,
  fileKey: string,
): Promise<Sheet[]> {
  const upload = await new UnitOfWork(server.db).get(uploads, fileKey);
  if (!upload || upload.discarded) {
    throw new Refusal('uploadUnavailable');
  }
  checkImportFileSize(upload);
  return readSheets(await buffer(readBytes(server, upload)));
}
