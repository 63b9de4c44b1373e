import {
  type CourseListing,
  courseListings,
  getListingId,
} from '@models/academy/Course';
import { type Enrolment, enrolmentsByRecency } from '@models/academy/Enrolment';
import { isStaff } from '@models/accounts/Access';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type LiveRecord,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export interface RouteCourse extends LiveRecord<CourseListing> {
  enrolment: Enrolment | null;
  openLesson(lessonId: string): void;
  openQuiz(): void;
  /** Null for customers. */
  openLearners: (() => void) | null;
  goBack(): void;
}

/** The course that the route names. It counts as loading until the member's progress is known too. */
export function useRouteCourse(): RouteCourse {
  const { navigate, goBack } = useNavigator();
  const member = useMember();
  const { courseId, modelId } = useParams<'Course'>();
  const listing = useRecord(courseListings, getListingId(courseId, modelId));
  const own = useList(
    enrolmentsByRecency({ orgId: member.orgId, userId: member.id, courseId }),
  );
  return {
    ...listing,
    ...(own.phase === 'loading' && { record: null, phase: own.phase }),
    enrolment: own.items[0] ?? null,
    openLesson: lessonId => navigate('Lesson', { courseId, modelId, lessonId }),
    openQuiz: () => navigate('Quiz', { courseId, modelId }),
    openLearners: isStaff(member)
      ? () => navigate('Learners', { courseId })
      : null,
    goBack,
  };
}
