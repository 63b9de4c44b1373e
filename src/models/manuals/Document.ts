import { defineCollection } from '@models/common/Collection';
import { NAME_LENGTH } from '@models/common/Fields';
import { defineQuery } from '@models/common/Query';
import type { StoredFile } from '@models/media/StoredFile';
import { EVERYONE, type SourceCard } from './Source';

export const DOCUMENT_AUDIENCES = [
  'everyone',
  'staff',
  'customer',
  'machines',
] as const;
export type DocumentAudience = (typeof DOCUMENT_AUDIENCES)[number];

export interface IndexFailure {
  reason:
    | 'notPdf'
    | 'passwordProtected'
    | 'damaged'
    | 'tooLarge'
    | 'tooManyPages'
    | 'nothingSearchable'
    | 'libraryFull'
    | 'stuck';
  /** Where reading stopped each time, for `stuck`. */
  page: number | null;
}

/** A file that was indexed, and answers questions until the next one is. */
export interface Revision {
  number: number;
  file: StoredFile;
  pages: number;
  unsearchablePages: number[];
  ocrPages: number[];
  /** The indexing run whose chunks and index are its own. */
  runId: string;
  publishedAt: number;
}

export interface SupersededRevision {
  number: number;
  fileName: string;
  publishedAt: number;
}

/** The file uploaded last, whether or not it answers yet. */
export interface NewestFile {
  fileKey: string;
  fileName: string;
  /** Zero until the file has been opened. */
  pages: number;
  pagesRead: number;
  indexState: 'pending' | 'indexed' | 'failed';
  failure: IndexFailure | null;
  runId: string;
}

export interface ManualDocument extends NewestFile {
  id: string;
  orgId: string;
  title: string;
  titleKey: string;
  /** The first of `modelIds`. */
  modelId: string;
  modelIds: string[];
  audience: DocumentAudience;
  /** Set for the audience `customer`. */
  customerId: string | null;
  /** Filled for the audience `machines`. */
  machineIds: string[];
  published: Revision | null;
  /** Newest first. */
  superseded: SupersededRevision[];
  createdAt: number;
}

/** A published revision, as far as its readers may know it. */
export interface Edition {
  documentId: string;
  revision: number;
  title: string;
  file: StoredFile;
  pages: number;
}

export const documents = defineCollection<ManualDocument>('documents', {
  unindexed: ['published', 'superseded', 'pagesRead'],
});

export const documentsByTitle = defineQuery(documents, {
  where: ['orgId'],
  contains: 'modelIds',
  orderBy: 'titleKey',
});

export function readersOf({
  audience,
  customerId,
  machineIds,
}: Pick<ManualDocument, 'audience' | 'customerId' | 'machineIds'>): string[] {
  return {
    everyone: [EVERYONE],
    staff: [],
    customer: customerId ? [customerId] : [],
    machines: machineIds,
  }[audience];
}

export const cardOf = (
  document: ManualDocument,
  { number, file, pages }: Revision,
): SourceCard => ({
  orgId: document.orgId,
  kind: 'document',
  recordId: document.id,
  revision: number,
  title: document.title,
  modelIds: document.modelIds,
  readers: readersOf(document),
  preview: '',
  pdf: { file, pages },
});

export const titleFromFileName = (name: string): string =>
  name
    .replace(/\.pdf$/i, '')
    .replace(/[_\s]+/g, ' ')
    .trim()
    .slice(0, NAME_LENGTH);
