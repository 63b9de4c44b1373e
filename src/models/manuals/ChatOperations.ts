import { z } from 'zod';
import { ROLES, STAFF_ROLES } from '@models/accounts/User';
import { idSchema, lineSchema } from '@models/common/Fields';
import { defineCommand, defineRequest } from '@models/common/Operation';
import {
  CHAT_LIMITS,
  type ChatTurn,
  type SourceLapse,
  type TicketPassage,
} from './Chat';

export type ChatRefusal =
  | 'conversationFull'
  | 'passageGone'
  | 'questionTooVague'
  | 'articleNotForModel'
  | 'tooManyPins'
  | 'glossaryFull';

const MOST_CHECKED_SOURCES = 1000;

export const questionSchema = z
  .string()
  .overwrite(typed => typed.replace(/\s+/g, ' '))
  .pipe(lineSchema(CHAT_LIMITS.questionLength).min(1));

/** A machine or, for staff alone, a whole model. With a machine, `modelId` only saves a round trip. */
const placeSchema = z
  .object({
    machineId: idSchema.nullable().default(null),
    modelId: idSchema.nullable().default(null),
  })
  .refine(({ machineId, modelId }) => machineId || modelId, {
    path: ['machineId'],
  });
export type ChatPlace = z.output<typeof placeSchema>;

const forAskers = { roles: ROLES, module: 'manuals' } as const;
const perMinute = CHAT_LIMITS.questionsPerMinute;

/** The app makes both ids. A repeated `turnId` gets its first answer. */
export const askManuals = defineRequest({
  type: 'chat.ask',
  ...forAskers,
  perMinute,
  payload: placeSchema.safeExtend({
    conversationId: idSchema,
    turnId: idSchema,
    question: questionSchema,
    /** Only saves a round trip. */
    orgId: idSchema.optional(),
  }),
  result: z.custom<ChatTurn>(),
});

export const findStarters = defineRequest({
  type: 'chat.findStarters',
  ...forAskers,
  perMinute,
  payload: placeSchema,
  result: z.object({ hasSources: z.boolean(), questions: z.array(z.string()) }),
});

/** Those of the sources that no longer answer here. */
export const findLapses = defineRequest({
  type: 'chat.findLapses',
  ...forAskers,
  payload: placeSchema.safeExtend({
    sourceIds: z.array(idSchema).max(MOST_CHECKED_SOURCES),
  }),
  result: z.custom<Record<string, SourceLapse>>(),
});

export const rateAnswer = defineCommand({
  type: 'chat.rate',
  ...forAskers,
  payload: z.object({ turnId: idSchema, helpful: z.boolean() }),
  result: z.null(),
});

export const deleteConversation = defineCommand({
  type: 'chat.deleteConversation',
  ...forAskers,
  payload: z.object({ conversationId: idSchema }),
  result: z.null(),
});

/** Passages that fit `search`, or else the ticket's own words. */
export const suggestPassages = defineRequest({
  type: 'chat.suggestPassages',
  roles: STAFF_ROLES,
  module: 'manuals',
  perMinute,
  payload: z.object({ ticketId: idSchema, search: questionSchema.optional() }),
  result: z.custom<TicketPassage[]>(),
});
