import { useState } from 'react';
import type { CourseListing } from '@models/academy/Course';
import {
  type AttemptAllowance,
  type Enrolment,
  getAttemptAllowance,
} from '@models/academy/Enrolment';
import {
  getQuiz,
  type QuizQuestion,
  submitQuiz,
} from '@models/academy/LearningOperations';
import type { ResultOf } from '@models/common/Operation';
import { MINUTE } from '@models/common/Time';
import { useOfflineCopy } from '@viewmodels/common/KeptViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import {
  type Requested,
  useRequest,
} from '@viewmodels/common/RequestViewModel';
import { useNow } from '@viewmodels/common/SessionViewModel';

export interface QuizStep {
  question: QuizQuestion;
  index: number;
  questionCount: number;
  chosenOption: string | undefined;
  chooseOption(option: string): void;
  /** Null at the first question. */
  showPrevious: (() => void) | null;
  /** Shows the next question, or submits the answers after the last. */
  advance(): void;
}

export interface Quiz {
  request: Requested<QuizQuestion[]>;
  allowance: AttemptAllowance;
  /** Null while the questions load. */
  step: QuizStep | null;
  /** Of the attempt that was just submitted, or of the one that passed earlier. */
  result: ResultOf<typeof submitQuiz> | null;
  restart(): void;
  busy: boolean;
  error: string | undefined;
}

export function useQuiz(
  { courseId, questionCount }: CourseListing,
  enrolment: Enrolment | null,
): Quiz {
  const request = useRequest(
    getQuiz,
    enrolment?.completed ? null : { courseId },
  );
  const questions = request.result ?? [];
  const submission = useOperation(submitQuiz);
  const [result, setResult] = useState<Quiz['result']>(null);
  const [chosen, setChosen] = useOfflineCopy<Record<string, string>>(
    `quizAnswers/${courseId}`,
  );
  // The shown question is never past the first unanswered one, which also resumes an interrupted quiz.
  const [requestedIndex, setRequestedIndex] = useState(Infinity);
  const unansweredIndex = questions.findIndex(({ id }) => !chosen?.[id]);
  const lastIndex = questions.length - 1;
  const index = Math.min(
    requestedIndex,
    unansweredIndex === -1 ? lastIndex : unansweredIndex,
  );
  const question = questions[index];

  async function submitAnswers(): Promise<void> {
    const answers = questions.map(({ id }) => ({
      questionId: id,
      option: chosen?.[id] ?? '',
    }));
    const outcome = await submission.run({ courseId, answers });
    if (outcome.ok) {
      setResult(outcome.result);
      setChosen(null);
    } else if (
      ['quizChanged', 'lessonsNotDone'].includes(outcome.reason.code)
    ) {
      request.retry();
    }
  }

  return {
    request,
    allowance: getAttemptAllowance(
      enrolment?.attemptTimes ?? [],
      questionCount,
      useNow(MINUTE),
    ),
    step: question
      ? {
          question,
          index,
          questionCount: questions.length,
          chosenOption: chosen?.[question.id],
          chooseOption(option) {
            setRequestedIndex(index);
            setChosen(current => ({ ...current, [question.id]: option }));
          },
          showPrevious: index > 0 ? () => setRequestedIndex(index - 1) : null,
          advance: () =>
            index < lastIndex ? setRequestedIndex(index + 1) : submitAnswers(),
        }
      : null,
    result: enrolment?.completed
      ? { passed: true, score: enrolment.quizScore ?? 0 }
      : result,
    restart: () => setResult(null),
    busy: submission.busy,
    error: submission.error,
  };
}
