import { z } from 'zod';
import { lineSchema } from '@models/common/Fields';

export const checklistSchema = z.array(lineSchema(200).min(1)).max(50);

/** A checklist as typed in a form, with one item on each line. */
export const checklistTextSchema = z
  .string()
  .transform(text =>
    text
      .split('\n')
      .map(line => line.trim())
      .filter(line => line !== ''),
  )
  .refine(
    items => checklistSchema.safeParse(items).success,
    'invalidChecklist',
  );
