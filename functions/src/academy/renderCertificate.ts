import { buffer } from 'node:stream/consumers';
import { DateTime } from 'luxon';
import type { Language } from '@models/common/Language';
import {
  COLORS,
  RecordWriter,
  type TextStyle,
} from '@server/history/pdf/recordWriter';
import { CERTIFICATE_STRINGS } from './certificateStrings';

export interface Certificate {
  issuerName: string;
  learnerName: string;
  courseTitle: string;
  certificateNumber: string;
  completedAt: number;
  /** In percent. */
  quizScore: number;
  language: Language;
  timeZone: string;
}

// In points, on A4 in landscape.
const BAND_WIDTH = 56;
const BODY = { x: 112, width: 666 };
const FACTS_TOP = 462;
const LONG_NAME_LENGTH = 36;

const STYLES = {
  issuer: { font: 'bold', size: 13, color: COLORS.brand },
  title: { font: 'bold', size: 36, color: COLORS.ink },
  label: { font: 'regular', size: 12, color: COLORS.muted },
  fact: { font: 'bold', size: 14, color: COLORS.ink },
} satisfies Record<string, TextStyle>;

/** Long names are set smaller, so that the longest still fit one page. */
const getNameStyle = (name: string): TextStyle => ({
  font: 'bold',
  size: name.length > LONG_NAME_LENGTH ? 16 : 28,
  color: COLORS.brand,
});

export function renderCertificate(certificate: Certificate): Promise<Buffer> {
  const { language: locale, timeZone: zone } = certificate;
  const strings = CERTIFICATE_STRINGS[locale];
  const writer = new RecordWriter({
    layout: 'landscape',
    lang: locale,
    info: { Title: strings.title, Author: certificate.issuerName },
  });
  const { pdf } = writer;
  pdf.rect(0, 0, BAND_WIDTH, pdf.page.height).fill(COLORS.brand);

  pdf.y = 72;
  writer.writeText(certificate.issuerName, STYLES.issuer, BODY);
  writer.writeText(strings.title, STYLES.title, BODY);
  pdf.y += 16;
  for (const [label, text] of [
    [strings.learner, certificate.learnerName],
    [strings.course, certificate.courseTitle],
  ] as const) {
    // A client writes its own display name, so that may contain line breaks.
    const name = text.replace(/\s+/g, ' ');
    pdf.y += 28;
    writer.writeText(label, STYLES.label, BODY);
    writer.writeText(name, getNameStyle(name), BODY);
  }

  const date = DateTime.fromMillis(certificate.completedAt, { locale, zone });
  const score = certificate.quizScore / 100;
  const facts = [
    [strings.date, date.toLocaleString(DateTime.DATE_FULL)],
    [strings.score, score.toLocaleString(locale, { style: 'percent' })],
    [strings.number, certificate.certificateNumber],
  ] as const;
  const width = BODY.width / facts.length;
  pdf.rect(BODY.x, FACTS_TOP - 16, BODY.width, 1).fill(COLORS.border);
  facts.forEach(([label, value], index) => {
    const column = { x: BODY.x + index * width, width };
    pdf.y = FACTS_TOP;
    writer.writeText(label, STYLES.label, column);
    writer.writeText(value, STYLES.fact, column);
  });

  pdf.end();
  return buffer(pdf);
}
