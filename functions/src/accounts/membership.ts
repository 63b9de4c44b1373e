import { isEqual } from 'es-toolkit';
import { usersByName } from '@models/accounts/AccountQueries';
import {
  changeMemberRole,
  setMemberActive,
} from '@models/accounts/MemberOperations';
import { memberOf, type User, users } from '@models/accounts/User';
import { Refusal } from '@models/common/Refusal';
import { customers } from '@models/machines/Customer';
import { revokeApiKeysOf } from '@server/api/apiKeys';
import { addEffect } from '@server/effects/effect';
import { addReference } from '@server/machines/references';
import type { Context } from '@server/pipeline/context';
import { handle, type Read } from '@server/pipeline/handler';
import { saveUser } from './saveUser';

type Membership = Pick<User, 'role' | 'customerId' | 'active'>;

/** Refuses unless an active admin other than `user` exists, and makes the commit depend on that admin. */
export async function requireAnotherAdmin(
  { work }: Context,
  { id, orgId }: User,
): Promise<void> {
  const admins = await work.query({
    ...usersByName({ orgId, role: 'admin', active: true }),
    pageSize: 2,
  });
  const other = admins.find(
    admin => admin.id !== id && memberOf(admin)?.role === 'admin',
  );
  if (!other) {
    throw new Refusal('lastAdmin');
  }
  work.guard(users, other);
}

/**
 * Saves `change` to a user that `context.work` has read, and returns the result. It keeps the last
 * admin, and queues the release of whatever the user may no longer hold.
 */
export async function changeMembership(
  context: Context,
  user: User,
  change: Partial<Membership>,
): Promise<User> {
  const { work, caller } = context;
  const changed = { ...user, ...change };
  if (isEqual(changed, user)) {
    return user;
  }
  const oldRole = memberOf(user)?.role;
  const newRole = memberOf(changed)?.role;
  if (oldRole === 'admin' && newRole !== 'admin') {
    await requireAnotherAdmin(context, user);
    await revokeApiKeysOf(context, user.id);
  }
  await saveUser(work, changed);
  // An admin who has been removed since this attempt began must not remove anyone else.
  const callingUser = work.current(users, caller.id);
  if (callingUser) {
    work.guard(users, callingUser);
  }
  if (oldRole && oldRole !== 'customer' && newRole !== 'admin') {
    addEffect(context, { kind: 'offboarding', userId: user.id });
  }
  return changed;
}

export async function loadMember(
  { work, caller }: Context,
  userId: string,
): Promise<User> {
  const user = await work.get(users, userId);
  if (user?.orgId !== caller.orgId) {
    throw new Refusal('notFound');
  }
  return user;
}

const getUserReads = ({ userId }: { userId: string }): Read[] => [
  [users, userId],
];

export const membershipHandlers = [
  handle(changeMemberRole, {
    reads: getUserReads,
    async apply(context, { userId, role, customerId }) {
      const [user] = await Promise.all([
        loadMember(context, userId),
        customerId && addReference(context, customers, customerId),
      ]);
      await changeMembership(context, user, { role, customerId });
      return null;
    },
  }),

  handle(setMemberActive, {
    reads: getUserReads,
    async apply(context, { userId, active }) {
      await changeMembership(context, await loadMember(context, userId), {
        active,
      });
      return null;
    },
  }),
];
