import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import { noop } from 'es-toolkit';
import { isWorthRetrying, reasonOf } from '@models/common/Refusal';
import { SECOND } from '@models/common/Time';
import type { Edition } from '@models/manuals/Document';
import type {
  ByteRange,
  Matches,
  Spot,
  ViewerCommand,
  ViewerReport,
} from '@models/manuals/DocumentViewerMessages';
import type { ManualFile } from '@services/documents/manualFile';
import { loadPdfPage } from '@services/documents/pdfPage';
import { useIsOnline } from '@viewmodels/common/SessionViewModel';
import { useCopyKeeper } from './CopiesViewModel';

/** A larger file's download would hold up the ranges of the first page, so it waits for that page. */
const SMALL_FILE_BYTES = 4 * 2 ** 20;
const RETRY_AFTER = 3 * SECOND;

export interface PdfBridge {
  html: string | null;
  handle: RefObject<{ post(text: string): void } | null>;
  hear(text: string): void;
  tell(command: ViewerCommand): void;
  fail(): void;
  phase: 'loading' | 'drawn' | 'failed';
  page: number;
  /** Zero until the file has been opened. */
  pageCount: number;
  matches: Matches | null;
  /** Bytes that the page needs are not arriving. */
  isInterrupted: boolean;
}

export interface PdfPage extends PdfBridge {
  couldNotKeep: boolean;
}

/** Saves the manual for offline use once `mayStart`. Tells whether that failed. */
function useKeeping(opened: Edition, mayStart: boolean): boolean {
  const { keep } = useCopyKeeper();
  const isOnline = useIsOnline();
  const [edition] = useState(opened);
  const [hasFailed, setFailed] = useState(false);
  useEffect(() => {
    if (mayStart) {
      keep(edition).then(
        () => setFailed(false),
        () => setFailed(true),
      );
    }
  }, [keep, edition, mayStart, isOnline]);
  return hasFailed;
}

/** The app's side of the PDF page, for one file. `onWithdrawn` hears that the server no longer gives it. */
export function usePdfBridge(
  file: ManualFile,
  size: number,
  spot: Spot,
  onWithdrawn: () => void,
): PdfBridge {
  const handle: PdfBridge['handle'] = useRef(null);
  const [html, setHtml] = useState<string | null>(null);
  const [phase, setPhase] = useState<PdfBridge['phase']>('loading');
  const [page, setPage] = useState(spot.page);
  const [pageCount, setPageCount] = useState(0);
  const [matches, setMatches] = useState<Matches | null>(null);
  const [isInterrupted, setInterrupted] = useState(false);

  useEffect(() => {
    loadPdfPage().then(setHtml, () => setPhase('failed'));
  }, []);

  const tell = (command: ViewerCommand): void =>
    handle.current?.post(JSON.stringify(command));

  async function supply(ranges: ByteRange[], isRetry = false): Promise<void> {
    try {
      tell({ type: 'bytes', snippets: await file.read(ranges) });
      setInterrupted(false);
    } catch (error) {
      if (!isWorthRetrying(reasonOf(error))) {
        onWithdrawn();
      }
      setInterrupted(was => was || isRetry);
      setTimeout(
        () => handle.current && supply(ranges, true),
        isRetry ? RETRY_AFTER : 0,
      );
    }
  }

  function hear(text: string): unknown {
    const report: ViewerReport = JSON.parse(text);
    switch (report.type) {
      case 'ready':
        return tell({ type: 'open', size, spot });
      case 'needs':
        return supply(report.ranges);
      case 'at':
        setPageCount(report.pageCount);
        return setPage(report.page);
      case 'found':
        return setMatches(report.matches);
      default:
        return setPhase(report.type);
    }
  }

  const fail = (): void => setPhase('failed');
  return {
    html,
    handle,
    hear,
    tell,
    fail,
    phase,
    page,
    pageCount,
    matches,
    isInterrupted,
  };
}

/** Shows a manual, and saves it for offline use. */
export function usePdfPage(
  edition: Edition,
  spot: Spot,
  onWithdrawn: () => void,
): PdfPage {
  const { key, size } = edition.file;
  const { fileOf } = useCopyKeeper();
  const file = useMemo(() => fileOf(key), [fileOf, key]);
  const bridge = usePdfBridge(file, size, spot, onWithdrawn);
  const couldNotKeep = useKeeping(
    edition,
    size <= SMALL_FILE_BYTES || bridge.phase === 'drawn',
  );
  // The copy may be damaged. Without it, a retry reads from the server.
  const shouldRemoveCopy = useIsOnline() && bridge.phase === 'failed';
  useEffect(() => {
    if (shouldRemoveCopy) {
      file.remove().catch(noop);
    }
  }, [file, shouldRemoveCopy]);
  return { ...bridge, couldNotKeep };
}
