import { useState } from 'react';
import { useServices } from '@context/ServicesContext';
import { forgetOpeningLink } from '@services/accounts/openingLink';
import { useStoreSelector } from '@store/hooks';
import { selectUser } from '@store/selectors';
import { useTask } from '@viewmodels/common/OperationViewModel';

export { readOpeningLink } from '@services/accounts/openingLink';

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
  // An erased user cannot sign in again, so their outbox and drafts are not kept.
  const isErased = useStoreSelector(state => !!selectUser(state)?.erasedAt);
  const unsentCount = useStoreSelector(state =>
    isErased ? 0 : state.outbox.unsent.length,
  );
  const { run, busy, error, clearError } = useTask(async () => {
    await sessions.signOut({
      discardUnsent: isErased || (discardsUnsent && unsentCount > 0),
    });
    // The next user starts at Home.
    forgetOpeningLink();
  });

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
