import { z } from 'zod';
import { STAFF_ROLES } from '@models/accounts/User';
import { idSchema } from '@models/common/Fields';
import { LANGUAGES } from '@models/common/Language';
import { defineRequest } from '@models/common/Operation';
import { serialSchema } from '@models/machines/Machine';
import type { StoredFile } from '@models/media/StoredFile';
import {
  countLabelsPerSheet,
  LABEL_STOCK_CODES,
  LABEL_STOCKS,
} from './LabelStock';

export type LabelRefusal = 'noMachinesToLabel';

export const MAX_LABEL_SHEETS = 50;

/** Machines in service that match every given id. With none, all of them. */
const labelSelectionSchema = z
  .object({
    machineId: idSchema,
    modelId: idSchema,
    customerId: idSchema,
    importId: idSchema,
  })
  .partial();
export type LabelSelection = z.output<typeof labelSelectionSchema>;

/** Labels are in serial order. While `nextSerial` is set, passing it as `fromSerial` gives the next file. */
export const printLabels = defineRequest({
  type: 'label.print',
  roles: STAFF_ROLES,
  perMinute: 20,
  payload: z
    .object({
      selection: labelSelectionSchema,
      stockCode: z.enum(LABEL_STOCK_CODES),
      /** The labels that are already peeled off the first sheet. */
      skipCount: z.int().nonnegative().default(0),
      language: z.enum(LANGUAGES),
      fromSerial: serialSchema.nullable().default(null),
    })
    .refine(
      ({ skipCount, stockCode }) =>
        skipCount < countLabelsPerSheet(LABEL_STOCKS[stockCode]),
      { path: ['skipCount'] },
    ),
  result: z.object({
    file: z.custom<StoredFile>(),
    labelCount: z.int(),
    nextSerial: z.string().nullable(),
  }),
});
