import { openPdf } from './pdf/pdfFile';
import { readPages, type PagesRead, type ReadOptions } from './readPages';
import { sheetSource } from './sheetSource';

export interface OpenManual {
  pageCount: number;
  /** Pages count from 1 and `last` is included; it may lie past the end. */
  readPages(
    first: number,
    last: number,
    options?: ReadOptions,
  ): Promise<PagesRead>;
  close(): void;
}

export interface ManualRead extends Omit<PagesRead, 'nextPage' | 'carry'> {
  pageCount: number;
}

/** Rejects with an UnreadableManualError. */
export async function openManual(bytes: Uint8Array): Promise<OpenManual> {
  const file = await openPdf(bytes);
  const sheets = sheetSource(file, bytes);
  return {
    pageCount: file.pageCount,
    readPages: (first, last, options) =>
      readPages(file, sheets, first, last, options),
    close: file.close,
  };
}

export async function readManual(
  bytes: Uint8Array,
  options?: Pick<ReadOptions, 'ocr'>,
): Promise<ManualRead> {
  const manual = await openManual(bytes);
  try {
    const { pageCount } = manual;
    const { passages, unsearchablePages, ocrPages } = await manual.readPages(
      1,
      pageCount,
      options,
    );
    return { pageCount, passages, unsearchablePages, ocrPages };
  } finally {
    manual.close();
  }
}
