import { useEffect, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { refusalText } from '@i18n/messages';
import type { InputOf, Operation, ResultOf } from '@models/common/Operation';
import { isWorthRetrying, reasonOf } from '@models/common/Refusal';
import type { LoadPhase } from './LiveViewModel';
import type { Outcome } from './OperationViewModel';
import { useIsOnline } from './SessionViewModel';

export interface Requested<Result> {
  result: Result | null;
  phase: LoadPhase;
  error: string | undefined;
  /** The error is permanent, such as denied access, so `retry` would fail again. */
  isRefused: boolean;
  retry(): void;
}

/** Asks the server whenever the payload changes, and again on reconnecting. Null asks nothing. */
export function useRequest<O extends Operation>(
  operation: O,
  payload: InputOf<O> | null,
): Requested<ResultOf<O>> {
  const { api } = useServices();
  const { i18n } = useTranslation();
  const isOnline = useIsOnline();
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [answered, setAnswered] = useState<
    { question: string; attempt: number } & Outcome<ResultOf<O>>
  >();
  const question = payload === null ? null : JSON.stringify(payload);

  useEffect(() => {
    let isCurrent = true;
    if (question && isOnline) {
      api.call(operation, JSON.parse(question)).then(
        result =>
          isCurrent && setAnswered({ question, attempt, ok: true, result }),
        error =>
          isCurrent &&
          setAnswered({
            question,
            attempt,
            ok: false,
            reason: reasonOf(error),
          }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [api, operation, question, isOnline, attempt]);

  const answer = answered?.question === question ? answered : null;
  const nothing = { result: null, error: undefined, isRefused: false, retry };
  if (!question || answer?.ok) {
    return {
      ...nothing,
      phase: 'ready',
      result: answer?.ok ? answer.result : null,
    };
  }
  if (isOnline && answer?.attempt === attempt) {
    return {
      ...nothing,
      phase: 'error',
      error: refusalText(i18n, answer.reason),
      isRefused: !isWorthRetrying(answer.reason),
    };
  }
  return { ...nothing, phase: isOnline ? 'loading' : 'offline' };
}
