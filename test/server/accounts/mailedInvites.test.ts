import { beforeEach, expect, test } from 'vitest';
import { acceptInvite, sendInvites } from '@models/accounts/AccountOperations';
import {
  INVITE_MAIL_LIMITS,
  invites,
  parseInviteLink,
} from '@models/accounts/Invite';
import { DAY } from '@models/common/Time';
import { pendingEffects } from '@server/effects/effect';
import { openServer } from '@server/openServer';
import { rateWindowOf } from '@server/pipeline/rateLimit';
import { foundOrganization, signUp } from '../../../dev/sample/actors';
import { isolatedDatabase } from '../../support/isolatedDatabase';
import { listRecords } from '../../support/serviceMailbox';
import {
  openWorkshop,
  person,
  refusalOf,
  type Workshop,
} from '../../support/workshop';

const NOW = Date.now();

let workshop: Workshop;
beforeEach(async () => {
  workshop = await openWorkshop(
    openServer({ db: isolatedDatabase(), now: () => NOW }),
  );
});

const invite = (addresses: string[], admin = workshop.admin) =>
  admin.run(sendInvites, {
    role: 'agent',
    customerId: null,
    addresses,
    language: 'fr',
  });

const listMails = async () =>
  (await listRecords(workshop, pendingEffects)).flatMap(({ task }) =>
    task.kind === 'mail' ? task.mail : [],
  );

test('each distinct address gets a mail of its own, in the chosen language', async () => {
  await invite(['a@example.test', 'A@example.test ', 'b@example.test']);

  const mails = await listMails();
  expect(mails.map(({ to }) => to).sort()).toEqual([
    'a@example.test',
    'b@example.test',
  ]);
  expect(mails[0].subject).toBe('Votre invitation à Serialwright');
  expect(parseInviteLink(mails[0].text)).not.toBe(
    parseInviteLink(mails[1].text),
  );
});

test("the mail's link holds a code that admits the reader", async () => {
  const newcomer = await signUp(workshop.server, person('Night Technician'));
  await invite([newcomer.email]);
  const [{ text }] = await listMails();

  expect(
    await newcomer.run(acceptInvite, {
      code: parseInviteLink(text)!,
      displayName: 'Night Technician',
    }),
  ).toEqual({
    orgId: workshop.orgId,
  });
});

test('a member gets no invitation', async () => {
  const { areMembers } = await invite([workshop.agent.email, 'a@example.test']);

  expect(areMembers).toEqual([true, false]);
  expect(await listMails()).toMatchObject([{ to: 'a@example.test' }]);
});

test('a second invitation to an address replaces the first', async () => {
  await invite(['a@example.test']);
  await invite(['a@example.test']);

  expect(await listRecords(workshop, invites)).toHaveLength(1);
});

test("a mailbox's daily limit counts all organisations and subaddresses", async () => {
  for (let count = 0; count < INVITE_MAIL_LIMITS.perAddress; count++) {
    await invite([`a+${count}@example.test`]);
  }
  const otherAdmin = await foundOrganization(
    workshop.server,
    'Other Machines',
    person('Other Lead'),
  );

  expect(await refusalOf(invite(['a@example.test'], otherAdmin))).toBe(
    'tooManyInvitesTo',
  );
});

test.each(['perOrganization', 'perHost'] as const)(
  'a command that would pass the limit %s sends nothing',
  async limitName => {
    const most = INVITE_MAIL_LIMITS[limitName];
    const key = `${
      limitName === 'perHost' ? 'host' : workshop.orgId
    }_inviteMail`;
    const [{ name }, id] = rateWindowOf({ key, most, perMs: DAY }, NOW);
    await workshop.server.db.doc(`${name}/${id}`).set({ id, count: most - 1 });

    expect(await refusalOf(invite(['a@example.test', 'b@example.test']))).toBe(
      'tooManyInvites',
    );
    expect(await listMails()).toEqual([]);
  },
);

test('a host without SMTP refuses mailed invitations', async () => {
  const admin = await foundOrganization(
    { ...workshop.server, mailer: null },
    'Other Machines',
    person('Other Lead'),
  );
  expect(await refusalOf(invite(['a@example.test'], admin))).toBe(
    'inviteMailUnavailable',
  );
});
