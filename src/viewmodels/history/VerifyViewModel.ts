import { useEffect, useRef, useState } from 'react';
import { useServices } from '@context/ServicesContext';
import { getHistoryPage } from '@models/history/HistoryOperations';
import {
  type HistoryPage,
  type PageCursor,
  verifyPages,
} from '@models/history/HistoryPages';
import type { Verification } from '@models/history/HistoryVerifier';
import { useTask } from '@viewmodels/common/OperationViewModel';
import { useCheckpoints } from './CheckpointsViewModel';

export interface VerifyReport {
  verification: Verification;
  /** The latest `seq` that this device had seen before the check. */
  seenSeq: number | null;
  enteredHash: string | null;
}

interface HistoryVerification {
  /** Null while a check runs, and after it could not finish. */
  report: VerifyReport | null;
  /** From 0 to 1. */
  progress: number;
  error: string | undefined;
  /** Checks again. The log must also contain `enteredHash`. */
  verify(enteredHash: string): void;
  retry(): void;
}

/** Verifies the machine's log on this device, starting on mount. */
export function useHistoryVerification(machineId: string): HistoryVerification {
  const { api } = useServices();
  const [checkpoints, setCheckpoints] = useCheckpoints(machineId);
  const [report, setReport] = useState<VerifyReport | null>(null);
  const [progress, setProgress] = useState(0);
  const isMounted = useRef(false);
  const lastEnteredHash = useRef<string | null>(null);

  async function fetchPage(cursor: PageCursor | null): Promise<HistoryPage> {
    if (!isMounted.current) {
      throw new Error('Verification was cancelled by unmounting.');
    }
    const page = await api.call(getHistoryPage, { machineId, cursor });
    setProgress(page.nextCursor ? page.nextCursor.seq / page.head.seq : 1);
    return page;
  }

  const { run, error } = useTask(async (enteredHash: string | null) => {
    lastEnteredHash.current = enteredHash;
    setReport(null);
    setProgress(0);
    const seenHashes = checkpoints?.map(({ hash }) => hash) ?? [];
    const { verification } = await verifyPages(machineId, fetchPage, {
      knownHashes: enteredHash ? [...seenHashes, enteredHash] : seenHashes,
    });
    if (verification.valid) {
      // The verified head commits to every earlier checkpoint.
      setCheckpoints([verification.head]);
    }
    const seenSeq =
      checkpoints && Math.max(...checkpoints.map(({ seq }) => seq));
    setReport({ verification, seenSeq, enteredHash });
  });

  useEffect(() => {
    isMounted.current = true;
    void run(null);
    return () => {
      isMounted.current = false;
    };
  }, [run]);

  return {
    report,
    progress,
    error,
    verify: run,
    retry: () => run(lastEnteredHash.current),
  };
}
