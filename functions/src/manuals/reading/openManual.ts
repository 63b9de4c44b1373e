import type { Passage } from '@models/manuals/Passage';
import { around } from './geometry';
import { pageBox } from './pageBox';
import type { PageContent, Word } from './pageContent';
import { openPdf } from './pdf/pdfFile';

/** What one step hands to the next. Plain JSON; store it as a string. */
export interface ReadingCarry {
  headings: string[];
}

export interface ReadOptions {
  /** From the step that ended just before `first`. */
  carry?: ReadingCarry | null;
  /** Epoch milliseconds after which no further page is begun. One page is always read. */
  until?: number;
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

function paragraphsOf(content: PageContent): Word[][] {
  const paragraphs: Word[][] = [];
  for (const word of content.words) {
    const open = paragraphs.at(-1);
    const last = open?.at(-1);
    if (
      open &&
      last &&
      Math.abs(word.top - last.top) <
        (open.length < 100 ? 1.7 : 0.5) * word.size
    ) {
      open.push(word);
    } else {
      paragraphs.push([word]);
    }
  }
  return paragraphs;
}

/** Rejects with an UnreadableManualError. */
export async function openManual(bytes: Uint8Array): Promise<OpenManual> {
  const file = await openPdf(bytes);
  return {
    pageCount: file.pageCount,
    close: file.close,
    async readPages(first, last, { carry, until = Infinity } = {}) {
      const read: PagesRead = {
        passages: [],
        unsearchablePages: [],
        ocrPages: [],
        nextPage: null,
        carry: carry ?? { headings: [] },
      };
      for (let page = first; page <= Math.min(last, file.pageCount); page++) {
        const content = file.content(page);
        if (content?.words.length) {
          for (const words of paragraphsOf(content)) {
            const text = words.map(word => word.text).join(' ');
            if (words.length < 10 && words.every(word => word.bold)) {
              read.carry = { headings: [text] };
            } else {
              read.passages.push({
                kind: 'text',
                page,
                printedPage: file.label(page),
                headings: read.carry.headings,
                text,
                cells: [],
                warnings: [],
                boxes: [pageBox(around(words), content)],
                ocr: false,
              });
            }
          }
        } else {
          read.unsearchablePages.push(page);
        }
        read.nextPage = page < file.pageCount ? page + 1 : null;
        if (Date.now() >= until) {
          break;
        }
      }
      return read;
    },
  };
}

export async function readManual(bytes: Uint8Array): Promise<ManualRead> {
  const manual = await openManual(bytes);
  try {
    const { pageCount } = manual;
    const { passages, unsearchablePages, ocrPages } = await manual.readPages(
      1,
      pageCount,
    );
    return { pageCount, passages, unsearchablePages, ocrPages };
  } finally {
    manual.close();
  }
}
