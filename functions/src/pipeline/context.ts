import { maySee, type Scoped } from '@models/accounts/Access';
import {
  type Module,
  type Organization,
  organizations,
} from '@models/accounts/Organization';
import type { Member } from '@models/accounts/User';
import type { Collection, Stored } from '@models/common/Collection';
import { Refusal } from '@models/common/Refusal';
import type { Actor, HistoryEvent } from '@models/history/HistoryEvent';
import type { Server } from '@server/server';
import type { UnitOfWork } from './unitOfWork';

/** One attempt at an operation. A conflict starts a new one, so handlers keep no outside state. */
export interface Attempt {
  server: Server;
  work: UnitOfWork;
  now: number;
}

export interface Context extends Attempt {
  caller: Member;
  actorType: Actor['type'];
  channel: HistoryEvent['channel'];
  /** When a user's session signed in, from its ID token. */
  authenticatedAt?: number;
}

/** A record that the caller may not see is refused exactly like one that does not exist. */
export async function loadVisible<T extends Stored & Scoped>(
  { work, caller }: Context,
  collection: Collection<T>,
  id: string,
): Promise<T> {
  const record = await work.get(collection, id);
  if (!record || !maySee(caller, record)) {
    throw new Refusal('notFound');
  }
  return record;
}

/** For records that every member may refer to, such as models. */
export async function loadInOrganization<T extends Stored & { orgId: string }>(
  { work, caller }: Context,
  collection: Collection<T>,
  id: string,
): Promise<T> {
  const record = await work.get(collection, id);
  if (record?.orgId !== caller.orgId) {
    throw new Refusal('notFound');
  }
  return record;
}

/** Refuses if the record has changed since the caller saw `revision`. */
export async function loadAtRevision<
  T extends Stored & { orgId: string; revision: string },
>(
  context: Context,
  collection: Collection<T>,
  id: string,
  revision: string,
): Promise<T> {
  const record = await loadInOrganization(context, collection, id);
  if (record.revision !== revision) {
    throw new Refusal('editedMeanwhile');
  }
  return record;
}

export async function loadOrganization({
  work,
  caller,
}: Context): Promise<Organization> {
  const organization = await work.get(organizations, caller.orgId);
  if (!organization) {
    throw new Refusal('notFound');
  }
  return organization;
}

export async function requireAnyModule(
  context: Context,
  modules: readonly Module[],
): Promise<void> {
  const { enabledModules } = await loadOrganization(context);
  if (!modules.some(module => enabledModules.includes(module))) {
    throw new Refusal('moduleOff');
  }
}
