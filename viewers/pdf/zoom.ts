import { TouchManager } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { onCommand } from './host';

/** During a gesture the pages are only stretched, and drawn again after this long. */
const DRAWING_DELAY_MS = 300;
const WHEEL_PIXELS_PER_DOUBLING = 200;

export function enableZoom(viewer: PDFViewer): void {
  const { container } = viewer;
  const zoomAt = (origin: number[], scaleFactor: number): void =>
    viewer.updateScale({ origin, scaleFactor, drawingDelay: DRAWING_DELAY_MS });

  onCommand('zoom', ({ factor }) =>
    zoomAt([container.clientWidth / 2, container.clientHeight / 2], factor),
  );

  let between = [0, 0];
  // Kept apart from the viewer's scale, whose rounding would swallow a slow pinch.
  let wantedScale = 1;
  container.addEventListener('touchstart', ({ touches: [one, other] }) => {
    if (one && other) {
      between = [
        (one.clientX + other.clientX) / 2,
        (one.clientY + other.clientY) / 2,
      ];
      wantedScale = viewer.currentScale;
    }
  });
  // pdf.js declares these callbacks with the type null.
  Reflect.construct(TouchManager, [
    {
      container,
      signal: new AbortController().signal,
      onPinching(_onScreen: number[], before: number, after: number) {
        wantedScale *= after / before;
        zoomAt(between, wantedScale / viewer.currentScale);
      },
    },
  ]);

  // A trackpad's pinch arrives as a wheel turned with Ctrl held.
  container.addEventListener(
    'wheel',
    event => {
      if (event.ctrlKey) {
        event.preventDefault();
        zoomAt(
          [event.clientX, event.clientY],
          2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING),
        );
      }
    },
    { passive: false },
  );

  let { clientWidth } = container;
  window.addEventListener('resize', () => {
    if (container.clientWidth > 0 && container.clientWidth !== clientWidth) {
      clientWidth = container.clientWidth;
      viewer.currentScaleValue = 'auto';
    }
    viewer.update();
  });
}
