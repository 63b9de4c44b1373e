import {
  buildCourseListings,
  type Course,
  COURSE_LIMITS,
  courseListings,
  courses,
  isPublishable,
  type Lesson,
} from '@models/academy/Course';
import { Refusal } from '@models/common/Refusal';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import type { Read } from '@server/pipeline/handler';
import type { FileAccess } from '@server/pipeline/subject';
import { requireModelAccess } from '@server/plans/modelAccess';

export const listCourseReads = (payload: { courseId: string | null }): Read[] =>
  payload.courseId ? [[courses, payload.courseId]] : [];

/** Stores `course`, and makes its listings match it. */
export async function storeCourse(
  { work }: Context,
  course: Course,
): Promise<void> {
  const { lessonCount, questionCount } = COURSE_LIMITS;
  if (
    course.lessons.length > lessonCount ||
    course.questions.length > questionCount
  ) {
    throw new Refusal('courseFull', { lessonCount, questionCount });
  }
  if (course.published && !isPublishable(course)) {
    throw new Refusal('courseIncomplete');
  }
  const previous = work.current(courses, course.id);
  const previousIds = (previous ? buildCourseListings(previous) : []).map(
    ({ id }) => id,
  );
  // `put` replaces only a record that was read, and overrides an earlier `remove`.
  await Promise.all(previousIds.map(id => work.get(courseListings, id)));
  previousIds.forEach(id => work.remove(courseListings, id));
  buildCourseListings(course).forEach(listing =>
    work.put(courseListings, listing),
  );
  work.put(courses, course);
}

export function getLesson({ lessons }: Course, lessonId: string): Lesson {
  const lesson = lessons.find(({ id }) => id === lessonId);
  if (!lesson) {
    throw new Refusal('notFound');
  }
  return lesson;
}

/** Refuses unless the course is published for a model that the caller has access to. */
export async function loadPublishedCourse(
  context: Context,
  courseId: string,
): Promise<Course> {
  const course = await loadInOrganization(context, courses, courseId);
  if (!course.published) {
    throw new Refusal('notFound');
  }
  await requireModelAccess(context, course.modelIds, 'academy');
  return course;
}

/** Admins may also preview the lessons of an unpublished course. */
export const requireLessonAccess: FileAccess = (context, courseId) =>
  context.caller.role === 'admin'
    ? loadInOrganization(context, courses, courseId).then(({ modelIds }) =>
        requireModelAccess(context, modelIds, 'academy'),
      )
    : loadPublishedCourse(context, courseId);
