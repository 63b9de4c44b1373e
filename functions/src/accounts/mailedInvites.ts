import { sendInvites } from '@models/accounts/AccountOperations';
import { invitesMatching, usersByEmail } from '@models/accounts/AccountQueries';
import { INVITE_MAIL_LIMITS, invites } from '@models/accounts/Invite';
import { Refusal } from '@models/common/Refusal';
import { DAY } from '@models/common/Time';
import { addEffect } from '@server/effects/effect';
import { type Context, loadOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { tryToSpend } from '@server/pipeline/rateLimit';
import { sign } from '@server/signature';
import { composeInviteMail } from './inviteMail';
import { addInvite } from './invites';

/** Mail servers deliver `name+tag@host` to `name@host`. */
const removeSubaddress = (address: string): string =>
  address.replace(/\+.*@/, '@');

async function spendMailQuota(
  context: Context,
  address: string,
): Promise<void> {
  const { perAddress, perOrganization, perHost } = INVITE_MAIL_LIMITS;
  const spendDaily = (key: string, most: number): Promise<boolean> =>
    tryToSpend(context, { key, most, perMs: DAY, exact: true });
  const [isAddressAllowed, ...areSendersAllowed] = await Promise.all([
    spendDaily(
      sign(context.server, ['invite', removeSubaddress(address)]),
      perAddress,
    ),
    spendDaily(`${context.caller.orgId}_inviteMail`, perOrganization),
    spendDaily('host_inviteMail', perHost),
  ]);
  if (areSendersAllowed.includes(false)) {
    throw new Refusal('tooManyInvites');
  }
  if (!isAddressAllowed) {
    throw new Refusal('tooManyInvitesTo', { address });
  }
}

async function isMember(
  { work, caller }: Context,
  address: string,
): Promise<boolean> {
  const query = usersByEmail(
    { orgId: caller.orgId },
    { from: address, to: address },
  );
  return (await work.query(query)).length > 0;
}

export const sendInvitesHandler = handle(sendInvites, {
  async apply(context, { addresses, language, ...terms }) {
    const { server, work, caller } = context;
    if (!server.mailer) {
      throw new Refusal('inviteMailUnavailable');
    }
    const [organization, replaced, areMembers] = await Promise.all([
      loadOrganization(context),
      work.query(invitesMatching({ orgId: caller.orgId, email: addresses })),
      Promise.all(addresses.map(address => isMember(context, address))),
    ]);
    replaced.forEach(({ id }) => work.remove(invites, id));
    for (const email of addresses.filter((_, index) => !areMembers[index])) {
      await spendMailQuota(context, email);
      const { id: code } = await addInvite(context, { ...terms, email });
      const mail = composeInviteMail(email, code, {
        language,
        organizationName: organization.name,
        appUrl: server.settings.APP_URL,
      });
      addEffect(context, { kind: 'mail', mail });
    }
    return { areMembers };
  },
});
