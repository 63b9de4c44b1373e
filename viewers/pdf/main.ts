// The order matters: pdf.js's viewer expects its core to be loaded.
import { onCommand, report } from './host';
import {
  AnnotationEditorType,
  AnnotationMode,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  EventBus,
  PDFFindController,
  PDFLinkService,
  PDFViewer,
} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import type { Spot } from '@models/manuals/DocumentViewerMessages';
import { loadPdf } from './loadPdf';
import { markPassage, measureAround, showSpot } from './passage';
import { findUprightRotation, rotateBox } from './rotation';
import { enableSearch } from './search';
import { enableZoom } from './zoom';

const eventBus = new EventBus();
const linkService = new PDFLinkService({
  eventBus,
  ignoreDestinationZoom: true,
});
const viewer = new PDFViewer({
  container: document.getElementById('pages') as HTMLDivElement,
  eventBus,
  linkService,
  findController: new PDFFindController({ eventBus, linkService }),
  annotationMode: AnnotationMode.ENABLE,
  annotationEditorMode: AnnotationEditorType.DISABLE,
  enableAutoLinking: false,
  removePageBorders: true,
});
linkService.setViewer(viewer);
linkService.externalLinkEnabled = false;

const next = (event: string): Promise<unknown> =>
  new Promise(resolve => eventBus.on(event, resolve, { once: true }));

async function open(size: number, { page, boxes }: Spot): Promise<void> {
  const pdf = await loadPdf(size);
  const rotation = await findUprightRotation(await pdf.getPage(page), boxes);
  const spot = { page, boxes: boxes.map(box => rotateBox(box, rotation)) };
  // pdf.js starts to draw what is in view right after this event, and that must not be page 1.
  eventBus.on('pagesinit', () => {
    viewer.getPageView(page - 1).update({ rotation });
    showSpot(viewer, spot);
  });
  const drawn = next('pagerendered');
  markPassage(viewer, spot);
  viewer.setDocument(pdf);
  linkService.setDocument(pdf);
  await Promise.race([next('pagesinit'), viewer.pagesPromise]);
  await measureAround(viewer, pdf, spot.page);
  showSpot(viewer, spot);

  const pageCount = pdf.numPages;
  eventBus.on('pagechanging', ({ pageNumber }: { pageNumber: number }) =>
    report({ type: 'at', page: pageNumber, pageCount }),
  );
  report({ type: 'at', page: viewer.currentPageNumber, pageCount });
  onCommand('showPassage', () => showSpot(viewer, spot));
  onCommand('goTo', ({ page: pageNumber }) =>
    viewer.scrollPageIntoView({ pageNumber }),
  );
  enableZoom(viewer);
  enableSearch(eventBus);
  await drawn;
}

onCommand('open', ({ size, spot }) => {
  open(size, spot).then(
    () => report({ type: 'drawn' }),
    () => report({ type: 'failed' }),
  );
});
report({ type: 'ready' });
