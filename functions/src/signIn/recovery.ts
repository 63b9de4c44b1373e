import { type Member, memberOf, type User, users } from '@models/accounts/User';
import { Refusal } from '@models/common/Refusal';
import { HOUR } from '@models/common/Time';
import {
  createRecoveryCode,
  recoverAccount,
  RECOVERY_CODE_HOURS,
} from '@models/signIn/RecoveryOperations';
import { smsNumbers } from '@models/sms/SmsNumber';
import { generateInviteCode } from '@server/accounts/invites';
import { loadMember } from '@server/accounts/membership';
import { alertAdmins } from '@server/alerts/raiseAlert';
import { addEffect } from '@server/effects/effect';
import type { Attempt, Context } from '@server/pipeline/context';
import { handle, handleForNewcomer } from '@server/pipeline/handler';
import type { Server } from '@server/server';
import { sign } from '@server/signature';
import { signInFlows } from './flows';
import { identities, identitiesOfUser } from './identities';
import { composeRecoveryMail } from './recoveryMail';
import { issueToken, withSessionsRevoked } from './sessions';
import { eraseSignInData, flowsOfUser } from './userData';

const getFlowId = (server: Server, code: string): string =>
  sign(server, ['recovery', code]);

const creationHandler = handle(createRecoveryCode, {
  async apply(context, { userId }) {
    const { server, work, caller, now } = context;
    const user = await loadMember(context, userId);
    // An admin's own code would change their methods without a recent sign-in.
    if (!user.active || userId === caller.id) {
      throw new Refusal('forbidden');
    }
    for (const { id } of await work.query(flowsOfUser({ userId }))) {
      work.remove(signInFlows, id);
    }
    const code = generateInviteCode();
    const validUntil = now + RECOVERY_CODE_HOURS * HOUR;
    work.put(signInFlows, {
      id: getFlowId(server, code),
      purpose: 'recovery',
      userId,
      createdBy: caller.id,
      proof: null,
      label: null,
      validUntil,
      expireAt: new Date(validUntil),
    });
    return { code };
  },
});

/** Consumes `code`. It is refused once its user is deactivated, or its creator is no longer their admin. */
async function takeRecoveryCode(
  attempt: Attempt,
  code: string,
): Promise<{ account: User; admin: User }> {
  const { server, work, now } = attempt;
  const flow = await work.get(signInFlows, getFlowId(server, code));
  const [account, admin] = await Promise.all(
    [flow?.userId, flow?.createdBy].map(id =>
      id ? work.get(users, id) : null,
    ),
  );
  if (
    !flow ||
    flow.validUntil <= now ||
    !account?.active ||
    admin?.orgId !== account.orgId ||
    memberOf(admin)?.role !== 'admin'
  ) {
    throw new Refusal('wrongRecoveryCode');
  }
  work.remove(signInFlows, flow.id);
  return { account, admin };
}

async function replaceMethods(
  attempt: Attempt,
  account: User,
  newcomer: User,
): Promise<User> {
  const { work } = attempt;
  await eraseSignInData(attempt, account);
  for (const identity of await work.query(
    identitiesOfUser({ userId: newcomer.id }),
  )) {
    work.put(identities, { ...identity, userId: account.id });
  }
  work.remove(users, newcomer.id);
  // The number for alerts may be that of the lost phone.
  work.remove(smsNumbers, account.id);
  const { email, phone = null, phoneDialable } = newcomer;
  return { ...account, email, phone, phoneDialable };
}

/** An admin could redeem the code themselves, so the previous address and the other admins are always told. */
async function announceRecovery(
  attempt: Attempt,
  account: User,
  admin: User,
): Promise<void> {
  const context: Context = {
    ...attempt,
    caller: memberOf(admin) as Member,
    actorType: 'user',
    channel: 'app',
  };
  await alertAdmins(context, 'privacy.accountRecovered', account.id);
  if (account.email) {
    const mail = composeRecoveryMail(account.email, account.language);
    addEffect(context, { kind: 'mail', mail });
  }
}

const redemptionHandler = handleForNewcomer(recoverAccount, {
  async apply({ user: newcomer, ...attempt }, { code }) {
    const { server, work, now } = attempt;
    const { account, admin } = await takeRecoveryCode(attempt, code);
    const recovered = await replaceMethods(attempt, account, newcomer);
    work.put(users, {
      ...withSessionsRevoked(recovered, { now }),
      recovery: { at: now, adminId: admin.id },
    });
    await announceRecovery(attempt, account, admin);
    return issueToken(server, account.id);
  },
});

export const recoveryHandlers = [creationHandler, redemptionHandler];
