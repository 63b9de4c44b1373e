import { randomUUID } from 'node:crypto';
import { courses, type Question } from '@models/academy/Course';
import {
  deleteCourse,
  deleteQuestion,
  saveCourse,
  saveQuestion,
  setCoursePublished,
} from '@models/academy/CourseOperations';
import { Refusal } from '@models/common/Refusal';
import { machineModels } from '@models/machines/MachineModel';
import { nameKeyOf } from '@models/machines/Named';
import { discardUpload } from '@server/media/attachments';
import { loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { nextRevision } from '@server/plans/revisions';
import { listCourseReads, storeCourse } from './courseRecords';

export const courseHandlers = [
  handle(saveCourse, {
    reads: listCourseReads,
    async apply(context, { courseId, revision, ...fields }) {
      const [existing] = await Promise.all([
        courseId ? loadInOrganization(context, courses, courseId) : null,
        ...fields.modelIds.map(id =>
          loadInOrganization(context, machineModels, id),
        ),
      ]);
      const base = existing ?? {
        id: randomUUID(),
        orgId: context.caller.orgId,
        lessons: [],
        questions: [],
        published: false,
      };
      await storeCourse(context, {
        ...base,
        ...fields,
        titleKey: nameKeyOf(fields.title),
        revision: nextRevision(existing, revision),
      });
      return { courseId: base.id };
    },
  }),

  handle(setCoursePublished, {
    reads: listCourseReads,
    async apply(context, { courseId, published }) {
      const course = await loadInOrganization(context, courses, courseId);
      await storeCourse(context, { ...course, published });
      return null;
    },
  }),

  handle(deleteCourse, {
    reads: listCourseReads,
    async apply(context, { courseId }) {
      const course = await loadInOrganization(context, courses, courseId);
      if (course.published) {
        throw new Refusal('courseIsPublished');
      }
      await Promise.all(
        course.lessons.map(({ file }) => discardUpload(context, file.key)),
      );
      context.work.remove(courses, courseId);
      return null;
    },
  }),

  handle(saveQuestion, {
    reads: listCourseReads,
    async apply(context, edit) {
      const course = await loadInOrganization(context, courses, edit.courseId);
      const stored = course.questions.find(({ id }) => id === edit.questionId);
      const question: Question = {
        id: stored?.id ?? randomUUID(),
        text: edit.text,
        options: edit.options.map(({ label }) => label),
        correctIndex: edit.correctIndex,
        revision: nextRevision(stored ?? null, edit.revision),
      };
      const questions = stored
        ? course.questions.map(other => (other === stored ? question : other))
        : [...course.questions, question];
      await storeCourse(context, { ...course, questions });
      return null;
    },
  }),

  handle(deleteQuestion, {
    reads: listCourseReads,
    async apply(context, { courseId, questionId }) {
      const course = await loadInOrganization(context, courses, courseId);
      const questions = course.questions.filter(({ id }) => id !== questionId);
      await storeCourse(context, { ...course, questions });
      return null;
    },
  }),
];
