import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export interface TablePart {
  /** Drawn in bold. Leave it out for a table that goes on from the page before. */
  header?: string[];
  /** A null cell is merged with the one above it. */
  rows: (string | null)[][];
  widths?: number[];
  rules?: 'grid' | 'horizontal' | 'none';
}

/** A string is a paragraph; a function draws whatever it likes. */
export type PagePart =
  | string
  | { heading: string; level?: 1 | 2 | 3 }
  | { steps: string[]; from?: number }
  | TablePart
  | ((pdf: PDFKit.PDFDocument) => void);

export interface ManualPdfOptions {
  /** Printed at the top of every page. */
  runningHead?: string;
  /** What to print at the foot of a page, counted from 1. */
  footer?: (page: number) => string | null;
  document?: PDFKit.PDFDocumentOptions;
}

const MARGIN = 72;
const TEXT_WIDTH = 451;
const PADDING = 5;
const HEADING_SIZES = { 1: 18, 2: 14, 3: 11 };

function drawTable(pdf: PDFKit.PDFDocument, table: TablePart): void {
  const { header, rules = 'grid' } = table;
  const rows = header ? [header, ...table.rows] : table.rows;
  const drawLine = (x1: number, y1: number, x2: number, y2: number): unknown =>
    pdf.moveTo(x1, y1).lineTo(x2, y2).lineWidth(0.5).stroke();

  rows.forEach((row, index) => {
    pdf.font(row === header ? 'Helvetica-Bold' : 'Helvetica');
    const getWidth = (column: number): number =>
      table.widths?.[column] ?? TEXT_WIDTH / row.length;
    const getTextOptions = (column: number): { width: number } => ({
      width: getWidth(column) - 3 * PADDING,
    });
    const heights = row.map((text, column) =>
      pdf.heightOfString(text || ' ', getTextOptions(column)),
    );
    const top = pdf.y;
    const bottom = top + Math.max(...heights) + 2 * PADDING;
    let left = MARGIN;
    row.forEach((text, column) => {
      const right = left + getWidth(column);
      pdf.text(
        text ?? '',
        left + PADDING,
        top + PADDING,
        getTextOptions(column),
      );
      if (rules !== 'none' && text !== null) {
        drawLine(left, top, right, top);
      }
      if (rules !== 'none' && index === rows.length - 1) {
        drawLine(left, bottom, right, bottom);
      }
      if (rules === 'grid') {
        drawLine(left, top, left, bottom);
        drawLine(right, top, right, bottom);
      }
      left = right;
    });
    pdf.y = bottom;
  });
}

function drawPart(pdf: PDFKit.PDFDocument, part: PagePart): void {
  pdf.font('Helvetica').fontSize(10);
  pdf.x = MARGIN;
  if (typeof part === 'string') {
    pdf.text(part);
  } else if (typeof part === 'function') {
    part(pdf);
  } else if ('heading' in part) {
    pdf.font('Helvetica-Bold').fontSize(HEADING_SIZES[part.level ?? 1]);
    pdf.text(part.heading);
  } else if ('steps' in part) {
    part.steps.forEach((step, index) => {
      const { y } = pdf;
      pdf.text(`${index + (part.from ?? 1)}.`, MARGIN, y);
      pdf.text(step, MARGIN + 20, y).moveDown(0.3);
    });
  } else {
    drawTable(pdf, part);
  }
  pdf.y += 12;
}

/** An A4 manual. Each page is one paragraph or a list of parts; `[]` is a blank page. */
export async function manualPdf(
  pages: (string | PagePart[])[],
  { runningHead, footer, document }: ManualPdfOptions = {},
): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    autoFirstPage: false,
    ...document,
  });
  const drawMarginText = (
    text: string | null | undefined,
    y: number,
  ): unknown =>
    text &&
    pdf
      .font('Helvetica')
      .fontSize(8)
      .text(text, MARGIN, y, { lineBreak: false });

  pages.forEach((parts, index) => {
    pdf.addPage();
    drawMarginText(runningHead, 30);
    drawMarginText(footer?.(index + 1), pdf.page.height - 40);
    pdf.y = MARGIN;
    [parts].flat().forEach(part => drawPart(pdf, part));
  });
  pdf.end();
  return buffer(pdf);
}
