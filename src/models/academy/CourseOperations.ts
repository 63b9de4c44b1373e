import { z } from 'zod';
import {
  idSchema,
  lineSchema,
  nameSchema,
  rejectDuplicateLabels,
} from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import { COURSE_LIMITS } from './Course';

export type CourseRefusal =
  | 'courseFull'
  | 'courseIncomplete'
  | 'courseIsPublished'
  | 'unsupportedLessonFile';

const EDITOR_ACCESS = { roles: ['admin'], module: 'academy' } as const;
const optionalIdSchema = idSchema.nullable().default(null);
export const courseRefSchema = z.object({ courseId: idSchema });
export const lessonRefSchema = courseRefSchema.extend({ lessonId: idSchema });

export const courseFormSchema = z.object({
  title: nameSchema,
  description: z.string().trim().max(COURSE_LIMITS.descriptionLength),
  modelIds: z
    .array(idSchema)
    .min(1)
    .max(COURSE_LIMITS.modelCount)
    .overwrite(ids => [...new Set(ids)]),
  passMark: z.coerce.number<string | number>().int().min(1).max(100),
});

export const lessonFormSchema = z.object({ title: nameSchema });

export const questionFormSchema = z
  .object({
    text: z.string().trim().min(1).max(COURSE_LIMITS.questionLength),
    options: z
      .array(z.object({ label: lineSchema(COURSE_LIMITS.optionLength).min(1) }))
      .min(2)
      .max(COURSE_LIMITS.optionCount)
      .superRefine(rejectDuplicateLabels),
    correctIndex: z.int(),
  })
  .refine(({ options, correctIndex }) => correctIndex in options, {
    path: ['correctIndex'],
    message: 'correctAnswerRequired',
  });

/** Creates a course if `courseId` is null. */
export const saveCourse = defineCommand({
  type: 'course.save',
  ...EDITOR_ACCESS,
  payload: courseFormSchema.extend({
    courseId: optionalIdSchema,
    revision: optionalIdSchema,
  }),
  result: courseRefSchema,
});

export const setCoursePublished = defineCommand({
  type: 'course.setPublished',
  ...EDITOR_ACCESS,
  payload: courseRefSchema.extend({ published: z.boolean() }),
  result: z.null(),
});

/** Deletes the lessons' files. Enrolments and their certificates remain. */
export const deleteCourse = defineCommand({
  type: 'course.delete',
  ...EDITOR_ACCESS,
  payload: courseRefSchema,
  result: z.null(),
});

export const addLesson = defineCommand({
  type: 'course.addLesson',
  ...EDITOR_ACCESS,
  payload: lessonFormSchema.extend({ courseId: idSchema, fileKey: idSchema }),
  result: z.object({ lessonId: idSchema }),
});

export const renameLesson = defineCommand({
  type: 'course.renameLesson',
  ...EDITOR_ACCESS,
  payload: lessonRefSchema.extend(lessonFormSchema.shape),
  result: z.null(),
});

export const moveLesson = defineCommand({
  type: 'course.moveLesson',
  ...EDITOR_ACCESS,
  payload: lessonRefSchema.extend({ toIndex: z.int().nonnegative() }),
  result: z.null(),
});

export const deleteLesson = defineCommand({
  type: 'course.deleteLesson',
  ...EDITOR_ACCESS,
  payload: lessonRefSchema,
  result: z.null(),
});

/** Adds a question if `questionId` is null, or names one that was deleted during the edit. */
export const saveQuestion = defineCommand({
  type: 'course.saveQuestion',
  ...EDITOR_ACCESS,
  payload: questionFormSchema.safeExtend({
    courseId: idSchema,
    questionId: optionalIdSchema,
    revision: optionalIdSchema,
  }),
  result: z.null(),
});

export const deleteQuestion = defineCommand({
  type: 'course.deleteQuestion',
  ...EDITOR_ACCESS,
  payload: courseRefSchema.extend({ questionId: idSchema }),
  result: z.null(),
});
