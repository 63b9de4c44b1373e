import { beforeAll, expect, test } from 'vitest';
import {
  acceptInvite,
  createInvite,
  createOrganization,
  revokeInvite,
} from '@models/accounts/AccountOperations';
import { formatInviteCode, invites } from '@models/accounts/Invite';
import { MODULES, organizations } from '@models/accounts/Organization';
import { profiles, users } from '@models/accounts/User';
import { DAY } from '@models/common/Time';
import { slaPolicies } from '@models/plans/Subscription';
import { DEFAULT_SLA_RULES } from '@models/sla/SlaPolicy';
import { openServer } from '@server/openServer';
import { runSweep } from '@server/sweep/runSweep';
import {
  type Actor,
  bringIn,
  foundOrganization,
  type Newcomer,
  signUp,
} from '../../../dev/sample/actors';
import { isolatedDatabase } from '../../support/isolatedDatabase';
import {
  openWorkshop,
  overwrite,
  person,
  refusalOf,
  stored,
  type Workshop,
} from '../../support/workshop';

const AGENT = { role: 'agent', customerId: null } as const;
const displayName = 'New Colleague';
let workshop: Workshop;
let rival: Actor;

beforeAll(async () => {
  workshop = await openWorkshop();
  rival = await foundOrganization(workshop.server, 'Rival', person('Rival'));
});

const newcomer = () => signUp(workshop.server, person(displayName));
const invite = () => workshop.admin.run(createInvite, AGENT);
const join = (user: Newcomer, { code }: { code: string }, at?: number) =>
  refusalOf(user.run(acceptInvite, { code, displayName }, { at }));
const found = (user: Newcomer) =>
  user.run(createOrganization, { name: ' Example Presses ', displayName });

test('whoever creates an organisation is its admin, with the default policy', async () => {
  const founder = await newcomer();
  const { orgId } = await found(founder);
  const organization = await stored(organizations, orgId);
  const admin = { orgId, role: 'admin', customerId: null, displayName };

  expect(organization).toMatchObject({
    name: 'Example Presses',
    enabledModules: MODULES,
    freeModules: MODULES,
  });
  expect(await stored(slaPolicies, organization!.slaPolicyId)).toMatchObject({
    orgId,
    rules: DEFAULT_SLA_RULES,
  });
  expect(await stored(users, founder.id)).toMatchObject(admin);
  expect(await stored(profiles, founder.id)).toEqual({
    ...admin,
    id: founder.id,
    active: true,
  });
});

test('creating and joining at once leave a user in one organisation', async () => {
  const [user, offer] = await Promise.all([newcomer(), invite()]);
  const outcomes = await Promise.all([
    join(user, offer),
    refusalOf(found(user)),
    refusalOf(found(user)),
  ]);

  expect(outcomes.filter(Boolean)).toEqual(['forbidden', 'forbidden']);
  expect((await stored(invites, offer.code)) === null).toBe(
    outcomes[0] === null,
  );
});

test('an invitation fixes role and customer, whatever the payload wishes for', async () => {
  const { admin, orgId, customerId, other } = workshop;
  const { code } = await admin.run(createInvite, {
    role: 'customer',
    customerId,
  });
  const user = await newcomer();
  const payload = {
    code: ` ${formatInviteCode(code).toLowerCase()} `,
    displayName,
    role: 'admin',
    orgId: rival.orgId,
    customerId: other.customerId,
  };
  await user.run(acceptInvite, payload);

  for (const collection of [users, profiles]) {
    expect(await stored<{ id: string }>(collection, user.id)).toMatchObject({
      orgId,
      role: 'customer',
      customerId,
    });
  }
});

test('naming an existing organisation does not make its creator admin there', async () => {
  const { orgId } = workshop;
  const user = await newcomer();
  const payload = { name: 'Mine now', displayName, id: orgId, orgId };
  await user.run(createOrganization, payload);

  expect((await stored(users, user.id))?.orgId).not.toBe(orgId);
  expect((await stored(organizations, orgId))?.name).toBe('Example Machines');
});

test.each(['operator', 'agent'] as const)(
  'an %s has no way to another role',
  async who => {
    const member = workshop[who];
    const promotion = { role: 'admin', customerId: null } as const;
    const offer = await workshop.admin.run(createInvite, promotion);

    expect(
      await Promise.all([
        join(member, offer),
        refusalOf(found(member)),
        refusalOf(member.run(createInvite, promotion)),
        refusalOf(member.run(revokeInvite, offer)),
      ]),
    ).toEqual(Array(4).fill('forbidden'));
    expect((await stored(users, member.id))?.role).toBe(member.role);
  },
);

test('outsiders can neither invite to an organisation nor revoke there', async () => {
  const { customerId } = workshop;
  const terms = { role: 'customer', customerId } as const;

  expect(await refusalOf((await newcomer()).run(createInvite, terms))).toBe(
    'forbidden',
  );
  expect(await refusalOf(rival.run(createInvite, terms))).toBe('notFound');
  expect(await refusalOf(rival.run(revokeInvite, await invite()))).toBe(
    'notFound',
  );
});

test('a customer needs a company, and staff get none', async () => {
  const { admin, customerId } = workshop;
  const { code } = await admin.run(createInvite, { ...AGENT, customerId });

  expect(await stored(invites, code)).toMatchObject(AGENT);
  expect(
    await refusalOf(
      admin.run(createInvite, { role: 'customer', customerId: null }),
    ),
  ).toBe('invalid');
});

test('an invitation works for seven days', async () => {
  const at = Date.now();
  const offer = await workshop.admin.run(createInvite, AGENT, { at });
  const user = await newcomer();

  expect(await join(user, offer, at + 7 * DAY)).toBe('wrongInviteCode');
  expect(await join(user, offer, at + 7 * DAY - 1)).toBeNull();
});

test('of eight people who race for one invitation, one joins', async () => {
  const offer = await invite();
  const racers = await Promise.all(Array.from({ length: 8 }, newcomer));
  const outcomes = await Promise.all(racers.map(user => join(user, offer)));
  const after = await Promise.all(racers.map(({ id }) => stored(users, id)));

  expect(outcomes.filter(Boolean)).toEqual(Array(7).fill('wrongInviteCode'));
  expect(after.filter(user => user?.orgId)).toHaveLength(1);
});

test('a revoked invitation admits nobody', async () => {
  const offer = await invite();
  await workshop.admin.run(revokeInvite, offer);

  expect(await join(await newcomer(), offer)).toBe('wrongInviteCode');
});

test.each([{ active: false }, { role: 'agent' } as const])(
  'an invitation ends when its admin becomes %j',
  async change => {
    const leaver = await bringIn(
      workshop.server,
      workshop.admin,
      person('Leaver'),
      'admin',
    );
    const offer = await leaver.run(createInvite, AGENT);
    await overwrite(users, leaver.id, change);

    expect(await join(await newcomer(), offer)).toBe('wrongInviteCode');
  },
);

test('the sweep removes expired invitations and no others', async () => {
  const server = openServer({ db: isolatedDatabase() });
  const admin = await foundOrganization(server, 'Alone', person('Admin'));
  await admin.run(createInvite, AGENT, { at: Date.now() - 8 * DAY });
  const { code } = await admin.run(createInvite, AGENT);
  await runSweep(server);

  const { docs } = await server.db.collection(invites.name).get();
  expect(docs.map(({ id }) => id)).toEqual([code]);
});
