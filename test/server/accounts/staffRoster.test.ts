import { beforeEach, expect, test, vi } from 'vitest';
import {
  changeMemberRole,
  setMemberActive,
} from '@models/accounts/MemberOperations';
import { profiles } from '@models/accounts/User';
import { staffRosters } from '@server/accounts/staffRoster';
import { bringIn } from '../../../dev/sample/actors';
import { alertsOf, raise } from '../../support/tickets';
import { openWorkshop, person } from '../../support/workshop';

let workshop;

beforeEach(async () => {
  workshop = await openWorkshop();
  return () => vi.restoreAllMocks();
});

const addAgent = () =>
  bringIn(workshop.server, workshop.admin, person('New Colleague'), 'agent');

const deleteRoster = () =>
  workshop.server.db.doc(`${staffRosters.name}/${workshop.orgId}`).delete();

async function isAlertedToNewTicket(user) {
  const ticketId = await raise(workshop.operator, workshop.machineId);
  return (await alertsOf(user)).some(({ refId }) => refId === ticketId);
}

test('a new ticket alerts the staff without querying their profiles', async () => {
  const collection = vi.spyOn(workshop.server.db, 'collection');

  expect(await isAlertedToNewTicket(workshop.agent)).toBe(true);
  expect(collection).not.toHaveBeenCalledWith(profiles.name);
});

test('a deactivated agent is not alerted', async () => {
  const { admin, agent } = workshop;
  await admin.run(setMemberActive, { userId: agent.id, active: false });

  expect(await isAlertedToNewTicket(agent)).toBe(false);
});

test("an agent who became another customer's user is not alerted", async () => {
  const { admin, agent, other } = workshop;
  await admin.run(changeMemberRole, {
    userId: agent.id,
    role: 'customer',
    customerId: other.customerId,
  });

  expect(await isAlertedToNewTicket(agent)).toBe(false);
});

test('an organisation stored without a roster alerts its staff', async () => {
  await deleteRoster();

  expect(await isAlertedToNewTicket(workshop.agent)).toBe(true);
});

test('agents who join at once, before there is a roster, are all alerted', async () => {
  await deleteRoster();
  const newAgents = await Promise.all([addAgent(), addAgent()]);

  for (const agent of [workshop.agent, ...newAgents]) {
    expect(await isAlertedToNewTicket(agent)).toBe(true);
  }
});
