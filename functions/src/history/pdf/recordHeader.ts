import { chunk } from 'es-toolkit';
import { dotted } from '@models/history/EventWording';
import { describeFailure } from '@models/history/FailureMessages';
import type { Voice } from '@models/history/Voice';
import {
  COLORS,
  CONTENT_WIDTH,
  PAGE,
  type RecordWriter,
  STYLES,
} from './recordWriter';
import type { ServiceRecord } from './serviceRecord';
import { RECORD_STRINGS } from './strings';

type Field = [label: string, value: string];

const FIELD_COLUMN_COUNT = 3;
const GAP = 12;

function formatPeriod(
  { range: { from, to }, language }: ServiceRecord,
  { date }: Voice,
): string {
  const strings = RECORD_STRINGS[language];
  if (from) {
    return to ? `${date(from)} – ${date(to)}` : strings.since(date(from));
  }
  return to ? strings.until(date(to)) : strings.wholeHistory;
}

export function writeFieldGrid(writer: RecordWriter, fields: Field[]): void {
  const { pdf } = writer;
  const columnWidth = CONTENT_WIDTH / FIELD_COLUMN_COUNT;
  for (const row of chunk(fields, FIELD_COLUMN_COUNT)) {
    const top = pdf.y + GAP;
    let bottom = top;
    for (const [index, [label, value]] of row.entries()) {
      const column = {
        x: PAGE.margin + index * columnWidth,
        width: columnWidth - GAP,
      };
      pdf.y = top;
      writer.writeText(label, STYLES.caption, column);
      writer.writeText(value, STYLES.heading, column);
      bottom = Math.max(bottom, pdf.y);
    }
    pdf.y = bottom;
  }
}

function getVerificationNotes({
  verification,
  language,
}: ServiceRecord): string[] {
  if (!verification.valid) {
    return [describeFailure(verification, language)];
  }
  const strings = RECORD_STRINGS[language];
  const { withheldCount, redactedCount } = verification;
  const notes = [strings.proof];
  if (withheldCount > 0) {
    notes.push(strings.withheld(withheldCount.toLocaleString(language)));
  }
  if (redactedCount > 0) {
    notes.push(strings.redacted(redactedCount.toLocaleString(language)));
  }
  return notes;
}

function writeVerification(writer: RecordWriter, record: ServiceRecord): void {
  const { pdf } = writer;
  const { verification, head, language } = record;
  const strings = RECORD_STRINGS[language];
  const color = verification.valid ? COLORS.success : COLORS.danger;
  const title = verification.valid ? strings.intact : strings.broken;
  const column = { x: PAGE.margin + GAP, width: CONTENT_WIDTH - 2 * GAP };
  const top = pdf.y + GAP;
  pdf.y = top + GAP;
  writer.writeText(title, { ...STYLES.overline, color }, column);
  pdf.y += GAP / 3;
  writer.writeText(strings.headHash(head.seq), STYLES.caption, column);
  writer.writeText(head.hash, STYLES.heading, column);
  for (const note of getVerificationNotes(record)) {
    pdf.y += GAP / 3;
    writer.writeText(note, STYLES.detail, column);
  }
  pdf.y += GAP;
  pdf
    .roundedRect(PAGE.margin, top, CONTENT_WIDTH, pdf.y - top, 8)
    .lineWidth(1)
    .stroke(color);
  pdf.y += 1.5 * GAP;
}

export function writeRecordHeader(
  writer: RecordWriter,
  record: ServiceRecord,
  voice: Voice,
): void {
  const { labels, language, events, head } = record;
  const strings = RECORD_STRINGS[language];
  const entryCount = strings.countOf(
    events.length.toLocaleString(language),
    head.seq.toLocaleString(language),
  );
  writer.pdf.rect(0, 0, PAGE.width, 10).fill(COLORS.brand);
  writer.writeText(dotted(strings.title, labels.organization), STYLES.overline);
  writer.writeText(record.serial, STYLES.title);
  writeFieldGrid(writer, [
    [strings.model, labels.model],
    [strings.customer, labels.customer ?? voice.words.none],
    [strings.exportedAt, voice.dateTime(labels.exportedAt)],
    [strings.period, formatPeriod(record, voice)],
    [strings.entriesShown, entryCount],
    [strings.timeZone, record.timeZone],
  ]);
  writeVerification(writer, record);
}
