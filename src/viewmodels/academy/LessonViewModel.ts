import { useEffect, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useServices } from '@context/ServicesContext';
import type { CourseListing, Lesson } from '@models/academy/Course';
import type { Enrolment } from '@models/academy/Enrolment';
import { saveProgress } from '@models/academy/LearningOperations';
import { SECOND } from '@models/common/Time';
import { useNavigator, useParams } from '@navigation/hooks';
import { useOfflineCopy } from '@viewmodels/common/KeptViewModel';
import type { LiveRecord } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';

const SAVE_INTERVAL_MS = 10 * SECOND;

type RouteRecord<T> = LiveRecord<T> & { goBack(): void };

/** The lesson of `source` that the route names. It is `missing` once it is removed from the course. */
export function useRouteLesson<T extends { lessons: Lesson[] }>(
  source: RouteRecord<T>,
): RouteRecord<{ course: T; lesson: Lesson }> {
  const { lessonId } = useParams<'Lesson'>();
  const { record: course, phase } = source;
  const lesson = course?.lessons.find(({ id }) => id === lessonId);
  return course && lesson
    ? { ...source, record: { course, lesson } }
    : { ...source, record: null, phase: course ? 'missing' : phase };
}

export interface LessonProgress {
  /** Seconds into a video, or the page of a PDF. Zero is the beginning of either. */
  startPosition: number;
  reportPosition(position: number): void;
  markDone(): void;
  /** Marks the lesson as done, then opens the next one, or the course after the last. */
  finishLesson(): void;
  isLast: boolean;
  busy: boolean;
  error: string | undefined;
}

/** Key the caller by the lesson. */
export function useLessonProgress(
  { courseId, modelId, lessons }: CourseListing,
  { id: lessonId }: Lesson,
  enrolment: Enrolment | null,
): LessonProgress {
  const navigator = useNavigator();
  const { api } = useServices();
  const completion = useOperation(saveProgress);
  // Holds a position until the server has it, so that it also resumes after an offline session.
  const [unsaved, setUnsaved] = useOfflineCopy<number>(
    `lessonPosition/${lessonId}`,
  );
  const [startPosition] = useState(
    unsaved ?? enrolment?.positions[lessonId] ?? 0,
  );
  const lastPosition = useRef(startPosition);

  const savePosition = useDebouncedCallback(
    (position: number) => {
      setUnsaved(position);
      api
        .call(saveProgress, { courseId, lessonId, position, done: false })
        .then(
          () => setUnsaved(current => (current === position ? null : current)),
          () => undefined,
        );
    },
    SAVE_INTERVAL_MS,
    { maxWait: SAVE_INTERVAL_MS, flushOnExit: true },
  );
  // Sends no position, because a cached `startPosition` may be older than the server's.
  useEffect(() => {
    api
      .call(saveProgress, { courseId, lessonId, position: null, done: false })
      .catch(() => undefined);
  }, [api, courseId, lessonId]);

  /** A finished lesson reopens at its beginning. */
  async function markDone(): Promise<boolean> {
    savePosition.cancel();
    setUnsaved(lastPosition.current);
    const { ok } = await completion.run({
      courseId,
      lessonId,
      position: 0,
      done: true,
    });
    if (ok) {
      setUnsaved(null);
    }
    return ok;
  }

  const next = lessons[lessons.findIndex(({ id }) => id === lessonId) + 1];
  return {
    startPosition,
    reportPosition(position) {
      if (position !== lastPosition.current && !completion.busy) {
        lastPosition.current = position;
        savePosition(position);
      }
    },
    markDone,
    async finishLesson() {
      if (!(await markDone())) {
        return;
      }
      if (next) {
        navigator.setParams({ lessonId: next.id });
      } else {
        navigator.popTo('Course', { courseId, modelId });
      }
    },
    isLast: !next,
    busy: completion.busy,
    error: completion.error,
  };
}
