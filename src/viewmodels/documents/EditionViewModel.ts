import { useEffect, useReducer, useState } from 'react';
import { useServices } from '@context/ServicesContext';
import {
  isWorthRetrying,
  reasonOf,
  type RefusalReason,
} from '@models/common/Refusal';
import type { Edition } from '@models/manuals/Document';
import { findEdition } from '@models/manuals/DocumentOperations';
import { useIsOnline } from '@viewmodels/common/SessionViewModel';
import { useCopyKeeper, useCopyOf } from './CopiesViewModel';

interface ServerWord {
  current: Edition | null;
  refusal: RefusalReason | null;
  retry(): void;
}

export interface ShownEdition extends Omit<ServerWord, 'current'> {
  edition: Edition | null;
  isSuperseded: boolean;
  /** Null while the server cannot be asked for it. */
  openNewest: (() => void) | null;
  isOnline: boolean;
}

/** Asks on opening and on each reconnection, and applies the answer to this device's copy. */
function useServerWord(documentId: string, isOnline: boolean): ServerWord {
  const { api } = useServices();
  const { review } = useCopyKeeper();
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [current, setCurrent] = useState<Edition | null>(null);
  const [refusal, setRefusal] = useState<RefusalReason | null>(null);

  useEffect(() => {
    const accept = (edition: Edition | null): void => {
      setCurrent(edition);
      void review({ [documentId]: edition?.revision ?? null });
    };
    if (isOnline) {
      setRefusal(null);
      api.call(findEdition, { documentId }).then(accept, error => {
        setRefusal(reasonOf(error));
        if (!isWorthRetrying(reasonOf(error))) {
          accept(null);
        }
      });
    }
  }, [api, review, documentId, isOnline, attempt]);

  return {
    current: current?.documentId === documentId ? current : null,
    refusal,
    retry,
  };
}

/** This device's copy shows at once. One older than `revision` shows only where the server is out of reach. */
export function useShownEdition(
  documentId: string,
  revision: number,
): ShownEdition {
  const isOnline = useIsOnline();
  const copy = useCopyOf(documentId);
  const { current, refusal, retry } = useServerWord(documentId, isOnline);
  const [chosen, setChosen] = useState(0);

  const wanted = Math.max(revision, chosen);
  const lastResort = !isOnline || refusal ? copy : null;
  const edition =
    copy && copy.revision >= wanted ? copy : current ?? lastResort;
  const newest =
    current?.revision ?? Math.max(wanted, copy?.newestRevision ?? 0);
  return {
    edition,
    isSuperseded: edition !== null && edition.revision < newest,
    openNewest: current && isOnline ? () => setChosen(current.revision) : null,
    refusal,
    retry,
    isOnline,
  };
}
