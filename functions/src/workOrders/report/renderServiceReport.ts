import { buffer } from 'node:stream/consumers';
import { attempt, chunk, partition } from 'es-toolkit';
import { DateTime } from 'luxon';
import { dotted } from '@models/history/EventWording';
import { HISTORY_WORDS } from '@models/history/Voice';
import {
  formatPartUsage,
  formatTimeSpent,
  formatWorkOrderNumber,
  getDueDate,
} from '@models/workOrders/WorkOrder';
import { writeFieldGrid } from '@server/history/pdf/recordHeader';
import {
  COLORS,
  type Column,
  CONTENT_WIDTH,
  PAGE,
  RecordWriter,
  STYLES,
} from '@server/history/pdf/recordWriter';
import { RECORD_STRINGS } from '@server/history/pdf/strings';
import type { ReportFile, ServiceReport } from './serviceReport';
import { REPORT_STRINGS } from './strings';

const GAP = 12;
const ROW_PADDING = 5;
const MIN_ROW_HEIGHT = 30;
const MAX_CAPTION_LENGTH = 60;
const PHOTO = {
  width: (CONTENT_WIDTH - GAP) / 2,
  height: 184,
  captionHeight: 48,
};
const COLUMNS = {
  result: { x: PAGE.margin, width: 84 },
  item: { x: PAGE.margin + 90, width: CONTENT_WIDTH - 90 },
} satisfies Record<string, Column>;

function writeHeader(writer: RecordWriter, report: ServiceReport): void {
  const { workOrder, labels, language: locale } = report;
  const strings = REPORT_STRINGS[locale];
  const words = HISTORY_WORDS[locale];
  const formatDate = (date: string | null | undefined): string =>
    date
      ? DateTime.fromISO(date, { locale }).toLocaleString(DateTime.DATE_MED)
      : '–';
  const { number, title, type, doneDate } = workOrder;
  writer.pdf.rect(0, 0, PAGE.width, 10).fill(COLORS.brand);
  writer.writeText(dotted(strings.title, labels.organization), STYLES.overline);
  writer.writeText(formatWorkOrderNumber(number), STYLES.title);
  writer.writeText(title, { ...STYLES.heading, size: 13 });
  writeFieldGrid(writer, [
    [words.field.serial, report.serial],
    [words.field.model, labels.model],
    [words.field.customer, labels.customer ?? words.none],
    [strings.type, strings.types[type]],
    [words.field.dueDate, formatDate(getDueDate(workOrder))],
    [words.field.doneDate, formatDate(doneDate)],
    [strings.timeSpent, formatTimeSpent(workOrder)],
    [strings.signedBy, report.signerName || words.someone],
  ]);
}

function writeHeading(
  writer: RecordWriter,
  heading: string,
  firstRowHeight = MIN_ROW_HEIGHT,
): void {
  writer.pdf.y += 1.5 * GAP;
  writer.reserveHeight(MIN_ROW_HEIGHT + firstRowHeight);
  writer.writeText(heading, STYLES.overline);
  writer.drawRule(ROW_PADDING, COLORS.ink);
}

/** Writes nothing if `rows` has no text. */
function writeSection(
  writer: RecordWriter,
  heading: string,
  rows: string[],
): void {
  if (rows.some(Boolean)) {
    writeHeading(writer, heading);
    for (const row of rows) {
      writer.writeText(row, STYLES.body);
      writer.drawRule(ROW_PADDING);
    }
  }
}

function writeChecklist(
  writer: RecordWriter,
  { workOrder: { checklist, checklistDone }, language }: ServiceReport,
): void {
  const strings = REPORT_STRINGS[language];
  if (checklist.length > 0) {
    writeHeading(writer, HISTORY_WORDS[language].field.checklist);
  }
  for (const [index, item] of checklist.entries()) {
    const [result, color] = checklistDone[index]
      ? [strings.checked, COLORS.success]
      : [strings.unchecked, COLORS.danger];
    writer.reserveHeight(MIN_ROW_HEIGHT);
    const top = writer.pdf.y;
    writer.writeText(
      result,
      { ...STYLES.body, font: 'bold', color },
      COLUMNS.result,
    );
    writer.pdf.y = top;
    writer.writeText(item, STYLES.body, COLUMNS.item);
    writer.drawRule(ROW_PADDING);
  }
}

function writePhotoRow(writer: RecordWriter, photos: ReportFile[]): void {
  const { pdf } = writer;
  const { width, height, captionHeight } = PHOTO;
  writer.reserveHeight(height + captionHeight);
  const top = pdf.y;
  let bottom = top;
  for (const [index, { name, jpeg }] of photos.entries()) {
    const x = PAGE.margin + index * (width + GAP);
    pdf.rect(x, top, width, height).fill(COLORS.border);
    // A JPEG with a malformed header leaves an empty frame.
    attempt(
      () =>
        jpeg &&
        pdf.image(jpeg, x, top, {
          fit: [width, height],
          align: 'center',
          valign: 'center',
        }),
    );
    pdf.y = top + height + ROW_PADDING;
    writer.writeText(name.slice(0, MAX_CAPTION_LENGTH), STYLES.caption, {
      x,
      width,
    });
    bottom = Math.max(bottom, pdf.y);
  }
  pdf.y = bottom + GAP;
}

export function renderServiceReport(report: ServiceReport): Promise<Buffer> {
  const { workOrder, labels, language } = report;
  const strings = REPORT_STRINGS[language];
  const { field } = HISTORY_WORDS[language];
  const title = dotted(
    strings.title,
    formatWorkOrderNumber(workOrder.number),
    report.serial,
  );
  const [photos, otherFiles] = partition(
    report.files,
    ({ jpeg }) => jpeg !== null,
  );
  const writer = new RecordWriter({
    lang: language,
    displayTitle: true,
    info: {
      Title: title,
      Author: labels.organization,
      Creator: 'Serialwright',
    },
  });
  writeHeader(writer, report);
  writeChecklist(writer, report);
  writeSection(writer, strings.uncheckedReason, [workOrder.uncheckedReason]);
  writeSection(
    writer,
    field.partsUsed,
    workOrder.partsUsed.map(formatPartUsage),
  );
  writeSection(writer, field.notes, [workOrder.notes ?? '']);
  if (photos.length > 0) {
    writeHeading(writer, strings.photos, PHOTO.height + PHOTO.captionHeight);
    chunk(photos, 2).forEach(row => writePhotoRow(writer, row));
  }
  writeSection(
    writer,
    strings.otherFiles,
    otherFiles.map(({ name }) => name),
  );
  writer.writeFooters([title], RECORD_STRINGS[language].page);
  writer.pdf.end();
  return buffer(writer.pdf);
}
