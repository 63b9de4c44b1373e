/** Built by scripts/buildPdfViewer.mjs. At 5 MB, it is loaded only when a manual is opened. */
export const loadPdfPage = async (): Promise<string> =>
  (await import('./generated/pdfPage.json')).default.html;
