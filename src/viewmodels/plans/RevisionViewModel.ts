import { useEffect, useState } from 'react';
import type { InputOf, Operation, ResultOf } from '@models/common/Operation';
import type { Revised } from '@models/plans/Subscription';
import {
  type Outcome,
  useOperation,
} from '@viewmodels/common/OperationViewModel';

export interface RivalEdit {
  takeTheirs(): void;
  keepMine(): void;
}

interface RevisedSave<O extends Operation> {
  /** The revision that the user has seen. */
  revision: string | null;
  /** Set once someone else has saved another. */
  rival: RivalEdit | null;
  run(payload: InputOf<O>): Promise<Outcome<ResultOf<O>>>;
  busy: boolean;
  isSaved: boolean;
  error: string | undefined;
}

/** Saves an edit of `latest`, which follows the server. So does the form, until it is touched. */
export function useRevisedSave<O extends Operation>(
  operation: O,
  latest: Revised | null,
  { isTouched, startOver }: { isTouched: boolean; startOver(): void },
): RevisedSave<O> {
  const { run, busy, error, clearError } = useOperation(operation);
  const newest = latest?.revision ?? null;
  const [revision, setRevision] = useState(newest);
  const [isSaved, setSaved] = useState(false);
  const keepMine = (): void => {
    setRevision(newest);
    clearError();
  };
  const takeTheirs = (): void => {
    keepMine();
    startOver();
  };
  // The user's own save can arrive through the listener before its answer does.
  const hasRival = revision !== newest && !busy && !isSaved;
  useEffect(() => {
    if (hasRival && !isTouched) {
      takeTheirs();
    }
  });
  return {
    revision,
    rival: hasRival && isTouched ? { keepMine, takeTheirs } : null,
    async run(payload) {
      const outcome = await run(payload);
      setSaved(outcome.ok);
      return outcome;
    },
    busy,
    isSaved,
    error,
  };
}
