import * as logger from 'firebase-functions/logger';
import * as client from 'openid-client';
import { emailSchema } from '@models/common/Fields';
import { Refusal } from '@models/common/Refusal';
import {
  type AuthorizationGrant,
  type AuthorizationRequest,
  authorizationRequestSchema,
  NATIVE_REDIRECT_URL,
  WEB_REDIRECT_PATH,
} from '@models/signIn/OpenId';
import type { AppPlatform } from '@models/signIn/SignInMethod';
import type { Server } from '@server/server';
import type { Settings } from '@server/settings';
import { sign } from '@server/signature';
import { consumeFlow } from './flows';
import { getIdentityId, type Proof } from './identities';

const REQUEST_TIMEOUT_SECONDS = 10;

interface Registration {
  issuer: string;
  clientId: string;
  clientSecret: string | undefined;
  redirectUrl: string;
}

function getRegistration(
  settings: Settings,
  platform: AppPlatform,
): Registration {
  const { OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_NATIVE_CLIENT_ID } = settings;
  if (!OIDC_ISSUER || !OIDC_CLIENT_ID) {
    throw new Refusal('signInMethodOff');
  }
  const isNative = platform !== 'web';
  const publicClientId = isNative ? OIDC_NATIVE_CLIENT_ID : undefined;
  return {
    issuer: OIDC_ISSUER,
    clientId: publicClientId ?? OIDC_CLIENT_ID,
    clientSecret: publicClientId ? undefined : settings.OIDC_CLIENT_SECRET,
    redirectUrl: isNative
      ? NATIVE_REDIRECT_URL
      : new URL(WEB_REDIRECT_PATH, settings.APP_URL).href,
  };
}

/** `fetch` reports a failed connection as a TypeError. A 5xx response has no OAuth error body. */
const isOutage = (error: unknown): boolean =>
  error instanceof TypeError ||
  (error instanceof client.ClientError &&
    ['OAUTH_TIMEOUT', 'OAUTH_RESPONSE_IS_NOT_CONFORM'].includes(
      error.code ?? '',
    ));

function logFailure(error: unknown): void {
  // An error's `cause` may hold the ID token's claims, so only its text is logged.
  logger.warn('An OpenID Connect request failed.', {
    error: String(error),
    detail:
      error instanceof client.ResponseBodyError
        ? error.error
        : String((error as Error).cause),
  });
}

/** Not cached, so that an outage is reported in the app before the user is sent to the provider. */
async function discoverProvider({
  issuer,
  clientId,
  clientSecret,
}: Registration): Promise<client.Configuration> {
  const issuerUrl = new URL(issuer);
  const execute = [client.enableNonRepudiationChecks];
  // The settings accept http only on loopback.
  if (issuerUrl.protocol === 'http:') {
    execute.push(client.allowInsecureRequests);
  }
  try {
    return await client.discovery(
      issuerUrl,
      clientId,
      clientSecret,
      undefined,
      {
        execute,
        timeout: REQUEST_TIMEOUT_SECONDS,
      },
    );
  } catch (error) {
    logFailure(error);
    throw new Refusal('providerUnavailable');
  }
}

const getState = (server: Server, flowId: string): string =>
  sign(server, ['openIdState', flowId]);

const getNonce = (server: Server, flowId: string): string =>
  sign(server, ['openIdNonce', flowId]);

export async function createAuthorizationRequest(
  server: Server,
  flowId: string,
  platform: AppPlatform,
): Promise<AuthorizationRequest> {
  const registration = getRegistration(server.settings, platform);
  const metadata = (await discoverProvider(registration)).serverMetadata();
  return authorizationRequestSchema.parse({
    flowId,
    authorizationEndpoint: metadata.authorization_endpoint,
    tokenEndpoint: metadata.token_endpoint,
    clientId: registration.clientId,
    redirectUrl: registration.redirectUrl,
    scopes: ['openid', 'email'],
    parameters: {
      state: getState(server, flowId),
      nonce: getNonce(server, flowId),
      // On a shared device, the provider's session may be the previous user's.
      prompt: 'login',
    },
  });
}

async function exchangeCode(
  server: Server,
  config: client.Configuration,
  redirectUrl: string,
  { flowId, code, state, issuer, codeVerifier }: AuthorizationGrant,
): Promise<client.IDToken> {
  const responseUrl = new URL(redirectUrl);
  responseUrl.search = new URLSearchParams({
    code,
    state,
    ...(issuer && { iss: issuer }),
  }).toString();
  try {
    const tokens = await client.authorizationCodeGrant(config, responseUrl, {
      pkceCodeVerifier: codeVerifier,
      expectedState: getState(server, flowId),
      expectedNonce: getNonce(server, flowId),
    });
    // With `expectedNonce`, a response without an ID token has already been rejected.
    return tokens.claims() as client.IDToken;
  } catch (error) {
    logFailure(error);
    throw new Refusal(
      isOutage(error) ? 'providerUnavailable' : 'providerRefused',
    );
  }
}

/** The account is identified by issuer and subject. Its e-mail claim is only a label. */
export async function verifyGrant(
  server: Server,
  grant: AuthorizationGrant,
  linkingUserId: string | null,
): Promise<Proof> {
  const registration = getRegistration(server.settings, grant.platform);
  await consumeFlow(server, 'authorization', grant.flowId, linkingUserId);
  const { iss, sub, email } = await exchangeCode(
    server,
    await discoverProvider(registration),
    registration.redirectUrl,
    grant,
  );
  return {
    id: getIdentityId('provider', JSON.stringify([iss, sub])),
    kind: 'provider',
    label: emailSchema.safeParse(email).data ?? null,
    authority: registration.issuer,
  };
}
