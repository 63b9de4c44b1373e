import { z } from 'zod';
import { ROLES } from '@models/accounts/User';
import { idSchema, timeZoneSchema } from '@models/common/Fields';
import { LANGUAGES } from '@models/common/Language';
import { defineCommand, defineRequest } from '@models/common/Operation';
import { readSnippets } from '@models/manuals/DocumentOperations';
import { COURSE_LIMITS } from './Course';
import { courseRefSchema, lessonRefSchema } from './CourseOperations';

export type LearningRefusal =
  | 'courseCompleted'
  | 'lessonsNotDone'
  | 'noQuizAttemptsLeft'
  | 'quizChanged';

const LEARNER_ACCESS = { roles: ROLES, module: 'academy' } as const;

/** A question without its key. `id` changes with every edit of the question. */
export interface QuizQuestion {
  id: string;
  text: string;
  options: string[];
}

/** Enrols the caller on first use. A request, so that frequent positions leave no receipts. */
export const saveProgress = defineRequest({
  type: 'academy.saveProgress',
  ...LEARNER_ACCESS,
  perMinute: 60,
  payload: lessonRefSchema.extend({
    /** Null keeps the stored position. */
    position: z.int().min(0).max(1_000_000).nullable(),
    /** False never reverts a lesson that is done. */
    done: z.boolean(),
  }),
  result: z.null(),
});

export const readLessonSnippets = defineRequest({
  ...readSnippets,
  type: 'academy.readSnippets',
  ...LEARNER_ACCESS,
});

export const getQuiz = defineRequest({
  type: 'academy.getQuiz',
  ...LEARNER_ACCESS,
  payload: courseRefSchema,
  result: z.custom<QuizQuestion[]>(),
});

/** Needs an answer to every question, and does not tell which were right. */
export const submitQuiz = defineCommand({
  type: 'academy.submitQuiz',
  ...LEARNER_ACCESS,
  payload: courseRefSchema.extend({
    answers: z
      .array(
        z.object({
          questionId: idSchema,
          option: z.string().max(COURSE_LIMITS.optionLength),
        }),
      )
      .max(COURSE_LIMITS.questionCount),
  }),
  result: z.object({ score: z.int(), passed: z.boolean() }),
});

/** For the learner and for staff. Rendered on each request, so that no file holds the learner's name. */
export const getCertificate = defineRequest({
  type: 'academy.getCertificate',
  ...LEARNER_ACCESS,
  perMinute: 20,
  payload: courseRefSchema.extend({
    userId: idSchema,
    language: z.enum(LANGUAGES),
    timeZone: timeZoneSchema,
  }),
  result: z.object({ name: z.string(), size: z.int(), base64: z.string() }),
});
