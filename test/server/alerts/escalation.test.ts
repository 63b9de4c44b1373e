import { beforeEach, describe, expect, test } from 'vitest';
import { organizations } from '@models/accounts/Organization';
import { profiles } from '@models/accounts/User';
import { acknowledgeTicket } from '@models/alerts/EscalationOperations';
import { logCall, requestCall } from '@models/calls/CallOperations';
import { slaPolicies } from '@models/plans/Subscription';
import { assignTicket, changePriority } from '@models/tickets/TicketOperations';
import { bringIn } from '../../../dev/sample/actors';
import { addOwnShift, HOTLINE } from '../../support/onCall';
import { note, raise, reply, resolve } from '../../support/tickets';
import { person, refusalOf } from '../../support/workshop';
import { at } from '../tickets/support';
import { createDeliveryFixture } from './deliveryFixture';

const SHIFT_END_MINUTE = 120;
const DISTANT_TARGET = { responseMinutes: 40_000, resolveMinutes: 40_000 };

let fixture, admin, agent, onCallAgent, operator;
beforeEach(async () => {
  fixture = await createDeliveryFixture();
  ({ admin, agent, operator } = fixture);
  onCallAgent = await bringIn(fixture.server, admin, person('Duty'), 'agent');
  await addOwnShift(onCallAgent, at(0), at(SHIFT_END_MINUTE));
  // Only high tickets reach a deadline: amber at minute 48, red after minute 60.
  await fixture.mergeRecord(slaPolicies, admin.orgId, {
    rules: {
      targets: {
        low: DISTANT_TARGET,
        normal: DISTANT_TARGET,
        high: { ...DISTANT_TARGET, responseMinutes: 60 },
        critical: DISTANT_TARGET,
      },
    },
  });
});

const openTicket = priority => raise(operator, fixture.machineId, { priority });

async function openAssignedTicket(priority) {
  const ticketId = await openTicket(priority);
  await agent.run(assignTicket, { ticketId, assigneeId: agent.id });
  return ticketId;
}

const setPriority = (staff, ticketId, priority) =>
  staff.run(changePriority, { ticketId, priority, reason: 'Reassessed' });

const listUrgentSubjects = user => fixture.listSubjects(user, /^Urgent/);

/** The urgent mails so far to the assignee, the on-call agent and the admin. */
async function countUrgentMailsAt(minute, sweepCount = 1) {
  await fixture.sweepAtMinute(minute, sweepCount);
  return [agent, onCallAgent, admin].map(
    user => listUrgentSubjects(user).length,
  );
}

describe('levels', () => {
  test('an at-risk ticket goes to the assignee, then on-call, then the admins', async () => {
    await openAssignedTicket('high');
    expect(await countUrgentMailsAt(47)).toEqual([0, 0, 0]);
    expect(await countUrgentMailsAt(49)).toEqual([1, 0, 0]);
    expect(await countUrgentMailsAt(58)).toEqual([1, 0, 0]);
    expect(await countUrgentMailsAt(59)).toEqual([1, 1, 0]);
    // The breach alerts the levels reached so far, and does not postpone the next.
    expect(await countUrgentMailsAt(61)).toEqual([2, 2, 0]);
    expect(await countUrgentMailsAt(69)).toEqual([2, 2, 1]);
  });

  test('an unassigned critical ticket reaches on-call by mail and SMS without a sweep', async () => {
    const phone = await fixture.verifyNumber(onCallAgent);
    await openTicket('critical');
    await fixture.deliverEffects();

    const subject = 'Urgent: Ticket #1, SN-001 - Ticket opened (Critical)';
    expect(fixture.sentMails).toMatchObject([
      { to: onCallAgent.email, subject },
    ]);
    expect(fixture.sentSms).toEqual([
      { to: phone, text: expect.stringContaining(subject) },
    ]);
  });

  test('an urgent alert is not mailed again as a routine one', async () => {
    await openTicket('critical');
    await fixture.sweepAtMinute(5);
    expect(fixture.listSubjects(onCallAgent)).toHaveLength(1);
  });

  test('a call request escalates from the assignee', async () => {
    const ticketId = await openAssignedTicket('normal');
    await operator.run(requestCall, { ticketId, phone: HOTLINE });
    expect(await countUrgentMailsAt(0)).toEqual([1, 0, 0]);
    expect(await countUrgentMailsAt(10)).toEqual([1, 1, 0]);
  });

  test.each([
    ['a gap in the rota', () => fixture.advanceClock(SHIFT_END_MINUTE)],
    [
      'a deactivated on-call agent',
      () => fixture.mergeRecord(profiles, onCallAgent.id, { active: false }),
    ],
    [
      'the on-call module off',
      () =>
        fixture.mergeRecord(organizations, admin.orgId, { enabledModules: [] }),
    ],
  ])('with %s, the admins are alerted at once', async (_, arrange) => {
    await arrange();
    await openTicket('critical');
    await fixture.deliverEffects();
    expect(fixture.sentMails.map(({ to }) => to)).toEqual([admin.email]);
  });

  test('reminders back off, and follow the rota', async () => {
    await addOwnShift(agent, at(SHIFT_END_MINUTE), at(600));
    await openTicket('critical');
    expect(await countUrgentMailsAt(10)).toEqual([0, 1, 1]);
    expect(await countUrgentMailsAt(40)).toEqual([0, 2, 2]);
    expect(await countUrgentMailsAt(99)).toEqual([0, 2, 2]);
    expect(await countUrgentMailsAt(100)).toEqual([0, 3, 3]);
    expect(await countUrgentMailsAt(220)).toEqual([1, 3, 4]);
  });

  test('assigning the ticket to a colleague restarts the levels', async () => {
    const ticketId = await openTicket('critical');
    fixture.advanceClock(5);
    await admin.run(assignTicket, { ticketId, assigneeId: agent.id });
    expect(await countUrgentMailsAt(14)).toEqual([1, 1, 0]);
    expect(await countUrgentMailsAt(15)).toEqual([1, 2, 0]);
  });
});

describe('triggers', () => {
  test('a colleague raising the priority to critical alerts the assignee', async () => {
    await setPriority(admin, await openAssignedTicket('normal'), 'critical');
    expect(await countUrgentMailsAt(0)).toEqual([1, 0, 0]);
  });

  test('the assignee raising the priority alerts nobody', async () => {
    await setPriority(agent, await openAssignedTicket('normal'), 'critical');
    expect(await countUrgentMailsAt(30)).toEqual([0, 0, 0]);
  });

  test('a customer reopening a critical ticket escalates it again', async () => {
    const ticketId = await openAssignedTicket('critical');
    await resolve(agent, ticketId);
    await reply(operator, ticketId, 'It stopped again');
    expect(await fixture.getEscalation(ticketId)).toMatchObject({
      reasons: ['critical'],
      level: 'assignee',
    });
  });

  test('fault 3: lowering the priority of a breached ticket ends its escalation', async () => {
    const ticketId = await openAssignedTicket('high');
    expect(await countUrgentMailsAt(70)).toEqual([1, 0, 0]);
    await setPriority(agent, ticketId, 'normal');
    expect(await countUrgentMailsAt(100)).toEqual([1, 0, 0]);
    expect(fixture.listSubjects(admin, /missed/)).toEqual([]);
  });

  test('fault 5: a ticket resolved without a reply sends no breach alert', async () => {
    await resolve(agent, await openAssignedTicket('high'), at(20));
    expect(await countUrgentMailsAt(90)).toEqual([0, 0, 0]);
  });
});

describe('unreliable sweeps', () => {
  test('fault 14: concurrent sweeps escalate once, attributed to the rule', async () => {
    const ticketId = await openTicket('critical');
    expect(await countUrgentMailsAt(10, 3)).toEqual([0, 1, 1]);
    expect((await fixture.listEvents(ticketId)).slice(1)).toMatchObject([
      {
        kind: 'ticket.escalated',
        actor: { type: 'system', id: 'escalation' },
        audience: 'staff',
        facts: { escalationLevel: 'admins', escalationReason: 'critical' },
      },
    ]);
  });

  test('a late sweep takes one step, and gives that level its full timeout', async () => {
    await setPriority(admin, await openAssignedTicket('normal'), 'critical');
    expect(await countUrgentMailsAt(100)).toEqual([1, 1, 0]);
    expect(await countUrgentMailsAt(109)).toEqual([1, 1, 0]);
    expect(await countUrgentMailsAt(110)).toEqual([1, 1, 1]);
  });
});

describe('acknowledgement', () => {
  test.each([
    ['the button', ticketId => agent.run(acknowledgeTicket, { ticketId })],
    ['a public reply', ticketId => reply(agent, ticketId, 'On my way')],
    [
      'taking the ticket',
      ticketId => agent.run(assignTicket, { ticketId, assigneeId: agent.id }),
    ],
    [
      'a call that reached the customer',
      ticketId =>
        agent.run(logCall, { ticketId, machineId: fixture.machineId }),
    ],
    ['resolving', ticketId => resolve(agent, ticketId)],
  ])('%s ends the escalation', async (_, acknowledge) => {
    await acknowledge(await openTicket('critical'));
    expect(await countUrgentMailsAt(30)).toEqual([0, 1, 0]);
  });

  test('an internal note does not end the escalation', async () => {
    await note(agent, await openTicket('critical'), 'Who takes this?');
    expect(await countUrgentMailsAt(10)).toEqual([0, 1, 1]);
  });

  test('simultaneous acknowledgements are recorded once, for staff only', async () => {
    const ticketId = await openTicket('critical');
    await Promise.all(
      [agent, admin].map(staff => staff.run(acknowledgeTicket, { ticketId })),
    );
    expect((await fixture.listEvents(ticketId)).slice(1)).toMatchObject([
      { kind: 'ticket.acknowledged', audience: 'staff' },
    ]);
  });

  test('a customer cannot acknowledge', async () => {
    const ticketId = await openTicket('critical');
    expect(await refusalOf(operator.run(acknowledgeTicket, { ticketId }))).toBe(
      'forbidden',
    );
  });
});
