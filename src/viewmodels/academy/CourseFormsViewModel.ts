import { useState } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  type Course,
  getLessonKind,
  type LessonKind,
  type Question,
} from '@models/academy/Course';
import {
  addLesson,
  courseFormSchema,
  deleteQuestion,
  lessonFormSchema,
  questionFormSchema,
  saveCourse,
  saveQuestion,
} from '@models/academy/CourseOperations';
import { useNavigator, useParams } from '@navigation/hooks';
import { mediaPicker } from '@services/device/mediaPicker';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import {
  type LeaveGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@viewmodels/common/FormViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import {
  type FileUpload,
  pickPdf,
  useFileUpload,
} from '@viewmodels/media/FileUploadViewModel';
import {
  type RivalEdit,
  useRevisedSave,
} from '@viewmodels/plans/RevisionViewModel';

interface EditorForm<Schema extends z.ZodType<FieldValues, FieldValues>> {
  control: Control<z.input<Schema>, unknown, z.output<Schema>>;
  submitForm(): void;
  busy: boolean;
  error: string | undefined;
  guard: LeaveGuard;
}

const DEFAULT_PASS_MARK = 80;
const NO_OPTION = -1;

interface CourseForm extends EditorForm<typeof courseFormSchema> {
  conflict: RivalEdit | null;
}

export function useCourseForm(course: Course | null): CourseForm {
  const navigator = useNavigator();
  const storedValues = {
    title: course?.title ?? '',
    description: course?.description ?? '',
    modelIds: course?.modelIds ?? [],
    passMark: String(course?.passMark ?? DEFAULT_PASS_MARK),
  };
  const { control, formState, handleSubmit, reset } = useSchemaForm(
    courseFormSchema,
    storedValues,
  );
  const guard = useLeaveGuard(formState.isDirty);
  const { run, revision, rival, busy, error } = useRevisedSave(
    saveCourse,
    course,
    {
      isTouched: formState.isDirty,
      startOver: () => reset(storedValues),
    },
  );
  const submitForm = handleSubmit(async values => {
    const outcome = await run({ ...values, courseId: course?.id, revision });
    if (outcome.ok) {
      guard.leave(() =>
        course
          ? navigator.goBack()
          : navigator.replace('CourseEditor', outcome.result),
      );
    }
  });
  return { control, submitForm, busy, error, guard, conflict: rival };
}

interface LessonForm extends EditorForm<typeof lessonFormSchema> {
  kind: LessonKind;
  setKind(kind: LessonKind): void;
  upload: FileUpload;
  fileError: string | undefined;
}

export function useLessonForm(courseId: string): LessonForm {
  const { t } = useTranslation('academy');
  const navigator = useNavigator();
  const [kind, setKind] = useState<LessonKind>('video');
  const { control, formState, handleSubmit } = useSchemaForm(lessonFormSchema, {
    title: '',
  });
  const upload = useFileUpload(async () => {
    const files = await (kind === 'pdf'
      ? pickPdf()
      : mediaPicker.pickOne('video'));
    // Refuses an unsupported format before it is uploaded.
    files.forEach(getLessonKind);
    return files;
  });
  const guard = useLeaveGuard(formState.isDirty || upload.file !== null);
  const save = useOperation(addLesson);
  const isFileMissing = formState.isSubmitted && !upload.file;
  return {
    control,
    kind,
    setKind(chosen) {
      setKind(chosen);
      upload.giveUp();
    },
    upload,
    fileError:
      upload.pickError ??
      (isFileMissing ? t('lessonForm.fileRequired') : undefined),
    submitForm: handleSubmit(async ({ title }) => {
      const fileKey = await upload.send();
      if (fileKey && (await save.run({ courseId, title, fileKey })).ok) {
        guard.leave(navigator.goBack);
      }
    }),
    busy: upload.busy || save.busy,
    error: upload.sendError ?? save.error,
    guard,
  };
}

interface QuestionForm extends EditorForm<typeof questionFormSchema> {
  /** Keeps the correct answer on the same option after the one at `index` was removed. */
  onOptionRemoved(index: number): void;
  conflict: RivalEdit | null;
  /** Null for a new question. */
  requestDeletion: (() => void) | null;
  deletionDialog: Confirmation<unknown>['dialog'];
}

const toQuestionValues = (
  question: Question | null,
): z.input<typeof questionFormSchema> => ({
  text: question?.text ?? '',
  options: (question?.options ?? ['', '']).map(label => ({ label })),
  correctIndex: question?.correctIndex ?? NO_OPTION,
});

export function useQuestionForm({
  id: courseId,
  questions,
}: Course): QuestionForm {
  const navigator = useNavigator();
  const { questionId } = useParams<'QuestionForm'>();
  const question = questions.find(({ id }) => id === questionId) ?? null;
  const { control, formState, getValues, handleSubmit, reset, setValue } =
    useSchemaForm(questionFormSchema, toQuestionValues(question));
  const guard = useLeaveGuard(formState.isDirty);
  const leaveForm = (): void => guard.leave(navigator.goBack);
  const { run, revision, rival, busy, error } = useRevisedSave(
    saveQuestion,
    question,
    {
      isTouched: formState.isDirty,
      startOver: () => question && reset(toQuestionValues(question)),
    },
  );
  const deletion = useConfirmation(deleteQuestion, leaveForm);
  return {
    control,
    onOptionRemoved(index) {
      const correctIndex = getValues('correctIndex');
      if (index <= correctIndex) {
        setValue(
          'correctIndex',
          index === correctIndex ? NO_OPTION : correctIndex - 1,
        );
      }
    },
    conflict: question && rival,
    submitForm: handleSubmit(async values => {
      if ((await run({ ...values, courseId, questionId, revision })).ok) {
        leaveForm();
      }
    }),
    busy,
    error,
    requestDeletion:
      question &&
      (() => deletion.request({ courseId, questionId: question.id })),
    deletionDialog: deletion.dialog,
    guard,
  };
}
