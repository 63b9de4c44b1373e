import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import express, { type Router } from 'express';
import getPort from 'get-port';
import type {
  Adapter,
  AdapterPayload,
  Configuration,
  default as Provider,
} from 'oidc-provider';
import { NATIVE_REDIRECT_URL, WEB_REDIRECT_PATH } from '@models/signIn/OpenId';
import { projectPath } from '../../scripts/projectPath';
import { LOOPBACK, loopbackUrl } from './addresses';
import { close, listen } from './listen';

export interface OpenIdProvider {
  /** The server settings that select this provider. */
  settings: Record<string, string>;
  stop: () => void;
}

const WEB_CLIENT_ID = 'serialwright-web';
const NATIVE_CLIENT_ID = 'serialwright-native';
/** The port is part of the issuer, so linked accounts survive a restart only on the same port. */
const USUAL_PORT = 9400;
const TTL_SECONDS = 3600;

/** The package's default adapter is equivalent, but prints a warning at every start. */
function createMemoryAdapter(): Adapter {
  const records = new Map<string, AdapterPayload>();
  return {
    async upsert(id, payload) {
      records.set(id, payload);
    },
    find: async id => records.get(id),
    findByUid: async uid =>
      [...records.values()].find(record => record.uid === uid),
    findByUserCode: async () => undefined,
    async consume(id) {
      records.set(id, { ...records.get(id), consumed: true });
    },
    async destroy(id) {
      records.delete(id);
    },
    async revokeByGrantId(grantId) {
      for (const [id, record] of records) {
        if (record.grantId === grantId) {
          records.delete(id);
        }
      }
    },
  };
}

function createConfiguration(
  appUrl: string,
  clientSecret: string,
): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    adapter: createMemoryAdapter,
    clients: [
      {
        client_id: WEB_CLIENT_ID,
        client_secret: clientSecret,
        token_endpoint_auth_method: 'client_secret_post',
        redirect_uris: [appUrl + WEB_REDIRECT_PATH],
      },
      {
        client_id: NATIVE_CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        redirect_uris: [NATIVE_REDIRECT_URL],
      },
    ],
    claims: { email: ['email', 'email_verified'] },
    // Puts the e-mail claim in the ID token, and not only in the UserInfo response.
    conformIdTokenClaims: false,
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    findAccount: (_, accountId) => ({
      accountId,
      claims: () => ({
        sub: accountId,
        email: accountId,
        email_verified: true,
      }),
    }),
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    pkce: { required: () => true },
    ttl: {
      AccessToken: TTL_SECONDS,
      Grant: TTL_SECONDS,
      IdToken: TTL_SECONDS,
      Interaction: TTL_SECONDS,
      Session: TTL_SECONDS,
    },
  };
}

/** A login page that accepts any e-mail address without a password. */
function createLoginRouter(provider: Provider): Router {
  return express
    .Router()
    .get('/', (_, response) =>
      response.sendFile('openIdLogin.html', { root: projectPath('dev/stack') }),
    )
    .post('/', express.urlencoded(), async (request, response) => {
      const { email: accountId, decision } = request.body;
      if (decision === 'deny') {
        return provider.interactionFinished(request, response, {
          error: 'access_denied',
        });
      }
      const { params } = await provider.interactionDetails(request, response);
      const clientId = String(params.client_id);
      const grant = new provider.Grant({ accountId, clientId });
      grant.addOIDCScope(String(params.scope));
      return provider.interactionFinished(request, response, {
        login: { accountId },
        consent: { grantId: await grant.save() },
      });
    });
}

/** Starts the oidc-provider package on loopback. */
export async function startOpenIdProvider(
  appUrl: string,
  preferUsualPort = false,
): Promise<OpenIdProvider> {
  const oidcProvider = await import('oidc-provider');
  const server = createServer();
  const port = preferUsualPort
    ? await getPort({ host: LOOPBACK, port: USUAL_PORT })
    : 0;
  const issuer = loopbackUrl(await listen(server, port));
  const clientSecret = randomUUID();
  const provider = new oidcProvider.default(
    issuer,
    createConfiguration(appUrl, clientSecret),
  );
  server.on(
    'request',
    express()
      .use('/interaction/:uid', createLoginRouter(provider))
      .use(provider.callback()),
  );
  return {
    settings: {
      OIDC_ISSUER: issuer,
      OIDC_NAME: 'Example SSO',
      OIDC_CLIENT_ID: WEB_CLIENT_ID,
      OIDC_CLIENT_SECRET: clientSecret,
      OIDC_NATIVE_CLIENT_ID: NATIVE_CLIENT_ID,
    },
    stop: () => close(server),
  };
}
