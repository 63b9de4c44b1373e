import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { supportedLanguage } from '@models/common/Language';
import type { AddressKind, SignInOptions } from '@models/signIn/SignInMethod';
import {
  type ProviderSignUp,
  redeemSignInCode,
  signUpWithProvider,
} from '@models/signIn/SignInOperations';
import { useStoreSelector } from '@store/hooks';
import { type Task, useTask } from '@viewmodels/common/OperationViewModel';
import type { CodeHandler } from './CodeEntryViewModel';
import { type CodeRequest, useCodeRequest } from './CodeRequestViewModel';
import { canUsePasskeys, usePasskeySignIn } from './PasskeyViewModel';
import { useProviderSignIn } from './ProviderViewModel';

/** A provider account on its first sign-in, which may still be linked to an address. */
export interface PendingSignUp {
  busy: boolean;
  error: string | undefined;
  skipAddress(): void;
  cancel(): void;
}

export interface SignIn {
  hasExpired: boolean;
  /** Undefined if the host sends no codes. */
  addressKind: AddressKind | undefined;
  otherAddressKind: AddressKind | undefined;
  selectAddressKind(kind: AddressKind): void;
  codeRequest: CodeRequest;
  codeHandler: CodeHandler;
  provider: Task<[], void>;
  /** Null if the host or the device does not support passkeys. */
  passkey: Task<[], void> | null;
  signUp: PendingSignUp | null;
}

export function useSignIn(options: SignInOptions): SignIn {
  const { i18n } = useTranslation();
  const { api, identity } = useServices();
  const codeRequest = useCodeRequest();
  const [selectedKind, setSelectedKind] = useState<AddressKind>();
  const [signUp, setSignUp] = useState<ProviderSignUp | null>(null);
  const passkey = usePasskeySignIn();
  const provider = useProviderSignIn({
    onSignUp(started) {
      if (started.email) {
        codeRequest.setAddress('email', started.email);
      }
      setSignUp(started);
    },
  });
  const signUpTask = useTask(async ({ signUpFlowId }: ProviderSignUp) => {
    const { token } = await api.call(signUpWithProvider, {
      signUpFlowId,
      language: supportedLanguage(i18n.language),
    });
    await identity.signIn(token);
  });
  const { addressKinds } = options;
  const addressKind =
    addressKinds.find(kind => kind === selectedKind) ?? addressKinds[0];

  return {
    hasExpired: useStoreSelector(state => state.session.phase === 'expired'),
    addressKind,
    otherAddressKind: addressKinds.find(kind => kind !== addressKind),
    selectAddressKind(kind) {
      codeRequest.reset();
      setSelectedKind(kind);
    },
    codeRequest,
    codeHandler: {
      redeemCode: answer =>
        api.call(redeemSignInCode, {
          ...answer,
          signUpFlowId: signUp?.signUpFlowId,
        }),
    },
    provider,
    passkey: canUsePasskeys(options) ? passkey : null,
    signUp: signUp && {
      busy: signUpTask.busy,
      error: signUpTask.error,
      skipAddress: () => signUpTask.run(signUp),
      cancel() {
        signUpTask.clearError();
        setSignUp(null);
      },
    },
  };
}
