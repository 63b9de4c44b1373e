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

/** Luxon builds an Intl.DateTimeFormat for every check, and its own cache would also keep invalid names. */
const validTimeZones = new Set<string>();

function isValidTimeZone(name: string): boolean {
  if (!validTimeZones.has(name) && IANAZone.isValidZone(name)) {
    validTimeZones.add(name);
  }
  return validTimeZones.has(name);
}

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isValidTimeZone, 'unknownTimeZone');

export const lineSchema = (maxLength: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(maxLength)
    .regex(/^\P{Cc}*$/u);

export const nameSchema = lineSchema(NAME_LENGTH).min(1);

/** For `superRefine` on a list of answers. */
export function rejectDuplicateLabels(
  options: readonly { label: string }[],
  context: z.RefinementCtx,
): void {
  const labels = options.map(({ label }) => label.toLowerCase());
  labels.forEach((label, index) => {
    if (labels.indexOf(label) < index) {
      const path = [index, 'label'];
      context.addIssue({ code: 'custom', path, message: 'duplicateLabel' });
    }
  });
}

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
