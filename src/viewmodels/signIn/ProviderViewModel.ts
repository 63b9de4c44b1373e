import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { supportedLanguage } from '@models/common/Language';
import { startProviderLink } from '@models/signIn/MethodOperations';
import type { AuthorizationGrant } from '@models/signIn/OpenId';
import {
  finishProviderSignIn,
  type ProviderSignUp,
  startProviderSignIn,
} from '@models/signIn/SignInOperations';
import { APP_PLATFORM } from '@services/signIn/appPlatform';
import { providerAuthorization } from '@services/signIn/providerAuthorization';
import type { AuthorizationIntent } from '@services/signIn/types';
import { type Task, useTask } from '@viewmodels/common/OperationViewModel';

/** Opens the provider's login page and passes on its grant, also after a browser redirect has reloaded the app. */
export function useProviderAuthorization(
  intent: AuthorizationIntent,
  onGrant: (grant: AuthorizationGrant) => Promise<void>,
): Task<[], void> {
  const { api } = useServices();
  const { run, ...task } = useTask(
    async (authorization: Promise<AuthorizationGrant | null>) => {
      const grant = await authorization;
      if (grant) {
        await onGrant(grant);
      }
    },
  );

  useEffect(() => {
    const redirect = providerAuthorization.takeRedirect(intent);
    if (redirect) {
      void run(redirect);
    }
  }, [intent, run]);

  async function requestGrant(): Promise<AuthorizationGrant | null> {
    const start = intent === 'link' ? startProviderLink : startProviderSignIn;
    const request = await api.call(start, { platform: APP_PLATFORM });
    return providerAuthorization.authorize(request, intent);
  }

  return { ...task, run: () => run(requestGrant()) };
}

interface ProviderSignInHandler {
  /** Set to reauthenticate that user. */
  expectedUserId?: string;
  onSignedIn?(): void;
  onSignUp?(signUp: ProviderSignUp): void;
}

export function useProviderSignIn({
  expectedUserId,
  onSignedIn,
  onSignUp,
}: ProviderSignInHandler): Task<[], void> {
  const { i18n } = useTranslation();
  const { api, identity } = useServices();
  const intent = expectedUserId ? 'reauthenticate' : 'signIn';
  return useProviderAuthorization(intent, async grant => {
    const result = await api.call(finishProviderSignIn, {
      ...grant,
      expectedUserId,
      language: supportedLanguage(i18n.language),
    });
    if ('token' in result) {
      await identity.signIn(result.token);
      onSignedIn?.();
    } else {
      onSignUp?.(result);
    }
  });
}
