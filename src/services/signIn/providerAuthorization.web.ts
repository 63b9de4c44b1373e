import {
  calculatePKCECodeChallenge,
  generateRandomCodeVerifier,
} from 'oauth4webapi';
import { Refusal } from '@models/common/Refusal';
import {
  type AuthorizationGrant,
  WEB_REDIRECT_PATH,
} from '@models/signIn/OpenId';
import { createProviderRefusal } from './providerErrors';
import type { AuthorizationIntent, ProviderAuthorization } from './types';

const STORAGE_KEY = 'serialwright:pendingAuthorization';

/** Kept in sessionStorage, so that only the tab that started an authorization can finish it. */
interface PendingAuthorization {
  intent: AuthorizationIntent;
  flowId: string;
  state: string;
  codeVerifier: string;
  returnUrl: string;
}

interface Redirect {
  pending: PendingAuthorization | null;
  response: URLSearchParams;
}

let capturedRedirect: Redirect | null = null;

/** Restores the URL from which the user left for the provider. Call it before the router reads the URL. */
export function captureProviderRedirect(): void {
  if (window.location.pathname === WEB_REDIRECT_PATH) {
    const pending: PendingAuthorization | null = JSON.parse(
      sessionStorage.getItem(STORAGE_KEY) ?? 'null',
    );
    const response = new URLSearchParams(window.location.search);
    capturedRedirect = { pending, response };
    sessionStorage.removeItem(STORAGE_KEY);
    window.history.replaceState(null, '', pending?.returnUrl ?? '/');
  }
}

async function parseRedirect({
  pending,
  response,
}: Redirect): Promise<AuthorizationGrant> {
  if (!pending || response.get('state') !== pending.state) {
    throw new Refusal('signInFlowExpired');
  }
  const code = response.get('code');
  if (!code) {
    throw createProviderRefusal(response.get('error'));
  }
  const { flowId, state, codeVerifier } = pending;
  const issuer = response.get('iss');
  return { flowId, platform: 'web', code, state, issuer, codeVerifier };
}

export const providerAuthorization: ProviderAuthorization = {
  async authorize(request, intent) {
    const codeVerifier = generateRandomCodeVerifier();
    const url = new URL(request.authorizationEndpoint);
    const query = {
      ...request.parameters,
      response_type: 'code',
      client_id: request.clientId,
      redirect_uri: request.redirectUrl,
      scope: request.scopes.join(' '),
      code_challenge: await calculatePKCECodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
    };
    for (const [name, value] of Object.entries(query)) {
      url.searchParams.set(name, value);
    }
    const pending: PendingAuthorization = {
      intent,
      flowId: request.flowId,
      state: request.parameters.state,
      codeVerifier,
      returnUrl: window.location.href,
    };
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(pending));
    window.location.assign(url);
    return null;
  },

  takeRedirect(intent) {
    const redirect = capturedRedirect;
    if (intent === 'signIn') {
      // Nobody is signed in. A kept `link` redirect would add its login to the next user's account.
      capturedRedirect = null;
    }
    if (!redirect || (redirect.pending?.intent ?? 'signIn') !== intent) {
      return null;
    }
    capturedRedirect = null;
    return parseRedirect(redirect);
  },
};
