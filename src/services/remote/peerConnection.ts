import { Mutex } from 'async-mutex';
import type { ResultOf } from '@models/common/Operation';
import type { Negotiation } from '@models/remote/ArSignal';
import type { PeerMessage } from '@models/remote/PeerMessage';
import type { getIceConfiguration } from '@models/remote/RemoteOperations';
import { MediaStream, RTCPeerConnection } from '@services/device/call/webrtc';
import { newId } from '@services/server/api';
import {
  type ArLinkListener,
  type CallStreams,
  MEDIA_KINDS,
  type MediaKind,
} from './arTransport';
import { createMessageReader, splitMessage } from './messageChunks';

export interface PeerConnectionListener
  extends Omit<ArLinkListener, 'onStatus'> {
  onNegotiation(negotiation: Negotiation): void;
  onOpenChange(isOpen: boolean): void;
}

type Transceiver = ReturnType<RTCPeerConnection['addTransceiver']>;

/** Keeps the signal document within the size that firestore.rules allows. */
const MAX_CANDIDATE_COUNT = 60;

/** One connection attempt. Staff offer and the customer answers; it is never renegotiated. */
export class PeerConnection {
  readonly id = newId();
  /** The `connectionId` of the peer's description, once one has been given. */
  peerId: string | null = null;
  isOpen = false;

  private readonly connection: RTCPeerConnection;
  private readonly channel: ReturnType<RTCPeerConnection['createDataChannel']>;
  /** Candidates must not be added before the description that precedes them is set. */
  private readonly mutex = new Mutex();
  private readonly localCandidates: string[] = [];
  private readonly addedCandidates = new Set<string>();
  private description: Pick<Negotiation, 'sdp' | 'offerId'> | null = null;
  private isClosed = false;

  constructor(
    configuration: ResultOf<typeof getIceConfiguration>,
    private streams: CallStreams,
    private readonly listener: PeerConnectionListener,
  ) {
    this.connection = new RTCPeerConnection({
      ...configuration,
      bundlePolicy: 'max-bundle',
    });
    this.connection.addEventListener('icecandidate', ({ candidate }) =>
      this.addLocalCandidate(candidate?.candidate),
    );
    this.connection.addEventListener('track', ({ track }) => {
      if (track && !this.isClosed) {
        listener.onRemoteStream(
          track.kind as MediaKind,
          new MediaStream([track]),
        );
      }
    });
    this.connection.addEventListener('connectionstatechange', () =>
      this.reportOpenChange(),
    );

    const readChunk = createMessageReader(listener.onMessage);
    this.channel = this.connection.createDataChannel('call', {
      negotiated: true,
      id: 0,
    });
    this.channel.addEventListener('open', () => this.reportOpenChange());
    this.channel.addEventListener('close', () => this.reportOpenChange());
    this.channel.addEventListener('message', ({ data }) =>
      readChunk(String(data)),
    );
  }

  sendOffer(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.connection.addTransceiver('audio', { direction: 'sendrecv' });
      this.connection.addTransceiver('video', { direction: 'recvonly' });
      await this.attachTracks();
      await this.setLocalDescription('');
    });
  }

  /** Call it for each version of the peer's signal. It applies what is new. */
  applyNegotiation(peer: Negotiation): Promise<void> {
    const isFirst = this.peerId === null;
    this.peerId = peer.connectionId;
    return this.mutex.runExclusive(async () => {
      if (isFirst && peer.offerId) {
        await this.connection.setRemoteDescription({
          type: 'answer',
          sdp: peer.sdp,
        });
      } else if (isFirst) {
        await this.sendAnswer(peer);
      }
      await this.addPeerCandidates(peer.candidates);
    });
  }

  setLocalStreams(streams: CallStreams): Promise<void> {
    this.streams = streams;
    return this.mutex.runExclusive(() => this.attachTracks());
  }

  sendMessage(message: PeerMessage): void {
    if (this.channel.readyState === 'open') {
      splitMessage(message).forEach(chunk => this.channel.send(chunk));
    }
  }

  close(): void {
    this.isClosed = true;
    this.connection.close();
  }

  private async sendAnswer({ sdp, connectionId }: Negotiation): Promise<void> {
    await this.connection.setRemoteDescription({ type: 'offer', sdp });
    for (const [kind, transceiver] of this.listTransceivers()) {
      transceiver.direction = kind === 'audio' ? 'sendrecv' : 'sendonly';
    }
    await this.attachTracks();
    await this.setLocalDescription(connectionId);
  }

  private async setLocalDescription(offerId: string): Promise<void> {
    await this.connection.setLocalDescription();
    this.description = {
      sdp: this.connection.localDescription?.sdp ?? '',
      offerId,
    };
    this.reportNegotiation();
  }

  /** The offer lists them in the order of MEDIA_KINDS. */
  private listTransceivers(): [MediaKind, Transceiver][] {
    const transceivers = this.connection.getTransceivers();
    return MEDIA_KINDS.flatMap((kind, index) =>
      transceivers[index] ? [[kind, transceivers[index]]] : [],
    );
  }

  private async attachTracks(): Promise<void> {
    for (const [kind, { sender }] of this.listTransceivers()) {
      await sender.replaceTrack(this.streams[kind]?.getTracks()[0] ?? null);
    }
  }

  private async addPeerCandidates(lines: string): Promise<void> {
    const candidates = lines
      .split('\n')
      .filter(line => line && !this.addedCandidates.has(line));
    candidates.forEach(candidate => this.addedCandidates.add(candidate));
    // One candidate that this platform cannot parse must not discard the others.
    await Promise.allSettled(
      candidates.map(candidate =>
        this.connection.addIceCandidate({ candidate, sdpMLineIndex: 0 }),
      ),
    );
  }

  private addLocalCandidate(candidate: string | undefined): void {
    if (candidate && this.localCandidates.length < MAX_CANDIDATE_COUNT) {
      this.localCandidates.push(candidate);
      this.reportNegotiation();
    }
  }

  private reportNegotiation(): void {
    if (this.description && !this.isClosed) {
      this.listener.onNegotiation({
        ...this.description,
        connectionId: this.id,
        candidates: this.localCandidates.join('\n'),
      });
    }
  }

  private reportOpenChange(): void {
    const isOpen =
      this.connection.connectionState === 'connected' &&
      this.channel.readyState === 'open';
    if (isOpen !== this.isOpen && !this.isClosed) {
      this.isOpen = isOpen;
      this.listener.onOpenChange(isOpen);
    }
  }
}
