import { z } from 'zod';
import { STAFF_ROLES } from '@models/accounts/User';
import { idSchema, lineSchema } from '@models/common/Fields';
import { defineCommand, defineRequest } from '@models/common/Operation';
import { nameKeyOf } from '@models/machines/Named';
import { CHAT_LIMITS, type FoundPassage } from './Chat';
import { questionSchema } from './ChatOperations';

const forStaff = { roles: STAFF_ROLES, module: 'manuals' } as const;
const onePin = z.object({ pinId: idSchema });
const oneTerm = z.object({ termId: idSchema });

/** With `dismissed` false, it brings the group back. */
export const dismissGroup = defineCommand({
  type: 'review.dismissGroup',
  ...forStaff,
  payload: z.object({
    groupId: idSchema,
    dismissed: z.boolean().default(true),
  }),
  result: z.null(),
});

/** Candidates for a pin, from all of a model's sources. */
export const findPassages = defineRequest({
  type: 'review.findPassages',
  ...forStaff,
  perMinute: CHAT_LIMITS.questionsPerMinute,
  payload: z.object({ modelId: idSchema, search: questionSchema }),
  result: z.custom<FoundPassage[]>(),
});

/** Settles the group, if one is named, in place of its earlier pin. */
export const pinPassage = defineCommand({
  type: 'review.pinPassage',
  ...forStaff,
  payload: z.object({
    modelId: idSchema,
    question: questionSchema,
    groupId: idSchema.nullable().default(null),
    sourceId: idSchema.regex(/.-r\d+$/),
    passageNumber: z.int().min(0),
  }),
  result: onePin,
});

/** Pins an article, which must be published for the group's model, to the group's question. */
export const settleByArticle = defineCommand({
  type: 'review.settleByArticle',
  ...forStaff,
  payload: z.object({ groupId: idSchema, articleId: idSchema }),
  result: onePin,
});

export const removePin = defineCommand({
  type: 'review.removePin',
  ...forStaff,
  payload: onePin,
  result: z.null(),
});

export const glossaryFieldsSchema = z.object({
  words: z
    .array(lineSchema(CHAT_LIMITS.wordLength).min(1))
    .max(CHAT_LIMITS.wordsPerTerm)
    .refine(words => new Set(words.map(nameKeyOf)).size > 1, 'twoWords'),
});

/** Without a `termId`, it adds a term. */
export const saveGlossaryTerm = defineCommand({
  type: 'review.saveGlossaryTerm',
  ...forStaff,
  payload: glossaryFieldsSchema.extend({ termId: idSchema.optional() }),
  result: oneTerm,
});

export const deleteGlossaryTerm = defineCommand({
  type: 'review.deleteGlossaryTerm',
  ...forStaff,
  payload: oneTerm,
  result: z.null(),
});
