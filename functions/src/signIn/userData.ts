import { compact, sortBy } from 'es-toolkit';
import type { User } from '@models/accounts/User';
import type { Collection, Stored } from '@models/common/Collection';
import { defineQuery, type Query } from '@models/common/Query';
import { METHOD_KINDS, type SignInMethod } from '@models/signIn/SignInMethod';
import type { Attempt } from '@server/pipeline/context';
import type { Server } from '@server/server';
import { findCodeChannel } from './codeChannels';
import { signInChallenges } from './codes';
import { signInFlows } from './flows';
import {
  getIdentityKind,
  identities,
  identitiesOfUser,
  type Identity,
} from './identities';
import { findRelyingParty } from './relyingParty';

export const challengesOfAddress = defineQuery(signInChallenges, {
  where: ['email', 'phone'],
  pageSize: 100,
});

export const flowsOfUser = defineQuery(signInFlows, {
  where: ['userId', 'label'],
  pageSize: 100,
});

function isIdentityUsable(server: Server, identity: Identity): boolean {
  const kind = getIdentityKind(identity);
  switch (kind) {
    case 'provider':
      return identity.authority === server.settings.OIDC_ISSUER;
    case 'passkey':
      return identity.authority === findRelyingParty(server.settings)?.id;
    default:
      return findCodeChannel(server, kind) !== null;
  }
}

/** Holds no key material, so it may be shown to the user or exported. */
export async function loadSignInMethods(
  { server, work }: Attempt,
  user: User,
): Promise<SignInMethod[]> {
  const owned = await work.query(identitiesOfUser({ userId: user.id }));
  const methods = owned.map(identity => {
    const kind = getIdentityKind(identity);
    return {
      id: identity.id,
      kind,
      label: kind === 'email' ? user.email : identity.label ?? null,
      platform: identity.passkey?.platform ?? null,
      createdAt: identity.createdAt ?? user.createdAt,
      lastUsedAt: identity.lastUsedAt ?? null,
      isUsable: isIdentityUsable(server, identity),
    };
  });
  return sortBy(methods, [
    ({ kind }) => METHOD_KINDS.indexOf(kind),
    'createdAt',
  ]);
}

/** Deletes the identities, pending codes and flows of `user`. Pass the user before their fields are cleared. */
export async function eraseSignInData(
  { work }: Attempt,
  user: User,
): Promise<void> {
  const { id: userId, email, phone } = user;
  async function removeMatches<T extends Stored>(
    collection: Collection<T>,
    query: Query<T>,
  ): Promise<T[]> {
    const records = await work.query(query);
    records.forEach(({ id }) => work.remove(collection, id));
    return records;
  }

  const owned = await removeMatches(identities, identitiesOfUser({ userId }));
  const labels = compact([email, ...owned.map(({ label }) => label)]);
  await Promise.all([
    email && removeMatches(signInChallenges, challengesOfAddress({ email })),
    phone && removeMatches(signInChallenges, challengesOfAddress({ phone })),
    removeMatches(signInFlows, flowsOfUser({ userId })),
    labels.length > 0 &&
      removeMatches(signInFlows, flowsOfUser({ label: labels })),
  ]);
}
