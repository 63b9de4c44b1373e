import { useState } from 'react';
import type { InputOf, Operation, ResultOf } from '@models/common/Operation';
import { useOperation } from './OperationViewModel';

export interface Confirmation<Payload> {
  /** The payload that awaits confirmation. */
  pending: Payload | null;
  /** Opens the dialog, or replaces its payload. */
  request(payload: Payload): void;
  /** Props for `ConfirmDialog`. */
  dialog: {
    visible: boolean;
    busy: boolean;
    error: string | undefined;
    onConfirm(): void;
    onClose(): void;
  };
}

/** Sends `operation` once the user confirms it. The dialog stays open with the error if it fails. */
export function useConfirmation<O extends Operation>(
  operation: O,
  onSuccess?: (result: ResultOf<O>) => void,
): Confirmation<InputOf<O>> {
  const { run, busy, error, clearError } = useOperation(operation);
  const [pending, setPending] = useState<InputOf<O> | null>(null);

  async function sendPending(): Promise<void> {
    const outcome = pending === null ? null : await run(pending);
    if (outcome?.ok) {
      setPending(null);
      onSuccess?.(outcome.result);
    }
  }

  return {
    pending,
    request: setPending,
    dialog: {
      visible: pending !== null,
      busy,
      error,
      onConfirm: sendPending,
      onClose() {
        setPending(null);
        clearError();
      },
    },
  };
}
