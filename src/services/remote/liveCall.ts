import { Mutex } from 'async-mutex';
import {
  applyBoardChange,
  type Board,
  type BoardChange,
  EMPTY_BOARD,
} from '@models/remote/Board';
import type {
  DeviceState,
  MediaState,
  PeerMessage,
} from '@models/remote/PeerMessage';
import {
  mediaDevices,
  type MediaStream,
  releaseStream,
} from '@services/device/call/webrtc';
import {
  type ArLink,
  type ArTransport,
  type CallParty,
  type CallStreams,
  type LinkStatus,
  type MediaKind,
  NO_STREAMS,
} from './arTransport';

export type CameraFacing = 'environment' | 'user';

export interface CallState {
  status: LinkStatus;
  localStreams: CallStreams;
  remoteStreams: CallStreams;
  localMedia: MediaState;
  /** Null until the peer has connected. */
  peerMedia: MediaState | null;
  facing: CameraFacing;
  board: Board;
}

export const INITIAL_CALL_STATE: CallState = {
  status: 'connecting',
  localStreams: NO_STREAMS,
  remoteStreams: NO_STREAMS,
  localMedia: { microphone: 'on', camera: 'off', aspectRatio: 9 / 16 },
  peerMedia: null,
  facing: 'environment',
  board: EMPTY_BOARD,
};

const VIDEO_CONSTRAINTS = { width: 1280, height: 720, frameRate: 24 };

/** This device's part in an answered call: its microphone and camera, the link and the board. */
export class LiveCall {
  private state = INITIAL_CALL_STATE;
  private readonly link: ArLink;
  /** Orders device changes, so that a camera which is still opening cannot outlast "stop sharing". */
  private readonly deviceMutex = new Mutex();
  private isClosed = false;

  /** Opens the microphone. The camera stays off until `startCamera`. */
  constructor(
    transport: ArTransport,
    party: CallParty,
    private readonly onChange: (state: CallState) => void,
  ) {
    this.link = transport.connect(party, {
      onStatus: status => this.handleStatus(status),
      onMessage: message => this.handleMessage(message),
      onRemoteStream: (kind, stream) =>
        this.updateState({
          remoteStreams: { ...this.state.remoteStreams, [kind]: stream },
        }),
    });
    void this.setMuted(false);
  }

  /** Muting takes effect at once. Unmuting asks for the microphone again if it was blocked. */
  setMuted(isMuted: boolean): Promise<void> {
    this.setMicrophoneState(isMuted ? 'off' : 'on');
    return this.deviceMutex.runExclusive(async () => {
      if (isMuted || this.state.localStreams.audio) {
        return;
      }
      const stream = await this.openStream({ audio: true });
      // The user may have muted while the permission prompt was open.
      const microphone = stream ? this.state.localMedia.microphone : 'blocked';
      this.setMicrophoneState(microphone, stream);
      this.replaceLocalStream('audio', stream);
    });
  }

  startCamera(facing = this.state.facing): Promise<void> {
    return this.deviceMutex.runExclusive(() => this.openCamera(facing));
  }

  /** Does nothing unless the camera is being shared. */
  restartCamera(): Promise<void> {
    return this.deviceMutex.runExclusive(async () => {
      if (this.state.localMedia.camera === 'on') {
        await this.openCamera(this.state.facing);
      }
    });
  }

  stopCamera(): Promise<void> {
    return this.deviceMutex.runExclusive(() => {
      this.updateLocalMedia({ camera: 'off' });
      this.replaceLocalStream('video', null);
    });
  }

  setCameraAspectRatio(aspectRatio: number): void {
    this.updateLocalMedia({ aspectRatio });
  }

  changeBoard(buildChange: (board: Board) => BoardChange): void {
    const change = buildChange(this.state.board);
    this.handleMessage(change);
    this.link.sendMessage(change);
  }

  close(): void {
    if (!this.isClosed) {
      const { audio, video } = this.state.localStreams;
      this.updateState({ localStreams: NO_STREAMS, remoteStreams: NO_STREAMS });
      this.isClosed = true;
      this.link.close();
      [audio, video].forEach(releaseStream);
    }
  }

  private async openCamera(facing: CameraFacing): Promise<void> {
    // Most phones cannot open two cameras at once.
    this.replaceLocalStream('video', null);
    const stream = await this.openStream({
      video: { ...VIDEO_CONSTRAINTS, facingMode: facing },
    });
    this.replaceLocalStream('video', stream);
    if (stream) {
      this.updateState({ facing });
    }
    this.updateLocalMedia({ camera: stream ? 'on' : 'blocked' });
  }

  /** Null if the device is denied or missing, or if the call was closed meanwhile. */
  private async openStream(
    constraints: Parameters<typeof mediaDevices.getUserMedia>[0],
  ): Promise<MediaStream | null> {
    const stream = this.isClosed
      ? null
      : await mediaDevices.getUserMedia(constraints).catch(() => null);
    if (this.isClosed) {
      releaseStream(stream);
      return null;
    }
    return stream;
  }

  private replaceLocalStream(
    kind: MediaKind,
    stream: MediaStream | null,
  ): void {
    const previous = this.state.localStreams[kind];
    const localStreams = { ...this.state.localStreams, [kind]: stream };
    this.updateState({ localStreams });
    this.link.setLocalStreams(localStreams);
    releaseStream(previous);
  }

  private setMicrophoneState(
    microphone: DeviceState,
    stream = this.state.localStreams.audio,
  ): void {
    for (const track of stream?.getTracks() ?? []) {
      track.enabled = microphone === 'on';
    }
    this.updateLocalMedia({ microphone });
  }

  private handleStatus(status: LinkStatus): void {
    this.updateState({ status });
    if (status === 'connected') {
      // The peer may have missed changes, or restarted.
      this.link.sendMessage({ type: 'media', media: this.state.localMedia });
      this.link.sendMessage({ type: 'replace', board: this.state.board });
    } else if (status === 'replaced') {
      this.close();
    }
  }

  private handleMessage(message: PeerMessage): void {
    this.updateState(
      message.type === 'media'
        ? { peerMedia: message.media }
        : { board: applyBoardChange(this.state.board, message) },
    );
  }

  private updateLocalMedia(fields: Partial<MediaState>): void {
    const localMedia = { ...this.state.localMedia, ...fields };
    this.updateState({ localMedia });
    this.link.sendMessage({ type: 'media', media: localMedia });
  }

  private updateState(fields: Partial<CallState>): void {
    if (!this.isClosed) {
      this.state = { ...this.state, ...fields };
      this.onChange(this.state);
    }
  }
}
