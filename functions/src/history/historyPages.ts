import { sumBy } from 'es-toolkit';
import { maySee } from '@models/accounts/Access';
import { emptyHead } from '@models/history/HistoryChain';
import { type HistoryEvent, historyHeads } from '@models/history/HistoryEvent';
import { discloseEvent, withholdEvent } from '@models/history/HistoryExport';
import { getHistoryPage } from '@models/history/HistoryOperations';
import type { HistoryPage, PageCursor } from '@models/history/HistoryPages';
import { eventsInOrder } from '@models/history/HistoryQueries';
import { machines } from '@models/machines/Machine';
import { type Context, loadVisible } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { readPage } from '@server/pipeline/runQuery';
import { UnitOfWork } from '@server/pipeline/unitOfWork';

export const PAGE_EVENT_COUNT = 1000;
/** Keeps a page of long messages below a callable's response limit. */
export const PAGE_TEXT_LENGTH = 2_000_000;

/** Tolerates a corrupt document, which must reach the verifier to be reported. */
export const getTextLength = (
  event: Pick<HistoryEvent, 'texts'> | null,
): number =>
  sumBy(Object.values(event?.texts ?? {}), text => text?.value?.length ?? 0);

/** The events up to and including the one that reaches PAGE_TEXT_LENGTH. */
function limitTextLength(events: HistoryEvent[]): HistoryEvent[] {
  let textLength = 0;
  for (const [index, event] of events.entries()) {
    textLength += getTextLength(event);
    if (textLength >= PAGE_TEXT_LENGTH) {
      return events.slice(0, index + 1);
    }
  }
  return events;
}

export async function readHistoryPage(
  context: Context,
  machineId: string,
  cursor: PageCursor | null,
): Promise<HistoryPage> {
  const { server, caller } = context;
  const fetched = await readPage(
    server.db,
    { ...eventsInOrder({ machineId }), pageSize: PAGE_EVENT_COUNT },
    cursor ? [cursor.seq, cursor.id] : undefined,
  );
  // Read after the events, so that the head includes the redaction of any text that they lack.
  const work = new UnitOfWork(server.db);
  const [machine, storedHead] = await Promise.all([
    loadVisible({ ...context, work }, machines, machineId),
    work.get(historyHeads, machineId),
  ]);
  const { seq, hash } = storedHead ?? emptyHead(machineId);
  const events = limitTextLength(fetched);
  const last = events.at(-1);
  const isFull =
    fetched.length === PAGE_EVENT_COUNT || events.length < fetched.length;
  return {
    serial: machine.serial,
    head: { seq, hash },
    events: events.map(event =>
      maySee(caller, event) ? discloseEvent(event) : withholdEvent(event),
    ),
    nextCursor:
      last && (isFull || last.seq < seq)
        ? { seq: last.seq, id: last.id }
        : null,
  };
}

export const historyPageHandler = handle(getHistoryPage, {
  reads: ({ machineId }) => [[machines, machineId]],
  async apply(context, { machineId, cursor }) {
    await loadVisible(context, machines, machineId);
    return readHistoryPage(context, machineId, cursor);
  },
});
