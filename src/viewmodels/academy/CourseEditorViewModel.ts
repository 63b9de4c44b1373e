import {
  type Course,
  courses,
  coursesByTitle,
  type Lesson,
} from '@models/academy/Course';
import {
  deleteCourse,
  deleteLesson,
  moveLesson,
  renameLesson,
  setCoursePublished,
} from '@models/academy/CourseOperations';
import type { InputOf } from '@models/common/Operation';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import {
  type LiveList,
  type LiveRecord,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import {
  type NameEditor,
  useNameEditor,
} from '@viewmodels/common/DialogFormViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export interface CourseDrafts {
  list: LiveList<Course>;
  addCourse(): void;
  openEditor(courseId: string): void;
  goBack(): void;
}

export function useCourseDrafts(): CourseDrafts {
  const { navigate, goBack } = useNavigator();
  return {
    list: useList(coursesByTitle({ orgId: useMember().orgId })),
    addCourse: () => navigate('CourseForm'),
    openEditor: courseId => navigate('CourseEditor', { courseId }),
    goBack,
  };
}

/** The course that the route names, with its quiz key. */
export function useEditableCourse(): LiveRecord<Course> & {
  isNew: boolean;
  goBack(): void;
} {
  const { courseId } = useParams<'CourseForm'>();
  return {
    ...useRecord(courses, courseId),
    isNew: !courseId,
    goBack: useNavigator().goBack,
  };
}

export interface CourseEditor {
  publication: Confirmation<InputOf<typeof setCoursePublished>>;
  deletion: Confirmation<InputOf<typeof deleteCourse>>;
  editDetails(): void;
  addLesson(): void;
  previewLesson(lessonId: string): void;
  /** Opens the form for a new question if `questionId` is omitted. */
  openQuestion(questionId?: string): void;
  openLearners(): void;
}

export function useCourseEditor(courseId: string): CourseEditor {
  const { navigate, goBack } = useNavigator();
  return {
    publication: useConfirmation(setCoursePublished),
    deletion: useConfirmation(deleteCourse, goBack),
    editDetails: () => navigate('CourseForm', { courseId }),
    addLesson: () => navigate('LessonForm', { courseId }),
    previewLesson: lessonId =>
      navigate('LessonPreview', { courseId, lessonId }),
    openQuestion: questionId =>
      navigate('QuestionForm', { courseId, questionId }),
    openLearners: () => navigate('Learners', { courseId }),
  };
}

export interface LessonActions {
  moveTo(toIndex: number): void;
  moveError: string | undefined;
  renaming: NameEditor;
  requestDeletion(): void;
  deletionDialog: Confirmation<unknown>['dialog'];
}

export function useLessonActions(
  courseId: string,
  { id: lessonId, title }: Lesson,
): LessonActions {
  const move = useOperation(moveLesson);
  const rename = useOperation(renameLesson);
  const deletion = useConfirmation(deleteLesson);
  return {
    moveTo: toIndex => move.run({ courseId, lessonId, toIndex }),
    moveError: move.error,
    renaming: useNameEditor(title, {
      ...rename,
      run: ({ name }) => rename.run({ courseId, lessonId, title: name }),
    }),
    requestDeletion: () => deletion.request({ courseId, lessonId }),
    deletionDialog: deletion.dialog,
  };
}
