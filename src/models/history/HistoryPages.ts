import type { ExportedEvent, LogSummary } from './HistoryExport';
import {
  HistoryVerifier,
  type Verification,
  type VerifyOptions,
} from './HistoryVerifier';

/** Includes the document id, so that a second event with the same `seq` is never skipped. */
export interface PageCursor {
  seq: number;
  id: string;
}

export interface HistoryPage extends LogSummary {
  events: ExportedEvent[];
  nextCursor: PageCursor | null;
}

/** Verifies a log page by page. The log may grow meanwhile, so the last page's summary counts. */
export async function verifyPages(
  machineId: string,
  fetchPage: (cursor: PageCursor | null) => Promise<HistoryPage>,
  {
    onPage,
    ...options
  }: VerifyOptions & { onPage?(page: HistoryPage): void } = {},
): Promise<{ verification: Verification; summary: LogSummary }> {
  const verifier = new HistoryVerifier(machineId, options);
  let page: HistoryPage | undefined;
  do {
    page = await fetchPage(page?.nextCursor ?? null);
    verifier.addEvents(page.events);
    onPage?.(page);
  } while (page.nextCursor);
  const summary = { serial: page.serial, head: page.head };
  return { verification: verifier.getResult(summary), summary };
}
