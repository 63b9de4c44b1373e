import { randomInt } from 'node:crypto';
import {
  acceptInvite,
  createInvite,
  revokeInvite,
} from '@models/accounts/AccountOperations';
import { invitesByExpiry } from '@models/accounts/AccountQueries';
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
import { atomically } from '@server/pipeline/atomically';
import { loadVisible } from '@server/pipeline/context';
import { handle, handleForNewcomer } from '@server/pipeline/handler';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import { forEachDue } from '@server/sweep/forEachDue';
import { saveUser } from './saveUser';

/** 59 bits: too many to guess at any rate a server could answer. */
const newCode = (): string =>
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

export const removeExpiredInvites = (server: Server): Promise<void> =>
  forEachDue(server, invitesByExpiry, ({ id }) =>
    atomically(server.db, async work => work.remove(invites, id)),
  );

export const inviteHandlers = [
  handle(createInvite, {
    async apply(context, { role, customerId }) {
      const { work, caller, now } = context;
      if (customerId) {
        await loadVisible(context, customers, customerId);
      }
      const code = newCode();
      const expiresAt = now + INVITE_DAYS * DAY;
      work.put(invites, {
        id: code,
        orgId: caller.orgId,
        role,
        customerId,
        createdBy: caller.id,
        expiresAt,
      });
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
      saveUser(work, { ...user, displayName, orgId, role, customerId });
      return { orgId };
    },
  }),
];
