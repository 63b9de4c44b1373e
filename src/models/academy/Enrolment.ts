import { clamp } from 'es-toolkit';
import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import { DAY } from '@models/common/Time';
import type { Lesson } from './Course';

/** Each score reveals a little of the key, so a learner gets few of them. */
export const QUIZ_ATTEMPTS_PER_DAY = 3;

/** One attempt for every two questions, so that a short quiz cannot be passed by elimination. */
const getAttemptLimit = (questionCount: number): number =>
  clamp(Math.ceil(questionCount / 2), 1, QUIZ_ATTEMPTS_PER_DAY);

/** One user's progress in one course. It outlasts the course, as the record of the certificate. */
export interface Enrolment {
  id: string;
  orgId: string;
  customerId: string | null;
  userId: string;
  courseId: string;
  /** Frozen on completion. */
  courseTitle: string;
  /** The lesson that was open last. */
  lessonId: string | null;
  /** By lesson id: seconds into a video, or the page of a PDF. */
  positions: Record<string, number>;
  doneLessonIds: string[];
  /** From 0 to 100, as of `updatedAt`. */
  progress: number;
  /** Of the latest attempt, in percent. */
  quizScore: number | null;
  /** When the most recent quiz attempts were made, oldest first. */
  attemptTimes: number[];
  completed: boolean;
  completedAt: number | null;
  certificateNumber: string | null;
  updatedAt: number;
}

export const enrolments = defineCollection<Enrolment>('enrolments', {
  unindexed: ['positions', 'doneLessonIds', 'attemptTimes'],
});

export const enrolmentsByRecency = defineQuery(enrolments, {
  where: ['orgId', 'userId', 'courseId', 'completed'],
  orderBy: 'updatedAt',
  direction: 'desc',
});

export const getEnrolmentId = (userId: string, courseId: string): string =>
  `${userId}_${courseId}`;

export const listOpenLessons = (
  lessons: readonly Lesson[],
  enrolment: Enrolment | null,
): Lesson[] =>
  lessons.filter(({ id }) => !enrolment?.doneLessonIds.includes(id));

/** The quiz weighs as much as one lesson. */
export function computeProgress(
  lessons: readonly Lesson[],
  enrolment: Enrolment | null,
): number {
  const doneCount = lessons.length - listOpenLessons(lessons, enrolment).length;
  return enrolment?.completed
    ? 100
    : Math.floor((100 * doneCount) / (lessons.length + 1));
}

/** The lesson that was open last unless it is done, else the first that is not done. */
export function findResumeLesson(
  lessons: readonly Lesson[],
  enrolment: Enrolment | null,
): Lesson | null {
  const open = listOpenLessons(lessons, enrolment);
  return open.find(({ id }) => id === enrolment?.lessonId) ?? open[0] ?? null;
}

export interface AttemptAllowance {
  remaining: number;
  /** Set while `remaining` is 0. */
  nextAttemptAt: number | null;
}

export function getAttemptAllowance(
  attemptTimes: readonly number[],
  questionCount: number,
  now: number,
): AttemptAllowance {
  const limit = getAttemptLimit(questionCount);
  const recent = attemptTimes.filter(at => at > now - DAY).slice(-limit);
  const remaining = limit - recent.length;
  return {
    remaining,
    nextAttemptAt: remaining === 0 ? Math.min(...recent) + DAY : null,
  };
}
