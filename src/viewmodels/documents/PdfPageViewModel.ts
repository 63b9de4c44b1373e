import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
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
import { loadPdfPage } from '@services/documents/pdfPage';
import { useIsOnline } from '@viewmodels/common/SessionViewModel';
import { useCopyKeeper } from './CopiesViewModel';

/** A larger file's download would hold up the ranges of the first page, so it waits for that page. */
const SMALL_FILE_BYTES = 4 * 2 ** 20;
const RETRY_AFTER = 3 * SECOND;

export interface PdfPage {
  html: string | null;
  handle: RefObject<{ post(text: string): void } | null>;
  hear(text: string): void;
  tell(command: ViewerCommand): void;
  fail(): void;
  phase: 'loading' | 'drawn' | 'failed';
  page: number;
  matches: Matches | null;
  /** Bytes that the page needs are not arriving. */
  isInterrupted: boolean;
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
export function usePdfPage(
  edition: Edition,
  spot: Spot,
  onWithdrawn: () => void,
): PdfPage {
  const { key, size } = edition.file;
  const { fileOf } = useCopyKeeper();
  const file = useMemo(() => fileOf(key), [fileOf, key]);
  const handle: PdfPage['handle'] = useRef(null);
  const [html, setHtml] = useState<string | null>(null);
  const [phase, setPhase] = useState<PdfPage['phase']>('loading');
  const [page, setPage] = useState(spot.page);
  const [matches, setMatches] = useState<Matches | null>(null);
  const [isInterrupted, setInterrupted] = useState(false);
  const couldNotKeep = useKeeping(
    edition,
    size <= SMALL_FILE_BYTES || phase === 'drawn',
  );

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
    matches,
    isInterrupted,
    couldNotKeep,
  };
}
