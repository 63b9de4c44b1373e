import { Refusal } from '@models/common/Refusal';
import type { Sheet } from './sheet';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

/** Reads the non-empty sheets of an xlsx or CSV file. Each parser is loaded on first use. */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const sheets = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length))
    ? await (await import('./readXlsx')).readXlsx(bytes)
    : [(await import('./readCsv')).readCsv(bytes)];
  const nonEmptySheets = sheets.filter(({ rows }) => rows.length > 0);
  if (nonEmptySheets.length === 0) {
    throw new Refusal('importNoRows');
  }
  return nonEmptySheets;
}
