import { union } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import { type ArSession, arSessions } from '@models/remote/ArSession';
import {
  attachRecording,
  changeRecording,
} from '@models/remote/RemoteOperations';
import { fileTextName } from '@models/tickets/TicketEvents';
import { attachUpload } from '@server/media/attachments';
import { loadVisible } from '@server/pipeline/context';
import { type Desk, handleAtDesk } from '@server/tickets/desk';
import { listSessionReads, loadActiveCall } from './callAccess';
import { requireEventCapacity, saveWithEvent } from './callEvents';

async function allowRecording(desk: Desk, session: ArSession): Promise<void> {
  const { recording, recorderIds } = session;
  if (!recording || recording.recorderId === desk.caller.id) {
    throw new Refusal('recordingNotAllowed');
  }
  requireEventCapacity(session);
  await saveWithEvent(
    desk,
    {
      ...session,
      recording: { ...recording, isAllowed: true },
      recorderIds: union(recorderIds, [recording.recorderId]),
    },
    'ticket.videoCallRecordingAllowed',
  );
}

export const recordingHandlers = [
  handleAtDesk(changeRecording, {
    reads: listSessionReads,
    async apply(desk, { sessionId, action }) {
      const session = await loadActiveCall(desk, sessionId);
      if (action === 'allow') {
        await allowRecording(desk, session);
      } else {
        const request = { recorderId: desk.caller.id, isAllowed: false };
        const recording =
          action === 'stop' ? null : session.recording ?? request;
        desk.work.put(arSessions, { ...session, recording });
      }
      return null;
    },
  }),

  // The upload may finish long after the call has ended.
  handleAtDesk(attachRecording, {
    reads: listSessionReads,
    async apply(desk, { sessionId, recordingKey }) {
      const session = await loadVisible(desk, arSessions, sessionId);
      if (!session.recorderIds.includes(desk.caller.id)) {
        throw new Refusal('recordingNotAllowed');
      }
      requireEventCapacity(session);
      const { file, fingerprint } = await attachUpload(
        desk,
        recordingKey,
        arSessions,
        sessionId,
      );
      await saveWithEvent(
        desk,
        { ...session, recordings: [...session.recordings, file] },
        'ticket.videoCallRecorded',
        { texts: { [fileTextName(file.key)]: `${fingerprint} ${file.name}` } },
      );
      return null;
    },
  }),
];
