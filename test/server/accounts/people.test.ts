import { doc, getDoc } from 'firebase/firestore';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { usersByName } from '@models/accounts/AccountQueries';
import {
  changeMemberRole,
  setMemberActive,
} from '@models/accounts/MemberOperations';
import { profiles, users } from '@models/accounts/User';
import { type Actor, bringIn } from '../../../dev/sample/actors';
import { connectDevice } from '../../support/headlessApp';
import { isAllowed } from '../../support/isAllowed';
import { runBeforeNextCommit } from '../../support/races';
import { alertsOf, raise } from '../../support/tickets';
import {
  openWorkshop,
  person,
  refusalOf,
  stored,
  storedAll,
  type Workshop,
} from '../../support/workshop';

let workshop: Workshop;
beforeEach(async () => {
  workshop = await openWorkshop();
});

const deactivate = (admin: Actor, { id: userId }: Actor) =>
  admin.run(setMemberActive, { userId, active: false });

const demote = (admin: Actor, { id: userId }: Actor) =>
  admin.run(changeMemberRole, { userId, role: 'agent', customerId: null });

const REMOVALS = Object.entries({ deactivate, demote });

const addAdmin = () =>
  bringIn(workshop.server, workshop.admin, person('Deputy'), 'admin');

const listAdmins = () =>
  storedAll(
    usersByName({ orgId: workshop.orgId, role: 'admin', active: true }),
  );

/** Returns a function that tells whether firestore.rules lets `user` read a document. */
async function connectReader(user: Actor) {
  const { clients, disconnect } = await connectDevice(user);
  onTestFinished(disconnect);
  return (path: string) => isAllowed(getDoc(doc(clients.db, path)));
}

test('a role change reaches the user and the profile, and drops the customer', async () => {
  const { admin, operator, customerId } = workshop;
  await admin.run(changeMemberRole, {
    userId: operator.id,
    role: 'agent',
    customerId,
  });

  const expected = { role: 'agent', customerId: null };
  expect(await stored(users, operator.id)).toMatchObject(expected);
  expect(await stored(profiles, operator.id)).toMatchObject(expected);
});

test('a deactivated user loses reads and commands at once', async () => {
  const { admin, agent, machineId } = workshop;
  const canRead = await connectReader(agent);
  expect(await canRead(`machines/${machineId}`)).toBe(true);
  await deactivate(admin, agent);

  expect(await canRead(`machines/${machineId}`)).toBe(false);
  expect(await refusalOf(raise(agent, machineId))).toBe('deactivated');
});

test('a reactivated user works again', async () => {
  const { admin, agent, machineId } = workshop;
  await deactivate(admin, agent);
  await admin.run(setMemberActive, { userId: agent.id, active: true });

  expect(await refusalOf(raise(agent, machineId))).toBeNull();
});

test('an agent who becomes a customer loses their alerts about other customers', async () => {
  const { admin, agent, customerId, other } = workshop;
  await raise(other.operator, other.machineId);
  const [alert] = await alertsOf(agent);
  const canRead = await connectReader(agent);
  expect(await canRead(`alerts/${alert.id}`)).toBe(true);
  await admin.run(changeMemberRole, {
    userId: agent.id,
    role: 'customer',
    customerId,
  });

  expect(await canRead(`alerts/${alert.id}`)).toBe(false);
});

test.each(REMOVALS)(
  'the last admin cannot %s themselves',
  async (_, remove) => {
    expect(await refusalOf(remove(workshop.admin, workshop.admin))).toBe(
      'lastAdmin',
    );
  },
);

test.each(REMOVALS)(
  'two admins who %s each other at once leave one',
  async (_, remove) => {
    const [first, second] = [workshop.admin, await addAdmin()];
    await Promise.allSettled([remove(first, second), remove(second, first)]);

    expect(await listAdmins()).toHaveLength(1);
  },
);

test('a removal is refused if the other admin leaves between its reads and its commit', async () => {
  const [first, second] = [workshop.admin, await addAdmin()];
  runBeforeNextCommit(() => demote(second, second));

  expect(await refusalOf(deactivate(first, first))).toBe('lastAdmin');
});

test('an admin who is removed between their reads and their commit removes nobody', async () => {
  const [first, second] = [await addAdmin(), await addAdmin()];
  runBeforeNextCommit(() => demote(second, first));

  expect(await refusalOf(deactivate(first, workshop.agent))).toBe('forbidden');
});

test.each(REMOVALS)(
  "an admin cannot %s another organisation's user",
  async (_, remove) => {
    const { agent } = await openWorkshop();
    expect(await refusalOf(remove(workshop.admin, agent))).toBe('notFound');
  },
);

test("a user cannot be given another organisation's customer", async () => {
  const { customerId } = await openWorkshop();
  const change = workshop.admin.run(changeMemberRole, {
    userId: workshop.agent.id,
    role: 'customer',
    customerId,
  });

  expect(await refusalOf(change)).toBe('notFound');
});
