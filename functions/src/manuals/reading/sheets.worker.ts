import { loadSheet, type Sheet } from './layout/sheet';
import { openPdf, type PdfFile } from './pdf/pdfFile';

export interface SheetRequest {
  /** The same for every request about one open manual. */
  manualId: string;
  /** In memory shared with the main thread. */
  bytes: Uint8Array;
  pages: number[];
}

let open: { manualId: string; file: PdfFile } | null = null;

export default async function loadSheets({
  manualId,
  bytes,
  pages,
}: SheetRequest): Promise<(Sheet | null)[]> {
  if (open?.manualId !== manualId) {
    open?.file.close();
    open = null;
    open = { manualId, file: await openPdf(bytes) };
  }
  const { file } = open;
  return pages.map(page => loadSheet(file, page));
}
