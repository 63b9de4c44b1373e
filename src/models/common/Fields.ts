import { IANAZone } from 'luxon';
import { z } from 'zod';
import { Refusal } from './Refusal';

export const NAME_LENGTH = 120;

/** Ids become parts of document paths; `_` is kept free to join them. */
export const idSchema = z
  .string()
  .min(1)
  .max(128)
  .regex(/^[A-Za-z0-9-]+$/);

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(IANAZone.isValidZone, 'unknownTimeZone');

export const lineSchema = (maxLength: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(maxLength)
    .regex(/^\P{Cc}*$/u);

export const nameSchema = lineSchema(NAME_LENGTH).min(1);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .pipe(z.email());

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) {
    throw new Refusal('invalid', {
      field: parsed.error.issues[0]?.path.join('.') ?? '',
    });
  }
  return parsed.data;
}
