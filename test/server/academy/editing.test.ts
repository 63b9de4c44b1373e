import { beforeAll, expect, test } from 'vitest';
import { courseListings, courses, getListingId } from '@models/academy/Course';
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
import { addMachineModel } from '@models/machines/MachineOperations';
import { linkToMedia } from '@models/media/MediaOperations';
import { upload } from '../../support/tickets';
import {
  openWorkshop,
  refusalOf,
  stored,
  type Workshop,
} from '../../support/workshop';
import { publishCourse } from './support';

const QUESTION = {
  text: 'Which oil?',
  options: [{ label: 'HLP 46' }, { label: 'HLP 68' }],
  correctIndex: 0,
};

let workshop: Workshop;
beforeAll(async () => {
  workshop = await openWorkshop();
});

const loadCourse = async (courseId: string) =>
  (await stored(courses, courseId))!;

const loadListing = (courseId: string, modelId = workshop.modelId) =>
  stored(courseListings, getListingId(courseId, modelId));

const createCourse = (fields = {}) =>
  workshop.admin.run(saveCourse, {
    title: 'Basics',
    description: '',
    modelIds: [workshop.modelId],
    passMark: 80,
    ...fields,
  });

test.each([0, 101, 79.5, '', 'most'])(
  'the pass mark %j is refused',
  async passMark => {
    expect(await refusalOf(createCourse({ passMark }))).toBe('invalid');
  },
);

test.each([-1, 2])(
  'a correctIndex of %i among two options is refused',
  async correctIndex => {
    const { courseId } = await createCourse();
    const saving = workshop.admin.run(saveQuestion, {
      ...QUESTION,
      courseId,
      correctIndex,
    });

    expect(await refusalOf(saving)).toBe('invalid');
  },
);

test('a lesson file that is neither a video nor a PDF is refused', async () => {
  const { admin } = workshop;
  const { courseId } = await createCourse();
  const fileKey = await upload(admin, 'page.html', 'text/html');

  expect(
    await refusalOf(admin.run(addLesson, { courseId, title: 'Page', fileKey })),
  ).toBe('unsupportedLessonFile');
});

test('a course without lessons cannot be published', async () => {
  const { admin } = workshop;
  const { courseId } = await createCourse();
  await admin.run(saveQuestion, { ...QUESTION, courseId });

  expect(
    await refusalOf(
      admin.run(setCoursePublished, { courseId, published: true }),
    ),
  ).toBe('courseIncomplete');
});

test('the last question of a published course cannot be deleted', async () => {
  const { courseId } = await publishCourse(workshop);
  const refusals: unknown[] = [];
  for (const { id: questionId } of (await loadCourse(courseId)).questions) {
    refusals.push(
      await refusalOf(
        workshop.admin.run(deleteQuestion, { courseId, questionId }),
      ),
    );
  }

  expect(refusals).toEqual([null, null, null, null, 'courseIncomplete']);
});

test('concurrent edits of lessons and questions all reach the listing', async () => {
  const { admin } = workshop;
  const { courseId, lessonIds } = await publishCourse(workshop);

  await Promise.all([
    admin.run(moveLesson, { courseId, lessonId: lessonIds[1], toIndex: 0 }),
    admin.run(renameLesson, {
      courseId,
      lessonId: lessonIds[0],
      title: 'Checks',
    }),
    admin.run(saveQuestion, { ...QUESTION, courseId }),
  ]);

  expect(await loadListing(courseId)).toMatchObject({
    lessons: [{ title: 'Changing a tool' }, { title: 'Checks' }],
    questionCount: 6,
  });
});

test('an edit based on an outdated question is refused', async () => {
  const { courseId } = await publishCourse(workshop);
  const { id: questionId, revision } = (await loadCourse(courseId))
    .questions[0]!;
  const editQuestion = () =>
    workshop.admin.run(saveQuestion, {
      ...QUESTION,
      courseId,
      questionId,
      revision,
    });
  await editQuestion();

  expect(await refusalOf(editQuestion())).toBe('editedMeanwhile');
});

test('changing the models moves the listing', async () => {
  const { admin } = workshop;
  const { courseId } = await publishCourse(workshop);
  const { id: modelId } = await admin.run(addMachineModel, { name: 'Lathe' });

  await admin.run(saveCourse, {
    ...(await loadCourse(courseId)),
    courseId,
    modelIds: [modelId],
  });

  expect(await loadListing(courseId)).toBeNull();
  expect(await loadListing(courseId, modelId)).not.toBeNull();
});

test('deleting a lesson discards its file', async () => {
  const { admin } = workshop;
  const { courseId } = await publishCourse(workshop);
  const { id: lessonId, file } = (await loadCourse(courseId)).lessons[0]!;

  await admin.run(deleteLesson, { courseId, lessonId });

  expect(await refusalOf(admin.run(linkToMedia, { key: file.key }))).toBe(
    'notFound',
  );
});

test('a course can be deleted only once it is withdrawn', async () => {
  const { admin } = workshop;
  const { courseId } = await publishCourse(workshop);
  expect(await refusalOf(admin.run(deleteCourse, { courseId }))).toBe(
    'courseIsPublished',
  );

  await admin.run(setCoursePublished, { courseId, published: false });
  await admin.run(deleteCourse, { courseId });

  expect([await loadCourse(courseId), await loadListing(courseId)]).toEqual([
    null,
    null,
  ]);
});
