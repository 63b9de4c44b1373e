import { useEffect, useMemo } from 'react';
import { useServices, useUserSession } from '@context/ServicesContext';
import type { Edition } from '@models/manuals/Document';
import {
  type DocumentCopy,
  reviewed,
  withCopyOf,
} from '@models/manuals/DocumentCopy';
import { findRevisions } from '@models/manuals/DocumentOperations';
import { ManualFile } from '@services/documents/manualFile';
import { loadPdfPage } from '@services/documents/pdfPage';
import { useOfflineCopy } from '@viewmodels/common/KeptViewModel';
import { useIsOnline, useMember } from '@viewmodels/common/SessionViewModel';

const KEPT_AS = 'manuals';

export interface CopyKeeper {
  fileOf(key: string): ManualFile;
  /** Goes on after its screen has closed. */
  keep(edition: Edition): Promise<void>;
  review(revisions: Record<string, number | null>): Promise<void>;
}

export function useCopyOf(documentId: string): DocumentCopy | null {
  const [copies] = useOfflineCopy<DocumentCopy[]>(KEPT_AS);
  return copies?.find(copy => copy.documentId === documentId) ?? null;
}

export function useCopyKeeper(): CopyKeeper {
  const { api, media } = useServices();
  const { files } = useUserSession();
  const userId = useMember().id;
  const [, setCopies] = useOfflineCopy<DocumentCopy[]>(KEPT_AS);

  return useMemo(() => {
    const fileOf = (key: string): ManualFile =>
      new ManualFile({ api, files, media }, userId, key);

    /** Deletes each file that is not listed afterwards, such as one that arrived after signing out. */
    async function relist(
      change: (copies: DocumentCopy[]) => DocumentCopy[],
      arrivedKeys: string[] = [],
    ): Promise<void> {
      const unlisted = new Set(arrivedKeys);
      setCopies(before => {
        const after = change(before ?? []);
        before?.forEach(({ file }) => unlisted.add(file.key));
        after.forEach(({ file }) => unlisted.delete(file.key));
        return after;
      });
      await Promise.allSettled([...unlisted].map(key => fileOf(key).remove()));
    }

    return {
      fileOf,
      async keep(edition) {
        await fileOf(edition.file.key).keep();
        await relist(copies => withCopyOf(edition, copies), [edition.file.key]);
      },
      review: revisions => relist(copies => reviewed(revisions, copies)),
    };
  }, [api, files, media, userId, setCopies]);
}

/** On connecting and on coming to the front, drops the manuals that access was lost to and marks superseded ones. */
export function useCopyReview(): void {
  const { api, onForeground } = useServices();
  const { review } = useCopyKeeper();
  const isOnline = useIsOnline();
  const [copies] = useOfflineCopy<DocumentCopy[]>(KEPT_AS);
  const joinedIds = copies
    ?.map(copy => copy.documentId)
    .sort()
    .join(' ');

  useEffect(() => {
    if (!isOnline || !joinedIds) {
      return undefined;
    }
    // On failure the copies stand until the next review.
    const ask = (): Promise<void> =>
      api
        .call(findRevisions, { documentIds: joinedIds.split(' ') })
        .then(review, () => undefined);
    void ask();
    // A browser could not fetch the page once it is offline, and the copies would be of no use.
    loadPdfPage().catch(() => undefined);
    return onForeground(ask);
  }, [api, onForeground, review, isOnline, joinedIds]);
}
