import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** The text of each page, with white space collapsed. */
export async function extractPdfPages(bytes: Uint8Array) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    const text = items.map(item => ('str' in item ? item.str : '')).join(' ');
    pages.push(text.replace(/\s+/g, ' '));
  }
  await pdf.destroy();
  return pages;
}

export const extractPdfText = async (bytes: Uint8Array) =>
  (await extractPdfPages(bytes)).join(' ');
