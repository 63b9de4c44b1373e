import { randomUUID } from 'node:crypto';
import {
  cardOf,
  documents,
  type IndexFailure,
  type ManualDocument,
  type NewestFile,
  type Revision,
} from '@models/manuals/Document';
import type { StoredFile } from '@models/media/StoredFile';
import { publishStored } from '@server/manuals/library/sources/publishing';
import { discardUpload } from '@server/media/attachments';
import type { Attempt } from '@server/pipeline/context';
import { queueJob } from './jobs';

const SUPERSEDED_KEPT = 100;

/** Begins one try at indexing a file. Gives the fields that say so on its document. */
export function startRun(
  attempt: Attempt,
  documentId: string,
  file: Pick<StoredFile, 'key' | 'name'>,
): NewestFile {
  const runId = randomUUID();
  queueJob(attempt, runId, {
    kind: 'read',
    documentId,
    nextPage: 1,
    carry: null,
    unsearchablePages: [],
    ocrPages: [],
    losses: 0,
  });
  return {
    fileKey: file.key,
    fileName: file.name,
    pages: 0,
    pagesRead: 0,
    indexState: 'pending',
    failure: null,
    runId,
  };
}

/** Closes the file at once, and has everything that the run stored deleted. */
export async function discardRun(
  attempt: Attempt,
  runId: string,
  fileKey: string,
): Promise<void> {
  await discardUpload(attempt, fileKey);
  queueJob(attempt, runId, { kind: 'clear', fileKey });
}

/** The file stays, for a retry. */
export function failRun(
  attempt: Attempt,
  document: ManualDocument,
  failure: IndexFailure,
): void {
  attempt.work.put(documents, { ...document, indexState: 'failed', failure });
  queueJob(attempt, document.runId, { kind: 'clear', fileKey: null });
}

/** In one commit the new revision starts to answer and the old one stops. */
export async function publishRun(
  attempt: Attempt,
  document: ManualDocument,
  outcome: Pick<Revision, 'file' | 'unsearchablePages' | 'ocrPages'>,
  parts: number,
): Promise<void> {
  const { published: old, runId, pages } = document;
  const published: Revision = {
    ...outcome,
    number: (old?.number ?? 0) + 1,
    pages,
    runId,
    publishedAt: attempt.now,
  };
  await Promise.all([
    publishStored(attempt.work, cardOf(document, published), {
      key: runId,
      parts,
    }),
    old && discardRun(attempt, old.runId, old.file.key),
  ]);
  const superseded = old
    ? [
        {
          number: old.number,
          fileName: old.file.name,
          publishedAt: old.publishedAt,
        },
        ...document.superseded,
      ].slice(0, SUPERSEDED_KEPT)
    : [];
  attempt.work.put(documents, {
    ...document,
    indexState: 'indexed',
    published,
    superseded,
  });
}
