import { z } from 'zod';
import { supportedLanguage } from '@models/common/Language';
import { getDecimalMark } from '@models/common/NumberFormats';
import type { InputOf, PayloadOf } from '@models/common/Operation';
import { PRIORITIES, type Priority } from '@models/sla/SlaPolicy';
import { checklistTextSchema } from '@models/workOrders/Checklist';
import type { LimitTarget, SensorLimit } from './SensorLimit';
import { saveLimit } from './TelemetryOperations';

export interface LimitFormValues extends LimitTarget {
  sensor: string;
  lower: string;
  upper: string;
  recoveryMinutes: string;
  opensTicket: boolean;
  ticketPriority: Priority;
  /** One item on each line. */
  checklist: string;
}

const DEFAULT_RECOVERY_MINUTES = 60;

/** Accepts either decimal mark, unless the text could also be a number with grouped thousands. */
function createDecimalSchema(locale: string): z.ZodType<number | null, string> {
  const isGrouped = (text: string): boolean =>
    /[.,]\d{3}$/.test(text) && !text.includes(getDecimalMark(locale));
  return z
    .string()
    .trim()
    .regex(/^(-?\d{1,15}([.,]\d{1,12})?)?$/, 'invalidNumber')
    .refine(text => !isGrouped(text), 'invalidNumber')
    .transform(text => (text === '' ? null : Number(text.replace(',', '.'))));
}

export function createLimitFormSchema(
  locale: string,
): z.ZodType<PayloadOf<typeof saveLimit>, LimitFormValues> {
  const decimal = createDecimalSchema(locale);
  const { targetType, ...shape } = saveLimit.payload.shape;
  return z
    .object({
      targetType,
      targetId: shape.targetId,
      sensor: shape.sensor,
      lower: decimal,
      upper: decimal,
      recoveryMinutes: decimal.pipe(shape.recoveryMinutes),
      opensTicket: z.boolean(),
      ticketPriority: z.enum(PRIORITIES),
      checklist: checklistTextSchema,
    })
    .transform(
      ({
        opensTicket,
        ticketPriority,
        ...fields
      }): InputOf<typeof saveLimit> => ({
        ...fields,
        ticketPriority: opensTicket ? ticketPriority : null,
        language: supportedLanguage(locale),
      }),
    )
    .pipe(saveLimit.payload);
}

export function toLimitFormValues(
  selection: LimitTarget & { sensor: string },
  limit: SensorLimit | null,
  locale: string,
): LimitFormValues {
  const formatDecimal = (value: number | null | undefined): string =>
    value?.toLocaleString(locale, {
      useGrouping: false,
      maximumFractionDigits: 12,
    }) ?? '';
  return {
    ...selection,
    lower: formatDecimal(limit?.lower),
    upper: formatDecimal(limit?.upper),
    recoveryMinutes: String(limit?.recoveryMinutes ?? DEFAULT_RECOVERY_MINUTES),
    opensTicket: Boolean(limit?.ticketPriority),
    ticketPriority: limit?.ticketPriority ?? 'high',
    checklist: limit?.checklist.join('\n') ?? '',
  };
}
