import type { Course } from '@models/academy/Course';
import {
  computeProgress,
  type Enrolment,
  enrolments,
  getEnrolmentId,
} from '@models/academy/Enrolment';
import { saveProgress } from '@models/academy/LearningOperations';
import type { Context } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import {
  getLesson,
  listCourseReads,
  loadPublishedCourse,
} from './courseRecords';

/** `enrolment` is a new, unsaved one if the caller has not started the course. */
export async function loadCourseWithEnrolment(
  context: Context,
  courseId: string,
): Promise<{ course: Course; enrolment: Enrolment }> {
  const { work, caller, now } = context;
  const id = getEnrolmentId(caller.id, courseId);
  const [course, stored] = await Promise.all([
    loadPublishedCourse(context, courseId),
    work.get(enrolments, id),
  ]);
  const enrolment = stored ?? {
    id,
    orgId: caller.orgId,
    customerId: caller.customerId,
    userId: caller.id,
    courseId,
    courseTitle: course.title,
    lessonId: null,
    positions: {},
    doneLessonIds: [],
    progress: 0,
    quizScore: null,
    attemptTimes: [],
    completed: false,
    completedAt: null,
    certificateNumber: null,
    updatedAt: now,
  };
  return { course, enrolment };
}

/** The derived fields of an enrolment that is in progress, or is being completed. */
export const refreshEnrolment = (
  { caller, now }: Context,
  course: Course,
  enrolment: Enrolment,
): Enrolment => ({
  ...enrolment,
  customerId: caller.customerId,
  courseTitle: course.title,
  progress: computeProgress(course.lessons, enrolment),
  updatedAt: now,
});

export const progressHandler = handle(saveProgress, {
  reads: listCourseReads,
  async apply(context, { courseId, lessonId, position, done }) {
    const { course, enrolment } = await loadCourseWithEnrolment(
      context,
      courseId,
    );
    const lesson = getLesson(course, lessonId);
    const isNewlyDone = done && !enrolment.doneLessonIds.includes(lesson.id);
    const updated: Enrolment = {
      ...enrolment,
      lessonId: lesson.id,
      positions: {
        ...enrolment.positions,
        ...(position !== null && { [lesson.id]: position }),
      },
      doneLessonIds: isNewlyDone
        ? [...enrolment.doneLessonIds, lesson.id]
        : enrolment.doneLessonIds,
    };
    context.work.put(
      enrolments,
      updated.completed ? updated : refreshEnrolment(context, course, updated),
    );
    return null;
  },
});
