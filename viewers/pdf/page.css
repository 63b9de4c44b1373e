@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

:root {
  color-scheme: only light;
}

body {
  margin: 0;
  background: #000;
  -webkit-text-size-adjust: none;
}

#pages {
  position: absolute;
  inset: 0;
  overflow: auto;
  outline: none;
  touch-action: pan-x pan-y;
  scrollbar-color: #64748b #000;
}

/* A zoom replaces the canvas, and a touch that began on a removed element no longer reaches #pages. */
.canvasWrapper {
  pointer-events: none;
}

.cited {
  position: absolute;
  border-radius: 2px;
  background: #fde68a;
  box-shadow: 0 0 0 2px #fde68a;
  mix-blend-mode: darken;
  pointer-events: none;
}

.textLayer .highlight {
  --highlight-bg-color: rgb(59 130 246 / 0.25);
  --highlight-selected-bg-color: rgb(249 115 22 / 0.45);
}
