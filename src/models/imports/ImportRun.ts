import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import type { RefusalReason } from '@models/common/Refusal';
import type { StoredFile } from '@models/media/StoredFile';
import type { ImportKind, ImportOptions } from './ImportOptions';
import type { Rejection } from './Rejection';

export type ImportState = 'running' | 'stopped' | 'failed' | 'done';

export interface ImportCounts {
  added: number;
  /** Lines that agree with a stored record. */
  existing: number;
  rejected: number;
}

export interface ImportRun {
  id: string;
  orgId: string;
  kind: ImportKind;
  file: StoredFile;
  options: ImportOptions;
  /** The admin who started or last resumed it. Records are added in their name. */
  userId: string;
  createdAt: number;
  state: ImportState;
  failure: RefusalReason | null;
  /** Null until the worker has parsed the file. */
  lineCount: number | null;
  counts: ImportCounts;
  /** The only job that may commit a batch. Null unless the import is running. */
  jobId: string | null;
  /** Consecutive jobs that were lost without committing a batch. */
  lostJobCount: number;
  /** While it runs, the end of the job's lease. Otherwise, when the sweep deletes it. */
  dueAt: number;
}

export const importRuns = defineCollection<ImportRun>('importRuns', {
  unindexed: ['file', 'options'],
});

export const importsNewestFirst = defineQuery(importRuns, {
  where: ['orgId'],
  orderBy: 'createdAt',
  direction: 'desc',
});

/** The outcome of one commit of an import. */
export interface ImportBatch {
  /** Sorts in the order of the commits. */
  id: string;
  orgId: string;
  importId: string;
  /** `key` is the serial or the part number. */
  added: { id: string; key: string }[];
  rejections: Rejection[];
  hasRejections: boolean;
}

export const importBatches = defineCollection<ImportBatch>('importBatches', {
  unindexed: ['added', 'rejections'],
});

export const batchesOfImport = defineQuery(importBatches, {
  where: ['orgId', 'importId', 'hasRejections'],
  pageSize: 10,
});

export const countProcessedLines = (counts: ImportCounts): number =>
  counts.added + counts.existing + counts.rejected;
