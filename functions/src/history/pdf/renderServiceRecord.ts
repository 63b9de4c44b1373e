import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { DateTime } from 'luxon';
import { appendColon } from '@models/common/Language';
import { Refusal } from '@models/common/Refusal';
import { SECOND } from '@models/common/Time';
import { detailValue } from '@models/history/EventDetails';
import { dotted, tell } from '@models/history/EventWording';
import type { EventContent } from '@models/history/HistoryEvent';
import { EXPORT_LIMITS } from '@models/history/HistoryOperations';
import { HISTORY_WORDS, type Voice } from '@models/history/Voice';
import { writeRecordHeader } from './recordHeader';
import {
  COLORS,
  type Column,
  CONTENT_WIDTH,
  PAGE,
  RecordWriter,
  STYLES,
} from './recordWriter';
import type { ServiceRecord } from './serviceRecord';
import { RECORD_STRINGS } from './strings';

const COLUMNS = {
  seq: { x: PAGE.margin, width: 36 },
  time: { x: PAGE.margin + 38, width: 108 },
  event: { x: PAGE.margin + 152, width: CONTENT_WIDTH - 152 },
} satisfies Record<string, Column>;

const ROW_PADDING = 6;
/** Keeps an entry's title on the same page as its first lines. */
const MIN_ROW_HEIGHT = 52;
/** Below the callable's timeout. Text without repeated words, such as a hex dump, lays out slowly. */
const RENDER_TIMEOUT_MS = 80 * SECOND;

function createVoice({
  language: locale,
  timeZone: zone,
  labels,
}: ServiceRecord): Voice {
  return {
    words: HISTORY_WORDS[locale],
    nameOf: id => labels.names[id] || undefined,
    date: day =>
      DateTime.fromISO(day, { locale }).toLocaleString(DateTime.DATE_MED),
    dateTime: at =>
      DateTime.fromMillis(at, { locale, zone }).toLocaleString(
        DateTime.DATETIME_MED,
      ),
  };
}

/** Writes the first two cells of a row, and leaves `y` at the row's top. */
function writeLeadingCells(
  writer: RecordWriter,
  seq: string,
  time: string,
): void {
  const top = writer.pdf.y;
  const baselineOffset = STYLES.heading.size - STYLES.detail.size;
  writer.pdf.y = top + baselineOffset;
  writer.writeText(seq, STYLES.detail, COLUMNS.seq);
  writer.pdf.y = top + baselineOffset;
  writer.writeText(time, STYLES.detail, COLUMNS.time);
  writer.pdf.y = top;
}

function writeTableHeader(
  writer: RecordWriter,
  { language }: ServiceRecord,
): void {
  const strings = RECORD_STRINGS[language];
  const top = writer.pdf.y;
  for (const [label, column] of [
    [strings.entryColumn, COLUMNS.seq],
    [strings.timeColumn, COLUMNS.time],
    [strings.eventColumn, COLUMNS.event],
  ] as const) {
    writer.pdf.y = top;
    writer.writeText(label, { ...STYLES.caption, font: 'bold' }, column);
  }
  writer.drawRule(ROW_PADDING, COLORS.ink);
}

function writeEvent(
  writer: RecordWriter,
  event: EventContent,
  voice: Voice,
  { language }: ServiceRecord,
): void {
  const { title, subject, who, when, channel, quote, details } = tell(
    event,
    voice,
  );
  writer.reserveHeight(MIN_ROW_HEIGHT);
  writeLeadingCells(writer, String(event.seq), when);
  writer.writeText(title, STYLES.heading, COLUMNS.event);
  writer.writeText(
    dotted(subject, who, channel),
    STYLES.caption,
    COLUMNS.event,
  );
  if (quote) {
    writer.writeText(quote, STYLES.body, COLUMNS.event);
  }
  for (const detail of details) {
    writer.writeText(
      `${appendColon(detail.label, language)} ${detailValue(detail)}`,
      STYLES.detail,
      COLUMNS.event,
    );
  }
  writer.drawRule(ROW_PADDING);
}

export async function renderServiceRecord(
  record: ServiceRecord,
  timeoutSignal = AbortSignal.timeout(RENDER_TIMEOUT_MS),
): Promise<Buffer> {
  const strings = RECORD_STRINGS[record.language];
  const voice = createVoice(record);
  const writer = new RecordWriter({
    lang: record.language,
    displayTitle: true,
    info: {
      Title: dotted(strings.title, record.serial),
      Author: record.labels.organization,
      Creator: 'Serialwright',
      CreationDate: new Date(record.labels.exportedAt),
    },
  });
  writeRecordHeader(writer, record, voice);
  writeTableHeader(writer, record);
  if (record.events.length === 0) {
    writer.writeText(strings.noEntries, STYLES.body);
  }
  for (const event of record.events) {
    if (timeoutSignal.aborted) {
      throw new Refusal('serviceRecordTooLong', EXPORT_LIMITS.pdf);
    }
    writeEvent(writer, event, voice, record);
    // Lets the instance serve other requests.
    await setImmediate();
  }
  if (writer.hasSubstitutedGlyphs) {
    writer.writeText(strings.fallbackFont, STYLES.caption);
  }
  const { head, serial } = record;
  writer.writeFooters(
    [
      `${appendColon(strings.headHash(head.seq), record.language)} ${
        head.hash
      }`,
      dotted(strings.title, serial),
    ],
    strings.page,
  );
  writer.pdf.end();
  return buffer(writer.pdf);
}
