import { readManual } from '@server/manuals/reading';
import { manualPdf } from '../../../../dev/sample/manualPdf';

export const read = async (...manual: Parameters<typeof manualPdf>) =>
  readManual(await manualPdf(...manual));

export const passagesOf = async (...manual: Parameters<typeof manualPdf>) =>
  (await read(...manual)).passages;

export const textsOf = async (...manual: Parameters<typeof manualPdf>) =>
  (await passagesOf(...manual)).map(passage => passage.text);

/** Draws each text at its place, in the order given. */
export const placed =
  (...texts: [text: string, x: number, y: number][]) =>
  (pdf: PDFKit.PDFDocument) =>
    texts.forEach(([text, x, y]) => pdf.text(text, x, y, { lineBreak: false }));

export const FAULT_HEADER = ['Code', 'Cause', 'Remedy'];
export const FAULTS = [
  [
    'E01',
    'The coolant level has fallen below the lower mark on the sight glass',
    'Top up the coolant',
  ],
  [
    'E02',
    'Door open',
    'Close the door and press the reset key until the lamp goes out',
  ],
  ['E03', 'Motor too hot', 'Clean the fan'],
  ['E04', 'Belt broken', 'Fit a new belt'],
];
