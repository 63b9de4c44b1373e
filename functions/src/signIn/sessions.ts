import type { User } from '@models/accounts/User';
import type { Context } from '@server/pipeline/context';
import type { Server } from '@server/server';

/** A custom token can be redeemed again for an hour, which renews `auth_time` but not `signedInAt`. */
export async function issueToken(
  server: Server,
  userId: string,
): Promise<{ token: string }> {
  const claims = { signedInAt: server.now() };
  return { token: await server.auth.createCustomToken(userId, claims) };
}

/** Keeps only the session of `authenticatedAt`. Firebase's own revocation would take up to an hour, and spare none. */
export const withSessionsRevoked = (
  user: User,
  { now, authenticatedAt }: Pick<Context, 'now' | 'authenticatedAt'>,
): User => ({
  ...user,
  revocation: { at: now, keptSignInAt: authenticatedAt ?? null },
});
