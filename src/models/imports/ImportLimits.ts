import { checkFileSize, type StoredFile } from '@models/media/StoredFile';

export const MEGABYTE = 2 ** 20;

export const IMPORT_LIMITS = {
  fileMegabytes: 10,
  /** Of all entries in an xlsx archive. */
  unpackedMegabytes: 50,
  rowCount: 50_000,
  columnCount: 500,
};

/** How long an import's report and file are kept after it ends. */
export const IMPORT_RETENTION_DAYS = 30;

export function checkImportFileSize(
  file: Pick<StoredFile, 'name' | 'size'>,
): void {
  checkFileSize(file, IMPORT_LIMITS.fileMegabytes);
}
