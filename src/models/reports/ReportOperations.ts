import { z } from 'zod';
import { ROLES } from '@models/accounts/User';
import { idSchema, timeZoneSchema } from '@models/common/Fields';
import { defineRequest } from '@models/common/Operation';
import { type Report, REPORT_DIMENSIONS } from './Report';

export type ReportRefusal = 'reportPeriodTooLong';

export const MAX_REPORT_YEARS = 5;

/** `from` and `to` are inclusive calendar days in `timeZone`. */
export const getReport = defineRequest({
  type: 'report.get',
  roles: ROLES,
  perMinute: 60,
  payload: z
    .object({
      from: z.iso.date(),
      to: z.iso.date(),
      timeZone: timeZoneSchema,
      filters: z
        .partialRecord(z.enum(REPORT_DIMENSIONS), idSchema.nullable())
        .default({}),
      /** Names only the first groups of each dimension, because each name costs a read. */
      namedGroupCount: z.int().min(0).optional(),
    })
    .refine(({ from, to }) => from <= to, { path: ['to'] }),
  result: z.custom<Report>(),
});
