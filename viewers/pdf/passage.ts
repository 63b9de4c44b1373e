import { clamp } from 'es-toolkit';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import type {
  PDFPageView,
  PDFViewer,
} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import type { Spot } from '@models/manuals/DocumentViewerMessages';
import type { PageBox } from '@models/manuals/Passage';

/** The scale at which a manual's body type reads well on a phone. */
const READING_SCALE = 1.1;
/** Kept free round the passage, as a share of the page. */
const MARGIN = 0.03;

const percent = (share: number): string => `${share * 100}%`;

function outlineOf(boxes: PageBox[]): PageBox {
  const x = Math.min(...boxes.map(box => box.x)) - MARGIN;
  const y = Math.min(...boxes.map(box => box.y)) - MARGIN;
  const right = Math.max(...boxes.map(box => box.x + box.width)) + MARGIN;
  const bottom = Math.max(...boxes.map(box => box.y + box.height)) + MARGIN;
  return { x, y, width: right - x, height: bottom - y };
}

function markOf({ x, y, width, height }: PageBox): HTMLElement {
  const mark = document.createElement('mark');
  mark.className = 'cited';
  Object.assign(mark.style, {
    left: percent(x),
    top: percent(y),
    width: percent(width),
    height: percent(height),
  });
  return mark;
}

export function markPassage(viewer: PDFViewer, { page, boxes }: Spot): void {
  const marks = boxes.map(markOf);
  // pdf.js empties a page each time it draws it anew.
  viewer.eventBus.on('pagerender', ({ pageNumber }: { pageNumber: number }) => {
    if (pageNumber === page) {
      viewer.getPageView(page - 1).div.append(...marks);
    }
  });
}

/** Until a page is loaded, pdf.js takes it to be as large as the first. */
export async function measureAround(
  viewer: PDFViewer,
  pdf: PDFDocumentProxy,
  page: number,
): Promise<void> {
  await Promise.all(
    [page - 1, page, page + 1].map(async number => {
      const view: PDFPageView | undefined = viewer.getPageView(number - 1);
      const loaded = view && (await pdf.getPage(number));
      if (view && !view.pdfPage) {
        view.setPdfPage(loaded);
      }
    }),
  );
}

/** Enlarges the passage as far as it stays whole, and centres it without leaving its page. */
export function showSpot(viewer: PDFViewer, { page, boxes }: Spot): void {
  viewer.currentPageNumber = page;
  viewer.currentScaleValue = 'auto';
  viewer.scrollPageIntoView({ pageNumber: page });
  if (boxes.length === 0) {
    return;
  }
  const { container, currentScale: fitted } = viewer;
  const outline = outlineOf(boxes);
  viewer.currentScale = clamp(fitted / outline.width, fitted, READING_SCALE);

  const sheet: HTMLElement = viewer.getPageView(page - 1).div;
  const { offsetWidth: width, offsetHeight: height } = sheet;
  const spare = Math.max(0, container.clientHeight - outline.height * height);
  container.scrollTo({
    left:
      sheet.offsetLeft +
      (outline.x + outline.width / 2) * width -
      container.clientWidth / 2,
    top:
      sheet.offsetTop +
      clamp(outline.y * height - spare / 2, 0, height - container.clientHeight),
  });
}
