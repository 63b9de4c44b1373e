/** Built by scripts/buildViewers.mjs. At 5 MB, it is loaded only for those who open a manual. */
export const loadPdfPage = async (): Promise<string> =>
  (await import('./generated/pdfPage.json')).default.html;
