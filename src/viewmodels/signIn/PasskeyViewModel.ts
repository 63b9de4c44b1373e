import { useServices } from '@context/ServicesContext';
import {
  linkPasskey,
  startPasskeyRegistration,
} from '@models/signIn/MethodOperations';
import type { SignInOptions } from '@models/signIn/SignInMethod';
import {
  finishPasskeySignIn,
  startPasskeySignIn,
} from '@models/signIn/SignInOperations';
import { APP_PLATFORM } from '@services/signIn/appPlatform';
import { passkeys } from '@services/signIn/passkeys';
import { type Task, useTask } from '@viewmodels/common/OperationViewModel';

export const canUsePasskeys = ({ passkeyPlatforms }: SignInOptions): boolean =>
  passkeyPlatforms.includes(APP_PLATFORM) && passkeys.isSupported();

/** With `expectedUserId`, it reauthenticates that user. */
export function usePasskeySignIn({
  expectedUserId,
  onSignedIn,
}: { expectedUserId?: string; onSignedIn?(): void } = {}): Task<[], void> {
  const { api, identity } = useServices();
  return useTask(async () => {
    const { flowId, options } = await api.call(startPasskeySignIn, {});
    const { token } = await api.call(finishPasskeySignIn, {
      flowId,
      assertion: await passkeys.getAssertion(options),
      expectedUserId,
    });
    await identity.signIn(token);
    onSignedIn?.();
  });
}

export function usePasskeyRegistration(onLinked: () => void): Task<[], void> {
  const { api } = useServices();
  return useTask(async () => {
    const { flowId, options } = await api.call(startPasskeyRegistration, {});
    await api.call(linkPasskey, {
      flowId,
      attestation: await passkeys.createCredential(options),
      platform: APP_PLATFORM,
    });
    onLinked();
  });
}
