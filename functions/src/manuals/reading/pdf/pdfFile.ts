import type { DrawnPage, Turns } from '../pageContent';
import {
  MAX_MANUAL_BYTES,
  MAX_MANUAL_PAGES,
  UnreadableManualError,
} from '../unreadableManual';
import {
  discardEngine,
  loadEngine,
  SCRATCH_BYTES,
  type Engine,
} from './engine';
import { isGarbled } from './garbledText';
import { asTurns, frameOf } from './matrix';
import { readDrawing } from './pageDrawing';
import { renderPage, type PagePicture } from './pagePicture';
import { readWords, textDirection } from './pageWords';

const PASSWORD_ERROR = 4;
const SECURITY_ERROR = 5;
const HEADER_WINDOW = 1024;

/** Pages count from 1. One that PDFium cannot load gives null. */
export interface PdfFile {
  pageCount: number;
  content(page: number): DrawnPage | null;
  picture(page: number, dpi: number, turns: Turns): PagePicture | null;
  /** The page's number according to the file's own list, if it has one. */
  label(page: number): string | null;
  close(): void;
}

function readContent(engine: Engine, page: number): DrawnPage {
  const { calls } = engine;
  const displayed = asTurns(calls.FPDFPage_GetRotation(page));
  const textPage = calls.FPDFText_LoadPage(page);
  const upright = textDirection(engine, textPage) ?? displayed;
  const frame = frameOf(engine, page, upright);
  const text = readWords(engine, textPage, frame);
  calls.FPDFText_ClosePage(textPage);
  const garbled = isGarbled(text);
  return {
    width: frame.width,
    height: frame.height,
    turns: asTurns(upright - displayed),
    words: garbled ? [] : text.words,
    sideways: garbled ? [] : text.sideways,
    ...readDrawing(engine, page, frame),
    garbled,
    ocr: false,
  };
}

function reportingCrash<T>(work: () => T): T {
  try {
    return work();
  } catch (cause) {
    discardEngine();
    throw new UnreadableManualError('damaged', { cause });
  }
}

function asFile(engine: Engine, document: number, buffer: number): PdfFile {
  const { calls, memory, scratch } = engine;
  let closed = false;

  function whileOpen<T>(work: () => T): T {
    if (closed) {
      throw new Error('The manual has been closed.');
    }
    return reportingCrash(work);
  }

  const withPage = <T>(number: number, read: (page: number) => T): T | null =>
    whileOpen(() => {
      const page = calls.FPDF_LoadPage(document, number - 1);
      if (!page) {
        return null;
      }
      const result = read(page);
      calls.FPDF_ClosePage(page);
      return result;
    });

  return {
    pageCount: calls.FPDF_GetPageCount(document),
    content: number => withPage(number, page => readContent(engine, page)),
    picture: (number, dpi, turns) =>
      withPage(number, page => renderPage(engine, page, dpi, turns)),
    label: number => {
      const length = whileOpen(() =>
        calls.FPDF_GetPageLabel(document, number - 1, scratch, SCRATCH_BYTES),
      );
      const fits = length > 2 && length <= SCRATCH_BYTES;
      return fits ? memory.UTF16ToString(scratch) : null;
    },
    close: () => {
      if (!closed) {
        closed = true;
        calls.FPDF_CloseDocument(document);
        calls.free(buffer);
      }
    },
  };
}

export async function openPdf(bytes: Uint8Array): Promise<PdfFile> {
  if (bytes.length > MAX_MANUAL_BYTES) {
    throw new UnreadableManualError('tooLarge');
  }
  if (!Buffer.from(bytes.subarray(0, HEADER_WINDOW)).includes('%PDF-')) {
    throw new UnreadableManualError('notPdf');
  }
  const engine = await loadEngine();
  const { calls, memory } = engine;
  const buffer = calls.malloc(bytes.length);
  if (!buffer) {
    throw new Error('There is not enough memory to open the manual.');
  }
  memory.HEAPU8.set(bytes, buffer);
  const document = reportingCrash(() =>
    calls.FPDF_LoadMemDocument(buffer, bytes.length, 0),
  );
  if (!document) {
    const error = calls.FPDF_GetLastError();
    calls.free(buffer);
    const locked = error === PASSWORD_ERROR || error === SECURITY_ERROR;
    throw new UnreadableManualError(locked ? 'passwordProtected' : 'damaged');
  }
  const file = asFile(engine, document, buffer);
  if (file.pageCount < 1 || file.pageCount > MAX_MANUAL_PAGES) {
    file.close();
    throw new UnreadableManualError(
      file.pageCount < 1 ? 'damaged' : 'tooManyPages',
    );
  }
  return file;
}
