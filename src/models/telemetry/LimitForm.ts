import { z } from 'zod';
import type { Language } from '@models/common/Language';
import type { InputOf, PayloadOf } from '@models/common/Operation';
import { PRIORITIES, type Priority } from '@models/sla/SlaPolicy';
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

const getDecimalMark = (language: Language): string =>
  (0.5).toLocaleString(language).charAt(1);

/** Accepts either decimal mark, unless the text could also be a number with grouped thousands. */
function createDecimalSchema(
  language: Language,
): z.ZodType<number | null, string> {
  const isGrouped = (text: string): boolean =>
    /[.,]\d{3}$/.test(text) && !text.includes(getDecimalMark(language));
  return z
    .string()
    .trim()
    .regex(/^(-?\d{1,15}([.,]\d{1,12})?)?$/, 'invalidNumber')
    .refine(text => !isGrouped(text), 'invalidNumber')
    .transform(text => (text === '' ? null : Number(text.replace(',', '.'))));
}

const splitLines = (text: string): string[] =>
  text
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '');

export function createLimitFormSchema(
  language: Language,
): z.ZodType<PayloadOf<typeof saveLimit>, LimitFormValues> {
  const decimal = createDecimalSchema(language);
  const { targetType, checklist, ...shape } = saveLimit.payload.shape;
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
      checklist: z
        .string()
        .transform(splitLines)
        .refine(
          lines => checklist.safeParse(lines).success,
          'invalidChecklist',
        ),
    })
    .transform(
      ({
        opensTicket,
        ticketPriority,
        ...fields
      }): InputOf<typeof saveLimit> => ({
        ...fields,
        ticketPriority: opensTicket ? ticketPriority : null,
        language,
      }),
    )
    .pipe(saveLimit.payload);
}

export function toLimitFormValues(
  selection: LimitTarget & { sensor: string },
  limit: SensorLimit | null,
  language: Language,
): LimitFormValues {
  const formatDecimal = (value: number | null | undefined): string =>
    value?.toLocaleString(language, {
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
