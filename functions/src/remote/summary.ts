import { pickBy } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import { historyEvents } from '@models/history/HistoryEvent';
import { type ArSession, arSessions } from '@models/remote/ArSession';
import { editCallSummary, redactCall } from '@models/remote/RemoteOperations';
import { discardUpload } from '@server/media/attachments';
import { loadVisible } from '@server/pipeline/context';
import { type Desk, handleAtDesk, loadQuietly } from '@server/tickets/desk';
import { eraseEventTexts } from '@server/tickets/redaction';
import { listSessionReads } from './callAccess';
import { requireEventCapacity, saveWithEvent } from './callEvents';

async function loadFinishedCall(
  desk: Desk,
  sessionId: string,
): Promise<ArSession> {
  const session = await loadVisible(desk, arSessions, sessionId);
  if (session.status !== 'ended' || session.answeredAt === null) {
    throw new Refusal('wrongStatus');
  }
  return session;
}

/** Erases the summary, transcript and recordings of an ended call, in the history too. */
export async function eraseCallContent(
  desk: Desk,
  session: ArSession,
): Promise<void> {
  const [ticketCase, events] = await Promise.all([
    loadQuietly(desk, session.ticketId),
    Promise.all(
      session.eventIds.map(id => loadVisible(desk, historyEvents, id)),
    ),
    ...session.recordings.map(({ key }) => discardUpload(desk, key)),
  ]);
  for (const event of events) {
    await eraseEventTexts(desk, ticketCase, event, { part: 'videoCall' });
  }
  desk.work.put(arSessions, {
    ...session,
    summary: '',
    transcript: '',
    recordings: [],
    recorderIds: [],
    redactedAt: session.redactedAt ?? desk.now,
  });
}

export const summaryHandlers = [
  handleAtDesk(editCallSummary, {
    reads: listSessionReads,
    async apply(desk, { sessionId, ...fields }) {
      const session = await loadFinishedCall(desk, sessionId);
      // A form that was opened before the redaction would restore the erased text.
      if (session.redactedAt !== null) {
        throw new Refusal('callRedacted');
      }
      const texts = pickBy(fields, (text, name) => text !== session[name]);
      if (Object.keys(texts).length > 0) {
        requireEventCapacity(session);
        const edited = { ...session, ...fields };
        await saveWithEvent(desk, edited, 'ticket.videoCallEdited', { texts });
      }
      return null;
    },
  }),

  handleAtDesk(redactCall, {
    reads: listSessionReads,
    async apply(desk, { sessionId }) {
      await eraseCallContent(desk, await loadFinishedCall(desk, sessionId));
      return null;
    },
  }),
];
