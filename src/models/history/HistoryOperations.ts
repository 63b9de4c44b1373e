import { z } from 'zod';
import { ROLES } from '@models/accounts/User';
import { idSchema, timeZoneSchema } from '@models/common/Fields';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@models/common/Language';
import { defineRequest } from '@models/common/Operation';
import type { StoredFile } from '@models/media/StoredFile';
import { isReversed, UNBOUNDED_RANGE } from './DateRange';
import type { HistoryPage } from './HistoryPages';
import type { Verification } from './HistoryVerifier';

export type HistoryRefusal = 'historyTooLong' | 'serviceRecordTooLong';

export const EXPORT_FILE_TYPES = ['pdf', 'json'] as const;
export type ExportFileType = (typeof EXPORT_FILE_TYPES)[number];

/** The most events, and characters of free text, that one file holds. */
export const EXPORT_LIMITS = {
  json: { eventCount: 100_000, textLength: 40_000_000 },
  pdf: { eventCount: 10_000, textLength: 2_000_000 },
} as const;

export const getHistoryPage = defineRequest({
  type: 'history.getPage',
  roles: ROLES,
  perMinute: 300,
  payload: z.object({
    machineId: idSchema,
    cursor: z
      .object({
        seq: z.int(),
        id: z.string().regex(/^[A-Za-z0-9-][\w-]{0,199}$/),
      })
      .nullable()
      .default(null),
  }),
  result: z.custom<HistoryPage>(),
});

/** Stores the file as an upload of the caller. A log that fails verification is still exported, as evidence. */
export const exportHistory = defineRequest({
  type: 'history.export',
  roles: ROLES,
  perMinute: 10,
  payload: z.object({
    machineId: idSchema,
    fileType: z.enum(EXPORT_FILE_TYPES),
    /** For staff. If false, the file discloses only what the machine's customer may read. */
    includeInternal: z.boolean().default(false),
    // The remaining fields apply to the PDF only.
    language: z.enum(LANGUAGES).default(DEFAULT_LANGUAGE),
    timeZone: timeZoneSchema.default('UTC'),
    range: z
      .object({ from: z.iso.date().nullable(), to: z.iso.date().nullable() })
      .refine(range => !isReversed(range))
      .default(UNBOUNDED_RANGE),
  }),
  result: z.custom<{ file: StoredFile; verification: Verification }>(),
});
