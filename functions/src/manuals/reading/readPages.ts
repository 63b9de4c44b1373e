import { setImmediate as otherWork } from 'node:timers/promises';
import type { Passage } from '@models/manuals/Passage';
import { sheetOf, type Sheet } from './layout/sheet';
import type { OcrLanguage } from './ocr/recogniser';
import {
  createScanner,
  hasOwnText,
  isMostlyPicture,
  type Scanner,
} from './ocr/scannedPages';
import type { PageContent } from './pageContent';
import type { PdfFile } from './pdf/pdfFile';
import {
  FRESH_MEMORY,
  NEARBY_PAGES,
  readSheet,
  type LayoutMemory,
} from './readSheet';
import type { SheetSource } from './sheetSource';

/** What one step hands to the next. Plain JSON; store it as a string. */
export interface ReadingCarry {
  layout: LayoutMemory;
  ocrLanguage: OcrLanguage;
}

export interface ReadOptions {
  /** From the step that ended just before `first`. */
  carry?: ReadingCarry | null;
  /** Epoch milliseconds after which no further page is begun. One page is always read. */
  until?: number;
  /** With false, pages that would need OCR are only named as unsearchable. */
  ocr?: boolean;
}

export interface PagesRead {
  passages: Passage[];
  /** Pages that show something but gave no text. Blank pages are not among them. */
  unsearchablePages: number[];
  ocrPages: number[];
  /** The first page not yet read, or null after the manual's last page. */
  nextPage: number | null;
  carry: ReadingCarry;
}

interface Step {
  file: PdfFile;
  scanner: Scanner | null;

  read: PagesRead;
}

/** More than a logo on an otherwise empty page. */
const isIllustrated = (content: PageContent): boolean =>
  content.pictureShare > 0.1 || isMostlyPicture(content);

/** Reads the first of `sheets`; the others are the pages after it. */
async function addPage(
  { file, scanner, read }: Step,
  page: number,
  sheets: (Sheet | null)[],
): Promise<void> {
  const [printed, ...following] = sheets;
  if (!printed) {
    read.unsearchablePages.push(page);
    return;
  }
  const { content } = printed;
  const scanned = isMostlyPicture(content) && !hasOwnText(content);
  const scan = scanned
    ? await scanner?.scan(page, content, read.carry.ocrLanguage)
    : null;
  if (scan?.outcome === 'read') {
    read.ocrPages.push(page);
    read.carry.ocrLanguage = scan.language;
  }

  const sheet =
    scan?.outcome === 'read' ? sheetOf(page, scan.content) : printed;
  const ahead = following.filter(other => other !== null);
  const { passages, memory } = readSheet(
    sheet,
    file.label(page),
    ahead,
    read.carry.layout,
  );
  read.passages.push(...passages);
  read.carry.layout = memory;

  const showsSomething = scanned
    ? scan?.outcome !== 'blank'
    : isIllustrated(content);
  const beyondTitle = passages.some(
    ({ text, headings }) => text !== headings.at(-1),
  );
  const gaveText =
    memory.inListing || (beyondTitle && hasOwnText(sheet.content));
  if (showsSomething && !gaveText) {
    read.unsearchablePages.push(page);
  }
}

export async function readPages(
  file: PdfFile,
  sheetAt: SheetSource,
  first: number,
  last: number,
  { carry, until = Infinity, ocr = true }: ReadOptions = {},
): Promise<PagesRead> {
  const end = Math.min(last, file.pageCount);
  if (!(Number.isInteger(first) && first >= 1 && first <= end)) {
    throw new RangeError(
      `Pages ${first} to ${last} are not in a manual of ${file.pageCount}.`,
    );
  }
  const read: PagesRead = {
    passages: [],
    unsearchablePages: [],
    ocrPages: [],
    nextPage: null,
    carry: { layout: FRESH_MEMORY, ocrLanguage: 'eng', ...carry },
  };
  const step: Step = {
    file,
    scanner: ocr ? createScanner(file) : null,

    read,
  };
  const furthest = Math.min(end + NEARBY_PAGES, file.pageCount);
  const sheets: (Sheet | null)[] = [];
  let page = first;
  try {
    do {
      while (
        sheets.length <= NEARBY_PAGES &&
        page + sheets.length <= furthest
      ) {
        sheets.push(await sheetAt(page + sheets.length, furthest));
      }
      await addPage(step, page++, sheets);
      sheets.shift();
      await otherWork();
    } while (page <= end && Date.now() < until);
  } finally {
    await step.scanner?.stop();
  }
  return { ...read, nextPage: page <= file.pageCount ? page : null };
}
