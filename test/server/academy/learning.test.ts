import { countBy, range } from 'es-toolkit';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { courseListings, courses, getListingId } from '@models/academy/Course';
import {
  deleteCourse,
  saveQuestion,
  setCoursePublished,
} from '@models/academy/CourseOperations';
import {
  getCertificate,
  getQuiz,
  saveProgress,
  submitQuiz,
} from '@models/academy/LearningOperations';
import { DAY } from '@models/common/Time';
import { extractPdfText } from '../../support/pdfText';
import {
  openWorkshop,
  overwrite,
  refusalOf,
  stored,
  type Workshop,
} from '../../support/workshop';
import { publishCourse } from './support';

let workshop: Workshop;
let course: Awaited<ReturnType<typeof publishCourse>>;
let courseId: string;
beforeAll(async () => {
  workshop = await openWorkshop();
});
beforeEach(async () => {
  course = await publishCourse(workshop);
  ({ courseId } = course);
});

const reportPosition = (position: number | null, done = false) =>
  workshop.operator.run(saveProgress, {
    courseId,
    lessonId: course.lessonIds[0],
    position,
    done,
  });

const requestCertificate = (actor = workshop.operator) =>
  actor.run(getCertificate, {
    courseId,
    userId: workshop.operator.id,
    language: 'en',
    timeZone: 'UTC',
  });

const loadQuestions = async () => (await stored(courses, courseId))!.questions;

test('the first position enrols the learner', async () => {
  const [lessonId] = course.lessonIds;
  await reportPosition(2);

  expect(await course.loadEnrolment()).toMatchObject({
    lessonId,
    positions: { [lessonId]: 2 },
    progress: 0,
  });
});

test('opening a lesson keeps its stored position', async () => {
  await reportPosition(2);
  await reportPosition(null);

  expect(Object.values((await course.loadEnrolment()).positions)).toEqual([2]);
});

test('a lesson stays done when it is opened again', async () => {
  await reportPosition(0, true);
  await reportPosition(1);

  expect(await course.loadEnrolment()).toMatchObject({
    doneLessonIds: [course.lessonIds[0]],
    progress: 33,
  });
});

test('the quiz is refused until every lesson is done', async () => {
  const { operator } = workshop;
  await reportPosition(0, true);

  expect(await refusalOf(operator.run(getQuiz, { courseId }))).toBe(
    'lessonsNotDone',
  );
  expect(
    await refusalOf(operator.run(submitQuiz, { courseId, answers: [] })),
  ).toBe('lessonsNotDone');
});

test('the listing holds nothing of the quiz but its length', async () => {
  const listing = await stored(
    courseListings,
    getListingId(courseId, workshop.modelId),
  );

  expect(listing).toMatchObject({ questionCount: 5 });
  expect(JSON.stringify(listing)).not.toMatch(/correctIndex|safety block/);
});

test('the questions that a learner gets do not depend on the key', async () => {
  await course.finishLessons();
  const expected = await workshop.operator.run(getQuiz, { courseId });

  await overwrite(courses, courseId, {
    questions: (
      await loadQuestions()
    ).map(question => ({
      ...question,
      options: [...question.options].reverse(),
      correctIndex: 1,
    })),
  });

  expect(await workshop.operator.run(getQuiz, { courseId })).toEqual(expected);
});

test('a failed attempt returns only the score, and earns no certificate', async () => {
  await course.finishLessons();

  expect(await course.takeQuiz(3)).toEqual({ score: 60, passed: false });
  expect(await refusalOf(requestCertificate())).toBe('notFound');
});

test('a score equal to the pass mark passes', async () => {
  await overwrite(courses, courseId, { passMark: 60 });
  await course.finishLessons();
  await course.takeQuiz(3);

  expect(await course.loadEnrolment()).toMatchObject({
    completed: true,
    quizScore: 60,
    progress: 100,
  });
});

test('a submission that repeats one answer instead of giving all is refused', async () => {
  await course.finishLessons();
  const [answer] = await course.createAnswers(5);
  const submission = workshop.operator.run(submitQuiz, {
    courseId,
    answers: Array(5).fill(answer),
  });

  expect(await refusalOf(submission)).toBe('quizChanged');
});

test('answers to a question that was edited meanwhile use up no attempt', async () => {
  await course.finishLessons();
  const answers = await course.createAnswers(5);
  const { id: questionId, options, ...question } = (await loadQuestions())[0]!;
  await workshop.admin.run(saveQuestion, {
    ...question,
    courseId,
    questionId,
    text: 'How often is the oil changed?',
    options: options.map(label => ({ label })),
  });

  expect(
    await refusalOf(workshop.operator.run(submitQuiz, { courseId, answers })),
  ).toBe('quizChanged');
  expect((await course.loadEnrolment()).attemptTimes).toEqual([]);
});

test('only three of five concurrent attempts are marked', async () => {
  await course.finishLessons();

  const refusals = await Promise.all(
    range(5).map(() => refusalOf(course.takeQuiz(0))),
  );

  expect(countBy(refusals, String)).toEqual({ null: 3, noQuizAttemptsLeft: 2 });
});

test('a quiz of two questions allows one attempt in 24 hours', async () => {
  await overwrite(courses, courseId, {
    questions: (await loadQuestions()).slice(0, 2),
  });
  await course.finishLessons();

  await course.takeQuiz(1);

  expect(await refusalOf(course.takeQuiz(2))).toBe('noQuizAttemptsLeft');
});

test('attempts are available again after 24 hours', async () => {
  await course.finishLessons();
  const at = Date.now();
  for (let attempt = 0; attempt < 3; attempt++) {
    await course.takeQuiz(0, { at });
  }

  expect(await refusalOf(course.takeQuiz(5, { at: at + DAY - 1 }))).toBe(
    'noQuizAttemptsLeft',
  );
  expect(await course.takeQuiz(5, { at: at + DAY })).toMatchObject({
    passed: true,
  });
});

test('a passed quiz cannot be taken again', async () => {
  await course.passCourse();

  expect(
    await refusalOf(
      workshop.operator.run(submitQuiz, { courseId, answers: [] }),
    ),
  ).toBe('courseCompleted');
});

test('the certificate names the learner, whose name the enrolment does not store', async () => {
  await course.passCourse();
  const enrolment = await course.loadEnrolment();

  const text = await extractPdfText(
    Buffer.from((await requestCertificate()).base64, 'base64'),
  );

  expect(text).toMatch(
    /Example Machines.*North Operator.*Operating the press safely.*100%/,
  );
  expect(text).toContain(enrolment.certificateNumber);
  expect(JSON.stringify(enrolment)).not.toContain('North Operator');
});

test('staff get a learner’s certificate, and other customers do not', async () => {
  await course.passCourse();

  expect(await refusalOf(requestCertificate(workshop.agent))).toBeNull();
  expect(await refusalOf(requestCertificate(workshop.other.operator))).toBe(
    'notFound',
  );
});

test('the certificate outlasts its course', async () => {
  await course.passCourse();
  await workshop.admin.run(setCoursePublished, { courseId, published: false });
  await workshop.admin.run(deleteCourse, { courseId });

  expect(await refusalOf(requestCertificate())).toBeNull();
});
