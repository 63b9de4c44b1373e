import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import type { Language } from '@models/common/Language';
import {
  countLabelsPerSheet,
  type LabelStock,
  PAPER_SIZES,
} from '@models/labels/LabelStock';
import { FONT_PATHS } from '@server/history/pdf/fonts';
import { drawLabel, type Label } from './drawLabel';
import { getLabelBox, POINTS_PER_MM } from './labelGeometry';

const CAPTIONS: Record<Language, string> = {
  en: 'Scan for service',
  de: 'Für Service scannen',
  es: 'Escanee para asistencia',
  fr: 'Scannez pour le SAV',
  it: 'Inquadri per assistenza',
};

interface LabelSheets {
  labels: Label[];
  organizationName: string;
  stock: LabelStock;
  skipCount: number;
  language: Language;
}

export async function renderLabelSheets({
  labels,
  organizationName,
  stock,
  skipCount,
  language,
}: LabelSheets): Promise<Buffer> {
  const paper = PAPER_SIZES[stock.paper];
  const pdf = new PDFDocument({
    size: [paper.width * POINTS_PER_MM, paper.height * POINTS_PER_MM],
    margin: 0,
    lang: language,
    info: { Author: organizationName, Creator: 'Serialwright' },
  });
  for (const [name, path] of Object.entries(FONT_PATHS)) {
    pdf.registerFont(name, path);
  }
  const sharedText = { organizationName, caption: CAPTIONS[language] };
  for (const [index, label] of labels.entries()) {
    const indexOnSheet = (skipCount + index) % countLabelsPerSheet(stock);
    if (index > 0 && indexOnSheet === 0) {
      pdf.addPage();
      // Lets the instance serve other requests.
      await setImmediate();
    }
    drawLabel(
      pdf,
      { ...label, ...sharedText },
      getLabelBox(stock, indexOnSheet),
    );
  }
  pdf.end();
  return buffer(pdf);
}
