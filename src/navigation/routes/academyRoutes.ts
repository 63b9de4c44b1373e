import { STAFF_ROLES } from '@models/accounts/User';
import type { RouteTable } from '@navigation/Route';
import AcademyScreen from '@views/academy/AcademyScreen';
import CourseDraftsScreen from '@views/academy/CourseDraftsScreen';
import CourseEditorScreen from '@views/academy/CourseEditorScreen';
import CourseFormScreen from '@views/academy/CourseFormScreen';
import CourseScreen from '@views/academy/CourseScreen';
import LearnersScreen from '@views/academy/LearnersScreen';
import LessonFormScreen from '@views/academy/LessonFormScreen';
import LessonPreviewScreen from '@views/academy/LessonPreviewScreen';
import LessonScreen from '@views/academy/LessonScreen';
import QuestionFormScreen from '@views/academy/QuestionFormScreen';
import QuizScreen from '@views/academy/QuizScreen';

/** `modelId` selects the listing through which the member may read the course. */
type ListingParams = { courseId: string; modelId: string };

export type AcademyParams = {
  Academy: { machineId?: string; tab?: string } | undefined;
  Course: ListingParams;
  Lesson: ListingParams & { lessonId: string };
  Quiz: ListingParams;
  Learners: { courseId?: string } | undefined;
  CourseDrafts: undefined;
  /** Without `courseId` it creates a course. */
  CourseForm: { courseId?: string } | undefined;
  CourseEditor: { courseId: string };
  LessonForm: { courseId: string };
  LessonPreview: { courseId: string; lessonId: string };
  /** Without `questionId` it adds a question. */
  QuestionForm: { courseId: string; questionId?: string };
};

const allRoles = { module: 'academy' } as const;
const adminOnly = { ...allRoles, roles: ['admin'] } as const;
const COURSE_PATH = 'academy/:modelId/:courseId';
const EDITOR_PATH = 'course-editor/:courseId';

export const academyRoutes: RouteTable<AcademyParams> = {
  Academy: { screen: AcademyScreen, path: 'academy', ...allRoles },
  Course: { screen: CourseScreen, path: COURSE_PATH, ...allRoles },
  Lesson: {
    screen: LessonScreen,
    path: `${COURSE_PATH}/lessons/:lessonId`,
    ...allRoles,
  },
  Quiz: { screen: QuizScreen, path: `${COURSE_PATH}/quiz`, ...allRoles },
  Learners: {
    screen: LearnersScreen,
    path: 'learners',
    ...allRoles,
    roles: STAFF_ROLES,
  },
  CourseDrafts: {
    screen: CourseDraftsScreen,
    path: 'course-editor',
    ...adminOnly,
  },
  CourseForm: { screen: CourseFormScreen, path: 'course-form', ...adminOnly },
  CourseEditor: { screen: CourseEditorScreen, path: EDITOR_PATH, ...adminOnly },
  LessonForm: {
    screen: LessonFormScreen,
    path: `${EDITOR_PATH}/new-lesson`,
    ...adminOnly,
  },
  LessonPreview: {
    screen: LessonPreviewScreen,
    path: `${EDITOR_PATH}/lessons/:lessonId`,
    ...adminOnly,
  },
  QuestionForm: {
    screen: QuestionFormScreen,
    path: `${EDITOR_PATH}/question`,
    ...adminOnly,
  },
};
