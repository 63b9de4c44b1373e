import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { refusalText } from '@i18n/messages';
import type { InputOf, Operation, ResultOf } from '@models/common/Operation';
import { reasonOf, type RefusalReason } from '@models/common/Refusal';
import { newId } from '@services/server/api';

export type Outcome<Result> =
  | { ok: true; result: Result }
  | { ok: false; reason: RefusalReason };

export interface Task<Args extends unknown[], Result> {
  /** Never rejects. */
  run(...args: Args): Promise<Outcome<Result>>;
  busy: boolean;
  /** Why the last run failed, in the user's language. */
  error: string | undefined;
  clearError(): void;
}

/** Tracks something the user starts and waits for. */
export function useTask<Args extends unknown[], Result>(
  work: (...args: Args) => Promise<Result>,
): Task<Args, Result> {
  const { i18n } = useTranslation();
  const [running, setRunning] = useState(0);
  const [reason, setReason] = useState<RefusalReason | null>(null);
  const latestWork = useRef(work);
  latestWork.current = work;

  const run = useCallback(async (...args: Args): Promise<Outcome<Result>> => {
    setRunning(count => count + 1);
    setReason(null);
    try {
      return { ok: true, result: await latestWork.current(...args) };
    } catch (error) {
      setReason(reasonOf(error));
      return { ok: false, reason: reasonOf(error) };
    } finally {
      setRunning(count => count - 1);
    }
  }, []);
  const clearError = useCallback(() => setReason(null), []);

  return {
    run,
    busy: running > 0,
    error: reason ? refusalText(i18n, reason) : undefined,
    clearError,
  };
}

/**
 * Sends an operation now; what must work offline goes through the outbox instead. Until it succeeds,
 * the same payload keeps its id, so a double tap or a retry after a lost answer is applied once.
 */
export function useOperation<O extends Operation>(
  operation: O,
): Task<[payload: InputOf<O>], ResultOf<O>> {
  const { api } = useServices();
  const unconfirmed = useRef<{ payloadText: string; id: string } | null>(null);
  return useTask(async payload => {
    const payloadText = JSON.stringify(payload);
    const id =
      unconfirmed.current?.payloadText === payloadText
        ? unconfirmed.current.id
        : newId();
    unconfirmed.current = { payloadText, id };
    const result = await api.call(operation, payload, id);
    unconfirmed.current = null;
    return result;
  });
}
