import { sumBy } from 'es-toolkit';
import type { PayloadOf } from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import { toInstantRange } from '@models/history/DateRange';
import type { EventContent } from '@models/history/HistoryEvent';
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  type ExportedEvent,
  isExportedEvent,
  type LogSummary,
  serializeExport,
} from '@models/history/HistoryExport';
import {
  EXPORT_LIMITS,
  exportHistory,
} from '@models/history/HistoryOperations';
import { type HistoryPage, verifyPages } from '@models/history/HistoryPages';
import type { Verification } from '@models/history/HistoryVerifier';
import type { Machine } from '@models/machines/Machine';
import { loadMachineWithLog } from '@server/machines/loadMachine';
import { storeFile } from '@server/media/attachments';
import type { Context } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { loadExportLabels } from './exportLabels';
import { getTextLength, readHistoryPage } from './historyPages';
import { nativeSha256 } from './nativeSha256';

type ExportRequest = PayloadOf<typeof exportHistory>;

interface VerifiedLog {
  /** The events that go into the file. `verification` always covers the whole log. */
  events: ExportedEvent[];
  summary: LogSummary;
  verification: Verification;
}

const FILE_TYPES = {
  json: { contentType: 'application/json', overLimit: 'historyTooLong' },
  pdf: { contentType: 'application/pdf', overLimit: 'serviceRecordTooLong' },
} as const;

/** JSON holds the whole chain. The PDF holds the readable events of `range`. */
function selectEvents(
  events: ExportedEvent[],
  { fileType, range, timeZone }: ExportRequest,
): ExportedEvent[] {
  if (fileType === 'json') {
    return events;
  }
  const { from = -Infinity, to = Infinity } = toInstantRange(range, timeZone);
  return events.filter(
    ({ content }) => content && content.at >= from && content.at <= to,
  );
}

async function readVerifiedLog(
  context: Context,
  request: ExportRequest,
): Promise<VerifiedLog> {
  const { machineId, fileType } = request;
  const limits = EXPORT_LIMITS[fileType];
  const events: ExportedEvent[] = [];
  let textLength = 0;

  function collectPage(page: HistoryPage): void {
    const selected = selectEvents(page.events, request);
    events.push(...selected);
    textLength += sumBy(selected, ({ content }) => getTextLength(content));
    if (events.length > limits.eventCount || textLength > limits.textLength) {
      throw new Refusal(FILE_TYPES[fileType].overLimit, limits);
    }
  }

  const result = await verifyPages(
    machineId,
    cursor => readHistoryPage(context, machineId, cursor),
    { sha256: nativeSha256, onPage: collectPage },
  );
  return { ...result, events };
}

/** Skips malformed events, which only a log that failed verification has. */
const getReadableEvents = (
  machineId: string,
  { events, verification }: VerifiedLog,
): EventContent[] =>
  (verification.valid ? events : events.filter(isExportedEvent)).flatMap(
    ({ seq, content }) => (content ? { machineId, seq, ...content } : []),
  );

async function renderFile(
  context: Context,
  machine: Machine,
  log: VerifiedLog,
  request: ExportRequest,
): Promise<Buffer> {
  const readableEvents = getReadableEvents(machine.id, log);
  const labels = await loadExportLabels(context, machine, readableEvents);
  if (request.fileType === 'json') {
    return Buffer.from(
      serializeExport({
        format: EXPORT_FORMAT,
        version: EXPORT_VERSION,
        machineId: machine.id,
        ...log.summary,
        unverified: labels,
        events: log.events,
      }),
    );
  }
  // Imported on demand, to keep PDFKit and its fonts out of a cold start.
  const { renderServiceRecord } = await import('./pdf/renderServiceRecord');
  return renderServiceRecord({
    ...request,
    ...log.summary,
    labels,
    verification: log.verification,
    events: readableEvents,
  });
}

/** Narrows the caller's read access to that of the machine's customer. */
const withCustomerAccess = (
  context: Context,
  { customerId }: Machine,
): Context => ({
  ...context,
  caller: { ...context.caller, role: 'customer', customerId },
});

// Declares no `reads`: listing the head would queue the machine's commands behind the export.
export const exportHandler = handle(exportHistory, {
  async apply(context, request) {
    const { machineId, fileType } = request;
    const { machine, log } = await loadMachineWithLog(context, machineId);
    if (log.head().seq > EXPORT_LIMITS.json.eventCount) {
      throw new Refusal('historyTooLong', EXPORT_LIMITS.json);
    }
    const readerContext = request.includeInternal
      ? context
      : withCustomerAccess(context, machine);
    const verifiedLog = await readVerifiedLog(readerContext, request);
    const bytes = await renderFile(
      readerContext,
      machine,
      verifiedLog,
      request,
    );
    const { serial, head } = verifiedLog.summary;
    const safeSerial = serial.replace(/[^\p{L}\p{N}-]+/gu, '_');
    const file = {
      name: `history-${safeSerial}-${head.seq}.${fileType}`,
      contentType: FILE_TYPES[fileType].contentType,
    };
    const key = await storeFile(context.server, context.caller, {
      ...file,
      bytes,
    });
    return {
      file: { ...file, key, size: bytes.length },
      verification: verifiedLog.verification,
    };
  },
});
