import { chunk, sumBy } from 'es-toolkit';
import { encode } from 'uqr';
import { splitIntoFontRuns } from '@server/history/pdf/fonts';
import { type Box, POINTS_PER_MM } from './labelGeometry';

type Pdf = PDFKit.PDFDocument;

export interface Label {
  link: string;
  serial: string;
  model: string;
}

interface TextLine {
  text: string;
  font: 'regular' | 'bold';
  size: number;
}

const RIGHT_PADDING = 3 * POINTS_PER_MM;
/** The margin that ISO/IEC 18004 requires, in modules. */
const QUIET_ZONE = 4;
const MIN_FONT_SIZE = 6;
const LINE_HEIGHT_RATIO = 1.35;
const MAX_SERIAL_LINE_LENGTH = 20;

/** Draws the code and its quiet zone as vectors, so that it is sharp on any printer. */
function drawQrCode(pdf: Pdf, text: string, { x, y, width }: Box): void {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  pdf
    .save()
    .translate(x, y)
    .scale(width / size);
  for (const [rowIndex, modules] of data.entries()) {
    for (const darkRun of modules.map(Number).join('').matchAll(/1+/g)) {
      pdf.rect(darkRun.index, rowIndex, darkRun[0].length, 1);
    }
  }
  pdf.fill('black').restore();
}

const listFontRuns = ({
  text,
  font,
}: TextLine): { text: string; font: string }[] =>
  splitIntoFontRuns(text).map(run => ({
    text: run.text,
    font: run.source === 'fallback' ? 'fallback' : font,
  }));

const measureLine = (pdf: Pdf, line: TextLine): number =>
  sumBy(listFontRuns(line), run =>
    pdf.font(run.font, line.size).widthOfString(run.text),
  );

const shrinkToFit = (pdf: Pdf, line: TextLine, width: number): TextLine => ({
  ...line,
  size: line.size * Math.min(1, width / measureLine(pdf, line)),
});

/** Shrinks `line` to at least MIN_FONT_SIZE, and then drops characters. */
function truncateToFit(pdf: Pdf, line: TextLine, width: number): TextLine {
  const fitted = shrinkToFit(pdf, line, width);
  if (fitted.size >= MIN_FONT_SIZE) {
    return fitted;
  }
  const characters = [...line.text];
  const keptCount =
    Math.floor((characters.length * fitted.size) / MIN_FONT_SIZE) - 1;
  return shrinkToFit(
    pdf,
    { ...line, text: `${characters.slice(0, keptCount).join('')}…` },
    width,
  );
}

/** A serial is never truncated. A long one is split into lines of one font size. */
function wrapSerial(pdf: Pdf, serial: TextLine, width: number): TextLine[] {
  const characters = [...serial.text];
  const lineCount = Math.ceil(characters.length / MAX_SERIAL_LINE_LENGTH);
  const lines = chunk(characters, Math.ceil(characters.length / lineCount)).map(
    part => shrinkToFit(pdf, { ...serial, text: part.join('') }, width),
  );
  const size = Math.min(
    (2 * serial.size) / lineCount,
    ...lines.map(line => line.size),
  );
  return lines.map(line => ({ ...line, size }));
}

/** Left-aligned, and centred vertically in `box`. */
function drawLines(pdf: Pdf, lines: TextLine[], box: Box): void {
  const height = sumBy(lines, ({ size }) => size * LINE_HEIGHT_RATIO);
  let y = box.y + (box.height - height) / 2;
  for (const line of lines) {
    let { x } = box;
    for (const { text, font } of listFontRuns(line)) {
      pdf.font(font, line.size).text(text, x, y + line.size, {
        baseline: 'alphabetic',
        lineBreak: false,
      });
      x += pdf.widthOfString(text);
    }
    y += line.size * LINE_HEIGHT_RATIO;
  }
}

export function drawLabel(
  pdf: Pdf,
  label: Label & { organizationName: string; caption: string },
  box: Box,
): void {
  const side = Math.min(box.height, box.width / 2);
  drawQrCode(pdf, label.link, {
    x: box.x,
    y: box.y + (box.height - side) / 2,
    width: side,
    height: side,
  });

  const width = box.width - side - RIGHT_PADDING;
  const size = Math.max(MIN_FONT_SIZE + 1, side / 12);
  const fitLine = (text: string, font: TextLine['font']): TextLine =>
    truncateToFit(pdf, { text, font, size }, width);
  const lines = [
    fitLine(label.organizationName, 'bold'),
    fitLine(label.model, 'regular'),
    ...wrapSerial(
      pdf,
      { text: label.serial, font: 'bold', size: 1.7 * size },
      width,
    ),
    fitLine(label.caption, 'regular'),
  ];
  drawLines(pdf, lines, { ...box, x: box.x + side, width });
}
