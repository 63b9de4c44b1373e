import PDFDocument from 'pdfkit';
import { FONT_PATHS, splitIntoFontRuns } from './fonts';

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 48, footer: 72 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

export const COLORS = {
  ink: '#0f172a',
  body: '#334155',
  muted: '#64748b',
  border: '#e2e8f0',
  brand: '#1d4ed8',
  success: '#047857',
  danger: '#b91c1c',
};

export interface TextStyle {
  font: 'regular' | 'bold';
  size: number;
  color: string;
}

export const STYLES = {
  title: { font: 'bold', size: 24, color: COLORS.ink },
  overline: { font: 'bold', size: 11, color: COLORS.brand },
  heading: { font: 'bold', size: 10, color: COLORS.ink },
  body: { font: 'regular', size: 9.5, color: COLORS.ink },
  detail: { font: 'regular', size: 8.5, color: COLORS.body },
  caption: { font: 'regular', size: 8, color: COLORS.muted },
} satisfies Record<string, TextStyle>;

export interface Column {
  x: number;
  width: number;
  align?: 'right';
}

const FULL_WIDTH: Column = { x: PAGE.margin, width: CONTENT_WIDTH };
const LINE_HEIGHT_RATIO = 1.4;

/** PDFKit wraps an unbreakable sequence in quadratic time: about half a minute for 20,000 characters. */
const addBreakOpportunities = (paragraph: string): string =>
  paragraph
    .replace(/\t/g, ' ')
    .replace(/ {40,}/g, spaces => spaces.slice(0, 40))
    .replace(/[^ ]{81,}/gu, word => word.replace(/.{10}/gu, '$&\u200b'));

/** A PDFKit document with per-character font fallback, which PDFKit lacks. */
export class RecordWriter {
  readonly pdf: PDFKit.PDFDocument;
  hasSubstitutedGlyphs = false;

  constructor(options: PDFKit.PDFDocumentOptions) {
    const { margin, footer } = PAGE;
    this.pdf = new PDFDocument({
      ...options,
      size: 'A4',
      margins: { top: margin, left: margin, right: margin, bottom: footer },
      bufferPages: true,
    });
    for (const [name, path] of Object.entries(FONT_PATHS)) {
      this.pdf.registerFont(name, path);
    }
  }

  /** Writes at the current `y`, which it advances. Long text continues on new pages. */
  writeText(text: string, style: TextStyle, column = FULL_WIDTH): void {
    for (const paragraph of text.split(/\r\n|[\r\n\u2028\u2029]/)) {
      this.writeParagraph(
        addBreakOpportunities(paragraph) || ' ',
        style,
        column,
      );
    }
  }

  private writeParagraph(
    paragraph: string,
    style: TextStyle,
    { x, ...bounds }: Column,
  ): void {
    const { pdf } = this;
    const runs = splitIntoFontRuns(paragraph);
    pdf.x = x;
    pdf.fillColor(style.color).fontSize(style.size);
    for (const [index, run] of runs.entries()) {
      const isFallback = run.source === 'fallback';
      this.hasSubstitutedGlyphs ||= run.source !== 'primary';
      pdf.font(isFallback ? 'fallback' : style.font);
      pdf.text(run.text, {
        ...bounds,
        continued: index < runs.length - 1,
        // Explicit, because the two fonts have different ascents and line heights.
        baseline: -style.size,
        lineGap: style.size * LINE_HEIGHT_RATIO - pdf.currentLineHeight(true),
        // With `features`, PDFKit lays out whole lines instead of single words, which keeps right-to-left word order.
        features: isFallback ? [] : undefined,
      });
    }
  }

  /** Draws a horizontal rule with `padding` points above and below it. */
  drawRule(padding: number, color = COLORS.border): void {
    const y = this.pdf.y + padding;
    this.pdf
      .moveTo(PAGE.margin, y)
      .lineTo(PAGE.margin + CONTENT_WIDTH, y)
      .lineWidth(0.5)
      .stroke(color);
    this.pdf.y = y + padding;
  }

  /** Writes `lines` and the page number at the bottom of every page. Call it last. */
  writeFooters(
    lines: string[],
    formatPageNumber: (page: number, pageCount: number) => string,
  ): void {
    const { pdf } = this;
    const pageCount = pdf.bufferedPageRange().count;
    const top = PAGE.height - PAGE.footer + 18;
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      pdf.switchToPage(pageIndex);
      // PDFKit would start a new page for text inside the bottom margin.
      pdf.page.margins.bottom = 0;
      pdf.y = top;
      this.writeText(
        formatPageNumber(pageIndex + 1, pageCount),
        STYLES.caption,
        { ...FULL_WIDTH, align: 'right' },
      );
      pdf.y = top;
      lines.forEach(line => this.writeText(line, STYLES.caption));
    }
  }

  /** Starts a new page unless `height` points are left on this one. */
  reserveHeight(height: number): void {
    if (this.pdf.y + height > this.pdf.page.maxY()) {
      this.pdf.addPage();
    }
  }
}
