import { createHash, randomUUID } from 'node:crypto';
import { type User, users } from '@models/accounts/User';
import { defineCollection } from '@models/common/Collection';
import type { Language } from '@models/common/Language';
import { defineQuery } from '@models/common/Query';
import { Refusal } from '@models/common/Refusal';
import {
  type AppPlatform,
  describeRecipient,
  isAddressKind,
  MAX_METHODS_PER_USER,
  type MethodKind,
  type Recipient,
} from '@models/signIn/SignInMethod';
import type { Attempt } from '@server/pipeline/context';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';

interface Passkey {
  credentialId: string;
  /** A COSE key in base64url. */
  publicKey: string;
  counter: number;
  platform: AppPlatform;
}

/** An address, provider account or passkey that the caller has just proved to control. */
export interface Proof {
  id: string;
  kind: MethodKind;
  label: string | null;
  /** The OpenID issuer or WebAuthn relying party id under which it is valid. */
  authority?: string;
  passkey?: Passkey;
}

/** Version 0.1.0 stored only `id` and `userId`, and only for e-mail addresses. */
export interface Identity extends Partial<Proof> {
  id: string;
  userId: string;
  createdAt?: number;
  lastUsedAt?: number | null;
}

/**
 * Ties a sign-in method to its user. Firebase Auth's own e-mail field is not used,
 * as a client could register someone else's address there first.
 */
export const identities = defineCollection<Identity>('identities', {
  unindexed: ['passkey'],
});

export const identitiesOfUser = defineQuery(identities, {
  where: ['userId'],
  pageSize: 100,
});

export const getIdentityId = (kind: MethodKind, subject: string): string =>
  createHash('sha256').update(`${kind}:${subject}`).digest('hex');

export const getIdentityKind = ({ kind }: Pick<Identity, 'kind'>): MethodKind =>
  kind ?? 'email';

export function createAddressProof(recipient: Recipient): Proof {
  const { kind, address } = describeRecipient(recipient);
  return { id: getIdentityId(kind, address), kind, label: address };
}

/** Keeps `User.email` and `User.phone` equal to the user's identities of those kinds. */
function withAddress(
  user: User,
  kind: MethodKind,
  address: string | null,
): User {
  const updated = isAddressKind(kind) ? { ...user, [kind]: address } : user;
  return { ...updated, phoneDialable: Boolean(updated.phone) };
}

/** Returns the id of the proof's user, or null if it has none, and records the use. */
export async function findUserId(
  { work, now }: Attempt,
  proof: Proof,
): Promise<string | null> {
  const identity = await work.get(identities, proof.id);
  if (identity) {
    work.put(identities, { ...identity, ...proof, lastUsedAt: now });
  }
  return identity?.userId ?? null;
}

/** Returns the id of the proof's user, who is created on their first sign-in. */
export async function findOrCreateUser(
  attempt: Attempt,
  proof: Proof,
  language: Language,
): Promise<string> {
  const { work, now } = attempt;
  const existingUserId = await findUserId(attempt, proof);
  if (existingUserId) {
    return existingUserId;
  }
  const user: User = {
    id: randomUUID(),
    email: null,
    phone: null,
    language,
    displayName: '',
    orgId: null,
    role: null,
    customerId: null,
    active: true,
    phoneDialable: false,
    deletionRequestedAt: null,
    createdAt: now,
  };
  work.put(users, withAddress(user, proof.kind, proof.label));
  work.put(identities, {
    ...proof,
    userId: user.id,
    createdAt: now,
    lastUsedAt: now,
  });
  return user.id;
}

export function unlinkIdentity(
  work: UnitOfWork,
  user: User,
  identity: Pick<Identity, 'id' | 'kind'>,
): void {
  work.remove(identities, identity.id);
  work.put(users, withAddress(user, getIdentityKind(identity), null));
}

/**
 * Trying a method before linking it creates a user in no organisation. That user holds no data, so
 * the identity may be taken from them. A member's identity is never moved.
 */
export async function releaseIdentity(
  work: UnitOfWork,
  identity: Identity,
): Promise<void> {
  const owner = await work.get(users, identity.userId);
  if (owner?.orgId !== null || !owner.active || identity.passkey) {
    throw new Refusal('signInOfOtherAccount');
  }
  const owned = await work.query(identitiesOfUser({ userId: owner.id }));
  unlinkIdentity(work, owner, identity);
  if (owned.length === 1) {
    work.remove(users, owner.id);
  }
}

/** The caller must have proved control of both `proof` and the account of `userId`. Returns whether it replaced an address. */
export async function linkIdentity(
  { work, now }: Attempt,
  userId: string,
  proof: Proof,
): Promise<boolean> {
  // The user is read before the query and written below, which serialises changes of address.
  const [user, existing] = await Promise.all([
    work.get(users, userId),
    work.get(identities, proof.id),
  ]);
  if (!user?.active) {
    throw new Refusal('deactivated');
  }
  if (existing?.userId === userId) {
    return false;
  }
  if (existing) {
    await releaseIdentity(work, existing);
  }
  const owned = await work.query(identitiesOfUser({ userId }));
  const replaced =
    isAddressKind(proof.kind) &&
    owned.find(identity => getIdentityKind(identity) === proof.kind);
  if (replaced) {
    work.remove(identities, replaced.id);
  } else if (owned.length >= MAX_METHODS_PER_USER) {
    throw new Refusal('tooManySignInMethods', { limit: MAX_METHODS_PER_USER });
  }
  work.put(identities, { ...proof, userId, createdAt: now, lastUsedAt: null });
  work.put(users, withAddress(user, proof.kind, proof.label));
  return Boolean(replaced);
}
