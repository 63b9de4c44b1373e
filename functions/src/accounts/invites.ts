import { randomInt } from 'node:crypto';
import {
  acceptInvite,
  createInvite,
  revokeInvite,
} from '@models/accounts/AccountOperations';
import {
  invitesByExpiry,
  invitesMatching,
} from '@models/accounts/AccountQueries';
import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_DAYS,
  type Invite,
  invites,
  isOpen,
} from '@models/accounts/Invite';
import { memberOf, users } from '@models/accounts/User';
import { Refusal } from '@models/common/Refusal';
import { DAY } from '@models/common/Time';
import { customers } from '@models/machines/Customer';
import { addReference } from '@server/machines/references';
import { atomically } from '@server/pipeline/atomically';
import { type Context, loadVisible } from '@server/pipeline/context';
import { handle, handleForNewcomer } from '@server/pipeline/handler';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import { forEachDue } from '@server/sweep/forEachDue';
import { saveUser } from './saveUser';

/** 59 bits: too many to guess at any rate a server could answer. */
export const generateInviteCode = (): string =>
  Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');

/** Otherwise an admin who was removed could come back with a code they had put aside. */
async function isFromAdmin(
  work: UnitOfWork,
  { createdBy, orgId }: Invite,
): Promise<boolean> {
  const author = await work.get(users, createdBy);
  return author?.orgId === orgId && memberOf(author)?.role === 'admin';
}

export async function addInvite(
  context: Context,
  terms: Pick<Invite, 'role' | 'customerId' | 'email'>,
): Promise<Invite> {
  const { work, caller, now } = context;
  if (terms.customerId) {
    await addReference(context, customers, terms.customerId);
  }
  const invite: Invite = {
    ...terms,
    id: generateInviteCode(),
    orgId: caller.orgId,
    createdBy: caller.id,
    expiresAt: now + INVITE_DAYS * DAY,
  };
  work.put(invites, invite);
  return invite;
}

/** Deletes one page of the invitations that `createdBy` made, and returns how many. */
export async function revokeInvitesOf(
  { work, caller: { orgId } }: Context,
  createdBy: string,
): Promise<number> {
  const created = await work.query(invitesMatching({ orgId, createdBy }));
  created.forEach(({ id }) => work.remove(invites, id));
  return created.length;
}

export const removeExpiredInvites = (server: Server): Promise<void> =>
  forEachDue(server, invitesByExpiry, ({ id }) =>
    atomically(server.db, async work => work.remove(invites, id)),
  );

export const inviteHandlers = [
  handle(createInvite, {
    async apply(context, terms) {
      const { id: code, expiresAt } = await addInvite(context, terms);
      return { code, expiresAt };
    },
  }),

  handle(revokeInvite, {
    reads: ({ code }) => [[invites, code]],
    async apply(context, { code }) {
      await loadVisible(context, invites, code);
      context.work.remove(invites, code);
      return null;
    },
  }),

  handleForNewcomer(acceptInvite, {
    reads: ({ code }) => [[invites, code]],
    async apply({ work, user, now }, { code, displayName }) {
      const invite = await work.get(invites, code);
      if (
        !invite ||
        !isOpen(invite, now) ||
        !(await isFromAdmin(work, invite))
      ) {
        throw new Refusal('wrongInviteCode');
      }
      const { orgId, role, customerId } = invite;
      work.remove(invites, code);
      await saveUser(work, { ...user, displayName, orgId, role, customerId });
      return { orgId };
    },
  }),
];
