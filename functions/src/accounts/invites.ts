import { randomInt } from 'node:crypto';
import {
  acceptInvite,
  createInvite,
  revokeInvite,
} from '@models/accounts/AccountOperations';
import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_DAYS,
  invites,
} from '@models/accounts/Invite';
import { Refusal } from '@models/common/Refusal';
import { DAY } from '@models/common/Time';
import { customers } from '@models/machines/Customer';
import { loadVisible } from '@server/pipeline/context';
import { handle, handleForNewcomer } from '@server/pipeline/handler';
import { saveUser } from './saveUser';

/** 59 bits: too many to guess at any rate a server could answer. */
const newCode = (): string =>
  Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');

export const inviteHandlers = [
  handle(createInvite, {
    async apply(context, { role, customerId }) {
      const { work, caller, now } = context;
      const customer =
        role === 'customer' && customerId
          ? await loadVisible(context, customers, customerId)
          : null;
      const code = newCode();
      const expiresAt = now + INVITE_DAYS * DAY;
      work.put(invites, {
        id: code,
        orgId: caller.orgId,
        role,
        customerId: customer?.id ?? null,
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
      if (!invite || invite.expiresAt <= now) {
        throw new Refusal('wrongInviteCode');
      }
      const { orgId, role, customerId } = invite;
      work.remove(invites, code);
      saveUser(work, { ...user, displayName, orgId, role, customerId });
      return { orgId };
    },
  }),
];
