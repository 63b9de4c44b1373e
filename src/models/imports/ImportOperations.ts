import { z } from 'zod';
import { idSchema } from '@models/common/Fields';
import { LANGUAGES } from '@models/common/Language';
import { defineCommand, defineRequest } from '@models/common/Operation';
import type { StoredFile } from '@models/media/StoredFile';
import { IMPORT_KINDS, importOptionsSchema } from './ImportOptions';
import type { ImportPreview } from './ImportPreview';

export type ImportRefusal =
  | 'importUnreadable'
  | 'importUnclosedQuote'
  | 'importUnpackedTooLarge'
  | 'importTooManyRows'
  | 'importTooManyColumns'
  | 'importNoRows'
  | 'importIncomplete'
  | 'importInterrupted';

const roles = ['admin'] as const;

const uploadedTable = z.object({
  kind: z.enum(IMPORT_KINDS),
  fileKey: idSchema,
  options: importOptionsSchema.default({}),
});

const oneImport = z.object({ importId: idSchema });

export const previewImport = defineRequest({
  type: 'import.preview',
  roles,
  perMinute: 60,
  payload: uploadedTable,
  result: z.custom<ImportPreview>(),
});

export const startImport = defineCommand({
  type: 'import.start',
  roles,
  perMinute: 10,
  payload: uploadedTable,
  result: oneImport,
});

/** Keeps the records that were already added. */
export const stopImport = defineCommand({
  type: 'import.stop',
  roles,
  payload: oneImport,
  result: z.null(),
});

/** Continues a stopped or failed import after its last committed batch. */
export const resumeImport = defineCommand({
  type: 'import.resume',
  roles,
  perMinute: 10,
  payload: oneImport,
  result: z.null(),
});

export const exportRejectedLines = defineRequest({
  type: 'import.exportRejected',
  roles,
  perMinute: 10,
  payload: oneImport.extend({ language: z.enum(LANGUAGES) }),
  result: z.object({ file: z.custom<StoredFile>() }),
});
