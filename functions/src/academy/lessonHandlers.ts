import { randomUUID } from 'node:crypto';
import { courses, getLessonKind } from '@models/academy/Course';
import {
  addLesson,
  deleteLesson,
  moveLesson,
  renameLesson,
} from '@models/academy/CourseOperations';
import { attachUpload, discardUpload } from '@server/media/attachments';
import { loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { getLesson, listCourseReads, storeCourse } from './courseRecords';

export const lessonHandlers = [
  handle(addLesson, {
    reads: listCourseReads,
    async apply(context, { courseId, title, fileKey }) {
      const course = await loadInOrganization(context, courses, courseId);
      const { file } = await attachUpload(context, fileKey, courses, courseId);
      const lesson = {
        id: randomUUID(),
        title,
        kind: getLessonKind(file),
        file,
      };
      await storeCourse(context, {
        ...course,
        lessons: [...course.lessons, lesson],
      });
      return { lessonId: lesson.id };
    },
  }),

  handle(renameLesson, {
    reads: listCourseReads,
    async apply(context, { courseId, lessonId, title }) {
      const course = await loadInOrganization(context, courses, courseId);
      const lesson = getLesson(course, lessonId);
      const lessons = course.lessons.map(other =>
        other === lesson ? { ...lesson, title } : other,
      );
      await storeCourse(context, { ...course, lessons });
      return null;
    },
  }),

  handle(moveLesson, {
    reads: listCourseReads,
    async apply(context, { courseId, lessonId, toIndex }) {
      const course = await loadInOrganization(context, courses, courseId);
      const lesson = getLesson(course, lessonId);
      const lessons = course.lessons.filter(other => other !== lesson);
      lessons.splice(toIndex, 0, lesson);
      await storeCourse(context, { ...course, lessons });
      return null;
    },
  }),

  handle(deleteLesson, {
    reads: listCourseReads,
    async apply(context, { courseId, lessonId }) {
      const course = await loadInOrganization(context, courses, courseId);
      const lesson = getLesson(course, lessonId);
      const lessons = course.lessons.filter(other => other !== lesson);
      await storeCourse(context, { ...course, lessons });
      await discardUpload(context, lesson.file.key);
      return null;
    },
  }),
];
