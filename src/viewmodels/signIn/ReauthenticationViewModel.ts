import { useState } from 'react';
import { useServices } from '@context/ServicesContext';
import { isAddressKind, type SignInMethod } from '@models/signIn/SignInMethod';
import { redeemSignInCode } from '@models/signIn/SignInOperations';
import { useMember } from '@viewmodels/common/SessionViewModel';
import type { CodeHandler } from './CodeEntryViewModel';
import { type CodeRequest, useCodeRequest } from './CodeRequestViewModel';
import { usePasskeySignIn } from './PasskeyViewModel';
import { useProviderSignIn } from './ProviderViewModel';

export interface Reauthentication {
  isOpen: boolean;
  busy: boolean;
  error: string | undefined;
  codeRequest: CodeRequest;
  codeHandler: CodeHandler;
  open(): void;
  selectMethod(method: SignInMethod): void;
  close(): void;
}

/** Signs the same user in again, which keeps their session and its cache. */
export function useReauthentication(onConfirmed: () => void): Reauthentication {
  const { api } = useServices();
  const expectedUserId = useMember().id;
  const [isRequested, setIsRequested] = useState(false);
  const codeRequest = useCodeRequest();
  const tasks = {
    provider: useProviderSignIn({ expectedUserId, onSignedIn }),
    passkey: usePasskeySignIn({ expectedUserId, onSignedIn }),
  };

  function resetSteps(): void {
    codeRequest.reset();
    tasks.provider.clearError();
    tasks.passkey.clearError();
  }

  function close(): void {
    resetSteps();
    setIsRequested(false);
  }

  function onSignedIn(): void {
    close();
    onConfirmed();
  }

  return {
    // A browser redirect resumes the provider task in a newly loaded app.
    isOpen: isRequested || tasks.provider.busy || !!tasks.provider.error,
    busy: codeRequest.busy || tasks.provider.busy || tasks.passkey.busy,
    error: codeRequest.error ?? tasks.provider.error ?? tasks.passkey.error,
    codeRequest,
    codeHandler: {
      redeemCode: answer =>
        api.call(redeemSignInCode, { ...answer, expectedUserId }),
      onAccepted: onSignedIn,
    },
    open: () => setIsRequested(true),
    selectMethod({ kind, label }) {
      resetSteps();
      if (isAddressKind(kind)) {
        codeRequest.setAddress(kind, label ?? '');
        codeRequest.sendCode(kind);
      } else {
        void tasks[kind].run();
      }
    },
    close,
  };
}
