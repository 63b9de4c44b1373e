import { enrolments, getEnrolmentId } from '@models/academy/Enrolment';
import {
  getQuiz,
  saveProgress,
  submitQuiz,
} from '@models/academy/LearningOperations';
import type { Actor } from '../../../dev/sample/actors';
import { addSampleCourse, SAMPLE_QUIZ } from '../../../dev/sample/sampleCourse';
import { stored, type Workshop } from '../../support/workshop';

/** Publishes the sample course. The returned functions act as `learner`. */
export async function publishCourse(
  { server, admin, modelId, operator }: Workshop,
  learner: Actor = operator,
) {
  const { courseId, lessonIds } = await addSampleCourse(server, admin, [
    modelId,
  ]);

  async function finishLessons() {
    for (const lessonId of lessonIds) {
      await learner.run(saveProgress, {
        courseId,
        lessonId,
        position: 0,
        done: true,
      });
    }
  }

  /** The first `correctCount` answers are right. */
  const createAnswers = async (correctCount: number) =>
    (await learner.run(getQuiz, { courseId })).map(({ id, text }, index) => ({
      questionId: id,
      option: SAMPLE_QUIZ[text][index < correctCount ? 0 : 1],
    }));

  const takeQuiz = async (correctCount: number, options = {}) =>
    learner.run(
      submitQuiz,
      { courseId, answers: await createAnswers(correctCount) },
      options,
    );

  return {
    courseId,
    lessonIds: lessonIds as [string, string],
    finishLessons,
    createAnswers,
    takeQuiz,
    passCourse: () => finishLessons().then(() => takeQuiz(5)),
    loadEnrolment: async () =>
      (await stored(enrolments, getEnrolmentId(learner.id, courseId)))!,
  };
}
