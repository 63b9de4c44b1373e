import { compact, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { SECOND } from '@models/common/Time';
import {
  listSignInMethods,
  removeSignInMethod,
  signOutOtherDevices,
} from '@models/signIn/MethodOperations';
import type {
  MethodKind,
  SignInMethod,
  SignInOptions,
} from '@models/signIn/SignInMethod';
import { useNavigator } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import type { LoadPhase } from '@viewmodels/common/LiveViewModel';
import { useRequest } from '@viewmodels/common/RequestViewModel';
import { useNow } from '@viewmodels/common/SessionViewModel';
import { type MethodLinking, useMethodLinking } from './MethodLinkingViewModel';
import { canUsePasskeys } from './PasskeyViewModel';
import {
  type Reauthentication,
  useReauthentication,
} from './ReauthenticationViewModel';

export interface SignInMethods {
  phase: LoadPhase;
  methods: SignInMethod[];
  providerName: string | null;
  /** False until the user reauthenticates, unless their sign-in is recent. */
  isEditable: boolean;
  addableKinds: MethodKind[];
  /** One method of each kind that works on this device. */
  reauthenticationMethods: SignInMethod[];
  reauthentication: Reauthentication;
  linking: MethodLinking;
  removal: Confirmation<{ methodId: string }>;
  signOutOthers: Confirmation<Record<string, never>>;
  hasSignedOutOthers: boolean;
  retry(): void;
  goBack(): void;
}

const NO_OPTIONS: SignInOptions = {
  addressKinds: [],
  providerName: null,
  passkeyPlatforms: [],
};

export function useSignInMethods(): SignInMethods {
  const { result, phase, retry } = useRequest(listSignInMethods, {});
  const {
    methods = [],
    options = NO_OPTIONS,
    editableUntil = 0,
  } = result ?? {};
  const [hasSignedOutOthers, setHasSignedOutOthers] = useState(false);
  const usableMethods = methods.filter(({ isUsable }) => isUsable);
  const hasProvider = usableMethods.some(({ kind }) => kind === 'provider');
  const hasPasskeySupport = canUsePasskeys(options);

  return {
    phase,
    methods,
    providerName: options.providerName,
    isEditable: useNow(5 * SECOND) < editableUntil,
    addableKinds: compact([
      hasPasskeySupport && 'passkey',
      options.providerName !== null && !hasProvider && 'provider',
      ...options.addressKinds,
    ]),
    reauthenticationMethods: uniqBy(usableMethods, ({ kind }) => kind).filter(
      ({ kind }) => kind !== 'passkey' || hasPasskeySupport,
    ),
    reauthentication: useReauthentication(retry),
    linking: useMethodLinking(retry),
    removal: useConfirmation(removeSignInMethod, retry),
    signOutOthers: useConfirmation(signOutOtherDevices, () =>
      setHasSignedOutOthers(true),
    ),
    hasSignedOutOthers,
    retry,
    goBack: useNavigator().goBack,
  };
}
