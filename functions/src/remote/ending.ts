import { MINUTE } from '@models/common/Time';
import {
  type ArSession,
  CALL_LIMITS,
  type CallOutcome,
  getRingDeadline,
} from '@models/remote/ArSession';
import { arSignals, getSignalId } from '@models/remote/ArSignal';
import type { TicketEventKind } from '@models/tickets/TicketEvents';
import type { Desk } from '@server/tickets/desk';
import { withoutEmpty } from '@server/tickets/writing';
import { saveWithEvent } from './callEvents';
import { buildTranscript } from './transcript';

const EVENT_KINDS: Record<CallOutcome, TicketEventKind> = {
  completed: 'ticket.videoCallEnded',
  abandoned: 'ticket.videoCallAbandoned',
  missed: 'ticket.videoCallMissed',
  declined: 'ticket.videoCallDeclined',
};

/** Longer than a caption request can run, so that no caption is stored after the cleanup. */
const CLEANUP_DELAY_MS = 3 * MINUTE;

/** Ends the call, deletes its signalling and records its summary. */
export async function endCall(
  desk: Desk,
  session: ArSession,
  outcome: CallOutcome,
  endedAt = desk.now,
): Promise<void> {
  const { answeredAt, participants, frameMessageIds } = session;
  const ended: ArSession = {
    ...session,
    status: 'ended',
    outcome,
    endedAt,
    recording: null,
    nextCheckAt: null,
  };
  if (answeredAt === null) {
    await saveWithEvent(desk, ended, EVENT_KINDS[outcome]);
    return;
  }
  for (const userId of session.userIds) {
    desk.work.remove(arSignals, getSignalId(session.id, userId));
  }
  const transcript = await buildTranscript(desk, session);
  await saveWithEvent(
    desk,
    { ...ended, transcript, nextCheckAt: desk.now + CLEANUP_DELAY_MS },
    EVENT_KINDS[outcome],
    {
      facts: {
        agentId: participants.staff,
        operatorId: participants.customer,
        durationMinutes: Math.max(
          1,
          Math.round((endedAt - answeredAt) / MINUTE),
        ),
        frameCount: frameMessageIds.length,
      },
      texts: withoutEmpty({ transcript }),
    },
  );
}

/** The last instant at which both participants were present. */
async function getLastPresence(
  { work, now }: Desk,
  { id, userIds, answeredAt, startedAt }: ArSession,
): Promise<number> {
  const signals = await Promise.all(
    userIds.map(userId => work.get(arSignals, getSignalId(id, userId))),
  );
  const seenAt = Math.min(now, ...signals.map(signal => signal?.seenAt ?? 0));
  return Math.max(seenAt, answeredAt ?? startedAt);
}

interface CallTimeout {
  dueAt: number;
  outcome: CallOutcome;
  endedAt: number;
}

/** How a live call ends if nothing more happens. `endedAt` does not depend on when that is noticed. */
export async function getCallTimeout(
  desk: Desk,
  session: ArSession,
): Promise<CallTimeout> {
  if (session.answeredAt === null) {
    const dueAt = getRingDeadline(session);
    return { dueAt, outcome: 'missed', endedAt: dueAt };
  }
  const seenAt = await getLastPresence(desk, session);
  const abandonedAt = seenAt + CALL_LIMITS.heartbeatTimeoutMs;
  const limitAt = session.answeredAt + CALL_LIMITS.maxDurationMs;
  return abandonedAt <= limitAt
    ? { dueAt: abandonedAt, outcome: 'abandoned', endedAt: seenAt }
    : { dueAt: limitAt, outcome: 'completed', endedAt: limitAt };
}
