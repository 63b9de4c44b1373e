import { useEffect, useState } from 'react';
import { useServices } from '@context/ServicesContext';
import { type ArSession, getOtherSide } from '@models/remote/ArSession';
import type { Board, BoardChange } from '@models/remote/Board';
import type { MediaState } from '@models/remote/PeerMessage';
import { leaveCall } from '@models/remote/RemoteOperations';
import { sideOf } from '@models/tickets/Ticket';
import type { Side } from '@models/tickets/TicketMoves';
import { useNavigator } from '@navigation/hooks';
import { callAudio } from '@services/device/call/callAudio';
import type { MediaStream } from '@services/device/call/webrtc';
import { systemSettings } from '@services/device/systemSettings';
import type { LinkStatus } from '@services/remote/arTransport';
import {
  type CallState,
  INITIAL_CALL_STATE,
  LiveCall,
} from '@services/remote/liveCall';
import { useLeaveGuard } from '@viewmodels/common/FormViewModel';
import { useTask } from '@viewmodels/common/OperationViewModel';
import { useMember, usePersonName } from '@viewmodels/common/SessionViewModel';
import { useBackgroundCall } from './BackgroundCallViewModel';
import { type CallCaptions, useCallCaptions } from './CaptionsViewModel';
import { type CallRecording, useCallRecording } from './RecordingViewModel';
import type { CallExit } from './RemoteCallViewModel';

export type CallProblem =
  | 'noRoute'
  | 'cameraBlocked'
  | 'microphoneBlocked'
  | 'peerCameraBlocked'
  | 'peerMicrophoneBlocked';

export interface ActiveCall extends CallExit {
  side: Side;
  peerName: string;
  /** `left` follows hanging up, until the server has ended the call. */
  status: LinkStatus | 'left';
  /** Each is a reason to offer the chat. */
  problem: CallProblem | null;
  localMedia: MediaState;
  peerMedia: MediaState | null;
  /** The customer's camera, which both sides see. */
  video: { stream: MediaStream; aspectRatio: number } | null;
  board: Board;
  captions: CallCaptions;
  recording: CallRecording;
  toggleMicrophone(): void;
  toggleCamera(): void;
  switchCamera(): void;
  reportAspectRatio(aspectRatio: number): void;
  changeBoard(buildChange: (board: Board) => BoardChange): void;
  openSettings: (() => void) | null;
}

function findProblem({
  status,
  localMedia,
  peerMedia,
}: CallState): CallProblem | null {
  const conditions: [CallProblem, boolean][] = [
    ['noRoute', status === 'noRoute'],
    ['cameraBlocked', localMedia.camera === 'blocked'],
    ['microphoneBlocked', localMedia.microphone === 'blocked'],
    ['peerCameraBlocked', peerMedia?.camera === 'blocked'],
    ['peerMicrophoneBlocked', peerMedia?.microphone === 'blocked'],
  ];
  return conditions.find(([, isPresent]) => isPresent)?.[0] ?? null;
}

function selectVideo(state: CallState, side: Side): ActiveCall['video'] {
  const [{ video: stream }, media] =
    side === 'customer'
      ? [state.localStreams, state.localMedia]
      : [state.remoteStreams, state.peerMedia];
  return stream && media?.camera === 'on'
    ? { stream, aspectRatio: media.aspectRatio }
    : null;
}

/** Joins the call while the calling component is mounted. */
function useJoinedCall(
  sessionId: string,
  side: Side,
): [LiveCall | null, CallState] {
  const { arTransport } = useServices();
  const { id: userId } = useMember();
  const [call, setCall] = useState<LiveCall | null>(null);
  const [state, setState] = useState(INITIAL_CALL_STATE);

  useEffect(() => {
    const stopCallMode = callAudio.startCallMode();
    const joined = new LiveCall(
      arTransport,
      { sessionId, userId, side },
      setState,
    );
    setCall(joined);
    return () => {
      joined.close();
      stopCallMode();
    };
  }, [arTransport, sessionId, userId, side]);

  const peerAudio = state.remoteStreams.audio;
  useEffect(
    () => (peerAudio ? callAudio.playStream(peerAudio) : undefined),
    [peerAudio],
  );
  useBackgroundCall(call, state.localStreams.audio !== null);
  return [call, state];
}

export function useActiveCall(session: ArSession): ActiveCall {
  const { api } = useServices();
  const navigator = useNavigator();
  const side = sideOf(useMember());
  const [call, state] = useJoinedCall(session.id, side);
  const { status, localMedia, localStreams, facing } = state;
  const isAudible = status === 'connected' && localMedia.microphone === 'on';
  const captions = useCallCaptions(
    session,
    isAudible ? localStreams.audio : null,
  );
  const [hasLeft, setHasLeft] = useState(false);

  // The camera and microphone go off first, whether or not the server can be reached.
  const leaving = useTask(async () => {
    setHasLeft(true);
    call?.close();
    await captions.drainRequests();
    await api.call(leaveCall, { sessionId: session.id });
  });

  // On iOS, drawing from left to right would otherwise swipe the screen away.
  useEffect(() => navigator.setOptions({ gestureEnabled: false }), [navigator]);

  return {
    side,
    peerName: usePersonName(session.participants[getOtherSide(side)]),
    status: hasLeft ? 'left' : status,
    problem: findProblem(state),
    localMedia,
    peerMedia: state.peerMedia,
    video: selectVideo(state, side),
    board: state.board,
    captions,
    recording: useCallRecording(session, {
      video: selectVideo(state, side)?.stream ?? null,
      ownAudio: localStreams.audio,
      peerAudio: state.remoteStreams.audio,
    }),
    guard: useLeaveGuard(!hasLeft && status !== 'replaced'),
    busy: leaving.busy,
    error: leaving.error,
    hangUp: leaving.run,
    toggleMicrophone: () => call?.setMuted(localMedia.microphone === 'on'),
    toggleCamera: () =>
      localMedia.camera === 'on' ? call?.stopCamera() : call?.startCamera(),
    switchCamera: () =>
      call?.startCamera(facing === 'user' ? 'environment' : 'user'),
    reportAspectRatio: aspectRatio => call?.setCameraAspectRatio(aspectRatio),
    changeBoard: buildChange => call?.changeBoard(buildChange),
    openSettings: systemSettings.open,
  };
}
