import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { organizations } from '@models/accounts/Organization';
import {
  cancelCallRequest,
  logCall,
  requestCall,
} from '@models/calls/CallOperations';
import { setModuleFree } from '@models/plans/PlanOperations';
import { ticketInternals } from '@models/tickets/TicketInternals';
import { mergeTicket } from '@models/tickets/TicketOperations';
import { createContact } from '../../support/contacts';
import { HOTLINE } from '../../support/onCall';
import {
  eventsOf,
  raise,
  reply,
  resolve,
  threadOf,
  ticketOf,
} from '../../support/tickets';
import {
  openWorkshop,
  overwrite,
  refusalOf,
  stored,
} from '../../support/workshop';
import { at, expectSoundHistory, storyOf } from '../tickets/support';

let workshop, agent, operator, machineId;
beforeAll(async () => {
  workshop = await openWorkshop();
  ({ agent, operator, machineId } = workshop);
});

const saveCall = async (fields, options = {}) =>
  (await agent.run(logCall, { machineId, ...fields }, options)).ticketId;

const tryRequestCall = (user, ticketId, phone = HOTLINE) =>
  refusalOf(user.run(requestCall, { ticketId, phone }));

async function openTicketWithRequest() {
  const ticketId = await raise(operator, machineId);
  await operator.run(requestCall, { ticketId, phone: '0049 (30) 23125-000' });
  return ticketId;
}

const getCallRequest = async ticketId => (await ticketOf(ticketId)).callRequest;

describe('a call as a new ticket', () => {
  test('opens a phone ticket for a contact, with both events on the phone channel', async () => {
    const contact = await createContact(workshop);
    const ticketId = await saveCall({
      title: 'No pressure',
      summary: 'Gauge shows 0 bar',
      requesterId: contact.id,
      durationMinutes: '7',
    });
    expect(await ticketOf(ticketId)).toMatchObject({
      channel: 'phone',
      description: 'Gauge shows 0 bar',
      requester: { type: 'contact', id: contact.id },
    });
    expect(await eventsOf(ticketId)).toMatchObject([
      { kind: 'ticket.opened', channel: 'phone' },
      {
        kind: 'ticket.callLogged',
        channel: 'phone',
        actor: { id: agent.id },
        facts: { callType: 'inbound', durationMinutes: 7 },
      },
    ]);
    await expectSoundHistory(machineId);
  });

  test.each([
    [false, { status: 'open', firstResponseAt: null }],
    [true, { status: 'in_progress', firstResponseAt: expect.any(Number) }],
  ])('with helpGiven %s, the ticket is %o', async (helpGiven, expected) => {
    const ticketId = await saveCall({ title: 'No pressure', helpGiven });
    expect(await ticketOf(ticketId)).toMatchObject(expected);
  });

  test('needs a title', async () => {
    expect(await refusalOf(saveCall({ title: ' ' }))).toBe('invalid');
  });

  test('fault 16: a retry opens no second ticket', async () => {
    const options = { id: randomUUID() };
    const ticketId = await saveCall({ title: 'No pressure' }, options);
    expect(await saveCall({ title: 'No pressure' }, options)).toBe(ticketId);
  });

  test('cannot be logged by a customer', async () => {
    const payload = { machineId, title: 'No pressure' };
    expect(await refusalOf(operator.run(logCall, payload))).toBe('forbidden');
  });
});

describe('a call on an existing ticket', () => {
  test('fault 4: only the call that reaches the customer is the first response', async () => {
    const { other } = workshop;
    const ticketId = await raise(other.operator, other.machineId, {
      at: at(0),
    });
    await saveCall({ ticketId, callType: 'unanswered' }, { at: at(10) });
    await saveCall({ ticketId, callType: 'outbound' }, { at: at(70) });
    expect(await ticketOf(ticketId)).toMatchObject({
      status: 'in_progress',
      firstResponseAt: at(70),
    });
  });

  test.each([
    ['outbound', false, 'staff'],
    ['outbound', true, 'everyone'],
    ['unanswered', true, 'staff'],
  ])(
    'the summary of an %s call with shareSummary %s is for %s',
    async (callType, shareSummary, audience) => {
      const ticketId = await raise(operator, machineId);
      await saveCall({ ticketId, callType, shareSummary, summary: 'Vent it' });
      expect(await threadOf(agent, ticketId)).toMatchObject([
        { body: 'Vent it', channel: 'phone', audience },
      ]);
    },
  );

  test("the customer's call resumes a waiting ticket", async () => {
    const ticketId = await raise(operator, machineId);
    await reply(agent, ticketId, 'Which code?', { status: 'waiting_customer' });
    await saveCall({ ticketId, callType: 'inbound' });
    expect((await ticketOf(ticketId)).status).toBe('in_progress');
  });

  test('is refused on a closed ticket', async () => {
    const ticketId = await raise(operator, machineId);
    const intoId = await raise(operator, machineId);
    await agent.run(mergeTicket, { ticketId, intoId });
    expect(await refusalOf(saveCall({ ticketId }))).toBe('wrongStatus');
  });
});

describe('a call request', () => {
  test('keeps its number on the ticket and out of the history', async () => {
    const ticketId = await openTicketWithRequest();
    expect(await getCallRequest(ticketId)).toMatchObject({
      requesterId: operator.id,
      phone: HOTLINE,
    });
    expect(JSON.stringify(await eventsOf(ticketId))).not.toContain(HOTLINE);
  });

  test('only changes its number when repeated', async () => {
    const ticketId = await openTicketWithRequest();
    await tryRequestCall(operator, ticketId, '+493023125001');
    expect((await getCallRequest(ticketId)).phone).toBe('+493023125001');
    expect(await storyOf(ticketId)).toEqual([
      'ticket.opened',
      'ticket.callRequested',
    ]);
  });

  test('stays until a call reaches the customer', async () => {
    const ticketId = await openTicketWithRequest();
    await saveCall({ ticketId, callType: 'unanswered' });
    expect(await getCallRequest(ticketId)).not.toBeNull();
    await saveCall({ ticketId, callType: 'outbound' });
    expect(await getCallRequest(ticketId)).toBeNull();
  });

  test('stops escalating when cancelled', async () => {
    const ticketId = await openTicketWithRequest();
    await operator.run(cancelCallRequest, { ticketId });
    expect(await getCallRequest(ticketId)).toBeNull();
    expect((await stored(ticketInternals, ticketId)).escalation).toBeNull();
  });

  test('does not exist on a resolved ticket', async () => {
    const ticketId = await openTicketWithRequest();
    await resolve(agent, ticketId);
    expect(await getCallRequest(ticketId)).toBeNull();
    expect(await tryRequestCall(operator, ticketId)).toBe('wrongStatus');
  });

  test('follows its ticket into a merge', async () => {
    const ticketId = await openTicketWithRequest();
    const intoId = await raise(operator, machineId);
    await agent.run(mergeTicket, { ticketId, intoId });
    expect(await getCallRequest(ticketId)).toBeNull();
    expect(await getCallRequest(intoId)).toMatchObject({ phone: HOTLINE });
  });

  test("is refused on another customer's ticket", async () => {
    const ticketId = await raise(operator, machineId);
    expect(await tryRequestCall(workshop.other.operator, ticketId)).toBe(
      'notFound',
    );
  });
});

describe('modules and plans', () => {
  test('a call request needs on-call in the plan', async () => {
    const paid = await openWorkshop();
    const ticketId = await raise(paid.operator, paid.machineId);
    await paid.admin.run(setModuleFree, { module: 'onCall', free: false });
    expect(await tryRequestCall(paid.operator, ticketId)).toBe('notInPlan');
  });

  test('with the module off, calls can be logged but not requested', async () => {
    const basic = await openWorkshop();
    await overwrite(organizations, basic.orgId, { enabledModules: [] });
    const { ticketId } = await basic.agent.run(logCall, {
      machineId: basic.machineId,
      title: 'No pressure',
    });
    expect(await tryRequestCall(basic.operator, ticketId)).toBe('moduleOff');
  });
});
