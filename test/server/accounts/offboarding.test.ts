import { beforeEach, expect, test } from 'vitest';
import { createInvite } from '@models/accounts/AccountOperations';
import { invites } from '@models/accounts/Invite';
import {
  changeMemberRole,
  setMemberActive,
} from '@models/accounts/MemberOperations';
import type { Role } from '@models/accounts/User';
import { alerts } from '@models/alerts/Alert';
import { DAY, HOUR } from '@models/common/Time';
import { onCallShifts } from '@models/onCall/OnCallShift';
import { assignTicket } from '@models/tickets/TicketOperations';
import { effects } from '@server/effects';
import { openServer } from '@server/openServer';
import { isolatedDatabase } from '../../support/isolatedDatabase';
import { addOwnShift } from '../../support/onCall';
import { runBeforeNextCommit } from '../../support/races';
import {
  listRecords,
  listTicketEvents,
  listTickets,
} from '../../support/serviceMailbox';
import { raise, reply, resolve } from '../../support/tickets';
import { openWorkshop, refusalOf, type Workshop } from '../../support/workshop';

let workshop: Workshop;
beforeEach(async () => {
  workshop = await openWorkshop(openServer({ db: isolatedDatabase() }));
});

const runEffects = () => effects.sweeps![0](workshop.server);

const setAgentActive = (active: boolean) =>
  workshop.admin.run(setMemberActive, { userId: workshop.agent.id, active });

const setAgentRole = (role: Role) =>
  workshop.admin.run(changeMemberRole, {
    userId: workshop.agent.id,
    role,
    customerId: workshop.customerId,
  });

async function openAssignedTicket() {
  const { operator, agent, machineId } = workshop;
  const ticketId = await raise(operator, machineId);
  await agent.run(assignTicket, { ticketId, assigneeId: agent.id });
  return ticketId;
}

test.each([
  ['is deactivated', () => setAgentActive(false)],
  ['becomes a customer', () => setAgentRole('customer')],
])(
  'the open tickets of an agent who %s are unassigned, with an event',
  async (_, removeAgent) => {
    const ticketId = await openAssignedTicket();
    await removeAgent();
    await runEffects();

    expect(await listTickets(workshop)).toMatchObject([{ assigneeId: null }]);
    expect((await listTicketEvents(workshop, ticketId)).at(-1)).toMatchObject({
      kind: 'ticket.assigned',
      actor: { type: 'system', id: 'offboarding' },
    });
  },
);

test('an agent who is reactivated before the effect runs keeps their tickets', async () => {
  await openAssignedTicket();
  await setAgentActive(false);
  await setAgentActive(true);
  await runEffects();

  expect(await listTickets(workshop)).toMatchObject([
    { assigneeId: workshop.agent.id },
  ]);
});

test('a resolved ticket keeps its deactivated assignee until it reopens', async () => {
  const { admin, agent, operator } = workshop;
  const ticketId = await openAssignedTicket();
  await resolve(agent, ticketId);
  await setAgentActive(false);
  await runEffects();
  expect(await listTickets(workshop)).toMatchObject([{ assigneeId: agent.id }]);

  await reply(operator, ticketId, 'It stopped again.');

  expect(await listTickets(workshop)).toMatchObject([{ assigneeId: null }]);
  expect(await listRecords(workshop, alerts)).toContainEqual(
    expect.objectContaining({ userId: admin.id, kind: 'message.sent' }),
  );
});

test('an assignment is refused if the agent is deactivated before it commits', async () => {
  const { admin, agent, operator, machineId } = workshop;
  const ticketId = await raise(operator, machineId);
  runBeforeNextCommit(() => setAgentActive(false));

  expect(
    await refusalOf(
      admin.run(assignTicket, { ticketId, assigneeId: agent.id }),
    ),
  ).toBe('notAnAgent');
});

test("a deactivated agent's active shift ends and their future shifts are deleted", async () => {
  const now = Date.now();
  const activeShiftId = await addOwnShift(
    workshop.agent,
    now - HOUR,
    now + HOUR,
  );
  await addOwnShift(workshop.agent, now + DAY, now + 2 * DAY);
  await setAgentActive(false);
  await runEffects();

  const shifts = await listRecords(workshop, onCallShifts);
  expect(shifts).toMatchObject([{ id: activeShiftId }]);
  expect(shifts[0].end).toBeLessThanOrEqual(Date.now());
});

test('an admin who becomes an agent loses their invitations but keeps their tickets', async () => {
  await openAssignedTicket();
  await setAgentRole('admin');
  await workshop.agent.run(createInvite, { role: 'admin', customerId: null });
  await setAgentRole('agent');
  await runEffects();

  expect(await listRecords(workshop, invites)).toEqual([]);
  expect(await listTickets(workshop)).toMatchObject([
    { assigneeId: workshop.agent.id },
  ]);
});
