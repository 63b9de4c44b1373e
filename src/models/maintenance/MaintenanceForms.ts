import { z } from 'zod';
import { idSchema } from '@models/common/Fields';
import { checklistTextSchema } from '@models/workOrders/Checklist';
import { calendarDateSchema } from './CalendarDate';
import { operatingHoursSchema, requireInterval } from './MaintenanceOperations';
import { planTemplateSchema } from './MaintenancePlan';

/** Empty text gives null. Separators are refused, because "1.200" is ambiguous between languages. */
export const integerTextSchema = z
  .string()
  .trim()
  .regex(/^(-?\d{1,15})?$/, 'integerRequired')
  .transform(text => (text === '' ? null : Number(text)));

export const optionalHoursSchema = integerTextSchema.pipe(
  operatingHoursSchema.nullable(),
);

export const createPastDateSchema = (
  today: string,
): z.ZodType<string, string> =>
  calendarDateSchema.refine(date => date <= today, 'dateInFuture');

const { title, type, intervalDays, intervalHours } = planTemplateSchema.shape;

export const planFormSchema = z
  .object({
    target: z.enum(['machine', 'model']),
    targetId: idSchema,
    title,
    type,
    intervalDays: integerTextSchema.pipe(intervalDays),
    intervalHours: integerTextSchema.pipe(intervalHours),
    checklist: checklistTextSchema,
    lastDoneDate: calendarDateSchema.nullable(),
    lastDoneHours: optionalHoursSchema,
  })
  .check(requireInterval)
  .refine(
    ({ lastDoneDate, lastDoneHours }) =>
      lastDoneHours === null || lastDoneDate !== null,
    { error: 'required', path: ['lastDoneDate'] },
  );

export const LOWER_READING_CAUSES = ['replaced', 'corrected'] as const;

export const hoursFieldsSchema = z.object({
  hours: optionalHoursSchema,
  lowerReadingCause: z.enum(LOWER_READING_CAUSES).nullable(),
});
export type HoursFields = z.output<typeof hoursFieldsSchema> & { date: string };

export interface HoursContext {
  today: string;
  currentHours: number;
}

/** A reading of an earlier date is expected to be lower. */
export const isUnexpectedlyLow = (
  { hours, date }: Pick<HoursFields, 'hours' | 'date'>,
  { today, currentHours }: HoursContext,
): boolean => hours !== null && hours < currentHours && date === today;

export const requireLowerReadingCause = (
  context: HoursContext,
): z.core.$ZodCheck<HoursFields> =>
  z.refine<HoursFields>(
    fields =>
      !isUnexpectedlyLow(fields, context) || fields.lowerReadingCause !== null,
    { error: 'required', path: ['lowerReadingCause'] },
  );
