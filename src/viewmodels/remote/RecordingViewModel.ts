import { useEffect, useEffectEvent, useState } from 'react';
import { compact } from 'es-toolkit';
import { useServices, useUserSession } from '@context/ServicesContext';
import { MINUTE } from '@models/common/Time';
import type { ArSession } from '@models/remote/ArSession';
import {
  attachRecording,
  changeRecording,
} from '@models/remote/RemoteOperations';
import { startRecording } from '@services/device/call/callRecorder';
import type { Recording } from '@services/device/call/types';
import type { MediaStream } from '@services/device/call/webrtc';
import { buildTimestampName } from '@services/device/pickedFiles';
import { newId } from '@services/server/api';
import { useOperation, useTask } from '@viewmodels/common/OperationViewModel';
import { useIsOnline, useMember } from '@viewmodels/common/SessionViewModel';

/** Keeps each file far below the upload limit, and bounds what a closed tab loses. */
const SEGMENT_MS = 5 * MINUTE;

export interface CallRecording {
  /** `requested` waits for the peer's consent, and `needsConsent` for this user's. */
  state: 'off' | 'requested' | 'needsConsent' | 'on';
  canRecord: boolean;
  busy: boolean;
  error: string | undefined;
  sendAction(action: 'request' | 'allow' | 'stop'): void;
}

type RecordedStreams = Record<
  'video' | 'ownAudio' | 'peerAudio',
  MediaStream | null
>;

/** Records while `isActive`, and queues each file in the outbox. Returns why the last one was not saved. */
function useRecorder(
  sessionId: string,
  isActive: boolean,
  { video, ownAudio, peerAudio }: RecordedStreams,
): string | undefined {
  const { clock } = useServices();
  const { outbox, unsent } = useUserSession();
  const [segmentIndex, setSegmentIndex] = useState(0);
  const saving = useTask(async (recording: Recording, startedAt: number) => {
    const file = await recording.finish(buildTimestampName(startedAt));
    if (file) {
      const key = newId();
      await outbox.add(attachRecording, {
        id: key,
        lane: key,
        payload: { sessionId, recordingKey: key },
        files: [await unsent.keepFile({ ...file, key })],
      });
    }
  });
  const saveRecording = useEffectEvent(saving.run);

  // A recorder cannot change its tracks, so a new stream starts a new file.
  useEffect(() => {
    if (!isActive || !peerAudio || !startRecording) {
      return undefined;
    }
    const startedAt = clock.now();
    const recording = startRecording(compact([video, ownAudio, peerAudio]));
    const timer = setTimeout(
      () => setSegmentIndex(segmentIndex + 1),
      SEGMENT_MS,
    );
    return () => {
      clearTimeout(timer);
      void saveRecording(recording, startedAt);
    };
  }, [isActive, video, ownAudio, peerAudio, segmentIndex, clock]);

  return saving.error;
}

function getRecordingState(
  { recording }: ArSession,
  userId: string,
): CallRecording['state'] {
  if (!recording) {
    return 'off';
  }
  if (recording.isAllowed) {
    return 'on';
  }
  return recording.recorderId === userId ? 'requested' : 'needsConsent';
}

export function useCallRecording(
  session: ArSession,
  streams: RecordedStreams,
): CallRecording {
  const { id: userId } = useMember();
  const { run, busy, error } = useOperation(changeRecording);
  const state = getRecordingState(session, userId);
  // Offline, this device would not learn that the peer has withdrawn consent.
  const isRecorder =
    useIsOnline() && state === 'on' && session.recording?.recorderId === userId;
  const saveError = useRecorder(session.id, isRecorder, streams);
  return {
    state,
    canRecord: startRecording !== null,
    busy,
    error: error ?? saveError,
    sendAction: action => run({ sessionId: session.id, action }),
  };
}
