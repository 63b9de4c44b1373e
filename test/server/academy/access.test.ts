import { beforeAll, describe, expect, test } from 'vitest';
import { courses } from '@models/academy/Course';
import {
  addLesson,
  deleteCourse,
  deleteLesson,
  deleteQuestion,
  moveLesson,
  renameLesson,
  saveCourse,
  saveQuestion,
  setCoursePublished,
} from '@models/academy/CourseOperations';
import {
  getCertificate,
  getQuiz,
  readLessonSnippets,
  saveProgress,
  submitQuiz,
} from '@models/academy/LearningOperations';
import { addMachineModel } from '@models/machines/MachineOperations';
import { linkToMedia } from '@models/media/MediaOperations';
import { assignPlan } from '@models/plans/PlanOperations';
import type { Actor } from '../../../dev/sample/actors';
import {
  disableModule,
  getAdmissionRefusal,
  makeModulePaid,
} from '../../support/moduleAccess';
import {
  openWorkshop,
  refusalOf,
  stored,
  type Workshop,
} from '../../support/workshop';
import { addPlan } from '../plans/support';
import { publishCourse } from './support';

const EDITOR_COMMANDS = [
  saveCourse,
  setCoursePublished,
  deleteCourse,
  addLesson,
  renameLesson,
  moveLesson,
  deleteLesson,
  saveQuestion,
  deleteQuestion,
];

const ADMITTED = {
  link: null,
  snippets: null,
  progress: null,
  quiz: 'lessonsNotDone',
  submission: 'lessonsNotDone',
};

let workshop: Workshop;
let courseId: string;

async function getLearningRefusals(actor: Actor, id = courseId) {
  const { id: lessonId, file } = (await stored(courses, id))!.lessons[0]!;
  const getRefusal = (operation, payload = {}) =>
    refusalOf(actor.run(operation, { courseId: id, ...payload }));
  return {
    link: await getRefusal(linkToMedia, { key: file.key }),
    snippets: await getRefusal(readLessonSnippets, {
      fileKey: file.key,
      ranges: [{ start: 0, end: 5 }],
    }),
    progress: await getRefusal(saveProgress, {
      lessonId,
      position: 1,
      done: false,
    }),
    quiz: await getRefusal(getQuiz),
    submission: await getRefusal(submitQuiz, { answers: [] }),
  };
}

const listDistinctRefusals = async (actor: Actor, id = courseId) => [
  ...new Set(Object.values(await getLearningRefusals(actor, id))),
];

describe('while only SN-001 has a plan with the module', () => {
  beforeAll(async () => {
    workshop = await openWorkshop();
    ({ courseId } = await publishCourse(workshop));
    const { admin, machineId } = workshop;
    await makeModulePaid(workshop, 'academy');
    // Lessons must not depend on the module that the PDF viewer was built for.
    await disableModule(workshop, 'manuals');
    const planId = await addPlan(admin, { coveredModules: ['academy'] });
    await admin.run(assignPlan, { machineId, planId });
  });

  test.each(EDITOR_COMMANDS)('$type is only for admins', async command => {
    for (const actor of [workshop.agent, workshop.operator]) {
      expect(await getAdmissionRefusal(workshop, actor, command)).toBe(
        'forbidden',
      );
    }
  });

  test('its customer and staff can take the course', async () => {
    expect(await getLearningRefusals(workshop.operator)).toEqual(ADMITTED);
    expect(await getLearningRefusals(workshop.agent)).toEqual(ADMITTED);
  });

  test('another customer is refused', async () => {
    expect(await listDistinctRefusals(workshop.other.operator)).toEqual([
      'notInPlan',
    ]);
  });

  test('another organisation’s admin is refused', async () => {
    const { admin } = await openWorkshop();

    expect(await listDistinctRefusals(admin)).toEqual(['notFound']);
  });

  test('a course for another model is refused', async () => {
    const { id: modelId } = await workshop.admin.run(addMachineModel, {
      name: 'Lathe',
    });
    const lathe = await publishCourse({ ...workshop, modelId });

    expect(
      await listDistinctRefusals(workshop.operator, lathe.courseId),
    ).toEqual(['notFound']);
  });

  test('a withdrawn course is refused, but an admin can preview its files', async () => {
    const { admin, agent } = workshop;
    const withdrawn = await publishCourse(workshop);
    await admin.run(setCoursePublished, {
      courseId: withdrawn.courseId,
      published: false,
    });

    expect(await listDistinctRefusals(agent, withdrawn.courseId)).toEqual([
      'notFound',
    ]);
    expect(await getLearningRefusals(admin, withdrawn.courseId)).toMatchObject({
      link: null,
      snippets: null,
      progress: 'notFound',
    });
  });
});

describe('while the module is off', () => {
  beforeAll(async () => {
    workshop = await openWorkshop();
    ({ courseId } = await publishCourse(workshop));
    await disableModule(workshop, 'academy');
  });

  test.each([...EDITOR_COMMANDS, getCertificate])(
    '$type is refused',
    async operation => {
      expect(
        await getAdmissionRefusal(workshop, workshop.admin, operation),
      ).toBe('moduleOff');
    },
  );

  test('lessons and the quiz are refused', async () => {
    expect(await listDistinctRefusals(workshop.admin)).toEqual(['moduleOff']);
  });
});
