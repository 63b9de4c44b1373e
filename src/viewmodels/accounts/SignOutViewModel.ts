import { useState } from 'react';
import { useServices } from '@context/ServicesContext';
import { useStoreSelector } from '@store/hooks';
import { useTask } from '@viewmodels/common/OperationViewModel';

interface SignOut {
  isAsking: boolean;
  unsentCount: number;
  discardsUnsent: boolean;
  busy: boolean;
  error: string | undefined;
  ask(): void;
  setDiscardsUnsent(discards: boolean): void;
  confirm(): void;
  cancel(): void;
}

export function useSignOut(): SignOut {
  const { sessions } = useServices();
  const [isAsking, setIsAsking] = useState(false);
  const [discardsUnsent, setDiscardsUnsent] = useState(false);
  const unsentCount = useStoreSelector(state => state.outbox.unsent.length);
  const { run, busy, error, clearError } = useTask(() =>
    sessions.signOut({ discardUnsent: discardsUnsent && unsentCount > 0 }),
  );

  return {
    isAsking,
    unsentCount,
    discardsUnsent,
    busy,
    error,
    ask() {
      clearError();
      setDiscardsUnsent(false);
      setIsAsking(true);
    },
    setDiscardsUnsent,
    confirm: run,
    cancel: () => setIsAsking(false),
  };
}
