import { createHash, randomBytes } from 'node:crypto';
import { sortBy } from 'es-toolkit';
import type { Course, Question } from '@models/academy/Course';
import {
  type Enrolment,
  enrolments,
  getAttemptAllowance,
  listOpenLessons,
  QUIZ_ATTEMPTS_PER_DAY,
} from '@models/academy/Enrolment';
import {
  getQuiz,
  type QuizQuestion,
  submitQuiz,
} from '@models/academy/LearningOperations';
import type { PayloadOf } from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import type { Context } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { listCourseReads } from './courseRecords';
import { loadCourseWithEnrolment, refreshEnrolment } from './progress';

/** Refuses unless every lesson is done and the quiz has not been passed. */
async function loadOpenQuiz(
  context: Context,
  courseId: string,
): Promise<{ course: Course; enrolment: Enrolment }> {
  const { course, enrolment } = await loadCourseWithEnrolment(
    context,
    courseId,
  );
  if (enrolment.completed) {
    throw new Refusal('courseCompleted');
  }
  if (listOpenLessons(course.lessons, enrolment).length > 0) {
    throw new Refusal('lessonsNotDone');
  }
  return { course, enrolment };
}

/** Sorts the options by a hash, because the author's order often reveals the correct one. */
function toQuizQuestion(
  { revision, text, options }: Question,
  userId: string,
): QuizQuestion {
  const hashed = options.map(option => ({
    option,
    hash: createHash('sha256')
      .update(`${userId} ${revision} ${option}`)
      .digest('hex'),
  }));
  return {
    id: revision,
    text,
    options: sortBy(hashed, ['hash']).map(({ option }) => option),
  };
}

/** In percent, rounded down. Refuses a partial submission, which would test single answers. */
function computeScore(
  questions: Question[],
  answers: PayloadOf<typeof submitQuiz>['answers'],
): number {
  const chosen = new Map(
    answers.map(({ questionId, option }) => [questionId, option]),
  );
  let correctCount = 0;
  for (const { revision, options, correctIndex } of questions) {
    const chosenIndex = options.indexOf(chosen.get(revision) ?? '');
    if (chosenIndex === -1) {
      throw new Refusal('quizChanged');
    }
    correctCount += chosenIndex === correctIndex ? 1 : 0;
  }
  return Math.floor((100 * correctCount) / questions.length);
}

/** Such as `3F9A-C217-0B5E`. */
const createCertificateNumber = (): string =>
  Array.from({ length: 3 }, () => randomBytes(2).toString('hex'))
    .join('-')
    .toUpperCase();

export const quizHandlers = [
  handle(getQuiz, {
    reads: listCourseReads,
    async apply(context, { courseId }) {
      const { course } = await loadOpenQuiz(context, courseId);
      return course.questions.map(question =>
        toQuizQuestion(question, context.caller.id),
      );
    },
  }),

  handle(submitQuiz, {
    reads: listCourseReads,
    async apply(context, { courseId, answers }) {
      const { work, now } = context;
      const { course, enrolment } = await loadOpenQuiz(context, courseId);
      const { attemptTimes } = enrolment;
      if (
        getAttemptAllowance(attemptTimes, course.questions.length, now)
          .remaining === 0
      ) {
        throw new Refusal('noQuizAttemptsLeft');
      }
      const score = computeScore(course.questions, answers);
      const passed = score >= course.passMark;
      work.put(
        enrolments,
        refreshEnrolment(context, course, {
          ...enrolment,
          quizScore: score,
          attemptTimes: [...attemptTimes, now].slice(-QUIZ_ATTEMPTS_PER_DAY),
          completed: passed,
          completedAt: passed ? now : null,
          certificateNumber: passed ? createCertificateNumber() : null,
        }),
      );
      return { score, passed };
    },
  }),
];
