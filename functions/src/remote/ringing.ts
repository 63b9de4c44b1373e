import { randomUUID } from 'node:crypto';
import { without } from 'es-toolkit';
import { isStaff } from '@models/accounts/Access';
import { profiles, STAFF_ROLES } from '@models/accounts/User';
import { Refusal } from '@models/common/Refusal';
import {
  type ArSession,
  arSessions,
  CALL_LIMITS,
  isRingingFor,
  LIVE_STATUSES,
  sessionsMatching,
} from '@models/remote/ArSession';
import {
  answerCall,
  leaveCall,
  startCall,
} from '@models/remote/RemoteOperations';
import { sideOf, type Ticket } from '@models/tickets/Ticket';
import { isFinished } from '@models/tickets/TicketStatus';
import {
  idsWithRole,
  raiseAlert,
  withdrawAlerts,
} from '@server/alerts/raiseAlert';
import { loadVisible } from '@server/pipeline/context';
import {
  type Desk,
  handleAtDesk,
  loadCase,
  ticketReads,
} from '@server/tickets/desk';
import { isActiveStaff } from '@server/tickets/ticketAlerts';
import { listSessionReads, requireCallCoverage } from './callAccess';
import { saveWithEvent } from './callEvents';
import { endCall, getCallTimeout } from './ending';

async function findCalleeIds(
  desk: Desk,
  { orgId, customerId, assigneeId }: Ticket,
  calleeId: string | null,
): Promise<string[]> {
  if (isStaff(desk.caller)) {
    const callee = calleeId ? await desk.work.get(profiles, calleeId) : null;
    return callee?.active && callee.customerId === customerId
      ? [callee.id]
      : [];
  }
  const assignee = assigneeId
    ? await desk.work.get(profiles, assigneeId)
    : null;
  return assignee && isActiveStaff(assignee, orgId)
    ? [assignee.id]
    : idsWithRole(desk, STAFF_ROLES);
}

/** Refuses while the ticket has a live call. One that has timed out ends here, however late the sweep is. */
async function requireNoLiveCall(
  desk: Desk,
  { orgId, id: ticketId }: Ticket,
): Promise<void> {
  const [session] = await desk.work.query(
    sessionsMatching({ orgId, ticketId, status: LIVE_STATUSES }),
  );
  if (!session) {
    return;
  }
  const { dueAt, outcome, endedAt } = await getCallTimeout(desk, session);
  if (dueAt > desk.now) {
    throw new Refusal('callInProgress');
  }
  await endCall(desk, session, outcome, endedAt);
}

const startHandler = handleAtDesk(startCall, {
  reads: ticketReads,
  async apply(desk, { ticketId, language, calleeId }) {
    const { caller, now } = desk;
    const ticketCase = await loadCase(desk, ticketId);
    const { ticket } = ticketCase;
    const { orgId, machineId, customerId } = ticket;
    if (isFinished(ticket.status)) {
      throw new Refusal('wrongStatus');
    }
    const calleeIds = await findCalleeIds(desk, ticket, calleeId);
    if (!customerId || calleeIds.length === 0) {
      throw new Refusal('nobodyToCall');
    }
    await requireCallCoverage(desk, { machineId, customerId });
    await requireNoLiveCall(desk, ticket);

    const session: ArSession = {
      id: randomUUID(),
      orgId,
      customerId,
      machineId,
      ticketId,
      status: 'ringing',
      outcome: null,
      callerId: caller.id,
      userIds: [caller.id, ...calleeIds],
      participants: {
        staff: null,
        customer: null,
        [sideOf(caller)]: caller.id,
      },
      languages: { staff: language, customer: language },
      recording: null,
      recorderIds: [],
      recordings: [],
      frameMessageIds: [],
      summary: '',
      transcript: '',
      redactedAt: null,
      eventIds: [],
      startedAt: now,
      answeredAt: null,
      endedAt: null,
      nextCheckAt: now + CALL_LIMITS.ringTimeoutMs,
    };
    const event = await saveWithEvent(desk, session, 'ticket.videoCallStarted');
    raiseAlert(desk, event, calleeIds);
    return { sessionId: session.id };
  },
});

/** The alerts of a missed call stay, and are mailed like any other. */
function stopRinging(
  desk: Desk,
  { eventIds: [startEventId = ''] }: ArSession,
  userIds: string[],
): void {
  withdrawAlerts(desk, { id: startEventId }, userIds);
}

const answerHandler = handleAtDesk(answerCall, {
  reads: listSessionReads,
  async apply(desk, { sessionId, language }) {
    const { caller, now } = desk;
    const side = sideOf(caller);
    const session = await loadVisible(desk, arSessions, sessionId);
    if (!isRingingFor(session, caller.id, now)) {
      throw new Refusal('callOver');
    }
    const [ticketCase] = await Promise.all([
      loadCase(desk, session.ticketId),
      requireCallCoverage(desk, session),
    ]);
    // Staff have reached the customer, which is a response just as in a logged phone call.
    const response = ticketCase.tryMove({ kind: 'staffReply' }, 'staff');
    if (response.ok) {
      ticketCase.advance(response);
    }
    stopRinging(desk, session, without(session.userIds, session.callerId));
    desk.work.put(arSessions, {
      ...session,
      status: 'active',
      userIds: [session.callerId, caller.id],
      participants: { ...session.participants, [side]: caller.id },
      languages: { ...session.languages, [side]: language },
      answeredAt: now,
      nextCheckAt: now + CALL_LIMITS.heartbeatTimeoutMs,
    });
    return null;
  },
});

async function declineCall(desk: Desk, session: ArSession): Promise<void> {
  const userIds = without(session.userIds, desk.caller.id);
  stopRinging(desk, session, [desk.caller.id]);
  if (userIds.length > 1) {
    desk.work.put(arSessions, { ...session, userIds });
  } else {
    await endCall(desk, session, 'declined');
  }
}

const leaveHandler = handleAtDesk(leaveCall, {
  reads: listSessionReads,
  async apply(desk, { sessionId }) {
    const session = await loadVisible(desk, arSessions, sessionId);
    const { status, userIds, callerId } = session;
    if (status === 'ended' || !userIds.includes(desk.caller.id)) {
      return null;
    }
    const { dueAt, outcome, endedAt } = await getCallTimeout(desk, session);
    if (dueAt <= desk.now) {
      await endCall(desk, session, outcome, endedAt);
    } else if (status === 'active') {
      await endCall(desk, session, 'completed');
    } else if (callerId === desk.caller.id) {
      await endCall(desk, session, 'missed');
    } else {
      await declineCall(desk, session);
    }
    return null;
  },
});

export const ringingHandlers = [startHandler, answerHandler, leaveHandler];
