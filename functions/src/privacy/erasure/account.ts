import { type User, users } from '@models/accounts/User';
import type { Attempt } from '@server/pipeline/context';
import type { Server } from '@server/server';
import { eraseSignInData } from '@server/signIn/userData';

/**
 * Deletes the user's sign-in methods and unused codes, and blanks their document. The document
 * stays, so that a device that is still signed in learns of the erasure and clears its cache.
 */
export async function eraseAccount(
  attempt: Attempt,
  user: User,
): Promise<void> {
  const { work, now } = attempt;
  const { id, language, createdAt } = user;
  await eraseSignInData(attempt, user);
  work.put(users, {
    id,
    email: null,
    phone: null,
    displayName: '',
    language,
    orgId: null,
    role: null,
    customerId: null,
    active: false,
    phoneDialable: false,
    deletionRequestedAt: null,
    revocation: null,
    recovery: null,
    createdAt,
    erasedAt: now,
  } satisfies Required<User>);
}

/** Revokes every refresh token. `deleteUsers`, unlike `deleteUser`, accepts a user who is already gone. */
export async function deleteAuthUsers(
  { auth }: Server,
  userIds: string[],
): Promise<void> {
  const [failure] = (await auth.deleteUsers(userIds)).errors;
  if (failure) {
    throw failure.error;
  }
}
