import { createHmac, randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { HOUR, MINUTE, SECOND } from '@models/common/Time';
import { arSignals, getSignalId } from '@models/remote/ArSignal';
import {
  addCallFrame,
  answerCall,
  getIceConfiguration,
  leaveCall,
  startCall,
} from '@models/remote/RemoteOperations';
import { assignTicket } from '@models/tickets/TicketOperations';
import {
  connectCall,
  getSession,
  ringOperator,
  sweepCallAt,
  withSettings,
} from '../../support/remote';
import {
  alertsOf,
  eventsOf,
  raise,
  resolve,
  ticketOf,
} from '../../support/tickets';
import { openWorkshop, refusalOf, stored } from '../../support/workshop';

let workshop, admin, agent, operator, machineId;
beforeEach(async () => {
  workshop = await openWorkshop();
  ({ admin, agent, operator, machineId } = workshop);
});

const listRingAlerts = async user =>
  (await alertsOf(user)).filter(
    ({ kind }) => kind === 'ticket.videoCallStarted',
  );

const getLastEvent = async ticketId => (await eventsOf(ticketId)).at(-1);

async function ringServiceTeam(assigneeId = null) {
  const ticketId = await raise(operator, machineId);
  await admin.run(assignTicket, { ticketId, assigneeId });
  const { sessionId } = await operator.run(startCall, {
    ticketId,
    language: 'en',
  });
  return { sessionId, language: 'en' };
}

const writeHeartbeat = (sessionId, user, seenAt) =>
  workshop.server.db
    .doc(`${arSignals.name}/${getSignalId(sessionId, user.id)}`)
    .set({ seenAt });

describe('ringing', () => {
  test('alerts the callee until they answer', async () => {
    const { sessionId } = await ringOperator(workshop);
    expect(await listRingAlerts(operator)).toHaveLength(1);

    await operator.run(answerCall, { sessionId, language: 'en' });
    expect(await listRingAlerts(operator)).toEqual([]);
  });

  test("a customer's call rings only the assignee", async () => {
    const { sessionId } = await ringServiceTeam(agent.id);
    expect((await getSession(sessionId)).userIds).toEqual([
      operator.id,
      agent.id,
    ]);
  });

  test('only one of two simultaneous answers joins the call', async () => {
    const call = await ringServiceTeam();
    const refusals = await Promise.all(
      [agent, admin].map(user => refusalOf(user.run(answerCall, call))),
    );
    expect(new Set(refusals)).toEqual(new Set([null, 'callOver']));
    expect((await getSession(call.sessionId)).userIds).toHaveLength(2);
  });

  test('a call is declined once everyone who was rung has declined', async () => {
    const call = await ringServiceTeam();
    await agent.run(leaveCall, call);
    expect((await getSession(call.sessionId)).status).toBe('ringing');

    await admin.run(leaveCall, call);
    expect((await getSession(call.sessionId)).outcome).toBe('declined');
  });

  test('an answer after the ring timeout is refused, before any sweep', async () => {
    const { sessionId } = await ringOperator(workshop);
    const answer = operator.run(
      answerCall,
      { sessionId, language: 'en' },
      { at: Date.now() + MINUTE },
    );
    expect(await refusalOf(answer)).toBe('callOver');
  });

  test('the sweep records an unanswered call as missed, and not as a response', async () => {
    const { ticketId, sessionId } = await ringOperator(workshop);
    await sweepCallAt(sessionId, Date.now() + MINUTE);
    expect((await getLastEvent(ticketId)).kind).toBe('ticket.videoCallMissed');
    expect((await ticketOf(ticketId)).firstResponseAt).toBeNull();
  });

  test('two simultaneous calls on one ticket start one session', async () => {
    const ticketId = await raise(operator, machineId);
    const payload = { ticketId, language: 'en', calleeId: operator.id };
    const refusals = await Promise.all(
      [agent, operator].map(user => refusalOf(user.run(startCall, payload))),
    );
    expect(new Set(refusals)).toEqual(new Set([null, 'callInProgress']));
  });

  test('a call that has timed out does not block the next one', async () => {
    const { ticketId, sessionId } = await connectCall(workshop);
    await operator.run(
      startCall,
      { ticketId, language: 'en' },
      { at: Date.now() + 3 * MINUTE },
    );
    expect((await getSession(sessionId)).outcome).toBe('abandoned');
  });

  test('a resolved ticket takes no call', async () => {
    const ticketId = await raise(operator, machineId);
    await resolve(agent, ticketId);
    const start = operator.run(startCall, { ticketId, language: 'en' });
    expect(await refusalOf(start)).toBe('wrongStatus');
  });

  test('an answered call is the first response', async () => {
    const { ticketId, sessionId } = await connectCall(workshop);
    expect(await ticketOf(ticketId)).toMatchObject({
      status: 'in_progress',
      firstResponseAt: (await getSession(sessionId)).answeredAt,
    });
  });
});

describe('the end', () => {
  test('records participants, length and frames once, though both hang up', async () => {
    const { ticketId, sessionId } = await connectCall(workshop);
    await agent.run(addCallFrame, { sessionId, messageId: randomUUID() });
    const at = (await getSession(sessionId)).answeredAt + 7 * MINUTE;
    await Promise.all(
      [agent, operator].map(user => writeHeartbeat(sessionId, user, at)),
    );
    await Promise.all(
      [agent, operator].map(user => user.run(leaveCall, { sessionId }, { at })),
    );

    const events = await eventsOf(ticketId);
    expect(
      events.filter(({ kind }) => kind === 'ticket.videoCallEnded'),
    ).toMatchObject([
      {
        machineId,
        facts: {
          agentId: agent.id,
          operatorId: operator.id,
          durationMinutes: 7,
          frameCount: 1,
        },
      },
    ]);
  });

  test('deletes the signalling', async () => {
    const { sessionId } = await connectCall(workshop);
    await writeHeartbeat(sessionId, operator, Date.now());
    await agent.run(leaveCall, { sessionId });
    expect(
      await stored(arSignals, getSignalId(sessionId, operator.id)),
    ).toBeNull();
  });

  test('the sweep leaves a call with current heartbeats alone', async () => {
    const { sessionId } = await connectCall(workshop);
    const at = Date.now() + HOUR;
    await Promise.all(
      [agent, operator].map(user => writeHeartbeat(sessionId, user, at)),
    );
    await sweepCallAt(sessionId, at);
    expect(await getSession(sessionId)).toMatchObject({
      status: 'active',
      nextCheckAt: at + 2 * MINUTE,
    });
  });

  test.each([
    ['the sweep', (sessionId, at) => sweepCallAt(sessionId, at)],
    [
      'a late hang-up',
      (sessionId, at) => agent.run(leaveCall, { sessionId }, { at }),
    ],
  ])('%s ends an abandoned call at the last heartbeat', async (_, endAt) => {
    const { ticketId, sessionId } = await connectCall(workshop);
    const { answeredAt } = await getSession(sessionId);
    await writeHeartbeat(sessionId, operator, answeredAt + 5 * MINUTE);
    await writeHeartbeat(sessionId, agent, answeredAt + 30 * MINUTE);
    await endAt(sessionId, answeredAt + 30 * MINUTE);
    expect(await getLastEvent(ticketId)).toMatchObject({
      kind: 'ticket.videoCallAbandoned',
      facts: { agentId: agent.id, operatorId: operator.id, durationMinutes: 5 },
    });
  });

  test('the sweep ends a call after two hours', async () => {
    const { sessionId } = await connectCall(workshop);
    const at = (await getSession(sessionId)).answeredAt + 2 * HOUR;
    await Promise.all(
      [agent, operator].map(user => writeHeartbeat(sessionId, user, at)),
    );
    await sweepCallAt(sessionId, at);
    expect(await getSession(sessionId)).toMatchObject({
      status: 'ended',
      endedAt: at,
    });
  });
});

describe('ICE servers', () => {
  test('there are none by default', async () => {
    expect(
      await agent.run(getIceConfiguration, await connectCall(workshop)),
    ).toEqual({
      iceServers: [],
      iceTransportPolicy: 'all',
    });
  });

  test('TURN credentials are signed and expire after 30 minutes', async () => {
    const settings = {
      TURN_URLS: 'turn:127.0.0.1:3478',
      TURN_SECRET: randomUUID(),
    };
    const at = Date.now();
    const { iceServers } = await withSettings(agent, settings).run(
      getIceConfiguration,
      await connectCall(workshop),
      { at },
    );
    const username = `${Math.floor(at / SECOND) + 1800}:${agent.id}`;
    const credential = createHmac('sha1', settings.TURN_SECRET)
      .update(username)
      .digest('base64');
    expect(iceServers).toEqual([
      { urls: [settings.TURN_URLS], username, credential },
    ]);
  });
});
