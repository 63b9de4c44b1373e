import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import { Refusal } from '@models/common/Refusal';
import { displayKind, type StoredFile } from '@models/media/StoredFile';
import type { Revised } from '@models/plans/Subscription';

/** Lengths are in characters. */
export const COURSE_LIMITS = {
  descriptionLength: 2000,
  modelCount: 50,
  lessonCount: 50,
  questionCount: 50,
  questionLength: 500,
  optionCount: 6,
  optionLength: 200,
} as const;

export const LESSON_KINDS = ['video', 'pdf'] as const;
export type LessonKind = (typeof LESSON_KINDS)[number];

export interface Lesson {
  id: string;
  title: string;
  kind: LessonKind;
  file: StoredFile;
}

export interface Question extends Revised {
  id: string;
  text: string;
  options: string[];
  correctIndex: number;
}

interface CourseOutline {
  id: string;
  orgId: string;
  title: string;
  titleKey: string;
  description: string;
  /** The lowest score that passes the quiz, in percent. */
  passMark: number;
  /** In course order. */
  lessons: Lesson[];
}

/** Holds the quiz key, so only admins may read it. `revision` covers the fields of the course form. */
export interface Course extends CourseOutline, Revised {
  modelIds: string[];
  questions: Question[];
  published: boolean;
}

/** A published course as the learners of one model see it. Rules can check only one model per document. */
export interface CourseListing extends CourseOutline {
  courseId: string;
  modelId: string;
  questionCount: number;
}

export const courses = defineCollection<Course>('courses', {
  unindexed: ['description', 'lessons', 'questions'],
});

export const courseListings = defineCollection<CourseListing>(
  'courseListings',
  { unindexed: ['description', 'lessons'] },
);

export const coursesByTitle = defineQuery(courses, {
  where: ['orgId'],
  orderBy: 'titleKey',
});

export const courseListingsByTitle = defineQuery(courseListings, {
  where: ['orgId', 'modelId'],
  orderBy: 'titleKey',
  pageSize: 50,
});

export const getListingId = (courseId: string, modelId: string): string =>
  `${courseId}_${modelId}`;

/** Refuses a file that is neither a PDF nor a supported video. */
export function getLessonKind({
  name,
  contentType,
}: Pick<StoredFile, 'name' | 'contentType'>): LessonKind {
  const kind = displayKind(contentType);
  if (kind !== 'video' && kind !== 'pdf') {
    throw new Refusal('unsupportedLessonFile', { name });
  }
  return kind;
}

export const isPublishable = ({ lessons, questions }: Course): boolean =>
  lessons.length > 0 && questions.length > 0;

export function buildCourseListings(course: Course): CourseListing[] {
  const { orgId, title, titleKey, description, passMark, lessons } = course;
  return (course.published ? course.modelIds : []).map(modelId => ({
    id: getListingId(course.id, modelId),
    orgId,
    courseId: course.id,
    modelId,
    title,
    titleKey,
    description,
    passMark,
    lessons,
    questionCount: course.questions.length,
  }));
}
