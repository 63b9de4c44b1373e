import { type ApiKey, apiKeys } from '@models/api/ApiKey';
import { MINUTE, SECOND } from '@models/common/Time';
import {
  type RateLimit,
  rateWindowOf,
  tryToSpend,
} from '@server/pipeline/rateLimit';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import { ApiError } from './errors';
import { apiKeyHashes, matchesHash, parseKeyId } from './tokens';

export const REQUESTS_PER_MINUTE = 600;

export const getRateLimit = (keyId: string): RateLimit => ({
  key: `${keyId}_api`,
  most: REQUESTS_PER_MINUTE,
  perMs: MINUTE,
});

const createAuthError = (code: string, detail: string): ApiError =>
  new ApiError(401, code, detail, {
    headers: { 'WWW-Authenticate': 'Bearer' },
  });

function createRateLimitError(now: number): ApiError {
  const seconds = Math.ceil((MINUTE - (now % MINUTE)) / SECOND);
  return new ApiError(
    429,
    'rateLimited',
    `A key may send ${REQUESTS_PER_MINUTE} requests a minute. Retry in ${seconds} s.`,
    { headers: { 'Retry-After': String(seconds) } },
  );
}

interface Authentication {
  key: ApiKey;
  /** Counts the request once it is committed. */
  usage: UnitOfWork;
}

/** Reads the key on every request, so that revoking takes effect at once. */
export async function authenticateRequest(
  server: Server,
  authorization: string | undefined,
): Promise<Authentication> {
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  if (!token) {
    throw createAuthError(
      'missingKey',
      'Send an API key in the header "Authorization: Bearer KEY".',
    );
  }
  const keyId = parseKeyId(token);
  if (!keyId) {
    throw createAuthError('invalidKey', 'The API key is malformed.');
  }

  const now = server.now();
  const work = new UnitOfWork(server.db);
  const rateLimit = getRateLimit(keyId);
  const [key, keyHash, rateWindow] = await Promise.all([
    work.get(apiKeys, keyId),
    work.get(apiKeyHashes, keyId),
    work.get(...rateWindowOf(rateLimit, now)),
  ]);
  if (!key || !keyHash || !matchesHash(token, keyHash)) {
    throw createAuthError('invalidKey', 'The API key is not known.');
  }
  if (key.revokedAt !== null) {
    const revokedAt = new Date(key.revokedAt).toISOString();
    throw createAuthError(
      'revokedKey',
      `The API key was revoked at ${revokedAt}.`,
    );
  }
  if (!(await tryToSpend({ server, work, now }, rateLimit))) {
    throw createRateLimitError(now);
  }
  if (!rateWindow) {
    work.merge(apiKeys, keyId, { lastUsedAt: now });
  }
  return { key, usage: work };
}
